package assignment

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// lockEmployees serializes the transaction with the employees' deactivation, their entries and
// other writes to their assignments.
func lockEmployees(tx *gorm.DB, firmID uuid.UUID, ids []uuid.UUID) ([]model.Employee, error) {
	return findEmployees(tx.Clauses(database.ForUpdate), firmID, ids)
}

// findEmployees returns the employees in id order, or a 404 unless all of them are the firm's.
func findEmployees(db *gorm.DB, firmID uuid.UUID, ids []uuid.UUID) ([]model.Employee, error) {
	var employees []model.Employee
	if err := db.Where("firm_id = ? AND id IN ?", firmID, ids).Order("id").Find(&employees).Error; err != nil {
		return nil, err
	}
	for _, id := range ids {
		if !slices.ContainsFunc(employees, func(employee model.Employee) bool { return employee.ID == id }) {
			return nil, problem.NotFound("employee", id)
		}
	}
	return employees, nil
}

// lockAssignment locks the assignment's employee and returns the state that holds under that lock.
func lockAssignment(tx *gorm.DB, firmID, id uuid.UUID) (model.Assignment, model.Employee, error) {
	var employee model.Employee
	err := tx.Clauses(database.ForUpdate).
		Where("firm_id = ? AND id = (SELECT employee_id FROM assignments WHERE id = ?)", firmID, id).Take(&employee).Error
	if err != nil {
		return model.Assignment{}, employee, database.MapNotFound(err, "assignment", id)
	}
	assignment, err := database.FindInFirm[model.Assignment](tx, "assignment", firmID, id)
	return assignment, employee, err
}

// lockProject keeps the project's dates as they are until the transaction ends.
func lockProject(tx *gorm.DB, firmID, id uuid.UUID) (model.Project, error) {
	return database.FindInFirm[model.Project](tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}), "project", firmID, id)
}
