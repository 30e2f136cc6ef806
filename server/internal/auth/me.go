package auth

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
)

type profileRow struct {
	model.Employee
	ApproverName *string
	Firm         model.Firm
}

// GetMe returns the caller's profile, or says why there is none.
func (h *Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	caller := access.GetCaller(ctx)
	if caller.HasProfile() {
		me, err := h.loadMe(ctx, caller)
		return api.GetMe200JSONResponse{MeJSONResponse: me}, err
	}

	var account model.Account
	if err := h.DB.WithContext(ctx).Where("id = ?", caller.AccountID).Take(&account).Error; err != nil {
		return nil, err
	}
	if account.CanCreateFirm {
		return nil, problem.New(http.StatusNotFound, "firm_setup_required", "account %s has not created its firm", account.ID)
	}
	return nil, problem.New(http.StatusNotFound, "profile_not_found", "account %s has no employee profile", account.ID)
}

// UpdateMe sets the language of the caller's mail and notifications.
func (h *Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	caller := access.GetCaller(ctx)
	caller.Language = request.Body.Language
	if err := h.DB.WithContext(ctx).Model(&model.Account{}).Where("id = ?", caller.AccountID).Update("language", caller.Language).Error; err != nil {
		return nil, err
	}
	h.Hub.Publish([]live.Change{{FirmID: caller.FirmID, Topics: []string{"me", "notifications"}, EmployeeIDs: []uuid.UUID{caller.EmployeeID}}})
	me, err := h.loadMe(ctx, caller)
	return api.UpdateMe200JSONResponse{MeJSONResponse: me}, err
}

func (h *Handler) loadMe(ctx context.Context, caller *access.Caller) (api.MeJSONResponse, error) {
	var row profileRow
	err := h.DB.WithContext(ctx).Table("employees").
		Select("employees.*, approver.full_name AS approver_name").
		Joins("LEFT JOIN employees approver ON approver.id = employees.approver_id").
		Preload("Firm").Where("employees.id = ?", caller.EmployeeID).Take(&row).Error

	return api.MeJSONResponse{
		ID:                  row.ID,
		FirmID:              row.FirmID,
		AuthUID:             caller.AccountID,
		FullName:            row.FullName,
		EmployeeNo:          row.EmployeeNo,
		Email:               row.Email,
		Phone:               row.Phone,
		HireDate:            row.HireDate,
		Roles:               pagination.MapRows(row.Roles, func(role string) api.Role { return api.Role(role) }),
		DefaultWorkPeriodID: row.DefaultWorkPeriodID,
		ApproverID:          row.ApproverID,
		ApproverName:        row.ApproverName,
		Active:              row.Active,
		Anonymized:          row.Anonymized,
		Language:            caller.Language,
		Firm:                row.Firm.ToAPI(),
		Permissions:         caller.Permissions(),
	}, err
}
