package clock_test

import (
	"maps"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

const wednesday calendar.Date = "2027-01-13"

// newCorrection returns a body for Wednesday 08:00 to 16:00 in Berlin with 30 minutes of breaks.
func newCorrection(firm *servertest.Firm, fields servertest.JSON) servertest.JSON {
	body := servertest.JSON{
		"id": uuid.New(), "projectId": firm.Project.ID, "startedAt": getWednesdayInstant("07:00"), "endedAt": getWednesdayInstant("15:00"),
		"breakMinutes": 30, "reason": "Phone was in the locker",
	}
	maps.Copy(body, fields)
	return body
}

func postCorrection(firm *servertest.Firm, fields servertest.JSON) *servertest.Response {
	return firm.Employee.Post("/shift-corrections", newCorrection(firm, fields))
}

func TestApproverSeesTheOriginalBesideTheCorrection(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	original := firm.AddShift(firm.Employee, wednesday, "08:00", "18:00")

	postCorrection(firm, servertest.JSON{"shiftId": original.ID}).Expect(http.StatusCreated)

	response := firm.Approver.Get("/shifts?employeeId=" + firm.Employee.ID.String())
	shift := servertest.Decode[api.ListShifts200JSONResponse](response, http.StatusOK).Items[0]
	assert.Equal(t, "7.5", shift.ClockedHours.String())
	assert.Equal(t, []api.ClockFlag{"corrected"}, shift.Flags)
	assert.Equal(t, *original.EndedAt, shift.Events[1].At)
	assert.Equal(t, "Phone was in the locker", shift.Corrections[0].Reason)
}

func TestMissingShiftIsAddedWithoutEvents(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)

	postCorrection(firm, nil).Expect(http.StatusCreated)

	shift := getOnlyShift(t, firm.Employee)
	assert.Equal(t, wednesday, shift.WorkDate)
	assert.Equal(t, "7.5", shift.ClockedHours.String())
	assert.Empty(t, shift.Events)
}

func TestDelayedCopyOfACorrectionCannotUndoALaterOne(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	first := servertest.JSON{"id": uuid.New()}
	postCorrection(firm, first).Expect(http.StatusCreated)
	postCorrection(firm, servertest.JSON{"shiftId": first["id"], "breakMinutes": 0}).Expect(http.StatusCreated)

	postCorrection(firm, first).Expect(http.StatusOK)

	shift := getOnlyShift(t, firm.Employee)
	assert.Equal(t, "8", shift.ClockedHours.String())
	assert.Len(t, shift.Corrections, 2)
}

func TestCorrectionWritesAnAuditRow(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := firm.AddShift(firm.Employee, wednesday, "08:00", "18:00")

	postCorrection(firm, servertest.JSON{"shiftId": shift.ID, "breakMinutes": 0}).Expect(http.StatusCreated)

	var row model.AuditEvent
	require.NoError(t, firm.Server.DB.Take(&row, "entity_id = ? AND action = 'corrected'", shift.ID).Error)
	assert.Equal(t, map[string]model.AuditChange{"endedAt": {From: getWednesdayInstant("17:00"), To: getWednesdayInstant("15:00")}}, row.Changes)
}

func TestCorrectionNeedsAnEditableWeek(t *testing.T) {
	t.Parallel()
	for status, expected := range map[string]int{
		model.ReportDraft: http.StatusCreated, model.ReportRejected: http.StatusCreated,
		model.ReportSubmitted: http.StatusConflict, model.ReportApproved: http.StatusConflict,
	} {
		t.Run(status, func(t *testing.T) {
			t.Parallel()
			firm := newFirm(t)
			shift := firm.AddShift(firm.Employee, wednesday, "08:00", "18:00")
			addReport(firm, status)

			postCorrection(firm, servertest.JSON{"shiftId": shift.ID}).Expect(expected)
			postCorrection(firm, servertest.JSON{"startedAt": getWednesdayInstant("19:00"), "endedAt": getWednesdayInstant("20:00")}).Expect(expected)
		})
	}
}

