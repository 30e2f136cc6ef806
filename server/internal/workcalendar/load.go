package workcalendar

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
)

// LastShiftDateSQL is Assignment.LastShiftDate for a query with the tables assignments and projects.
const LastShiftDateSQL = `least(assignments.end_date, projects.end_date,
	CASE WHEN projects.status IN ('on_hold', 'closed') THEN coalesce(
		(SELECT max(started_at AT TIME ZONE coalesce(location.time_zone, firm.time_zone))::date
			FROM project_inactive_periods JOIN firms firm ON firm.id = projects.firm_id
			LEFT JOIN work_locations location ON location.id = projects.work_location_id
			WHERE project_id = projects.id AND ended_at IS NULL),
		assignments.start_date - 1)
	END)`

// The columns of Assignment, by its groups of fields. Reading them is most of the time of a load,
// and PostgreSQL omits the outer joins that the chosen ones do not use.
const (
	dayColumns = `assignments.employee_id, assignments.start_date, ` + LastShiftDateSQL + ` AS last_shift_date,
		assignments.project_id, projects.work_location_id, assignments.work_period_id`
	shiftColumns = dayColumns + `, assignments.id, projects.code AS project_code, projects.name AS project_name,
		coalesce(work_locations.time_zone, firms.time_zone) AS time_zone`
	allColumns = shiftColumns + `, assignments.end_date, assignments.role, projects.status AS project_status,
		client_companies.name AS client_company_name, work_locations.name AS work_location_name,
		work_locations.latitude, work_locations.longitude, work_locations.radius_m`
)

// Schedules holds a Schedule per employee id.
type Schedules map[uuid.UUID]*Schedule

// Load returns the schedules of the firm's employeeIDs for the inclusive range of dates, in five
// queries for any number of employees. An id that is not the firm's has no schedule. Assignments have
// only the fields that decide a day.
func Load(db *gorm.DB, firmID uuid.UUID, employeeIDs []uuid.UUID, from, to calendar.Date) (Schedules, error) {
	return loadSchedules(db, firmID, employeeIDs, from, to, dayColumns)
}

// LoadForShifts is Load with the fields that name a Shift and give its start and end.
func LoadForShifts(db *gorm.DB, firmID uuid.UUID, employeeIDs []uuid.UUID, from, to calendar.Date) (Schedules, error) {
	return loadSchedules(db, firmID, employeeIDs, from, to, shiftColumns)
}

// LoadInFull is Load with every field of Assignment.
func LoadInFull(db *gorm.DB, firmID uuid.UUID, employeeIDs []uuid.UUID, from, to calendar.Date) (Schedules, error) {
	return loadSchedules(db, firmID, employeeIDs, from, to, allColumns)
}

func loadSchedules(db *gorm.DB, firmID uuid.UUID, employeeIDs []uuid.UUID, from, to calendar.Date, assignmentColumns string) (Schedules, error) {
	if len(employeeIDs) == 0 {
		return Schedules{}, nil
	}
	source := loader{db: db, arguments: map[string]any{"firm": firmID, "employees": database.ToIDArray(employeeIDs), "from": from, "to": to}}
	periodsByID, err := source.loadWorkPeriods()
	if err != nil {
		return nil, err
	}
	holidays, err := source.loadHolidays()
	if err != nil {
		return nil, err
	}
	schedules, err := source.loadEmployees(periodsByID, holidays)
	if err != nil {
		return nil, err
	}
	if err := source.addAssignments(schedules, periodsByID, assignmentColumns); err != nil {
		return nil, err
	}
	return schedules, source.addLeave(schedules)
}

type loader struct {
	db        *gorm.DB
	arguments map[string]any
}

func (l loader) loadWorkPeriods() (map[uuid.UUID]*WorkPeriod, error) {
	var periods []*WorkPeriod
	err := l.db.Raw(`
		SELECT id, name, weekdays, start_time, end_time, break_minutes, daily_target_hours
		FROM work_periods WHERE firm_id = @firm`, l.arguments).Find(&periods).Error
	periodsByID := make(map[uuid.UUID]*WorkPeriod, len(periods))
	for _, period := range periods {
		periodsByID[period.ID] = period
	}
	return periodsByID, err
}

