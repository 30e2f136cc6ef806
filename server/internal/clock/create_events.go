package clock

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
)

// CreateClockEvents records a batch of the caller's events.
func (h *Handler) CreateClockEvents(ctx context.Context, request api.CreateClockEventsRequestObject) (api.CreateClockEventsResponseObject, error) {
	var results []api.ClockEventResult
	err := retryWhileStale(func() (err error) {
		results, err = h.recordEvents(ctx, request.Body.Events, request.Body.SentAt)
		return err
	})
	return api.CreateClockEvents200JSONResponse{Results: results}, err
}

func (h *Handler) recordEvents(ctx context.Context, inputs []api.ClockEventInput, sentAt time.Time) ([]api.ClockEventResult, error) {
	caller, db, now := access.GetCaller(ctx), h.DB.WithContext(ctx), h.Now()
	var uploads []*upload
	uploadsByID := make(map[uuid.UUID]*upload, len(inputs))
	for _, input := range inputs {
		if uploadsByID[input.ID] == nil {
			uploadsByID[input.ID] = newUpload(caller, input, sentAt, now)
			uploads = append(uploads, uploadsByID[input.ID])
		}
	}

	state, err := loadState(db, caller, newStateFilter(uploads, now))
	if err != nil {
		return nil, err
	}
	current := newBatch(state, caller.EmployeeID, now)
	if err := current.apply(uploads); err != nil {
		return nil, err
	}
	if len(current.createdEvents) > 0 {
		if err := saveState(db, caller, state, current.changedShifts, current.createdEvents...); err != nil {
			return nil, err
		}
		h.Hub.Publish(listLiveChanges(caller))
	}
	return listResults(inputs, uploadsByID), nil
}

func newStateFilter(uploads []*upload, now time.Time) stateFilter {
	filter := stateFilter{since: now}
	for _, event := range uploads {
		filter.ids = append(filter.ids, event.ID, event.ShiftID)
		if event.Type == model.ClockIn && !slices.Contains(filter.projectIDs, event.ProjectID) {
			filter.projectIDs = append(filter.projectIDs, event.ProjectID)
		}
		if event.At.Before(filter.since) {
			filter.since = event.At
		}
	}
	return filter
}

func listResults(inputs []api.ClockEventInput, uploadsByID map[uuid.UUID]*upload) []api.ClockEventResult {
	results := make([]api.ClockEventResult, len(inputs))
	for index, input := range inputs {
		event := uploadsByID[input.ID]
		results[index] = api.ClockEventResult{ID: input.ID, Status: event.status}
		if event.status == api.ClockEventResultStatusRejected {
			results[index].Code = &event.code
		} else {
			// This is the result of any later copy of the event in the same batch.
			event.status = api.ClockEventResultStatusDuplicate
		}
	}
	return results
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
