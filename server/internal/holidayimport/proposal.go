package holidayimport

import (
	"maps"
	"slices"
	"strings"
	"time"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/pagination"
)

const (
	maxNameLength  = 200
	maxNamesPerDay = 3
)

// proposal collects the names of the days of one year.
type proposal struct {
	year        int
	namesByDate map[calendar.Date][]string
}

func newProposal(year int) *proposal {
	return &proposal{year: year, namesByDate: map[calendar.Date][]string{}}
}

// addDay records the date of day, unless it is in another year.
func (p *proposal) addDay(day time.Time, name string) {
	if day.Year() != p.year {
		return
	}
	date := calendar.DateOf(day, day.Location())
	names := p.namesByDate[date]
	if name != "" && len(names) < maxNamesPerDay && !slices.Contains(names, name) {
		names = append(names, name)
	}
	p.namesByDate[date] = names
}

// listHolidays returns one holiday per date, in order.
func (p *proposal) listHolidays() []api.ProposedHoliday {
	return pagination.MapRows(slices.Sorted(maps.Keys(p.namesByDate)), func(date calendar.Date) api.ProposedHoliday {
		name := []rune(strings.Join(p.namesByDate[date], " / "))
		if len(name) > maxNameLength {
			name = append(name[:maxNameLength-1], '…')
		}
		return api.ProposedHoliday{Date: date, Name: string(name)}
	})
}
