package attachment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/database"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/timesheet"
)

// lockReportAttachments returns the attachments of the caller's report. It locks the employees
// row, as erasure does, so that no upload can outlast the erasure of its owner.
func lockReportAttachments(tx *gorm.DB, caller *access.Caller, reportID uuid.UUID) ([]model.Attachment, error) {
	owner, err := database.FindInFirm[model.Employee](tx.Clauses(database.ForUpdate), "employee", caller.FirmID, caller.EmployeeID)
	if err != nil {
		return nil, err
	}
	if !owner.Active {
		return nil, problem.Forbidden("employee %s is deactivated", owner.ID)
	}
	var attachments []model.Attachment
	err = tx.Where("report_id = ?", reportID).Find(&attachments).Error
	return attachments, err
}

// recordChange audits and announces a report's new number of attachments. File names stay out of
// the audit row, since they can hold a person's name.
func recordChange(tx *gorm.DB, caller *access.Caller, reportID uuid.UUID, previousCount, count int) error {
	change := timesheet.NewReportChange(caller.FirmID, caller.EmployeeID)
	change.Topics = []string{"attachments"}
	live.Announce(tx, change)
	return audit.Record(tx, caller, audit.Event{
		EmployeeID: caller.EmployeeID, Entity: audit.EntityTimeReport, EntityID: reportID, Action: audit.ActionUpdated,
		Changes: audit.Changes{"attachmentCount": {From: previousCount, To: count}},
	})
}
