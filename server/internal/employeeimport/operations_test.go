package employeeimport_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

const staffFile = `Full name,Employee number,E-mail,Phone,Hire date,Roles,Approver,Work period
Inês Brandão,007,ines@example.com,+351 21 555 0107,2022-05-09,employee,soren@example.com,day shift
"Dahl, Søren",012,soren@example.com,,2021-10-28,manager,,
`

func postFile(firm *servertest.Firm, query, content string) *servertest.Response {
	return firm.HR.Post("/employee-imports"+query, servertest.NewUpload("staff.csv", []byte(content), nil))
}

func importFile(firm *servertest.Firm, query, content string) api.EmployeeImport {
	return servertest.Decode[api.EmployeeImport](postFile(firm, query, content), http.StatusOK)
}

func findEmployee(t *testing.T, firm *servertest.Firm, email string) model.Employee {
	t.Helper()
	var employee model.Employee
	require.NoError(t, firm.Server.DB.Where("email = ?", email).Take(&employee).Error)
	return employee
}

func TestAPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	tablesBefore := firm.Server.DumpTables()

	preview := importFile(firm, "?dryRun=true", staffFile)

	assert.Equal(t, api.EmployeeImportActionCreate, preview.Rows[0].Action)
	assert.Equal(t, tablesBefore, firm.Server.DumpTables())
}

func TestAnImportStoresInvitesAndAuditsNewEmployees(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	importFile(firm, "", staffFile)

	ines, soren := findEmployee(t, firm, "ines@example.com"), findEmployee(t, firm, "soren@example.com")
	assert.Equal(t, model.Employee{
		ID: ines.ID, FirmID: firm.ID, AccountID: ines.AccountID, FullName: "Inês Brandão", SortName: "ines brandao", EmployeeNo: "007",
		Email: "ines@example.com", Phone: new("+351 21 555 0107"), HireDate: "2022-05-09", Roles: []string{"employee"},
		DefaultWorkPeriodID: &firm.WorkPeriod.ID, ApproverID: &soren.ID, Active: true,
	}, ines)
	assert.Contains(t, fmt.Sprint(firm.Server.ReceiveMail(ines.Email)), "accept-invite")
	assert.Equal(t, 2, firm.Server.CountRows("audit_events", "action = 'created' AND actor_id = ?", firm.HR.ID))
}

func TestASecondImportChangesNothing(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	importFile(firm, "", staffFile)
	tablesBefore := firm.Server.DumpTables()

	result := importFile(firm, "", staffFile)

	assert.Equal(t, api.EmployeeImportActionUnchanged, result.Rows[0].Action)
	assert.Equal(t, tablesBefore, firm.Server.DumpTables())
}

func TestTwoSimultaneousImportsInviteEachPersonOnce(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	var requests sync.WaitGroup
	for range 2 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, postFile(firm, "", staffFile).Status) })
	}
	requests.Wait()

	assert.Equal(t, 2, firm.Server.CountRows("outbox_messages", "true"))
}

func TestAFieldWithoutAColumnKeepsItsValue(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	importFile(firm, "", staffFile)
	expected := findEmployee(t, firm, "ines@example.com")
	expected.Phone = nil

	result := importFile(firm, "", "E-mail,Phone\nINES@example.com,\n")

	assert.Equal(t, []api.EmployeeImportField{api.EmployeeImportFieldPhone}, result.Rows[0].ChangedFields)
	assert.Equal(t, expected, findEmployee(t, firm, "ines@example.com"))
}

func TestNumbersThatASpreadsheetShortenedChangeNothing(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	importFile(firm, "", strings.Replace(staffFile, "+351 21 555 0107", "+351215550107", 1))

	result := importFile(firm, "", "E-mail,Employee number,Phone\nines@example.com,7,351215550107\n")

	assert.Equal(t, api.EmployeeImportActionUnchanged, result.Rows[0].Action)
}

func TestOneInvalidRowStopsTheWholeImport(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	tablesBefore := firm.Server.DumpTables()

	postFile(firm, "", staffFile+"Noor Haddad,013,noor@example.com,,never,,,\n").ExpectProblem(http.StatusUnprocessableEntity, "import_has_errors")

	assert.Equal(t, tablesBefore, firm.Server.DumpTables())
}

func TestAmbiguousDatesWaitForTheirOrder(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	content := "Name,Number,E-mail,Hire date\nInês,7,ines@example.com,09/05/2022\n"

	postFile(firm, "", content).ExpectProblem(http.StatusUnprocessableEntity, "import_date_order_required")
	importFile(firm, "?dateOrder=month_first", content)

	assert.EqualValues(t, "2022-09-05", findEmployee(t, firm, "ines@example.com").HireDate)
}

