package notification

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

var decisionKinds = map[Kind]bool{
	KindReportApproved: true, KindReportRejected: true, KindLeaveApproved: true, KindLeaveRejected: true,
}

// markDecidedRequestsRead keeps a report or leave request that events decide from counting on
// any decider's bell. A row that is locked is being marked as read by its recipient.
func markDecidedRequestsRead(tx *gorm.DB, firmID uuid.UUID, events []Event) error {
	var subjectIDs, recipientIDs []uuid.UUID
	for _, event := range events {
		if decisionKinds[event.Kind] && event.SubjectID != nil {
			subjectIDs = append(subjectIDs, *event.SubjectID)
		}
	}
	if len(subjectIDs) == 0 {
		return nil
	}
	err := tx.Raw(`
		UPDATE notifications SET read_at = ? WHERE id IN (
			SELECT id FROM notifications WHERE subject_id IN ? AND kind IN ? AND read_at IS NULL FOR UPDATE SKIP LOCKED)
		RETURNING recipient_id`,
		tx.NowFunc(), subjectIDs, []Kind{KindReportSubmitted, KindLeaveRequested}).Scan(&recipientIDs).Error
	announce(tx, firmID, recipientIDs...)
	return err
}
