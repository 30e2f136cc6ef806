package payroll

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/workcalendar"
)

type employeeRow struct {
	ID         uuid.UUID
	FullName   string
	SortName   string
	EmployeeNo string
}

var employeeOrder = pagination.Order[employeeRow]{
	Columns: []string{"sort_name", "id"},
	GetKey:  func(row *employeeRow) []any { return []any{&row.SortName, &row.ID} },
}

// ListPayrollRows returns a page of the summary.
func (h *Handler) ListPayrollRows(ctx context.Context, request api.ListPayrollRowsRequestObject) (api.ListPayrollRowsResponseObject, error) {
	firmID, db, params := access.GetCaller(ctx).FirmID, h.DB.WithContext(ctx), request.Params
	dates := period{from: params.From, to: params.To}
	if err := dates.validate(); err != nil {
		return nil, err
	}
	query := selectEmployees(db, firmID, dates).Scopes(database.SearchFolded(params.Search, "sort_name", "folded_number"))
	page, err := pagination.Fetch(query, employeeOrder, params.Limit, params.Cursor)
	if err != nil {
		return nil, err
	}
	rows, err := loadRows(db, firmID, dates, page.Rows)
	return api.ListPayrollRows200JSONResponse{From: dates.from, To: dates.to, Items: rows, NextCursor: page.NextCursor}, err
}

// selectEmployees reads those who were employed in dates, and anyone else with hours in it. The
// subquery is not an EXISTS, for which PostgreSQL may read the entries of every employee.
func selectEmployees(db *gorm.DB, firmID uuid.UUID, dates period) *gorm.DB {
	return db.Table("employees").Select("id, full_name, sort_name, employee_no").Where("firm_id = ?", firmID).
		Where(`hire_date <= @to AND (active OR deactivated_on >= @from)
			OR (SELECT true FROM time_entries WHERE employee_id = employees.id AND work_date BETWEEN @from AND @to LIMIT 1)`,
			map[string]any{"from": dates.from, "to": dates.to})
}

// loadRows returns the rows of people, in their order, with the same queries for any number.
func loadRows(db *gorm.DB, firmID uuid.UUID, dates period, people []employeeRow) ([]api.PayrollRow, error) {
	ids := pagination.MapRows(people, func(person employeeRow) uuid.UUID { return person.ID })
	schedules, err := workcalendar.Load(db, firmID, ids, dates.from, dates.to)
	if err != nil {
		return nil, err
	}
	recordsByEmployee, err := loadRecords(db, ids, dates)
	if err != nil {
		return nil, err
	}
	dateList := calendar.ListDates(dates.from, dates.to)
	return pagination.MapRows(people, func(person employeeRow) api.PayrollRow {
		return summarizeEmployee(person, dateList, schedules[person.ID], recordsByEmployee[person.ID])
	}), nil
}
