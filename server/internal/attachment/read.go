package attachment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/download"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

// Ids are time-ordered, so this is the order of upload.
var attachmentOrder = pagination.Order[model.Attachment]{
	Columns: []string{"id"},
	GetKey:  func(row *model.Attachment) []any { return []any{&row.ID} },
}

// ListAttachments returns a page of the attachments that the caller may read.
func (h *Handler) ListAttachments(ctx context.Context, request api.ListAttachmentsRequestObject) (api.ListAttachmentsResponseObject, error) {
	filter := request.Params
	query := h.DB.WithContext(ctx).Scopes(
		access.GetCaller(ctx).ReadableTimeRecords("attachments"),
		database.WhereSet("report_id = ?", filter.ReportID),
		database.WhereSet("employee_id = ?", filter.EmployeeID),
	)
	page, err := pagination.Fetch(query, attachmentOrder, filter.Limit, filter.Cursor)
	return api.ListAttachments200JSONResponse{Items: pagination.MapRows(page.Rows, toAPI), NextCursor: page.NextCursor}, err
}

// DownloadAttachment returns the file with its detected type, as a download and never inline.
func (h *Handler) DownloadAttachment(ctx context.Context, request api.DownloadAttachmentRequestObject) (api.DownloadAttachmentResponseObject, error) {
	stored, err := findAttachment(h.DB.WithContext(ctx), access.GetCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	content, err := OpenFile(h.FileDirectory, stored)
	if err != nil {
		return nil, err
	}
	file := download.NewFile(content, int64(stored.ByteCount), stored.FileName, stored.ContentType)
	return api.DownloadAttachment200AsteriskResponse{ExportFileAsteriskResponse: file}, nil
}

// ListByEmployee returns all attachments of the employee, oldest first. It checks no permission.
func ListByEmployee(db *gorm.DB, employeeID uuid.UUID) ([]model.Attachment, error) {
	var attachments []model.Attachment
	err := db.Where("employee_id = ?", employeeID).Order("id").Find(&attachments).Error
	return attachments, err
}

func findAttachment(db *gorm.DB, caller *access.Caller, id uuid.UUID) (model.Attachment, error) {
	var stored model.Attachment
	err := db.Scopes(caller.ReadableTimeRecords("attachments")).Where("id = ?", id).Take(&stored).Error
	return stored, database.MapNotFound(err, "attachment", id)
}

func toAPI(stored model.Attachment) api.Attachment {
	return api.Attachment{
		ID: stored.ID, ReportID: stored.ReportID, EmployeeID: stored.EmployeeID, WeekStart: stored.WeekStart,
		FileName: stored.FileName, ContentType: stored.ContentType, ByteCount: stored.ByteCount, CreatedAt: stored.CreatedAt,
	}
}
