package attachment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/problem"
)

// DeleteAttachment removes one of the caller's attachments.
func (h *Handler) DeleteAttachment(ctx context.Context, request api.DeleteAttachmentRequestObject) (api.DeleteAttachmentResponseObject, error) {
	caller := access.GetCaller(ctx)
	return api.DeleteAttachment204Response{}, h.Transact(ctx, func(tx *gorm.DB) error {
		stored, err := findAttachment(tx, caller, request.ID)
		if err != nil {
			return err
		}
		if stored.EmployeeID != caller.EmployeeID {
			return problem.Forbidden("only its owner can remove attachment %s", stored.ID)
		}
		existing, err := lockReportAttachments(tx, caller, stored.ReportID)
		if err != nil {
			return err
		}
		deletion := tx.Delete(&stored)
		if deletion.Error != nil || deletion.RowsAffected == 0 {
			return deletion.Error
		}
		if err := fileRemoval.Add(tx, stored.ID); err != nil {
			return err
		}
		return recordChange(tx, caller, stored.ReportID, len(existing), len(existing)-1)
	})
}

// DeleteByEmployee deletes the employee's attachments in tx, which must hold the lock of their
// employees row. A job removes the files after the commit.
func DeleteByEmployee(tx *gorm.DB, employeeID uuid.UUID) error {
	var ids []uuid.UUID
	if err := tx.Raw("DELETE FROM attachments WHERE employee_id = ? RETURNING id", employeeID).Scan(&ids).Error; err != nil {
		return err
	}
	return fileRemoval.Add(tx, ids...)
}
