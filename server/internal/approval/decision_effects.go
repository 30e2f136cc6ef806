package approval

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/project"
	"sitehour/server/internal/timesheet"
)

// decisionEffects is what approving or rejecting does to a report.
type decisionEffects struct {
	status           string
	comment          *string
	auditAction      string
	notificationKind notification.Kind
	transition       project.ReportTransition
}

func newApproval() decisionEffects {
	return decisionEffects{
		status: model.ReportApproved, auditAction: audit.ActionApproved,
		notificationKind: notification.KindReportApproved, transition: project.ReportApproved,
	}
}

func newRejection(comment string) decisionEffects {
	return decisionEffects{
		status: model.ReportRejected, comment: &comment, auditAction: audit.ActionRejected,
		notificationKind: notification.KindReportRejected, transition: project.ReportRejected,
	}
}

func storeDecision(tx *gorm.DB, caller *access.Caller, decision decisionEffects, reports []model.TimeReport, now time.Time) error {
	if len(reports) == 0 {
		return nil
	}
	var reportIDs, employeeIDs []uuid.UUID
	var auditEvents []audit.Event
	var notifications []notification.Event
	for _, report := range reports {
		reportIDs, employeeIDs = append(reportIDs, report.ID), append(employeeIDs, report.EmployeeID)
		auditEvents = append(auditEvents, newAuditEvent(report, decision))
		notifications = append(notifications, notification.Event{
			Kind: decision.notificationKind, RecipientIDs: []uuid.UUID{report.EmployeeID}, ActorID: &caller.EmployeeID, SubjectID: &report.ID,
		})
	}

	err := tx.Model(&model.TimeReport{}).Where("id IN ?", reportIDs).Updates(map[string]any{
		"status": decision.status, "version": gorm.Expr("version + 1"),
		"decided_by": caller.EmployeeID, "decided_at": now, "comment": decision.comment,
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
	return project.MoveReportHours(tx, caller.FirmID, decision.transition, reportIDs...)
}

func newAuditEvent(report model.TimeReport, decision decisionEffects) audit.Event {
	changes := audit.Changes{
		"status":     {From: model.ReportSubmitted, To: decision.status},
		"weekStart":  {To: report.WeekStart},
		"totalHours": {To: report.TotalHours},
	}
	changes.Add("comment", report.Comment, decision.comment)
	return audit.Event{
		EmployeeID: report.EmployeeID, Entity: audit.EntityTimeReport, EntityID: report.ID, Action: decision.auditAction, Changes: changes,
	}
}
