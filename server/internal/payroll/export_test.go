package payroll_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/i18n"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func exportSummary(firm *servertest.Firm, query string) *servertest.Response {
	return firm.HR.Get("/payroll-summary/export?" + query).Expect(http.StatusOK)
}

func exportRecords(t *testing.T, firm *servertest.Firm, query string, separator rune) [][]string {
	t.Helper()
	content, hasByteOrderMark := bytes.CutPrefix(exportSummary(firm, "format=csv&"+query).Body, []byte("\uFEFF"))
	require.True(t, hasByteOrderMark)
	reader := csv.NewReader(bytes.NewReader(content))
	reader.Comma = separator
	records, err := reader.ReadAll()
	require.NoError(t, err)
	return records
}

func exportWorkbook(t *testing.T, firm *servertest.Firm, query string) *excelize.File {
	t.Helper()
	workbook, err := excelize.OpenReader(bytes.NewReader(exportSummary(firm, "format=xlsx&"+query).Body), excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	return workbook
}

func readCell(t *testing.T, workbook *excelize.File, sheetIndex int, cell string) (value string, isNumber bool) {
	t.Helper()
	sheet := workbook.GetSheetName(sheetIndex)
	value, err := workbook.GetCellValue(sheet, cell)
	require.NoError(t, err)
	cellType, err := workbook.GetCellType(sheet, cell)
	require.NoError(t, err)
	return value, cellType == excelize.CellTypeUnset || cellType == excelize.CellTypeNumber
}

// renameEmployee gives the firm's Employee a name that sorts first.
func renameEmployee(firm *servertest.Firm, fullName string) {
	firm.Server.Exec("UPDATE employees SET full_name = 'Zoe' WHERE firm_id = ?", firm.ID)
	firm.Server.Exec("UPDATE employees SET full_name = ?, employee_no = '007' WHERE id = ?", fullName, firm.Employee.ID)
}

func TestEachCSVColumnHoldsTheFigureOfItsTitle(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	renameEmployee(firm, `Nguyễn, "Linh" Łódź Мост`)
	firm.ApproveReport(firm.AddReport(firm.Employee, "2026-12-28", 9*hours.One+hours.Half))
	firm.AddReport(firm.Employee, monday, 5*hours.One)
	firm.AddEntry(firm.Employee, firm.Project, "2026-12-27", 3*hours.One)
	addHoliday(firm, monday)
	firm.AddLeave(firm.Employee, model.LeaveApproved, "2026-12-29", "2026-12-30")
	deactivateEmployee(firm, "2027-01-05")

	records := exportRecords(t, firm, "from=2026-12-27&to=2027-01-10", ',')

	valuesByTitle := map[string]string{}
	for index, title := range records[0] {
		valuesByTitle[title] = records[1][index]
	}
	assert.Equal(t, map[string]string{
		"Employee": `Nguyễn, "Linh" Łódź Мост`, "Employee number": "007", "From": "2026-12-27", "To": "2027-01-10",
		"Target hours": "32", "Approved hours": "9.5", "Pending hours": "5", "Unsubmitted hours": "3",
		"Hours above daily target (no pay law applied)": "1.5", "Hours on holidays": "5", "Hours on other non-working days": "3",
		"Vacation days": "2", "Sick days": "0", "Other leave days": "0", "Left on": "2027-01-05",
	}, valuesByTitle)
}

func TestUserTextStaysText(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	for text, expectedField := range map[string]string{"=2+3": "'=2+3", "- site visit": "'- site visit", "<b>": "<b>"} {
		renameEmployee(firm, text)
		firm.Server.Exec("UPDATE employees SET employee_no = ? WHERE id = ?", text, firm.Employee.ID)

		assert.Equal(t, []string{expectedField, expectedField}, exportRecords(t, firm, lastWeek, ',')[1][:2])
		workbook := exportWorkbook(t, firm, lastWeek)
		for _, cell := range []string{"A2", "B2"} {
			value, isNumber := readCell(t, workbook, 0, cell)
			assert.Equal(t, text, value)
			assert.False(t, isNumber)
		}
	}
}

func TestALargeFractionalTotalIsIntactInEachLanguage(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	renameEmployee(firm, "Jonas")
	for dayIndex := range 52 {
		firm.AddEntry(firm.Employee, firm.Project, monday.AddDays(-1-dayIndex), 24*hours.One)
	}
	firm.AddEntry(firm.Employee, firm.Project, monday, 2*hours.One+hours.Quarter)
	const dates = "from=2026-11-01&to=2027-01-31"

	for language, expected := range map[api.Language]struct {
		separator    rune
		title, field string
	}{
		api.LanguageEn:   {',', "Unsubmitted hours", "1250.25"},
		api.LanguagePtBR: {';', "Horas não enviadas", "1250,25"},
		api.LanguageEs:   {';', "Horas sin enviar", "1250,25"},
	} {
		firm.Server.Exec("UPDATE accounts SET language = ? WHERE id = ?", language, firm.HR.AccountID)

		records := exportRecords(t, firm, dates, expected.separator)
		assert.Equal(t, []string{expected.title, expected.field}, []string{records[0][7], records[1][7]})
		value, isNumber := readCell(t, exportWorkbook(t, firm, dates), 0, "H2")
		assert.Equal(t, "1250.25", value, language)
		assert.True(t, isNumber, language)
	}
}

func TestXLSXDatesAreRealDates(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	value, isNumber := readCell(t, exportWorkbook(t, firm, lastWeek), 0, "C2")

	const serialOfMonday = "46391"
	assert.Equal(t, serialOfMonday, value)
	assert.True(t, isNumber)
}

func TestXLSXSaysThatItAppliesNoPayLaw(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	note, _ := readCell(t, exportWorkbook(t, firm, lastWeek), 1, "A2")

	assert.Contains(t, note, "applies no country's pay law")
}

func TestAnExportHasEveryEmployeeOfALargeFirm(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	seedEmployees(firm, 450)

	content := string(exportSummary(firm, "format=csv&"+lastWeek).Body)

	assert.Equal(t, 450, strings.Count(content, "\nPerson "))
}

func TestAnErasedEmployeeKeepsTheirHoursUnderATranslatedName(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddEntry(firm.Employee, firm.Project, monday, 7*hours.One+hours.Half)
	firm.Erase(firm.Employee)
	firm.Server.Exec("UPDATE accounts SET language = 'es' WHERE id = ?", firm.HR.AccountID)

	content := string(exportSummary(firm, "format=csv&"+lastWeek).Body)

	assert.NotContains(t, content, "Jonas")
	assert.Contains(t, content, i18n.LocalizeName(api.LanguageEs, "Former employee 1")+";;2027-01-04;2027-01-10;40;0;0;7,5;")
}
