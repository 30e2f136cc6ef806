package billing

import (
	"strconv"
	"strings"
	"time"

	"github.com/bojanz/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/i18n"
)

// noValue stands where a line has no rate.
const noValue = "–"

// formatter writes a document's texts, dates and numbers in one language and currency.
type formatter struct {
	language     api.Language
	currencyCode string
	numbers      *message.Printer
	money        *currency.Formatter
	monthNames   []string
	weekdayNames []string
}

func newFormatter(documentLanguage api.Language, currencyCode string) formatter {
	format := formatter{
		language:     documentLanguage,
		currencyCode: currencyCode,
		numbers:      message.NewPrinter(language.Make(string(documentLanguage))),
		money:        currency.NewFormatter(currency.NewLocale(string(documentLanguage))),
	}
	// Documents name the currency once, by its code, since a symbol such as $ is ambiguous.
	format.money.CurrencyDisplay = currency.DisplayNone
	format.monthNames = strings.Fields(format.translate("monthNames", nil))
	format.weekdayNames = strings.Fields(format.translate("weekdayNames", nil))
	return format
}

func (f formatter) translate(messageID string, values i18n.Values) string {
	return i18n.Translate(f.language, "billing."+messageID, values)
}

func (f formatter) formatDate(date calendar.Date) string {
	year, month, day := date.Time().Date()
	return strconv.Itoa(day) + " " + f.monthNames[month-1] + " " + strconv.Itoa(year)
}

func (f formatter) formatDay(date calendar.Date) string {
	return f.weekdayNames[date.Weekday()-1] + ", " + f.formatDate(date)
}

func (f formatter) formatPeriod(from, to calendar.Date) string {
	if from == to {
		return f.formatDate(from)
	}
	return f.formatDate(from) + " – " + f.formatDate(to)
}

func (f formatter) formatInstant(instant time.Time, zone *time.Location) string {
	return f.formatDate(calendar.DateOf(instant, zone)) + instant.In(zone).Format(", 15:04 (UTC-07:00)")
}

func (f formatter) formatHours(amount hours.Amount) string {
	return f.numbers.Sprintf("%.2f", amount.Float())
}

// formatMoney formats a stored rate or amount.
func (f formatter) formatMoney(number *string) string {
	if number == nil {
		return noValue
	}
	amount, err := currency.NewAmount(*number, f.currencyCode)
	if err != nil {
		// The currency has left the library's list since the timesheet was created.
		return *number
	}
	return f.money.Format(amount)
}
