package billing

import (
	"context"
	"errors"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/billing/document"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/download"
	"sitehour/server/internal/model"
	"sitehour/server/internal/notification"
)

// SignOffPath, followed by a link's token, is the path of the sign-off page.
const SignOffPath = "/sign-off/"

const linesPerPage = 500

var (
	// ErrLinkInvalid does not say whether the token is unknown, expired or of a void timesheet.
	ErrLinkInvalid = errors.New("the sign-off link is not valid")
	// ErrNotAwaitingAnswer means that the timesheet is already signed, disputed or invoiced.
	ErrNotAwaitingAnswer = errors.New("the timesheet is not awaiting an answer")
)

// findLink returns the link of token and its timesheet, which is read through timesheetQuery.
func (h *Handler) findLink(db, timesheetQuery *gorm.DB, token string) (link model.SignOffLink, timesheet model.ClientTimesheet, err error) {
	err = db.Where("token_hash = ? AND expires_at > ?", hashToken(token), h.Now()).Take(&link).Error
	if err == nil {
		err = timesheetQuery.Where("id = ? AND status <> ?", link.TimesheetID, api.ClientTimesheetStatusVoid).Take(&timesheet).Error
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = ErrLinkInvalid
	}
	return link, timesheet, err
}

func (h *Handler) loadLinkPresentation(db *gorm.DB, token string) (presentation, error) {
	link, timesheet, err := h.findLink(db, db, token)
	if err != nil {
		return presentation{}, err
	}
	var firm model.Firm
	if err := db.Where("id = ?", timesheet.FirmID).Take(&firm).Error; err != nil {
		return presentation{}, err
	}
	zone, err := calendar.LoadZone(firm.TimeZone)
	if err != nil {
		return presentation{}, err
	}
	return loadPresentation(db, timesheet, link.Language, link.IncludesAmounts, zone)
}

// LoadSignOffPage returns what the link of token shows, with the lines of the nearest existing
// pageNumber. It writes nothing, since mail scanners open links.
func (h *Handler) LoadSignOffPage(ctx context.Context, token string, pageNumber int) (document.SignOffPage, error) {
	db := h.DB.WithContext(ctx)
	presented, err := h.loadLinkPresentation(db, token)
	if err != nil {
		return document.SignOffPage{}, err
	}
	page := document.SignOffPage{
		Timesheet:        presented.buildDocument(),
		IsAwaitingAnswer: presented.Status == api.ClientTimesheetStatusSent,
		PageCount:        (presented.LineCount + linesPerPage - 1) / linesPerPage,
	}
	page.PageNumber = max(1, min(pageNumber, page.PageCount))
	if presented.Status == api.ClientTimesheetStatusDisputed {
		page.Dispute = presented.findAnswer(api.ClientTimesheetStatusDisputed)
	}
	lastPosition := page.PageNumber * linesPerPage
	for current, err := range presented.formatLines(presented.readLines(db, lastPosition-linesPerPage+1, lastPosition)) {
		if err != nil {
			return page, err
		}
		page.Lines = append(page.Lines, current)
	}
	return page, nil
}

// RenderSignOffPDF returns the PDF that the link of token offers.
func (h *Handler) RenderSignOffPDF(ctx context.Context, token string) (download.File, error) {
	presented, err := h.loadLinkPresentation(h.DB.WithContext(ctx), token)
	if err != nil {
		return download.File{}, err
	}
	return h.renderFile(ctx, presented, api.ClientTimesheetFormatPdf, api.DecimalMarkPoint)
}

// SignTimesheet records the signature of the contact who holds token.
func (h *Handler) SignTimesheet(ctx context.Context, token, signerName string) error {
	event := model.ClientTimesheetEvent{Status: api.ClientTimesheetStatusSigned, SignerName: &signerName}
	return h.recordAnswer(ctx, token, event, notification.KindTimesheetSigned)
}

// DisputeTimesheet records the dispute of the contact who holds token.
func (h *Handler) DisputeTimesheet(ctx context.Context, token, comment string) error {
	event := model.ClientTimesheetEvent{Status: api.ClientTimesheetStatusDisputed, Comment: &comment}
	return h.recordAnswer(ctx, token, event, notification.KindTimesheetDisputed)
}

func (h *Handler) recordAnswer(ctx context.Context, token string, event model.ClientTimesheetEvent, kind notification.Kind) error {
	return h.Transact(ctx, func(tx *gorm.DB) error {
		link, timesheet, err := h.findLink(tx, tx.Clauses(database.ForUpdate), token)
		if err != nil {
			return err
		}
		event.ContactEmail = &link.ContactEmail
		if timesheet.Status != api.ClientTimesheetStatusSent {
			return refuseUnlessRepeated(tx, timesheet, event)
		}
		if err := changeStatus(tx, &timesheet, event); err != nil {
			return err
		}
		managerIDs, err := findResponsibleManagers(tx, timesheet)
		if err != nil {
			return err
		}
		return notification.Create(tx, timesheet.FirmID, notification.Event{Kind: kind, RecipientIDs: managerIDs, SubjectID: &timesheet.ID})
	})
}

// refuseUnlessRepeated lets the second request of a double click succeed without an effect.
func refuseUnlessRepeated(tx *gorm.DB, timesheet model.ClientTimesheet, event model.ClientTimesheetEvent) error {
	var newest model.ClientTimesheetEvent
	if err := tx.Where("timesheet_id = ?", timesheet.ID).Last(&newest).Error; err != nil {
		return err
	}
	event.ID, event.TimesheetID, event.CreatedAt = newest.ID, newest.TimesheetID, newest.CreatedAt
	if !reflect.DeepEqual(event, newest) {
		return ErrNotAwaitingAnswer
	}
	return nil
}

// findResponsibleManagers returns those who created or sent the timesheet and are still managers
// or, when there is none, every manager.
func findResponsibleManagers(tx *gorm.DB, timesheet model.ClientTimesheet) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := tx.Raw(`
		SELECT id FROM employees WHERE active AND 'manager' = ANY (roles)
			AND id IN (SELECT employee_id FROM client_timesheet_events WHERE timesheet_id = ?)`, timesheet.ID).Scan(&ids).Error
	if err != nil || len(ids) > 0 {
		return ids, err
	}
	return notification.FindRoleHolders(tx, timesheet.FirmID, api.RoleManager)
}
