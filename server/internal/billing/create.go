package billing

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

// maxLineCount bounds the time and memory of an export.
const maxLineCount = 100_000

// CreateClientTimesheet stores a snapshot of the selected entries and their rates under the firm's next number.
func (h *Handler) CreateClientTimesheet(ctx context.Context, request api.CreateClientTimesheetRequestObject) (api.CreateClientTimesheetResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	selected := selection{
		FirmID: caller.FirmID, ClientCompanyID: body.ClientCompanyID, ProjectID: optional.ToPointer(body.ProjectID), From: body.From, To: body.To,
	}
	var response api.CreateClientTimesheet201JSONResponse
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		timesheet, err := insertTimesheet(tx, selected)
		if err != nil {
			return err
		}
		if err := copyLines(tx, &timesheet, selected); err != nil {
			return err
		}
		if err := checkTextSize(tx, timesheet); err != nil {
			return err
		}
		event := model.ClientTimesheetEvent{Status: api.ClientTimesheetStatusDraft, EmployeeID: &caller.EmployeeID}
		if err := changeStatus(tx, &timesheet, event); err != nil {
			return err
		}
		response.ClientTimesheetJSONResponse, err = loadResponse(tx, timesheet)
		return err
	})
	return response, err
}

// insertTimesheet locks the firm's row until the transaction ends, so that numbers have no gap and
// a concurrent request sees which entries this one took.
func insertTimesheet(tx *gorm.DB, selected selection) (model.ClientTimesheet, error) {
	client, err := selected.validate(tx)
	if err != nil {
		return model.ClientTimesheet{}, err
	}
	var firm model.Firm
	if err := tx.Clauses(database.ForUpdate).Where("id = ?", selected.FirmID).Take(&firm).Error; err != nil {
		return model.ClientTimesheet{}, err
	}
	timesheet := model.ClientTimesheet{
		ID: model.NewID(), FirmID: firm.ID, ClientCompanyID: client.ID, ProjectID: selected.ProjectID,
		FromDate: selected.From, ToDate: selected.To, Status: api.ClientTimesheetStatusDraft,
		FirmName: firm.Name, ClientName: client.Name, ClientTaxID: client.TaxID, Currency: firm.Currency, TotalAmount: "0",
	}
	err = tx.Raw("SELECT coalesce(max(sequence_number), 0) + 1 FROM client_timesheets WHERE firm_id = ?", firm.ID).
		Scan(&timesheet.SequenceNumber).Error
	if err != nil {
		return timesheet, err
	}
	return timesheet, tx.Create(&timesheet).Error
}

// copyLines copies the selected entries and their projects, claims the entries and sets the totals.
func copyLines(tx *gorm.DB, timesheet *model.ClientTimesheet, selected selection) error {
	lines := queryUnbilledLines(tx, selected.FirmID, timesheet.Currency).Scopes(selected.restrict).Limit(maxLineCount + 1)
	insertion := tx.Exec(`
		INSERT INTO client_timesheet_lines
			(timesheet_id, position, entry_id, employee_id, project_id, work_date, hours, description, hourly_rate, amount)
		SELECT ?, row_number() OVER (ORDER BY work_date, employee.sort_name, employee.id, line.created_at, entry_id),
			entry_id, employee_id, project_id, work_date, hours, description, hourly_rate, amount
		FROM (?) line JOIN employees employee ON employee.id = line.employee_id`, timesheet.ID, lines)
	switch {
	case insertion.Error != nil:
		return insertion.Error
	case insertion.RowsAffected == 0:
		return problem.Conflict("timesheet_no_hours", "client company %s has no approved billable hours from %s to %s that are on no timesheet",
			selected.ClientCompanyID, selected.From, selected.To)
	case insertion.RowsAffected > maxLineCount:
		return problem.Unprocessable("timesheet_too_many_lines", "from %s to %s selects more than %d entries",
			selected.From, selected.To, maxLineCount).WithField("to")
	}

	return tx.Raw(`
		WITH line AS (
			SELECT entry_id, project_id, hours, amount FROM client_timesheet_lines WHERE timesheet_id = @id
		), claimed_entries AS (
			UPDATE time_entries SET client_timesheet_id = @id WHERE id = ANY (ARRAY(SELECT entry_id FROM line))
		), copied_projects AS (
			INSERT INTO client_timesheet_projects (timesheet_id, project_id, code, name, purchase_order_number)
			SELECT @id, id, code, name, purchase_order_number FROM projects WHERE id IN (SELECT project_id FROM line)
		)
		UPDATE client_timesheets
		SET (line_count, total_hours, unrated_hours, total_amount) = (SELECT `+buildTotalColumns(timesheet.Currency)+` FROM line)
		WHERE id = @id RETURNING *`, map[string]any{"id": timesheet.ID}).Scan(timesheet).Error
}