func (l loader) loadHolidays() (HolidaysByDate, error) {
	var holidays []Holiday
	err := l.db.Raw(`
		SELECT date, name, work_location_id FROM holidays
		WHERE firm_id = @firm AND date BETWEEN @from AND @to
		ORDER BY work_location_id NULLS FIRST, name`, l.arguments).Find(&holidays).Error
	return IndexHolidays(holidays), err
}

func (l loader) loadEmployees(periodsByID map[uuid.UUID]*WorkPeriod, holidays HolidaysByDate) (Schedules, error) {
	var rows []struct {
		ID                  uuid.UUID
		HireDate            calendar.Date
		DeactivatedOn       *calendar.Date
		DefaultWorkPeriodID uuid.NullUUID
		InactivePeriods     []InactivePeriod `gorm:"serializer:json"`
	}
	err := l.db.Raw(`
		SELECT id, hire_date, default_work_period_id,
			CASE WHEN NOT active THEN coalesce(deactivated_on, hire_date - 1) END AS deactivated_on,
			(SELECT json_agg(period) FROM employee_inactive_periods period WHERE employee_id = employees.id) AS inactive_periods
		FROM employees WHERE firm_id = @firm AND id = ANY (@employees)`, l.arguments).Find(&rows).Error
	schedules := make(Schedules, len(rows))
	for _, row := range rows {
		schedules[row.ID] = &Schedule{
			HireDate: row.HireDate, DeactivatedOn: row.DeactivatedOn, InactivePeriods: row.InactivePeriods,
			DefaultWorkPeriod: periodsByID[row.DefaultWorkPeriodID.UUID], Holidays: holidays,
		}
	}
	return schedules, err
}

func (l loader) addAssignments(schedules Schedules, periodsByID map[uuid.UUID]*WorkPeriod, columns string) error {
	assignments := make([]Assignment, 0, 2*len(schedules))
	err := l.db.Raw(`
		SELECT `+columns+` FROM assignments
		JOIN projects ON projects.id = assignments.project_id
		JOIN work_periods ON work_periods.id = assignments.work_period_id
		LEFT JOIN firms ON firms.id = assignments.firm_id
		LEFT JOIN client_companies ON client_companies.id = projects.client_company_id
		LEFT JOIN work_locations ON work_locations.id = projects.work_location_id
		WHERE assignments.firm_id = @firm AND assignments.employee_id = ANY (@employees)
			AND assignments.start_date <= @to AND (assignments.end_date IS NULL OR assignments.end_date >= @from)
		ORDER BY work_periods.start_time, projects.code, assignments.start_date`, l.arguments).Find(&assignments).Error
	if err != nil {
		return err
	}
	for _, assignment := range assignments {
		// Outside a transaction, an assignment can name a work period created after loadWorkPeriods.
		if assignment.WorkPeriod = periodsByID[assignment.WorkPeriodID]; assignment.WorkPeriod == nil {
			continue
		}
		if assignment.TimeZone != "" {
			if assignment.Zone, err = calendar.LoadZone(assignment.TimeZone); err != nil {
				return err
			}
		}
		schedule := schedules[assignment.EmployeeID]
		schedule.Assignments = append(schedule.Assignments, assignment)
	}
	return nil
}

func (l loader) addLeave(schedules Schedules) error {
	var rows []Leave
	err := l.db.Raw(`
		SELECT id, employee_id, kind, status, start_date, end_date FROM leave_requests
		WHERE firm_id = @firm AND employee_id = ANY (@employees) AND status IN ('pending', 'approved')
			AND start_date <= @to AND end_date >= @from
		ORDER BY start_date`, l.arguments).Find(&rows).Error
	for _, leave := range rows {
		schedule := schedules[leave.EmployeeID]
		schedule.Leave = append(schedule.Leave, leave)
	}
	return err
}
