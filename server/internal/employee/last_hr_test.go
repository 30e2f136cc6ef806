package employee_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/servertest"
)

var withoutHRRole = servertest.JSON{"roles": []string{"employee"}}

func TestTheLastHRAdministratorKeepsTheRoleAndStaysActive(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.HR.Patch(getPath(firm.Owner), withoutHRRole).Expect(http.StatusOK)

	firm.HR.Patch(getPath(firm.HR), withoutHRRole).ExpectProblem(http.StatusConflict, "last_hr_administrator")
	firm.HR.Patch(getPath(firm.HR), servertest.JSON{"active": false}).ExpectProblem(http.StatusConflict, "last_hr_administrator")
}

func TestConcurrentRoleRemovalsKeepOneHRAdministrator(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for range 5 {
		firm := server.NewFirm()

		var requests sync.WaitGroup
		requests.Go(func() { firm.HR.Patch(getPath(firm.HR), withoutHRRole) })
		requests.Go(func() { firm.Owner.Patch(getPath(firm.Owner), servertest.JSON{"active": false}) })
		requests.Wait()

		assert.Equal(t, 1, server.CountRows("employees", "firm_id = ? AND active AND 'hr' = ANY (roles)", firm.ID))
	}
}
