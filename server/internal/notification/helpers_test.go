package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/servertest"
)

func createEvents(t testing.TB, firm *servertest.Firm, events ...notification.Event) {
	t.Helper()
	require.NoError(t, firm.Server.Transact(t.Context(), func(tx *gorm.DB) error { return notification.Create(tx, firm.ID, events...) }))
}

func newAssignmentEvent(firm *servertest.Firm) notification.Event {
	return notification.Event{
		Kind: notification.KindAssignmentChanged, RecipientIDs: []uuid.UUID{firm.Employee.ID},
		ActorID: &firm.Manager.ID, SubjectID: &firm.Project.ID,
	}
}

func approveLastWeek(firm *servertest.Firm) api.TimeReport {
	return firm.ApproveReport(firm.AddReport(firm.Employee, servertest.LastWeek, 8*hours.One))
}

func getUnreadCount(person *servertest.Person) int {
	return servertest.Decode[api.GetUnreadNotificationCount200JSONResponse](person.Get("/notifications/unread-count"), http.StatusOK).UnreadCount
}

func setPreference(person *servertest.Person, kind notification.Kind, enabled bool) {
	person.Patch("/notification-preferences", servertest.JSON{"kind": kind, "enabled": enabled}).Expect(http.StatusOK)
}

func listPreferences(person *servertest.Person) []api.NotificationPreference {
	return servertest.Decode[api.ListNotificationPreferences200JSONResponse](person.Get("/notification-preferences"), http.StatusOK).Preferences
}
