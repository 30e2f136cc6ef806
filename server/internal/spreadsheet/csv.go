package spreadsheet

import (
	"encoding/csv"
	"io"
	"strings"
	"unicode"
	"unicode/utf8"

	"sitehour/server/internal/api"
)

const (
	byteOrderMark = "\uFEFF"
	// formulaPrefixes includes the full-width signs, which spreadsheets in East Asian locales evaluate.
	formulaPrefixes = "=+-@＝＋－＠"
)

// ChooseDecimalMark returns requested or, without it, the mark that is usual in language.
func ChooseDecimalMark(requested *api.DecimalMark, language api.Language) api.DecimalMark {
	switch {
	case requested != nil:
		return *requested
	case language == api.LanguageEn:
		return api.DecimalMarkPoint
	default:
		return api.DecimalMarkComma
	}
}

// WriteCSV writes table as UTF-8 with a byte order mark. With a decimal comma the separator is a
// semicolon, which is what spreadsheets expect in those regions. Dates are YYYY-MM-DD.
func WriteCSV(output io.Writer, table Table, decimalMark api.DecimalMark) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if decimalMark == api.DecimalMarkComma {
		writer.Comma = ';'
	}

	record := make([]string, len(table.Columns))
	for index, column := range table.Columns {
		record[index] = escapeFormula(column.Title)
	}
	if err := writer.Write(record); err != nil {
		return err
	}
	for row, err := range table.Rows {
		if err != nil {
			return err
		}
		clear(record)
		for index, cell := range row {
			record[index] = formatField(cell, decimalMark)
		}
		if err := writer.Write(record); err != nil {
			return err
		}
	}
	writer.Flush()
	return writer.Error()
}

func formatField(cell Cell, decimalMark api.DecimalMark) string {
	switch {
	case cell.kind == kindText:
		return escapeFormula(cell.value)
	case cell.kind == kindNumber && decimalMark == api.DecimalMarkComma:
		return strings.Replace(cell.value, ".", ",", 1)
	default:
		return cell.value
	}
}

// escapeFormula puts an apostrophe before text that a spreadsheet would evaluate, quoted or not.
func escapeFormula(text string) string {
	first, _ := utf8.DecodeRuneInString(strings.TrimLeftFunc(text, unicode.IsSpace))
	if strings.ContainsRune(formulaPrefixes, first) {
		return "'" + text
	}
	return text
}
