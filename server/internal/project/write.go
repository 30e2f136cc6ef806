package project

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// CreateProject stores a project.
func (h *Handler) CreateProject(ctx context.Context, request api.CreateProjectRequestObject) (api.CreateProjectResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	created := model.Project{
		ID: model.NewID(), FirmID: caller.FirmID, Code: body.Code, Name: body.Name, Status: string(body.Status),
		ClientCompanyID: body.ClientCompanyID, WorkLocationID: optional.ToPointer(body.WorkLocationID),
		StartDate: body.StartDate, EndDate: optional.ToPointer(body.EndDate), BudgetHours: optional.ToPointer(body.BudgetHours),
		PurchaseOrderNumber: optional.NilIfEmpty(optional.ToPointer(body.PurchaseOrderNumber)),
	}

	var response api.CreateProject201JSONResponse
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		if err := validateProject(tx, model.Project{}, created); err != nil {
			return err
		}
		if err := tx.Create(&created).Error; err != nil {
			return mapCodeConflict(err, created.Code)
		}
		if created.Status != model.ProjectActive {
			// The project was never active, so the period reaches back before any clock-in.
			if err := startInactivePeriod(tx, created.ID, time.Unix(0, 0)); err != nil {
				return err
			}
		}
		announceChange(tx, caller.FirmID, nil)
		response.ProjectResultJSONResponse, err = findReadable(tx, caller, created.ID)
		return err
	})
	return response, err
}

// UpdateProject changes the fields that the request has.
func (h *Handler) UpdateProject(ctx context.Context, request api.UpdateProjectRequestObject) (api.UpdateProjectResponseObject, error) {
	caller := access.GetCaller(ctx)
	var response api.UpdateProject200JSONResponse
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		before, err := database.FindInFirm[model.Project](tx.Clauses(database.ForUpdate), "project", caller.FirmID, request.ID)
		if err != nil {
			return err
		}
		after := applyChanges(before, request.Body)
		if err := h.storeChanges(tx, before, after); err != nil {
			return err
		}
		if response.ProjectResultJSONResponse, err = findReadable(tx, caller, after.ID); err != nil {
			return err
		}
		usedHours := optional.ValueOr(response.UsedHours, 0)
		return notifyPassedThresholds(tx, caller.FirmID, usageChange{
			projectID: after.ID,
			before:    usage{budget: before.BudgetHours, used: usedHours},
			after:     usage{budget: after.BudgetHours, used: usedHours},
		})
	})
	return response, err
}

// DeleteProject removes a project to which nothing refers.
func (h *Handler) DeleteProject(ctx context.Context, request api.DeleteProjectRequestObject) (api.DeleteProjectResponseObject, error) {
	caller := access.GetCaller(ctx)
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		result := tx.Where("firm_id = ? AND id = ?", caller.FirmID, request.ID).Delete(&model.Project{})
		if database.IsForeignKeyViolation(result.Error) {
			return problem.Conflict("project_in_use", "project %s has assignments, hours or tasks", request.ID)
		}
		if result.Error == nil && result.RowsAffected == 0 {
			return problem.NotFound("project", request.ID)
		}
		announceChange(tx, caller.FirmID, nil)
		return result.Error
	})
	return api.DeleteProject204Response{}, err
}

func applyChanges(target model.Project, body *api.UpdateProjectJSONRequestBody) model.Project {
	optional.Apply(&target.Code, body.Code)
	optional.Apply(&target.Name, body.Name)
	optional.Apply(&target.Status, (*string)(body.Status))
	optional.Apply(&target.ClientCompanyID, body.ClientCompanyID)
	optional.ApplyNullable(&target.WorkLocationID, body.WorkLocationID)
	optional.Apply(&target.StartDate, body.StartDate)
	optional.ApplyNullable(&target.EndDate, body.EndDate)
	optional.ApplyNullable(&target.BudgetHours, body.BudgetHours)
	optional.ApplyNullable(&target.PurchaseOrderNumber, body.PurchaseOrderNumber)
	target.PurchaseOrderNumber = optional.NilIfEmpty(target.PurchaseOrderNumber)
	return target
}

func (h *Handler) storeChanges(tx *gorm.DB, before, after model.Project) error {
	if err := validateProject(tx, before, after); err != nil {
		return err
	}
	var assignments []model.Assignment
	if err := tx.Select("id", "employee_id", "start_date").Where("project_id = ?", after.ID).Find(&assignments).Error; err != nil {
		return err
	}
	if err := validateAssignmentStarts(before, after, assignments); err != nil {
		return err
	}
	if err := tx.Model(&after).Select("*").Omit("id", "firm_id").Updates(&after).Error; err != nil {
		return mapCodeConflict(err, after.Code)
	}
	announceChange(tx, after.FirmID, assignments)

	wasActive, isActive := before.Status == model.ProjectActive, after.Status == model.ProjectActive
	switch {
	case wasActive && !isActive:
		return startInactivePeriod(tx, after.ID, h.Now())
	case !wasActive && isActive:
		return tx.Model(&model.ProjectInactivePeriod{}).
			Where("project_id = ? AND ended_at IS NULL", after.ID).Update("ended_at", h.Now()).Error
	default:
		return nil
	}
}

func startInactivePeriod(tx *gorm.DB, projectID uuid.UUID, startedAt time.Time) error {
	return tx.Create(&model.ProjectInactivePeriod{ProjectID: projectID, StartedAt: startedAt}).Error
}

func announceChange(tx *gorm.DB, firmID uuid.UUID, assignments []model.Assignment) {
	change := live.Change{FirmID: firmID, Topics: []string{"projects"}, Permissions: []api.Permission{api.PermissionReadFirmRecords}}
	for _, assignment := range assignments {
		change.EmployeeIDs = append(change.EmployeeIDs, assignment.EmployeeID)
	}
	if len(assignments) > 0 {
		change.Topics = append(change.Topics, "assignments")
	}
	live.Announce(tx, change)
}
