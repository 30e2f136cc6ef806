package billing

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

// numberColumn is model.ClientTimesheet.GetNumber in SQL.
const numberColumn = "'TS-' || lpad(sequence_number::text, greatest(4, length(sequence_number::text)), '0')"

type lineRow struct {
	Position                       int32
	EntryID, EmployeeID, ProjectID uuid.UUID
	EmployeeName, ProjectCode      string
	WorkDate                       calendar.Date
	Description                    string
	Hours                          hours.Amount
	HourlyRate, Amount             *string
}

var (
	timesheetOrder = pagination.Order[model.ClientTimesheet]{
		Columns:    []string{"sequence_number::bigint"},
		Descending: true,
		GetKey:     func(row *model.ClientTimesheet) []any { return []any{&row.SequenceNumber} },
	}
	lineOrder = pagination.Order[lineRow]{
		Columns: []string{"position"},
		GetKey:  func(row *lineRow) []any { return []any{&row.Position} },
	}
)

// ListClientTimesheets returns a page of the firm's timesheets, the newest first.
func (h *Handler) ListClientTimesheets(ctx context.Context, request api.ListClientTimesheetsRequestObject) (api.ListClientTimesheetsResponseObject, error) {
	filter := request.Params
	query := h.DB.WithContext(ctx).Where("firm_id = ?", access.GetCaller(ctx).FirmID).Scopes(
		database.WhereSet("client_company_id = ?", filter.ClientCompanyID),
		database.WhereSet("id IN (SELECT timesheet_id FROM client_timesheet_projects WHERE project_id = ?)", filter.ProjectID),
		database.WhereSet("status = ?", filter.Status),
		database.WhereSet("to_date >= ?", filter.From),
		database.WhereSet("from_date <= ?", filter.To),
		database.Search(filter.Search, numberColumn, "client_name"),
	)
	page, err := pagination.Fetch(query, timesheetOrder, filter.Limit, filter.Cursor)
	return api.ListClientTimesheets200JSONResponse{Items: pagination.MapRows(page.Rows, convertSummary), NextCursor: page.NextCursor}, err
}

// GetClientTimesheet returns a timesheet with its summary and history.
func (h *Handler) GetClientTimesheet(ctx context.Context, request api.GetClientTimesheetRequestObject) (api.GetClientTimesheetResponseObject, error) {
	db := h.DB.WithContext(ctx)
	timesheet, err := findTimesheet(db, access.GetCaller(ctx).FirmID, request.ID)
	if err != nil {
		return nil, err
	}
	response, err := loadResponse(db, timesheet)
	return api.GetClientTimesheet200JSONResponse{ClientTimesheetJSONResponse: response}, err
}

// ListClientTimesheetLines returns a page of a timesheet's lines.
func (h *Handler) ListClientTimesheetLines(ctx context.Context, request api.ListClientTimesheetLinesRequestObject) (api.ListClientTimesheetLinesResponseObject, error) {
	db := h.DB.WithContext(ctx)
	if _, err := findTimesheet(db, access.GetCaller(ctx).FirmID, request.ID); err != nil {
		return nil, err
	}
	query := queryLines(db, request.ID).
		Joins("JOIN client_timesheet_projects project USING (timesheet_id, project_id)").
		Joins("JOIN employees employee ON employee.id = employee_id").
		Select("client_timesheet_lines.*, employee.full_name AS employee_name, project.code AS project_code")
	page, err := pagination.Fetch(query, lineOrder, request.Params.Limit, request.Params.Cursor)
	items := pagination.MapRows(page.Rows, func(row lineRow) api.ClientTimesheetLine {
		return api.ClientTimesheetLine{
			EntryID: row.EntryID, WorkDate: row.WorkDate, EmployeeID: row.EmployeeID, EmployeeName: row.EmployeeName,
			ProjectID: row.ProjectID, ProjectCode: row.ProjectCode, Description: row.Description, Hours: row.Hours,
			HourlyRate: row.HourlyRate, Amount: row.Amount,
		}
	})
	return api.ListClientTimesheetLines200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func loadResponse(db *gorm.DB, timesheet model.ClientTimesheet) (api.ClientTimesheetJSONResponse, error) {
	loaded, contentsErr := loadContents(db, timesheet)
	response := convertContents(loaded)
	contactsErr := db.Raw(`
		SELECT DISTINCT ON (contact_email) contact_email AS email, delivery, includes_amounts, expires_at
		FROM sign_off_links WHERE timesheet_id = ? ORDER BY contact_email, id DESC`, timesheet.ID).Scan(&response.Contacts).Error
	suggestionsErr := db.Raw(`
		SELECT DISTINCT contact_email FROM sign_off_links WHERE delivery <> 'failed' AND timesheet_id = (
			SELECT timesheet.id FROM sign_off_links link JOIN client_timesheets timesheet ON timesheet.id = link.timesheet_id
			WHERE timesheet.firm_id = ? AND timesheet.client_company_id = ? ORDER BY link.id DESC LIMIT 1)
		ORDER BY contact_email LIMIT 10`, timesheet.FirmID, timesheet.ClientCompanyID).Scan(&response.SuggestedEmails).Error
	return response, errors.Join(contentsErr, contactsErr, suggestionsErr)
}
