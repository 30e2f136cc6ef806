package spreadsheet

import (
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
	recordEnd       = "\r\n"
	// quotedCharacters has every usual separator, since a spreadsheet may split at several at once.
	// Package encoding/csv quotes only for its own, which would make a formula of the end of "a;=1".
	quotedCharacters = ",;\t\"\r\n"
)

var quotedTextReplacer = strings.NewReplacer(`"`, `""`, "\r\n", "\r\n", "\r", "\r\n", "\n", "\r\n")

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
	separator := ","
	if decimalMark == api.DecimalMarkComma {
		separator = ";"
	}
	fields := make([]string, len(table.Columns))
	for index, column := range table.Columns {
		fields[index] = formatField(Text(column.Title), decimalMark)
	}
	if _, err := io.WriteString(output, byteOrderMark+strings.Join(fields, separator)+recordEnd); err != nil {
		return err
	}
	for row, err := range table.Rows {
		if err != nil {
			return err
		}
		clear(fields)
		for index, cell := range row {
			fields[index] = formatField(cell, decimalMark)
		}
		if _, err := io.WriteString(output, strings.Join(fields, separator)+recordEnd); err != nil {
			return err
		}
	}
	return nil
}

func formatField(cell Cell, decimalMark api.DecimalMark) string {
	switch {
	case cell.kind == kindText:
		return quoteText(escapeFormula(cell.value))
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

func quoteText(text string) string {
	if !strings.ContainsAny(text, quotedCharacters) {
		return text
	}
	return `"` + quotedTextReplacer.Replace(text) + `"`
}
