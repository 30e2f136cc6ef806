package employeeimport

import (
	"context"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/employee"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/upload"
)

// readerSlots bounds the memory of the files that are being read at once.
var readerSlots = semaphore.NewWeighted(2)

// ImportEmployees previews or stores the employees of an uploaded file.
func (h *Handler) ImportEmployees(ctx context.Context, request api.ImportEmployeesRequestObject) (api.ImportEmployeesResponseObject, error) {
	caller, params := access.GetCaller(ctx), request.Params
	overrides, err := parseOverrides(optional.ValueOr(params.Columns, ""))
	if err != nil {
		return nil, err
	}
	file, err := upload.ReadFile(request.Body)
	if err != nil {
		return nil, err
	}
	source, err := readTableInSlot(ctx, file.Content)
	if err != nil {
		return nil, err
	}

	indexes, isDryRun := mapColumns(source.header, overrides), optional.ValueOr(params.DryRun, false)
	var result plan
	err = h.Transact(ctx, func(tx *gorm.DB) error {
		if !isDryRun {
			if err := employee.LockFirm(tx, caller.FirmID); err != nil {
				return err
			}
		}
		rows := newRows(source, indexes)
		stored, err := loadStoredRecords(tx, caller.FirmID, pagination.MapRows(rows, (*plannedRow).getEmail))
		if err != nil {
			return err
		}
		// A hire date may lie a little in the future.
		result = buildPlan(rows, stored, optional.ValueOr(params.DateOrder, ""), h.Now().Year()+1)
		if isDryRun {
			return nil
		}
		return storePlan(tx, caller, result)
	})
	if err != nil {
		return nil, err
	}
	return api.ImportEmployees200JSONResponse{Columns: listColumns(source, indexes), Rows: result.convertRows(!isDryRun)}, nil
}

func readTableInSlot(ctx context.Context, content []byte) (table, error) {
	if err := readerSlots.Acquire(ctx, 1); err != nil {
		return table{}, err
	}
	defer readerSlots.Release(1)
	return readTable(ctx, content)
}

func loadStoredRecords(tx *gorm.DB, firmID uuid.UUID, emails []string) (storedRecords, error) {
	var stored storedRecords
	if err := tx.Where("firm_id = ? AND NOT anonymized", firmID).Find(&stored.employees).Error; err != nil {
		return storedRecords{}, err
	}
	if err := tx.Where("firm_id = ?", firmID).Find(&stored.workPeriods).Error; err != nil {
		return storedRecords{}, err
	}
	err := tx.Model(&model.Account{}).Where("email = ANY (?::text[])", pq.StringArray(emails)).Pluck("email", &stored.accountEmails).Error
	return stored, err
}

func storePlan(tx *gorm.DB, caller *access.Caller, result plan) error {
	var created []model.Employee
	var updates []employee.Update
	for _, row := range result.rows {
		switch row.getAction() {
		case actionError:
			return newRowProblem(row)
		case actionCreate:
			created = append(created, row.after)
		case actionUpdate:
			updates = append(updates, employee.Update{Before: *row.before, After: row.after})
		default:
		}
	}
	return employee.StoreAll(tx, caller, created, updates)
}

func newRowProblem(row *plannedRow) error {
	first := row.errors[0]
	if first.Code == codeDateOrderAmbiguous {
		return problem.Unprocessable("import_date_order_required", "line %d has the hire date %q, which needs dateOrder", row.line, first.Value)
	}
	return problem.Unprocessable("import_has_errors", "line %d has the error %s in %s; dryRun lists all errors",
		row.line, first.Code, optional.ValueOr(first.Field, "its structure"))
}
