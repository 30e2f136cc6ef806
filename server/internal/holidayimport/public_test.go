package holidayimport

import (
	"encoding/json"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/calendar"
)

// referenceCalendar maps years to month-day values that are separated by spaces.
type referenceCalendar struct {
	Public    map[int]string
	Customary map[int]string
}

// isSunday marks the dates that are not compared: sources differ on whether a holiday that always
// falls on a Sunday, such as Easter, is one.
func isSunday(date calendar.Date) bool {
	return date.Weekday() == 7
}

func listDates(year int, monthDays string) []calendar.Date {
	var dates []calendar.Date
	for monthDay := range strings.FieldsSeq(monthDays) {
		dates = append(dates, calendar.Date(strconv.Itoa(year)+"-"+monthDay))
	}
	return slices.DeleteFunc(dates, isSunday)
}

func TestEveryOfferedCalendarMatchesAnIndependentSource(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("testdata/public_holidays.json")
	require.NoError(t, err)
	var referencesByCode map[string]referenceCalendar
	require.NoError(t, json.Unmarshal(content, &referencesByCode))

	for _, offered := range publicCalendars {
		reference := referencesByCode[offered.code]
		require.NotEmpty(t, reference.Public, "%s has no reference dates", offered.code)
		for year, monthDays := range reference.Public {
			customaryDates := listDates(year, reference.Customary[year])
			var dates []calendar.Date
			for _, holiday := range offered.listHolidays(year) {
				assert.NotEmpty(t, holiday.Name)
				if !isSunday(holiday.Date) && !slices.Contains(customaryDates, holiday.Date) {
					dates = append(dates, holiday.Date)
				}
			}
			assert.Equal(t, listDates(year, monthDays), dates, "%s in %d", offered.code, year)
		}
	}
}
