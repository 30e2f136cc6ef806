package billing

import (
	"context"
	"errors"

	"github.com/bojanz/currency"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

// PreviewClientTimesheet returns what a timesheet would hold, and the hours that it would miss.
func (h *Handler) PreviewClientTimesheet(ctx context.Context, request api.PreviewClientTimesheetRequestObject) (api.PreviewClientTimesheetResponseObject, error) {
	caller, db, params := access.GetCaller(ctx), h.DB.WithContext(ctx), request.Params
	selected := selection{FirmID: caller.FirmID, ClientCompanyID: params.ClientCompanyID, ProjectID: params.ProjectID, From: params.From, To: params.To}
	if _, err := selected.validate(db); err != nil {
		return nil, err
	}
	preview, err := loadPreview(db, selected, caller.FirmCurrency)
	return api.PreviewClientTimesheet200JSONResponse(preview), err
}

func loadPreview(db *gorm.DB, selected selection, currencyCode string) (api.ClientTimesheetPreview, error) {
	preview := api.ClientTimesheetPreview{Currency: currencyCode, Unapproved: []api.UnapprovedHours{}, MissingRates: []api.MissingRate{}}
	lines := queryUnbilledLines(db, selected.FirmID, currencyCode).Scopes(selected.restrict).Session(&gorm.Session{})
	people, err := summarizePeople(db, lines)
	if err != nil {
		return preview, err
	}
	preview.People = pagination.MapRows(people, convertPerson)
	if preview.TotalAmount, err = sumAmounts(people, currencyCode); err != nil {
		return preview, err
	}
	hasMissingRate := false
	for _, person := range people {
		preview.LineCount += person.LineCount
		preview.TotalHours += person.Hours
		hasMissingRate = hasMissingRate || person.HourlyRate == nil
	}
	if hasMissingRate {
		if err := queryMissingRates(db, lines).Scan(&preview.MissingRates).Error; err != nil {
			return preview, err
		}
	}
	billed := queryBillable(db, selected.FirmID).Scopes(selected.restrict).
		Where("entry.client_timesheet_id IS NOT NULL").Select("coalesce(sum(entry.hours), 0)")
	return preview, errors.Join(queryUnapproved(db, selected).Scan(&preview.Unapproved).Error, billed.Scan(&preview.BilledHours).Error)
}

func sumAmounts(people []personTotal, currencyCode string) (string, error) {
	total, err := currency.NewAmountFromInt64(0, currencyCode)
	if err != nil {
		return "", err
	}
	for _, person := range people {
		if person.Amount == nil {
			continue
		}
		amount, err := currency.NewAmount(*person.Amount, currencyCode)
		if err != nil {
			return "", err
		}
		if total, err = total.Add(amount); err != nil {
			return "", err
		}
	}
	return total.Number(), nil
}

func queryMissingRates(db, lines *gorm.DB) *gorm.DB {
	return db.Raw(`
		SELECT employee.id AS employee_id, employee.full_name AS employee_name,
			project.id AS project_id, project.name AS project_name, sum(line.hours) AS hours
		FROM (?) line
		JOIN employees employee ON employee.id = line.employee_id
		JOIN projects project ON project.id = line.project_id
		WHERE line.hourly_rate IS NULL
		GROUP BY employee.id, project.id
		ORDER BY employee.sort_name, employee.id, project.sort_name`, lines)
}

func queryUnapproved(db *gorm.DB, selected selection) *gorm.DB {
	return queryBillable(db, selected.FirmID).Scopes(selected.restrict).
		Joins("JOIN employees employee ON employee.id = entry.employee_id").
		Where("entry.client_timesheet_id IS NULL AND report.status <> ?", model.ReportApproved).
		Select(`employee.id AS employee_id, employee.full_name AS employee_name, report.id AS report_id, report.week_start,
			report.status AS report_status, sum(entry.hours) AS hours`).
		Group("employee.id, report.id").Order("employee.sort_name, employee.id, report.week_start")
}
