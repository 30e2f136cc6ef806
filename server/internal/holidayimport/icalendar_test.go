package holidayimport

import (
	"context"
	"errors"
	"os"
	"slices"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/problem"
)

var siteHolidays = []api.ProposedHoliday{
	{Date: "2027-01-25", Name: "Aniversário de São Paulo"},
	{Date: "2027-08-09", Name: "Turbine overhaul, north terminal"},
	{Date: "2027-08-10", Name: "Turbine overhaul, north terminal"},
	{Date: "2027-08-11", Name: "Turbine overhaul, north terminal"},
	{Date: "2027-10-03", Name: "Unity Day"},
}

func loadSiteFile(t testing.TB) string {
	t.Helper()
	content, err := os.ReadFile("testdata/site.ics")
	require.NoError(t, err)
	return string(content)
}

// buildCalendar returns a file with one VEVENT per argument, whose lines are separated by spaces.
func buildCalendar(events ...string) string {
	var file strings.Builder
	for _, lines := range events {
		file.WriteString("BEGIN:VEVENT\n" + strings.ReplaceAll(lines, " ", "\n") + "\nEND:VEVENT\n")
	}
	return "BEGIN:VCALENDAR\n" + file.String() + "END:VCALENDAR\n"
}

func readHolidaysInBerlin(ctx context.Context, t testing.TB, content string) ([]api.ProposedHoliday, error) {
	t.Helper()
	zone, err := calendar.LoadZone("Europe/Berlin")
	require.NoError(t, err)
	return readCalendarFile(ctx, []byte(content), 2027, zone)
}

func TestOrdinaryVariantsGiveTheCleanFilesResult(t *testing.T) {
	t.Parallel()
	clean := loadSiteFile(t)
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(clean)
	require.NoError(t, err)
	replace := func(pairs ...string) string { return strings.NewReplacer(pairs...).Replace(clean) }

	for name, content := range map[string]string{
		"clean":                     clean,
		"CRLF":                      replace("\n", "\r\n"),
		"CR":                        replace("\n", "\r"),
		"byte order mark":           "\uFEFF" + clean,
		"UTF-16":                    utf16,
		"no final line end":         strings.TrimSpace(clean),
		"empty lines":               "\n" + replace("END:VEVENT\n", "END:VEVENT\n\n") + "\n\n",
		"trailing spaces":           replace("VEVENT\n", "VEVENT  \n", "20270809", "20270809 "),
		"lower-case names":          replace("BEGIN:VEVENT", "begin:vevent", "SUMMARY", "Summary", "RRULE:FREQ=YEARLY", "rrule:freq=yearly"),
		"folded with a tab":         replace("\n  terminal", "\n\t terminal"),
		"folded inside a character": replace("ã", "\xc3\n \xa3"),
		"dates without VALUE":       replace(";VALUE=DATE", ""),
		"title with a language":     replace("SUMMARY:", "SUMMARY;LANGUAGE=en-us:"),
		"duration":                  replace("DTEND;VALUE=DATE:20270812", "DURATION:P3D"),
		"end equal to start":        replace("20271004", "20271003"),
		"rule with a final ;":       replace("YEARLY", "YEARLY;"),
		"local midnights": replace("DTSTART;VALUE=DATE:20270809", `DTSTART;TZID="W. Europe Standard Time":20270809T000000`,
			"DTEND;VALUE=DATE:20270812", `DTEND;TZID="W. Europe Standard Time":20270812T000000`),
		"midnights in the firm's zone as UTC": replace(";VALUE=DATE:20270809", ":20270808T220000Z", ";VALUE=DATE:20270812", ":20270811T220000Z"),
		"midnights of UTC":                    replace(";VALUE=DATE:20270809", ":20270809T000000Z", ";VALUE=DATE:20270812", ":20270811T235959Z"),
		"alarms and vendor properties":        replace("END:VEVENT", "X-ODD;BAD_PARAM:1\nBEGIN:VALARM\nSUMMARY:Ring\nDURATION:PT5M\nEND:VALARM\nEND:VEVENT"),
		"time zone definition": replace("VERSION:2.0\n",
			"BEGIN:VTIMEZONE\nBEGIN:STANDARD\nDTSTART:16011028T030000\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10\nEND:STANDARD\nEND:VTIMEZONE\n"),
	} {
		holidays, err := readHolidaysInBerlin(t.Context(), t, content)

		assert.NoError(t, err, name)
		assert.Equal(t, siteHolidays, holidays, name)
	}
}

