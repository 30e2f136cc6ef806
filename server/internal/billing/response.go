package billing

import (
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

func convertSummary(t model.ClientTimesheet) api.ClientTimesheetSummary {
	return api.ClientTimesheetSummary{
		ID: t.ID, Number: t.GetNumber(), ClientCompanyID: t.ClientCompanyID, ClientName: t.ClientName,
		ProjectID: t.ProjectID, From: t.FromDate, To: t.ToDate, Status: t.Status, Currency: t.Currency,
		LineCount: t.LineCount, TotalHours: t.TotalHours, UnratedHours: t.UnratedHours, TotalAmount: t.TotalAmount, CreatedAt: t.CreatedAt,
	}
}

func convertContents(c contents) api.ClientTimesheetJSONResponse {
	return api.ClientTimesheetJSONResponse{
		ID: c.ID, Number: c.GetNumber(), ClientCompanyID: c.ClientCompanyID, ClientName: c.ClientName,
		ProjectID: c.ProjectID, From: c.FromDate, To: c.ToDate, Status: c.Status, Currency: c.Currency,
		LineCount: c.LineCount, TotalHours: c.TotalHours, UnratedHours: c.UnratedHours, TotalAmount: c.TotalAmount, CreatedAt: c.CreatedAt,
		Projects:        pagination.MapRows(c.Projects, convertProject),
		People:          pagination.MapRows(c.People, convertPerson),
		Events:          pagination.MapRows(c.Events, convertEvent),
		Contacts:        []api.SignOffContact{},
		SuggestedEmails: []string{},
	}
}

func convertProject(project model.ClientTimesheetProject) api.ClientTimesheetProject {
	return api.ClientTimesheetProject{
		ProjectID: project.ProjectID, Code: project.Code, Name: project.Name,
		PurchaseOrderNumber: project.PurchaseOrderNumber,
	}
}

func convertPerson(person personTotal) api.ClientTimesheetPerson {
	return api.ClientTimesheetPerson{
		EmployeeID: person.EmployeeID, EmployeeName: person.EmployeeName, Hours: person.Hours,
		HourlyRate: person.HourlyRate, Amount: person.Amount,
	}
}

func convertEvent(event eventRow) api.ClientTimesheetEvent {
	return api.ClientTimesheetEvent{
		ID: event.ID, Status: event.Status, CreatedAt: event.CreatedAt, ActorName: event.ActorName,
		ContactEmail: event.ContactEmail, Comment: event.Comment,
	}
}
