package employeeimport

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"sitehour/server/internal/problem"
)

const (
	separators = ",;\t|"
	// maxLineBytes bounds the fields of one line, each of which costs the reader about 50 bytes.
	maxLineBytes = 256 << 10
)

var (
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// Exports write ="001" to keep zeros, and '+55 to keep a value from being evaluated.
	protectedValuePattern = regexp.MustCompile(`^(?:="(.*)"|'([-+=@\d].*))$`)
	// Many systems export a web page or XML under a name that ends in .xls.
	markupStartPattern = regexp.MustCompile(`(?i)^\s*<(\?xml|!doctype|html|head|meta|style|table)`)
)

func readCSV(content []byte) (table, error) {
	decoded, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), content)
	// UTF-16 without a byte order mark is valid UTF-8 that holds NULs.
	if err != nil || bytes.IndexByte(decoded, 0) >= 0 {
		return table{}, problem.Unprocessable("import_encoding", "file is neither XLSX, UTF-8, nor UTF-16 with a byte order mark")
	}
	if markupStartPattern.Match(decoded) {
		return table{}, problem.Unprocessable("import_unreadable", "file is HTML or XML, expected CSV or XLSX")
	}
	text := lineEndReplacer.Replace(string(decoded))
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return table{}, errTooManyColumns
		}
	}

	records, err := parseRecords(text, chooseSeparator(text), len(text))
	if err != nil {
		return table{}, err
	}
	parsed, err := splitTable(records)
	// A separator in an unquoted value has shifted the later values of its line.
	for index, row := range parsed.rows {
		extraCells := row.cells[min(len(row.cells), len(parsed.header.cells)):]
		if slices.ContainsFunc(extraCells, func(extra cell) bool { return extra.text != "" }) {
			parsed.rows[index].errorCode = codeExtraCells
		}
	}
	return parsed, err
}

// chooseSeparator returns the separator that gives the best header.
func chooseSeparator(text string) rune {
	bestSeparator, bestScore := ',', 0
	for _, separator := range separators {
		if score := scoreSeparator(text, separator); score > bestScore {
			bestSeparator, bestScore = separator, score
		}
	}
	return bestSeparator
}

func scoreSeparator(text string, separator rune) int {
	records, err := parseRecords(text, separator, maxHeaderIndex+1)
	// Too many columns loses to any known header, and beats a separator that splits nothing.
	if err != nil {
		return maxColumnCount
	}
	if len(records) == 0 {
		return 0
	}
	header := records[max(findHeader(records), 0)]
	return countKnownHeaders(header)*maxColumnCount + header.countValues()
}

func newCSVReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = separator, -1, separator != '\t'
	return reader
}

// parseRecords returns the first recordLimit records. A quote inside an unquoted value is text. An
// unclosed quote marks its record, since it has swallowed the lines below.
func parseRecords(text string, separator rune, recordLimit int) ([]record, error) {
	reader := newCSVReader(text, separator)
	var records []record
	for len(records) < recordLimit {
		startOffset := reader.InputOffset()
		values, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		var next record
		if parseErr, isParseErr := errors.AsType[*csv.ParseError](err); isParseErr {
			next.line = parseErr.StartLine
		} else {
			next.line, _ = reader.FieldPos(0)
		}
		if errors.Is(err, csv.ErrBareQuote) {
			lenientReader := newCSVReader(text[startOffset:reader.InputOffset()], separator)
			lenientReader.LazyQuotes = true
			values, err = lenientReader.Read()
		}
		if err != nil {
			next.errorCode = codeQuoteInvalid
		}
		for _, value := range values {
			value = protectedValuePattern.ReplaceAllString(cleanText(value), "$1$2")
			next.cells = append(next.cells, cell{text: value, dateText: value})
		}
		if records, err = appendRecord(records, next); err != nil {
			return nil, err
		}
	}
	return records, nil
}
