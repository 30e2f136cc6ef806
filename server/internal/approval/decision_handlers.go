package approval

import (
	"context"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/timesheet"
)

// ApproveTimeReport approves one submitted report.
func (h *Handler) ApproveTimeReport(ctx context.Context, request api.ApproveTimeReportRequestObject) (api.ApproveTimeReportResponseObject, error) {
	report, err := h.decideReport(ctx, newApproval(), target{id: request.ID, version: request.Body.Version})
	return api.ApproveTimeReport200JSONResponse{TimeReportJSONResponse: report}, err
}

// RejectTimeReport returns one submitted report to its owner.
func (h *Handler) RejectTimeReport(ctx context.Context, request api.RejectTimeReportRequestObject) (api.RejectTimeReportResponseObject, error) {
	report, err := h.decideReport(ctx, newRejection(request.Body.Comment), target{id: request.ID, version: request.Body.Version})
	return api.RejectTimeReport200JSONResponse{TimeReportJSONResponse: report}, err
}

func (h *Handler) decideReport(ctx context.Context, verdict decision, displayed target) (api.TimeReportJSONResponse, error) {
	caller := access.GetCaller(ctx)
	var report timesheet.ReportRow
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		outcomes, err := decideReports(tx, caller, verdict, []target{displayed}, h.Now())
		if err != nil {
			return err
		}
		if refusal := outcomes[0].refusal; refusal != nil {
			return refusal
		}
		report, err = timesheet.FindReport(tx, caller, displayed.id)
		return err
	})
	return api.TimeReportJSONResponse(report.ToAPI()), err
}

// ApproveTimeReports approves a batch and reports each report's result.
func (h *Handler) ApproveTimeReports(ctx context.Context, request api.ApproveTimeReportsRequestObject) (api.ApproveTimeReportsResponseObject, error) {
	targets := make([]target, len(request.Body.Reports))
	for index, item := range request.Body.Reports {
		targets[index] = target{id: item.ID, version: item.Version, requireNoWarnings: item.RequireNoWarnings != nil && *item.RequireNoWarnings}
	}
	var outcomes []outcome
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		outcomes, err = decideReports(tx, access.GetCaller(ctx), newApproval(), targets, h.Now())
		return err
	})
	if err != nil {
		return nil, err
	}

	results := make([]api.BulkApprovalResult, len(outcomes))
	for index, current := range outcomes {
		results[index] = toBulkResult(targets[index], current)
	}
	return api.ApproveTimeReports200JSONResponse{Results: results}, nil
}

func toBulkResult(displayed target, current outcome) api.BulkApprovalResult {
	result := api.BulkApprovalResult{
		ID:           displayed.id,
		Status:       api.BulkApprovalStatusApproved,
		Code:         nullable.NewNullNullable[string](),
		EmployeeName: nullable.NewNullNullable[string](),
		WeekStart:    nullable.NewNullNullable[calendar.Date](),
	}
	if current.report != nil {
		result.EmployeeName.Set(current.report.EmployeeName)
		result.WeekStart.Set(current.report.WeekStart)
	}
	if current.refusal != nil {
		result.Status = api.BulkApprovalStatusSkipped
		result.Code.Set(current.refusal.Code)
	}
	return result
}
