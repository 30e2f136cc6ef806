package billing

import (
	"context"

	"github.com/bojanz/currency"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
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
	totals, err := loadPreviewTotals(db, selected, currencyCode)
	if err != nil {
		return api.ClientTimesheetPreview{}, err
	}
	preview := api.ClientTimesheetPreview{
		Currency: currencyCode, People: pagination.MapRows(totals.People, convertPerson), BilledHours: totals.BilledHours,
		Unapproved:   append([]api.UnapprovedHours{}, totals.Unapproved...),
		MissingRates: append([]api.MissingRate{}, totals.MissingRates...),
	}
	for _, person := range totals.People {
		preview.LineCount += person.LineCount
		preview.TotalHours += person.Hours
	}
	preview.TotalAmount, err = sumAmounts(totals.People, currencyCode)
	return preview, err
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
