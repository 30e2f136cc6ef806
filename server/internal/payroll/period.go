package payroll

import (
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/problem"
)

const maxDayCount = 366

// period is an inclusive range of dates.
type period struct {
	from, to calendar.Date
}

func (p period) validate() error {
	if p.to < p.from {
		return problem.Unprocessable("payroll_end_before_start", "to %s is before from %s", p.to, p.from).WithField("to")
	}
	if dayCount := p.from.DaysUntil(p.to) + 1; dayCount > maxDayCount {
		return problem.Unprocessable("payroll_range_too_long", "from and to span %d days; the limit is %d", dayCount, maxDayCount).WithField("to")
	}
	return nil
}
