package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/calendar"
)

func FuzzAParsedDateAgreesWithPackageTime(f *testing.F) {
	f.Add("2028-02-29", int16(366))
	f.Add("1900-01-01", int16(-1))
	f.Fuzz(func(t *testing.T, text string, dayCount int16) {
		date, err := calendar.ParseDate(text)
		if err != nil {
			return
		}
		expected, err := time.Parse(time.DateOnly, text)

		assert.NoError(t, err)
		assert.Equal(t, expected, date.Time())
		assert.EqualValues(t, expected.Weekday(), date.Weekday()%7)
		assert.EqualValues(t, expected.AddDate(0, 0, int(dayCount)).Format(time.DateOnly), date.AddDays(int(dayCount)))
		assert.EqualValues(t, dayCount, date.DaysUntil(date.AddDays(int(dayCount))))
	})
}
