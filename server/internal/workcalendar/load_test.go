package workcalendar_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
	"sitehour/server/internal/workcalendar"
)

func loadThisWeek(t *testing.T, firm *servertest.Firm, employeeIDs ...uuid.UUID) workcalendar.Schedules {
	t.Helper()
	schedules, err := workcalendar.Load(firm.Server.DB, firm.ID, employeeIDs, servertest.ThisWeek, servertest.ThisWeek.WeekEnd())
	require.NoError(t, err)
	return schedules
}

func TestLoadRunsFiveQueriesForSeveralEmployees(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	queryCount := firm.Server.CountQueries(func() { loadThisWeek(t, firm, firm.Employee.ID, firm.Colleague.ID, firm.Manager.ID) })

	assert.Equal(t, 5, queryCount)
}

func TestLoadOmitsAnotherFirmsEmployee(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	assert.Empty(t, loadThisWeek(t, server.NewFirm(), server.NewFirm().Employee.ID))
}

func TestTheDeactivationDateIsTheLastWorkingDay(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE employees SET active = false, deactivated_on = '2027-01-12' WHERE id = ?", firm.Employee.ID)

	schedule := loadThisWeek(t, firm, firm.Employee.ID)[firm.Employee.ID]

	assert.True(t, schedule.GetDay("2027-01-12").IsWorkingDay())
	assert.Equal(t, workcalendar.ReasonNotEmployed, schedule.GetDay("2027-01-13").NonWorkingReason)
}

func TestAWeekInsideLongerLeaveHasNoWorkingDay(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-01-04", "2027-01-22")

	schedules := loadThisWeek(t, firm, firm.Employee.ID, firm.Colleague.ID)

	assert.False(t, slices.ContainsFunc(schedules[firm.Employee.ID].ListDays(servertest.ThisWeek, servertest.ThisWeek.WeekEnd()), workcalendar.Day.IsWorkingDay))
	assert.True(t, slices.ContainsFunc(schedules[firm.Colleague.ID].ListDays(servertest.ThisWeek, servertest.ThisWeek.WeekEnd()), workcalendar.Day.IsWorkingDay))
}
