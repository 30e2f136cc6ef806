package employee_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

func TestSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddPerson("Łucja Brandão")

	for _, search := range []string{"LUCJA", "brandao", "BRAND%C3%83O"} {
		assert.Len(t, servertest.Decode[api.EmployeePage](firm.Manager.Get("/employees?search="+search), http.StatusOK).Items, 1, search)
	}
}

func TestAnAddressOrNumberFiltersInAnyCaseForThoseWhoMayReadIt(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	for _, filter := range []string{"email=" + strings.ToUpper(firm.Employee.Email), "employeeNo=" + strings.ToLower(firm.Employee.EmployeeNo)} {
		assert.Len(t, servertest.Decode[api.EmployeePage](firm.HR.Get("/employees?"+filter), http.StatusOK).Items, 1, filter)
		firm.Colleague.Get("/employees?" + filter).Expect(http.StatusForbidden)
	}
}

func TestAManagerCannotFilterByHireDate(t *testing.T) {
	t.Parallel()

	servertest.New(t).NewFirm().Manager.Get("/employees?hireDate=2020-02-03").Expect(http.StatusForbidden)
}
