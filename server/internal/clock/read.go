package clock

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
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

// SumClockedTime returns the clocked time of shifts by work date. An open shift counts 0.
func SumClockedTime(shifts []api.Shift) map[calendar.Date]time.Duration {
	durations := map[calendar.Date]time.Duration{}
	for _, shift := range shifts {
		durations[shift.WorkDate] += time.Duration(shift.WorkedSeconds) * time.Second
	}
	return durations
}

// Day sums one employee's shifts of one work date.
type Day struct {
	ClockedTime  time.Duration
	HasOpenShift bool
	Flags        []string
}

// DayKey identifies a Day.
type DayKey struct {
	EmployeeID uuid.UUID
	WorkDate   calendar.Date
}

// LoadDays returns, with one query, the days in the inclusive range on which the employees have a
// shift.
func LoadDays(db *gorm.DB, employeeIDs []uuid.UUID, from, to calendar.Date) (map[DayKey]Day, error) {
	var shifts []model.Shift
	err := db.Select("employee_id, work_date, ended_at, worked_seconds, flags").
		Where("employee_id = ANY (?) AND work_date BETWEEN ? AND ?", database.ToIDArray(employeeIDs), from, to).Find(&shifts).Error
	days := make(map[DayKey]Day, len(shifts))
	for _, shift := range shifts {
		key := DayKey{EmployeeID: shift.EmployeeID, WorkDate: shift.WorkDate}
		day := days[key]
		day.ClockedTime += time.Duration(shift.WorkedSeconds) * time.Second
		day.HasOpenShift = day.HasOpenShift || shift.EndedAt == nil
		day.Flags = mergeFlags(day.Flags, shift.Flags...)
		days[key] = day
	}
	return days, err
}

// mergeFlags returns the sorted union of flags and added, in a new slice that is never nil.
func mergeFlags(flags []string, added ...string) []string {
	merged := append(append([]string{}, flags...), added...)
	slices.Sort(merged)
	return slices.Compact(merged)
}

// EraseCoordinates removes the positions of all of the employee's events. Flags and distances stay.
func EraseCoordinates(tx *gorm.DB, employeeID uuid.UUID) error {
	return tx.Model(&model.ClockEvent{}).
		Where("latitude IS NOT NULL AND shift_id IN (SELECT id FROM shifts WHERE employee_id = ?)", employeeID).
		Updates(map[string]any{"latitude": nil, "longitude": nil}).Error
}
