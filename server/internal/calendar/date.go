// Package calendar holds dates and times of day, which belong to no time zone.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"strconv"
	"time"
)

// The range of years that ParseDate accepts.
const (
	MinYear = 1900
	MaxYear = 2200
)

// Date is a calendar date written YYYY-MM-DD. Dates compare with <, == and >.
type Date string

// ParseDate returns the date that text names, or an error for an impossible one.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil || parsed.Year() < MinYear || parsed.Year() > MaxYear {
		return "", fmt.Errorf("%q is not a YYYY-MM-DD date in the years %d to %d", text, MinYear, MaxYear)
	}
	return Date(text), nil
}

// DateOf returns the date of instant in zone.
func DateOf(instant time.Time, zone *time.Location) Date {
	return Date(instant.In(zone).Format(time.DateOnly))
}

// Time returns midnight UTC of the date, for arithmetic and formatting.
func (d Date) Time() time.Time {
	return d.At("00:00", time.UTC)
}

// At returns the instant at which clocks in zone show timeOfDay on the date. It returns the zero
// time for the zero date.
func (d Date) At(timeOfDay TimeOfDay, zone *time.Location) time.Time {
	if len(d) != len(time.DateOnly) {
		return time.Time{}
	}
	return time.Date(parseDigits(d[:4]), time.Month(parseDigits(d[5:7])), parseDigits(d[8:]), 0, timeOfDay.Minutes(), 0, 0, zone)
}

// parseDigits reads a field of a validated date or time, several times faster than time.Parse.
func parseDigits[T ~string](digits T) int {
	value, _ := strconv.Atoi(string(digits))
	return value
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return DateOf(d.Time().AddDate(0, 0, dayCount), time.UTC)
}

// ListDates returns the dates from from to to, both inclusive.
func ListDates(from, to Date) []Date {
	dates := make([]Date, 0, max(from.DaysUntil(to)+1, 0))
	for date := from; date <= to; date = date.AddDays(1) {
		dates = append(dates, date)
	}
	return dates
}

// DaysUntil returns the number of days from the date to other, negative when other is earlier.
func (d Date) DaysUntil(other Date) int {
	const secondsPerDay = 24 * 60 * 60
	return int((other.Time().Unix() - d.Time().Unix()) / secondsPerDay)
}

// Weekday returns 1 for Monday to 7 for Sunday.
func (d Date) Weekday() int {
	return (int(d.Time().Weekday())+6)%7 + 1
}

// WeekStart returns the Monday of the date's week.
func (d Date) WeekStart() Date {
	return d.AddDays(1 - d.Weekday())
}

// WeekEnd returns the Sunday of the date's week.
func (d Date) WeekEnd() Date {
	return d.AddDays(7 - d.Weekday())
}

// IsWithin reports whether the date lies in the inclusive range. A nil end leaves it open.
func (d Date) IsWithin(start Date, end *Date) bool {
	return d >= start && (end == nil || d <= *end)
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Scan implements sql.Scanner for a date column.
func (d *Date) Scan(source any) error {
	value, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into calendar.Date", source)
	}
	*d = DateOf(value, time.UTC)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}
