package attachment

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"time"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/timesheet"
	"sitehour/server/internal/upload"
)

const (
	maxCountPerReport = 20
	discardTimeout    = 5 * time.Second
)

// CreateAttachment attaches the uploaded file to one of the caller's reports. Uploading the same
// content again returns the first attachment, so a retry is harmless.
func (h *Handler) CreateAttachment(ctx context.Context, request api.CreateAttachmentRequestObject) (api.CreateAttachmentResponseObject, error) {
	caller := access.GetCaller(ctx)
	report, err := timesheet.FindReport(h.DB.WithContext(ctx), caller, request.ID)
	if err != nil {
		return nil, err
	}
	if report.EmployeeID != caller.EmployeeID {
		return nil, problem.Forbidden("only its owner can attach a file to time report %s", report.ID)
	}
	file, err := upload.ReadFile(request.Body)
	if err != nil {
		return nil, err
	}
	candidate, err := newAttachment(report.TimeReport, file)
	if err != nil {
		return nil, err
	}

	stored, err := h.storeAttachment(ctx, caller, candidate, file.Content)
	if err == nil && stored.ID == candidate.ID {
		return api.CreateAttachment201JSONResponse(toAPI(stored)), nil
	}
	discardCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), discardTimeout)
	defer cancel()
	err = errors.Join(err, h.discardPendingUploads(discardCtx, gorm.Expr("id = ?", candidate.ID)))
	return api.CreateAttachment200JSONResponse(toAPI(stored)), err
}

func newAttachment(report model.TimeReport, file upload.File) (model.Attachment, error) {
	detected, err := detectType(file.Content)
	if err != nil {
		return model.Attachment{}, err
	}
	digest := sha256.Sum256(file.Content)
	return model.Attachment{
		ID: model.NewID(), FirmID: report.FirmID, EmployeeID: report.EmployeeID, ReportID: report.ID, WeekStart: report.WeekStart,
		FileName: buildFileName(file.Name, detected.Extension()), ContentType: detected.String(),
		ByteCount: len(file.Content), SHA256: digest[:],
	}, nil
}

// storeAttachment returns candidate, or the report's attachment with the same content. The file is
// written before the transaction, so that no lock waits for the disk, and stays a pending upload
// unless candidate is committed.
func (h *Handler) storeAttachment(ctx context.Context, caller *access.Caller, candidate model.Attachment, content []byte) (model.Attachment, error) {
	pending := model.PendingUpload{ID: candidate.ID}
	if err := h.DB.WithContext(ctx).Create(&pending).Error; err != nil {
		return candidate, err
	}
	if err := writeFile(h.FileDirectory, candidate.ID, content); err != nil {
		return candidate, err
	}
	stored := candidate
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		existing, err := lockReportAttachments(tx, caller, candidate.ReportID)
		if err != nil {
			return err
		}
		for _, other := range existing {
			if bytes.Equal(other.SHA256, candidate.SHA256) {
				stored = other
				return nil
			}
		}
		if len(existing) >= maxCountPerReport {
			return problem.Unprocessable("attachment_limit_reached",
				"time report %s has %d attachments; the limit is %d", candidate.ReportID, len(existing), maxCountPerReport)
		}
		if err := tx.Create(&stored).Error; err != nil {
			return err
		}
		if err := tx.Delete(&pending).Error; err != nil {
			return err
		}
		return recordChange(tx, caller, stored.ReportID, len(existing), len(existing)+1)
	})
	return stored, err
}
