package privacy_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/i18n"
	"sitehour/server/internal/servertest"
)

// findTables returns the tables that hold text in any column, in any letter case.
func findTables(dump map[string]string, text string) []string {
	var tables []string
	for table, content := range dump {
		if strings.Contains(strings.ToLower(content), strings.ToLower(text)) {
			tables = append(tables, table)
		}
	}
	return tables
}

func TestErasureLeavesNoPersonalDataInAnyTableOrFile(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	person := firm.Employee
	addPersonalData(t, firm)
	personalValues := []string{
		"Jonas", "Okafor", person.Email, person.EmployeeNo, phone, fmt.Sprint(latitude), fmt.Sprint(longitude), leaveNote,
		pushToken, fileName, person.AccountID.String(), person.SessionID.String(),
	}
	before := firm.Server.DumpTables()
	require.Len(t, firm.Server.ListStoredFiles(), 1)

	firm.Erase(person)

	after := firm.Server.DumpTables()
	for _, value := range personalValues {
		require.NotEmpty(t, findTables(before, value), "the fixture must store %q", value)
		assert.Empty(t, findTables(after, value), "tables that still hold %q", value)
	}
	require.Empty(t, firm.Server.DeliverOutbox())
	assert.Empty(t, firm.Server.ListStoredFiles())
	assert.Empty(t, firm.Server.Mailbox.GetMessages(person.Email))
}

func TestErasureRemovesAFormerAddressFromUndeliveredMail(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	path := "/employees/" + firm.Employee.ID.String()
	request := firm.RequestDeletion(firm.Employee)
	firm.HR.Patch(path, servertest.JSON{"email": "new@example.com"}).Expect(http.StatusOK)
	require.Equal(t, []string{"outbox_messages"}, findTables(firm.Server.DumpTables(), firm.Employee.Email))

	postDecision(firm.HR, request, "approve").Expect(http.StatusOK)

	assert.Empty(t, findTables(firm.Server.DumpTables(), firm.Employee.Email))
}

func TestErasureChangesNoHourTotalOrAmount(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addPersonalData(t, firm)
	before := firm.Server.DumpTables()

	firm.Erase(firm.Employee)

	after := firm.Server.DumpTables()
	for _, table := range []string{
		"time_entries", "time_reports", "shifts", "project_totals", "project_week_totals", "project_employee_totals",
		"client_timesheets", "client_timesheet_lines", "task_comments",
	} {
		require.NotEmpty(t, before[table], table)
		assert.Equal(t, before[table], after[table], table)
	}
}

func TestErasureKeepsAColleaguesData(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addPersonalData(t, firm)

	firm.Erase(firm.Colleague)

	require.Empty(t, firm.Server.DeliverOutbox())
	dump := firm.Server.DumpTables()
	for _, value := range []string{"Okafor", phone, fmt.Sprint(latitude), leaveNote, pushToken, fileName} {
		assert.NotEmpty(t, findTables(dump, value), value)
	}
	assert.Len(t, firm.Server.ListStoredFiles(), 1)
}

func TestErasedEmployeeIsSignedOutAtTheNextRequest(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	firm.Erase(firm.Employee)

	firm.Employee.Get("/me").Expect(http.StatusUnauthorized)
}

func TestErasedEmployeesAreInactiveAndNumbered(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.Erase(firm.Colleague)

	firm.Erase(firm.Employee)

	erased := servertest.Decode[api.Employee](firm.HR.Get("/employees/"+firm.Employee.ID.String()), http.StatusOK)
	assert.Equal(t, "Former employee 2", erased.FullName)
	assert.True(t, erased.Anonymized)
	assert.False(t, erased.Active)
}

func TestAnonymizedNameIsTranslated(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Ex-colaborador 12", i18n.LocalizeName("pt-BR", i18n.FormatAnonymizedName(12)))
	assert.Equal(t, "Jonas Okafor", i18n.LocalizeName("pt-BR", "Jonas Okafor"))
}

func TestErasedAddressAndNumberCanBeInvitedAgain(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	person := firm.Employee
	firm.Erase(person)

	firm.HR.Post("/employees", servertest.JSON{
		"fullName": person.FullName, "employeeNo": person.EmployeeNo, "email": person.Email, "hireDate": servertest.Today, "roles": person.Roles,
	}).Expect(http.StatusCreated)

	assert.NotEmpty(t, firm.Server.ReceiveMail(person.Email).Code)
}

func TestSubmittedWeekOfAnErasedEmployeeCanBeApproved(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	report := firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One)
	firm.Erase(firm.Employee)

	assert.Equal(t, 8*hours.One, firm.ApproveReport(report).TotalHours)
}

func TestWriteThatCommitsAfterTheErasureIsErasedByTheJob(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.Erase(firm.Employee)
	firm.AddShift(firm.Employee, servertest.Today, "08:00", "")

	firm.Server.RunPeriodicJobs()

	assert.Zero(t, firm.Server.CountRows("clock_events", "latitude IS NOT NULL"))
}
