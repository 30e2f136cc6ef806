package assignment

import (
	"context"
	"slices"
	"strings"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/workcalendar"
)

// openEnd stands for the end of an assignment that has none.
const openEnd calendar.Date = "9999-01-01"

// CheckAssignments returns what a manager should know before saving an assignment.
func (h *Handler) CheckAssignments(ctx context.Context, request api.CheckAssignmentsRequestObject) (api.CheckAssignmentsResponseObject, error) {
	caller, body, db := access.GetCaller(ctx), request.Body, h.DB.WithContext(ctx)
	planned, err := loadPlannedAssignment(db, caller, body)
	if err != nil {
		return nil, err
	}
	employees, err := findEmployees(db, caller.FirmID, body.EmployeeIds)
	if err != nil {
		return nil, err
	}
	lastDate := optional.ValueOr(planned.LastShiftDate, openEnd)
	// An overnight shift reaches into the next date.
	schedules, err := workcalendar.LoadForShifts(db, caller.FirmID, body.EmployeeIds, planned.StartDate.AddDays(-1), lastDate.AddDays(1))
	if err != nil {
		return nil, err
	}

	warnings := api.CheckAssignments200JSONResponse{Overlaps: []api.AssignmentOverlap{}, Leave: []api.AssignmentLeave{}}
	slices.SortFunc(employees, func(first, second model.Employee) int { return strings.Compare(first.SortName, second.SortName) })
	for _, employee := range employees {
		warnings.Overlaps = append(warnings.Overlaps, listOverlaps(planned, employee, schedules[employee.ID])...)
		warnings.Leave = append(warnings.Leave, listLeave(planned, employee, schedules[employee.ID])...)
	}
	if body.AssignmentID == nil {
		return warnings, nil
	}

	stored, err := database.FindInFirm[model.Assignment](db, "assignment", caller.FirmID, *body.AssignmentID)
	if err != nil {
		return nil, err
	}
	warnings.UncoveredHours, err = sumHours(
		selectDependentEntries(db, stored).Where("NOT work_date <@ daterange(?, ?, '[]')", planned.StartDate, planned.EndDate))
	return warnings, err
}

func loadPlannedAssignment(db *gorm.DB, caller *access.Caller, body *api.CheckAssignmentsJSONRequestBody) (*workcalendar.Assignment, error) {
	endDate := optional.ToPointer(body.EndDate)
	if err := validateDateOrder(body.StartDate, endDate); err != nil {
		return nil, err
	}
	var project struct {
		EndDate  *calendar.Date
		TimeZone string
	}
	err := db.Table("projects").Select("end_date, coalesce(time_zone, ?) AS time_zone", caller.FirmZone.String()).
		Joins("LEFT JOIN work_locations ON work_locations.id = projects.work_location_id").
		Where("projects.firm_id = ? AND projects.id = ?", caller.FirmID, body.ProjectID).Take(&project).Error
	if err != nil {
		return nil, database.MapNotFound(err, "project", body.ProjectID)
	}
	zone, err := calendar.LoadZone(project.TimeZone)
	if err != nil {
		return nil, err
	}
	period, err := database.FindInFirm[workcalendar.WorkPeriod](db, "work period", caller.FirmID, body.WorkPeriodID)
	return &workcalendar.Assignment{
		ID: optional.ValueOr(body.AssignmentID, api.UUID{}), StartDate: body.StartDate, EndDate: endDate,
		LastShiftDate: getEarlierEnd(endDate, project.EndDate), Zone: zone, WorkPeriod: &period,
	}, err
}

func listOverlaps(planned *workcalendar.Assignment, employee model.Employee, schedule *workcalendar.Schedule) []api.AssignmentOverlap {
	var overlaps []api.AssignmentOverlap
	for _, other := range schedule.Assignments {
		if other.ID == planned.ID {
			continue
		}
		if date, found := findFirstOverlap(planned, &other); found {
			overlaps = append(overlaps, api.AssignmentOverlap{
				AssignmentID: other.ID, EmployeeID: employee.ID, EmployeeName: employee.FullName, ProjectName: other.ProjectName, FirstDate: date,
			})
		}
	}
	return overlaps
}

// listLeave omits the kind of leave, which a manager may read only while deciding it.
func listLeave(planned *workcalendar.Assignment, employee model.Employee, schedule *workcalendar.Schedule) []api.AssignmentLeave {
	var items []api.AssignmentLeave
	for _, leave := range schedule.Leave {
		if max(leave.StartDate, planned.StartDate) <= *getEarlierEnd(&leave.EndDate, planned.LastShiftDate) {
			items = append(items, api.AssignmentLeave{
				EmployeeID: employee.ID, EmployeeName: employee.FullName, StartDate: leave.StartDate, EndDate: leave.EndDate,
				Approved: leave.Status == model.LeaveApproved,
			})
		}
	}
	return items
}
