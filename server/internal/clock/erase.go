package clock

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/model"
)

// EraseCoordinates removes the positions of all of the employee's events. Flags and distances stay.
func EraseCoordinates(tx *gorm.DB, employeeID uuid.UUID) error {
	return tx.Model(&model.ClockEvent{}).
		Where("latitude IS NOT NULL AND shift_id IN (SELECT id FROM shifts WHERE employee_id = ?)", employeeID).
		Updates(map[string]any{"latitude": nil, "longitude": nil}).Error
}
