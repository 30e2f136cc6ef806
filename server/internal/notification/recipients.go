package notification

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
)

// decidersQuery pairs each employee, as employee_id, with those who are told of their reports and
// leave requests, as decider_id: the approver or, without one, the other managers.
const decidersQuery = `
	SELECT id AS employee_id, approver_id AS decider_id FROM employees WHERE approver_id IS NOT NULL
	UNION ALL
	SELECT owner.id, manager.id FROM employees owner JOIN employees manager USING (firm_id)
	WHERE owner.approver_id IS NULL AND manager.id <> owner.id AND manager.active AND 'manager' = ANY (manager.roles)`

// FindRoleHolders returns the ids of the firm's active employees who hold role.
func FindRoleHolders(db *gorm.DB, firmID uuid.UUID, role api.Role) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := db.Model(&model.Employee{}).Where("firm_id = ? AND active AND ? = ANY (roles)", firmID, role).Pluck("id", &ids).Error
	return ids, err
}

// FindDeciders returns who is told of an employee's report or leave request. The result is empty
// when nobody could decide it.
func FindDeciders(db *gorm.DB, employeeID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := db.Raw(`SELECT decider_id FROM (`+decidersQuery+`) deciders WHERE employee_id = ?`, employeeID).Scan(&ids).Error
	return ids, err
}

// Backlog is the number of submitted reports that wait for one decider.
type Backlog struct {
	DeciderID   uuid.UUID
	ReportCount int
}

// FindBacklogs returns the firm's deciders who have a submitted report to decide.
func FindBacklogs(db *gorm.DB, firmID uuid.UUID) ([]Backlog, error) {
	var backlogs []Backlog
	err := db.Raw(`
		SELECT decider_id, count(*) AS report_count FROM time_reports JOIN (`+decidersQuery+`) deciders USING (employee_id)
		WHERE firm_id = ? AND status = 'submitted' GROUP BY decider_id`, firmID).Scan(&backlogs).Error
	return backlogs, err
}
