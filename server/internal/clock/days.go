package clock

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
)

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
