// Package pagination reads lists a page at a time with keyset cursors, so that a page costs the
// same at any depth and a concurrent insert neither repeats nor skips a row.
package pagination

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"reflect"
	"strconv"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

const (
	defaultLimit = 50
	// firstBatchMargin lets one batch fill a page of FetchFiltered although some rows are dropped.
	firstBatchMargin = 15
)

// Order is the sort order of a list of Row.
type Order[Row any] struct {
	// Columns are non-null SQL expressions, which together identify a row.
	Columns    []string
	Descending bool
	// GetKey returns pointers to the fields of row that hold Columns.
	GetKey func(row *Row) []any
}

// Page is one page of rows. NextCursor is nil on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor *string
}

// Fetch returns the page of query that follows cursor.
func Fetch[Row any](query *gorm.DB, order Order[Row], limit *int, cursor *string) (Page[Row], error) {
	rowCount := optional.ValueOr(limit, defaultLimit)
	query, err := order.restrictToPage(query, rowCount, cursor)
	if err != nil {
		return Page[Row]{}, err
	}
	// GORM fills the capacity that it is given.
	rows := make([]Row, 0, rowCount+1)
	if err := query.Find(&rows).Error; err != nil {
		return Page[Row]{}, err
	}
	return order.cutPage(rows, rowCount)
}

// FetchFiltered is Fetch for a condition that only Go can evaluate. filter returns those of a batch
// of rows that belong to the list, in their order. Batches grow until the page is full.
func FetchFiltered[Row any](query *gorm.DB, order Order[Row], limit *int, cursor *string, filter func([]Row) ([]Row, error)) (Page[Row], error) {
	rowCount := optional.ValueOr(limit, defaultLimit)
	query = query.Session(&gorm.Session{})
	var rows []Row
	for batchSize := rowCount + firstBatchMargin; ; batchSize *= 2 {
		batch, err := Fetch(query, order, &batchSize, cursor)
		if err != nil {
			return batch, err
		}
		matches, err := filter(batch.Rows)
		if err != nil {
			return Page[Row]{}, err
		}
		if rows = append(rows, matches...); len(rows) > rowCount || batch.NextCursor == nil {
			return order.cutPage(rows, rowCount)
		}
		cursor = batch.NextCursor
	}
}

// FetchUnion is Fetch for the rows of two queries that share none. Each reads at most a page in its
// own index order, which a single query with OR cannot. order.Columns must be plain column names.
func FetchUnion[Row any](db, first, second *gorm.DB, order Order[Row], limit *int, cursor *string) (Page[Row], error) {
	rowCount := optional.ValueOr(limit, defaultLimit)
	first, firstErr := order.restrictToPage(first, rowCount, cursor)
	second, secondErr := order.restrictToPage(second, rowCount, cursor)
	if err := cmp.Or(firstErr, secondErr); err != nil {
		return Page[Row]{}, err
	}
	return Fetch(db.Table("((?) UNION ALL (?)) AS candidates", first, second), order, limit, nil)
}

// restrictToPage orders query, and limits it to the rowCount rows after cursor and one more.
func (o Order[Row]) restrictToPage(query *gorm.DB, rowCount int, cursor *string) (*gorm.DB, error) {
	comparison, direction := ">", ""
	if o.Descending {
		comparison, direction = "<", " DESC"
	}
	if cursor != nil {
		key, ok := decodeCursor(*cursor, o.GetKey(new(Row)))
		if !ok {
			return nil, problem.Malformed("cursor is not a nextCursor of this list")
		}
		query = query.Where("("+strings.Join(o.Columns, ", ")+") "+comparison+" ?", key)
	}
	return query.Order(strings.Join(o.Columns, direction+", ") + direction).Clauses(literalLimit(rowCount + 1)), nil
}

// cutPage returns the first rowCount of rows, with a cursor if there are more.
func (o Order[Row]) cutPage(rows []Row, rowCount int) (Page[Row], error) {
	if len(rows) <= rowCount {
		return Page[Row]{Rows: rows}, nil
	}
	key, err := json.Marshal(o.GetKey(&rows[rowCount-1]))
	return Page[Row]{Rows: rows[:rowCount], NextCursor: new(base64.RawURLEncoding.EncodeToString(key))}, err
}

// literalLimit is a LIMIT clause with its row count in the SQL text. With GORM's bound parameter,
// PostgreSQL cannot estimate a reusable plan and plans the query again on every call.
type literalLimit int

func (literalLimit) Name() string { return "LIMIT" }

func (l literalLimit) Build(builder clause.Builder) {
	_, _ = builder.WriteString(strconv.Itoa(int(l)))
}

func (l literalLimit) MergeClause(target *clause.Clause) { target.Expression = l }

// MapRows converts rows to API items. The result is never nil, so it is written as a JSON array.
func MapRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// decodeCursor parses cursor through the typed fields, so that PostgreSQL gets only valid values.
func decodeCursor(cursor string, fields []any) ([]any, bool) {
	data, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return nil, false
	}
	var elements []json.RawMessage
	if json.Unmarshal(data, &elements) != nil || len(elements) != len(fields) {
		return nil, false
	}
	key := make([]any, len(fields))
	for index, element := range elements {
		if string(element) == "null" || json.Unmarshal(element, fields[index]) != nil {
			return nil, false
		}
		key[index] = reflect.ValueOf(fields[index]).Elem().Interface()
		if value := reflect.ValueOf(key[index]); value.Kind() == reflect.String && strings.ContainsRune(value.String(), 0) {
			return nil, false
		}
	}
	return key, true
}
