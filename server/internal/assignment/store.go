package assignment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
)

// insertAssignments stores assignments that share their terms, with their audit rows.
func insertAssignments(tx *gorm.DB, caller *access.Caller, assignments []model.Assignment) error {
	if err := tx.Create(&assignments).Error; err != nil {
		return mapMissingWorkPeriod(err, assignments[0].WorkPeriodID)
	}
	if err := refuseRateConflict(tx, listIDs(assignments)...); err != nil {
		return err
	}
	events := make([]audit.Event, len(assignments))
	for index, created := range assignments {
		events[index] = newAuditEvent(audit.ActionCreated, created, diffAssignments(nil, &created))
	}
	return recordEvents(tx, caller, events...)
}

func updateAssignment(tx *gorm.DB, caller *access.Caller, before, after model.Assignment) error {
	changes := diffAssignments(&before, &after)
	if len(changes) == 0 {
		return nil
	}
	if err := tx.Model(&after).Select("start_date", "end_date", "role", "work_period_id", "hourly_rate").Updates(&after).Error; err != nil {
		return mapMissingWorkPeriod(err, after.WorkPeriodID)
	}
	if err := refuseRateConflict(tx, after.ID); err != nil {
		return err
	}
	return recordEvents(tx, caller, newAuditEvent(audit.ActionUpdated, after, changes))
}

func deleteAssignment(tx *gorm.DB, caller *access.Caller, deleted model.Assignment) error {
	if err := tx.Delete(&deleted).Error; err != nil {
		return err
	}
	return recordEvents(tx, caller, newAuditEvent(audit.ActionDeleted, deleted, diffAssignments(&deleted, nil)))
}

func mapMissingWorkPeriod(err error, workPeriodID uuid.UUID) error {
	return database.MapConstraint(err, map[string]error{"assignments_work_period_fkey": problem.NotFound("work period", workPeriodID)})
}

// diffAssignments takes nil for an assignment that does not exist yet, or no longer.
func diffAssignments(before, after *model.Assignment) audit.Changes {
	changes, valuesBefore, valuesAfter := audit.Changes{}, getAuditValues(before), getAuditValues(after)
	for _, field := range []string{"projectId", "startDate", "endDate", "role", "workPeriodId", "hourlyRate"} {
		changes.Add(field, valuesBefore[field], valuesAfter[field])
	}
	return changes
}

func getAuditValues(assignment *model.Assignment) map[string]any {
	if assignment == nil {
		return nil
	}
	values := map[string]any{
		"projectId": assignment.ProjectID, "startDate": assignment.StartDate, "role": assignment.Role, "workPeriodId": assignment.WorkPeriodID,
	}
	if assignment.EndDate != nil {
		values["endDate"] = *assignment.EndDate
	}
	if assignment.HourlyRate != nil {
		values["hourlyRate"] = *assignment.HourlyRate
	}
	return values
}

func newAuditEvent(action string, assignment model.Assignment, changes audit.Changes) audit.Event {
	return audit.Event{
		EmployeeID: assignment.EmployeeID, Entity: audit.EntityAssignment, EntityID: assignment.ID, Action: action, Changes: changes,
	}
}

// recordEvents writes the audit rows and announces the change. An assignment also decides which
// projects its employee may read.
func recordEvents(tx *gorm.DB, caller *access.Caller, events ...audit.Event) error {
	live.Announce(tx, live.Change{
		FirmID: caller.FirmID, Topics: []string{"assignments", "projects"},
		EmployeeIDs: pagination.MapRows(events, func(event audit.Event) uuid.UUID { return event.EmployeeID }),
		Permissions: []api.Permission{api.PermissionReadFirmRecords},
	})
	return audit.Record(tx, caller, events...)
}

func notifyEmployees(tx *gorm.DB, caller *access.Caller, projectID uuid.UUID, employeeIDs ...uuid.UUID) error {
	return notification.Create(tx, caller.FirmID, notification.Event{
		Kind: notification.KindAssignmentChanged, RecipientIDs: employeeIDs, ActorID: &caller.EmployeeID, SubjectID: &projectID,
	})
}

func listIDs(assignments []model.Assignment) []uuid.UUID {
	return pagination.MapRows(assignments, func(assignment model.Assignment) uuid.UUID { return assignment.ID })
}
