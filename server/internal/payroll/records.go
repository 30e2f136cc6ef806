package payroll

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sitehour/server/internal/database"
)

// entryGroup holds one employee's entries on one project. Entry i has Hundredths[i] hundredths of
// an hour, DayIndexes[i] days after the start of the period.
type entryGroup struct {
	EmployeeID uuid.UUID
	ProjectID  uuid.UUID
	DayIndexes pq.Int32Array `gorm:"type:integer[]"`
	Hundredths pq.Int32Array `gorm:"type:integer[]"`
}

// reportGroup holds one employee's reports of one status, each as the day index of its Monday.
// That is negative for a week that starts before the period.
type reportGroup struct {
	EmployeeID    uuid.UUID
	Status        string
	MondayIndexes pq.Int32Array `gorm:"type:integer[]"`
}

// timeRecords are one employee's entries and reports in a period.
type timeRecords struct {
	entryGroups  []entryGroup
	reportGroups []reportGroup
}

// loadRecords reads arrays, since a row per entry would take most of a long period's time. It does
// not join the two tables, since PostgreSQL may then rescan a person's entries for each report.
func loadRecords(db *gorm.DB, employeeIDs []uuid.UUID, dates period) (map[uuid.UUID]timeRecords, error) {
	arguments := map[string]any{"employees": database.ToIDArray(employeeIDs), "from": dates.from, "to": dates.to, "firstWeek": dates.from.WeekStart()}
	var entryGroups []entryGroup
	err := db.Raw(`
		SELECT person.id AS employee_id, entries.* FROM unnest(CAST(@employees AS uuid[])) person (id), LATERAL (
			SELECT project_id, array_agg(work_date - CAST(@from AS date)) AS day_indexes, array_agg((hours * 100)::integer) AS hundredths
			FROM time_entries WHERE employee_id = person.id AND work_date BETWEEN @from AND @to
			GROUP BY project_id) entries`, arguments).Scan(&entryGroups).Error
	if err != nil {
		return nil, err
	}
	var reportGroups []reportGroup
	err = db.Raw(`
		SELECT employee_id, status, array_agg(week_start - CAST(@from AS date)) AS monday_indexes
		FROM time_reports WHERE employee_id = ANY (@employees) AND week_start BETWEEN @firstWeek AND @to
		GROUP BY employee_id, status`, arguments).Scan(&reportGroups).Error

	recordsByEmployee := make(map[uuid.UUID]timeRecords, len(employeeIDs))
	for _, group := range entryGroups {
		records := recordsByEmployee[group.EmployeeID]
		records.entryGroups = append(records.entryGroups, group)
		recordsByEmployee[group.EmployeeID] = records
	}
	for _, group := range reportGroups {
		records := recordsByEmployee[group.EmployeeID]
		records.reportGroups = append(records.reportGroups, group)
		recordsByEmployee[group.EmployeeID] = records
	}
	return recordsByEmployee, err
}

// listStatuses returns the status of the report that covers each of the period's dayCount days.
func (r timeRecords) listStatuses(dayCount int) []string {
	const daysPerWeek = 7
	statuses := make([]string, dayCount)
	for _, group := range r.reportGroups {
		for _, mondayIndex := range group.MondayIndexes {
			for dayIndex := max(int(mondayIndex), 0); dayIndex < min(int(mondayIndex)+daysPerWeek, dayCount); dayIndex++ {
				statuses[dayIndex] = group.Status
			}
		}
	}
	return statuses
}
