package assignment

import (
	"reflect"

	"gorm.io/gorm"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// validateDates checks after, whose stored state is before, or the zero value for a new assignment.
// Only a date that changes is compared with the project's, since the project may have been
// shortened since.
func validateDates(tx *gorm.DB, before, after model.Assignment) error {
	project, err := lockProject(tx, after.FirmID, after.ProjectID)
	if err != nil {
		return err
	}
	if err := validateDateOrder(after.StartDate, after.EndDate); err != nil {
		return err
	}
	if before.StartDate != after.StartDate {
		if err := validateWithinProject("startDate", after.StartDate, project); err != nil {
			return err
		}
	}
	if after.EndDate != nil && !reflect.DeepEqual(before.EndDate, after.EndDate) {
		return validateWithinProject("endDate", *after.EndDate, project)
	}
	return nil
}

func validateDateOrder(startDate calendar.Date, endDate *calendar.Date) error {
	if endDate != nil && *endDate < startDate {
		return problem.Unprocessable("assignment_ends_before_start", "endDate %s is before startDate %s", *endDate, startDate).
			WithField("endDate")
	}
	return nil
}

func validateWithinProject(field string, date calendar.Date, project model.Project) error {
	if !date.IsWithin(project.StartDate, project.EndDate) {
		return problem.Unprocessable("assignment_outside_project", "%s %s is outside the dates of project %s", field, date, project.ID).
			WithField(field)
	}
	return nil
}

// getEarlierEnd treats nil as an open end.
func getEarlierEnd(first, second *calendar.Date) *calendar.Date {
	if first == nil || (second != nil && *second < *first) {
		return second
	}
	return first
}
