package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// Results of GetInviteStatus.
const (
	InviteSent       = "sent"
	InviteAccepted   = "accepted"
	InviteExpired    = "expired"
	InviteMailFailed = "mail_failed"
)

// ErrEmailTaken refuses an address that already has an account, in any firm.
var ErrEmailTaken = problem.Conflict("email_taken", "email already belongs to an account").WithField("email")

func mapEmailTaken(err error) error {
	return database.MapConstraint(err, map[string]error{"accounts_email_key": ErrEmailTaken})
}

// CreateAccounts returns one new account per address, in order, and mails nothing.
func CreateAccounts(tx *gorm.DB, language api.Language, emails ...string) ([]model.Account, error) {
	if len(emails) == 0 {
		return nil, nil
	}
	accounts := make([]model.Account, len(emails))
	for index, email := range emails {
		accounts[index] = model.Account{ID: model.NewID(), Email: mail.NormalizeAddress(email), Language: language, InvitedAt: tx.NowFunc()}
	}
	return accounts, mapEmailTaken(tx.Create(&accounts).Error)
}

// SendInvites cancels the invite codes of those accounts that have no password yet, and has new
// ones mailed after the commit.
func SendInvites(tx *gorm.DB, accountIDs ...uuid.UUID) error {
	var invited []model.Account
	err := tx.Model(&invited).Clauses(clause.Returning{Columns: []clause.Column{{Name: "id"}}}).
		Where("id IN ? AND password_hash IS NULL", accountIDs).
		Updates(map[string]any{"invited_at": tx.NowFunc(), "invite_failed_at": nil}).Error
	if err != nil {
		return err
	}
	if err := tx.Where("account_id IN ? AND purpose = ?", accountIDs, purposeInvite).Delete(&model.AccountCode{}).Error; err != nil {
		return err
	}
	payloads := make([]accountPayload, len(invited))
	for index, account := range invited {
		payloads[index] = accountPayload{AccountID: account.ID}
	}
	return inviteMail.Add(tx, payloads...)
}

// GetInviteStatus returns the state of the account's latest invite at now.
func GetInviteStatus(account model.Account, now time.Time) string {
	switch {
	case account.PasswordHash != nil:
		return InviteAccepted
	case account.InviteFailedAt != nil:
		return InviteMailFailed
	case !now.Before(account.InvitedAt.Add(inviteLifetime)):
		return InviteExpired
	default:
		return InviteSent
	}
}

// InviteOwner returns an invite code for an account that may create one firm. Inviting an owner
// again before they have accepted replaces the code.
func InviteOwner(db *gorm.DB, email string) (string, error) {
	email = mail.NormalizeAddress(email)
	if !mail.IsValidAddress(email) {
		return "", fmt.Errorf("email %q is not an e-mail address", email)
	}
	var code string
	err := db.Transaction(func(tx *gorm.DB) error {
		account := model.Account{ID: model.NewID(), Email: email, Language: api.LanguageEn, CanCreateFirm: true, InvitedAt: tx.NowFunc()}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&account).Error; err != nil {
			return err
		}
		var stored model.Account
		err := tx.Clauses(database.ForUpdate).Where("email = ?", email).Take(&stored).Error
		if err != nil {
			return err
		}
		if !stored.CanCreateFirm || stored.PasswordHash != nil {
			return fmt.Errorf("invite %s: %w", email, ErrEmailTaken)
		}
		code, err = issueCode(tx, stored, purposeInvite, inviteLifetime)
		return err
	})
	return code, err
}

// AcceptInvite sets the account's first password and starts a session.
func (h *Handler) AcceptInvite(ctx context.Context, request api.AcceptInviteRequestObject) (api.AcceptInviteResponseObject, error) {
	var tokens api.Tokens
	err := h.redeemCode(ctx, purposeInvite, request.Body, func(tx *gorm.DB, accountID uuid.UUID) (err error) {
		if tokens, err = h.startSession(tx, accountID); err != nil {
			return err
		}
		return announceInviteStatus(tx, accountID)
	})
	return api.AcceptInvite200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

// announceInviteStatus refreshes HR's list of employees.
func announceInviteStatus(tx *gorm.DB, accountID uuid.UUID) error {
	var firmIDs []uuid.UUID
	err := tx.Model(&model.Employee{}).Where("account_id = ?", accountID).Pluck("firm_id", &firmIDs).Error
	for _, firmID := range firmIDs {
		live.Announce(tx, live.Change{FirmID: firmID, Topics: []string{"employees"}, Permissions: []api.Permission{api.PermissionManagePeople}})
	}
	return err
}
