package auth

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// ownerEmployeeNo is the first owner's number until HR changes it. It needs no translation, and
// the numbers of an imported spreadsheet rarely start below 1.
const ownerEmployeeNo = "0"

// CreateFirm creates the invited owner's firm and their profile with every role.
func (h *Handler) CreateFirm(ctx context.Context, request api.CreateFirmRequestObject) (api.CreateFirmResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	zone, err := calendar.LoadZone(body.TimeZone)
	if err != nil {
		return nil, err
	}
	firm := model.Firm{ID: model.NewID(), Name: body.Name, TimeZone: body.TimeZone, Currency: body.Currency}

	err = h.Transact(ctx, func(tx *gorm.DB) error {
		var account model.Account
		result := tx.Model(&account).Clauses(clause.Returning{}).
			Where("id = ? AND can_create_firm", caller.AccountID).Update("can_create_firm", false)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return problem.Forbidden("account %s is not an invited owner without a firm", caller.AccountID)
		}
		if err := tx.Create(&firm).Error; err != nil {
			return err
		}

		owner := model.Employee{
			ID: model.NewID(), FirmID: firm.ID, AccountID: &account.ID, FullName: body.FullName,
			EmployeeNo: ownerEmployeeNo, Email: account.Email, HireDate: calendar.DateOf(h.Now(), zone), Active: true,
			Roles: []string{string(api.RoleEmployee), string(api.RoleManager), string(api.RoleHr)},
		}
		if err := tx.Create(&owner).Error; err != nil {
			return err
		}
		return audit.Record(tx, &access.Caller{FirmID: firm.ID, EmployeeID: owner.ID}, audit.Event{
			EmployeeID: owner.ID, Entity: audit.EntityEmployee, EntityID: owner.ID, Action: audit.ActionCreated,
			Changes: audit.Changes{"roles": {To: owner.Roles}},
		})
	})
	return api.CreateFirm201JSONResponse(firm.ToAPI()), err
}
