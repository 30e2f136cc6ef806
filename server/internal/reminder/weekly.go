package reminder

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/notification"
)

// dueTime is the time on Monday, in the firm's zone, from which the week's reminders are due.
const dueTime calendar.TimeOfDay = "08:00"

type firmProgress struct {
	ID        uuid.UUID
	TimeZone  string
	CreatedAt time.Time
	// LastMonday is nil until the firm's first reminders.
	LastMonday *calendar.Date
}

// sendWeeklyReminders sends what is due and unsent, so it also catches up after downtime.
func (h *Handler) sendWeeklyReminders(ctx context.Context) error {
	var firms []firmProgress
	err := h.DB.WithContext(ctx).Raw(`
		SELECT id, time_zone, created_at, week_start AS last_monday
		FROM firms LEFT JOIN weekly_reminder_runs ON firm_id = id`).Scan(&firms).Error
	for _, firm := range firms {
		if firmErr := h.remindFirm(ctx, firm); firmErr != nil {
			err = errors.Join(err, fmt.Errorf("firm %s: %w", firm.ID, firmErr))
		}
	}
	return err
}

func (h *Handler) remindFirm(ctx context.Context, firm firmProgress) error {
	zone, err := calendar.LoadZone(firm.TimeZone)
	if err != nil {
		return err
	}
	monday := calendar.DateOf(h.Now(), zone).WeekStart()
	dueAt := monday.At(dueTime, zone)
	isSent := firm.LastMonday != nil && *firm.LastMonday >= monday
	if isSent || h.Now().Before(dueAt) || firm.CreatedAt.After(dueAt) {
		return nil
	}

	return h.Transact(ctx, func(tx *gorm.DB) error {
		// Of several replicas, one changes the row; it commits together with the notifications.
		claim := tx.Exec(`
			INSERT INTO weekly_reminder_runs AS run (firm_id, week_start) VALUES (?, ?)
			ON CONFLICT (firm_id) DO UPDATE SET week_start = excluded.week_start WHERE run.week_start < excluded.week_start`,
			firm.ID, monday)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		return createWeeklyNotifications(tx, firm.ID, monday.AddDays(-7))
	})
}

func createWeeklyNotifications(tx *gorm.DB, firmID uuid.UUID, lastWeekStart calendar.Date) error {
	missingEvent, err := newMissingEvent(tx, firmID, lastWeekStart, nil)
	if err != nil {
		return err
	}
	backlogs, err := notification.FindBacklogs(tx, firmID)
	if err != nil {
		return err
	}
	events := []notification.Event{missingEvent}
	for _, backlog := range backlogs {
		events = append(events, notification.Event{
			Kind: notification.KindReportsWaiting, RecipientIDs: []uuid.UUID{backlog.DeciderID}, ReportCount: &backlog.ReportCount,
		})
	}
	return notification.Create(tx, firmID, events...)
}
