package timesheet

import (
	"context"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/notification"
)

// GetMyApprover says who would decide a report that the caller submits now.
func (h *Handler) GetMyApprover(ctx context.Context, _ api.GetMyApproverRequestObject) (api.GetMyApproverResponseObject, error) {
	caller, db := access.GetCaller(ctx), h.DB.WithContext(ctx)
	deciderIDs, err := notification.FindDeciders(db, caller.EmployeeID)
	if err != nil {
		return nil, err
	}
	var approverName *string
	err = db.Raw("SELECT (SELECT full_name FROM employees WHERE id = owner.approver_id) FROM employees owner WHERE id = ?",
		caller.EmployeeID).Row().Scan(&approverName)
	return api.GetMyApprover200JSONResponse{ApproverName: approverName, HasDecider: len(deciderIDs) > 0}, err
}
