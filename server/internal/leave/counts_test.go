package leave_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestTotalCountEqualsARecountAfterConcurrentChanges(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	var group sync.WaitGroup
	for index, date := range calendar.ListDates("2027-02-01", "2027-02-09") {
		id := firm.AddLeave(firm.Employee, model.LeavePending, date, date).ID
		firm.AddLeave(firm.Colleague, model.LeavePending, date, date)
		changes := []func() *servertest.Response{
			func() *servertest.Response { return approveLeave(firm.Manager, id) },
			func() *servertest.Response { return rejectLeave(firm.Manager, id, "Shutdown week") },
			func() *servertest.Response { return cancelLeave(firm.Employee, id) },
		}
		group.Go(func() { assert.Equal(t, http.StatusOK, changes[index%len(changes)]().Status) })
	}
	group.Wait()

	for _, query := range []string{
		"", "status=pending", "status=approved", "status=rejected", "status=cancelled", "decidable=true", "search=rossi", "from=2027-02-04",
	} {
		for _, caller := range []*servertest.Person{firm.Manager, firm.Approver, firm.Colleague} {
			assert.Len(t, listLeave(caller, query).Items, listLeave(caller, query+"&limit=1").TotalCount, "%s: %s", caller.FullName, query)
		}
	}
}

func TestFromFindsTheLongestLeaveOnItsLastDay(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	createLeave(firm.Employee, buildBody("2027-02-01", "2028-02-01"))

	assert.Len(t, listLeave(firm.Employee, "from=2028-02-01").Items, 1)
}
