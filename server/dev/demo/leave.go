package demo

import (
	"slices"

	"sitehour/server/internal/calendar"
)

// absence counts its days from this week's Monday.
type absence struct {
	login      string
	kind       string
	firstDay   int
	lastDay    int
	note       string
	isApproved bool
}

var absences = []absence{
	{"oskar", "vacation", -35, -31, "Skiing with the family.", true},
	{"amara", "sick", -13, -12, "", true},
	{consultant, "vacation", -21, -20, "", true},
	{"tomas", "vacation", 0, 1, "", true},
	{"diego", "vacation", 3, 4, "Long weekend.", true},
	{consultant, "vacation", 21, 25, "Booked with the site lead.", false},
	{consultant, "other", 11, 11, "Certification exam.", true},
	{"sam", "other", 9, 9, "Moving house.", false},
	{"fatima", "vacation", 14, 18, "", false},
}

func (s *seeder) isOnLeave(member person, date calendar.Date) bool {
	day := s.today.WeekStart().DaysUntil(date)
	return slices.ContainsFunc(absences, func(leave absence) bool {
		return leave.login == member.login && leave.isApproved && leave.firstDay <= day && day <= leave.lastDay
	})
}

func (s *seeder) requestLeave() {
	for _, leave := range absences {
		startDate := s.today.WeekStart().AddDays(leave.firstDay)
		s.setClock(min(startDate, s.today).AddDays(-4).At("12:20", s.zone))
		body := object{"kind": leave.kind, "startDate": startDate, "endDate": s.today.WeekStart().AddDays(leave.lastDay)}
		if leave.note != "" {
			body["note"] = leave.note
		}
		id := s.create(leave.login, "/leave-requests", body)
		if leave.isApproved {
			s.post(manager, "/leave-requests/"+id+"/approve", nil)
		}
	}
}
