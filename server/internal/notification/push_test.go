package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

// newFirmWithPhone returns a firm whose Employee has an iPhone with the token "phone".
func newFirmWithPhone(t *testing.T) (*servertest.Firm, *servertest.PushRelay) {
	firm := servertest.New(t).NewFirm()
	relay := firm.Server.StartPushRelay()
	firm.Employee.RegisterPushToken(api.PushPlatformIos, "phone")
	return firm, relay
}

func TestPushHasTheRecipientsTextAndItsTarget(t *testing.T) {
	t.Parallel()
	firm, relay := newFirmWithPhone(t)
	firm.Server.Exec("UPDATE accounts SET language = 'es' WHERE id = ?", firm.Employee.AccountID)
	report := approveLastWeek(firm)

	require.Empty(t, firm.Server.DeliverOutbox())

	assert.Equal(t, []servertest.RelayedPush{{
		Tokens: []string{"phone"}, Platform: 1, Topic: "com.example.sitehour",
		Title: "Semana aprobada", Message: "Marta Keller aprobó tus horas del 4 al 10 de enero.",
		Data: map[string]string{
			"id": firm.Employee.ListNotifications()[0].ID.String(), "recipientId": firm.Employee.ID.String(),
			"kind": "report_approved", "subjectId": report.ID.String(), "weekStart": "2027-01-04",
		},
	}}, relay.GetDelivered())
}

func TestAndroidPushHasNoBroadcastTopic(t *testing.T) {
	t.Parallel()
	firm, relay := newFirmWithPhone(t)
	firm.Server.SignIn(firm.Employee).RegisterPushToken(api.PushPlatformAndroid, "tablet")
	createEvents(t, firm, newAssignmentEvent(firm))

	require.Empty(t, firm.Server.DeliverOutbox())

	require.Len(t, relay.GetDelivered(), 2)
	assert.Equal(t, 2, relay.GetDelivered()[1].Platform)
	assert.Empty(t, relay.GetDelivered()[1].Topic)
}

func TestFailureInTheRelaysLogsIsRetried(t *testing.T) {
	t.Parallel()
	firm, relay := newFirmWithPhone(t)
	relay.SetTokenError("phone", "ServiceUnavailable")
	createEvents(t, firm, newAssignmentEvent(firm))
	require.Len(t, firm.Server.DeliverOutbox(), 1)

	relay.SetTokenError("phone", "")

	require.Empty(t, firm.Server.DeliverOutbox())
	assert.Len(t, relay.GetDelivered(), 1)
}

func TestFailingSecondPhoneDoesNotRepeatThePush(t *testing.T) {
	t.Parallel()
	firm, relay := newFirmWithPhone(t)
	firm.Server.SignIn(firm.Employee).RegisterPushToken(api.PushPlatformAndroid, "tablet")
	relay.SetTokenError("tablet", "internal error")
	createEvents(t, firm, newAssignmentEvent(firm))

	firm.Server.DeliverOutbox()
	firm.Server.DeliverOutbox()

	assert.Len(t, relay.GetDelivered(), 1)
}

func TestRequestThatTheRelayRefusesIsNotRetried(t *testing.T) {
	t.Parallel()
	firm, relay := newFirmWithPhone(t)
	relay.SetStatus(http.StatusBadRequest)
	createEvents(t, firm, newAssignmentEvent(firm))

	firm.Server.DeliverOutbox()

	assert.Equal(t, 1, firm.Server.CountRows("outbox_messages", "failed"))
}

func TestDeadTokenIsRemoved(t *testing.T) {
	t.Parallel()
	firm, relay := newFirmWithPhone(t)
	for _, reason := range []string{"BadDeviceToken", "Unregistered", "Requested entity was not found."} {
		firm.Employee.RegisterPushToken(api.PushPlatformIos, "phone")
		relay.SetTokenError("phone", reason)
		createEvents(t, firm, newAssignmentEvent(firm))

		require.Empty(t, firm.Server.DeliverOutbox())

		assert.Zero(t, firm.Server.CountRows("push_tokens", "true"), reason)
	}
}

func TestNotificationReadBeforeItsPushIsNotPushed(t *testing.T) {
	t.Parallel()
	firm, relay := newFirmWithPhone(t)
	createEvents(t, firm, newAssignmentEvent(firm))

	firm.Employee.Post("/notifications/read-all", nil).Expect(http.StatusNoContent)

	require.Empty(t, firm.Server.DeliverOutbox())
	assert.Empty(t, relay.GetDelivered())
}

func TestSignOutRemovesTheToken(t *testing.T) {
	t.Parallel()
	firm, _ := newFirmWithPhone(t)

	firm.Employee.Post("/auth/logout", nil).Expect(http.StatusNoContent)

	assert.Zero(t, firm.Server.CountRows("push_tokens", "true"))
}

func TestAnotherAccountOnThePhoneTakesTheToken(t *testing.T) {
	t.Parallel()
	firm, relay := newFirmWithPhone(t)
	createEvents(t, firm, newAssignmentEvent(firm))

	firm.Colleague.RegisterPushToken(api.PushPlatformIos, "phone")

	require.Empty(t, firm.Server.DeliverOutbox())
	assert.Empty(t, relay.GetDelivered())
}

func TestNewTokenReplacesTheSessionsPreviousOne(t *testing.T) {
	t.Parallel()
	firm, relay := newFirmWithPhone(t)
	firm.Employee.RegisterPushToken(api.PushPlatformIos, "rotated")
	createEvents(t, firm, newAssignmentEvent(firm))

	require.Empty(t, firm.Server.DeliverOutbox())

	require.Len(t, relay.GetDelivered(), 1)
	assert.Equal(t, []string{"rotated"}, relay.GetDelivered()[0].Tokens)
}

func TestNotificationAppearsWithoutARelay(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Employee.RegisterPushToken(api.PushPlatformIos, "phone")

	approveLastWeek(firm)

	assert.Empty(t, firm.Server.DeliverOutbox())
	assert.Len(t, firm.Employee.ListNotifications(), 1)
}
