package employeeimport

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
)

// dateOrder is empty while it is unknown.
type dateOrder = api.EmployeeImportDateOrder

const (
	dayFirst   = api.EmployeeImportDateOrderDayFirst
	monthFirst = api.EmployeeImportDateOrderMonthFirst
)

var (
	timeSuffixPattern  = regexp.MustCompile(`(?i)(?:T|,?\s+)\d{1,2}:\d{2}.*$`)
	compactDatePattern = regexp.MustCompile(`^((?:19|20)\d{2})(\d{2})(\d{2})$`)
	datePartPattern    = regexp.MustCompile(`\d+|\D+`)

	monthsByName = indexSpellings(map[int]string{
		1: "january, jan, janeiro, enero, ene", 2: "february, feb, fevereiro, fev, febrero", 3: "march, mar, março, marzo",
		4: "april, apr, abril, abr", 5: "may, maio, mai, mayo", 6: "june, jun, junho, junio", 7: "july, jul, julho, julio",
		8: "august, aug, agosto, ago", 9: "september, sep, sept, setembro, set, septiembre, setiembre",
		10: "october, oct, outubro, out, octubre", 11: "november, nov, novembro, noviembre",
		12: "december, dec, dezembro, dez, diciembre, dic",
	})
	// fillerWords are weekdays, ordinal suffixes and prepositions.
	fillerWords = splitWords(`st nd rd th of de del feira
		monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun
		segunda terça quarta quinta sexta sábado domingo lunes martes miércoles jueves viernes`)
)

// dateReadings holds the date that a text means in each order, or "" where it means none. They are
// equal when the order does not matter.
type dateReadings struct {
	dayFirst, monthFirst calendar.Date
}

// readDate takes a two-digit year for the latest such year up to maxYear.
func readDate(text string, maxYear int) dateReadings {
	text = compactDatePattern.ReplaceAllString(timeSuffixPattern.ReplaceAllString(text, ""), "$1-$2-$3")
	var numbers []string
	month := 0
	for _, word := range splitWords(text) {
		for _, part := range datePartPattern.FindAllString(word, -1) {
			switch namedMonth, isMonth := monthsByName[part]; {
			case part[0] >= '0' && part[0] <= '9':
				numbers = append(numbers, part)
			case isMonth && month == 0:
				month = namedMonth
			case !slices.Contains(fillerWords, part):
				return dateReadings{}
			}
		}
	}

	var date calendar.Date
	switch isYearFirst := len(numbers) > 0 && len(numbers[0]) == 4; {
	case month != 0 && len(numbers) == 2 && isYearFirst:
		date = buildDate(numbers[0], strconv.Itoa(month), numbers[1], maxYear)
	case month != 0 && len(numbers) == 2:
		date = buildDate(numbers[1], strconv.Itoa(month), numbers[0], maxYear)
	case month == 0 && len(numbers) == 3 && isYearFirst:
		date = buildDate(numbers[0], numbers[1], numbers[2], maxYear)
	case month == 0 && len(numbers) == 3:
		return dateReadings{
			dayFirst:   buildDate(numbers[2], numbers[1], numbers[0], maxYear),
			monthFirst: buildDate(numbers[2], numbers[0], numbers[1], maxYear),
		}
	}
	return dateReadings{dayFirst: date, monthFirst: date}
}

// buildDate returns "" for an impossible date.
func buildDate(year, month, day string, maxYear int) calendar.Date {
	if shortYear, err := strconv.Atoi(year); err == nil && len(year) == 2 {
		year = strconv.Itoa(maxYear - (maxYear-shortYear)%100)
	}
	date, err := calendar.ParseDate(fmt.Sprintf("%s-%02s-%02s", year, month, day))
	if err != nil {
		return ""
	}
	return date
}

// inferDateOrder returns the order that some date needs, unless another date contradicts it.
func inferDateOrder(column []dateReadings) dateOrder {
	needsDayFirst := slices.ContainsFunc(column, func(r dateReadings) bool { return r.dayFirst != "" && r.monthFirst == "" })
	needsMonthFirst := slices.ContainsFunc(column, func(r dateReadings) bool { return r.dayFirst == "" && r.monthFirst != "" })
	switch {
	case needsDayFirst == needsMonthFirst:
		return ""
	case needsDayFirst:
		return dayFirst
	default:
		return monthFirst
	}
}

// chooseDate returns the date in order, or else a row's error code.
func (r dateReadings) chooseDate(order dateOrder) (date calendar.Date, errorCode string) {
	if order == "" && r.dayFirst != r.monthFirst {
		return "", codeDateOrderAmbiguous
	}
	date = r.dayFirst
	if order == monthFirst {
		date = r.monthFirst
	}
	if date == "" {
		return "", codeDateInvalid
	}
	return date, ""
}
