package timesheet

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/database"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/project"
)

var errStaleSnapshot = errors.New("the report changed after the snapshot was read")

// CreateTimeEntry stores a new entry, or answers a replay with the entry's current state.
//
// This is the most frequent write, so it takes two statements and no transaction: one reads a
// snapshot for the rules, and one writes if the report still has the snapshot's version. Every
// change to a week raises that version, so a concurrent one causes another attempt.
func (h *Handler) CreateTimeEntry(ctx context.Context, request api.CreateTimeEntryRequestObject) (api.CreateTimeEntryResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	entry := model.TimeEntry{
		ID: body.ID, FirmID: caller.FirmID, EmployeeID: caller.EmployeeID, ProjectID: body.ProjectID, WorkDate: body.WorkDate,
		Hours: body.Hours, Description: body.Description, Billable: optional.ValueOr(body.Billable, true), CreatedAt: h.Now(),
	}
	for {
		response, err := h.attemptCreate(h.DB.WithContext(ctx), caller, entry)
		if !errors.Is(err, errStaleSnapshot) {
			return response, err
		}
	}
}

func (h *Handler) attemptCreate(db *gorm.DB, caller *access.Caller, entry model.TimeEntry) (api.CreateTimeEntryResponseObject, error) {
	snapshot, err := loadCreateSnapshot(db, caller, entry)
	if err != nil {
		return nil, err
	}
	if snapshot.isIDUsed {
		row, _, err := findOwnEntry(db, caller, entry.ID)
		return api.CreateTimeEntry200JSONResponse{TimeEntryJSONResponse: api.TimeEntryJSONResponse(row.toAPI())}, err
	}
	if err := checkUnlocked(snapshot.report); err != nil {
		return nil, err
	}
	if err := checkNewHours(entry, snapshot.eligibilities, snapshot.otherHours, h.Now()); err != nil {
		return nil, err
	}

	entry.ReportID = snapshot.report.ID
	if entry.ReportID == uuid.Nil {
		entry.ReportID = model.NewID()
	}
	if err := insertEntry(db, entry, snapshot.report.Version); err != nil {
		return nil, err
	}
	h.Hub.Publish([]live.Change{newWeekChange(caller)})
	row := entryRow{TimeEntry: entry, ProjectCode: snapshot.projectCode, ProjectName: snapshot.projectName}
	return api.CreateTimeEntry201JSONResponse(row.toAPI()), nil
}

type createSnapshot struct {
	isIDUsed bool
	// report has no ID and version 0 before the week's first entry.
	report        model.TimeReport
	eligibilities project.Eligibilities
	otherHours    hours.Amount
	projectCode   string
	projectName   string
}

const createSnapshotSQL = `
	SELECT EXISTS (SELECT FROM time_entries WHERE id = ?) OR EXISTS (SELECT FROM deleted_time_entries WHERE id = ?),
		report.id, coalesce(report.status, 'draft'), coalesce(report.version, 0), ?, ?,
		coalesce(project.code, ''), coalesce(project.name, '')
	FROM (SELECT) AS single_row
	LEFT JOIN time_reports report ON report.employee_id = ? AND report.week_start = ?
	LEFT JOIN projects project ON project.id = ?`

func loadCreateSnapshot(db *gorm.DB, caller *access.Caller, entry model.TimeEntry) (createSnapshot, error) {
	snapshot := createSnapshot{report: model.TimeReport{WeekStart: entry.WorkDate.WeekStart()}}
	err := db.Raw(createSnapshotSQL,
		entry.ID, entry.ID, project.SelectEligibilities(caller, entry.ProjectID), selectOtherHours(entry),
		entry.EmployeeID, snapshot.report.WeekStart, entry.ProjectID,
	).Row().Scan(&snapshot.isIDUsed, &snapshot.report.ID, &snapshot.report.Status, &snapshot.report.Version,
		&snapshot.eligibilities, &snapshot.otherHours, &snapshot.projectCode, &snapshot.projectName)
	return snapshot, err
}

// Each insert selects from the one before, so a report with another version stops all three.
const insertEntrySQL = `
	WITH report AS (
		INSERT INTO time_reports AS stored (id, firm_id, employee_id, week_start, status, version, total_hours)
		VALUES (@reportID, @firmID, @employeeID, @weekStart, 'draft', 1, @hours)
		ON CONFLICT (employee_id, week_start) DO UPDATE
			SET version = stored.version + 1, total_hours = stored.total_hours + excluded.total_hours
			WHERE stored.version = @version
		RETURNING id, firm_id, employee_id
	), entry AS (
		INSERT INTO time_entries (id, firm_id, employee_id, project_id, report_id, work_date, hours, description, billable, created_at)
		SELECT @id, firm_id, employee_id, @projectID, id, @workDate, @hours, @description, @billable, @createdAt FROM report
		RETURNING id, firm_id, employee_id, created_at
	)
	INSERT INTO audit_events (id, firm_id, actor_id, employee_id, entity, entity_id, action, changes, created_at)
	SELECT @auditID, firm_id, employee_id, employee_id, @entity, id, @action, @changes, created_at FROM entry`

// insertEntry stores the entry, its report's total and its audit row atomically, or returns
// errStaleSnapshot unless the report has reportVersion.
func insertEntry(db *gorm.DB, entry model.TimeEntry, reportVersion int) error {
	changes, err := json.Marshal(describeChanges(nil, &entry))
	if err != nil {
		return err
	}
	result := db.Exec(insertEntrySQL, map[string]any{
		"id": entry.ID, "firmID": entry.FirmID, "employeeID": entry.EmployeeID, "projectID": entry.ProjectID,
		"reportID": entry.ReportID, "weekStart": entry.WorkDate.WeekStart(), "version": reportVersion,
		"workDate": entry.WorkDate, "hours": entry.Hours, "description": entry.Description, "billable": entry.Billable,
		"createdAt": entry.CreatedAt, "auditID": model.NewID(), "entity": audit.EntityTimeEntry,
		"action": audit.ActionCreated, "changes": string(changes),
	})
	if result.Error == nil && result.RowsAffected == 0 {
		return errStaleSnapshot
	}
	return database.MapConstraint(result.Error, map[string]error{"time_entries_pkey": errStaleSnapshot})
}
