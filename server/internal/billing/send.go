package billing

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
)

const linkLifetime = 30 * 24 * time.Hour

var sendableStatuses = []api.ClientTimesheetStatus{
	api.ClientTimesheetStatusDraft, api.ClientTimesheetStatusSent, api.ClientTimesheetStatusDisputed,
}

// SendClientTimesheet queues one mail with a link of its own per contact.
func (h *Handler) SendClientTimesheet(ctx context.Context, request api.SendClientTimesheetRequestObject) (api.SendClientTimesheetResponseObject, error) {
	emails := pagination.MapRows(request.Body.Emails, mail.NormalizeAddress)
	slices.Sort(emails)
	links := pagination.MapRows(slices.Compact(emails), func(email string) model.SignOffLink {
		return model.SignOffLink{
			ID: model.NewID(), TimesheetID: request.ID, ContactEmail: email, Language: access.GetCaller(ctx).Language,
			IncludesAmounts: optional.ValueOr(request.Body.IncludeAmounts, true),
			Delivery:        api.SignOffDeliveryPending, ExpiresAt: h.Now().Add(linkLifetime),
		}
	})

	event := model.ClientTimesheetEvent{Status: api.ClientTimesheetStatusSent}
	response, err := h.applyAction(ctx, request.ID, event, func(tx *gorm.DB, timesheet model.ClientTimesheet) error {
		if !slices.Contains(sendableStatuses, timesheet.Status) {
			return problem.Conflict("timesheet_not_sendable", "client timesheet %s is %s", timesheet.ID, timesheet.Status)
		}
		if err := tx.Create(&links).Error; err != nil {
			return err
		}
		return signOffMail.Add(tx, pagination.MapRows(links, func(link model.SignOffLink) linkPayload { return linkPayload{link.ID} })...)
	})
	return api.SendClientTimesheet200JSONResponse{ClientTimesheetJSONResponse: response}, err
}
