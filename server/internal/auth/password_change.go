package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

var errWrongPassword = problem.Unprocessable("wrong_password", "currentPassword is wrong").WithField("currentPassword")

// RequestPasswordReset mails a reset code. Its answer never depends on the address. Past the
// throttle's limit it mails nothing, so that a stranger cannot flood a mailbox.
func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	response := api.RequestPasswordReset204Response{}
	email := mail.NormalizeAddress(request.Body.Email)
	limiter := h.newThrottle(ctx, scopeResetRequest, email)
	err := limiter.check()
	if errors.Is(err, errTooManyAttempts) {
		return response, nil
	}
	if err != nil {
		return nil, err
	}
	if err := limiter.countAttempt(); err != nil {
		return nil, err
	}

	// An unknown address runs the same statements, with the nil id, and so takes the same time.
	return response, h.Transact(ctx, func(tx *gorm.DB) error {
		var account model.Account
		if err := tx.Where("email = ?", email).Find(&account).Error; err != nil {
			return err
		}
		if err := cancelCodes(tx, account.ID, purposeReset); err != nil {
			return err
		}
		return resetMail.Add(tx, accountPayload{AccountID: account.ID})
	})
}

// ConfirmPasswordReset sets a new password and ends all of the account's sessions.
func (h *Handler) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	err := h.redeemCode(ctx, purposeReset, request.Body, func(*gorm.DB, uuid.UUID) error { return nil })
	return api.ConfirmPasswordReset204Response{}, err
}

// ChangePassword sets a new password and ends the account's other sessions.
func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	if err := errors.Join(checkPasswordLength("currentPassword", body.CurrentPassword), checkPasswordLength("newPassword", body.NewPassword)); err != nil {
		return nil, err
	}
	var account model.Account
	if err := h.DB.WithContext(ctx).Where("id = ?", caller.AccountID).Take(&account).Error; err != nil {
		return nil, err
	}
	if _, err := h.verifyPassword(ctx, account.Email, body.CurrentPassword, errWrongPassword); err != nil {
		return nil, err
	}

	return api.ChangePassword204Response{}, withHashingSlot(ctx, func() error {
		passwordHash, err := HashPassword(body.NewPassword, h.BcryptCost)
		if err != nil {
			return err
		}
		return h.Transact(ctx, func(tx *gorm.DB) error {
			return replacePassword(tx, caller.AccountID, passwordHash, caller.SessionID)
		})
	})
}
