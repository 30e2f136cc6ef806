package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func getUnbilledAmount(t *testing.T, firm *servertest.Firm) string {
	t.Helper()
	items := listUnbilled(firm)
	require.Len(t, items, 1)
	return items[0].Amount
}

func TestUnbilledHoursFollowEachApproval(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.SetRate(firm.Colleague, "100")
	require.Empty(t, listUnbilled(firm))

	firm.ApproveReport(firm.AddReport(firm.Employee, servertest.LastWeek, 2*hours.One))
	assert.Equal(t, "181.00", getUnbilledAmount(t, firm))

	firm.ApproveReport(firm.AddReport(firm.Colleague, servertest.LastWeek, hours.One))
	assert.Equal(t, "281.00", getUnbilledAmount(t, firm))
}

func TestUnbilledHoursFollowARateChange(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 2*hours.One)
	require.Equal(t, "181.00", getUnbilledAmount(t, firm))

	firm.SetRate(firm.Employee, "100")

	assert.Equal(t, "200.00", getUnbilledAmount(t, firm))
}

func TestUnbilledHoursFollowANewTimesheet(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, 2*hours.One)
	require.Equal(t, "181.00", getUnbilledAmount(t, firm))

	firm.AddClientTimesheet(monthStart, monthEnd)

	assert.Empty(t, listUnbilled(firm))
}

func TestUnbilledHoursFollowAVoidedTimesheet(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	require.Empty(t, listUnbilled(firm))

	firm.Manager.Post(getPath(timesheet, "/void"), nil).Expect(http.StatusOK)

	assert.Equal(t, "724.00", getUnbilledAmount(t, firm))
}