func TestAnUnknownHeaderIsIgnoredUntilItIsMapped(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	content := "Name,Badge,E-mail,Hire date\nInês,7,ines@example.com,2022-05-09\n"

	preview := importFile(firm, "?dryRun=true", content)
	importFile(firm, "?columns=1:employeeNo", content)

	assert.Equal(t, api.EmployeeImportColumn{Index: 1, Header: "Badge", Field: api.EmployeeImportFieldIgnored, Example: "7"}, preview.Columns[1])
	assert.Equal(t, "7", findEmployee(t, firm, "ines@example.com").EmployeeNo)
}

func TestTwoEmployeesCanSwapNumbers(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	importFile(firm, "", staffFile)

	importFile(firm, "", "E-mail,Number\nines@example.com,012\nsoren@example.com,007\n")

	assert.Equal(t, "012", findEmployee(t, firm, "ines@example.com").EmployeeNo)
}

func TestAnImportedApproverIsNotifiedOfWaitingReports(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddReport(firm.Employee, servertest.Today.WeekStart(), 800)

	importFile(firm, "", "E-mail,Approver\n"+firm.Employee.Email+",Elena Rossi\n")

	notifications := servertest.Decode[struct{ Items []any }](firm.Colleague.Get("/notifications"), http.StatusOK)
	assert.Len(t, notifications.Items, 1)
}

func TestARowThatBreaksARuleOfTheFirmIsInvalid(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firm, stranger := server.NewFirm(), server.NewFirm().Employee
	firm.AddPerson("Marta Keller")
	server.Exec("UPDATE employees SET active = false WHERE id = ?", firm.Colleague.ID)
	email := firm.Employee.Email
	for content, expectedCode := range map[string]string{
		"E-mail,Phone\n" + stranger.Email + ",1":                                        "email_taken",
		"E-mail,Phone\nnew@example.com,1":                                               "column_missing",
		"E-mail,Number\n" + email + "," + firm.HR.EmployeeNo:                            "employee_no_taken",
		"E-mail,Approver\n" + email + "," + stranger.Email:                              "no_match",
		"E-mail,Approver\n" + email + ",Marta Keller":                                   "several_matches",
		"E-mail,Approver\n" + email + "," + email:                                       "approver_is_self",
		"E-mail,Approver\n" + email + "," + firm.Colleague.Email:                        "approver_inactive",
		"E-mail,Work period\n" + email + ",Nights":                                      "no_match",
		"E-mail,Role\n" + firm.HR.Email + ",employee\n" + firm.Owner.Email + ",manager": "last_hr_administrator",
	} {
		row := importFile(firm, "?dryRun=true", content).Rows[0]

		require.Equal(t, api.EmployeeImportActionError, row.Action, content)
		assert.Equal(t, expectedCode, row.Errors[0].Code, content)
	}
}

func TestEveryHeaderOfEachTemplateIsRecognized(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	for _, language := range []string{"en", "pt-BR", "es"} {
		firm.Server.Exec("UPDATE accounts SET language = ?", language)
		template := firm.HR.Get("/employee-imports/template?format=csv").Expect(http.StatusOK)

		columns := importFile(firm, "?dryRun=true", string(template.Body)+"Inês\n").Columns

		require.Len(t, columns, 8, language)
		for _, column := range columns {
			assert.NotEqual(t, api.EmployeeImportFieldIgnored, column.Field, column.Header)
		}
	}
}

func TestTheWorkbookTemplateHasNoEmployees(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	template := firm.HR.Get("/employee-imports/template?format=xlsx").Expect(http.StatusOK)

	postFile(firm, "", string(template.Body)).ExpectProblem(http.StatusUnprocessableEntity, "import_empty")
}

func TestTheWorkbookTemplateFormatsNumbersAndPhonesAsText(t *testing.T) {
	t.Parallel()
	const textFormat = 49
	template := servertest.New(t).NewFirm().HR.Get("/employee-imports/template?format=xlsx").Expect(http.StatusOK)

	file, err := excelize.OpenReader(bytes.NewReader(template.Body))

	require.NoError(t, err)
	for _, column := range []string{"B", "D"} {
		styleID, err := file.GetColStyle(file.GetSheetName(0), column)
		require.NoError(t, err)
		style, err := file.GetStyle(styleID)
		require.NoError(t, err)
		assert.Equal(t, textFormat, style.NumFmt, column)
	}
}

func TestAnOversizedFileIsRefused(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	postFile(firm, "", strings.Repeat("a", 11<<20)).ExpectProblem(http.StatusRequestEntityTooLarge, "payload_too_large")
}
