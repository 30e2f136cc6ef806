package demo

import (
	"math"
	"net/http"
)

type project struct {
	code string
	name string
	// usageShare is the share of the budget that is approved today, or 0 for no budget.
	usageShare   float64
	descriptions []string
}

var projects = []project{
	{compressor, "Compressor retrofit", 0.85, []string{
		"Loop checks on train B and punch list with the client's inspector.", "Shutdown support and valve stroke tests.",
		"Updated the as-built drawings.", "Calibrated the vibration probes.", "Site walkdown for the line 14 tie-in.",
	}},
	{substation, "Harbour substation", 0.42, []string{
		"Secondary injection tests on the feeder relays.", "Cable terminations in bay 3.", "Reviewed the protection settings.",
		"Switching programme for the night outage.",
	}},
	{automation, "Line 3 automation", 1.06, []string{
		"Commissioned the welding cell interlocks.", "Cycle time tuning at station 40.", "Safety PLC validation with the line lead.",
	}},
	{migration, "SCADA migration", 0.63, []string{
		"Migrated the historian tags of pump station 7.", "Factory acceptance test of the alarm server.",
		"Cutover rehearsal with the control room.",
	}},
	{internal, "Training and administration", 0, []string{"Confined-space refresher.", "Onboarding and contract paperwork.", "Team planning."}},
}

func findProject(code string) project {
	for _, candidate := range projects {
		if candidate.code == code {
			return candidate
		}
	}
	panic("demo project " + code + " does not exist")
}

func (s *seeder) createProjects() {
	for _, current := range projects {
		location := sites[current.code]
		body := object{
			"code": current.code, "name": current.name, "clientCompanyId": s.ids[location.client],
			"workLocationId": s.ids[location.name], "startDate": s.firstDate, "status": "active",
		}
		if current.code != internal {
			body["endDate"], body["purchaseOrderNumber"] = s.today.WeekStart().AddDays(20*7+4), "PO-45"+current.code[3:]
		}
		s.ids[current.code] = s.create(manager, "/projects", body)
	}
	s.create(manager, "/projects", object{
		"code": "NE-231", "name": "Flare system study", "clientCompanyId": s.ids[sites[compressor].client],
		"startDate": s.today.WeekStart().AddDays(28), "budgetHours": 400, "status": "planned",
	})

	for _, member := range people {
		if member.project != "" {
			s.assign(member, member.project, member.hourlyRate)
		}
		if member.login == consultant {
			s.assign(member, internal, "")
		}
	}
}

func (s *seeder) assign(member person, projectCode, hourlyRate string) {
	body := object{
		"projectId": s.ids[projectCode], "employeeId": s.ids[member.login], "startDate": s.firstDate,
		"role": member.jobTitle, "workPeriodId": s.ids[member.workPeriod],
	}
	if hourlyRate != "" {
		body["hourlyRate"] = hourlyRate
	}
	s.create(manager, "/assignments", body)
}

// setBudgets derives each budget from the approved hours, so that every usage level appears.
func (s *seeder) setBudgets() {
	for _, current := range projects {
		if current.usageShare == 0 {
			continue
		}
		path := "/projects/" + s.ids[current.code]
		usedHours, _ := s.send(manager, http.MethodGet, path+"/performance", nil)["usedHours"].(float64)
		s.send(manager, http.MethodPatch, path, object{"budgetHours": math.Round(usedHours/current.usageShare/10) * 10})
	}
}
