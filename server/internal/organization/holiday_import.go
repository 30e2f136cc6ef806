package organization

import (
	"context"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
)

// ImportHolidays adds the dates that are not yet holidays at the location or in the whole firm.
func (h *Handler) ImportHolidays(ctx context.Context, request api.ImportHolidaysRequestObject) (api.ImportHolidaysResponseObject, error) {
	locationID := optional.ToPointer(request.Body.WorkLocationID)
	var createdCount int64
	err := h.writeResource(ctx, holidays, func(tx *gorm.DB, caller *access.Caller) error {
		if locationID != nil {
			if _, err := lockRow[model.WorkLocation](tx, caller, workLocations, *locationID); err != nil {
				return err
			}
		}
		var firmDates []calendar.Date
		err := tx.Model(&model.Holiday{}).Where("firm_id = ? AND work_location_id IS NULL", caller.FirmID).Pluck("date", &firmDates).Error
		if err != nil {
			return err
		}
		var rows []model.Holiday
		for _, item := range request.Body.Holidays {
			if !slices.Contains(firmDates, item.Date) {
				rows = append(rows, model.Holiday{ID: model.NewID(), FirmID: caller.FirmID, Date: item.Date, Name: item.Name, WorkLocationID: locationID})
			}
		}
		if len(rows) == 0 {
			return nil
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&rows)
		createdCount = result.RowsAffected
		return result.Error
	})
	return api.ImportHolidays200JSONResponse{CreatedCount: int(createdCount)}, err
}
