package clock

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
)

// CreateClockEvents records a batch of the caller's events in one transaction.
func (h *Handler) CreateClockEvents(ctx context.Context, request api.CreateClockEventsRequestObject) (api.CreateClockEventsResponseObject, error) {
	caller, body, now := access.GetCaller(ctx), request.Body, h.Now()
	var uploads []*upload
	uploadsByID := make(map[uuid.UUID]*upload, len(body.Events))
	for _, input := range body.Events {
		if uploadsByID[input.ID] == nil {
			uploadsByID[input.ID] = newUpload(caller, input, body.SentAt, now)
			uploads = append(uploads, uploadsByID[input.ID])
		}
	}

	if len(uploads) > 0 {
		if err := h.Transact(ctx, func(tx *gorm.DB) error { return recordEvents(tx, caller, uploads, now) }); err != nil {
			return nil, err
		}
	}

	results := make([]api.ClockEventResult, len(body.Events))
	for index, input := range body.Events {
		event := uploadsByID[input.ID]
		results[index] = api.ClockEventResult{ID: input.ID, Status: event.status}
		if event.status == api.ClockEventResultStatusRejected {
			results[index].Code = &event.code
		} else {
			// This is the result of any later copy of the event in the same batch.
			event.status = api.ClockEventResultStatusDuplicate
		}
	}
	return api.CreateClockEvents200JSONResponse{Results: results}, nil
}

func newUpload(caller *access.Caller, input api.ClockEventInput, sentAt, now time.Time) *upload {
	flags := []string{}
	if now.Sub(sentAt).Abs() > maxClockSkew {
		flags = append(flags, model.FlagClockSkew)
	}
	if optional.ValueOr(input.MockLocation, false) {
		flags = append(flags, model.FlagMockLocation)
	}
	return &upload{ClockEvent: model.ClockEvent{
		ID: input.ID, FirmID: caller.FirmID, EmployeeID: caller.EmployeeID, Type: string(input.Type),
		At:        normalizeInstant(input.At),
		ShiftID:   optional.ValueOr(optional.ToPointer(input.ShiftID), uuid.Nil),
		ProjectID: optional.ValueOr(optional.ToPointer(input.ProjectID), uuid.Nil),
		Latitude:  optional.ToPointer(input.Latitude), Longitude: optional.ToPointer(input.Longitude),
		Flags: flags, SyncedAt: now,
	}}
}

// normalizeInstant returns instant as PostgreSQL will store it, so that it compares equal later.
func normalizeInstant(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}

func recordEvents(tx *gorm.DB, caller *access.Caller, uploads []*upload, now time.Time) error {
	current, err := loadBatch(tx, caller, uploads, now)
	if err != nil {
		return err
	}
	if err := current.apply(uploads); err != nil || len(current.createdEvents) == 0 {
		return err
	}
	if err := saveShifts(tx, caller, current.changedShifts...); err != nil {
		return err
	}
	return mapIDConflict(tx.Create(&current.createdEvents).Error)
}