func TestShiftCannotBeMovedOutOfALockedWeek(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := firm.AddShift(firm.Employee, wednesday, "08:00", "18:00")
	addReport(firm, model.ReportApproved)

	response := postCorrection(firm, servertest.JSON{"shiftId": shift.ID, "startedAt": "2027-01-08T07:00:00Z", "endedAt": "2027-01-08T15:00:00Z"})

	response.ExpectProblem(http.StatusConflict, "report_locked")
}

func TestOpenShiftCanBeEndedInALockedWeekOnAClosedProject(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := firm.AddShift(firm.Employee, wednesday, "08:00", "")
	addReport(firm, model.ReportApproved)
	closeProject(firm, "2027-01-12T00:00:00Z")
	firm.Server.SetNow(servertest.StartTime)

	postCorrection(firm, servertest.JSON{"shiftId": shift.ID}).Expect(http.StatusCreated)

	assert.Equal(t, "7.5", getOnlyShift(t, firm.Employee).ClockedHours.String())
}

func TestEndingAShiftInALockedWeekCannotMoveItsStart(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	shift := firm.AddShift(firm.Employee, wednesday, "09:00", "")
	addReport(firm, model.ReportApproved)

	postCorrection(firm, servertest.JSON{"shiftId": shift.ID}).ExpectProblem(http.StatusConflict, "report_locked")
}

func TestCorrectionKeepsAnInheritedWorkDate(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	switched := newClockIn(firm.Project, getWednesdayInstant("01:00"))
	postEvents(firm, firm.Employee, append(newShift(firm.Project, "2027-01-12T21:00:00Z", getWednesdayInstant("01:00")), switched)...)

	postCorrection(firm, servertest.JSON{"shiftId": switched["id"], "startedAt": getWednesdayInstant("01:30")}).Expect(http.StatusCreated)

	assert.Equal(t, wednesday.AddDays(-1), listShifts(firm.Employee)[0].WorkDate)
}

func TestRefusedCorrectionChangesNothing(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	evening := firm.AddShift(firm.Employee, wednesday, "18:00", "20:00")
	colleagues := firm.AddShift(firm.Colleague, wednesday, "08:00", "17:00")
	unassigned := firm.AddProject("HB-110")
	before := firm.Server.DumpTables()

	for code, fields := range map[string]servertest.JSON{
		"validation_failed":   {"reason": "  "},
		"end_not_after_start": {"endedAt": getWednesdayInstant("07:00")},
		"shift_too_long":      {"startedAt": "2027-01-12T13:59:00Z"},
		"breaks_exceed_shift": {"breakMinutes": 481},
		"event_in_future":     {"startedAt": "2027-01-15T09:00:00Z", "endedAt": "2027-01-15T11:00:00Z"},
		"shift_overlap":       {"endedAt": getWednesdayInstant("17:01")},
		"not_assigned":        {"shiftId": evening.ID, "projectId": unassigned.ID},
		"not_found":           {"shiftId": colleagues.ID},
		"id_conflict":         {"id": evening.ID},
	} {
		response := postCorrection(firm, fields)

		assert.Equal(t, code, servertest.Decode[api.Problem](response, response.Status).Code)
	}
	assert.Equal(t, before, firm.Server.DumpTables())
}

func TestCorrectionRacingABreakIsNeverUndone(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	for dayOffset := range 10 {
		shift := firm.AddShift(firm.Employee, wednesday.AddDays(dayOffset-10), "08:00", "")
		breakStart := newLaterEvent(event{"id": shift.ID}, "break_start", shift.StartedAt.Format(time.RFC3339))
		fields := servertest.JSON{"shiftId": shift.ID, "startedAt": shift.StartedAt, "endedAt": shift.StartedAt.Add(time.Hour)}

		var requests sync.WaitGroup
		requests.Go(func() { postCorrection(firm, fields) })
		requests.Go(func() { postEvents(firm, firm.Employee, breakStart) })
		requests.Wait()

		require.Equal(t, "0.5", listShifts(firm.Employee)[0].ClockedHours.String())
	}
}
