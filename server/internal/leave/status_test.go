package leave_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestApprovalNamesTheDeciderAndNotifiesTheEmployee(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := addFebruaryLeave(firm, firm.Employee, model.LeavePending)

	approveLeave(firm.Approver, id).Expect(http.StatusOK)

	leave := getLeave(firm.Employee, id)
	assert.Equal(t, api.LeaveStatusApproved, leave.Status)
	assert.Equal(t, firm.Approver.ID, *leave.DecidedBy)
	assert.Equal(t, []uuid.UUID{firm.Employee.ID}, listRecipients(firm, "leave_approved"))
}

func TestRejectionGivesTheEmployeeTheComment(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := addFebruaryLeave(firm, firm.Employee, model.LeavePending)

	rejectLeave(firm.Manager, id, "Shutdown week").Expect(http.StatusOK)

	assert.Equal(t, "Shutdown week", *getLeave(firm.Employee, id).Comment)
	assert.Equal(t, []uuid.UUID{firm.Employee.ID}, listRecipients(firm, "leave_rejected"))
}

func TestRejectionNeedsAComment(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	rejectLeave(firm.Manager, addFebruaryLeave(firm, firm.Employee, model.LeavePending), "  ").Expect(http.StatusUnprocessableEntity)
}

func TestNobodyDecidesTheirOwnLeave(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	for _, person := range []*servertest.Person{firm.Owner, firm.Approver} {
		id := addFebruaryLeave(firm, person, model.LeavePending)

		approveLeave(person, id).ExpectProblem(http.StatusForbidden, "forbidden")
		rejectLeave(person, id, "No").ExpectProblem(http.StatusForbidden, "forbidden")
	}
}

func TestAnApproverDoesNotDecideOtherPeoplesLeave(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	approveLeave(firm.Approver, addFebruaryLeave(firm, firm.Colleague, model.LeavePending)).Expect(http.StatusNotFound)
}

func TestCancelledLeaveCannotBeApproved(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	approveLeave(firm.Manager, addFebruaryLeave(firm, firm.Employee, model.LeaveCancelled)).ExpectProblem(http.StatusConflict, "leave_not_pending")
}

func TestOneOfTwoConcurrentDecisionsSucceeds(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := addFebruaryLeave(firm, firm.Employee, model.LeavePending)

	var approval, rejection *servertest.Response
	var group sync.WaitGroup
	group.Go(func() { approval = approveLeave(firm.Approver, id) })
	group.Go(func() { rejection = rejectLeave(firm.Manager, id, "Shutdown week") })
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{approval.Status, rejection.Status})
	assert.Equal(t, 1, firm.Server.CountRows("notifications", "subject_id = ?", id))
}

func TestTheOwnerCancelsApprovedLeaveOnItsFirstDay(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := firm.AddLeave(firm.Employee, model.LeaveApproved, servertest.Today, "2027-01-15").ID

	assert.Equal(t, api.LeaveStatusCancelled, servertest.Decode[api.LeaveRequest](cancelLeave(firm.Employee, id), http.StatusOK).Status)
}

func TestOnlyHRCancelsApprovedLeaveAfterItsFirstDay(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := firm.AddLeave(firm.Employee, model.LeaveApproved, servertest.Today, "2027-01-15").ID
	firm.Server.SetNow("2027-01-14T23:00:00Z") // Midnight in Berlin.

	cancelLeave(firm.Employee, id).ExpectProblem(http.StatusConflict, "leave_started")
	cancelLeave(firm.HR, id).Expect(http.StatusOK)
}

func TestTheOwnerCancelsAPendingRequestForPastDates(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	cancelLeave(firm.Employee, firm.AddLeave(firm.Employee, model.LeavePending, "2027-01-04", "2027-01-05").ID).Expect(http.StatusOK)
}

func TestTheApproverIsNotifiedWhenTheOwnerCancelsApprovedLeave(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	cancelLeave(firm.Employee, addFebruaryLeave(firm, firm.Employee, model.LeaveApproved)).Expect(http.StatusOK)

	assert.Equal(t, []string{"Jonas Okafor cancelled leave for 1 – 5 February."}, firm.Approver.ListNotificationBodies())
}

func TestTheOwnerIsNotifiedWhenHRCancelsTheirLeave(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	cancelLeave(firm.HR, addFebruaryLeave(firm, firm.Employee, model.LeaveApproved)).Expect(http.StatusOK)

	assert.Equal(t, []uuid.UUID{firm.Employee.ID}, listRecipients(firm, "leave_cancelled"))
}

func TestAWithdrawnRequestLeavesNothingUnread(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	leave := createLeave(firm.Employee, buildBody("2027-02-01", "2027-02-05"))

	cancelLeave(firm.Employee, leave.ID).Expect(http.StatusOK)

	assert.Zero(t, firm.Server.CountRows("notifications", "read_at IS NULL"))
}

func TestRejectedLeaveCannotBeCancelled(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	cancelLeave(firm.Employee, addFebruaryLeave(firm, firm.Employee, model.LeaveRejected)).ExpectProblem(http.StatusConflict, "leave_not_cancellable")
}

func TestEveryChangeIsAuditedWithoutKindNoteOrComment(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	rejected := createLeave(firm.Employee, buildBody("2027-02-01", "2027-02-05"))
	rejectLeave(firm.Manager, rejected.ID, "See a doctor first").Expect(http.StatusOK)
	cancelled := createLeave(firm.Employee, buildBody("2027-02-01", "2027-02-05"))
	approveLeave(firm.Manager, cancelled.ID).Expect(http.StatusOK)
	cancelLeave(firm.Employee, cancelled.ID).Expect(http.StatusOK)

	assert.Equal(t, 5, firm.Server.CountRows("audit_events", "entity = 'leave_request'"))
	assert.NotRegexp(t, "sick|surgery|doctor", firm.Server.DumpTables()["audit_events"])
}
