package timesheet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
)

// describeChanges lists the fields that differ. before is nil for a new entry, and after for a
// deleted one.
func describeChanges(before, after *model.TimeEntry) audit.Changes {
	changes := audit.Changes{}
	beforeValues, afterValues := getAuditedValues(before), getAuditedValues(after)
	for _, field := range []string{"projectId", "workDate", "hours", "description", "billable"} {
		changes.Add(field, beforeValues[field], afterValues[field])
	}
	return changes
}

func getAuditedValues(entry *model.TimeEntry) map[string]any {
	if entry == nil {
		return nil
	}
	return map[string]any{
		"projectId": entry.ProjectID, "workDate": entry.WorkDate, "hours": entry.Hours,
		"description": entry.Description, "billable": entry.Billable,
	}
}

func recordEntryChange(tx *gorm.DB, caller *access.Caller, entryID uuid.UUID, action string, changes audit.Changes) error {
	live.Announce(tx, newWeekChange(caller))
	return audit.Record(tx, caller, audit.Event{
		EmployeeID: caller.EmployeeID, Entity: audit.EntityTimeEntry, EntityID: entryID, Action: action, Changes: changes,
	})
}

// newWeekChange tells the caller's other devices of an edit. Deciders are told on submission.
func newWeekChange(caller *access.Caller) live.Change {
	return live.Change{FirmID: caller.FirmID, Topics: []string{"time-entries", "time-reports"}, EmployeeIDs: []uuid.UUID{caller.EmployeeID}}
}

// NewReportChange tells everyone who may read the reports of employeeIDs that a status changed.
func NewReportChange(firmID uuid.UUID, employeeIDs ...uuid.UUID) live.Change {
	return live.Change{
		FirmID: firmID, Topics: []string{"time-reports"}, EmployeeIDs: employeeIDs, ApproversOf: employeeIDs,
		Permissions: []api.Permission{api.PermissionReadFirmRecords},
	}
}
