package employee

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// LockFirm serializes changes to the firm's people, so that the rules that span several of them
// hold: one HR administrator remains, and an approver is active.
func LockFirm(tx *gorm.DB, firmID uuid.UUID) error {
	return tx.Clauses(database.ForUpdate).Where("id = ?", firmID).Take(&model.Firm{}).Error
}

// Lock locks the firm, then the employee with id and the people they approve, and returns the
// employee, or a 404.
func Lock(tx *gorm.DB, firmID, id uuid.UUID) (model.Employee, error) {
	if err := LockFirm(tx, firmID); err != nil {
		return model.Employee{}, err
	}
	var rows []model.Employee
	err := tx.Clauses(database.ForUpdate).Where("firm_id = ? AND (id = ? OR approver_id = ?)", firmID, id, id).Order("id").Find(&rows).Error
	if err != nil {
		return model.Employee{}, err
	}
	index := slices.IndexFunc(rows, func(row model.Employee) bool { return row.ID == id })
	if index < 0 {
		return model.Employee{}, problem.NotFound(resourceName, id)
	}
	return rows[index], nil
}

// IsActiveHR reports whether the employee counts as the HR administrator that a firm must keep.
func IsActiveHR(employee model.Employee) bool {
	return employee.Active && slices.Contains(employee.Roles, string(api.RoleHr))
}

// checkOtherHRExists needs the firm's lock.
func checkOtherHRExists(tx *gorm.DB, employee model.Employee) error {
	var otherCount int64
	err := tx.Model(&model.Employee{}).
		Where("firm_id = ? AND id <> ? AND active AND ? = ANY (roles)", employee.FirmID, employee.ID, api.RoleHr).Count(&otherCount).Error
	if err == nil && otherCount == 0 {
		return problem.Conflict("last_hr_administrator", "employee %s is the firm's last active HR administrator", employee.ID)
	}
	return err
}

// checkApprover needs the firm's lock.
func checkApprover(tx *gorm.DB, employee model.Employee) error {
	if employee.ApproverID == nil {
		return nil
	}
	if *employee.ApproverID == employee.ID {
		return problem.Unprocessable("approver_is_self", "approverId %s is the employee's own id", employee.ID).WithField("approverId")
	}
	approver, err := database.FindInFirm[model.Employee](tx, resourceName, employee.FirmID, *employee.ApproverID)
	if err == nil && !approver.Active {
		return problem.Unprocessable("approver_inactive", "approverId %s is an inactive employee", approver.ID).WithField("approverId")
	}
	return err
}

// NormalizeRoles returns roles in the one order in which they are stored and compared.
func NormalizeRoles(roles []api.Role) []string {
	var normalized []string
	for _, role := range []api.Role{api.RoleEmployee, api.RoleManager, api.RoleHr} {
		if slices.Contains(roles, role) {
			normalized = append(normalized, string(role))
		}
	}
	return normalized
}

func mapWriteError(err error, employee model.Employee) error {
	return database.MapConstraint(err, map[string]error{
		"employees_default_work_period_fkey": problem.NotFound("work period", employee.DefaultWorkPeriodID),
		"employees_employee_no_key":          problem.Conflict("employee_no_taken", "employeeNo belongs to another employee").WithField("employeeNo"),
	})
}

// announce tells the whole firm, since everyone reads their colleagues' names, and a change of
// role or approver changes the permissions in GET /me.
func announce(tx *gorm.DB, caller *access.Caller, topics ...string) {
	live.Announce(tx, live.Change{FirmID: caller.FirmID, Topics: topics, Permissions: []api.Permission{api.PermissionTrackTime}})
}
