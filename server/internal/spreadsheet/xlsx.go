package spreadsheet

import (
	"errors"
	"io"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"sitehour/server/internal/calendar"
)

// Built-in number formats, which a spreadsheet shows in its reader's regional style.
const (
	shortDateFormat = 14
	textFormat      = 49
)

// WriteXLSX writes a workbook with one sheet per table, each with a frozen header row.
func WriteXLSX(output io.Writer, tables ...Table) (err error) {
	writer := workbook{file: excelize.NewFile(), styleIDs: map[cellStyle]int{}}
	defer func() { err = errors.Join(err, writer.file.Close()) }()

	for index, table := range tables {
		if index == 0 {
			err = writer.file.SetSheetName(writer.file.GetSheetName(0), table.Name)
		} else {
			_, err = writer.file.NewSheet(table.Name)
		}
		if err != nil {
			return err
		}
	}
	for _, table := range tables {
		if err := writer.writeSheet(table); err != nil {
			return err
		}
	}
	return writer.file.Write(output)
}

type cellStyle struct {
	kind         cellKind
	decimalCount int
}

type workbook struct {
	file     *excelize.File
	styleIDs map[cellStyle]int
}

func (w workbook) writeSheet(table Table) error {
	sheet, err := w.file.NewStreamWriter(table.Name)
	if err != nil {
		return err
	}
	if err := w.writeHeader(sheet, table.Columns); err != nil {
		return err
	}
	rowNumber := 1
	values := make([]any, len(table.Columns))
	for row, err := range table.Rows {
		if err != nil {
			return err
		}
		for index, cell := range row {
			if values[index], err = w.convertCell(cell); err != nil {
				return err
			}
		}
		rowNumber++
		if err := sheet.SetRow("A"+strconv.Itoa(rowNumber), values[:len(row)]); err != nil {
			return err
		}
	}
	return sheet.Flush()
}

func (w workbook) writeHeader(sheet *excelize.StreamWriter, columns []Column) error {
	styleID, err := w.file.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"E4E2FA"}},
	})
	if err != nil {
		return err
	}
	titles := make([]any, len(columns))
	for index, column := range columns {
		titles[index] = excelize.Cell{StyleID: styleID, Value: column.Title}
		if err := w.formatColumn(sheet, index+1, column); err != nil {
			return err
		}
	}
	if err := sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	return sheet.SetRow("A1", titles)
}

func (w workbook) formatColumn(sheet *excelize.StreamWriter, columnNumber int, column Column) error {
	width := max(column.Width, float64(len([]rune(column.Title))+2))
	if err := sheet.SetColWidth(columnNumber, columnNumber, width); err != nil || !column.IsText {
		return err
	}
	styleID, err := w.getStyleID(cellStyle{kind: kindText})
	if err != nil {
		return err
	}
	return sheet.SetColStyle(columnNumber, columnNumber, styleID)
}

// convertCell returns the value for StreamWriter.SetRow, which skips nil.
func (w workbook) convertCell(cell Cell) (value any, err error) {
	switch cell.kind {
	case kindEmpty:
		return nil, nil
	case kindText:
		value = cell.value
	case kindDate:
		value = calendar.Date(cell.value).Time()
	case kindNumber:
		if value, err = strconv.ParseFloat(cell.value, 64); err != nil {
			return nil, err
		}
	}
	styleID, err := w.getStyleID(cellStyle{cell.kind, cell.decimalCount})
	return excelize.Cell{StyleID: styleID, Value: value}, err
}

func (w workbook) getStyleID(key cellStyle) (int, error) {
	if styleID, ok := w.styleIDs[key]; ok {
		return styleID, nil
	}
	// The text format keeps a cell text when its reader edits it.
	style := excelize.Style{NumFmt: textFormat}
	switch key.kind {
	case kindDate:
		style = excelize.Style{NumFmt: shortDateFormat, Alignment: &excelize.Alignment{Horizontal: "left"}}
	case kindNumber:
		style = excelize.Style{CustomNumFmt: new(strings.TrimSuffix("#,##0."+strings.Repeat("0", key.decimalCount), "."))}
	}
	styleID, err := w.file.NewStyle(&style)
	w.styleIDs[key] = styleID
	return styleID, err
}
