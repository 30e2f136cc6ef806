package holidayimport

import (
	"context"
	"strings"
	"time"

	"github.com/teambition/rrule-go"

	"sitehour/server/internal/problem"
)

// These bound the time that the library, which cannot be interrupted, spends on one occurrence.
const (
	maxRuleLength = 200
	maxInterval   = 1000
)

// addDays adds the days of every occurrence of the event that fall in the proposal's year.
func (e event) addDays(ctx context.Context, days *proposal) error {
	yearStart := time.Date(days.year, time.January, 1, 0, 0, 0, 0, time.UTC)
	yearEnd := yearStart.AddDate(1, 0, 0)
	ruleDays, err := e.expandRule(ctx, yearEnd)
	if err != nil {
		return err
	}
	for _, firstDay := range append(append(ruleDays, e.firstDay), e.extraDays...) {
		if ctx.Err() != nil {
			return errTooLarge
		}
		if e.excludedDays[firstDay] || e.replacedDays[firstDay] {
			continue
		}
		end := firstDay.AddDate(0, 0, e.dayCount)
		if firstDay.Before(yearStart) {
			firstDay = yearStart
		}
		for current := firstDay; current.Before(end) && current.Before(yearEnd); current = current.Add(day) {
			days.addDay(current, e.name)
		}
	}
	return nil
}

// expandRule returns the first days of the occurrences of the event's RRULE before end.
func (e event) expandRule(ctx context.Context, end time.Time) (firstDays []time.Time, err error) {
	if e.rule == "" {
		return nil, nil
	}
	// The library indexes out of range for some rules, such as the 53rd Monday of a month.
	defer func() {
		if recover() != nil {
			err = e.newRuleError()
		}
	}()
	rule, err := e.parseRule()
	if err != nil {
		return nil, err
	}
	getNext := rule.Iterator()
	for firstDay, ok := getNext(); ok && firstDay.Before(end); firstDay, ok = getNext() {
		if ctx.Err() != nil {
			return nil, errTooLarge
		}
		firstDays = append(firstDays, firstDay)
	}
	return firstDays, nil
}

func (e event) parseRule() (*rrule.RRule, error) {
	options, err := rrule.StrToROption(strings.TrimSuffix(e.rule, ";"))
	if err != nil || len(e.rule) > maxRuleLength || options.Interval > maxInterval || options.Freq > rrule.DAILY ||
		(len(options.Bysetpos) > 0 && options.Freq > rrule.MONTHLY) {
		return nil, e.newRuleError()
	}
	options.Byhour, options.Byminute, options.Bysecond = nil, nil, nil
	options.Dtstart = e.firstDay
	if options.Until.IsZero() {
		// The library would end the rule after 290 years, and some writers start theirs in 1601.
		options.Until = time.Date(rrule.MAXYEAR, time.January, 1, 0, 0, 0, 0, time.UTC)
	} else if strings.Contains(e.rule, options.Until.Format("UNTIL=20060102T150405Z")) {
		options.Until = toWallTime(options.Until, e.zone)
	}
	rule, err := rrule.NewRRule(*options)
	if err != nil {
		return nil, e.newRuleError()
	}
	return rule, nil
}

func (e event) newRuleError() error {
	return problem.Unprocessable("calendar_rule_unsupported",
		"file has the RRULE %.80q, expected a valid daily, weekly, monthly or yearly rule", e.rule)
}
