package billing

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"html/template"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/i18n"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
	"sitehour/server/internal/outbox"
	"sitehour/server/internal/platform"
)

// A token is made when its mail is sent, so that neither the outbox nor Redis ever holds one.
const signOffMail outbox.Kind[linkPayload] = "sign_off_mail"

type linkPayload struct {
	LinkID uuid.UUID `json:"linkId"`
}

// RegisterJobs adds the sign-off mail to registry.
func RegisterJobs(registry *outbox.Registry, dependencies *platform.Dependencies) {
	handler := &Handler{Dependencies: dependencies}
	signOffMail.Handle(registry, handler.sendSignOffMail)
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

func (h *Handler) sendSignOffMail(ctx context.Context, payload linkPayload) error {
	db := h.DB.WithContext(ctx)
	var link model.SignOffLink
	if err := db.Where("id = ?", payload.LinkID).Take(&link).Error; err != nil {
		return err
	}
	var timesheet model.ClientTimesheet
	if err := db.Where("id = ?", link.TimesheetID).Take(&timesheet).Error; err != nil {
		return err
	}
	if link.Delivery == api.SignOffDeliveryMailed || timesheet.Status == api.ClientTimesheetStatusVoid {
		return nil
	}

	token := rand.Text()
	if err := db.Model(&link).Updates(map[string]any{"token_hash": hashToken(token), "expires_at": h.Now().Add(linkLifetime)}).Error; err != nil {
		return err
	}
	sendErr := h.Mailer.Send(ctx, newSignOffMessage(timesheet, link, h.PublicURL+SignOffPath+token))
	delivery := api.SignOffDeliveryMailed
	if sendErr != nil {
		delivery = api.SignOffDeliveryFailed
	}
	return errors.Join(sendErr, h.Transact(ctx, func(tx *gorm.DB) error {
		announceChange(tx, timesheet.FirmID)
		return tx.Model(&link).Update("delivery", delivery).Error
	}))
}

func newSignOffMessage(timesheet model.ClientTimesheet, link model.SignOffLink, pageURL string) mail.Message {
	format := newFormatter(link.Language, timesheet.Currency)
	values := i18n.Values{
		"Firm": timesheet.FirmName, "Client": timesheet.ClientName, "Number": timesheet.GetNumber(),
		"Period": format.formatPeriod(timesheet.FromDate, timesheet.ToDate), "Hours": format.formatHours(timesheet.TotalHours),
	}
	return mail.Message{
		To:          link.ContactEmail,
		Language:    link.Language,
		Subject:     format.translate("mail.subject", values),
		Paragraphs:  []string{format.translate("mail.body", values), format.translate("mail.instruction", nil)},
		ButtonLabel: format.translate("mail.button", nil),
		ButtonURL:   template.URL(pageURL),
		Footer:      format.translate("mail.footer", nil),
	}
}
