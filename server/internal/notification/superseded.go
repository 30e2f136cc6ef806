package notification

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
)

// supersededKinds maps the kind of an event to the kind of notification, about the same subject,
// that no longer asks for anything after it.
var supersededKinds = map[Kind]Kind{
	KindReportApproved:  KindReportSubmitted,
	KindReportRejected:  KindReportSubmitted,
	KindReportSubmitted: KindReportRejected,
	KindLeaveApproved:   KindLeaveRequested,
	KindLeaveRejected:   KindLeaveRequested,
	KindLeaveCancelled:  KindLeaveRequested,
}

// markSupersededRead keeps the notifications that events supersede from counting on anyone's bell.
func markSupersededRead(tx *gorm.DB, firmID uuid.UUID, events []Event) error {
	subjectIDsByKind := map[Kind][]uuid.UUID{}
	for _, event := range events {
		if kind, ok := supersededKinds[event.Kind]; ok && event.SubjectID != nil {
			subjectIDsByKind[kind] = append(subjectIDsByKind[kind], *event.SubjectID)
		}
	}
	for kind, subjectIDs := range subjectIDsByKind {
		if err := markRead(tx, firmID, gorm.Expr("kind = ? AND subject_id = ANY (?)", kind, database.ToIDArray(subjectIDs))); err != nil {
			return err
		}
	}
	return nil
}

// MarkReminderRead marks the employee's reminder to submit the week of weekStart as read.
func MarkReminderRead(tx *gorm.DB, firmID, employeeID uuid.UUID, weekStart calendar.Date) error {
	return markRead(tx, firmID, gorm.Expr("kind = ? AND recipient_id = ? AND week_start = ?", KindReportMissing, employeeID, weekStart))
}

// markRead skips a locked row, which its recipient is marking as read.
func markRead(tx *gorm.DB, firmID uuid.UUID, condition clause.Expr) error {
	var recipientIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE notifications SET read_at = ? WHERE id IN (SELECT id FROM notifications WHERE ? AND read_at IS NULL FOR UPDATE SKIP LOCKED)
		RETURNING recipient_id`, tx.NowFunc(), condition).Scan(&recipientIDs).Error
	announceChange(tx, firmID, recipientIDs...)
	return err
}
