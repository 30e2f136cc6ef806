package approval

import (
	"context"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/timesheet"
)

// ApproveTimeReport approves one submitted report.
func (h *Handler) ApproveTimeReport(ctx context.Context, request api.ApproveTimeReportRequestObject) (api.ApproveTimeReportResponseObject, error) {
	report, err := h.decideReport(ctx, newApproval(), decisionTarget{id: request.ID, version: request.Body.Version})
	return api.ApproveTimeReport200JSONResponse{TimeReportJSONResponse: report}, err
}

// RejectTimeReport returns one submitted report to its owner.
func (h *Handler) RejectTimeReport(ctx context.Context, request api.RejectTimeReportRequestObject) (api.RejectTimeReportResponseObject, error) {
	report, err := h.decideReport(ctx, newRejection(request.Body.Comment), decisionTarget{id: request.ID, version: request.Body.Version})
	return api.RejectTimeReport200JSONResponse{TimeReportJSONResponse: report}, err
}

func (h *Handler) decideReport(ctx context.Context, decision decisionEffects, target decisionTarget) (api.TimeReportJSONResponse, error) {
	caller := access.GetCaller(ctx)
	var report timesheet.ReportRow
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		decisionResults, err := decideReports(tx, caller, decision, []decisionTarget{target}, h.Now())
		if err != nil {
			return err
		}
		if refusal := decisionResults[0].refusal; refusal != nil {
			return refusal
		}
		report, err = timesheet.FindReport(tx, caller, target.id)
		return err
	})
	return api.TimeReportJSONResponse(report.ToAPI()), err
}

// ApproveTimeReports approves a batch and reports each report's result.
func (h *Handler) ApproveTimeReports(ctx context.Context, request api.ApproveTimeReportsRequestObject) (api.ApproveTimeReportsResponseObject, error) {
	targets := make([]decisionTarget, len(request.Body.Reports))
	for index, item := range request.Body.Reports {
		targets[index] = decisionTarget{id: item.ID, version: item.Version, requireNoWarnings: item.RequireNoWarnings != nil && *item.RequireNoWarnings}
	}
	var decisionResults []decisionResult
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		decisionResults, err = decideReports(tx, access.GetCaller(ctx), newApproval(), targets, h.Now())
		return err
	})
	if err != nil {
		return nil, err
	}

	results := make([]api.BulkApprovalResult, len(decisionResults))
	for index, result := range decisionResults {
		results[index] = toBulkResult(targets[index], result)
	}
	return api.ApproveTimeReports200JSONResponse{Results: results}, nil
}

func toBulkResult(target decisionTarget, result decisionResult) api.BulkApprovalResult {
	item := api.BulkApprovalResult{ID: target.id, Status: api.BulkApprovalStatusApproved}
	if result.report != nil {
		item.EmployeeName = new(result.report.EmployeeName)
		item.WeekStart = new(result.report.WeekStart)
	}
	if result.refusal != nil {
		item.Status = api.BulkApprovalStatusSkipped
		item.Code = new(result.refusal.Code)
	}
	return item
}
