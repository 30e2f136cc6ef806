package billing

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// InvoiceClientTimesheet marks a timesheet as invoiced.
func (h *Handler) InvoiceClientTimesheet(ctx context.Context, request api.InvoiceClientTimesheetRequestObject) (api.InvoiceClientTimesheetResponseObject, error) {
	event := model.ClientTimesheetEvent{Status: api.ClientTimesheetStatusInvoiced}
	if request.Body != nil {
		event.Comment = optional.NilIfEmpty(request.Body.InvoiceNumber)
	}
	response, err := h.applyAction(ctx, request.ID, event, func(_ *gorm.DB, timesheet model.ClientTimesheet) error {
		if timesheet.Status == api.ClientTimesheetStatusInvoiced {
			return problem.Conflict("timesheet_invoiced", "client timesheet %s is already invoiced", timesheet.ID)
		}
		return refuseVoid(timesheet)
	})
	return api.InvoiceClientTimesheet200JSONResponse{ClientTimesheetJSONResponse: response}, err
}

// VoidClientTimesheet releases a timesheet's entries and ends its links. Its lines stay on record.
func (h *Handler) VoidClientTimesheet(ctx context.Context, request api.VoidClientTimesheetRequestObject) (api.VoidClientTimesheetResponseObject, error) {
	event := model.ClientTimesheetEvent{Status: api.ClientTimesheetStatusVoid}
	response, err := h.applyAction(ctx, request.ID, event, func(tx *gorm.DB, timesheet model.ClientTimesheet) error {
		if err := refuseVoid(timesheet); err != nil {
			return err
		}
		return tx.Exec("UPDATE time_entries SET client_timesheet_id = NULL WHERE id = ANY (ARRAY(?))",
			queryLines(tx, timesheet.ID).Select("entry_id")).Error
	})
	return api.VoidClientTimesheet200JSONResponse{ClientTimesheetJSONResponse: response}, err
}

func refuseVoid(timesheet model.ClientTimesheet) error {
	if timesheet.Status == api.ClientTimesheetStatusVoid {
		return problem.Conflict("timesheet_void", "client timesheet %s is void", timesheet.ID)
	}
	return nil
}

// applyAction locks the timesheet, runs action and records event as the caller's.
func (h *Handler) applyAction(
	ctx context.Context, id uuid.UUID, event model.ClientTimesheetEvent, action func(*gorm.DB, model.ClientTimesheet) error,
) (api.ClientTimesheetJSONResponse, error) {
	caller := access.GetCaller(ctx)
	event.EmployeeID = &caller.EmployeeID
	var response api.ClientTimesheetJSONResponse
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		timesheet, err := findTimesheet(tx.Clauses(database.ForUpdate), caller.FirmID, id)
		if err != nil {
			return err
		}
		if err := action(tx, timesheet); err != nil {
			return err
		}
		if err := changeStatus(tx, &timesheet, event); err != nil {
			return err
		}
		response, err = loadResponse(tx, timesheet)
		return err
	})
	return response, err
}

// changeStatus gives the locked timesheet the status of event, and adds event to its history.
func changeStatus(tx *gorm.DB, timesheet *model.ClientTimesheet, event model.ClientTimesheetEvent) error {
	event.ID, event.TimesheetID = model.NewID(), timesheet.ID
	announceChange(tx, timesheet.FirmID)
	return errors.Join(tx.Model(timesheet).Update("status", event.Status).Error, tx.Create(&event).Error)
}

func announceChange(tx *gorm.DB, firmID uuid.UUID) {
	live.Announce(tx, live.Change{FirmID: firmID, Topics: []string{"client-timesheets"}, Permissions: []api.Permission{api.PermissionManageBilling}})
}
