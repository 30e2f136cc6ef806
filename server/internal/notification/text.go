package notification

import (
	"strconv"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/i18n"
)

func translateMessage(language api.Language, key string, values i18n.Values) string {
	return i18n.Translate(language, "notification."+key, values)
}

func (r notificationRow) formatTitle(language api.Language) string {
	return translateMessage(language, string(r.Kind)+".title", nil)
}

func (r notificationRow) formatBody(language api.Language) string {
	values := i18n.Values{}
	if r.SubjectName != nil {
		values["Subject"] = *r.SubjectName
	}
	if r.WeekStart != nil {
		values["Period"] = formatPeriod(language, *r.WeekStart, r.WeekStart.WeekEnd())
	}
	if r.PeriodStart != nil && r.PeriodEnd != nil {
		values["Period"] = formatPeriod(language, *r.PeriodStart, *r.PeriodEnd)
	}
	if r.ReportCount != nil {
		values["Count"] = *r.ReportCount
	}
	// Only the text of a deletion request names nothing of its subject.
	if len(values) == 0 && r.Kind != KindDeletionRequested {
		return translateMessage(language, "deletedSubject", nil)
	}

	if r.ActorName != nil {
		values["Actor"] = *r.ActorName
	} else {
		values["Actor"] = translateMessage(language, "formerEmployee", nil)
	}
	return translateMessage(language, string(r.Kind)+".body", values)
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
	return translateMessage(language, "range", i18n.Values{"From": start, "To": end})
}

func formatDayMonth(language api.Language, date calendar.Date) string {
	month := translateMessage(language, "months."+date.Time().Month().String(), nil)
	return translateMessage(language, "dayMonth", i18n.Values{"Day": date.Time().Day(), "Month": month})
}
