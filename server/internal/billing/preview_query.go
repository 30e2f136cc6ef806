package billing

import (
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
)

// previewTotals is the one row of previewSQL. A list without items is nil.
type previewTotals struct {
	People       []personTotal         `gorm:"serializer:json"`
	MissingRates []api.MissingRate     `gorm:"serializer:json"`
	Unapproved   []api.UnapprovedHours `gorm:"serializer:json"`
	BilledHours  hours.Amount
}

// previewSQL takes the entry groups, and their lines at a rate. Each list is JSON, so that one read
// of the entries serves all of them.
const previewSQL = `
	WITH entry AS (?), line AS (?)
	SELECT
		(SELECT json_agg(person) FROM (?) person) AS people,
		(SELECT json_agg(missing) FROM (
			SELECT employee.id AS "employeeId", employee.full_name AS "employeeName",
				project.id AS "projectId", project.name AS "projectName", sum(line.hours) AS hours
			FROM line JOIN employees employee ON employee.id = line.employee_id JOIN projects project ON project.id = line.project_id
			WHERE line.hourly_rate IS NULL
			GROUP BY employee.id, project.id ORDER BY employee.sort_name, employee.id, project.sort_name) missing) AS missing_rates,
		(SELECT json_agg(unapproved) FROM (
			SELECT employee.id AS "employeeId", employee.full_name AS "employeeName", report_id AS "reportId",
				week_start AS "weekStart", status AS "reportStatus", total.hours
			FROM (
				SELECT employee_id, report_id, week_start, status, sum(hours * line_count) AS hours FROM entry
				WHERE NOT is_billed AND status IS NOT NULL GROUP BY employee_id, report_id, week_start, status
			) total JOIN employees employee ON employee.id = total.employee_id
			ORDER BY employee.sort_name, employee.id, week_start) unapproved) AS unapproved,
		(SELECT coalesce(sum(hours * line_count), 0) FROM entry WHERE is_billed) AS billed_hours`

func loadPreviewTotals(db *gorm.DB, selected selection, currencyCode string) (previewTotals, error) {
	approved := db.Table("entry").Select("employee_id, project_id, hours, min(work_date) AS work_date, sum(line_count) AS line_count").
		Where("NOT is_billed AND status IS NULL").Group("employee_id, project_id, hours, rate_date")
	lines := db.Table("(?) entry", approved).Joins(rateJoin).
		Select(`employee_id, project_id, work_date, line_count, hours * line_count AS hours, hourly_rate, ` +
			buildAmountSQL(currencyCode) + " * line_count AS amount")
	var totals previewTotals
	err := db.Raw(previewSQL, queryEntryGroups(db, selected), lines, queryPeople(db, db.Table("line").Select("*"))).Scan(&totals).Error
	return totals, err
}

// queryEntryGroups merges the line_count selected entries that share a report, a project, hours and
// a rate, so that each report and rate is looked up once for them all. work_date is their first.
// rate_date keeps the dates apart for someone with several rates on a project, and is otherwise null.
// week_start and status are null for an approved report.
func queryEntryGroups(db *gorm.DB, selected selection) *gorm.DB {
	severalRates := db.Table("assignments").Select("employee_id, project_id").
		Where("project_id IN (SELECT id FROM projects WHERE firm_id = ? AND client_company_id = ?)", selected.FirmID, selected.ClientCompanyID).
		Group("employee_id, project_id").Having("count(DISTINCT coalesce(hourly_rate, -1)) > 1")
	entries := queryBillable(db, selected.FirmID).Scopes(selected.restrict).
		Select(`entry.report_id, entry.employee_id, entry.project_id, entry.hours, entry.work_date,
			entry.client_timesheet_id IS NOT NULL AS is_billed,
			CASE WHEN (entry.employee_id, entry.project_id) IN (?) THEN entry.work_date END AS rate_date`, severalRates)
	return db.Raw(`
		SELECT merged.*, report.week_start, report.status FROM (
			SELECT report_id, employee_id, project_id, hours, is_billed, rate_date, min(work_date) AS work_date, count(*) AS line_count
			FROM (?) entry GROUP BY report_id, employee_id, project_id, hours, is_billed, rate_date
		) merged LEFT JOIN LATERAL (
			SELECT week_start, status FROM time_reports WHERE id = merged.report_id AND status <> 'approved' LIMIT 1) report ON true`, entries)
}
