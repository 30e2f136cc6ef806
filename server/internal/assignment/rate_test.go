package assignment_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/servertest"
)

func changeRate(firm *servertest.Firm, assignment api.Assignment, effectiveDate, rate string) *servertest.Response {
	return firm.Manager.Post(getPath(assignment.ID)+"/change-rate", servertest.JSON{"effectiveDate": effectiveDate, "hourlyRate": rate})
}

func TestRateHasTheCurrencysMinorUnits(t *testing.T) {
	firm := newFirm(t)
	path := getPath(createAssignment(firm, nil).ID)

	for _, sample := range [][3]string{{"EUR", "90.5", "90.50"}, {"EUR", "0", "0.00"}, {"JPY", "9000.00", "9000"}, {"KWD", "30.125", "30.125"}} {
		firm.Server.Exec("UPDATE firms SET currency = ?", sample[0])

		updated := servertest.Decode[api.Assignment](firm.Manager.Patch(path, servertest.JSON{"hourlyRate": sample[1]}), http.StatusOK)

		assert.Equal(t, sample[2], updated.HourlyRate.MustGet())
	}
}

func TestRateIsNeverRounded(t *testing.T) {
	firm := newFirm(t)

	for currency, rate := range map[string]string{"EUR": "90.505", "JPY": "9000.5"} {
		firm.Server.Exec("UPDATE firms SET currency = ?", currency)

		response := firm.Manager.Post("/assignments", newBody(firm, servertest.JSON{"hourlyRate": rate}))

		response.ExpectFieldError("hourlyRate", "assignment_rate_too_precise")
	}
}

func TestOnlyManagersSeeRates(t *testing.T) {
	firm := newFirm(t)
	created := createAssignment(firm, servertest.JSON{"hourlyRate": "90.50"})

	for _, path := range []string{"/assignments", getPath(created.ID)} {
		assert.Contains(t, string(firm.Manager.Get(path).Body), `"hourlyRate":"90.50"`)
		assert.NotContains(t, string(firm.HR.Get(path).Expect(http.StatusOK).Body), "hourlyRate")
		assert.NotContains(t, string(firm.Employee.Get(path).Expect(http.StatusOK).Body), "hourlyRate")
	}
}

func TestRateChangeFromADateSplitsTheAssignment(t *testing.T) {
	firm := newFirm(t)
	original := createAssignment(firm, servertest.JSON{"hourlyRate": "90.50", "endDate": "2027-06-30"})

	continuation := servertest.Decode[api.Assignment](changeRate(firm, original, "2027-03-01", "95"), http.StatusOK)

	items := listAssignments(firm.Manager, "")
	require.Len(t, items, 2)
	describe := func(item api.Assignment) []string {
		return []string{item.ID.String(), string(item.StartDate), string(*item.EndDate), item.HourlyRate.MustGet(), item.Role}
	}
	assert.Equal(t, []string{original.ID.String(), "2027-01-04", "2027-02-28", "90.50", "Inspector"}, describe(items[0]))
	assert.Equal(t, []string{continuation.ID.String(), "2027-03-01", "2027-06-30", "95.00", "Inspector"}, describe(items[1]))
	assert.Equal(t, "95.00", getAuditEvent(t, firm, continuation.ID, audit.ActionCreated).Changes["hourlyRate"].To)
}

func TestRateChangeAppliesOtherFieldsToBothParts(t *testing.T) {
	firm := newFirm(t)
	original := createAssignment(firm, servertest.JSON{"hourlyRate": "90"})

	firm.Manager.Post(getPath(original.ID)+"/change-rate",
		servertest.JSON{"effectiveDate": "2027-03-01", "hourlyRate": "95", "role": "Lead", "endDate": "2027-06-30"}).Expect(http.StatusOK)

	items := listAssignments(firm.Manager, "")
	require.Len(t, items, 2)
	assert.Equal(t, []string{"Lead", "Lead"}, []string{items[0].Role, items[1].Role})
	assert.EqualValues(t, "2027-06-30", *items[1].EndDate)
}

