package clock

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
)

// namedShift is a shift with the names that screens show.
type namedShift struct {
	model.Shift
	ProjectCode      string
	ProjectName      string
	WorkLocationName *string
}

func selectNamedShifts(db *gorm.DB) *gorm.DB {
	return db.Table("shifts").
		Select("shifts.*, projects.code AS project_code, projects.name AS project_name, work_locations.name AS work_location_name").
		Joins("JOIN projects ON projects.id = shifts.project_id").
		Joins("LEFT JOIN work_locations ON work_locations.id = projects.work_location_id")
}

// LoadShifts returns the employee's shifts with a work date in the inclusive range, oldest first,
// with their events and corrections. Coordinates are kept only when viewerID is the employee. The
// caller checks that the viewer may read the employee's records.
func LoadShifts(db *gorm.DB, viewerID, employeeID uuid.UUID, from, to calendar.Date) ([]api.Shift, error) {
	var rows []namedShift
	err := selectNamedShifts(db).
		Where("shifts.employee_id = ? AND shifts.work_date BETWEEN ? AND ?", employeeID, from, to).
		Order("shifts.started_at, shifts.ended_at, shifts.id").Find(&rows).Error
	if err != nil {
		return nil, err
	}
	return loadShiftDetails(db, viewerID, rows)
}

// loadShiftDetails adds events and corrections to rows, with at most one query for each.
func loadShiftDetails(db *gorm.DB, viewerID uuid.UUID, rows []namedShift) ([]api.Shift, error) {
	shifts := make([]api.Shift, len(rows))
	if len(rows) == 0 {
		return shifts, nil
	}
	indexByID := make(map[uuid.UUID]int, len(rows))
	var shiftIDs, correctedIDs []uuid.UUID
	for index, row := range rows {
		shifts[index] = toAPIShift(row)
		indexByID[row.ID] = index
		shiftIDs = append(shiftIDs, row.ID)
		if slices.Contains(row.Flags, model.FlagCorrected) {
			correctedIDs = append(correctedIDs, row.ID)
		}
	}

	var events []model.ClockEvent
	if err := db.Where("shift_id IN ?", shiftIDs).Order("sequence").Find(&events).Error; err != nil {
		return nil, err
	}
	for _, event := range events {
		index := indexByID[event.ShiftID]
		dated := datedEvent{ClockEvent: event, WorkDate: rows[index].WorkDate, ShiftFlags: rows[index].Flags}
		shifts[index].Events = append(shifts[index].Events, toAPIEvent(dated, viewerID))
	}

	var corrections []model.ShiftCorrection
	if len(correctedIDs) > 0 {
		if err := db.Where("shift_id IN ?", correctedIDs).Order("sequence").Find(&corrections).Error; err != nil {
			return nil, err
		}
	}
	for _, correction := range corrections {
		shift := &shifts[indexByID[correction.ShiftID]]
		shift.Corrections = append(shift.Corrections, toAPICorrection(correction))
	}
	return shifts, addPreviousProjects(db, shifts)
}

// CollectEvents returns the events of shifts in order. The result is never nil.
func CollectEvents(shifts []api.Shift) []api.ClockEvent {
	events := []api.ClockEvent{}
	for _, shift := range shifts {
		events = append(events, shift.Events...)
	}
	return events
}
