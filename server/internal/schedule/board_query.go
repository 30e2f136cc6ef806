package schedule

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/workcalendar"
)

// maxOpenShiftDuration separates someone at work from a forgotten clock-out.
const maxOpenShiftDuration = 16 * time.Hour

type employeeRow struct {
	ID         uuid.UUID
	FullName   string
	SortName   string
	WorkingNow bool
}

var employeeOrder = pagination.Order[employeeRow]{
	Columns: []string{"sort_name", "id"},
	GetKey:  func(row *employeeRow) []any { return []any{&row.SortName, &row.ID} },
}

type boardQuery struct {
	db        *gorm.DB
	firmID    uuid.UUID
	weekStart calendar.Date
	now       time.Time
	filter    api.GetScheduleBoardParams
}

// selectEmployees returns those employed during the week, with the columns working_now and
// unassigned. It applies every filter except those two.
func (q boardQuery) selectEmployees() *gorm.DB {
	clockedInIDs := q.db.Table("shifts").Select("employee_id").
		Where("firm_id = ? AND ended_at IS NULL AND started_at >= ?", q.firmID, q.now.Add(-maxOpenShiftDuration))

	employees := q.db.Table("employees").
		Select("id, full_name, sort_name, active AND id IN (?) AS working_now, id NOT IN (?) AS unassigned", clockedInIDs, q.selectAssignedIDs()).
		Where("firm_id = ? AND hire_date <= ? AND (active OR deactivated_on >= ?)", q.firmID, q.weekStart.WeekEnd(), q.weekStart)
	employees = employees.Scopes(database.SearchFolded(q.filter.Search, "sort_name"))
	if q.filter.ClientCompanyID != nil || q.filter.ProjectID != nil {
		employees = employees.Where("id IN (?)", q.selectAssignedIDs().Scopes(
			database.WhereSet("projects.client_company_id = ?", q.filter.ClientCompanyID),
			database.WhereSet("projects.id = ?", q.filter.ProjectID),
		))
	}
	return q.db.Table("(?) AS board", employees)
}

func (q boardQuery) selectAssignedIDs() *gorm.DB {
	return q.db.Table("assignments").Select("assignments.employee_id").
		Joins("JOIN projects ON projects.id = assignments.project_id").
		Where("assignments.firm_id = ? AND projects.firm_id = ? AND assignments.start_date <= ?", q.firmID, q.firmID, q.weekStart.WeekEnd()).
		Where("coalesce(assignments.end_date, 'infinity') >= ?", q.weekStart).
		Where("coalesce("+workcalendar.LastShiftDateSQL+", 'infinity') >= greatest(assignments.start_date, ?)", q.weekStart)
}

func (q boardQuery) countEmployees() (api.ScheduleBoardCounts, error) {
	var counts api.ScheduleBoardCounts
	err := q.selectEmployees().Select(`count(*) AS everyone,
		count(*) FILTER (WHERE working_now) AS working_now,
		count(*) FILTER (WHERE unassigned) AS unassigned`).Scan(&counts).Error
	return counts, err
}
