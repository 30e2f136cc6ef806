package timesheet_test

import (
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"testing"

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

// expectFieldOutcome sends value as field of a new entry and of an edit, in a week of its own.
func (f fixture) expectFieldOutcome(weekIndex int, field string, value any, errorCode string) {
	monday := thisWeek.AddDays(-7 * weekIndex)
	body := f.newBody(monday, hours.One)
	body[field] = value

	created := f.postEntry(body)
	edited := f.patchEntry(f.addEntry(monday.AddDays(1), hours.One), servertest.JSON{field: value})

	if errorCode == "" {
		created.Expect(http.StatusCreated)
		edited.Expect(http.StatusOK)
		return
	}
	created.Expect(http.StatusUnprocessableEntity).ExpectFieldError(field, errorCode)
	edited.Expect(http.StatusUnprocessableEntity).ExpectFieldError(field, errorCode)
}

func TestHoursAreQuarterStepsUpTo24(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index, sample := range loadEntryCases(t).Hours {
		t.Log("hours", sample.Hours)
		f.expectFieldOutcome(index, "hours", sample.Hours, sample.Error)
	}
}

func TestDescriptionIsTrimmedAndCountedInCharacters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index, sample := range loadEntryCases(t).Descriptions {
		t.Log(sample.Name)
		f.expectFieldOutcome(index, "description", strings.Repeat(sample.Text, sample.Repeat), sample.Error)
	}
}

func TestDailyTotalIsCappedAcrossProjects(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherProject := f.AddProject("HB-110")
	f.Assign(f.Employee, otherProject)
	for index, sample := range loadEntryCases(t).DailyTotals {
		t.Log("hours", sample.OtherHours, "and", sample.Hours)
		date := lastWeek.AddDays(index)
		f.AddEntry(f.Employee, otherProject, date, sample.OtherHours)

		response := f.postEntry(f.newBody(date, sample.Hours))

		if sample.IsAllowed {
			response.Expect(http.StatusCreated)
		} else {
			response.ExpectProblem(http.StatusUnprocessableEntity, "daily_hours_exceeded")
		}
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
