// Package pagination reads lists a page at a time with keyset cursors, so that a page costs the
// same at any depth and a concurrent insert neither repeats nor skips a row.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"reflect"
	"strconv"
	"strings"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/problem"
)

const defaultLimit = 50

// Order is the sort order of a list of Row.
type Order[Row any] struct {
	// Columns are non-null SQL expressions, which together identify a row.
	Columns    []string
	Descending bool
	// GetKey returns pointers to the fields of row that hold Columns.
	GetKey func(row *Row) []any
}

// Page is one page of rows. NextCursor is null on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor nullable.Nullable[string]
}

// Fetch returns the page of query that follows cursor.
func Fetch[Row any](query *gorm.DB, order Order[Row], limit *int, cursor *string) (Page[Row], error) {
	page := Page[Row]{NextCursor: nullable.NewNullNullable[string]()}
	rowCount := defaultLimit
	if limit != nil {
		rowCount = *limit
	}
	comparison, direction := ">", ""
	if order.Descending {
		comparison, direction = "<", " DESC"
	}

	if cursor != nil {
		key, ok := decodeCursor(*cursor, order.GetKey(new(Row)))
		if !ok {
			return page, problem.Malformed("cursor is not a nextCursor of this list")
		}
		query = query.Where("("+strings.Join(order.Columns, ", ")+") "+comparison+" ?", key)
	}
	query = query.Order(strings.Join(order.Columns, direction+", ") + direction).Clauses(literalLimit(rowCount + 1))
	if err := query.Find(&page.Rows).Error; err != nil {
		return page, err
	}

	if len(page.Rows) > rowCount {
		page.Rows = page.Rows[:rowCount]
		key, err := json.Marshal(order.GetKey(&page.Rows[rowCount-1]))
		if err != nil {
			return page, err
		}
		page.NextCursor.Set(base64.RawURLEncoding.EncodeToString(key))
	}
	return page, nil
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
