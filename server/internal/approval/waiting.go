package approval

import (
	"context"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/pagination"
)

type waitingReport struct {
	ID                uuid.UUID
	EmployeeID        uuid.UUID
	EmployeeName      string
	SortName          string
	WeekStart         calendar.Date
	Version           int
	TotalHours        hours.Amount
	IsOtherPeople     bool
	IsClean           bool
	Codes             pq.StringArray `gorm:"type:text[]"`
	OverClockedHours  hours.Amount
	UnderClockedHours hours.Amount
}

func (r waitingReport) toAPI() api.WaitingReport {
	return api.WaitingReport{
		ID:                r.ID,
		EmployeeID:        r.EmployeeID,
		EmployeeName:      r.EmployeeName,
		WeekStart:         r.WeekStart,
		Version:           r.Version,
		TotalHours:        r.TotalHours,
		IsOwnPeople:       !r.IsOtherPeople,
		Warnings:          pagination.MapRows(r.Codes, func(code string) api.ReportWarning { return api.ReportWarning(code) }),
		OverClockedHours:  r.OverClockedHours,
		UnderClockedHours: r.UnderClockedHours,
	}
}

// waitingOrder relies on false sorting before true.
var waitingOrder = pagination.Order[waitingReport]{
	Columns: []string{"is_other_people", "is_clean", "week_start", "sort_name", "id"},
	GetKey: func(row *waitingReport) []any {
		return []any{&row.IsOtherPeople, &row.IsClean, &row.WeekStart, &row.SortName, &row.ID}
	},
}

// selectWaitingReports reads the approver from the employee, not from the report, so a new
// approver also gets the reports that are already waiting. Call refreshWarnings first.
func selectWaitingReports(db *gorm.DB, caller *access.Caller) *gorm.DB {
	reports := db.Table("report_warnings").
		Select(`report_id AS id, employee_id, week_start, version, total_hours,
			owner.full_name AS employee_name, owner.sort_name, owner.approver_id, owner.approver_id IS DISTINCT FROM ? AS is_other_people,
			codes = '{}' AS is_clean, codes, over_clocked_hours, under_clocked_hours`, caller.EmployeeID).
		Joins("JOIN employees owner ON owner.id = employee_id AND owner.firm_id = report_warnings.firm_id").
		Scopes(caller.DecidableTimeRecords("report_warnings"))
	return db.Table("(?) AS waiting", reports)
}

// ListWaitingReports returns a page of the caller's inbox.
func (h *Handler) ListWaitingReports(ctx context.Context, request api.ListWaitingReportsRequestObject) (api.ListWaitingReportsResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := h.refreshWarnings(ctx, caller.FirmID); err != nil {
		return nil, err
	}
	page, err := pagination.Fetch(selectWaitingReports(h.DB.WithContext(ctx), caller), waitingOrder, request.Params.Limit, request.Params.Cursor)
	return api.ListWaitingReports200JSONResponse{Items: pagination.MapRows(page.Rows, waitingReport.toAPI), NextCursor: page.NextCursor}, err
}
