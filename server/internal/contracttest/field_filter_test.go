package contracttest_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

// addDistinctRows gives each filtered list rows that differ in the filtered fields.
func addDistinctRows(firm *servertest.Firm) {
	owner := firm.Owner
	create := func(path string, body servertest.JSON) { owner.Post(path, body).Expect(http.StatusCreated) }
	create("/client-companies", servertest.JSON{"name": "Aker Yards", "taxId": "NO-991"})
	create("/work-locations", servertest.JSON{"name": "Dry dock", "clientCompanyId": firm.ClientCompany.ID})
	create("/work-periods", servertest.JSON{"name": "Nights", "weekdays": []int{1}, "startTime": "22:00", "endTime": "06:00", "dailyTargetHours": 8})
	create("/holidays", servertest.JSON{"name": "Labour Day", "date": "2027-05-01"})
	create("/holidays", servertest.JSON{"name": "Christmas", "date": "2027-12-25"})
	firm.AddProject("NE-999")
	firm.Server.Exec("UPDATE assignments SET role = 'Welding inspector' WHERE employee_id = ?", firm.Employee.ID)
	firm.Server.Exec("UPDATE employees SET hire_date = '2020-02-03' WHERE id = ?", firm.Employee.ID)
	firm.ApproveReport(firm.AddReport(firm.Employee, servertest.LastWeek, hours.One))
	firm.AddReport(firm.Colleague, servertest.LastWeek, hours.One)
	firm.Colleague.Post("/deletion-requests", nil).Expect(http.StatusCreated)
	pending := firm.AddLeave(firm.Employee, model.LeavePending, "2027-02-01", "2027-02-05")
	firm.AddLeave(firm.Colleague, model.LeavePending, "2027-02-01", "2027-02-05")
	firm.Manager.Post("/leave-requests/"+pending.ID.String()+"/approve", nil).Expect(http.StatusOK)
	for person, instant := range map[*servertest.Person]string{firm.Employee: "2027-01-13T08:00:00Z", firm.Colleague: "2027-01-14T08:00:00Z"} {
		event := servertest.JSON{"id": uuid.New(), "type": "in", "at": instant, "projectId": firm.Project.ID}
		person.Post("/clock-events", servertest.JSON{"sentAt": servertest.StartTime, "events": []servertest.JSON{event}}).Expect(http.StatusOK)
	}
}

func listItems(person *servertest.Person, path string) []servertest.JSON {
	return servertest.Decode[struct{ Items []servertest.JSON }](person.Get(path), http.StatusOK).Items
}

func TestAFieldFilterKeepsTheRowsWithThatValue(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addDistinctRows(firm)
	managerID := firm.Manager.ID.String()

	for _, filter := range []struct{ path, field, value string }{
		{"/client-companies", "name", "AKER YARDS"}, {"/client-companies", "taxId", "no-991"},
		{"/work-locations", "name", "dry dock"}, {"/work-periods", "name", "nights"}, {"/holidays", "name", "christmas"},
		{"/projects", "name", "project ne-999"}, {"/assignments", "role", "welding inspector"},
		{"/employees", "fullName", "jonas okafor"}, {"/employees", "hireDate", "2020-02-03"},
		{"/time-reports", "decidedBy", managerID}, {"/leave-requests", "decidedBy", managerID},
		{"/clock-events", "workDate", "2027-01-13"}, {"/notifications", "kind", "deletion_requested"},
		{"/audit-events", "action", "submitted"}, {"/audit-events", "actorId", managerID},
	} {
		allItems := listItems(firm.Owner, filter.path)
		expected := slices.DeleteFunc(slices.Clone(allItems), func(item servertest.JSON) bool {
			value, _ := item[filter.field].(string)
			return !strings.EqualFold(value, filter.value)
		})
		require.NotEmpty(t, expected, filter)
		require.Less(t, len(expected), len(allItems), filter)

		assert.Equal(t, expected, listItems(firm.Owner, filter.path+"?"+filter.field+"="+url.QueryEscape(filter.value)), filter)
	}
}