func TestRefusedRateChangeStoresNoOtherField(t *testing.T) {
	firm := newFirm(t)
	original := createAssignment(firm, servertest.JSON{"hourlyRate": "90"})

	response := firm.Manager.Post(getPath(original.ID)+"/change-rate",
		servertest.JSON{"effectiveDate": "2027-03-01", "hourlyRate": "95", "role": "Lead", "endDate": "2027-02-28"})

	response.ExpectFieldError("effectiveDate", "assignment_rate_date_outside")
	assert.Equal(t, []api.Assignment{original}, listAssignments(firm.Manager, ""))
}

func TestRepeatedRateChangeSucceedsAndChangesNothing(t *testing.T) {
	for name, body := range map[string]servertest.JSON{
		"rate alone":   {"effectiveDate": "2027-03-01", "hourlyRate": "95"},
		"other fields": {"effectiveDate": "2027-03-01", "hourlyRate": nil, "role": "Lead", "endDate": "2027-06-30"},
	} {
		t.Run(name, func(t *testing.T) {
			firm := newFirm(t)
			path := getPath(createAssignment(firm, servertest.JSON{"hourlyRate": "90"}).ID) + "/change-rate"
			continuation := servertest.Decode[api.Assignment](firm.Manager.Post(path, body), http.StatusOK)
			expected := listAssignments(firm.Manager, "")

			repeated := servertest.Decode[api.Assignment](firm.Manager.Post(path, body), http.StatusOK)

			assert.Equal(t, continuation, repeated)
			assert.Equal(t, expected, listAssignments(firm.Manager, ""))
		})
	}
}

func TestRateChangeFromTheFirstDayOrToTheSameRateDoesNotSplit(t *testing.T) {
	firm := newFirm(t)
	original := createAssignment(firm, servertest.JSON{"hourlyRate": "90.50"})

	changeRate(firm, original, "2027-01-04", "95").Expect(http.StatusOK)
	changeRate(firm, original, "2027-03-01", "95.00").Expect(http.StatusOK)

	items := listAssignments(firm.Manager, "")
	require.Len(t, items, 1)
	assert.Equal(t, "95.00", items[0].HourlyRate.MustGet())
}

func TestRateChangeOutsideTheAssignmentIsRefused(t *testing.T) {
	firm := newFirm(t)
	original := createAssignment(firm, nil)

	for _, effectiveDate := range []string{"2027-01-03", "2028-01-01"} {
		changeRate(firm, original, effectiveDate, "95").ExpectFieldError("effectiveDate", "assignment_rate_date_outside")
	}
}

func TestRateChangeDoesNotNotifyTheEmployee(t *testing.T) {
	firm := newFirm(t)
	original := firm.Assign(firm.Employee, firm.Project)

	firm.Manager.Patch(getPath(original.ID), servertest.JSON{"hourlyRate": "90"}).Expect(http.StatusOK)
	changeRate(firm, api.Assignment{ID: original.ID}, "2027-03-01", "95").Expect(http.StatusOK)

	assert.Zero(t, countNotifications(firm, firm.Employee))
}

func TestTwoRatesOnOneDayAreRefused(t *testing.T) {
	firm := newFirm(t)
	first := createAssignment(firm, servertest.JSON{"hourlyRate": "90", "endDate": "2027-02-28"})
	createAssignment(firm, servertest.JSON{"hourlyRate": "95", "startDate": "2027-03-01"})

	response := firm.Manager.Patch(getPath(first.ID), servertest.JSON{"endDate": "2027-03-01"})

	response.ExpectProblem(http.StatusConflict, "assignment_rate_conflict")
}

func TestConcurrentRateChangesSplitOnce(t *testing.T) {
	firm := newFirm(t)
	original := createAssignment(firm, servertest.JSON{"hourlyRate": "90"})

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { changeRate(firm, original, "2027-03-01", "95") })
	}
	group.Wait()

	assert.Len(t, listAssignments(firm.Manager, ""), 2)
}
