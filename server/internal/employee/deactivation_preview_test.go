package employee_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func previewDeactivation(firm *servertest.Firm, person *servertest.Person) api.EmployeeDeactivationPreview {
	return servertest.Decode[api.EmployeeDeactivationPreview](firm.HR.Get(getPath(person)+"/deactivation-preview"), http.StatusOK)
}

func TestThePreviewSumsOnlyUnsubmittedHours(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddReport(firm.Employee, servertest.Today.WeekStart().AddDays(-7), 8*hours.One)
	firm.AddEntry(firm.Employee, firm.Project, servertest.Today, 3*hours.One)

	assert.Equal(t, 3*hours.One, previewDeactivation(firm, firm.Employee).UnsubmittedHours)
}

func TestThePreviewHasTheStartOfAnOpenShift(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	shift := firm.AddShift(firm.Employee, servertest.Today, "07:00", "")

	assert.WithinDuration(t, shift.StartedAt, *previewDeactivation(firm, firm.Employee).OpenShiftStartedAt, 0)
}

func TestThePreviewCountsThePeopleWhoWouldLoseTheirApprover(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	assert.Equal(t, 1, previewDeactivation(firm, firm.Approver).ApproveeCount)
}
