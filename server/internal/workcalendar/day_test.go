package workcalendar_test

import (
	"cmp"
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/workcalendar"
)

type dayResult struct {
	Reason      workcalendar.NonWorkingReason
	TargetHours hours.Amount
	Shifts      []string
	Holiday     string
}

// sharedCases is testdata/days.json, which the app's tests read too.
type sharedCases struct {
	WorkPeriods map[string]*workcalendar.WorkPeriod
	Days        []struct {
		Name, DefaultPeriod string
		Date, HireDate      calendar.Date
		Assignments         []struct {
			workcalendar.Assignment
			Period string
		}
		Holidays []workcalendar.Holiday
		Leave    []workcalendar.Leave
		Expected dayResult
	}
	Intervals []struct {
		Name, Period, TimeZone string
		Date                   calendar.Date
		Start, End             time.Time
	}
}

func readCases(t *testing.T) sharedCases {
	t.Helper()
	content, err := os.ReadFile("testdata/days.json")
	require.NoError(t, err)
	var cases sharedCases
	require.NoError(t, json.Unmarshal(content, &cases))
	return cases
}

func TestSharedDayCases(t *testing.T) {
	t.Parallel()
	cases := readCases(t)
	for _, current := range cases.Days {
		t.Run(current.Name, func(t *testing.T) {
			t.Parallel()
			schedule := workcalendar.Schedule{
				HireDate: cmp.Or(current.HireDate, "2026-01-05"), DefaultWorkPeriod: cases.WorkPeriods[current.DefaultPeriod],
				Holidays: workcalendar.IndexHolidays(current.Holidays), Leave: current.Leave,
			}
			for _, assignment := range current.Assignments {
				assignment.WorkPeriod = cases.WorkPeriods[assignment.Period]
				schedule.Assignments = append(schedule.Assignments, assignment.Assignment)
			}

			day := schedule.GetDay(current.Date)

			actual := dayResult{Reason: day.NonWorkingReason, TargetHours: day.TargetHours, Shifts: []string{}}
			for _, shift := range day.Shifts {
				actual.Shifts = append(actual.Shifts, shift.Assignment.ProjectCode)
			}
			if day.Holiday != nil {
				actual.Holiday = day.Holiday.Name
			}
			assert.Equal(t, current.Expected, actual)
		})
	}
}

func TestSharedIntervalCases(t *testing.T) {
	t.Parallel()
	cases := readCases(t)
	for _, current := range cases.Intervals {
		t.Run(current.Name, func(t *testing.T) {
			t.Parallel()
			zone, err := calendar.LoadZone(current.TimeZone)
			require.NoError(t, err)

			shift := workcalendar.Shift{Date: current.Date, Assignment: &workcalendar.Assignment{WorkPeriod: cases.WorkPeriods[current.Period], Zone: zone}}

			assert.Equal(t, current.Start, shift.GetStart().UTC())
			assert.Equal(t, current.End, shift.GetEnd().UTC())
		})
	}
}

func TestALocationsHolidayCountsOnlyForItsProject(t *testing.T) {
	t.Parallel()
	period, locationID := readCases(t).WorkPeriods["day"], uuid.New()
	onSite := workcalendar.Assignment{ProjectID: uuid.New(), WorkLocationID: &locationID, WorkPeriod: period}
	remote := workcalendar.Assignment{ProjectID: uuid.New(), WorkPeriod: period}
	schedule := workcalendar.Schedule{
		Assignments: []workcalendar.Assignment{onSite, remote},
		Holidays:    workcalendar.IndexHolidays([]workcalendar.Holiday{{Date: "2027-01-06", WorkLocationID: &locationID}}),
	}

	assert.Equal(t, workcalendar.ReasonHoliday, schedule.GetNonWorkingReason("2027-01-06", onSite.ProjectID))
	assert.Empty(t, schedule.GetNonWorkingReason("2027-01-06", remote.ProjectID))
}
