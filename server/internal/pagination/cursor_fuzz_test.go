package pagination_test

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/servertest"
)

// typedRow has one field of each type that lists sort by.
type typedRow struct {
	Name      string
	WorkDate  calendar.Date
	CreatedAt time.Time
	Hours     hours.Amount
	Position  int32
	ID        uuid.UUID
}

var typedOrder = pagination.Order[typedRow]{
	Columns: []string{"name", "work_date", "created_at", "hours", "position", "id"},
	GetKey: func(row *typedRow) []any {
		return []any{&row.Name, &row.WorkDate, &row.CreatedAt, &row.Hours, &row.Position, &row.ID}
	},
}

const typedRowsSQL = `(SELECT ?::text AS name, current_date AS work_date, now() AS created_at, 7.5 AS hours, position,
	gen_random_uuid() AS id FROM generate_series(1, 2) position) typed_rows`

func TestANameThatSpellsAnEscapedNULGivesAValidCursor(t *testing.T) {
	t.Parallel()
	db := servertest.New(t).DB
	page, err := pagination.Fetch(db.Table(typedRowsSQL, `\u0000`), typedOrder, new(1), nil)
	require.NoError(t, err)

	_, err = pagination.Fetch(db.Table(typedRowsSQL, ""), typedOrder, nil, page.NextCursor)

	require.NoError(t, err)
}

func FuzzAnyCursorGivesAPageOrARefusal(f *testing.F) {
	db := servertest.New(f).DB
	f.Add(`["ana","2027-01-14","2027-01-14T08:00:00.5+01:00",7.25,3,"0198c5f2-7d1e-7000-8000-000000000001"]`)
	f.Add(`["a\u0000","2027-01-14","0000-01-01T00:00:00+23:59",1e12,-1,"00000000-0000-0000-0000-000000000000"]`)
	f.Add(`["\ud800","2200-12-31","0000-01-01T00:00:00+23:59",-1e12,2147483647,"00000000000000000000000000000000"]`)
	f.Fuzz(func(t *testing.T, key string) {
		cursor := base64.RawURLEncoding.EncodeToString([]byte(key))

		if _, err := pagination.Fetch(db.Table(typedRowsSQL, "ana"), typedOrder, nil, &cursor); err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
		}
	})
}
