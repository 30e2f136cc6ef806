package employee

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
)

const resourceName = "employee"

type employeeRow struct {
	model.Employee
	ApproverName          *string
	DefaultWorkPeriodName *string
	// Account has only the columns that decide the invite status.
	Account model.Account `gorm:"embedded;embeddedPrefix:invite_"`
}

var employeeOrder = pagination.Order[employeeRow]{
	Columns: []string{"employees.sort_name", "employees.id"},
	GetKey:  func(row *employeeRow) []any { return []any{&row.SortName, &row.ID} },
}

// ListEmployees returns a page of the firm's employees, with the fields that the caller may read.
func (h *Handler) ListEmployees(ctx context.Context, request api.ListEmployeesRequestObject) (api.ListEmployeesResponseObject, error) {
	caller, params := access.GetCaller(ctx), request.Params
	if err := checkFiltersAreReadable(caller, params); err != nil {
		return nil, err
	}
	query := queryEmployees(h.DB.WithContext(ctx), caller).Scopes(
		database.SearchFolded(params.Search, getSearchColumns(caller)...),
		database.WhereSet("lower(employees.full_name) = lower(?)", params.FullName),
		database.WhereSet("employees.hire_date = ?", params.HireDate),
		database.WhereSet("employees.email = lower(?)", params.Email),
		database.WhereSet("lower(employees.employee_no) = lower(?)", params.EmployeeNo),
		database.WhereSet("employees.active = ?", params.Active),
		database.WhereSet("employees.anonymized = ?", params.Anonymized),
		database.WhereSet("(account.password_hash IS NOT NULL) = ?", params.InviteAccepted),
		database.WhereSet("? = ANY (employees.roles)", params.Role),
		database.WhereSet("employees.approver_id = ?", params.ApproverID),
		database.WhereSet("employees.default_work_period_id = ?", params.DefaultWorkPeriodID))
	page, err := pagination.Fetch(query, employeeOrder, params.Limit, params.Cursor)
	items := pagination.MapRows(page.Rows, func(row employeeRow) api.Employee { return convertEmployee(row, caller, h.Now()) })
	return api.ListEmployees200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

// GetEmployee returns the fields of one employee that the caller may read.
func (h *Handler) GetEmployee(ctx context.Context, request api.GetEmployeeRequestObject) (api.GetEmployeeResponseObject, error) {
	employee, err := loadEmployee(h.DB.WithContext(ctx), access.GetCaller(ctx), request.ID)
	return api.GetEmployee200JSONResponse(employee), err
}

// checkFiltersAreReadable keeps a filter from revealing a field that the response leaves out.
func checkFiltersAreReadable(caller *access.Caller, params api.ListEmployeesParams) error {
	if (params.Email != nil || params.HireDate != nil || params.Role != nil || params.InviteAccepted != nil) && !caller.Can(api.PermissionManagePeople) {
		return problem.Forbidden("the filters email, hireDate, role and inviteAccepted need the permission %s", api.PermissionManagePeople)
	}
	if (params.EmployeeNo != nil || params.ApproverID != nil || params.DefaultWorkPeriodID != nil) && !caller.Can(api.PermissionReadFirmRecords) {
		return problem.Forbidden("the filters employeeNo, approverId and defaultWorkPeriodId need the permission %s", api.PermissionReadFirmRecords)
	}
	return nil
}

func getSearchColumns(caller *access.Caller) []string {
	columns := []string{"employees.sort_name"}
	if caller.Can(api.PermissionReadFirmRecords) {
		columns = append(columns, "employees.folded_number")
	}
	if caller.Can(api.PermissionManagePeople) {
		columns = append(columns, "fold_text(employees.email)")
	}
	return columns
}

func queryEmployees(db *gorm.DB, caller *access.Caller) *gorm.DB {
	return db.Table("employees").
		Select(`employees.*, approver.full_name AS approver_name, period.name AS default_work_period_name,
			account.password_hash AS invite_password_hash, account.invited_at AS invite_invited_at,
			account.invite_failed_at AS invite_invite_failed_at`).
		Joins("LEFT JOIN employees approver ON approver.id = employees.approver_id").
		Joins("LEFT JOIN work_periods period ON period.id = employees.default_work_period_id").
		Joins("LEFT JOIN accounts account ON account.id = employees.account_id").
		Where("employees.firm_id = ?", caller.FirmID)
}

func loadEmployee(db *gorm.DB, caller *access.Caller, id uuid.UUID) (api.Employee, error) {
	var row employeeRow
	err := queryEmployees(db, caller).Where("employees.id = ?", id).Take(&row).Error
	return convertEmployee(row, caller, db.NowFunc()), database.MapNotFound(err, resourceName, id)
}

// convertEmployee leaves out the fields that the caller may not read.
func convertEmployee(row employeeRow, caller *access.Caller, now time.Time) api.Employee {
	employee := api.Employee{ID: row.ID, FirmID: row.FirmID, FullName: row.FullName, Active: row.Active, Anonymized: row.Anonymized}
	isOwn := row.ID == caller.EmployeeID
	if isOwn || caller.Can(api.PermissionReadFirmRecords) {
		employee.EmployeeNo = &row.EmployeeNo
		employee.DefaultWorkPeriodID = optional.ToNullable(row.DefaultWorkPeriodID)
		employee.DefaultWorkPeriodName = optional.ToNullable(row.DefaultWorkPeriodName)
		employee.ApproverID = optional.ToNullable(row.ApproverID)
		employee.ApproverName = optional.ToNullable(row.ApproverName)
	}
	if isOwn || caller.Can(api.PermissionManagePeople) {
		employee.AuthUID = optional.ToNullable(row.AccountID)
		employee.Email = &row.Email
		employee.Phone = optional.ToNullable(row.Phone)
		employee.HireDate = &row.HireDate
		employee.Roles = new(pagination.MapRows(row.Roles, func(role string) api.Role { return api.Role(role) }))
		if row.AccountID != nil {
			employee.InviteStatus = new(api.EmployeeInviteStatus(auth.GetInviteStatus(row.Account, now)))
		}
	}
	return employee
}
