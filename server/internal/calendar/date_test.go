package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/calendar"
)

func TestParseDateRefusesImpossibleDates(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"2027-02-29", "2027-13-01", "0000-01-01", "9999-12-31", "2027-1-4", "2027-01-04T00:00:00Z", ""} {
		_, err := calendar.ParseDate(text)
		assert.Error(t, err, text)
	}
}

func TestWeekAfter21December2026Is28DecemberTo3January(t *testing.T) {
	t.Parallel()
	weekStart := calendar.Date("2026-12-21").AddDays(7)

	assert.Equal(t, calendar.Date("2026-12-28"), weekStart)
	assert.Equal(t, calendar.Date("2027-01-03"), weekStart.WeekEnd())
}

func TestSundayBelongsToThePrecedingMonday(t *testing.T) {
	t.Parallel()
	assert.Equal(t, calendar.Date("2026-12-28"), calendar.Date("2027-01-03").WeekStart())
}

func TestDateOfUsesTheGivenZone(t *testing.T) {
	t.Parallel()
	brisbane, err := calendar.LoadZone("Australia/Brisbane")
	require.NoError(t, err)

	date := calendar.DateOf(time.Date(2027, time.February, 28, 21, 30, 0, 0, time.UTC), brisbane)

	assert.Equal(t, calendar.Date("2027-03-01"), date)
}

func TestLoadZoneRefusesNamesThatAreNotIANAZones(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"", "Local", "posix/Europe/Berlin", "../etc/passwd", "Mars/Olympus"} {
		_, err := calendar.LoadZone(name)
		assert.Error(t, err, name)
	}
}
