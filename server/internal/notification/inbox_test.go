package notification_test

import (
	"errors"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/servertest"
)

func TestRolledBackCauseLeavesNoNotificationAndNoPush(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Employee.RegisterPushToken(api.PushPlatformIos, "phone")

	err := firm.Server.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, notification.Create(tx, firm.ID, newAssignmentEvent(firm)))
		return errors.New("the cause failed")
	})

	require.Error(t, err)
	assert.Empty(t, firm.Employee.ListNotifications())
	assert.Zero(t, firm.Server.CountRows("outbox_messages", "true"))
}

func TestActorIsNotNotified(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	event := newAssignmentEvent(firm)
	event.ActorID = &firm.Employee.ID

	createEvents(t, firm, event)

	assert.Empty(t, firm.Employee.ListNotifications())
}

func TestInactiveEmployeeIsNotNotified(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE employees SET active = false WHERE id = ?", firm.Employee.ID)

	createEvents(t, firm, newAssignmentEvent(firm))

	assert.Zero(t, firm.Server.CountRows("notifications", "true"))
}

func TestDeduplicationKeyNotifiesOnce(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	event := newAssignmentEvent(firm)
	event.DeduplicationKey = new("key")

	createEvents(t, firm, event, event)
	createEvents(t, firm, event)

	assert.Len(t, firm.Employee.ListNotifications(), 1)
}

func TestAnyNumberOfNotificationsTakesOneQuery(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	events := slices.Repeat([]notification.Event{newAssignmentEvent(firm)}, 300)

	queryCount := firm.Server.CountQueries(func() { createEvents(t, firm, events...) })

	assert.Equal(t, 1, queryCount)
	assert.Equal(t, 300, getUnreadCount(firm.Employee))
}

func TestListIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	createEvents(t, firm, newAssignmentEvent(firm))
	firm.Server.Advance(time.Minute)
	approveLastWeek(firm)

	first := servertest.Decode[api.ListNotifications200JSONResponse](firm.Employee.Get("/notifications?limit=1"), http.StatusOK)
	second := servertest.Decode[api.ListNotifications200JSONResponse](
		firm.Employee.Get("/notifications?limit=1&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, api.NotificationKindReportApproved, first.Items[0].Kind)
	assert.Equal(t, api.NotificationKindAssignmentChanged, second.Items[0].Kind)
	assert.Nil(t, second.NextCursor)
}

func TestListHoldsOnlyTheCallersNotifications(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	createEvents(t, firm, newAssignmentEvent(firm))

	assert.Empty(t, firm.Owner.ListNotifications())
	assert.Zero(t, getUnreadCount(firm.Owner))
}

func TestReadNotificationLeavesTheUnreadCountAndFilter(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	createEvents(t, firm, newAssignmentEvent(firm), newAssignmentEvent(firm))
	items := firm.Employee.ListNotifications()

	firm.Employee.Post("/notifications/"+items[0].ID.String()+"/read", nil).Expect(http.StatusOK)

	unread := servertest.Decode[api.ListNotifications200JSONResponse](firm.Employee.Get("/notifications?unread=true"), http.StatusOK)
	assert.Equal(t, items[1:], unread.Items)
	assert.Equal(t, 1, getUnreadCount(firm.Employee))
}

func TestReadAllAffectsOnlyTheCaller(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	event := newAssignmentEvent(firm)
	event.RecipientIDs = append(event.RecipientIDs, firm.Approver.ID)
	createEvents(t, firm, event)

	firm.Employee.Post("/notifications/read-all", nil).Expect(http.StatusNoContent)

	assert.Zero(t, getUnreadCount(firm.Employee))
	assert.Equal(t, 1, getUnreadCount(firm.Approver))
}

func TestDecidedReportNoLongerCountsOnAnyDecidersBell(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	report := firm.AddReport(firm.Colleague, servertest.LastWeek, hours.One)
	firm.AddReport(firm.Colleague, servertest.ThisWeek, hours.One)

	firm.ApproveReport(report)

	assert.Equal(t, 1, getUnreadCount(firm.Manager))
	assert.Equal(t, 1, getUnreadCount(firm.Owner))
}
