package approval

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/project"
	"sitehour/server/internal/timesheet"
)

// decision is what approving or rejecting does to a report.
type decision struct {
	status           string
	comment          *string
	auditAction      string
	notificationKind notification.Kind
	transition       project.ReportTransition
}

func newApproval() decision {
	return decision{
		status: model.ReportApproved, auditAction: audit.ActionApproved,
		notificationKind: notification.KindReportApproved, transition: project.ReportApproved,
	}
}

func newRejection(comment string) decision {
	return decision{
		status: model.ReportRejected, comment: &comment, auditAction: audit.ActionRejected,
		notificationKind: notification.KindReportRejected, transition: project.ReportRejected,
	}
}

// target names a report as the approver saw it.
type target struct {
	id                uuid.UUID
	version           int
	requireNoWarnings bool
}

// outcome is the result for one target. report is nil when the caller may not read it, and refusal
// is nil when the decision was applied.
type outcome struct {
	report  *timesheet.ReportRow
	refusal *problem.Error
}

// decideReports applies verdict to each target that allows it, and returns one outcome per target.
// It runs the same statements for one report and for a batch.
func decideReports(tx *gorm.DB, caller *access.Caller, verdict decision, targets []target, now time.Time) ([]outcome, error) {
	reportsByID, err := lockReports(tx, caller, targets)
	if err != nil {
		return nil, err
	}
	var expectedClean []model.TimeReport
	for _, current := range targets {
		if report := reportsByID[current.id]; report != nil && current.requireNoWarnings {
			expectedClean = append(expectedClean, report.TimeReport)
		}
	}
	warningsByID, err := evaluateWarnings(tx, caller.FirmID, expectedClean)
	if err != nil {
		return nil, err
	}

	outcomes := make([]outcome, len(targets))
	var decided []model.TimeReport
	for index, current := range targets {
		report := reportsByID[current.id]
		refusal := checkDecidable(caller, report, current, len(warningsByID[current.id].Codes) > 0)
		outcomes[index] = outcome{report: report, refusal: refusal}
		if refusal == nil {
			// A later target with the same id now finds the report decided.
			report.Status = verdict.status
			decided = append(decided, report.TimeReport)
		}
	}
	return outcomes, storeDecision(tx, caller, verdict, decided, now)
}

// lockReports locks in the order of ids, so that overlapping batches cannot deadlock.
func lockReports(tx *gorm.DB, caller *access.Caller, targets []target) (map[uuid.UUID]*timesheet.ReportRow, error) {
	ids := make([]uuid.UUID, len(targets))
	for index, current := range targets {
		ids[index] = current.id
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

func checkDecidable(caller *access.Caller, report *timesheet.ReportRow, displayed target, hasWarnings bool) *problem.Error {
	switch {
	case report == nil:
		return problem.NotFound("time report", displayed.id)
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
	case report.Version != displayed.version:
		return problem.Conflict("report_changed", "version is %d, but the report %s is at %d", displayed.version, report.ID, report.Version)
	case displayed.requireNoWarnings && hasWarnings:
		return problem.Conflict("report_has_warnings", "requireNoWarnings is true, but the report %s has warnings", report.ID)
	default:
		return nil
	}
}

func storeDecision(tx *gorm.DB, caller *access.Caller, verdict decision, reports []model.TimeReport, now time.Time) error {
	if len(reports) == 0 {
		return nil
	}
	var reportIDs, employeeIDs []uuid.UUID
	var auditEvents []audit.Event
	var notifications []notification.Event
	for _, report := range reports {
		reportIDs, employeeIDs = append(reportIDs, report.ID), append(employeeIDs, report.EmployeeID)
		auditEvents = append(auditEvents, newAuditEvent(report, verdict))
		notifications = append(notifications, notification.Event{
			Kind: verdict.notificationKind, RecipientIDs: []uuid.UUID{report.EmployeeID}, ActorID: &caller.EmployeeID, SubjectID: &report.ID,
		})
	}

	err := tx.Model(&model.TimeReport{}).Where("id IN ?", reportIDs).Updates(map[string]any{
		"status": verdict.status, "version": gorm.Expr("version + 1"),
		"decided_by": caller.EmployeeID, "decided_at": now, "comment": verdict.comment,
	}).Error
	if err != nil {
		return err
	}
	if err := audit.Record(tx, caller, auditEvents...); err != nil {
		return err
	}
	if err := notification.Create(tx, caller.FirmID, notifications...); err != nil {
		return err
	}
	live.Announce(tx, timesheet.NewReportChange(caller.FirmID, employeeIDs...))
	// Last, since everyone on a project shares the lock on its totals.
	return project.MoveReportHours(tx, caller.FirmID, verdict.transition, reportIDs...)
}

func newAuditEvent(report model.TimeReport, verdict decision) audit.Event {
	changes := audit.Changes{
		"status":     {From: model.ReportSubmitted, To: verdict.status},
		"weekStart":  {To: report.WeekStart},
		"totalHours": {To: report.TotalHours},
	}
	changes.Add("comment", report.Comment, verdict.comment)
	return audit.Event{
		EmployeeID: report.EmployeeID, Entity: audit.EntityTimeReport, EntityID: report.ID, Action: verdict.auditAction, Changes: changes,
	}
}
