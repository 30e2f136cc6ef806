package employeeimport

import (
	"context"
	"errors"
	"slices"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"

	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// A number outside these serials, 1927 to 2200, is a year or the like and not a date.
const (
	minDateSerial = 10_000
	maxDateSerial = 110_000
)

type workbookReader struct {
	file       *excelize.File
	isDate1904 bool
	// textByteCount bounds what repeated shared strings expand to, over all sheets.
	textByteCount int
}

// readXLSX reads the one visible sheet that lists employees, or else the first with any content.
func readXLSX(ctx context.Context, content []byte) (parsed table, err error) {
	archive, err := filterArchive(content)
	if err != nil {
		return table{}, err
	}
	// With equal limits no part is written to a temporary file.
	file, err := excelize.OpenReader(archive, excelize.Options{UnzipSizeLimit: maxExpandedBytes, UnzipXMLSizeLimit: maxExpandedBytes})
	if err != nil {
		return table{}, errUnreadable
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	properties, err := file.GetWorkbookProps()
	if err != nil || len(file.GetSheetList()) == 0 {
		return table{}, errUnreadable
	}

	reader := workbookReader{file: file, isDate1904: optional.ValueOr(properties.Date1904, false)}
	var chosenRecords []record
	for _, sheetName := range file.GetSheetList() {
		if isVisible, err := file.GetSheetVisible(sheetName); err != nil || !isVisible {
			continue
		}
		records, err := reader.readSheet(ctx, sheetName)
		if err != nil {
			return table{}, err
		}
		if isEmployeeList(records) && isEmployeeList(chosenRecords) {
			return table{}, problem.Unprocessable("import_several_sheets", "file has a second sheet of employees, %.40q", sheetName)
		}
		if isEmployeeList(records) || len(chosenRecords) == 0 {
			chosenRecords = records
		}
	}
	return splitTable(chosenRecords)
}

func isEmployeeList(records []record) bool {
	headerIndex := findHeader(records)
	return headerIndex >= 0 && countKnownHeaders(records[headerIndex]) >= minKnownHeaderCount &&
		slices.ContainsFunc(records[headerIndex+1:], hasAddress)
}

// readSheet reads each row twice: a number needs its format to be 001, and a date must lose it.
func (r *workbookReader) readSheet(ctx context.Context, sheetName string) (records []record, err error) {
	formattedRows, formattedErr := r.file.Rows(sheetName)
	rawRows, rawErr := r.file.Rows(sheetName)
	if _, isChartSheet := errors.AsType[excelize.ErrSheetNotExist](rawErr); isChartSheet {
		return nil, nil
	}
	if formattedErr != nil || rawErr != nil {
		return nil, errUnreadable
	}
	for line := 1; formattedRows.Next() && rawRows.Next(); line++ {
		formattedValues, formattedErr := formattedRows.Columns()
		rawValues, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
		if formattedErr != nil || rawErr != nil {
			return nil, errUnreadable
		}
		next := record{line: line}
		for index, rawValue := range rawValues {
			formattedValue := ""
			if index < len(formattedValues) {
				formattedValue = formattedValues[index]
			}
			r.textByteCount += len(formattedValue) + len(rawValue)
			next.cells = append(next.cells, r.convertCell(formattedValue, rawValue))
		}
		if r.textByteCount > maxExpandedBytes {
			return nil, errExpansionLimit
		}
		if records, err = appendRecord(records, next); err != nil {
			return nil, err
		}
		if err := ctx.Err(); err != nil {
			return nil, err
		}
	}
	if errors.Join(formattedRows.Close(), rawRows.Close()) != nil {
		return nil, errUnreadable
	}
	return records, nil
}

func (r *workbookReader) convertCell(formattedValue, rawValue string) cell {
	converted := cell{text: cleanText(formattedValue)}
	converted.dateText = converted.text
	if rawValue != formattedValue {
		converted.dateText = cleanText(rawValue)
	}
	number, err := strconv.ParseFloat(rawValue, 64)
	if err != nil {
		return converted
	}
	// The general format shows a long number, such as a phone number, with an exponent.
	if rawValue != formattedValue && exponentPattern.MatchString(converted.text) {
		converted.text = strconv.FormatFloat(number, 'f', -1, 64)
	}
	if number >= minDateSerial && number < maxDateSerial {
		if instant, err := excelize.ExcelDateToTime(number, r.isDate1904); err == nil {
			converted.dateText = instant.Format(time.DateOnly)
		}
	}
	return converted
}
