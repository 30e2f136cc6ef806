package clock_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/servertest"
)

func getStatus(shift api.Shift) string {
	switch {
	case shift.EndedAt != nil:
		return "off"
	case shift.BreakStartedAt != nil:
		return "onBreak"
	default:
		return "working"
	}
}

// The app's src/utils/clockSequence.test.ts reads the same file.
func TestSharedSequenceCases(t *testing.T) {
	t.Parallel()
	var cases []struct {
		Name   string
		Events []struct {
			Type, At string
			Code     *string
		}
		Status                      string
		BreakSeconds, WorkedSeconds int
	}
	data, err := os.ReadFile("testdata/sequences.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(data, &cases))
	require.NotEmpty(t, cases)

	for _, current := range cases {
		t.Run(current.Name, func(t *testing.T) {
			t.Parallel()
			firm := newFirm(t)
			clockIn := newClockIn(firm.Project, current.Events[0].At)
			postEvents(firm, firm.Employee, clockIn)

			for _, later := range current.Events[1:] {
				results := postEvents(firm, firm.Employee, newLaterEvent(clockIn, later.Type, later.At))
				assert.Equal(t, []string{optional.ValueOr(later.Code, created)}, results)
			}

			shift := getOnlyShift(t, firm.Employee)
			assert.Equal(t, current.Status, getStatus(shift))
			assert.Equal(t, current.BreakSeconds, shift.BreakSeconds)
			assert.Equal(t, current.WorkedSeconds, shift.WorkedSeconds)
		})
	}
}

func TestShiftBelongsToTheDateOfItsClockInAndCountsElapsedTime(t *testing.T) {
	t.Parallel()
	for name, current := range map[string]struct{ zone, start, end, expectedDate, expectedHours string }{
		"Sunday night":        {"Europe/Berlin", "2027-02-07T22:00:00+01:00", "2027-02-08T06:00:00+01:00", "2027-02-07", "8"},
		"Brisbane site":       {"Australia/Brisbane", "2027-02-28T21:30:00Z", "2027-03-01T05:30:00Z", "2027-03-01", "8"},
		"summer time ends":    {"Europe/Berlin", "2026-10-24T22:00:00+02:00", "2026-10-25T06:00:00+01:00", "2026-10-24", "9"},
		"summer time begins":  {"Europe/Berlin", "2027-03-27T22:00:00+01:00", "2027-03-28T06:00:00+02:00", "2027-03-27", "7"},
		"firm zone by itself": {"", "2027-02-07T23:30:00Z", "2027-02-08T00:30:00Z", "2027-02-08", "1"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			firm := newFirm(t)
			firm.Server.SetNow(current.end)
			firm.Server.Exec("UPDATE work_locations SET time_zone = nullif(?, '')", current.zone)

			postEvents(firm, firm.Employee, newShift(firm.Project, current.start, current.end)...)

			shift := getOnlyShift(t, firm.Employee)
			assert.EqualValues(t, current.expectedDate, shift.WorkDate)
			assert.EqualValues(t, current.expectedDate, shift.Events[1].WorkDate)
			assert.Equal(t, current.expectedHours, shift.ClockedHours.String())
		})
	}
}

func TestProjectSwitchAfterMidnightKeepsTheWorkDate(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	other := firm.AddProject("HB-110")
	firm.Assign(firm.Employee, other)
	first := newShift(firm.Project, getWednesdayInstant("21:00"), "2027-01-14T01:00:00Z")
	postEvents(firm, firm.Employee, first[0])

	results := postEvents(firm, firm.Employee, first[1], newClockIn(other, "2027-01-14T01:00:00Z"))

	assert.Equal(t, []string{created, created}, results)
	switched := listShifts(firm.Employee)[0]
	assert.Equal(t, other.ID, switched.ProjectID)
	assert.Equal(t, servertest.Today.AddDays(-1), switched.WorkDate)
}

func TestEventsWithEqualTimesKeepTheirBatchOrder(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	first := newShift(firm.Project, getWednesdayInstant("08:00"), getWednesdayInstant("12:00"))
	postEvents(firm, firm.Employee, first[0])

	results := postEvents(firm, firm.Employee, newClockIn(firm.Project, getWednesdayInstant("12:00")), first[1])

	assert.Equal(t, []string{"shift_already_open", created}, results)
}

func TestBatchIsAppliedInTimeOrder(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := newShift(firm.Project, getWednesdayInstant("08:00"), getWednesdayInstant("12:00"))

	assert.Equal(t, []string{created, created}, postEvents(firm, firm.Employee, shift[1], shift[0]))
}

func TestEventWithoutShiftIDGoesToTheOpenShift(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := newShift(firm.Project, getWednesdayInstant("08:00"), getWednesdayInstant("12:00"))
	delete(shift[1], "shiftId")
	postEvents(firm, firm.Employee, shift[0])

	postEvents(firm, firm.Employee, shift[1])

	assert.Equal(t, "4", getOnlyShift(t, firm.Employee).ClockedHours.String())
}

func TestClockOutOfARefusedShiftCannotCloseAnother(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	postEvents(firm, firm.Employee, newClockIn(firm.Project, getWednesdayInstant("08:00")))

	results := postEvents(firm, firm.Employee, newShift(firm.Project, getWednesdayInstant("08:05"), getWednesdayInstant("17:00"))...)

	assert.Equal(t, []string{"shift_already_open", "shift_not_found"}, results)
	assert.Equal(t, "working", getStatus(getOnlyShift(t, firm.Employee)))
}

func TestLateEarlierShift(t *testing.T) {
	t.Parallel()
	for name, current := range map[string]struct {
		start, end string
		expected   []string
	}{
		"is accepted in a gap":          {"10:00", "11:00", []string{created, created}},
		"may touch both neighbours":     {"09:00", "12:00", []string{created, created}},
		"cannot overlap a closed shift": {"08:30", "10:00", []string{"shift_overlap", "shift_not_found"}},
		"cannot overlap the open shift": {"10:00", "12:01", []string{"shift_already_open", "shift_not_found"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			firm := newFirm(t)
			postEvents(firm, firm.Employee, newShift(firm.Project, getWednesdayInstant("08:00"), getWednesdayInstant("09:00"))...)
			postEvents(firm, firm.Employee, newClockIn(firm.Project, getWednesdayInstant("12:00")))

			results := postEvents(firm, firm.Employee, newShift(firm.Project, getWednesdayInstant(current.start), getWednesdayInstant(current.end))...)

			assert.Equal(t, current.expected, results)
		})
	}
}

func TestEarlierClockInWithoutItsEndIsRefused(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, servertest.Today, "08:00", "09:00")

	assert.Equal(t, []string{"shift_overlap"}, postEvents(firm, firm.Employee, newClockIn(firm.Project, getWednesdayInstant("08:00"))))
}
