package contracttest_test

import (
	"testing"

	"github.com/google/uuid"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

// organizationResource describes one of the four resources that share their policies.
type organizationResource struct {
	singular, plural, path, listQuery string
	getBody                           func(firm *servertest.Firm) servertest.JSON
	// getUsedID returns a row that every person's assignment uses.
	getUsedID func(firm *servertest.Firm) uuid.UUID
}

func (r organizationResource) registerCRUDCases() {
	onlyHR := []role{hr}
	registerCases(map[string]operationCase{
		"list" + r.plural: {Allowed: everyEmployee, Build: get(r.path + "?limit=10&search=a" + r.listQuery)},
		"create" + r.singular: {Allowed: onlyHR, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{r.path, r.getBody(firm)}
		}},
		"get" + r.singular: {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: r.path + "/" + r.getUsedID(firm).String()}
		}},
		"update" + r.singular: {Allowed: onlyHR, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{r.path + "/" + r.getUsedID(firm).String(), r.getBody(firm)}
		}},
		"delete" + r.singular: {Allowed: onlyHR, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: firm.HR.Create(r.path, r.getBody(firm))}
		}},
	})
}

func init() {
	organizationResource{
		singular: "ClientCompany", plural: "ClientCompanies", path: "/client-companies", listQuery: "&active=true",
		getUsedID: func(firm *servertest.Firm) uuid.UUID { return firm.ClientCompany.ID },
		getBody: func(*servertest.Firm) servertest.JSON {
			return servertest.JSON{"name": "Halden Steel", "taxId": "DE123456789", "notes": "Gate 4", "active": true}
		},
	}.registerCRUDCases()
	organizationResource{
		singular: "WorkLocation", plural: "WorkLocations", path: "/work-locations",
		getUsedID: func(firm *servertest.Firm) uuid.UUID { return firm.WorkLocation.ID },
		getBody: func(firm *servertest.Firm) servertest.JSON {
			return servertest.JSON{
				"clientCompanyId": firm.ClientCompany.ID, "name": "North terminal",
				"latitude": 53.55, "longitude": 9.99, "radiusM": 500, "timeZone": "Europe/Lisbon",
			}
		},
	}.registerCRUDCases()
	organizationResource{
		singular: "WorkPeriod", plural: "WorkPeriods", path: "/work-periods",
		getUsedID: func(firm *servertest.Firm) uuid.UUID { return firm.WorkPeriod.ID },
		getBody: func(*servertest.Firm) servertest.JSON {
			return servertest.JSON{
				"name": "Night shift", "weekdays": []int{1, 2, 3}, "startTime": "22:00", "endTime": "06:00",
				"breakMinutes": 30, "dailyTargetHours": 7.5,
			}
		},
	}.registerCRUDCases()
	organizationResource{
		singular: "Holiday", plural: "Holidays", path: "/holidays", listQuery: "&from=2027-01-01&to=2027-12-31",
		getUsedID: func(firm *servertest.Firm) uuid.UUID {
			holiday := model.Holiday{ID: uuid.New(), FirmID: firm.ID, Date: "2027-01-01", Name: "New Year"}
			firm.Server.Insert(&holiday)
			return holiday.ID
		},
		getBody: func(firm *servertest.Firm) servertest.JSON {
			return servertest.JSON{"date": "2027-05-01", "name": "Labour Day", "workLocationId": firm.WorkLocation.ID}
		},
	}.registerCRUDCases()

	registerCases(map[string]operationCase{
		"getAdminSummary":      {Allowed: []role{hr}, Build: get("/admin-summary")},
		"listHolidayCalendars": {Allowed: []role{hr}, Build: get("/holiday-calendars")},
		"listPublicHolidays":   {Allowed: []role{hr}, Build: get("/public-holidays?calendar=DE&year=2027")},
		"previewHolidayFile": {Allowed: []role{hr}, Build: func(*testing.T, *servertest.Firm) request {
			content := "BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:20270501\nEND:VEVENT\nEND:VCALENDAR\n"
			return request{"/holiday-previews?year=2027", servertest.NewUpload("holidays.ics", []byte(content), nil)}
		}},
		"importHolidays": {Allowed: []role{hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/holiday-imports", servertest.JSON{
				"workLocationId": firm.WorkLocation.ID, "holidays": []servertest.JSON{{"date": "2027-05-01", "name": "Labour Day"}},
			}}
		}},
		"updateFirm": {Allowed: []role{hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/firms/" + firm.ID.String(), servertest.JSON{"name": "Meridian", "timeZone": "UTC", "currency": "BRL"}}
		}},
	})
}
