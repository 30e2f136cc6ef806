package demo

import (
	"slices"
	"time"

	"sitehour/server/internal/calendar"
)

// What became of last week's reports. The others are waiting for a decision.
var (
	lastWeekUnsubmitted = []string{"ravi", "noah"}
	lastWeekApproved    = []string{owner, manager, hr, "linh", "ingrid"}
)

func (s *seeder) replayWeeks() {
	for weekStart := s.firstDate; weekStart <= s.today; weekStart = weekStart.AddDays(7) {
		for _, member := range people {
			s.replayWeek(member, weekStart)
		}
	}
	s.keepConsultantClockedIn(people[slices.IndexFunc(people, func(member person) bool { return member.login == consultant })])
}

func (s *seeder) replayWeek(member person, weekStart calendar.Date) {
	var reportID string
	for date := weekStart; date <= min(weekStart.WeekEnd(), s.today); date = date.AddDays(1) {
		if s.isWorkday(member, date) {
			reportID = s.replayWorkday(member, date)
		}
	}
	isLastWeek := weekStart == s.today.WeekStart().AddDays(-7)
	if reportID == "" || weekStart == s.today.WeekStart() || (isLastWeek && slices.Contains(lastWeekUnsubmitted, member.login)) {
		return
	}

	submittedAt := weekStart.AddDays(4).At("18:10", s.zone)
	if member.workPeriod == nightShift {
		submittedAt = weekStart.AddDays(5).At("07:10", s.zone)
	}
	s.setClock(submittedAt.Add(time.Duration(getVariation(member, weekStart, 45)) * time.Minute))
	path := "/time-reports/" + reportID
	version := s.post(member.login, path+"/submit", nil)["version"]

	decider := member.approver
	if member.login == owner {
		decider = manager
	}
	s.setClock(weekStart.AddDays(7).At("09:15", s.zone))
	switch {
	case isLastWeek && member.login == consultant:
		s.post(decider, path+"/reject", object{"version": version, "comment": "Wednesday's 2 h of training belong on INT-01."})
	case !isLastWeek || slices.Contains(lastWeekApproved, member.login):
		s.post(decider, path+"/approve", object{"version": version})
	}
}
