package notification

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
)

// notificationRow is a notification with what its text names. Names are read at display time, so that an
// erased name leaves every notification.
type notificationRow struct {
	ID          uuid.UUID
	RecipientID uuid.UUID
	Kind        Kind
	SubjectID   *uuid.UUID
	ReportCount *int
	CreatedAt   time.Time
	ReadAt      *time.Time

	// ActorName is nil without an actor, and for an anonymized one.
	ActorName   *string
	SubjectName *string
	WeekStart   *calendar.Date
	PeriodStart *calendar.Date
	PeriodEnd   *calendar.Date
}

func selectNotificationRows(db *gorm.DB) *gorm.DB {
	return db.Table("notifications").
		Select(`notifications.id, recipient_id, notifications.kind, subject_id, report_count, notifications.created_at, read_at,
			actor.full_name AS actor_name, coalesce(task.title, project.name, timesheet.client_name) AS subject_name,
			coalesce(notifications.week_start, report.week_start) AS week_start,
			coalesce(leave.start_date, timesheet.from_date) AS period_start, coalesce(leave.end_date, timesheet.to_date) AS period_end`).
		Joins(`LEFT JOIN employees actor ON actor.id = actor_id AND NOT actor.anonymized
			LEFT JOIN time_reports report ON report.id = subject_id
			LEFT JOIN leave_requests leave ON leave.id = subject_id
			LEFT JOIN tasks task ON task.id = subject_id
			LEFT JOIN projects project ON project.id = subject_id
			LEFT JOIN client_timesheets timesheet ON timesheet.id = subject_id`)
}

func (r notificationRow) toAPI(language api.Language) api.Notification {
	return api.Notification{
		ID:        r.ID,
		Kind:      api.NotificationKind(r.Kind),
		Title:     r.formatTitle(language),
		Body:      r.formatBody(language),
		SubjectID: r.SubjectID,
		WeekStart: r.WeekStart,
		CreatedAt: r.CreatedAt,
		ReadAt:    r.ReadAt,
	}
}
