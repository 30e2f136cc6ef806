package clock_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

// The fixtures' site is at 48.1, 11.5 with a radius of 300 m. A degree of latitude is 111.2 km.
func TestPositionFlags(t *testing.T) {
	t.Parallel()
	for name, current := range map[string]struct {
		fields   event
		expected []api.ClockFlag
	}{
		"no position":   {event{}, []api.ClockFlag{"no_location"}},
		"at the radius": {event{"latitude": 48.102698, "longitude": 11.5}, []api.ClockFlag{}},
		"past it":       {event{"latitude": 48.10271, "longitude": 11.5}, []api.ClockFlag{"outside_location"}},
		"at 0, 0":       {event{"latitude": 0, "longitude": 0}, []api.ClockFlag{"outside_location"}},
		"simulated":     {event{"latitude": 48.1, "longitude": 11.5, "mockLocation": true}, []api.ClockFlag{"mock_location"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			firm := newFirm(t)
			clockIn := newClockIn(firm.Project, servertest.StartTime)
			maps.Copy(clockIn, current.fields)

			postEvents(firm, firm.Employee, clockIn)

			shift := getOnlyShift(t, firm.Employee)
			assert.Equal(t, current.expected, shift.Events[0].Flags)
			assert.Equal(t, current.expected, shift.Flags)
		})
	}
}

func TestClockOutIsJudgedByTheSiteOfItsShift(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := newShift(firm.Project, getWednesdayInstant("08:00"), getWednesdayInstant("17:00"))
	maps.Copy(shift[1], event{"latitude": 48.11, "longitude": 11.5})
	postEvents(firm, firm.Employee, shift[0])

	postEvents(firm, firm.Employee, shift[1])

	clockOut := getOnlyShift(t, firm.Employee).Events[1]
	assert.Equal(t, []api.ClockFlag{"outside_location"}, clockOut.Flags)
	assert.Equal(t, 1112, *clockOut.DistanceM)
}

func TestSiteWithoutCoordinatesFlagsNoPosition(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.Server.Exec("UPDATE work_locations SET latitude = NULL, longitude = NULL")
	clockIn := newClockIn(firm.Project, servertest.StartTime)
	maps.Copy(clockIn, event{"latitude": 1, "longitude": 1})

	postEvents(firm, firm.Employee, clockIn)

	assert.Empty(t, getOnlyShift(t, firm.Employee).Flags)
}

func TestClockSkewIsFlaggedPastFiveMinutes(t *testing.T) {
	t.Parallel()
	for sentAt, expected := range map[string][]api.ClockFlag{
		"2027-01-14T10:05:00Z": {"no_location"},
		"2027-01-14T10:05:01Z": {"clock_skew", "no_location"},
		"2027-01-14T09:54:59Z": {"clock_skew", "no_location"},
	} {
		t.Run(sentAt, func(t *testing.T) {
			t.Parallel()
			firm := newFirm(t)
			body := servertest.JSON{"sentAt": sentAt, "events": []event{newClockIn(firm.Project, getWednesdayInstant("08:00"))}}

			firm.Employee.Post("/clock-events", body).Expect(http.StatusOK)

			assert.Equal(t, expected, getOnlyShift(t, firm.Employee).Flags)
		})
	}
}
