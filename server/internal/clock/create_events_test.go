package clock_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestReplayedBatchChangesNothing(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := newShift(firm.Project, getWednesdayInstant("08:00"), getWednesdayInstant("17:00"))
	postEvents(firm, firm.Employee, shift...)
	before := firm.Server.DumpTables()

	assert.Equal(t, []string{duplicate, duplicate}, postEvents(firm, firm.Employee, shift...))
	assert.Equal(t, before, firm.Server.DumpTables())
}

func TestCopyWithinOneBatchIsADuplicate(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	clockIn := newClockIn(firm.Project, getWednesdayInstant("08:00"))

	assert.Equal(t, []string{created, duplicate}, postEvents(firm, firm.Employee, clockIn, clockIn))
}

func TestAnotherEmployeesEventIDIsRefused(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	clockIn := newClockIn(firm.Project, getWednesdayInstant("08:00"))
	postEvents(firm, firm.Colleague, clockIn)

	assert.Equal(t, []string{"id_conflict"}, postEvents(firm, firm.Employee, clockIn))
}

func TestAnotherEmployeesShiftCannotBeClosed(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := newShift(firm.Project, getWednesdayInstant("08:00"), getWednesdayInstant("17:00"))
	postEvents(firm, firm.Colleague, shift[0])

	assert.Equal(t, []string{"shift_not_found"}, postEvents(firm, firm.Employee, shift[1]))
}

// postConcurrently sends each event in its own request at the same time, and returns the results.
func postConcurrently(firm *servertest.Firm, events ...event) []string {
	results := make([]string, len(events))
	var requests sync.WaitGroup
	for index, current := range events {
		requests.Go(func() { results[index] = postEvents(firm, firm.Employee, current)[0] })
	}
	requests.Wait()
	return results
}

func TestRacingClockInsGiveOneOpenShift(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	for hour := range 10 {
		start := firm.Server.Now().Add(time.Duration(hour-20) * time.Hour)
		first, second := newClockIn(firm.Project, start.Format(time.RFC3339)), newClockIn(firm.Project, start.Format(time.RFC3339))

		results := postConcurrently(firm, first, second)

		require.ElementsMatch(t, []string{created, "shift_already_open"}, results)
		accepted := []event{first, second}[slices.Index(results, created)]
		postEvents(firm, firm.Employee, newLaterEvent(accepted, "out", start.Add(time.Minute).Format(time.RFC3339)))
	}
}

func TestRacingCopiesOfOneEventAreStoredOnce(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	clockIn := newClockIn(firm.Project, getWednesdayInstant("08:00"))

	assert.ElementsMatch(t, []string{created, duplicate, duplicate}, postConcurrently(firm, clockIn, clockIn, clockIn))
}

func TestRefusedClockInBlocksNoLaterOne(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	withoutProject := newClockIn(firm.Project, getWednesdayInstant("03:00"))
	delete(withoutProject, "projectId")
	withoutLongitude := newClockIn(firm.Project, getWednesdayInstant("04:00"))
	withoutLongitude["latitude"] = 48.1

	results := postEvents(firm, firm.Employee,
		newClockIn(firm.AddProject("HB-110"), getWednesdayInstant("01:00")),
		newClockIn(firm.Server.NewFirm().Project, getWednesdayInstant("02:00")),
		withoutProject,
		withoutLongitude,
		newClockIn(firm.Project, getWednesdayInstant("05:00")))

	assert.Equal(t, []string{"not_assigned", "not_found", "project_required", "invalid_position", created}, results)
}

func TestOfflineClockInIsJudgedAtItsOwnTime(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	closeProject(firm, "2027-01-15T12:00:00Z")

	tuesday := postEvents(firm, firm.Employee, newShift(firm.Project, "2027-01-12T07:00:00Z", "2027-01-12T16:00:00Z")...)
	afterClosing := postEvents(firm, firm.Employee, newClockIn(firm.Project, "2027-01-15T13:00:00Z"))

	assert.Equal(t, []string{created, created}, tuesday)
	assert.Equal(t, []string{"project_not_active"}, afterClosing)
}

func TestShiftContinuesAfterItsProjectAndAssignmentEnded(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	clockIn := newClockIn(firm.Project, getWednesdayInstant("21:00"))
	postEvents(firm, firm.Employee, clockIn)
	closeProject(firm, getWednesdayInstant("22:00"))
	firm.Server.Exec("DELETE FROM assignments")

	results := postEvents(firm, firm.Employee,
		newLaterEvent(clockIn, "break_start", "2027-01-14T01:00:00Z"),
		newLaterEvent(clockIn, "break_end", "2027-01-14T01:30:00Z"),
		newLaterEvent(clockIn, "out", "2027-01-14T05:00:00Z"))

	assert.Equal(t, []string{created, created, created}, results)
}

func TestEventOver24HoursAheadIsRefused(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	results := postEvents(firm, firm.Employee, newShift(firm.Project, "2027-01-15T10:00:00Z", "2027-01-15T10:00:01Z")...)

	assert.Equal(t, []string{created, "event_in_future"}, results)
}

func TestEventsAreStoredInAnApprovedWeekAndChangeNoHours(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addReport(firm, model.ReportApproved)
	before := firm.Server.DumpTables()

	results := postEvents(firm, firm.Employee, newShift(firm.Project, getWednesdayInstant("08:00"), getWednesdayInstant("17:00"))...)

	assert.Equal(t, []string{created, created}, results)
	after := firm.Server.DumpTables()
	assert.Equal(t, before["time_reports"], after["time_reports"])
	assert.Equal(t, before["time_entries"], after["time_entries"])
}

func TestForgottenShiftStaysOpenAndCountsNothing(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	firm.AddShift(firm.Employee, servertest.ThisWeek, "08:00", "")

	firm.Server.RunPeriodicJobs()

	shift := getOnlyShift(t, firm.Employee)
	assert.Equal(t, "working", getStatus(shift))
	assert.Zero(t, shift.ClockedHours)
}

// newShifts returns the events of shiftCount shifts of one hour, one a day before firm's today.
func newShifts(firm *servertest.Firm, shiftCount int) []event {
	var events []event
	for index := range shiftCount {
		start := firm.Server.Now().AddDate(0, 0, index-shiftCount)
		events = append(events, newShift(firm.Project, start.Format(time.RFC3339), start.Add(time.Hour).Format(time.RFC3339))...)
	}
	return events
}

func TestFullBatchTakesAsManyStatementsAsOneEvent(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	singleCount := firm.Server.CountQueries(func() { postEvents(firm, firm.Colleague, newClockIn(firm.Project, servertest.StartTime)) })
	batchCount := firm.Server.CountQueries(func() { postEvents(firm, firm.Employee, newShifts(firm, 250)...) })

	assert.Equal(t, singleCount, batchCount)
	assert.Equal(t, 500, firm.Server.CountRows("clock_events", "employee_id = ?", firm.Employee.ID))
}

func TestBatchOver500EventsIsRefused(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	response := firm.Employee.Post("/clock-events", servertest.JSON{"sentAt": servertest.StartTime, "events": newShifts(firm, 251)})

	response.Expect(http.StatusUnprocessableEntity).ExpectFieldError("events", "too_many")
}

func TestEmptyBatchHasNoResults(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	assert.Empty(t, postEvents(firm, firm.Employee, []event{}...))
}
