package assignment

import (
	"gorm.io/gorm"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
)

// selectDependentEntries selects the entries whose date no assignment but this one covers.
func selectDependentEntries(db *gorm.DB, assignment model.Assignment) *gorm.DB {
	return db.Model(&model.TimeEntry{}).
		Where("employee_id = ? AND project_id = ?", assignment.EmployeeID, assignment.ProjectID).
		Where("work_date <@ daterange(?, ?, '[]')", assignment.StartDate, assignment.EndDate).
		Where(`NOT EXISTS (
			SELECT FROM assignments other
			WHERE other.employee_id = time_entries.employee_id AND other.project_id = time_entries.project_id
				AND other.id <> ? AND work_date <@ daterange(other.start_date, other.end_date, '[]'))`, assignment.ID)
}

func sumHours(entries *gorm.DB) (hours.Amount, error) {
	var row struct{ Hours hours.Amount }
	err := entries.Select("coalesce(sum(hours), 0) AS hours").Scan(&row).Error
	return row.Hours, err
}
