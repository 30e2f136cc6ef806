package reminder

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/approval"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
)

// RemindMissingReports reminds everyone on the caller's list of missing reports, once a day.
func (h *Handler) RemindMissingReports(ctx context.Context, request api.RemindMissingReportsRequestObject) (api.RemindMissingReportsResponseObject, error) {
	caller := access.GetCaller(ctx)
	today, weekStart := caller.FirmDate(h.Now()), request.Body.WeekStart.WeekStart()
	if weekStart > today {
		return nil, problem.Unprocessable("week_not_started", "weekStart %s is after today, %s", weekStart, today).WithField("weekStart")
	}

	var outcome api.RemindMissingReports200JSONResponse
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		event, err := newMissingEvent(tx, caller.FirmID, weekStart, caller)
		if err != nil {
			return err
		}
		event.ActorID = &caller.EmployeeID
		event.DeduplicationKey = new(fmt.Sprintf("%s:%s:%s", event.Kind, weekStart, today))
		outcome.MissingCount = len(event.RecipientIDs)
		outcome.RemindedCount, err = notification.CreateAndCount(tx, caller.FirmID, event)
		return err
	})
	return outcome, err
}

// newMissingEvent addresses the people whose reports decider may decide, or the firm's for nil.
func newMissingEvent(tx *gorm.DB, firmID uuid.UUID, weekStart calendar.Date, decider *access.Caller) (notification.Event, error) {
	reports, err := approval.FindMissingReports(tx, firmID, weekStart, decider)
	return notification.Event{
		Kind:         notification.KindReportMissing,
		RecipientIDs: pagination.MapRows(reports, func(report approval.MissingReport) uuid.UUID { return report.EmployeeID }),
		WeekStart:    &weekStart,
	}, err
}
