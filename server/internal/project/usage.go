package project

import (
	"fmt"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/notification"
)

const warningPercent = 80

// usage is a project's approved hours against its optional budget.
type usage struct {
	budget *hours.Amount
	used   hours.Amount
}

func (u usage) hasReachedWarning() bool {
	return u.budget != nil && u.used*100 >= *u.budget*warningPercent
}

func (u usage) isExceeded() bool {
	return u.budget != nil && u.used > *u.budget
}

func (u usage) getLevel() api.ProjectUsageLevel {
	switch {
	case u.isExceeded():
		return api.ProjectUsageLevelExceeded
	case u.hasReachedWarning():
		return api.ProjectUsageLevelWarning
	default:
		return api.ProjectUsageLevelNormal
	}
}

// getPercent returns nil without a budget.
func (u usage) getPercent() *float64 {
	if u.budget == nil {
		return nil
	}
	return calculatePercent(u.used, *u.budget)
}

// calculatePercent rounds to two decimals. It returns nil when whole is zero.
func calculatePercent(part, whole hours.Amount) *float64 {
	if whole == 0 {
		return nil
	}
	return new(math.Round(float64(part)*10_000/float64(whole)) / 100)
}

type usageChange struct {
	projectID     uuid.UUID
	before, after usage
}

// notifyPassedThresholds tells the managers once per project, threshold and budget, so a raised
// budget warns again when it runs low in turn.
func notifyPassedThresholds(tx *gorm.DB, firmID uuid.UUID, changes ...usageChange) error {
	var events []notification.Event
	for _, change := range changes {
		if change.after.hasReachedWarning() && !change.before.hasReachedWarning() {
			events = append(events, newBudgetEvent(notification.KindBudgetWarning, change))
		}
		if change.after.isExceeded() && !change.before.isExceeded() {
			events = append(events, newBudgetEvent(notification.KindBudgetExceeded, change))
		}
	}
	if len(events) == 0 {
		return nil
	}

	managerIDs, err := notification.FindRoleHolders(tx, firmID, api.RoleManager)
	if err != nil {
		return err
	}
	for index := range events {
		events[index].RecipientIDs = managerIDs
	}
	return notification.Create(tx, firmID, events...)
}

func newBudgetEvent(kind notification.Kind, change usageChange) notification.Event {
	return notification.Event{
		Kind: kind, SubjectID: &change.projectID,
		DeduplicationKey: new(fmt.Sprintf("%s:%s:%s", kind, change.projectID, change.after.budget)),
	}
}
