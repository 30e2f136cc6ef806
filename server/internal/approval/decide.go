package approval

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/timesheet"
)

// decisionTarget names a report as the approver saw it.
type decisionTarget struct {
	id                uuid.UUID
	version           int
	requireNoWarnings bool
}

// decisionResult is the result for one target. report is nil when the caller may not read it, and refusal
// is nil when the decision was applied.
type decisionResult struct {
	report  *timesheet.ReportRow
	refusal *problem.Error
}

// decideReports applies decision to each target that allows it, and returns one result per target.
// It runs the same statements for one report and for a batch.
func decideReports(tx *gorm.DB, caller *access.Caller, decision decisionEffects, targets []decisionTarget, now time.Time) ([]decisionResult, error) {
	reportsByID, err := lockReports(tx, caller, targets)
	if err != nil {
		return nil, err
	}
	var reportsToEvaluate []model.TimeReport
	for _, target := range targets {
		if report := reportsByID[target.id]; report != nil && target.requireNoWarnings {
			reportsToEvaluate = append(reportsToEvaluate, report.TimeReport)
		}
	}
	warningsByID, err := evaluateWarnings(tx, caller.FirmID, reportsToEvaluate)
	if err != nil {
		return nil, err
	}

	decisionResults := make([]decisionResult, len(targets))
	var decided []model.TimeReport
	for index, target := range targets {
		report := reportsByID[target.id]
		refusal := checkDecidable(caller, report, target, len(warningsByID[target.id].Codes) > 0)
		decisionResults[index] = decisionResult{report: report, refusal: refusal}
		if refusal == nil {
			// A later target with the same id now finds the report decided.
			report.Status = decision.status
			decided = append(decided, report.TimeReport)
		}
	}
	return decisionResults, storeDecision(tx, caller, decision, decided, now)
}

// lockReports locks in the order of ids, so that overlapping batches cannot deadlock.
func lockReports(tx *gorm.DB, caller *access.Caller, targets []decisionTarget) (map[uuid.UUID]*timesheet.ReportRow, error) {
	ids := make([]uuid.UUID, len(targets))
	for index, target := range targets {
		ids[index] = target.id
	}
	var reports []*timesheet.ReportRow
	err := timesheet.SelectReports(tx).Clauses(database.ForUpdate).Scopes(caller.ReadableTimeRecords("time_reports")).
		Where("time_reports.id IN ?", ids).Order("time_reports.id").Find(&reports).Error
	reportsByID := make(map[uuid.UUID]*timesheet.ReportRow, len(reports))
	for _, report := range reports {
		reportsByID[report.ID] = report
	}
	return reportsByID, err
}

func checkDecidable(caller *access.Caller, report *timesheet.ReportRow, target decisionTarget, hasWarnings bool) *problem.Error {
	switch {
	case report == nil:
		return problem.NotFound("time report", target.id)
	case report.EmployeeID == caller.EmployeeID:
		refusal := problem.Forbidden("the report %s is the caller's own", report.ID)
		refusal.Code = "own_report"
		return refusal
	case !caller.CanDecideFor(report.EmployeeID, report.ApproverID):
		return problem.Forbidden("only a manager or its owner's approver decides the report %s", report.ID)
	case report.Status == model.ReportDraft:
		return problem.Conflict("report_not_submitted", "the report %s is a draft", report.ID)
	case report.Status != model.ReportSubmitted:
		return problem.Conflict("report_already_decided", "the report %s is %s", report.ID, report.Status)
	case report.Version != target.version:
		return problem.Conflict("report_changed", "version is %d, but the report %s is at %d", target.version, report.ID, report.Version)
	case target.requireNoWarnings && hasWarnings:
		return problem.Conflict("report_has_warnings", "requireNoWarnings is true, but the report %s has warnings", report.ID)
	default:
		return nil
	}
}
