package organization

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
)

var holidays = resource{
	name:  "holiday",
	table: "holidays",
	ownCondition: `(holidays.work_location_id IS NULL
		OR holidays.work_location_id IN (SELECT work_location_id FROM ` + assignedProjects + "))",
	topics: []string{"holidays"},
}

type holidayRow struct {
	model.Holiday
	WorkLocationName *string
}

var holidayOrder = pagination.Order[holidayRow]{
	Columns: []string{"holidays.date", "holidays.id"},
	GetKey:  func(row *holidayRow) []any { return []any{&row.Date, &row.ID} },
}

// ListHolidays returns a page of the holidays that the caller may read.
func (h *Handler) ListHolidays(ctx context.Context, request api.ListHolidaysRequestObject) (api.ListHolidaysResponseObject, error) {
	params := request.Params
	query := queryHolidays(h.DB.WithContext(ctx), access.GetCaller(ctx)).Scopes(
		database.Search(params.Search, "holidays.name", "location.name"),
		database.WhereSet("lower(holidays.name) = lower(?)", params.Name),
		database.WhereSet("holidays.date = ?", params.Date),
		database.WhereSet("holidays.date >= ?", params.From),
		database.WhereSet("holidays.date <= ?", params.To),
		database.WhereSet("holidays.work_location_id = ?", params.WorkLocationID))
	page, err := pagination.Fetch(query, holidayOrder, params.Limit, params.Cursor)
	return api.ListHolidays200JSONResponse{Items: pagination.MapRows(page.Rows, convertHoliday), NextCursor: page.NextCursor}, err
}

// GetHoliday returns one holiday.
func (h *Handler) GetHoliday(ctx context.Context, request api.GetHolidayRequestObject) (api.GetHolidayResponseObject, error) {
	holiday, err := loadHoliday(h.DB.WithContext(ctx), access.GetCaller(ctx), request.ID)
	return api.GetHoliday200JSONResponse(holiday), err
}

// CreateHoliday adds a holiday.
func (h *Handler) CreateHoliday(ctx context.Context, request api.CreateHolidayRequestObject) (api.CreateHolidayResponseObject, error) {
	var created api.Holiday
	err := h.writeResource(ctx, holidays, func(tx *gorm.DB, caller *access.Caller) (err error) {
		holiday := model.Holiday{
			ID: model.NewID(), FirmID: caller.FirmID, Date: request.Body.Date, Name: request.Body.Name,
			WorkLocationID: optional.ToPointer(request.Body.WorkLocationID),
		}
		if err := tx.Create(&holiday).Error; err != nil {
			return mapHolidayError(err, holiday)
		}
		created, err = loadHoliday(tx, caller, holiday.ID)
		return err
	})
	return api.CreateHoliday201JSONResponse(created), err
}

// UpdateHoliday changes a holiday.
func (h *Handler) UpdateHoliday(ctx context.Context, request api.UpdateHolidayRequestObject) (api.UpdateHolidayResponseObject, error) {
	var updated api.Holiday
	err := h.writeResource(ctx, holidays, func(tx *gorm.DB, caller *access.Caller) error {
		holiday, err := lockRow[model.Holiday](tx, caller, holidays, request.ID)
		if err != nil {
			return err
		}
		optional.Apply(&holiday.Date, request.Body.Date)
		optional.Apply(&holiday.Name, request.Body.Name)
		optional.ApplyNullable(&holiday.WorkLocationID, request.Body.WorkLocationID)
		if err := updateRow(tx, &holiday); err != nil {
			return mapHolidayError(err, holiday)
		}
		updated, err = loadHoliday(tx, caller, holiday.ID)
		return err
	})
	return api.UpdateHoliday200JSONResponse(updated), err
}

// DeleteHoliday deletes a holiday.
func (h *Handler) DeleteHoliday(ctx context.Context, request api.DeleteHolidayRequestObject) (api.DeleteHolidayResponseObject, error) {
	return api.DeleteHoliday204Response{}, h.deleteUnused(ctx, holidays, &model.Holiday{}, request.ID)
}

func mapHolidayError(err error, holiday model.Holiday) error {
	return database.MapConstraint(err, map[string]error{
		"holidays_work_location_fkey": problem.NotFound(workLocations.name, holiday.WorkLocationID),
		"holidays_date_key":           problem.Conflict("holiday_exists", "date %s is already a holiday there", holiday.Date).WithField("date"),
	})
}

func queryHolidays(db *gorm.DB, caller *access.Caller) *gorm.DB {
	return holidays.queryReadable(db, caller).
		Select("holidays.*, location.name AS work_location_name").
		Joins("LEFT JOIN work_locations location ON location.id = holidays.work_location_id")
}

func loadHoliday(db *gorm.DB, caller *access.Caller, id uuid.UUID) (api.Holiday, error) {
	row, err := findRow[holidayRow](queryHolidays(db, caller), holidays, id)
	return convertHoliday(row), err
}

func convertHoliday(row holidayRow) api.Holiday {
	return api.Holiday{
		ID: row.ID, FirmID: row.FirmID, Date: row.Date, Name: row.Name,
		WorkLocationID: row.WorkLocationID, WorkLocationName: row.WorkLocationName,
	}
}
