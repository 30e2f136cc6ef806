package holidayimport

import (
	"context"
	"slices"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/upload"
)

// ListHolidayCalendars returns the offered countries and regions.
func (h *Handler) ListHolidayCalendars(context.Context, api.ListHolidayCalendarsRequestObject) (api.ListHolidayCalendarsResponseObject, error) {
	return api.ListHolidayCalendars200JSONResponse{Calendars: pagination.MapRows(publicCalendars, func(offered publicCalendar) api.HolidayCalendar {
		return api.HolidayCalendar{Code: offered.code, Country: offered.code[:2], Region: offered.region}
	})}, nil
}

// ListPublicHolidays proposes one year of a country's or region's public holidays.
func (h *Handler) ListPublicHolidays(_ context.Context, request api.ListPublicHolidaysRequestObject) (api.ListPublicHolidaysResponseObject, error) {
	params := request.Params
	index := slices.IndexFunc(publicCalendars, func(offered publicCalendar) bool { return offered.code == params.Calendar })
	if index < 0 {
		return nil, problem.InvalidField("calendar", "invalid_value", "calendar %q is not a code of GET /holiday-calendars", params.Calendar)
	}
	holidays := publicCalendars[index].listHolidays(params.Year)
	return api.ListPublicHolidays200JSONResponse{ProposedHolidaysJSONResponse: api.ProposedHolidaysJSONResponse{Holidays: holidays}}, nil
}

// PreviewHolidayFile proposes the days that an uploaded iCalendar file has in one year.
func (h *Handler) PreviewHolidayFile(ctx context.Context, request api.PreviewHolidayFileRequestObject) (api.PreviewHolidayFileResponseObject, error) {
	file, err := upload.ReadFile(request.Body)
	if err != nil {
		return nil, err
	}
	holidays, err := readCalendarFile(ctx, file.Content, request.Params.Year, access.GetCaller(ctx).FirmZone)
	return api.PreviewHolidayFile200JSONResponse{ProposedHolidaysJSONResponse: api.ProposedHolidaysJSONResponse{Holidays: holidays}}, err
}
