package audit

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

// subject identifies a changed row to a reader, since an event holds only the fields that changed.
type subject struct {
	// ID is the event's.
	ID          uuid.UUID
	ProjectName *string
	StartDate   *calendar.Date
	EndDate     *calendar.Date
	TimeZone    *string
}

// The entity qualifies an id, since phones choose those of shifts and entries.
const subjectsQuery = `
	SELECT event.id, projects.name AS project_name, subject.start_date, subject.end_date, subject.time_zone
	FROM audit_events event JOIN (
		SELECT 'shift', id, project_id, work_date, work_date, time_zone FROM shifts
		UNION ALL SELECT 'time_entry', id, project_id, work_date, work_date, NULL FROM time_entries
		UNION ALL SELECT 'time_entry', id, project_id, work_date, work_date, NULL FROM deleted_time_entries
		UNION ALL SELECT 'time_report', id, NULL, week_start, week_start + 6, NULL FROM time_reports
		UNION ALL SELECT 'assignment', id, project_id, NULL, NULL, NULL FROM assignments
		UNION ALL SELECT 'leave_request', id, NULL, start_date, end_date, NULL FROM leave_requests
	) subject (entity, id, project_id, start_date, end_date, time_zone) ON subject.entity = event.entity AND subject.id = event.entity_id
	LEFT JOIN projects ON projects.id = subject.project_id
	WHERE event.id = ANY (?::uuid[])`

const namesQuery = `
	SELECT id, name FROM (
		SELECT firm_id, id, full_name AS name FROM employees
		UNION ALL SELECT firm_id, id, name FROM projects
		UNION ALL SELECT firm_id, id, name FROM work_periods
	) named WHERE firm_id = ? AND id = ANY (?::uuid[])`

func loadSubjects(db *gorm.DB, events []model.AuditEvent) (map[uuid.UUID]subject, error) {
	ids := pagination.MapRows(events, func(event model.AuditEvent) uuid.UUID { return event.ID })
	var rows []subject
	err := db.Raw(subjectsQuery, database.ToIDArray(ids)).Scan(&rows).Error
	subjects := map[uuid.UUID]subject{}
	for _, row := range rows {
		subjects[row.ID] = row
	}
	return subjects, err
}

// loadNames returns the names of the people, projects and work periods that events refer to.
func loadNames(db *gorm.DB, firmID uuid.UUID, events []model.AuditEvent) (map[uuid.UUID]string, error) {
	ids := map[uuid.UUID]bool{}
	for _, event := range events {
		ids[event.ActorID], ids[event.EmployeeID] = true, true
		for field, change := range event.Changes {
			ids[parseReference(field, change.From)], ids[parseReference(field, change.To)] = true, true
		}
	}
	var rows []struct {
		ID   uuid.UUID
		Name string
	}
	err := db.Raw(namesQuery, firmID, database.ToIDArray(slices.Collect(maps.Keys(ids)))).Scan(&rows).Error
	names := map[uuid.UUID]string{}
	for _, row := range rows {
		names[row.ID] = row.Name
	}
	return names, err
}
