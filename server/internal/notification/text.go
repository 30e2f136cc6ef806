package notification

import (
	"strconv"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/i18n"
)

func translate(language api.Language, key string, values i18n.Values) string {
	return i18n.Translate(language, "notification."+key, values)
}

func (d detail) formatTitle(language api.Language) string {
	return translate(language, string(d.Kind)+".title", nil)
}

func (d detail) formatBody(language api.Language) string {
	values := i18n.Values{}
	if d.SubjectName != nil {
		values["Subject"] = *d.SubjectName
	}
	if d.WeekStart != nil {
		values["Period"] = formatPeriod(language, *d.WeekStart, d.WeekStart.WeekEnd())
	}
	if d.PeriodStart != nil && d.PeriodEnd != nil {
		values["Period"] = formatPeriod(language, *d.PeriodStart, *d.PeriodEnd)
	}
	if d.ReportCount != nil {
		values["Count"] = *d.ReportCount
	}
	// Only the text of a deletion request names nothing of its subject.
	if len(values) == 0 && d.Kind != KindDeletionRequested {
		return translate(language, "deletedSubject", nil)
	}

	if d.ActorName != nil {
		values["Actor"] = *d.ActorName
	} else {
		values["Actor"] = translate(language, "formerEmployee", nil)
	}
	return translate(language, string(d.Kind)+".body", values)
}

// formatPeriod returns, in English, "4 January", "4 – 10 January" or "28 December – 3 January".
func formatPeriod(language api.Language, from, to calendar.Date) string {
	end := formatDayMonth(language, to)
	if from == to {
		return end
	}
	start := strconv.Itoa(from.Time().Day())
	if from.Time().Month() != to.Time().Month() || from.Time().Year() != to.Time().Year() {
		start = formatDayMonth(language, from)
	}
	return translate(language, "range", i18n.Values{"From": start, "To": end})
}

func formatDayMonth(language api.Language, date calendar.Date) string {
	month := translate(language, "months."+date.Time().Month().String(), nil)
	return translate(language, "dayMonth", i18n.Values{"Day": date.Time().Day(), "Month": month})
}
