package leave_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestTheKindFilterMatchesOnlyKindsThatTheCallerReads(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	for _, person := range []*servertest.Person{firm.Employee, firm.Colleague, firm.Approver, firm.Manager} {
		firm.AddLeave(person, model.LeavePending, "2027-02-01", "2027-02-05")
		firm.AddLeave(person, model.LeaveApproved, "2027-03-01", "2027-03-05")
	}
	firm.Server.Exec("UPDATE leave_requests SET kind = 'sick'")

	for _, caller := range []*servertest.Person{firm.Employee, firm.Approver, firm.Manager, firm.HR} {
		var expected []uuid.UUID
		for _, item := range listLeave(caller, "").Items {
			if item.Kind != nil {
				expected = append(expected, item.ID)
			}
		}

		page := listLeave(caller, "kind=sick")

		assert.Equal(t, expected, listIDs(page), caller.FullName)
		assert.Len(t, expected, page.TotalCount, caller.FullName)
		assert.Empty(t, listLeave(caller, "kind=vacation").Items, caller.FullName)
	}
}
