package employee

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
)

// Deactivate ends the employee's sessions and running assignments, removes their later ones,
// unassigns their open tasks and clears them as anyone's approver. It refuses the last HR
// administrator, and does nothing for an inactive employee. employee must come from Lock.
func Deactivate(tx *gorm.DB, caller *access.Caller, employee model.Employee) error {
	if !employee.Active {
		return nil
	}
	if IsActiveHR(employee) {
		if err := checkOtherHRExists(tx, employee); err != nil {
			return err
		}
	}
	err := tx.Model(&employee).Updates(map[string]any{"active": false, "deactivated_on": caller.FirmDate(tx.NowFunc())}).Error
	if err != nil {
		return err
	}
	if err := auth.RevokeAccess(tx, *employee.AccountID); err != nil {
		return err
	}
	if err := endAssignments(tx, caller, employee.ID); err != nil {
		return err
	}
	if err := clearApprover(tx, caller, employee.ID); err != nil {
		return err
	}
	err = tx.Model(&model.Task{}).Where("assignee_id = ? AND status <> ?", employee.ID, model.TaskDone).Update("assignee_id", nil).Error
	if err != nil {
		return err
	}
	announce(tx, caller, "employees", "me", "assignments", "tasks")
	return audit.Record(tx, caller, newEmployeeEvent(employee.ID, audit.ActionDeactivated, nil))
}

// reactivate lets the employee sign in again, and invites one who never accepted. It restores no
// assignment, task or approver. The days in between stay days without employment.
func reactivate(tx *gorm.DB, caller *access.Caller, employee model.Employee) error {
	if employee.Active {
		return nil
	}
	err := tx.Exec(`INSERT INTO employee_inactive_periods SELECT id, deactivated_on, @today FROM employees
		WHERE id = @id AND deactivated_on + 1 < @today`, map[string]any{"id": employee.ID, "today": caller.FirmDate(tx.NowFunc())}).Error
	if err != nil {
		return err
	}
	if err := tx.Model(&employee).Updates(map[string]any{"active": true, "deactivated_on": nil}).Error; err != nil {
		return err
	}
	if err := auth.SendInvites(tx, *employee.AccountID); err != nil {
		return err
	}
	announce(tx, caller, "employees")
	return audit.Record(tx, caller, newEmployeeEvent(employee.ID, audit.ActionReactivated, nil))
}

// endAssignments judges each assignment by today's date in its project's time zone. One that has
// not started but already holds hours ends with them, since they take its rate.
func endAssignments(tx *gorm.DB, caller *access.Caller, employeeID uuid.UUID) error {
	var assignments []struct {
		model.Assignment
		TimeZone     string
		LastWorkDate *calendar.Date
	}
	err := tx.Raw(`
		SELECT assignments.*, coalesce(location.time_zone, ?) AS time_zone,
			(SELECT max(work_date) FROM time_entries entry
				WHERE entry.employee_id = assignments.employee_id AND entry.project_id = assignments.project_id
				AND work_date BETWEEN assignments.start_date AND coalesce(assignments.end_date, 'infinity')) AS last_work_date
		FROM assignments
		JOIN projects ON projects.id = assignments.project_id
		LEFT JOIN work_locations location ON location.id = projects.work_location_id
		WHERE assignments.employee_id = ? FOR NO KEY UPDATE OF assignments`, caller.FirmZone.String(), employeeID).Scan(&assignments).Error
	if err != nil {
		return err
	}
	var events []audit.Event
	for _, assignment := range assignments {
		zone, err := calendar.LoadZone(assignment.TimeZone)
		if err != nil {
			return err
		}
		endDate := calendar.DateOf(tx.NowFunc(), zone)
		if assignment.StartDate > endDate && assignment.LastWorkDate != nil {
			endDate = *assignment.LastWorkDate
		}
		event := audit.Event{EmployeeID: employeeID, Entity: audit.EntityAssignment, EntityID: assignment.ID}
		target := tx.Model(&model.Assignment{}).Where("id = ?", assignment.ID)
		switch {
		case assignment.StartDate > endDate:
			event.Action = audit.ActionDeleted
			err = target.Delete(&model.Assignment{}).Error
		case assignment.EndDate == nil || *assignment.EndDate > endDate:
			event.Action, event.Changes = audit.ActionUpdated, audit.Changes{"endDate": {From: assignment.EndDate, To: endDate}}
			err = target.Update("end_date", endDate).Error
		default:
			continue
		}
		if err != nil {
			return err
		}
		events = append(events, event)
	}
	return audit.Record(tx, caller, events...)
}

func clearApprover(tx *gorm.DB, caller *access.Caller, approverID uuid.UUID) error {
	var employeeIDs []uuid.UUID
	if err := tx.Raw("UPDATE employees SET approver_id = NULL WHERE approver_id = ? RETURNING id", approverID).Scan(&employeeIDs).Error; err != nil {
		return err
	}
	events := make([]audit.Event, len(employeeIDs))
	for index, employeeID := range employeeIDs {
		events[index] = newEmployeeEvent(employeeID, audit.ActionUpdated, audit.Changes{"approverId": {From: approverID}})
	}
	return audit.Record(tx, caller, events...)
}
