package billing

import (
	"fmt"

	"github.com/bojanz/currency"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

const maxRangeDays = 366

// selection is what a manager picks for a timesheet.
type selection struct {
	FirmID          uuid.UUID
	ClientCompanyID uuid.UUID
	ProjectID       *uuid.UUID
	From, To        calendar.Date
}

// validate checks the selection and returns its client.
func (s selection) validate(db *gorm.DB) (model.ClientCompany, error) {
	client, err := database.FindInFirm[model.ClientCompany](db, "client company", s.FirmID, s.ClientCompanyID)
	if err != nil {
		return client, err
	}
	if s.ProjectID != nil {
		project, err := database.FindInFirm[model.Project](db, "project", s.FirmID, *s.ProjectID)
		if err != nil {
			return client, err
		}
		if project.ClientCompanyID != client.ID {
			return client, problem.Unprocessable("timesheet_project_mismatch", "project %s is not a project of client company %s",
				project.ID, client.ID).WithField("projectId")
		}
	}
	if s.To < s.From {
		return client, problem.Unprocessable("timesheet_end_before_start", "to %s is before from %s", s.To, s.From).WithField("to")
	}
	if dayCount := s.From.DaysUntil(s.To) + 1; dayCount > maxRangeDays {
		return client, problem.Unprocessable("timesheet_range_too_long", "from and to span %d days; the limit is %d",
			dayCount, maxRangeDays).WithField("to")
	}
	return client, nil
}

// restrict is the scope of the selection, for a query of queryBillable.
func (s selection) restrict(db *gorm.DB) *gorm.DB {
	return db.Where("project.client_company_id = ? AND entry.work_date BETWEEN ? AND ?", s.ClientCompanyID, s.From, s.To).
		Scopes(database.WhereSet("entry.project_id = ?", s.ProjectID))
}

func queryBillable(db *gorm.DB, firmID uuid.UUID) *gorm.DB {
	return db.Table("time_entries entry").
		Joins("JOIN projects project ON project.id = entry.project_id").
		Where("entry.firm_id = ? AND entry.billable", firmID)
}

// rateJoin adds rate.hourly_rate to a query of entry. The rate is that of the assignment nearest to
// the entry's date, since a deactivation or an edit can end an assignment before hours that it
// covered. Assignments that overlap have the same rate or none.
const rateJoin = `LEFT JOIN LATERAL (
	SELECT hourly_rate FROM assignments WHERE employee_id = entry.employee_id AND project_id = entry.project_id
	ORDER BY greatest(start_date - entry.work_date, entry.work_date - end_date, 0), hourly_rate IS NULL, start_date
	LIMIT 1) rate ON true`

// buildAmountSQL returns the amount of one line, for a query with rateJoin. It is the one place
// where an amount is calculated: PostgreSQL's numeric is exact, and its round takes a half up.
func buildAmountSQL(currencyCode string) string {
	return fmt.Sprintf("round(entry.hours * rate.hourly_rate, %d)", getDecimalCount(currencyCode))
}

// queryUnbilledLines selects the approved billable entries that are on no timesheet, as the lines
// that they would become.
func queryUnbilledLines(db *gorm.DB, firmID uuid.UUID, currencyCode string) *gorm.DB {
	return queryBillable(db, firmID).Joins("JOIN time_reports report ON report.id = entry.report_id").Joins(rateJoin).
		Where("entry.client_timesheet_id IS NULL AND report.status = ?", model.ReportApproved).
		Select(`entry.id AS entry_id, entry.employee_id, entry.project_id, project.client_company_id, entry.work_date,
			entry.created_at, entry.hours, entry.description, rate.hourly_rate, ` + buildAmountSQL(currencyCode) + " AS amount")
}

// getDecimalCount returns the number of decimals of the currency's minor unit.
func getDecimalCount(currencyCode string) int {
	decimalCount, _ := currency.GetDigits(currencyCode)
	return int(decimalCount)
}

// buildTotalColumns returns the columns that sum lines. An amount of zero keeps its decimals.
func buildTotalColumns(currencyCode string) string {
	return fmt.Sprintf(`count(*) AS line_count, coalesce(sum(hours), 0) AS total_hours,
		coalesce(sum(hours) FILTER (WHERE amount IS NULL), 0) AS unrated_hours,
		round(coalesce(sum(amount), 0), %d) AS total_amount`, getDecimalCount(currencyCode))
}
