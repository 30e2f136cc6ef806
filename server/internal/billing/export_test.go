package billing_test

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

// newTimesheetWithText returns a signed timesheet that has text in every field that a user fills.
func newTimesheetWithText(t *testing.T, text string) (*servertest.Firm, api.ClientTimesheet, string) {
	firm := newFirm(t, 8*hours.One)
	for _, assignment := range []string{
		"firms SET name = @text", "client_companies SET name = @text, tax_id = @text", "employees SET full_name = @text",
		"projects SET code = @text, name = @text, purchase_order_number = @text", "time_entries SET description = @text",
	} {
		firm.Server.Exec("UPDATE "+assignment, map[string]any{"text": text})
	}
	timesheet := firm.AddClientTimesheet(monthStart, monthEnd)
	linkPath := sendLink(firm, timesheet, contact)
	postSignature(firm, linkPath, text).Expect(http.StatusSeeOther)
	return firm, timesheet, linkPath
}

func readXLSX(t *testing.T, content []byte, sheetIndex int) [][]string {
	file, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)
	rows, err := file.GetRows(file.GetSheetName(sheetIndex), excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	return rows
}

func TestUsersTextStaysTextInEveryFile(t *testing.T) {
	t.Parallel()
	const fieldCountInPDF = 10
	for text, inCSV := range map[string]string{"=2+3": "'=2+3", "- site visit": "'- site visit", "<b>(\\{nb}": "<b>(\\{nb}"} {
		firm, timesheet, _ := newTimesheetWithText(t, text)

		assert.Equal(t, slices.Repeat([]string{inCSV}, 5), readCSV(t, exportFile(firm, timesheet, "format=csv"))[1][3:8])
		assert.Equal(t, slices.Repeat([]string{text}, 5), readXLSX(t, exportFile(firm, timesheet, "format=xlsx"), 0)[1][3:8])
		assert.GreaterOrEqual(t, strings.Count(readPDF(t, exportFile(firm, timesheet, "format=pdf")), text), fieldCountInPDF)
	}
}

func TestUsersTextStaysTextInTheMailAndOnThePage(t *testing.T) {
	t.Parallel()
	firm, _, linkPath := newTimesheetWithText(t, "<b>")

	mailHTML, err := firm.Server.ReceiveMail(contact).RenderHTML()

	require.NoError(t, err)
	for _, html := range []string{mailHTML, openPage(firm, linkPath)} {
		assert.Contains(t, html, "&lt;b&gt;")
		assert.NotContains(t, html, "<b>")
	}
}

func TestTheCSVHasOneRowPerLine(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)

	response := firm.Manager.Get(getPath(timesheet, "/export?format=csv")).Expect(http.StatusOK)

	assert.Equal(t, "attachment; filename=TS-0001_2027-01-01_2027-01-31.csv", response.Header.Get("Content-Disposition"))
	assert.Equal(t, "\uFEFFTimesheet,Client,Date,Person,Project code,Project,Order number,Description,Hours,Rate,Amount,Currency\r\n"+
		"TS-0001,Norvale Energy,2027-01-04,Jonas Okafor,NE-204,Project NE-204,,Site inspection,8,90.50,724.00,EUR\r\n", string(response.Body))
}

func TestHoursAreIntactInEachLanguage(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	firm.Server.Exec("UPDATE client_timesheet_lines SET hours = 1250.25")
	firm.Server.Exec("UPDATE client_timesheets SET total_hours = 1250.25")

	for language, expected := range map[api.Language]struct{ csv, pdf string }{
		api.LanguageEn: {",1250.25,", "1,250.25"}, api.LanguagePtBR: {";1250,25;", "1.250,25"}, api.LanguageEs: {";1250,25;", "1.250,25"},
	} {
		setLanguage(firm, language)

		assert.Contains(t, string(exportFile(firm, timesheet, "format=csv")), expected.csv)
		assert.Contains(t, readPDF(t, exportFile(firm, timesheet, "format=pdf")), expected.pdf)
		assert.Equal(t, "1250.25", readXLSX(t, exportFile(firm, timesheet, "format=xlsx"), 0)[1][8])
	}
}

func TestTheDecimalMarkOfTheCSVCanDifferFromTheLanguage(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)

	assert.Contains(t, string(exportFile(firm, timesheet, "format=csv&decimalMark=comma")), ";90,50;724,00;")
}

func TestTheWorkbookHasASummaryByPerson(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)

	assert.Equal(t, [][]string{
		{"Person", "Hours", "Rate", "Amount", "Currency"}, {"Jonas Okafor", "8", "90.5", "724", "EUR"}, {"Total", "8", "", "724", "EUR"},
	}, readXLSX(t, exportFile(firm, timesheet, "format=xlsx"), 1))
}

