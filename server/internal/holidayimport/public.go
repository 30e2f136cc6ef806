package holidayimport

import (
	"slices"
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/at"
	"github.com/rickar/cal/v2/be"
	"github.com/rickar/cal/v2/br"
	"github.com/rickar/cal/v2/de"
	"github.com/rickar/cal/v2/es"
	"github.com/rickar/cal/v2/fr"
	"github.com/rickar/cal/v2/gb"
	"github.com/rickar/cal/v2/ie"
	"github.com/rickar/cal/v2/it"
	"github.com/rickar/cal/v2/nl"
	"github.com/rickar/cal/v2/no"
	"github.com/rickar/cal/v2/pl"
	"github.com/rickar/cal/v2/pt"
	"github.com/rickar/cal/v2/se"
	"github.com/rickar/cal/v2/us"

	"sitehour/server/internal/api"
)

// publicCalendar is a country, or one of its regions, under its ISO 3166 code.
type publicCalendar struct {
	code     string
	region   string
	holidays []*cal.Holiday
}

// mexicoHolidays are the days off of article 74 of the Ley Federal del Trabajo. Package cal/mx has
// fixed dates for the February and March Mondays, and moves holidays off weekends.
var mexicoHolidays = []*cal.Holiday{
	{Name: "Año Nuevo", Month: time.January, Day: 1, Func: cal.CalcDayOfMonth},
	{Name: "Día de la Constitución", Month: time.February, Weekday: time.Monday, Offset: 1, Func: cal.CalcWeekdayOffset},
	{Name: "Natalicio de Benito Juárez", Month: time.March, Weekday: time.Monday, Offset: 3, Func: cal.CalcWeekdayOffset},
	{Name: "Día del Trabajo", Month: time.May, Day: 1, Func: cal.CalcDayOfMonth},
	{Name: "Día de la Independencia", Month: time.September, Day: 16, Func: cal.CalcDayOfMonth},
	{Name: "Transmisión del Poder Ejecutivo Federal", Month: time.October, Day: 1, StartYear: 2024, Func: calcMexicanInauguration},
	{Name: "Día de la Revolución", Month: time.November, Weekday: time.Monday, Offset: 3, Func: cal.CalcWeekdayOffset},
	{Name: "Navidad", Month: time.December, Day: 25, Func: cal.CalcDayOfMonth},
}

func calcMexicanInauguration(holiday *cal.Holiday, year int) time.Time {
	const termYears = 6
	if (year-holiday.StartYear)%termYears != 0 {
		return time.Time{}
	}
	return cal.CalcDayOfMonth(holiday, year)
}

var berlinUprisingAnniversary = &cal.Holiday{
	Name: "75. Jahrestag des Aufstandes vom 17. Juni 1953", Month: time.June, Day: 17, StartYear: 2028, EndYear: 2028, Func: cal.CalcDayOfMonth,
}

// appendHoliday adds a holiday that the library's list lacks.
func appendHoliday(holidays []*cal.Holiday, missing *cal.Holiday) []*cal.Holiday {
	return append(slices.Clone(holidays), missing)
}

// publicCalendars are offered only with their dates in testdata/public_holidays.json.
var publicCalendars = []publicCalendar{
	{"AT", "", at.Holidays},
	{"BE", "", be.Holidays},
	{"BR", "", br.Holidays},
	{"DE", "", de.Holidays},
	{"DE-BB", "Brandenburg", de.HolidaysBB},
	{"DE-BE", "Berlin", appendHoliday(de.HolidaysBE, berlinUprisingAnniversary)},
	{"DE-BW", "Baden-Württemberg", de.HolidaysBW},
	{"DE-BY", "Bayern", de.HolidaysBY},
	{"DE-HB", "Bremen", de.HolidaysHB},
	{"DE-HE", "Hessen", de.HolidaysHE},
	{"DE-HH", "Hamburg", de.HolidaysHH},
	{"DE-MV", "Mecklenburg-Vorpommern", appendHoliday(de.HolidaysMV, de.Frauentag.Clone(&cal.Holiday{StartYear: 2023}))},
	{"DE-NI", "Niedersachsen", de.HolidaysNI},
	{"DE-NW", "Nordrhein-Westfalen", de.HolidaysNW},
	{"DE-RP", "Rheinland-Pfalz", de.HolidaysRP},
	{"DE-SH", "Schleswig-Holstein", de.HolidaysSH},
	{"DE-SL", "Saarland", de.HolidaysSL},
	{"DE-SN", "Sachsen", de.HolidaysSN},
	{"DE-ST", "Sachsen-Anhalt", de.HolidaysST},
	{"DE-TH", "Thüringen", de.HolidaysTH},
	{"ES", "", es.Holidays},
	{"FR", "", fr.Holidays},
	{"GB-ENG", "England, Wales", gb.Holidays},
	{"IE", "", ie.Holidays},
	{"IT", "", it.Holidays},
	{"MX", "", mexicoHolidays},
	{"NL", "", nl.Holidays},
	{"NO", "", no.Holidays},
	{"PL", "", pl.Holidays},
	{"PT", "", pt.Holidays},
	{"SE", "", se.Holidays},
	{"US", "", us.Holidays},
}

// listHolidays returns each holiday on its own date and on the one on which it is observed.
func (c publicCalendar) listHolidays(year int) []api.ProposedHoliday {
	days := newProposal(year)
	for _, holiday := range c.holidays {
		// A holiday near New Year can be observed in the neighbouring year.
		for _, holidayYear := range []int{year - 1, year, year + 1} {
			actual, observed := holiday.Calc(holidayYear)
			days.addDay(actual, holiday.Name)
			days.addDay(observed, holiday.Name)
		}
	}
	return days.listHolidays()
}
