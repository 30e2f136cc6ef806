package clock

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/project"
)

// lockClock serializes the writes to the caller's shifts, and reads their eligibility for
// projectIDs in the same statement. Shifts must be read by a later statement, whose snapshot
// includes what the previous holder of the lock wrote.
func lockClock(tx *gorm.DB, caller *access.Caller, projectIDs ...uuid.UUID) (project.Eligibilities, error) {
	var row struct{ Eligibilities project.Eligibilities }
	err := tx.Raw("SELECT ? AS eligibilities FROM employees WHERE id = ? FOR NO KEY UPDATE",
		project.SelectEligibilities(caller, projectIDs...), caller.EmployeeID).Scan(&row).Error
	return row.Eligibilities, err
}

// relatedShift is a stored shift with the ids of its events.
type relatedShift struct {
	model.Shift
	EventIDs pq.StringArray `gorm:"type:text[]"`
}

// findRelatedShifts returns the employee's shifts that do not end before since, and anybody's
// shifts that have, or hold an event that has, one of ids.
func findRelatedShifts(tx *gorm.DB, employeeID uuid.UUID, since time.Time, ids pq.StringArray) ([]relatedShift, error) {
	var shifts []relatedShift
	err := tx.Raw(`
		SELECT shifts.*, ARRAY(SELECT id FROM clock_events WHERE shift_id = shifts.id) AS event_ids
		FROM shifts
		WHERE id = ANY (
			ARRAY(SELECT id FROM shifts WHERE employee_id = ? AND coalesce(ended_at, 'infinity') >= ?)
			|| ARRAY(SELECT shift_id FROM clock_events WHERE id = ANY (?::uuid[]))
			|| ?::uuid[])
		ORDER BY started_at`, employeeID, since, ids, ids).Scan(&shifts).Error
	return shifts, err
}

// loadBatch locks the caller's clock and reads what decides uploads, which is not empty.
func loadBatch(tx *gorm.DB, caller *access.Caller, uploads []*upload, now time.Time) (*batch, error) {
	var ids pq.StringArray
	var projectIDs []uuid.UUID
	since := uploads[0].At
	for _, event := range uploads {
		ids = append(ids, event.ID.String(), event.ShiftID.String())
		if !slices.Contains(projectIDs, event.ProjectID) {
			projectIDs = append(projectIDs, event.ProjectID)
		}
		if event.At.Before(since) {
			since = event.At
		}
	}
	projects, err := lockClock(tx, caller, projectIDs...)
	if err != nil {
		return nil, err
	}
	related, err := findRelatedShifts(tx, caller.EmployeeID, since, ids)
	if err != nil {
		return nil, err
	}

	loaded := &batch{now: now, projects: projects, storedIDs: map[uuid.UUID]bool{}}
	for _, row := range related {
		isOwn := row.EmployeeID == caller.EmployeeID
		loaded.storedIDs[row.ID] = false
		for _, eventID := range row.EventIDs {
			loaded.storedIDs[uuid.MustParse(eventID)] = isOwn
		}
		if isOwn {
			loaded.shifts = append(loaded.shifts, &row.Shift)
		}
		// A break or a clock-out need not name its project, whose geofence still applies.
		if isOwn && row.EndedAt == nil && !slices.Contains(projectIDs, row.ProjectID) {
			missing, err := project.LoadEligibilities(tx, caller, row.ProjectID)
			if err != nil {
				return nil, err
			}
			loaded.projects = append(loaded.projects, missing...)
		}
	}
	return loaded, nil
}

// saveShifts inserts or updates the caller's shifts with one statement. A shift that ends must
// precede the one that opens, since an employee has one open shift at any time.
func saveShifts(tx *gorm.DB, caller *access.Caller, shifts ...*model.Shift) error {
	result := tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "id"}, {Name: "firm_id"}, {Name: "employee_id"}},
		DoUpdates: clause.AssignmentColumns([]string{
			"project_id", "time_zone", "work_date", "started_at", "ended_at", "break_started_at",
			"break_seconds", "worked_seconds", "last_event_at", "event_count", "flags",
		}),
	}).Create(&shifts)
	live.Announce(tx, live.Change{FirmID: caller.FirmID, Topics: []string{"shifts"}, EmployeeIDs: []uuid.UUID{caller.EmployeeID}})
	return mapIDConflict(result.Error)
}

var errIDConflict = problem.Conflict(codeIDConflict, "an id of the request is already in use")

func mapIDConflict(err error) error {
	return database.MapConstraint(err, map[string]error{
		"shifts_pkey": errIDConflict, "clock_events_pkey": errIDConflict, "shift_corrections_pkey": errIDConflict,
	})
}
