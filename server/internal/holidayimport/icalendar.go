package holidayimport

import (
	"context"
	"errors"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	ics "github.com/arran4/golang-ical"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"sitehour/server/internal/api"
	"sitehour/server/internal/problem"
)

const (
	maxEventCount    = 10_000
	maxPropertyCount = 20 * maxEventCount
	// expansionTimeout ends a file of many rules that never match, each searched up to year 9999.
	expansionTimeout = 3 * time.Second
)

var (
	errEncoding = problem.Unprocessable("calendar_encoding", "file is neither UTF-8 nor UTF-16 with a byte order mark")
	errTooLarge = problem.Unprocessable("calendar_too_large",
		"file has over %d events, or its events take over %s to expand", maxEventCount, expansionTimeout)
)

// usedProperties are the only lines that are parsed, so that a fault in another cannot fail a file.
var usedProperties = []string{
	"BEGIN", "END", "UID", "SUMMARY", "STATUS", "DTSTART", "DTEND", "DURATION", "RRULE", "RDATE", "EXDATE", "RECURRENCE-ID",
}

// readCalendarFile returns the days of year that the events of an iCalendar file cover. Times in
// UTC are read in firmZone.
func readCalendarFile(ctx context.Context, content []byte, year int, firmZone *time.Location) ([]api.ProposedHoliday, error) {
	components, err := parseComponents(content)
	if err != nil {
		return nil, err
	}
	events, err := readEvents(components, firmZone)
	if err != nil {
		return nil, err
	}

	ctx, cancel := context.WithTimeout(ctx, expansionTimeout)
	defer cancel()
	days := newProposal(year)
	for _, current := range events {
		if err := current.addDays(ctx, days); err != nil {
			return nil, err
		}
	}
	return days.listHolidays(), nil
}

func parseComponents(content []byte) ([]*ics.VEvent, error) {
	text, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, errEncoding
	}
	lines := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(strings.TrimSpace(string(text)))
	parser := &lineParser{}
	parsed, err := ics.ParseCalendarWithOptions(strings.NewReader(lines),
		ics.WithPropertyParser(parser.parseLine), ics.WithUnknownPropertyHandler(ics.AcceptUnknownPropertyHandler))
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return nil, refusal
	}
	// The library accepts a file that is cut off between two events.
	if err != nil || !parser.hasSeenEnd {
		return nil, problem.Unprocessable("calendar_invalid", "file is not one complete VCALENDAR object")
	}
	components := parsed.Events()
	if len(components) > maxEventCount {
		return nil, errTooLarge
	}
	return components, nil
}

// lineParser parses unfolded lines. Their names are case-insensitive, which the library's are not.
type lineParser struct {
	propertyCount int
	hasSeenEnd    bool
}

func (p *lineParser) parseLine(contentLine ics.ContentLine) (*ics.BaseProperty, error) {
	line := strings.TrimSpace(string(contentLine))
	nameLength := max(strings.IndexAny(line, ":;"), 0)
	name := strings.ToUpper(line[:nameLength])
	if !slices.Contains(usedProperties, name) {
		return nil, ics.ErrPropertySkipped
	}
	// This comes after unfolding, since writers may fold a line inside a character.
	if !utf8.ValidString(line) {
		return nil, errEncoding
	}
	if p.propertyCount++; p.propertyCount > maxPropertyCount {
		return nil, errTooLarge
	}
	if name != "SUMMARY" && name != "UID" {
		line = strings.ToUpper(line)
	}
	p.hasSeenEnd = line == "END:VCALENDAR"
	return ics.ParseProperty(ics.ContentLine(name + line[nameLength:]))
}
