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
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// UpdateTimeReport corrects the comment of the caller's rejection.
func (h *Handler) UpdateTimeReport(ctx context.Context, request api.UpdateTimeReportRequestObject) (api.UpdateTimeReportResponseObject, error) {
	caller, comment := access.GetCaller(ctx), request.Body.Comment
	var row ReportRow
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		if row, err = FindReport(tx.Clauses(database.ForUpdate), caller, request.ID); err != nil {
			return err
		}
		if err := checkCommentEditable(row, caller); err != nil {
			return err
		}
		previousComment := optional.ValueOr(row.Comment, "")
		if comment == nil || *comment == previousComment {
			return nil
		}

		row.Comment, row.Version = comment, row.Version+1
		if err := tx.Select("comment", "version").Updates(&row.TimeReport).Error; err != nil {
			return err
		}
		live.Announce(tx, NewReportChange(caller.FirmID, row.EmployeeID))
		return audit.Record(tx, caller, audit.Event{
			EmployeeID: row.EmployeeID, Entity: audit.EntityTimeReport, EntityID: row.ID, Action: audit.ActionCorrected,
			Changes: audit.Changes{"comment": {From: previousComment, To: *comment}},
		})
	})
	return api.UpdateTimeReport200JSONResponse{TimeReportJSONResponse: api.TimeReportJSONResponse(row.ToAPI())}, err
}

func checkCommentEditable(row ReportRow, caller *access.Caller) error {
	switch {
	case !caller.CanDecideFor(row.EmployeeID, row.ApproverID):
		return problem.Forbidden("the caller may not decide the report %s", row.ID)
	case row.Status != model.ReportRejected:
		return problem.Conflict("report_not_rejected", "the report %s is %s", row.ID, row.Status)
	case *row.DecidedBy != caller.EmployeeID:
		return problem.Forbidden("only employee %s, who rejected the report %s, corrects its comment", *row.DecidedBy, row.ID)
	default:
		return nil
	}
}
