package calendar

import "fmt"

const timeOfDayLayout = "15:04"

// TimeOfDay is a wall clock time written HH:MM. Times compare with <, == and >.
type TimeOfDay string

// Minutes returns the number of minutes after midnight.
func (t TimeOfDay) Minutes() int {
	if len(t) != len(timeOfDayLayout) {
		return 0
	}
	return parseDigits(t[:2])*60 + parseDigits(t[3:])
}

// Scan implements sql.Scanner for a time column, which arrives as HH:MM:SS.
func (t *TimeOfDay) Scan(source any) error {
	text, ok := source.(string)
	if !ok || len(text) < len(timeOfDayLayout) {
		return fmt.Errorf("cannot scan %T %v into calendar.TimeOfDay", source, source)
	}
	*t = TimeOfDay(text[:len(timeOfDayLayout)])
	return nil
}
