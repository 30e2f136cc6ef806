// Package spreadsheet writes tables as CSV or XLSX, one row at a time. Text never becomes a
// formula, and numbers and dates are ones that a spreadsheet can calculate with.
package spreadsheet

import (
	"iter"
	"slices"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
)

// Media types of the formats.
const (
	CSVContentType  = "text/csv; charset=utf-8"
	XLSXContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
)

// Table is one sheet: a header row, then Rows.
type Table struct {
	// Name is the sheet's name in XLSX: at most 31 characters, and never a user's text.
	Name    string
	Columns []Column
	// Rows is read once. An error ends the writing.
	Rows iter.Seq2[Row, error]
}

// Column is a header cell. Width and IsText apply to XLSX.
type Column struct {
	Title string
	// Width is in characters.
	Width float64
	// IsText formats the empty cells as text, so that a typed 001 or +49 stays as it is.
	IsText bool
}

// Row has at most one cell per column.
type Row []Cell

// ListRows returns the Rows of a table that is already in memory.
func ListRows(rows []Row) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		for row := range slices.Values(rows) {
			if !yield(row, nil) {
				return
			}
		}
	}
}

type cellKind int

const (
	kindEmpty cellKind = iota
	kindText
	kindNumber
	kindDate
)

// Cell is a typed value. The zero value is an empty cell.
type Cell struct {
	kind         cellKind
	value        string
	decimalCount int
}

// Text returns a cell that is never evaluated.
func Text(text string) Cell {
	if text == "" {
		return Cell{}
	}
	return Cell{kind: kindText, value: text}
}

// Decimal returns a number cell for number, such as "90.50", shown with decimalCount decimals.
func Decimal(number string, decimalCount int) Cell {
	return Cell{kind: kindNumber, value: number, decimalCount: decimalCount}
}

// Hours returns a number cell that is shown with two decimals.
func Hours(amount hours.Amount) Cell {
	return Decimal(amount.String(), 2)
}

// Date returns a date cell.
func Date(date calendar.Date) Cell {
	return Cell{kind: kindDate, value: string(date)}
}
