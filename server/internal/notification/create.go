// Package notification stores, lists and pushes notifications.
package notification

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
)

// Event is something that RecipientIDs should know. The actor is never notified.
type Event struct {
	Kind         Kind
	RecipientIDs []uuid.UUID
	ActorID      *uuid.UUID
	SubjectID    *uuid.UUID
	// WeekStart is set for KindReportMissing, and ReportCount for KindReportsWaiting.
	WeekStart   *calendar.Date
	ReportCount *int
	// DeduplicationKey, when set, notifies each recipient at most once.
	DeduplicationKey *string
}

// The order makes concurrent inserts of the same deduplication keys wait instead of deadlocking.
const insertStatement = `
	INSERT INTO notifications
		(id, firm_id, recipient_id, actor_id, kind, subject_id, week_start, report_count, deduplication_key, created_at)
	SELECT "ID", recipient.firm_id, recipient.id, "ActorID", "Kind", "SubjectID", "WeekStart", "ReportCount", "DeduplicationKey", ?
	FROM jsonb_to_recordset(?) AS candidate ("ID" uuid, "RecipientID" uuid, "ActorID" uuid, "Kind" text,
		"SubjectID" uuid, "WeekStart" date, "ReportCount" integer, "DeduplicationKey" text)
	JOIN employees recipient ON recipient.id = "RecipientID" AND recipient.firm_id = ? AND recipient.active
	WHERE NOT EXISTS (SELECT FROM muted_notification_kinds WHERE employee_id = recipient.id AND kind = "Kind")
	ORDER BY recipient.id, "DeduplicationKey"
	ON CONFLICT DO NOTHING
	RETURNING id, recipient_id, EXISTS (
		SELECT FROM employees JOIN sessions USING (account_id) JOIN push_tokens ON session_id = sessions.id
		WHERE employees.id = recipient_id) AS has_push_token`

// Create stores the events' notifications and pushes in tx, the transaction of their cause. It
// skips recipients who are inactive or have switched the kind off.
func Create(tx *gorm.DB, firmID uuid.UUID, events ...Event) error {
	_, err := CreateAndCount(tx, firmID, events...)
	return err
}

// CreateAndCount is Create that also returns the number of notifications stored.
func CreateAndCount(tx *gorm.DB, firmID uuid.UUID, events ...Event) (int, error) {
	if err := markSupersededRead(tx, firmID, events); err != nil {
		return 0, err
	}
	candidates := listCandidates(events)
	if len(candidates) == 0 {
		return 0, nil
	}
	encoded, err := json.Marshal(candidates)
	if err != nil {
		return 0, err
	}
	var stored []struct {
		ID           uuid.UUID
		RecipientID  uuid.UUID
		HasPushToken bool
	}
	if err := tx.Raw(insertStatement, tx.NowFunc(), string(encoded), firmID).Scan(&stored).Error; err != nil {
		return 0, err
	}

	var recipientIDs, pushedIDs []uuid.UUID
	for _, row := range stored {
		recipientIDs = append(recipientIDs, row.RecipientID)
		if row.HasPushToken {
			pushedIDs = append(pushedIDs, row.ID)
		}
	}
	announceChange(tx, firmID, recipientIDs...)
	return len(stored), pushJob.Add(tx, pushedIDs...)
}

func listCandidates(events []Event) []model.Notification {
	var candidates []model.Notification
	for _, event := range events {
		for _, recipientID := range event.RecipientIDs {
			if event.ActorID != nil && *event.ActorID == recipientID {
				continue
			}
			candidates = append(candidates, model.Notification{
				ID: model.NewID(), RecipientID: recipientID, ActorID: event.ActorID, Kind: string(event.Kind), SubjectID: event.SubjectID,
				WeekStart: event.WeekStart, ReportCount: event.ReportCount, DeduplicationKey: event.DeduplicationKey,
			})
		}
	}
	return candidates
}

func announceChange(tx *gorm.DB, firmID uuid.UUID, recipientIDs ...uuid.UUID) {
	live.Announce(tx, live.Change{FirmID: firmID, Topics: []string{"notifications"}, EmployeeIDs: recipientIDs})
}