func TestAmountsCanBeLeftOut(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	workbook := exportFile(firm, timesheet, "format=xlsx&includeAmounts=false")

	for _, text := range []string{
		string(exportFile(firm, timesheet, "format=csv&includeAmounts=false")),
		fmt.Sprint(readXLSX(t, workbook, 0)), fmt.Sprint(readXLSX(t, workbook, 1)),
		readPDF(t, exportFile(firm, timesheet, "format=pdf&includeAmounts=false")),
	} {
		assert.Contains(t, text, "Jonas Okafor")
		assert.NotRegexp(t, `90\.5|724|EUR|Amount`, text)
	}
}

func TestThePDFHoldsTheTimesheetAndItsSignature(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 8*hours.One)
	firm.Server.Exec("UPDATE projects SET purchase_order_number = 'PO-4711'")
	timesheet := firm.AddClientTimesheet(monthStart, monthEnd)
	postSignature(firm, sendLink(firm, timesheet, contact), "Ola Nordmann").Expect(http.StatusSeeOther)

	text := readPDF(t, exportFile(firm, timesheet, "format=pdf"))

	for _, expected := range []string{
		"Meridian Engineering", "TS-0001", "Norvale Energy", "1 Jan 2027 – 31 Jan 2027", "PO-4711", "Jonas Okafor 8.00 90.50 724.00",
		"Monday, 4 Jan 2027 Jonas Okafor Site inspection", "Page 1 of 1",
		"Signed electronically Ola Nordmann " + contact + " · 14 Jan 2027, 11:00 (UTC+01:00)",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestThePDFShowsOtherAlphabetsAndMarksWhatItsFontLacks(t *testing.T) {
	t.Parallel()
	firm, timesheet, _ := newTimesheetWithText(t, "Łódź Nguye\u0302\u0303n Мост 橋🌉")

	assert.Contains(t, readPDF(t, exportFile(firm, timesheet, "format=pdf")), "Łódź Nguyễn Мост \uFFFD\uFFFD")
}

func TestThePDFLosesNoLineAcrossPages(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addEntries(firm, 500, "Loop check")

	text := readPDF(t, exportFile(firm, firm.AddClientTimesheet("2026-01-01", "2026-12-31"), "format=pdf"))

	pageCount := strings.Count(text, "Page ")
	assert.Equal(t, 500, strings.Count(text, "Loop check"))
	assert.Contains(t, text, fmt.Sprintf("Page %d of %d", pageCount, pageCount))
}

func TestThePDFContinuesADescriptionThatIsTallerThanAPage(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	firm.Server.Exec("UPDATE client_timesheet_lines SET description = ?", strings.Repeat("Ω\n", 150)+strings.Repeat("Ω", 700))

	assert.Equal(t, 850, strings.Count(readPDF(t, exportFile(firm, timesheet, "format=pdf")), "Ω"))
}

func TestThePDFSaysWhichHoursItsAmountLeavesOut(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 8*hours.One)
	firm.ApproveReport(firm.AddReport(firm.Colleague, servertest.LastWeek, 3*hours.One))

	text := readPDF(t, exportFile(firm, firm.AddClientTimesheet(monthStart, monthEnd), "format=pdf"))

	assert.Contains(t, text, "The amount leaves out 3.00 h that have no rate.")
}

func TestThePDFOfAVoidTimesheetSaysSo(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	firm.Manager.Post(getPath(timesheet, "/void"), nil).Expect(http.StatusOK)

	assert.Contains(t, readPDF(t, exportFile(firm, timesheet, "format=pdf")), "TS-0001 · VOID")
}

func TestANameWithLineFeedsStaysOnThePage(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	postSignature(firm, sendLink(firm, timesheet, contact), strings.Repeat("Ω\n", 100)).Expect(http.StatusSeeOther)

	assert.Equal(t, 100, strings.Count(readPDF(t, exportFile(firm, timesheet, "format=pdf")), "Ω"))
}

func TestAnErasedNameLeavesTheExportAndChangesNoFigure(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	before := string(exportFile(firm, timesheet, "format=csv"))

	firm.Erase(firm.Employee)

	assert.Equal(t, strings.ReplaceAll(before, "Jonas Okafor", "Former employee 1"), string(exportFile(firm, timesheet, "format=csv")))
}

func TestAnErasedNameIsExportedInTheReadersLanguage(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	firm.Erase(firm.Employee)

	firm.Manager.Patch("/me", servertest.JSON{"language": "es"}).Expect(http.StatusOK)

	assert.Contains(t, string(exportFile(firm, timesheet, "format=csv")), "Exempleado 1")
}
