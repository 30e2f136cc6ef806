package timesheet

import (
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/database"
	"sitehour/server/internal/pagination"
)

// PeopleSearch restricts a list of reports to the employees who match Text. These are matched
// first, since each has a report for every week of employment.
type PeopleSearch struct {
	FirmID uuid.UUID
	// Text is nil for no search.
	Text *string
	// FoldedColumns are the searched columns of employees.
	FoldedColumns []string
	// Condition is SQL that relates a report to @ids, the array of the matching employees' ids.
	Condition string
}

// FetchReports calls fetch with SelectReports, restricted by the search.
func (s PeopleSearch) FetchReports(db *gorm.DB, fetch func(reports *gorm.DB) (pagination.Page[ReportRow], error)) (pagination.Page[ReportRow], error) {
	if s.Text == nil {
		return fetch(SelectReports(db))
	}
	ids, err := database.FindEmployeeIDs(db, s.FirmID, *s.Text, s.FoldedColumns...)
	if err != nil {
		return pagination.Page[ReportRow]{}, err
	}
	return database.RunWithCustomPlans(db, func(tx *gorm.DB) (pagination.Page[ReportRow], error) {
		return fetch(SelectReports(tx).Where("("+s.Condition+")", sql.Named("ids", ids)))
	})
}
