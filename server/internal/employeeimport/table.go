package employeeimport

import (
	"bytes"
	"context"
	"slices"

	"sitehour/server/internal/problem"
)

const (
	maxRowCount    = 10_000
	maxColumnCount = 256
	// maxHeaderIndex is how many records may precede the header.
	maxHeaderIndex = 50
)

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts both an .xls file and a password-protected .xlsx file.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1")

	errEmpty          = problem.Unprocessable("import_empty", "file has no rows below a header")
	errTooManyRows    = problem.Unprocessable("import_too_many_rows", "file has more than %d rows", maxRowCount)
	errTooManyColumns = problem.Unprocessable("import_too_many_columns", "file has more than %d columns", maxColumnCount)
)

type cell struct {
	// text is the value as its owner sees it.
	text string
	// dateText replaces text in a date column: a workbook's date does not depend on its format.
	dateText string
}

// record is a line of a CSV file or a row of a sheet that is not empty.
type record struct {
	line  int
	cells []cell
	// errorCode is set when the cells cannot be attributed to their columns.
	errorCode string
}

func (r record) getCell(index int) cell {
	if index < len(r.cells) {
		return r.cells[index]
	}
	return cell{}
}

func (r record) countValues() int {
	valueCount := 0
	for _, current := range r.cells {
		if current.text != "" {
			valueCount++
		}
	}
	return valueCount
}

type table struct {
	header record
	rows   []record
}

// readTable tells the format by the content, since a phone's file picker may rename a file.
func readTable(ctx context.Context, content []byte) (table, error) {
	switch {
	case bytes.HasPrefix(content, compoundFileSignature):
		return table{}, problem.Unprocessable("import_legacy_format", "file is an .xls or a password-protected workbook")
	case bytes.HasPrefix(content, zipSignature):
		return readXLSX(ctx, content)
	default:
		return readCSV(content)
	}
}

// appendRecord drops an empty record and enforces the limits.
func appendRecord(records []record, next record) ([]record, error) {
	for len(next.cells) > maxColumnCount && next.cells[len(next.cells)-1].text == "" {
		next.cells = next.cells[:len(next.cells)-1]
	}
	switch {
	case len(next.cells) > maxColumnCount:
		return nil, errTooManyColumns
	case next.errorCode == "" && next.countValues() == 0:
		return records, nil
	case len(records) > maxHeaderIndex+maxRowCount:
		return nil, errTooManyRows
	default:
		next.cells = slices.Clone(next.cells)
		return append(records, next), nil
	}
}

// splitTable drops what precedes the header, and repetitions of the header.
func splitTable(records []record) (table, error) {
	if len(records) == 0 {
		return table{}, errEmpty
	}
	headerIndex := findHeader(records)
	if headerIndex < 0 {
		return table{}, problem.Unprocessable("import_header_missing", "file has no header above line %d", records[0].line)
	}
	header := records[headerIndex]
	rows := slices.DeleteFunc(records[headerIndex+1:], func(row record) bool { return slices.Equal(row.cells, header.cells) })
	switch {
	case len(rows) == 0:
		return table{}, errEmpty
	case len(rows) > maxRowCount:
		return table{}, errTooManyRows
	default:
		return table{header: header, rows: rows}, nil
	}
}
