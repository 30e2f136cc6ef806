package demo

import (
	"fmt"
	"hash/crc32"
	"slices"
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/calendar"
)

// incident is an irregularity in last week's Tuesday, so that the inbox shows every warning.
type incident int

const (
	noIncident incident = iota
	outsideLocation
	noLocation
	mockLocation
	clockSkew
	correctedShift
	extraHours
)

var incidents = map[string]incident{
	"sam": outsideLocation, "tomas": noLocation, "kwame": mockLocation, "chloe": clockSkew, "priya": correctedShift, "lukasz": extraHours,
}

// getVariation returns a number below limit that is the same for each person and date.
func getVariation(member person, date calendar.Date, limit int) int {
	return int(crc32.ChecksumIEEE([]byte(member.login+string(date)))) % limit
}

func (s *seeder) isWorkday(member person, date calendar.Date) bool {
	_, isHoliday := firmHolidays[string(date[5:])]
	isShutdown := member.project == automation && date == s.getShutdownDate()
	return member.project != "" && slices.Contains(workPeriods[member.workPeriod].weekdays, date.Weekday()) &&
		!isHoliday && !isShutdown && !s.isOnLeave(member, date)
}

// replayWorkday clocks the person's shift as far as it has happened, and enters a finished one.
// It returns the id of the week's report, or "" when nothing was entered.
func (s *seeder) replayWorkday(member person, date calendar.Date) string {
	period := workPeriods[member.workPeriod]
	endDate := date
	if period.endTime <= period.startTime {
		endDate = date.AddDays(1)
	}
	overtime := []time.Duration{0, 0, 0, 0, 30 * time.Minute, time.Hour}[getVariation(member, date, 6)]
	offset := time.Duration(getVariation(member, date, 11)-7) * time.Minute
	startedAt := date.At(period.startTime, s.zone).Add(offset)
	endedAt := endDate.At(period.endTime, s.zone).Add(offset + overtime)
	breakDuration := time.Duration(period.breakMinutes) * time.Minute

	kind := noIncident
	if date == s.getIncidentDate(member) {
		kind = incidents[member.login]
	}
	shiftID := s.clockShift(member, startedAt, breakDuration, endedAt, kind)
	if endedAt.After(s.realNow) {
		return ""
	}

	workedHours := (endedAt.Sub(startedAt) - breakDuration).Hours()
	if kind == correctedShift {
		s.setClock(endedAt.Add(2 * time.Hour))
		s.post(member.login, "/shift-corrections", object{
			"id": uuid.New(), "shiftId": shiftID, "projectId": s.ids[member.project], "startedAt": startedAt,
			"endedAt": endedAt.Add(time.Hour), "breakMinutes": period.breakMinutes, "reason": "Called back for the handover after clocking out.",
		})
		workedHours++
	}
	if kind == extraHours || kind == outsideLocation {
		workedHours += 2
	}
	if member.login == consultant && date.Weekday() == 4 {
		s.enterHours(member, internal, date, 1.5)
		workedHours -= 1.5
	}
	return s.enterHours(member, member.project, date, workedHours)
}

// getIncidentDate returns the person's first workday from last week's Tuesday on.
func (s *seeder) getIncidentDate(member person) calendar.Date {
	date := s.today.WeekStart().AddDays(-6)
	for !s.isWorkday(member, date) {
		date = date.AddDays(1)
	}
	return date
}

func (s *seeder) clockShift(member person, startedAt time.Time, breakDuration time.Duration, endedAt time.Time, kind incident) uuid.UUID {
	shiftID := uuid.New()
	breakStartedAt := startedAt.Add(4 * time.Hour)
	location := sites[member.project]
	var events []object
	for index, at := range []time.Time{startedAt, breakStartedAt, breakStartedAt.Add(breakDuration), endedAt} {
		if at.After(s.realNow) {
			break
		}
		event := object{"id": uuid.New(), "type": []string{"in", "break_start", "break_end", "out"}[index], "at": at}
		if index == 0 {
			event["id"], event["projectId"] = shiftID, s.ids[member.project]
		} else {
			event["shiftId"] = shiftID
		}
		if kind != noLocation {
			event["latitude"], event["longitude"], event["mockLocation"] = location.latitude+0.0004, location.longitude, kind == mockLocation
		}
		if kind == outsideLocation && index == 0 {
			event["latitude"] = location.latitude + 0.011
		}
		events = append(events, event)
	}
	if len(events) == 0 {
		return shiftID
	}

	s.setClock(endedAt)
	sentAt := s.simulatedNow
	if kind == clockSkew {
		sentAt = sentAt.Add(12 * time.Minute)
	}
	results, _ := s.post(member.login, "/clock-events", object{"sentAt": sentAt, "events": events})["results"].([]any)
	for _, result := range results {
		if fields, _ := result.(object); fields["status"] != "created" {
			check(fmt.Errorf("a clock event of %s at %s was answered with %v", member.login, startedAt, result))
		}
	}
	return shiftID
}

func (s *seeder) enterHours(member person, projectCode string, date calendar.Date, hours float64) string {
	descriptions := findProject(projectCode).descriptions
	entry := s.post(member.login, "/time-entries", object{
		"id": uuid.New(), "projectId": s.ids[projectCode], "workDate": date, "hours": hours,
		"description": descriptions[getVariation(member, date, len(descriptions))], "billable": projectCode != internal,
	})
	return fmt.Sprint(entry["reportId"])
}

// keepConsultantClockedIn starts a shift outside working hours too, so that the main demo login
// shows a running timer whenever the firm is seeded.
func (s *seeder) keepConsultantClockedIn(member person) {
	hasScheduledShiftBegun := s.isWorkday(member, s.today) && s.realNow.After(s.today.At("07:50", s.zone))
	if hasScheduledShiftBegun {
		return
	}
	startedAt := s.realNow.Add(-5*time.Hour - 47*time.Minute)
	if midnight := s.today.At("00:00", s.zone); startedAt.Before(midnight) {
		startedAt = midnight
	}
	s.clockShift(member, startedAt, 30*time.Minute, startedAt.Add(9*time.Hour), noIncident)
}
