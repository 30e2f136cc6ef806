package access_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
)

func TestAnAccountWithoutAProfileHasNoPermission(t *testing.T) {
	assert.Empty(t, (&access.Caller{AccountID: uuid.New()}).Permissions())
}

func TestAnApproverGainsOnlyTheRightToDecide(t *testing.T) {
	approver := &access.Caller{EmployeeID: uuid.New(), IsApprover: true}

	assert.ElementsMatch(t, []api.Permission{api.PermissionTrackTime, api.PermissionViewTasks, api.PermissionDecideReports}, approver.Permissions())
}

func TestHRNeitherDecidesNorBills(t *testing.T) {
	administrator := &access.Caller{EmployeeID: uuid.New(), IsHR: true}

	assert.False(t, administrator.Can(api.PermissionDecideReports))
	assert.False(t, administrator.Can(api.PermissionManageBilling))
}

func TestAnApproverDecidesOnlyForTheirOwnPeople(t *testing.T) {
	approver := &access.Caller{EmployeeID: uuid.New(), IsApprover: true}

	assert.True(t, approver.CanDecideFor(uuid.New(), &approver.EmployeeID))
	assert.False(t, approver.CanDecideFor(uuid.New(), new(uuid.New())))
	assert.False(t, approver.CanDecideFor(uuid.New(), nil))
}

func TestAManagerDecidesForEveryoneButThemselves(t *testing.T) {
	manager := &access.Caller{EmployeeID: uuid.New(), IsManager: true}

	assert.True(t, manager.CanDecideFor(uuid.New(), nil))
	assert.False(t, manager.CanDecideFor(manager.EmployeeID, nil))
}

func TestTheZeroPolicyAllowsNobody(t *testing.T) {
	owner := &access.Caller{EmployeeID: uuid.New(), IsManager: true, IsHR: true}

	assert.ErrorContains(t, access.Policy{}.Authorize(owner), "forbidden")
}

func TestAPolicyNeedsAnyOneOfItsPermissions(t *testing.T) {
	policy, err := access.ParsePolicy([]any{"manage_people", "manage_billing"})
	require.NoError(t, err)

	assert.NoError(t, policy.Authorize(&access.Caller{EmployeeID: uuid.New(), IsManager: true}))
	assert.Error(t, policy.Authorize(&access.Caller{EmployeeID: uuid.New()}))
}

func TestAMissingOrUnknownPolicyIsAnError(t *testing.T) {
	for _, extension := range []any{nil, "everyone", []any{}, []any{"manage_everything"}} {
		_, err := access.ParsePolicy(extension)

		assert.Error(t, err, extension)
	}
}
