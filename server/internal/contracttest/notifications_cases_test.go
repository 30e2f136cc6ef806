package contracttest_test

import (
	"testing"

	"github.com/google/uuid"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func init() {
	send := func(path string, body any) func(*testing.T, *servertest.Firm) request {
		return func(*testing.T, *servertest.Firm) request { return request{path, body} }
	}
	addNotification := func(firm *servertest.Firm) uuid.UUID {
		row := model.Notification{
			ID: uuid.New(), FirmID: firm.ID, RecipientID: firm.Employee.ID, ActorID: &firm.Manager.ID,
			Kind: "assignment_changed", SubjectID: &firm.Project.ID,
		}
		firm.Server.Insert(&row)
		return row.ID
	}
	onUnreadNotification := func(path string) func(*testing.T, *servertest.Firm) request {
		return func(_ *testing.T, firm *servertest.Firm) request {
			addNotification(firm)
			return request{Path: path}
		}
	}
	registerCases(map[string]operationCase{
		"listNotifications":          {Allowed: everyEmployee, Build: onUnreadNotification("/notifications?unread=true&limit=10")},
		"getUnreadNotificationCount": {Allowed: everyEmployee, Build: onUnreadNotification("/notifications/unread-count")},
		"markAllNotificationsRead":   {Allowed: everyEmployee, Build: onUnreadNotification("/notifications/read-all")},
		"markNotificationRead": {Allowed: []role{employee}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/notifications/" + addNotification(firm).String() + "/read"}
		}},
		"listNotificationPreferences": {Allowed: everyEmployee, Build: get("/notification-preferences")},
		"updateNotificationPreference": {
			Allowed: everyEmployee, Build: send("/notification-preferences", servertest.JSON{"kind": "task_assigned", "enabled": false}),
		},
		"registerPushToken": {
			Allowed: everyEmployee, Build: send("/push-tokens", servertest.JSON{"platform": "ios", "token": "a1b2", "appId": "com.example.sitehour"}),
		},
		"remindMissingReports": {Allowed: []role{approver, manager}, Build: send("/reminders", servertest.JSON{"weekStart": servertest.LastWeek})},
	})
}
