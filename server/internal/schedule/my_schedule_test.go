package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func getMySchedule(person *servertest.Person) api.MySchedule {
	return servertest.Decode[api.MySchedule](person.Get("/me/schedule"), http.StatusOK)
}

func addLocation(firm *servertest.Firm, timeZone string) model.WorkLocation {
	location := model.WorkLocation{
		ID: uuid.New(), FirmID: firm.ID, ClientCompanyID: firm.ClientCompany.ID, Name: "Port terminal", RadiusM: 300, TimeZone: &timeZone,
	}
	firm.Server.Insert(&location)
	return location
}

func addHoliday(firm *servertest.Firm, date calendar.Date, name string, workLocationID *uuid.UUID) {
	firm.Server.Insert(&model.Holiday{ID: uuid.New(), FirmID: firm.ID, Date: date, Name: name, WorkLocationID: workLocationID})
}

func TestMyScheduleNamesProjectClientLocationAndShift(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	schedule := getMySchedule(firm.Employee)

	require.Len(t, schedule.Assignments, 1)
	assignment := schedule.Assignments[0]
	assert.Equal(t, "NE-204", assignment.ProjectCode)
	assert.Equal(t, "Norvale Energy", assignment.ClientCompanyName)
	assert.Equal(t, "East refinery", *assignment.WorkLocationName)
	assert.Equal(t, "Europe/Berlin", assignment.TimeZone)
	assert.EqualValues(t, "08:00", assignment.WorkPeriod.StartTime)
}

func TestAnAssignmentHasItsLocationsTimeZone(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE work_locations SET time_zone = 'Australia/Brisbane'")

	assert.Equal(t, "Australia/Brisbane", getMySchedule(firm.Employee).Assignments[0].TimeZone)
}

func TestMyScheduleOmitsHolidaysOfOtherLocations(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addHoliday(firm, "2027-01-01", "New Year", nil)
	addHoliday(firm, "2027-01-06", "Epiphany", &firm.WorkLocation.ID)
	addHoliday(firm, "2027-01-26", "Australia Day", new(addLocation(firm, "Australia/Brisbane").ID))

	holidays := getMySchedule(firm.Employee).Holidays

	require.Len(t, holidays, 2)
	assert.Equal(t, []string{"New Year", "Epiphany"}, []string{holidays[0].Name, holidays[1].Name})
}

func TestMyScheduleHoldsOnlyOwnPendingAndApprovedLeave(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	approved := firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-02-01", "2027-02-02")
	pending := firm.AddLeave(firm.Employee, model.LeavePending, "2027-02-03", "2027-02-03")
	firm.AddLeave(firm.Employee, model.LeaveRejected, "2027-02-04", "2027-02-04")
	firm.AddLeave(firm.Employee, model.LeaveCancelled, "2027-02-05", "2027-02-05")
	firm.AddLeave(firm.Colleague, model.LeaveApproved, "2027-02-01", "2027-02-05")

	leave := getMySchedule(firm.Employee).Leave

	require.Len(t, leave, 2)
	assert.Equal(t, []uuid.UUID{approved.ID, pending.ID}, []uuid.UUID{leave[0].ID, leave[1].ID})
}

func TestMyScheduleHoldsNoRate(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE assignments SET hourly_rate = 90.57")

	assert.NotContains(t, string(firm.Employee.Get("/me/schedule").Expect(http.StatusOK).Body), "90.57")
}

func TestShiftsEndOnTheDateThatTheProjectClosed(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE projects SET status = 'closed'")
	firm.Server.Exec("INSERT INTO project_inactive_periods (project_id, started_at) VALUES (?, '2027-01-11T23:30:00Z')", firm.Project.ID)

	assert.EqualValues(t, "2027-01-12", *getMySchedule(firm.Employee).Assignments[0].LastShiftDate)
}
