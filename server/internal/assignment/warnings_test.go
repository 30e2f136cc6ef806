package assignment_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func checkAssignment(firm *servertest.Firm, fields servertest.JSON) api.AssignmentWarnings {
	body := newBatchBody(firm, firm.Employee.ID, firm.Colleague.ID)
	delete(body, "role")
	maps.Copy(body, fields)
	return servertest.Decode[api.AssignmentWarnings](firm.Manager.Post("/assignments/check", body), http.StatusOK)
}

func addWorkPeriod(firm *servertest.Firm, startTime, endTime calendar.TimeOfDay, weekdays ...int32) uuid.UUID {
	period := model.WorkPeriod{ID: uuid.New(), FirmID: firm.ID, Name: uuid.NewString(), Weekdays: weekdays, StartTime: startTime, EndTime: endTime}
	firm.Server.Insert(&period)
	return period.ID
}

func TestOverlapNamesThePersonProjectAndFirstDay(t *testing.T) {
	firm := newFirm(t)
	existing := createAssignment(firm, servertest.JSON{"projectId": firm.AddProject("HB-110").ID, "startDate": "2027-05-01"})

	overlaps := checkAssignment(firm, nil).Overlaps

	assert.Equal(t, []api.AssignmentOverlap{{
		AssignmentID: existing.ID, EmployeeID: firm.Employee.ID, EmployeeName: "Jonas Okafor", ProjectName: "Project HB-110", FirstDate: "2027-05-03",
	}}, overlaps)
}

func TestOnlyShiftsAtTheSameTimeOverlap(t *testing.T) {
	firm := newFirm(t)
	createAssignment(firm, servertest.JSON{"endDate": "2027-01-31"})

	for name, sample := range map[string]struct {
		fields        servertest.JSON
		expectedCount int
	}{
		"later dates":            {servertest.JSON{"startDate": "2027-02-01"}, 0},
		"other weekdays":         {servertest.JSON{"workPeriodId": addWorkPeriod(firm, "08:00", "17:00", 6, 7)}, 0},
		"adjacent hours":         {servertest.JSON{"workPeriodId": addWorkPeriod(firm, "17:00", "08:00", 1, 2, 7)}, 0},
		"a night into the shift": {servertest.JSON{"workPeriodId": addWorkPeriod(firm, "22:00", "08:30", 7)}, 1},
	} {
		assert.Len(t, checkAssignment(firm, sample.fields).Overlaps, sample.expectedCount, name)
	}
}

func TestAssignmentDoesNotOverlapItself(t *testing.T) {
	firm := newFirm(t)

	assert.Empty(t, checkAssignment(firm, servertest.JSON{"assignmentId": createAssignment(firm, nil).ID}).Overlaps)
}

func TestLeaveWithinTheDatesIsListed(t *testing.T) {
	firm := newFirm(t)
	firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-01-01", "2027-01-04")
	firm.AddLeave(firm.Colleague, model.LeavePending, "2027-01-31", "2027-02-05")
	firm.AddLeave(firm.Employee, model.LeaveRejected, "2027-01-18", "2027-01-19")
	firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-02-01", "2027-02-05")

	leave := checkAssignment(firm, servertest.JSON{"endDate": "2027-01-31"}).Leave

	assert.Equal(t, []api.AssignmentLeave{
		{EmployeeID: firm.Colleague.ID, EmployeeName: "Elena Rossi", StartDate: "2027-01-31", EndDate: "2027-02-05"},
		{EmployeeID: firm.Employee.ID, EmployeeName: "Jonas Okafor", StartDate: "2027-01-01", EndDate: "2027-01-04", Approved: true},
	}, leave)
}

func TestShorteningNamesTheHoursItWouldUncover(t *testing.T) {
	firm := newFirm(t)
	stored := createAssignment(firm, nil)
	firm.AddEntry(firm.Employee, firm.Project, "2027-01-08", 8*hours.One)
	firm.AddEntry(firm.Employee, firm.Project, "2027-01-11", 6*hours.One)

	warnings := checkAssignment(firm, servertest.JSON{"assignmentId": stored.ID, "endDate": "2027-01-08"})

	assert.Equal(t, 6*hours.One, warnings.UncoveredHours)
}
