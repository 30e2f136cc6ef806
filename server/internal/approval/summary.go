package approval

import (
	"context"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
)

// maxBulkSize is the maxItems of POST /approvals/bulk.
const maxBulkSize = 500

// GetApprovalSummary counts the caller's inbox, and names the reports that one action approves.
func (h *Handler) GetApprovalSummary(ctx context.Context, _ api.GetApprovalSummaryRequestObject) (api.GetApprovalSummaryResponseObject, error) {
	caller, db := access.GetCaller(ctx), h.DB.WithContext(ctx)
	if err := h.refreshWarnings(ctx, caller.FirmID); err != nil {
		return nil, err
	}
	var counts struct{ TotalCount, OwnCount int }
	err := db.Table("report_warnings").Scopes(caller.DecidableTimeRecords("report_warnings")).
		Select(`count(*) AS total_count,
			count(*) FILTER (WHERE employee_id IN (SELECT id FROM employees WHERE approver_id = ?)) AS own_count`, caller.EmployeeID).
		Scan(&counts).Error
	if err != nil {
		return nil, err
	}
	ownPeople, err := loadApprovalGroup(selectWaitingReports(db, caller).Where("approver_id = ?", caller.EmployeeID), counts.OwnCount)
	if err != nil {
		return nil, err
	}
	others, err := loadApprovalGroup(selectWaitingReports(db, caller).Where("is_other_people"), counts.TotalCount-counts.OwnCount)
	return api.GetApprovalSummary200JSONResponse{OwnPeople: ownPeople, Others: others}, err
}

// loadApprovalGroup describes the waitingCount reports that waiting, a query of selectWaitingReports, selects.
func loadApprovalGroup(waiting *gorm.DB, waitingCount int) (api.ApprovalGroup, error) {
	group := api.ApprovalGroup{WaitingCount: waitingCount, CleanReports: []api.BulkApprovalItem{}}
	if waitingCount == 0 {
		return group, nil
	}
	rows, err := waiting.Select("id, version, total_hours").Where("is_clean").Order("week_start, sort_name, id").Limit(maxBulkSize).Rows()
	if err != nil {
		return group, err
	}
	defer rows.Close()
	for rows.Next() {
		item := api.BulkApprovalItem{RequireNoWarnings: new(true)}
		var totalHours hours.Amount
		if err := rows.Scan(&item.ID, &item.Version, &totalHours); err != nil {
			return group, err
		}
		group.CleanReports, group.CleanHours = append(group.CleanReports, item), group.CleanHours+totalHours
	}
	return group, rows.Err()
}
