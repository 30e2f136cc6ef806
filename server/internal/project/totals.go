package project

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/live"
)

// ReportTransition is what a change of a report's status does to the stored totals: the signs with
// which its hours are added to the pending and to the used ones.
type ReportTransition struct {
	pendingSign int
	usedSign    int
}

// The transitions of a report.
var (
	ReportSubmitted = ReportTransition{pendingSign: 1}
	ReportApproved  = ReportTransition{pendingSign: -1, usedSign: 1}
	ReportRejected  = ReportTransition{pendingSign: -1}
)

// Each insert is ordered by its key, so concurrent transactions lock rows in the same order.
const moveReportHoursSQL = `
	WITH deltas AS (
		SELECT project_id, employee_id, CAST(date_trunc('week', CAST(work_date AS timestamp)) AS date) AS week_start,
			hours * @usedSign AS used_hours, hours * @pendingSign AS pending_hours, billable
		FROM time_entries WHERE firm_id = @firmID AND report_id IN @reportIDs
	), totals AS (
		INSERT INTO project_totals AS stored (project_id, used_hours, pending_hours, billable_hours)
		SELECT project_id, sum(used_hours), sum(pending_hours), coalesce(sum(used_hours) FILTER (WHERE billable), 0)
		FROM deltas GROUP BY project_id ORDER BY project_id
		ON CONFLICT (project_id) DO UPDATE SET
			used_hours = stored.used_hours + excluded.used_hours,
			pending_hours = stored.pending_hours + excluded.pending_hours,
			billable_hours = stored.billable_hours + excluded.billable_hours
		RETURNING project_id, used_hours
	), week_totals AS (
		INSERT INTO project_week_totals AS stored (project_id, week_start, used_hours, pending_hours)
		SELECT project_id, week_start, sum(used_hours), sum(pending_hours)
		FROM deltas GROUP BY project_id, week_start ORDER BY project_id, week_start
		ON CONFLICT (project_id, week_start) DO UPDATE SET
			used_hours = stored.used_hours + excluded.used_hours,
			pending_hours = stored.pending_hours + excluded.pending_hours
	), employee_totals AS (
		INSERT INTO project_employee_totals AS stored (project_id, employee_id, used_hours, pending_hours)
		SELECT project_id, employee_id, sum(used_hours), sum(pending_hours)
		FROM deltas GROUP BY project_id, employee_id ORDER BY project_id, employee_id
		ON CONFLICT (project_id, employee_id) DO UPDATE SET
			used_hours = stored.used_hours + excluded.used_hours,
			pending_hours = stored.pending_hours + excluded.pending_hours
	)
	SELECT totals.project_id, projects.budget_hours, totals.used_hours, added.hours AS added_hours
	FROM totals
	JOIN projects ON projects.id = totals.project_id
	JOIN (SELECT project_id, sum(used_hours) AS hours FROM deltas GROUP BY project_id) added USING (project_id)`

// MoveReportHours applies transition to the stored totals for the entries of reportIDs, and tells
// the managers of each budget threshold that this passes. Call it once in the transaction that
// changes the reports' status, after locking them.
func MoveReportHours(tx *gorm.DB, firmID uuid.UUID, transition ReportTransition, reportIDs ...uuid.UUID) error {
	if len(reportIDs) == 0 {
		return nil
	}
	var rows []struct {
		ProjectID   uuid.UUID
		BudgetHours *hours.Amount
		UsedHours   hours.Amount
		AddedHours  hours.Amount
	}
	err := tx.Raw(moveReportHoursSQL, map[string]any{
		"firmID": firmID, "reportIDs": reportIDs, "usedSign": transition.usedSign, "pendingSign": transition.pendingSign,
	}).Scan(&rows).Error
	if err != nil {
		return err
	}

	changes := make([]usageChange, len(rows))
	for index, row := range rows {
		changes[index] = usageChange{
			projectID: row.ProjectID,
			before:    usage{budget: row.BudgetHours, used: row.UsedHours - row.AddedHours},
			after:     usage{budget: row.BudgetHours, used: row.UsedHours},
		}
	}
	live.Announce(tx, live.Change{
		FirmID: firmID, Topics: []string{"projects"}, Permissions: []api.Permission{api.PermissionReadFirmRecords},
	})
	return notifyPassedThresholds(tx, firmID, changes...)
}
