package holidayimport

import (
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode"

	ics "github.com/arran4/golang-ical"

	"sitehour/server/internal/problem"
)

const day = 24 * time.Hour

var durationPattern = regexp.MustCompile(`^\+?P(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,6})M)?(?:(\d{1,8})S)?)?$`)

// event is a VEVENT reduced to whole days. Each day is a time at midnight UTC.
type event struct {
	name      string
	firstDay  time.Time
	dayCount  int
	rule      string
	extraDays []time.Time
	// excludedDays and replacedDays hold the first days of occurrences that do not take place.
	excludedDays map[time.Time]bool
	replacedDays map[time.Time]bool
	// zone is the one in which the event's UTC times are read.
	zone *time.Location
}

// readEvents leaves out cancelled events, and occurrences that another component replaces.
func readEvents(components []*ics.VEvent, firmZone *time.Location) ([]event, error) {
	var events []event
	replacedDaysByUID := map[string]map[time.Time]bool{}
	for _, component := range components {
		uid := getValue(component, ics.ComponentPropertyUniqueId)
		if replacedDaysByUID[uid] == nil {
			replacedDaysByUID[uid] = map[time.Time]bool{}
		}
		replacedDays, err := readDays(component, ics.ComponentPropertyRecurrenceId, getZone(component, firmZone))
		if err != nil {
			return nil, err
		}
		for _, replacedDay := range replacedDays {
			replacedDaysByUID[uid][replacedDay] = true
		}
		if getValue(component, ics.ComponentPropertyStatus) == "CANCELLED" {
			continue
		}
		current, err := readEvent(component, getZone(component, firmZone))
		if err != nil {
			return nil, err
		}
		if len(replacedDays) == 0 {
			current.replacedDays = replacedDaysByUID[uid]
		}
		events = append(events, current)
	}
	return events, nil
}

// getZone returns UTC for an event that starts at midnight UTC, which is a way to write a whole day.
func getZone(component *ics.VEvent, firmZone *time.Location) *time.Location {
	if strings.HasSuffix(getValue(component, ics.ComponentPropertyDtStart), "T000000Z") {
		return time.UTC
	}
	return firmZone
}

func readEvent(component *ics.VEvent, zone *time.Location) (event, error) {
	current := event{
		name: cleanName(getValue(component, ics.ComponentPropertySummary)), zone: zone,
		rule: getValue(component, ics.ComponentPropertyRrule), excludedDays: map[time.Time]bool{},
	}
	start, err := parseWallTime(getValue(component, ics.ComponentPropertyDtStart), zone)
	if err != nil {
		return current, err
	}
	end, err := readEnd(component, start, zone)
	if err != nil {
		return current, err
	}
	current.firstDay, current.dayCount = start.Truncate(day), 1
	if end.After(start) {
		// The end is exclusive.
		current.dayCount += int(end.Add(-time.Second).Sub(current.firstDay) / day)
	}
	if current.extraDays, err = readDays(component, ics.ComponentPropertyRdate, zone); err != nil {
		return current, err
	}
	excludedDays, err := readDays(component, ics.ComponentPropertyExdate, zone)
	for _, excludedDay := range excludedDays {
		current.excludedDays[excludedDay] = true
	}
	return current, err
}

func readEnd(component *ics.VEvent, start time.Time, zone *time.Location) (time.Time, error) {
	if text := getValue(component, ics.ComponentPropertyDtEnd); text != "" {
		return parseWallTime(text, zone)
	}
	text := getValue(component, ics.ComponentPropertyDuration)
	if text == "" {
		return start, nil
	}
	match := durationPattern.FindStringSubmatch(text)
	if match == nil {
		return start, newDateError(text)
	}
	end := start
	for index, unit := range []time.Duration{7 * day, day, time.Hour, time.Minute, time.Second} {
		count, _ := strconv.Atoi(match[index+1]) // An absent part counts 0.
		end = end.Add(time.Duration(count) * unit)
	}
	return end, nil
}

// readDays returns the days of every occurrence of a property that holds a list of dates or periods.
func readDays(component *ics.VEvent, name ics.ComponentProperty, zone *time.Location) ([]time.Time, error) {
	var days []time.Time
	for _, property := range component.GetProperties(name) {
		for text := range strings.SplitSeq(property.Value, ",") {
			periodStart, _, _ := strings.Cut(text, "/")
			wallTime, err := parseWallTime(periodStart, zone)
			if err != nil {
				return nil, err
			}
			days = append(days, wallTime.Truncate(day))
		}
	}
	return days, nil
}

// parseWallTime returns what a clock at the event's place shows, as a time in UTC. A local time is
// taken as written, so its TZID, which may be a name that only the writer knows, is not needed.
func parseWallTime(text string, zone *time.Location) (time.Time, error) {
	text = strings.TrimSpace(text)
	if instant, err := time.Parse("20060102T150405Z", text); err == nil {
		return toWallTime(instant, zone), nil
	}
	for _, layout := range []string{"20060102", "20060102T150405"} {
		if wallTime, err := time.Parse(layout, text); err == nil {
			return wallTime, nil
		}
	}
	return time.Time{}, newDateError(text)
}

func toWallTime(instant time.Time, zone *time.Location) time.Time {
	_, offsetSeconds := instant.In(zone).Zone()
	return instant.Add(time.Duration(offsetSeconds) * time.Second)
}

func newDateError(text string) error {
	return problem.Unprocessable("calendar_date_invalid", "file has an event with the date or duration %.40q", text)
}

func getValue(component *ics.VEvent, name ics.ComponentProperty) string {
	if property := component.GetProperty(name); property != nil {
		return strings.TrimSpace(property.Value)
	}
	return ""
}

// cleanName puts a title on one line.
func cleanName(title string) string {
	return strings.Join(strings.FieldsFunc(title, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	}), " ")
}
