package privacy

import (
	"archive/zip"
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/attachment"
	"sitehour/server/internal/download"
	"sitehour/server/internal/model"
)

// ExportPersonalData returns one archive with everything held about the caller.
func (h *Handler) ExportPersonalData(ctx context.Context, _ api.ExportPersonalDataRequestObject) (api.ExportPersonalDataResponseObject, error) {
	caller := access.GetCaller(ctx)
	fileName := "sitehour-data-" + string(caller.FirmDate(h.Now())) + ".zip"
	file, err := download.Render(ctx, fileName, "application/zip", func(ctx context.Context, output io.Writer) error {
		archive := zip.NewWriter(output)
		err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := writeRecords(archive, tx, caller); err != nil {
				return err
			}
			return h.writeAttachments(archive, tx, caller)
		}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
		if err != nil {
			return err
		}
		return archive.Close()
	})
	return api.ExportPersonalData200AsteriskResponse{ExportFileAsteriskResponse: file}, err
}

func createArchiveFile(archive *zip.Writer, name string, modifiedAt time.Time) (io.Writer, error) {
	return archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: modifiedAt})
}

func writeRecords(archive *zip.Writer, tx *gorm.DB, caller *access.Caller) error {
	arguments := map[string]any{"id": caller.EmployeeID, "firm": caller.FirmID}
	rowsBySection := map[string]json.RawMessage{}
	for _, section := range exportSections {
		var rows string
		if err := tx.Raw("SELECT coalesce(json_agg(section), '[]') FROM ("+section.query+") section", arguments).Scan(&rows).Error; err != nil {
			return err
		}
		rowsBySection[section.name] = json.RawMessage(rows)
	}

	file, err := createArchiveFile(archive, "data.json", tx.NowFunc())
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(file)
	encoder.SetEscapeHTML(false)
	encoder.SetIndent("", "  ")
	return encoder.Encode(rowsBySection)
}

func (h *Handler) writeAttachments(archive *zip.Writer, tx *gorm.DB, caller *access.Caller) error {
	attachments, err := attachment.ListByEmployee(tx, caller.EmployeeID)
	if err != nil {
		return err
	}
	for index, stored := range attachments {
		// The number keeps equal file names apart.
		name := fmt.Sprintf("attachments/%s_%d_%s", stored.WeekStart, index+1, stored.FileName)
		if err := h.writeAttachment(archive, name, stored); err != nil {
			return err
		}
	}
	return nil
}

func (h *Handler) writeAttachment(archive *zip.Writer, name string, stored model.Attachment) error {
	file, err := createArchiveFile(archive, name, stored.CreatedAt)
	if err != nil {
		return err
	}
	content, err := attachment.OpenFile(h.FileDirectory, stored)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	return errors.Join(err, content.Close())
}
