package organization

import (
	"context"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

var firms = resource{name: "firm", topics: []string{"me", "projects", "assignments"}}

// UpdateFirm changes the settings of the caller's firm.
func (h *Handler) UpdateFirm(ctx context.Context, request api.UpdateFirmRequestObject) (api.UpdateFirmResponseObject, error) {
	body := request.Body
	var firm model.Firm
	err := h.writeResource(ctx, firms, func(tx *gorm.DB, caller *access.Caller) error {
		if request.ID != caller.FirmID {
			return problem.NotFound(firms.name, request.ID)
		}
		if err := tx.Clauses(database.ForUpdate).Where("id = ?", caller.FirmID).Take(&firm).Error; err != nil {
			return err
		}
		if body.Currency != nil && *body.Currency != firm.Currency {
			if err := checkHasNoRates(tx, firm); err != nil {
				return err
			}
		}
		optional.Apply(&firm.Name, body.Name)
		optional.Apply(&firm.TimeZone, body.TimeZone)
		optional.Apply(&firm.Currency, body.Currency)
		return tx.Model(&firm).Select("name", "time_zone", "currency").Updates(&firm).Error
	})
	return api.UpdateFirm200JSONResponse(firm.ToAPI()), err
}

// checkHasNoRates keeps a rate of 90 EUR from becoming one of 90 BRL.
func checkHasNoRates(tx *gorm.DB, firm model.Firm) error {
	var rateCount int64
	err := tx.Model(&model.Assignment{}).Where("firm_id = ? AND hourly_rate IS NOT NULL", firm.ID).Count(&rateCount).Error
	if rateCount > 0 {
		return problem.Conflict("currency_in_use", "currency must stay %s while assignments have hourly rates", firm.Currency).WithField("currency")
	}
	return err
}
