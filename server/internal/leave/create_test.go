package leave_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestARequestIsPendingAndNotifiesTheApprover(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	leave := createLeave(firm.Employee, buildBody("2027-02-01", "2027-02-05"))

	assert.Equal(t, api.LeaveStatusPending, leave.Status)
	assert.Equal(t, []uuid.UUID{firm.Approver.ID}, listRecipients(firm, "leave_requested"))
}

func TestARequestWithoutAnApproverNotifiesTheManagers(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	createLeave(firm.Colleague, buildBody("2027-02-01", "2027-02-05"))

	assert.ElementsMatch(t, []uuid.UUID{firm.Owner.ID, firm.Manager.ID}, listRecipients(firm, "leave_requested"))
}

func TestLeaveThatHRRecordsIsApprovedAndNotifiesTheEmployee(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	leave := createLeave(firm.HR, buildBodyFor(firm.Employee))

	assert.Equal(t, api.LeaveStatusApproved, leave.Status)
	assert.Equal(t, "Helen Brandt", *leave.DecidedByName)
	assert.Equal(t, []uuid.UUID{firm.Employee.ID}, listRecipients(firm, "leave_approved"))
}

func TestHRsOwnLeaveIsPending(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	assert.Equal(t, api.LeaveStatusPending, createLeave(firm.Owner, buildBodyFor(firm.Owner)).Status)
}

func TestLeaveIsNotRecordedForAnAnonymizedEmployee(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE employees SET anonymized = true, active = false, deactivated_on = '2027-01-13' WHERE id = ?", firm.Employee.ID)

	firm.HR.Post("/leave-requests", buildBodyFor(firm.Employee)).ExpectProblem(http.StatusConflict, "leave_employee_anonymized")
}

func TestWorkingDaysExcludeWeekendsAndHolidays(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Insert(&model.Holiday{ID: uuid.New(), FirmID: firm.ID, Date: "2027-02-08", Name: "Carnival"})

	leave := createLeave(firm.Employee, buildBody("2027-02-04", "2027-02-09"))
	approved := servertest.Decode[api.LeaveRequest](approveLeave(firm.Approver, leave.ID), http.StatusOK)

	assert.Equal(t, 3, leave.WorkingDayCount)
	assert.Equal(t, 3, approved.WorkingDayCount)
}

func TestAnEndBeforeTheStartIsRefused(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.Employee.Post("/leave-requests", buildBody("2027-02-02", "2027-02-01")).ExpectFieldError("endDate", "leave_end_before_start")
}

func TestLeaveLastsAtMost366Days(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.Employee.Post("/leave-requests", buildBody("2027-02-01", "2028-02-02")).ExpectFieldError("endDate", "leave_too_long")
	firm.Employee.Post("/leave-requests", buildBody("2027-02-01", "2028-02-01")).Expect(http.StatusCreated)
}

func TestOnlyPendingAndApprovedLeaveBlocksItsDates(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	expectedByStatus := map[string]int{
		model.LeavePending: http.StatusConflict, model.LeaveApproved: http.StatusConflict,
		model.LeaveRejected: http.StatusCreated, model.LeaveCancelled: http.StatusCreated,
	}
	for status, expected := range expectedByStatus {
		firm := server.NewFirm()
		addFebruaryLeave(firm, firm.Employee, status)

		response := firm.Employee.Post("/leave-requests", buildBody("2027-02-05", "2027-02-08"))

		assert.Equal(t, expected, response.Status, status)
	}
}

func TestLeaveMayStartTheDayAfterOtherLeave(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	addFebruaryLeave(firm, firm.Employee, model.LeaveApproved)

	firm.Employee.Post("/leave-requests", buildBody("2027-02-06", "2027-02-08")).Expect(http.StatusCreated)
}

func TestOneOfSeveralConcurrentOverlappingRequestsIsStored(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	responses := make([]*servertest.Response, 8)

	var group sync.WaitGroup
	for index := range responses {
		sender := []*servertest.Person{firm.Employee, firm.HR}[index%2]
		body := buildBody(fmt.Sprintf("2027-02-0%d", index+1), "2027-02-10")
		body["employeeId"] = firm.Employee.ID
		group.Go(func() { responses[index] = sender.Post("/leave-requests", body) })
	}
	group.Wait()

	assert.Equal(t, 1, firm.Server.CountRows("leave_requests", "true"))
	for _, response := range responses {
		if response.Status != http.StatusCreated {
			response.ExpectProblem(http.StatusConflict, "leave_overlap")
		}
	}
}
