package clock

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
)

// listPreviousProjectIDs returns the projects that corrections have moved shift from, without repeats.
func listPreviousProjectIDs(shift api.Shift) []uuid.UUID {
	var projectIDs []uuid.UUID
	addProjectID := func(projectID uuid.UUID) {
		if projectID != shift.ProjectID && !slices.Contains(projectIDs, projectID) {
			projectIDs = append(projectIDs, projectID)
		}
	}
	for _, event := range shift.Events {
		addProjectID(event.ProjectID)
	}
	for _, correction := range shift.Corrections {
		addProjectID(correction.ProjectID)
	}
	return projectIDs
}

// addPreviousProjects sets PreviousProjects on the moved shifts. It makes no query if there are none.
func addPreviousProjects(db *gorm.DB, shifts []api.Shift) error {
	var projectIDs []uuid.UUID
	for _, shift := range shifts {
		projectIDs = append(projectIDs, listPreviousProjectIDs(shift)...)
	}
	if len(projectIDs) == 0 {
		return nil
	}
	projectsByID, err := loadProjectNames(db, projectIDs)
	if err != nil {
		return err
	}
	for index, shift := range shifts {
		for _, projectID := range listPreviousProjectIDs(shift) {
			shifts[index].PreviousProjects = append(shifts[index].PreviousProjects, projectsByID[projectID])
		}
	}
	return nil
}

func loadProjectNames(db *gorm.DB, projectIDs []uuid.UUID) (map[uuid.UUID]api.ShiftProjectNames, error) {
	var rows []struct {
		ID               uuid.UUID
		Name             string
		WorkLocationName *string
	}
	err := db.Table("projects").Select("projects.id, projects.name, work_locations.name AS work_location_name").
		Joins("LEFT JOIN work_locations ON work_locations.id = projects.work_location_id").
		Where("projects.id IN ?", projectIDs).Find(&rows).Error
	projectsByID := make(map[uuid.UUID]api.ShiftProjectNames, len(rows))
	for _, row := range rows {
		projectsByID[row.ID] = api.ShiftProjectNames{
			ProjectID: row.ID, ProjectName: row.Name, WorkLocationName: row.WorkLocationName,
		}
	}
	return projectsByID, err
}
