package calendar

import (
	"fmt"
	"time"
)

const timeOfDayLayout = "15:04"

// TimeOfDay is a wall clock time written HH:MM. Times compare with <, == and >.
type TimeOfDay string

// Minutes returns the number of minutes after midnight.
func (t TimeOfDay) Minutes() int {
	parsed, _ := time.Parse(timeOfDayLayout, string(t))
	return parsed.Hour()*60 + parsed.Minute()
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
