package clock

import (
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sitehour/server/internal/model"
	"sitehour/server/internal/project"
)

var (
	validSequence = regexp.MustCompile(`^in( break_start break_end)*( break_start| out)?$`)
	eventTypes    = []string{model.ClockIn, model.ClockBreakStart, model.ClockBreakEnd, model.ClockOut}
	propertyStart = time.Date(2027, time.January, 13, 0, 0, 0, 0, time.UTC)
)

// drawBatch returns events of any type, close in time, that name any known shift or none.
func drawBatch(t *rapid.T, projectID uuid.UUID, shiftIDs *[]uuid.UUID) []*upload {
	uploads := make([]*upload, rapid.IntRange(1, 8).Draw(t, "event count"))
	for index := range uploads {
		uploads[index] = &upload{ClockEvent: model.ClockEvent{
			ID: uuid.New(), ProjectID: projectID,
			Type:    rapid.SampledFrom(eventTypes).Draw(t, "type"),
			At:      propertyStart.Add(time.Duration(rapid.IntRange(0, 12).Draw(t, "hour")) * time.Hour),
			ShiftID: rapid.SampledFrom(*shiftIDs).Draw(t, "shift"),
		}}
		if uploads[index].Type == model.ClockIn {
			*shiftIDs = append(*shiftIDs, uploads[index].ID)
		}
	}
	return uploads
}

// checkShift recomputes shift from its events, independently of advanceShift.
func checkShift(t *rapid.T, shift *model.Shift, allEvents []model.ClockEvent) {
	events := slices.DeleteFunc(slices.Clone(allEvents), func(event model.ClockEvent) bool { return event.ShiftID != shift.ID })
	var types []string
	var worked time.Duration
	for index, event := range events {
		types = append(types, event.Type)
		require.Equal(t, index, event.Sequence)
		if index > 0 {
			require.False(t, event.At.Before(events[index-1].At))
		}
		if event.Type == model.ClockBreakStart || event.Type == model.ClockOut {
			worked += event.At.Sub(events[index-1].At)
		}
	}
	require.Regexp(t, validSequence, strings.Join(types, " "))
	require.Equal(t, slices.Contains(types, model.ClockOut), shift.EndedAt != nil)
	if shift.EndedAt != nil {
		require.Equal(t, int(worked.Seconds()), shift.WorkedSeconds)
	}
}

func TestAnyBatchesGiveValidShiftsThatNeverOverlap(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		eligibility := project.Eligibility{ProjectID: uuid.New(), TimeZone: "UTC", Assignments: []project.DateRange{{StartDate: "2027-01-01"}}}
		current := newBatch(clockState{projects: project.Eligibilities{eligibility}}, uuid.Nil, propertyStart)
		shiftIDs := []uuid.UUID{uuid.Nil}

		for range rapid.IntRange(1, 10).Draw(t, "batch count") {
			uploads := drawBatch(t, eligibility.ProjectID, &shiftIDs)
			require.NoError(t, current.apply(uploads))
			for _, event := range uploads {
				isStored := slices.ContainsFunc(current.createdEvents, func(stored model.ClockEvent) bool { return stored.ID == event.ID })
				require.Equal(t, event.code == "", isStored, "an event is either stored or refused with a code")
			}
		}

		for index, shift := range current.shifts {
			checkShift(t, shift, current.createdEvents)
			for _, other := range current.shifts[:index] {
				endsBefore := shift.EndedAt != nil && !shift.EndedAt.After(other.StartedAt)
				startsAfter := other.EndedAt != nil && !other.EndedAt.After(shift.StartedAt)
				require.True(t, endsBefore || startsAfter, "shifts %v and %v overlap", shift, other)
			}
		}
	})
}
