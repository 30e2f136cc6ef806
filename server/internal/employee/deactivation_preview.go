package employee

import (
	"context"
	"time"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/hours"
)

// PreviewEmployeeDeactivation returns what the confirmation of a deactivation warns of.
func (h *Handler) PreviewEmployeeDeactivation(ctx context.Context, request api.PreviewEmployeeDeactivationRequestObject) (api.PreviewEmployeeDeactivationResponseObject, error) {
	var row struct {
		UnsubmittedHours   hours.Amount
		OpenShiftStartedAt *time.Time
		ApproveeCount      int
	}
	err := h.DB.WithContext(ctx).Table("employees").Select(`
		(SELECT coalesce(sum(total_hours), 0) FROM time_reports
			WHERE employee_id = employees.id AND status IN ('draft', 'rejected')) AS unsubmitted_hours,
		(SELECT started_at FROM shifts WHERE employee_id = employees.id AND ended_at IS NULL) AS open_shift_started_at,
		(SELECT count(*) FROM employees approvee WHERE approvee.approver_id = employees.id AND approvee.active) AS approvee_count`).
		Where("firm_id = ? AND id = ?", access.GetCaller(ctx).FirmID, request.ID).Take(&row).Error
	return api.PreviewEmployeeDeactivation200JSONResponse{
		UnsubmittedHours: row.UnsubmittedHours, OpenShiftStartedAt: row.OpenShiftStartedAt, ApproveeCount: row.ApproveeCount,
	}, database.MapNotFound(err, resourceName, request.ID)
}
