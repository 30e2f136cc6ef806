package spreadsheet_test

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sitehour/server/internal/api"
	"sitehour/server/internal/spreadsheet"
)

func newTable(cells ...spreadsheet.Cell) spreadsheet.Table {
	columns := []spreadsheet.Column{{Title: "A"}, {Title: "B"}}
	return spreadsheet.Table{Name: "Lines", Columns: columns, Rows: spreadsheet.ListRows([]spreadsheet.Row{cells})}
}

func writeCSV(t *testing.T, decimalMark api.DecimalMark, cells ...spreadsheet.Cell) string {
	var output bytes.Buffer
	require.NoError(t, spreadsheet.WriteCSV(&output, newTable(cells...), decimalMark))
	return output.String()
}

// readFirstField returns the first field below the header of a comma-separated file.
func readFirstField(t *testing.T, content string) string {
	records, err := csv.NewReader(strings.NewReader(content)).ReadAll()
	require.NoError(t, err)
	require.Len(t, records, 2)
	return records[1][0]
}

func writeXLSX(t *testing.T, tables ...spreadsheet.Table) *excelize.File {
	var output bytes.Buffer
	require.NoError(t, spreadsheet.WriteXLSX(&output, tables...))
	file, err := excelize.OpenReader(&output)
	require.NoError(t, err)
	return file
}

func TestCSVHasAByteOrderMarkAndQuotesItsText(t *testing.T) {
	t.Parallel()
	content := writeCSV(t, api.DecimalMarkPoint, spreadsheet.Text("Łódź, \"north\"\ngate"), spreadsheet.Hours(125025))

	assert.Equal(t, "\uFEFFA,B\r\n\"Łódź, \"\"north\"\"\r\ngate\",1250.25\r\n", content)
}

func TestCSVWithADecimalCommaIsSeparatedBySemicolons(t *testing.T) {
	t.Parallel()
	content := writeCSV(t, api.DecimalMarkComma, spreadsheet.Date("2027-01-04"), spreadsheet.Hours(125025))

	assert.Equal(t, "\uFEFFA;B\r\n2027-01-04;1250,25\r\n", content)
}

func TestCSVEscapesTextThatStartsLikeAFormula(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"=2+3", "- site visit", "+49 89", "@home", "\t=2+3", "＝2+3"} {
		assert.Equal(t, "'"+text, readFirstField(t, writeCSV(t, api.DecimalMarkPoint, spreadsheet.Text(text))))
	}
}

func TestCSVQuotesTextWithAnyUsualSeparator(t *testing.T) {
	t.Parallel()
	for _, decimalMark := range []api.DecimalMark{api.DecimalMarkPoint, api.DecimalMarkComma} {
		for _, text := range []string{"pump;=2+3", "pump,=2+3", "pump\t=2+3"} {
			assert.Contains(t, writeCSV(t, decimalMark, spreadsheet.Text(text)), `"`+text+`"`)
		}
	}
}

func FuzzCSVTextIsReadBackAsOneField(f *testing.F) {
	f.Add("Łódź, \"north\";\ngate")
	f.Fuzz(func(t *testing.T, text string) {
		field := readFirstField(t, writeCSV(t, api.DecimalMarkPoint, spreadsheet.Text(text)))

		expected := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(text)
		assert.Contains(t, []string{expected, "'" + expected}, field)
		assert.NotRegexp(t, `^\s*[-=+@]`, field)
	})
}

func TestCSVLeavesANegativeNumberANumber(t *testing.T) {
	t.Parallel()
	assert.Contains(t, writeCSV(t, api.DecimalMarkPoint, spreadsheet.Hours(-150)), "\r\n-1.5,")
}

func TestXLSXStoresTextAsItWasTyped(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"=2+3", "- site visit", "<b>&amp;", "007", "_x0041_", "two\nlines", "Мост 🌉"} {
		file := writeXLSX(t, newTable(spreadsheet.Text(text)))

		value, err := file.GetCellValue("Lines", "A2")
		require.NoError(t, err)
		cellType, err := file.GetCellType("Lines", "A2")
		require.NoError(t, err)
		assert.Equal(t, text, value)
		assert.Equal(t, excelize.CellTypeInlineString, cellType)
	}
}

func TestXLSXStoresNumbersAndDatesAsNumbers(t *testing.T) {
	t.Parallel()
	file := writeXLSX(t, newTable(spreadsheet.Date("2027-01-04"), spreadsheet.Hours(125025)))

	stored, err := file.GetRows("Lines", excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	shown, err := file.GetRows("Lines")
	require.NoError(t, err)
	assert.Equal(t, []string{"46391", "1250.25"}, stored[1])
	assert.Equal(t, []string{"01-04-27", "1,250.25"}, shown[1])
}

func TestXLSXHasOneSheetPerTable(t *testing.T) {
	t.Parallel()
	summary := newTable()
	summary.Name = "Summary"

	assert.Equal(t, []string{"Lines", "Summary"}, writeXLSX(t, newTable(), summary).GetSheetList())
}

func TestARowErrorEndsTheWriting(t *testing.T) {
	t.Parallel()
	failure := errors.New("connection lost")
	table := newTable()
	table.Rows = func(yield func(spreadsheet.Row, error) bool) { yield(nil, failure) }

	assert.ErrorIs(t, spreadsheet.WriteCSV(io.Discard, table, api.DecimalMarkPoint), failure)
	assert.ErrorIs(t, spreadsheet.WriteXLSX(io.Discard, table), failure)
}
