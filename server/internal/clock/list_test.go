package clock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/clock"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestOnlyTheOwnerSeesCoordinates(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, servertest.Today, "08:00", "")
	query := "employeeId=" + firm.Employee.ID.String()

	assert.InDelta(t, 48.1, *listEvents(firm.Employee, query).Items[0].Latitude, 0)
	for _, viewer := range []*servertest.Person{firm.Approver, firm.Manager, firm.HR} {
		shifts := servertest.Decode[api.ListShifts200JSONResponse](viewer.Get("/shifts?"+query), http.StatusOK).Items
		for _, visibleEvent := range []api.ClockEvent{listEvents(viewer, query).Items[0], shifts[0].Events[0]} {
			assert.True(t, visibleEvent.Latitude == nil && visibleEvent.Longitude == nil, viewer.FullName)
			assert.NotNil(t, visibleEvent.DistanceM, viewer.FullName)
		}
	}
}

func TestColleaguesAndOtherApproversSeeNothing(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Colleague, servertest.Today, "08:00", "")
	query := "employeeId=" + firm.Colleague.ID.String()

	for _, viewer := range []*servertest.Person{firm.Employee, firm.Approver} {
		assert.Empty(t, listEvents(viewer, query).Items)
		assert.Empty(t, servertest.Decode[api.ListShifts200JSONResponse](viewer.Get("/shifts?"+query), http.StatusOK).Items)
	}
}

func TestRangeSelectsEventsByWorkDate(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, "2027-01-10", "22:00", "06:00")

	assert.Len(t, listEvents(firm.Employee, "from=2027-01-04&to=2027-01-10").Items, 2)
	assert.Empty(t, listEvents(firm.Employee, "from=2027-01-11&to=2027-01-17").Items)
}

func TestPagesKeepTheOrderOfEventsWithEqualTimes(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	events := append(newShift(firm.Project, getWednesdayInstant("08:00"), getWednesdayInstant("12:00")), newClockIn(firm.Project, getWednesdayInstant("12:00")))
	postEvents(firm, firm.Employee, events...)

	first := listEvents(firm.Employee, "limit=2")
	second := listEvents(firm.Employee, "limit=2&cursor="+*first.NextCursor)

	assert.Equal(t, []any{events[0]["id"], events[1]["id"], events[2]["id"]}, []any{first.Items[0].ID, first.Items[1].ID, second.Items[0].ID})
	assert.Nil(t, second.NextCursor)
}

func TestLoadDaysSumsShiftsAndMergesFlags(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, servertest.Today, "04:00", "06:00", model.FlagNoLocation)
	firm.AddShift(firm.Employee, servertest.Today, "07:00", "07:30", model.FlagClockSkew)
	firm.AddShift(firm.Employee, servertest.Today, "08:00", "")

	days, err := clock.LoadDays(firm.Server.DB, []uuid.UUID{firm.Employee.ID}, servertest.ThisWeek, servertest.Today)

	require.NoError(t, err)
	expected := clock.Day{ClockedTime: 150 * time.Minute, HasOpenShift: true, Flags: []string{"clock_skew", "no_location"}}
	assert.Equal(t, map[clock.DayKey]clock.Day{{EmployeeID: firm.Employee.ID, WorkDate: servertest.Today}: expected}, days)
}

func TestEventsAreAppendOnly(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, servertest.Today, "08:00", "")

	for _, statement := range []string{"UPDATE clock_events SET at = now()", "UPDATE clock_events SET latitude = 1", "DELETE FROM clock_events"} {
		assert.ErrorContains(t, firm.Server.DB.Exec(statement).Error, "append-only", statement)
	}
}

func TestEraseCoordinatesAffectsOneEmployee(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, servertest.Today, "08:00", "")
	firm.AddShift(firm.Colleague, servertest.Today, "08:00", "")

	require.NoError(t, clock.EraseCoordinates(firm.Server.DB, firm.Employee.ID))

	assert.Nil(t, listEvents(firm.Employee, "").Items[0].Latitude)
	assert.NotNil(t, listEvents(firm.Colleague, "").Items[0].Latitude)
}

func TestWithoutAFilterEveryReadableEventIsListed(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, servertest.Today, "08:00", "10:00")
	firm.AddShift(firm.Colleague, servertest.Today, "08:00", "10:00")

	for viewer, expectedCount := range map[*servertest.Person]int{firm.Employee: 2, firm.Approver: 2, firm.Manager: 4, firm.HR: 4} {
		assert.Len(t, listEvents(viewer, "from=2027-01-11&to=2027-01-17").Items, expectedCount, viewer.FullName)
	}
}

func TestEventsAreFilteredByTypeAndProject(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, servertest.Today, "08:00", "10:00")

	assert.Len(t, listEvents(firm.HR, "type=out&projectId="+firm.Project.ID.String()).Items, 1)
	assert.Empty(t, listEvents(firm.HR, "projectId="+firm.AddProject("HB-110").ID.String()).Items)
}