func TestEventsCoverTheExpectedDays(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		events   []string
		expected string
	}{
		"across New Year":      {[]string{"DTSTART:20261231 DTEND:20270103"}, "01-01 01-02"},
		"repeated across it":   {[]string{"DTSTART:20201231 DTEND:20210102 RRULE:FREQ=YEARLY"}, "01-01 12-31"},
		"another year":         {[]string{"DTSTART:20280501"}, ""},
		"part of a day":        {[]string{"DTSTART:20270501T090000 DTEND:20270501T120000"}, "05-01"},
		"fourth Thursday":      {[]string{"DTSTART:20001123 RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=4TH"}, "11-25"},
		"last Monday":          {[]string{"DTSTART:20200525 RRULE:FREQ=YEARLY;BYMONTH=5;BYDAY=MO;BYSETPOS=-1"}, "05-31"},
		"rule from 1601":       {[]string{"DTSTART:16010501 RRULE:FREQ=YEARLY"}, "05-01"},
		"count":                {[]string{"DTSTART:20270705 RRULE:FREQ=WEEKLY;COUNT=2"}, "07-05 07-12"},
		"until is inclusive":   {[]string{"DTSTART:20270705 RRULE:FREQ=DAILY;UNTIL=20270706"}, "07-05 07-06"},
		"until in UTC":         {[]string{"DTSTART:20270705T000000 RRULE:FREQ=DAILY;UNTIL=20270705T220000Z"}, "07-05 07-06"},
		"rule that ended":      {[]string{"DTSTART:20200501 RRULE:FREQ=YEARLY;UNTIL=20260501"}, ""},
		"leap day":             {[]string{"DTSTART:20240229 RRULE:FREQ=YEARLY"}, ""},
		"excluded date":        {[]string{"DTSTART:20200501 RRULE:FREQ=YEARLY EXDATE;VALUE=DATE:20260501,20270501"}, ""},
		"added dates":          {[]string{"DTSTART:20260403 RDATE;VALUE=DATE:20270326,20280414"}, "03-26"},
		"cancelled":            {[]string{"DTSTART:20270501 STATUS:CANCELLED"}, ""},
		"moved occurrence":     {[]string{"UID:a DTSTART:20200501 RRULE:FREQ=YEARLY", "UID:a RECURRENCE-ID:20270501 DTSTART:20270503"}, "05-03"},
		"cancelled occurrence": {[]string{"UID:a RECURRENCE-ID:20270501 STATUS:CANCELLED", "UID:a DTSTART:20200501 RRULE:FREQ=YEARLY"}, ""},
	} {
		holidays, err := readHolidaysInBerlin(t.Context(), t, buildCalendar(testCase.events...))

		require.NoError(t, err, name)
		var monthDays []string
		for _, holiday := range holidays {
			monthDays = append(monthDays, strings.TrimPrefix(string(holiday.Date), "2027-"))
		}
		assert.Equal(t, testCase.expected, strings.Join(monthDays, " "), name)
	}
}

func TestEventsOnOneDateShareOneHoliday(t *testing.T) {
	t.Parallel()
	content := buildCalendar("DTSTART:20270501 SUMMARY:Labour", "DTSTART:20270501 SUMMARY:Spring", "DTSTART:20270501 SUMMARY:Labour")

	holidays, err := readHolidaysInBerlin(t.Context(), t, content)

	require.NoError(t, err)
	assert.Equal(t, []api.ProposedHoliday{{Date: "2027-05-01", Name: "Labour / Spring"}}, holidays)
}

func TestUnreadableFilesAreRefusedWithTheCause(t *testing.T) {
	t.Parallel()
	clean := loadSiteFile(t)
	windows1252, err := charmap.Windows1252.NewEncoder().String(clean)
	require.NoError(t, err)

	for name, testCase := range map[string]struct{ content, code string }{
		"empty":               {"", "calendar_invalid"},
		"spreadsheet":         {"date,name\n2027-01-01,New Year\n", "calendar_invalid"},
		"cut between events":  {strings.TrimSuffix(clean, "END:VCALENDAR\n"), "calendar_invalid"},
		"cut inside an event": {clean[:len(clean)/2], "calendar_invalid"},
		"Windows-1252":        {windows1252, "calendar_encoding"},
		"no start":            {buildCalendar("SUMMARY:Undated"), "calendar_date_invalid"},
		"30 February":         {buildCalendar("DTSTART:20270230"), "calendar_date_invalid"},
		"every second":        {buildCalendar("DTSTART:20200101 RRULE:FREQ=SECONDLY"), "calendar_rule_unsupported"},
		"lunar rule":          {buildCalendar("DTSTART:20200125 RRULE:RSCALE=CHINESE;FREQ=YEARLY"), "calendar_rule_unsupported"},
		"53rd Monday":         {buildCalendar("DTSTART:20201201 RRULE:FREQ=MONTHLY;BYDAY=53MO"), "calendar_rule_unsupported"},
		"too many events":     {buildCalendar(slices.Repeat([]string{"DTSTART:20270501"}, maxEventCount+1)...), "calendar_too_large"},
	} {
		_, err := readHolidaysInBerlin(t.Context(), t, testCase.content)

		refusal, ok := errors.AsType[*problem.Error](err)
		require.True(t, ok, "%s: %v", name, err)
		assert.Equal(t, testCase.code, refusal.Code, name)
	}
}

func TestRulesThatNeverMatchEndAtTheDeadline(t *testing.T) {
	t.Parallel()
	content := buildCalendar(slices.Repeat([]string{"DTSTART:20200101 RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30"}, 5000)...)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err := readHolidaysInBerlin(ctx, t, content)

	assert.ErrorIs(t, err, errTooLarge)
}

func FuzzAnyFileGivesImportableHolidaysOrARefusal(f *testing.F) {
	f.Add(loadSiteFile(f))
	f.Add(buildCalendar("UID:a DTSTART:20200525T220000Z DURATION:P1W2DT3H RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=MO,-1FR;BYSETPOS=1;COUNT=90"))
	f.Add(buildCalendar("DTSTART:20270501 RDATE:20270601T000000/PT1H EXDATE:20270501 SUMMARY:\x00" + strings.Repeat("é", 300)))
	f.Fuzz(func(t *testing.T, content string) {
		holidays, err := readHolidaysInBerlin(t.Context(), t, content)

		if err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
		}
		previousDate := calendar.Date("2026-12-31")
		for _, holiday := range holidays {
			require.True(t, holiday.Date > previousDate && holiday.Date <= "2027-12-31", holiday.Date)
			require.True(t, utf8.ValidString(holiday.Name))
			require.NotContains(t, holiday.Name, "\x00")
			require.LessOrEqual(t, utf8.RuneCountInString(holiday.Name), maxNameLength)
			previousDate = holiday.Date
		}
	})
}
