package timesheet

import (
	"context"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/project"
)

// SubmitTimeReport sends the caller's draft or rejected report to whoever decides it.
func (h *Handler) SubmitTimeReport(ctx context.Context, request api.SubmitTimeReportRequestObject) (api.SubmitTimeReportResponseObject, error) {
	caller := access.GetCaller(ctx)
	var row ReportRow
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		// A change of approver takes this lock too, so the new approver is told of the report.
		if err := lockEmployee(tx, caller.EmployeeID); err != nil {
			return err
		}
		if row, err = FindReport(tx.Clauses(database.ForUpdate), caller, request.ID); err != nil {
			return err
		}
		if err := checkSubmittable(row.TimeReport, caller); err != nil {
			return err
		}

		previousStatus := row.Status
		row.Status, row.Version, row.SubmittedAt = model.ReportSubmitted, row.Version+1, new(h.Now())
		row.DecidedBy, row.DecidedByName, row.DecidedAt, row.Comment = nil, nil, nil, nil
		err = tx.Select("status", "version", "submitted_at", "decided_by", "decided_at", "comment").Updates(&row.TimeReport).Error
		if err != nil {
			return err
		}
		if err := recordSubmission(tx, caller, row.TimeReport, previousStatus); err != nil {
			return err
		}
		// Last, since everyone on a project shares the lock on its totals.
		return project.MoveReportHours(tx, caller.FirmID, project.ReportSubmitted, row.ID)
	})
	return api.SubmitTimeReport200JSONResponse{TimeReportJSONResponse: api.TimeReportJSONResponse(row.ToAPI())}, err
}

func checkSubmittable(report model.TimeReport, caller *access.Caller) error {
	if report.EmployeeID != caller.EmployeeID {
		return problem.Forbidden("only its owner submits the report %s", report.ID)
	}
	if err := checkUnlocked(report); err != nil {
		return err
	}
	if report.TotalHours == 0 {
		return problem.Unprocessable("report_empty", "the report of the week %s has no entry", report.WeekStart)
	}
	return nil
}

func recordSubmission(tx *gorm.DB, caller *access.Caller, report model.TimeReport, previousStatus string) error {
	deciderIDs, err := notification.FindDeciders(tx, caller.EmployeeID)
	if err != nil {
		return err
	}
	err = notification.Create(tx, caller.FirmID, notification.Event{
		Kind: notification.KindReportSubmitted, RecipientIDs: deciderIDs, ActorID: &caller.EmployeeID, SubjectID: &report.ID,
	})
	if err != nil {
		return err
	}
	if err := notification.MarkReminderRead(tx, caller.FirmID, caller.EmployeeID, report.WeekStart); err != nil {
		return err
	}
	live.Announce(tx, NewReportChange(caller.FirmID, caller.EmployeeID))
	return audit.Record(tx, caller, audit.Event{
		EmployeeID: caller.EmployeeID, Entity: audit.EntityTimeReport, EntityID: report.ID, Action: audit.ActionSubmitted,
		Changes: audit.Changes{
			"status":     {From: previousStatus, To: report.Status},
			"weekStart":  {To: report.WeekStart},
			"totalHours": {To: report.TotalHours},
		},
	})
}
