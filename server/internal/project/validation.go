package project

import (
	"reflect"

	"gorm.io/gorm"

	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// validateProject checks after, whose stored state is before, or the zero value for a new project.
// The client and location are checked only when they change, so that a project stays editable
// after HR has deactivated its client.
func validateProject(db *gorm.DB, before, after model.Project) error {
	if after.EndDate != nil && *after.EndDate < after.StartDate {
		return problem.Unprocessable("project_ends_before_start", "endDate %s is before startDate %s", *after.EndDate, after.StartDate).
			WithField("endDate")
	}

	hasNewClient := before.ID != after.ID || before.ClientCompanyID != after.ClientCompanyID
	if hasNewClient {
		client, err := database.FindInFirm[model.ClientCompany](db, "client company", after.FirmID, after.ClientCompanyID)
		if err != nil {
			return err
		}
		if !client.Active {
			return problem.Unprocessable("project_client_inactive", "client company %s is inactive", client.ID).WithField("clientCompanyId")
		}
	}

	if after.WorkLocationID != nil && (hasNewClient || !reflect.DeepEqual(before.WorkLocationID, after.WorkLocationID)) {
		location, err := database.FindInFirm[model.WorkLocation](db, "work location", after.FirmID, *after.WorkLocationID)
		if err != nil {
			return err
		}
		if location.ClientCompanyID != after.ClientCompanyID {
			return problem.Unprocessable("project_location_mismatch", "work location %s is not a site of client company %s",
				location.ID, after.ClientCompanyID).WithField("workLocationId")
		}
	}
	return nil
}

// validateAssignmentStarts refuses new dates outside which an assignment would start. An
// assignment that ends later is allowed, since it stops when the project ends.
func validateAssignmentStarts(before, after model.Project, assignments []model.Assignment) error {
	for _, assignment := range assignments {
		start := assignment.StartDate
		if start.IsWithin(after.StartDate, after.EndDate) || !start.IsWithin(before.StartDate, before.EndDate) {
			continue
		}
		field := "endDate"
		if start < after.StartDate {
			field = "startDate"
		}
		return problem.Unprocessable("project_excludes_assignment", "%s excludes assignment %s, which starts on %s",
			field, assignment.ID, start).WithField(field)
	}
	return nil
}

func mapCodeConflict(err error, code string) error {
	return database.MapConstraint(err, map[string]error{
		"projects_code_key": problem.Conflict("project_code_taken", "another project has the code %q", code).WithField("code"),
	})
}
