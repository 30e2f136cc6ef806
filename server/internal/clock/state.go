package clock

import (
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/project"
)

// clockState is what the rules need to know of one employee's clock. One statement reads it and one
// stores the outcome, if the version is unchanged, so recording events needs no transaction.
type clockState struct {
	version  int64
	projects project.Eligibilities
	shifts   []relatedShift
}

// relatedShift is a stored shift with the ids of its events and the geofence of its project.
type relatedShift struct {
	model.Shift
	EventIDs []uuid.UUID       `json:"event_ids"`
	Geofence *project.Geofence `json:"geofence"`
}

// stateFilter selects the employee's shifts that do not end before since, anybody's shifts that
// have one of ids or hold such an event, and the eligibility for projectIDs.
type stateFilter struct {
	since      time.Time
	ids        []uuid.UUID
	projectIDs []uuid.UUID
}

// The time and the ids pass through subqueries, which hide their values from the planner, so that
// PostgreSQL reuses one plan.
const stateQuery = `
	SELECT coalesce((SELECT version FROM clock_versions WHERE employee_id = ?), 0), ?, (
		SELECT coalesce(json_agg(related ORDER BY started_at), '[]') FROM (
			SELECT shifts.*, ARRAY(SELECT id FROM clock_events WHERE shift_id = shifts.id) AS event_ids, (
				SELECT json_build_object('latitude', latitude, 'longitude', longitude, 'radiusM', radius_m)
				FROM projects JOIN work_locations ON work_locations.id = projects.work_location_id
				WHERE projects.id = shifts.project_id AND latitude IS NOT NULL) AS geofence
			FROM shifts
			WHERE id = ANY (
				ARRAY(SELECT id FROM shifts WHERE employee_id = ? AND coalesce(ended_at, 'infinity') >= (SELECT ?::timestamptz))
				|| ARRAY(SELECT shift_id FROM clock_events WHERE id = ANY ((SELECT ?::uuid[])::uuid[]))
				|| ?::uuid[])) related)`

func loadState(db *gorm.DB, caller *access.Caller, filter stateFilter) (clockState, error) {
	var state clockState
	var shiftsJSON []byte
	eligibilities := gorm.Expr("'[]'::json")
	if len(filter.projectIDs) > 0 {
		eligibilities = project.SelectEligibilities(caller, filter.projectIDs...)
	}
	ids := pq.Array(filter.ids)
	err := db.Raw(stateQuery, caller.EmployeeID, eligibilities, caller.EmployeeID, filter.since, ids, ids).
		Row().Scan(&state.version, &state.projects, &shiftsJSON)
	if err != nil {
		return state, err
	}
	return state, json.Unmarshal(shiftsJSON, &state.shifts)
}

const saveStatement = `
	WITH claim AS (
		INSERT INTO clock_versions AS stored VALUES (?, ?)
		ON CONFLICT (employee_id) DO UPDATE SET version = excluded.version WHERE stored.version = excluded.version - 1
		RETURNING 1
	), saved_shifts AS (
		INSERT INTO shifts SELECT * FROM json_populate_recordset(NULL::shifts, ?) WHERE EXISTS (SELECT FROM claim)
		ON CONFLICT (id, firm_id, employee_id) DO UPDATE SET
			project_id = excluded.project_id, time_zone = excluded.time_zone, work_date = excluded.work_date,
			started_at = excluded.started_at, ended_at = excluded.ended_at,
			break_started_at = excluded.break_started_at, break_seconds = excluded.break_seconds,
			worked_seconds = excluded.worked_seconds, last_event_at = excluded.last_event_at,
			event_count = excluded.event_count, flags = excluded.flags
	), saved_events AS (
		INSERT INTO clock_events SELECT * FROM json_populate_recordset(NULL::clock_events, ?) WHERE EXISTS (SELECT FROM claim)
	)
	SELECT FROM claim`

// errStaleState reports that another request changed the employee's shifts after loadState.
var errStaleState = errors.New("the clock's version changed")

// saveState stores shifts and events, or nothing when the version is no longer that of state. A
// shift that ends must precede the one that opens, since an employee has one open shift at any time.
func saveState(db *gorm.DB, caller *access.Caller, state clockState, shifts []*model.Shift, events ...model.ClockEvent) error {
	shiftsJSON, err := json.Marshal(shifts)
	if err != nil {
		return err
	}
	eventsJSON, err := json.Marshal(append([]model.ClockEvent{}, events...))
	if err != nil {
		return err
	}
	result := db.Exec(saveStatement, caller.EmployeeID, state.version+1, string(shiftsJSON), string(eventsJSON))
	if result.Error == nil && result.RowsAffected == 0 {
		return errStaleState
	}
	return mapIDConflict(result.Error)
}

// retryWhileStale repeats write until its state was current. Each repeat follows another request's
// success, and the request's deadline bounds them.
func retryWhileStale(write func() error) error {
	for {
		if err := write(); !errors.Is(err, errStaleState) {
			return err
		}
	}
}

// listLiveChanges names who hears of a change to the caller's shifts: their other phones, and the
// managers whose schedule board shows who is working.
func listLiveChanges(caller *access.Caller) []live.Change {
	return []live.Change{
		{FirmID: caller.FirmID, Topics: []string{"shifts"}, EmployeeIDs: []uuid.UUID{caller.EmployeeID}},
		{FirmID: caller.FirmID, Topics: []string{"schedule-board"}, Permissions: []api.Permission{api.PermissionManageProjects}},
	}
}

var errIDConflict = problem.Conflict(codeIDConflict, "an id of the request is already in use")

func mapIDConflict(err error) error {
	return database.MapConstraint(err, map[string]error{
		"shifts_pkey": errIDConflict, "clock_events_pkey": errIDConflict, "shift_corrections_pkey": errIDConflict,
	})
}
