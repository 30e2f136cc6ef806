package pagination_test

import (
	"encoding/base64"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sitehour/server/internal/pagination"
	"sitehour/server/internal/servertest"
)

type numberRow struct {
	Parity, Number int
}

func newOrder(isDescending bool) pagination.Order[numberRow] {
	return pagination.Order[numberRow]{
		Columns: []string{"parity", "number"}, Descending: isDescending,
		GetKey: func(row *numberRow) []any { return []any{&row.Parity, &row.Number} },
	}
}

func selectNumbers(server *servertest.Server, rowCount int) *gorm.DB {
	return server.DB.Table("(SELECT number % 2 AS parity, number FROM generate_series(1, ?::integer) number) numbers", rowCount)
}

func fetchAllPages(t *testing.T, order pagination.Order[numberRow], rowCount, limit int) [][]int {
	server := servertest.New(t)
	var pages [][]int
	var cursor *string
	for {
		page, err := pagination.Fetch(selectNumbers(server, rowCount), order, &limit, cursor)
		require.NoError(t, err)
		pages = append(pages, pagination.MapRows(page.Rows, func(row numberRow) int { return row.Number }))
		if page.NextCursor == nil {
			return pages
		}
		cursor = page.NextCursor
	}
}

func TestPagesContinueAcrossRowsWithAnEqualFirstColumn(t *testing.T) {
	t.Parallel()

	assert.Equal(t, [][]int{{2, 4}, {6, 1}, {3, 5}, {7}}, fetchAllPages(t, newOrder(false), 7, 2))
}

func TestADescendingOrderReversesEveryColumn(t *testing.T) {
	t.Parallel()

	assert.Equal(t, [][]int{{5, 3}, {1, 4}, {2}}, fetchAllPages(t, newOrder(true), 5, 2))
}

func TestAFullLastPageHasNoCursor(t *testing.T) {
	t.Parallel()

	assert.Len(t, fetchAllPages(t, newOrder(false), 4, 2), 2)
}

func TestAPageHas50RowsByDefault(t *testing.T) {
	t.Parallel()

	page, err := pagination.Fetch(selectNumbers(servertest.New(t), 51), newOrder(false), nil, nil)

	require.NoError(t, err)
	assert.Len(t, page.Rows, 50)
}

func TestACursorOfAnotherShapeIsMalformed(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	for _, key := range []string{`[1]`, `[1, 2, 3]`, `[1, null]`, `[1, "2"]`, `{}`, ``} {
		cursor := base64.RawURLEncoding.EncodeToString([]byte(key))

		_, err := pagination.Fetch(selectNumbers(server, 1), newOrder(false), nil, &cursor)

		assert.ErrorContains(t, err, "malformed_request", key)
	}
}

func TestFilteredPagesAreFullAcrossBatchesWithoutAMatch(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fetchPage := func(cursor *string) pagination.Page[numberRow] {
		page, err := pagination.FetchFiltered(selectNumbers(server, 300), newOrder(false), new(2), cursor, func(rows []numberRow) ([]numberRow, error) {
			return slices.DeleteFunc(rows, func(row numberRow) bool { return row.Number%100 != 0 }), nil
		})
		require.NoError(t, err)
		return page
	}

	first := fetchPage(nil)
	second := fetchPage(first.NextCursor)

	assert.Equal(t, []numberRow{{Number: 100}, {Number: 200}}, first.Rows)
	assert.Equal(t, []numberRow{{Number: 300}}, second.Rows)
	assert.Nil(t, second.NextCursor)
}
