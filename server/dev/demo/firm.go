package demo

import (
	"fmt"
	"net/http"

	"sitehour/server/internal/auth"
	"sitehour/server/internal/calendar"
)

type site struct {
	name      string
	client    string
	latitude  float64
	longitude float64
}

var sites = map[string]site{
	compressor: {"East refinery", "Norvale Energy", 48.7860, 11.4710},
	substation: {"Container terminal", "Halden Ports", 53.5060, 9.9330},
	automation: {"Assembly plant 2", "Kestrel Motors", 48.7010, 9.0010},
	migration:  {"Control centre", "Brightwater Utilities", 50.1110, 8.6820},
	internal:   {"Head office", "Internal", 48.1370, 11.5750},
}

type workPeriod struct {
	weekdays     []int
	startTime    calendar.TimeOfDay
	endTime      calendar.TimeOfDay
	breakMinutes int
	targetHours  float64
}

var workPeriods = map[string]workPeriod{
	dayShift:   {[]int{1, 2, 3, 4, 5}, "08:00", "17:00", 60, 8},
	earlyShift: {[]int{1, 2, 3, 4, 5}, "07:00", "15:30", 30, 8},
	nightShift: {[]int{1, 2, 3, 4, 5}, "22:00", "06:00", 30, 7.5},
}

var firmHolidays = map[string]string{
	"01-01": "New Year's Day", "05-01": "Labour Day", "10-03": "Day of German Unity",
	"12-24": "Christmas Eve", "12-25": "Christmas Day", "12-26": "Boxing Day",
}

func (s *seeder) createFirm() {
	_, err := auth.InviteOwner(s.dependencies.DB, people[0].getEmail())
	check(err)
	s.activateAccount(people[0])
	s.post(owner, "/firms", object{"name": "Meridian Engineering", "timeZone": firmZoneName, "currency": "EUR", "fullName": people[0].fullName})
	s.ids[owner] = fmt.Sprint(s.send(owner, http.MethodGet, "/me", nil)["id"])
}

func (s *seeder) createOrganization() {
	for index, project := range projects {
		location := sites[project.code]
		s.ids[location.client] = s.create(owner, "/client-companies", object{"name": location.client, "taxId": fmt.Sprintf("DE %d", 811204350+index*7919)})
		s.ids[location.name] = s.create(owner, "/work-locations", object{
			"clientCompanyId": s.ids[location.client], "name": location.name, "latitude": location.latitude, "longitude": location.longitude,
		})
	}
	s.create(owner, "/client-companies", object{"name": "Aldmoor Steel", "notes": "Framework contract ended.", "active": false})
	s.create(owner, "/work-locations", object{"clientCompanyId": s.ids["Halden Ports"], "name": "Sines terminal", "timeZone": "Europe/Lisbon"})

	for name, period := range workPeriods {
		s.ids[name] = s.create(owner, "/work-periods", object{
			"name": name, "weekdays": period.weekdays, "startTime": period.startTime, "endTime": period.endTime,
			"breakMinutes": period.breakMinutes, "dailyTargetHours": period.targetHours,
		})
	}

	for year := s.firstDate.Time().Year(); year <= s.today.Time().Year(); year++ {
		for monthAndDay, name := range firmHolidays {
			s.create(owner, "/holidays", object{"date": fmt.Sprintf("%d-%s", year, monthAndDay), "name": name})
		}
	}
	s.create(owner, "/holidays", object{"date": s.getShutdownDate(), "name": "Plant shutdown", "workLocationId": s.ids[sites[automation].name]})
}

// getShutdownDate returns the holiday of the automation project's site, this week's Wednesday.
func (s *seeder) getShutdownDate() calendar.Date {
	return s.today.WeekStart().AddDays(2)
}

func (s *seeder) createEmployees() {
	for index, member := range people {
		body := object{
			"employeeNo": fmt.Sprintf("E-%03d", index+1), "phone": fmt.Sprintf("+1 202 555 01%02d", index),
			"hireDate": s.firstDate.AddDays(-1500 + index*61), "defaultWorkPeriodId": s.ids[member.workPeriod],
		}
		if member.login == owner {
			s.send(owner, http.MethodPatch, "/employees/"+s.ids[owner], body)
			continue
		}
		body["fullName"], body["email"] = member.fullName, member.getEmail()
		body["roles"], body["approverId"] = append([]string{"employee"}, member.roles...), s.ids[member.approver]
		s.ids[member.login] = s.create(owner, "/employees", body)
		s.activateAccount(member)
	}
	s.send(owner, http.MethodPatch, "/employees/"+s.ids[owner], object{"approverId": s.ids[manager]})
}

// inviteNewHires adds people who have not accepted their invite yet.
func (s *seeder) inviteNewHires() {
	for index, member := range []person{{login: "lena", fullName: "Lena Meyer"}, {login: "idris", fullName: "Idris Bello"}} {
		s.create(hr, "/employees", object{
			"fullName": member.fullName, "email": member.getEmail(), "employeeNo": fmt.Sprintf("E-%03d", len(people)+index+1),
			"hireDate": s.today.WeekStart(), "defaultWorkPeriodId": s.ids[dayShift], "approverId": s.ids[manager],
		})
	}
}
