package clock

import (
	"time"

	"sitehour/server/internal/model"
)

// Codes of refused events and corrections.
const (
	codeEventInFuture    = "event_in_future"
	codeIDConflict       = "id_conflict"
	codeInvalidPosition  = "invalid_position"
	codeProjectRequired  = "project_required"
	codeShiftAlreadyOpen = "shift_already_open"
	codeShiftOverlap     = "shift_overlap"
	codeShiftNotFound    = "shift_not_found"
	codeShiftClosed      = "shift_closed"
	codeBreakOpen        = "break_open"
	codeNoOpenBreak      = "no_open_break"
	codeEventOutOfOrder  = "event_out_of_order"
)

// maxTimeAhead is how far past the server's time an event or a correction may lie.
const maxTimeAhead = 24 * time.Hour

// advanceShift applies a break or a clock-out to shift, following in → (break_start → break_end)*
// → out. It returns the code of a refusal, which leaves shift unchanged, or "".
func advanceShift(shift *model.Shift, eventType string, at time.Time) string {
	isOnBreak := shift.BreakStartedAt != nil
	switch {
	case shift.EndedAt != nil:
		return codeShiftClosed
	case at.Before(shift.LastEventAt):
		return codeEventOutOfOrder
	case isOnBreak && eventType != model.ClockBreakEnd:
		return codeBreakOpen
	case !isOnBreak && eventType == model.ClockBreakEnd:
		return codeNoOpenBreak
	}

	shift.LastEventAt = at
	switch eventType {
	case model.ClockBreakStart:
		shift.BreakStartedAt = &at
	case model.ClockBreakEnd:
		shift.BreakSeconds += countSeconds(*shift.BreakStartedAt, at)
		shift.BreakStartedAt = nil
	case model.ClockOut:
		endShift(shift, at)
	}
	return ""
}

func endShift(shift *model.Shift, endedAt time.Time) {
	shift.EndedAt = &endedAt
	shift.WorkedSeconds = countSeconds(shift.StartedAt, endedAt) - shift.BreakSeconds
}

// countSeconds subtracts whole seconds, so that adjacent intervals add up to exactly their union.
func countSeconds(start, end time.Time) int {
	return int(end.Unix() - start.Unix())
}

// isOverlapping reports whether two shifts share a moment. An open shift has no end, and shifts
// that only touch do not overlap.
func isOverlapping(first, second *model.Shift) bool {
	return startsBeforeEnd(first, second) && startsBeforeEnd(second, first)
}

func startsBeforeEnd(shift, other *model.Shift) bool {
	return other.EndedAt == nil || shift.StartedAt.Before(*other.EndedAt)
}
