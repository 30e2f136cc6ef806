package leave_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestDecidersReadKindAndNoteWhileLeaveIsPending(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := addFebruaryLeave(firm, firm.Employee, model.LeavePending)

	for _, decider := range []*servertest.Person{firm.Approver, firm.Manager} {
		leave := getLeave(decider, id)
		assert.EqualValues(t, "vacation", *leave.Kind)
		assert.Equal(t, "Family trip", *leave.Note)
	}
}

func TestDecidersGetNoKindOrNoteAfterwards(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := addFebruaryLeave(firm, firm.Employee, model.LeavePending)
	addFebruaryLeave(firm, firm.Employee, model.LeaveRejected)
	addFebruaryLeave(firm, firm.Employee, model.LeaveCancelled)

	responses := []*servertest.Response{approveLeave(firm.Approver, id)}
	for _, decider := range []*servertest.Person{firm.Approver, firm.Manager} {
		responses = append(responses, decider.Get("/leave-requests"), decider.Get("/leave-requests/"+id.String()))
	}

	for _, response := range responses {
		assert.NotRegexp(t, "vacation|Family", string(response.Expect(http.StatusOK).Body))
	}
}

func TestTheOwnerAndHRReadKindAndNoteOfApprovedLeave(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := addFebruaryLeave(firm, firm.Employee, model.LeaveApproved)

	for _, reader := range []*servertest.Person{firm.Employee, firm.HR} {
		leave := getLeave(reader, id)
		assert.EqualValues(t, "vacation", *leave.Kind)
		assert.Equal(t, "Family trip", *leave.Note)
	}
}

func TestADecisionsCommentIsHiddenFromOtherManagers(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := addFebruaryLeave(firm, firm.Employee, model.LeavePending)
	rejectLeave(firm.Approver, id, "Move the surgery").Expect(http.StatusOK)

	assert.Nil(t, getLeave(firm.Manager, id).Comment)
	assert.Equal(t, "Move the surgery", *getLeave(firm.Approver, id).Comment)
}

func TestEachRoleListsWhatItMayRead(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	employeeLeave := addFebruaryLeave(firm, firm.Employee, model.LeaveApproved)
	colleagueLeave := addFebruaryLeave(firm, firm.Colleague, model.LeaveApproved)

	assert.Equal(t, []uuid.UUID{employeeLeave}, listIDs(listLeave(firm.Employee, "")))
	assert.Equal(t, []uuid.UUID{employeeLeave}, listIDs(listLeave(firm.Approver, "")))
	assert.ElementsMatch(t, []uuid.UUID{employeeLeave, colleagueLeave}, listIDs(listLeave(firm.Manager, "")))
	assert.ElementsMatch(t, []uuid.UUID{employeeLeave, colleagueLeave}, listIDs(listLeave(firm.HR, "")))
}

func TestAFilterDoesNotWidenWhatAnEmployeeReads(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addFebruaryLeave(firm, firm.Colleague, model.LeavePending)

	assert.Zero(t, listLeave(firm.Employee, "employeeId="+firm.Colleague.ID.String()).TotalCount)
}

func TestDecidableLeaveIsPendingNotOwnAndEarliestFirst(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	later := firm.AddLeave(firm.Colleague, model.LeavePending, "2027-03-01", "2027-03-01")
	earlier := addFebruaryLeave(firm, firm.Employee, model.LeavePending)
	addFebruaryLeave(firm, firm.Manager, model.LeavePending)
	addFebruaryLeave(firm, firm.Colleague, model.LeaveApproved)

	assert.Equal(t, []uuid.UUID{earlier, later.ID}, listIDs(listLeave(firm.Manager, "decidable=true")))
}

func TestANewApproverGetsWaitingLeave(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := addFebruaryLeave(firm, firm.Employee, model.LeavePending)

	firm.Server.Exec("UPDATE employees SET approver_id = ? WHERE id = ?", firm.Colleague.ID, firm.Employee.ID)

	assert.Equal(t, []uuid.UUID{id}, listIDs(listLeave(firm.Colleague, "decidable=true")))
	assert.Empty(t, listLeave(firm.Approver, "decidable=true").Items)
}

func TestTheOnlyManagersLeaveHasNoDecider(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	ownerLeave := addFebruaryLeave(firm, firm.Owner, model.LeavePending)
	colleagueLeave := addFebruaryLeave(firm, firm.Colleague, model.LeavePending)

	firm.Server.Exec("UPDATE employees SET roles = '{employee}' WHERE id = ?", firm.Manager.ID)

	assert.False(t, getLeave(firm.Owner, ownerLeave).HasDecider)
	assert.True(t, getLeave(firm.Colleague, colleagueLeave).HasDecider)
}

func TestADateRangeFindsLeaveThatTouchesIt(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	id := addFebruaryLeave(firm, firm.Employee, model.LeaveApproved)
	firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-02-11", "2027-02-12")

	assert.Equal(t, []uuid.UUID{id}, listIDs(listLeave(firm.Employee, "from=2027-02-05&to=2027-02-10")))
}

func TestPagesFollowEachOtherAndCountAllRows(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	earlier := addFebruaryLeave(firm, firm.Employee, model.LeaveApproved)
	later := firm.AddLeave(firm.Employee, model.LeaveApproved, "2027-03-01", "2027-03-01")

	first := listLeave(firm.Employee, "limit=1")
	second := listLeave(firm.Employee, "limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []uuid.UUID{later.ID, earlier}, append(listIDs(first), listIDs(second)...))
	assert.Equal(t, 2, second.TotalCount)
}
