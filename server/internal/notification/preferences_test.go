package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/httpserver"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/servertest"
)

func TestKindThatIsOffIsNeitherStoredNorPushed(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Employee.RegisterPushToken(api.PushPlatformIos, "phone")
	setPreference(firm.Employee, notification.KindReportApproved, false)

	approveLastWeek(firm)

	assert.Empty(t, firm.Employee.ListNotifications())
	assert.Zero(t, firm.Server.CountRows("outbox_messages", "true"))
}

func TestSwitchAffectsOneKindOfOnePerson(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	setPreference(firm.Employee, notification.KindReportRejected, false)
	setPreference(firm.Colleague, notification.KindReportApproved, false)

	approveLastWeek(firm)

	assert.Len(t, firm.Employee.ListNotifications(), 1)
}

func TestKindCanBeSwitchedOnAgain(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	setPreference(firm.Employee, notification.KindReportApproved, false)
	setPreference(firm.Employee, notification.KindReportApproved, true)

	approveLastWeek(firm)

	assert.Len(t, firm.Employee.ListNotifications(), 1)
}

func TestSwitchIsListedAsStored(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	setPreference(firm.Employee, notification.KindTaskAssigned, false)

	assert.Subset(t, listPreferences(firm.Employee), []api.NotificationPreference{
		{Kind: api.NotificationKindTaskAssigned, Enabled: false}, {Kind: api.NotificationKindTaskCommented, Enabled: true},
	})
}

func TestSwitchesFollowPermissions(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	submitted := api.NotificationPreference{Kind: api.NotificationKindReportSubmitted, Enabled: true}

	assert.Contains(t, listPreferences(firm.Approver), submitted)
	assert.NotContains(t, listPreferences(firm.Employee), submitted)
}

func TestEveryKindOfTheContractHasASwitch(t *testing.T) {
	t.Parallel()
	contract, err := httpserver.LoadContract()
	require.NoError(t, err)

	var kinds []any
	for _, preference := range listPreferences(servertest.New(t).NewFirm().Owner) {
		kinds = append(kinds, string(preference.Kind))
	}

	assert.ElementsMatch(t, contract.Components.Schemas["NotificationKind"].Value.Enum, kinds)
}
