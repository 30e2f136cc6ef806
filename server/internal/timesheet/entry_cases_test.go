package timesheet_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

// entryCases are the rules that the app also applies offline. Its tests read the same file.
type entryCases struct {
	Hours []struct {
		Hours json.Number
		Error string
	}
	Descriptions []struct {
		Name, Text, Error string
		Repeat            int
	}
	DailyTotals []struct {
		OtherHours, Hours hours.Amount
		IsAllowed         bool
	}
	LatestDates []struct {
		Now, TimeZone string
		LatestDate    calendar.Date
	}
}

func loadEntryCases(t *testing.T) entryCases {
	t.Helper()
	content, err := os.ReadFile("testdata/entry_cases.json")
	require.NoError(t, err)
	var cases entryCases
	require.NoError(t, json.Unmarshal(content, &cases))
	return cases
}

// expectFieldOutcome sends value as field of a new entry and of an edit.
func expectFieldOutcome(t *testing.T, field string, value any, errorCode string) {
	t.Helper()
	f := newFixture(t)
	body := f.newBody(today, hours.One)
	body[field] = value

	created := f.postEntry(body)
	edited := f.patchEntry(f.addEntry(lastWeek, hours.One), servertest.JSON{field: value})

	if errorCode == "" {
		created.Expect(http.StatusCreated)
		edited.Expect(http.StatusOK)
		return
	}
	created.Expect(http.StatusUnprocessableEntity).ExpectFieldError(field, errorCode)
	edited.Expect(http.StatusUnprocessableEntity).ExpectFieldError(field, errorCode)
	assert.Equal(t, 1, f.Server.CountRows("time_entries", "true"))
}

func TestHoursAreQuarterStepsUpTo24(t *testing.T) {
	t.Parallel()
	for _, sample := range loadEntryCases(t).Hours {
		t.Run(sample.Hours.String(), func(t *testing.T) {
			t.Parallel()
			expectFieldOutcome(t, "hours", sample.Hours, sample.Error)
		})
	}
}

func TestDescriptionIsTrimmedAndCountedInCharacters(t *testing.T) {
	t.Parallel()
	for _, sample := range loadEntryCases(t).Descriptions {
		t.Run(sample.Name, func(t *testing.T) {
			t.Parallel()
			expectFieldOutcome(t, "description", strings.Repeat(sample.Text, sample.Repeat), sample.Error)
		})
	}
}

func TestDailyTotalIsCappedAcrossProjects(t *testing.T) {
	t.Parallel()
	for _, sample := range loadEntryCases(t).DailyTotals {
		t.Run(fmt.Sprint(sample.OtherHours, "+", sample.Hours), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			otherProject := f.AddProject("HB-110")
			f.Assign(f.Employee, otherProject)
			f.AddEntry(f.Employee, otherProject, today, sample.OtherHours)

			response := f.postEntry(f.newBody(today, sample.Hours))

			if sample.IsAllowed {
				response.Expect(http.StatusCreated)
			} else {
				response.ExpectProblem(http.StatusUnprocessableEntity, "daily_hours_exceeded")
			}
		})
	}
}

func TestLatestDateIsSundayInTheProjectZone(t *testing.T) {
	t.Parallel()
	for _, sample := range loadEntryCases(t).LatestDates {
		t.Run(sample.Now, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.Server.SetNow(sample.Now)
			f.Server.Exec("UPDATE work_locations SET time_zone = ?", sample.TimeZone)

			f.postEntry(f.newBody(sample.LatestDate, hours.One)).Expect(http.StatusCreated)
			f.postEntry(f.newBody(sample.LatestDate.AddDays(1), hours.One)).ExpectProblem(http.StatusUnprocessableEntity, "date_too_far_ahead")
		})
	}
}
