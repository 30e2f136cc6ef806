package clock_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

func TestApproverSeesTheOriginalProjectOfAMovedShift(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	otherProject := firm.AddProject("HB-110")
	firm.Assign(firm.Employee, otherProject)
	original := firm.AddShift(firm.Employee, wednesday, "08:00", "18:00")

	postCorrection(firm, servertest.JSON{"shiftId": original.ID, "projectId": otherProject.ID}).Expect(http.StatusCreated)

	response := firm.Approver.Get("/shifts?employeeId=" + firm.Employee.ID.String())
	shift := servertest.Decode[api.ListShifts200JSONResponse](response, http.StatusOK).Items[0]
	require.Len(t, shift.PreviousProjects, 1)
	assert.Equal(t, firm.Project.ID, shift.PreviousProjects[0].ProjectID)
	assert.Equal(t, firm.Project.Name, shift.PreviousProjects[0].ProjectName)
}

func TestCorrectionOnTheSameProjectHasNoPreviousProjects(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	original := firm.AddShift(firm.Employee, wednesday, "08:00", "18:00")

	postCorrection(firm, servertest.JSON{"shiftId": original.ID}).Expect(http.StatusCreated)

	assert.Empty(t, getOnlyShift(t, firm.Employee).PreviousProjects)
}
