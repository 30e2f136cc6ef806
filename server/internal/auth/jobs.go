package auth

import (
	"context"
	"errors"
	"html/template"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/i18n"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
	"sitehour/server/internal/outbox"
	"sitehour/server/internal/platform"
)

// A code is made when its mail is sent, so that neither the outbox nor Redis ever holds one.
const (
	inviteMail         outbox.Kind[accountPayload]        = "invite_mail"
	resetMail          outbox.Kind[accountPayload]        = "reset_mail"
	addressChangedMail outbox.Kind[addressChangedPayload] = "address_changed_mail"
)

type accountPayload struct {
	AccountID uuid.UUID `json:"accountId"`
}

type addressChangedPayload struct {
	AccountID uuid.UUID `json:"accountId"`
	OldEmail  string    `json:"oldEmail"`
}

type recipient struct {
	model.Account
	FirmName string
}

// RegisterJobs adds the account mails and the removal of expired rows to registry.
func RegisterJobs(registry *outbox.Registry, dependencies *platform.Dependencies) {
	handler := &Handler{Dependencies: dependencies}
	inviteMail.Handle(registry, handler.sendInviteMail)
	resetMail.Handle(registry, handler.sendResetMail)
	addressChangedMail.Handle(registry, handler.sendAddressChangedMail)
	registry.Schedule("delete_expired_credentials", time.Hour, handler.deleteExpiredCredentials)
}

// findRecipient returns nil for an account that is gone or whose employee is inactive.
func (h *Handler) findRecipient(ctx context.Context, accountID uuid.UUID) (*recipient, error) {
	var recipients []recipient
	err := h.DB.WithContext(ctx).Raw(`
		SELECT accounts.*, firms.name AS firm_name FROM accounts
		LEFT JOIN employees ON employees.account_id = accounts.id
		LEFT JOIN firms ON firms.id = employees.firm_id
		WHERE accounts.id = ? AND employees.active IS NOT false`, accountID).Scan(&recipients).Error
	if err != nil || len(recipients) == 0 {
		return nil, err
	}
	return &recipients[0], nil
}

func (h *Handler) sendInviteMail(ctx context.Context, payload accountPayload) error {
	invitee, err := h.findRecipient(ctx, payload.AccountID)
	if err != nil || invitee == nil || invitee.PasswordHash != nil {
		return err
	}
	code, err := issueCode(h.DB.WithContext(ctx), invitee.Account, purposeInvite, inviteLifetime)
	if err != nil {
		return err
	}

	sendErr := h.Mailer.Send(ctx, invitee.newCodeMessage("auth.invite", "accept-invite", code))
	outcome := map[string]any{"invited_at": h.Now(), "invite_failed_at": nil}
	if sendErr != nil {
		outcome = map[string]any{"invite_failed_at": h.Now()}
	}
	return errors.Join(sendErr, h.Transact(ctx, func(tx *gorm.DB) error {
		err := tx.Model(&model.Account{}).Where("id = ?", invitee.ID).Updates(outcome).Error
		if isStatusUnchanged := (sendErr != nil) == (invitee.InviteFailedAt != nil); err != nil || isStatusUnchanged {
			return err
		}
		return announceInviteStatus(tx, invitee.ID)
	}))
}

func (h *Handler) sendResetMail(ctx context.Context, payload accountPayload) error {
	owner, err := h.findRecipient(ctx, payload.AccountID)
	if err != nil || owner == nil {
		return err
	}
	code, err := issueCode(h.DB.WithContext(ctx), owner.Account, purposeReset, resetLifetime)
	if err != nil {
		return err
	}
	return h.Mailer.Send(ctx, owner.newCodeMessage("auth.reset", "reset-password", code))
}

func (h *Handler) sendAddressChangedMail(ctx context.Context, payload addressChangedPayload) error {
	owner, err := h.findRecipient(ctx, payload.AccountID)
	if err != nil || owner == nil {
		return err
	}
	message := owner.newMessage("auth.addressChanged")
	message.To = payload.OldEmail
	return h.Mailer.Send(ctx, message)
}

func (r *recipient) newMessage(messagePrefix string) mail.Message {
	values := i18n.Values{"Firm": r.FirmName}
	return mail.Message{
		To:         r.Email,
		Language:   r.Language,
		Subject:    i18n.Translate(r.Language, messagePrefix+".subject", values),
		Paragraphs: []string{i18n.Translate(r.Language, messagePrefix+".body", values)},
		Footer:     i18n.Translate(r.Language, messagePrefix+".footer", values),
	}
}

func (r *recipient) newCodeMessage(messagePrefix, screenPath, code string) mail.Message {
	message := r.newMessage(messagePrefix)
	message.Code = code
	message.ButtonLabel = i18n.Translate(r.Language, "auth.openApp", nil)
	link := "sitehour://" + screenPath + "?email=" + url.QueryEscape(r.Email) + "&code=" + code
	message.ButtonURL = template.URL(link)
	return message
}

func (h *Handler) deleteExpiredCredentials(ctx context.Context) error {
	db, now := h.DB.WithContext(ctx), h.Now()
	return errors.Join(
		db.Where("expires_at < ?", now).Delete(&model.Session{}).Error,
		db.Where("expires_at < ?", now).Delete(&model.AccountCode{}).Error,
		db.Where("created_at < ?", now.Add(-throttleWindow)).Delete(&model.ThrottledAttempt{}).Error,
	)
}
