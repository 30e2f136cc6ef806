package contracttest_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func (o operation) listQueryParameters() []*openapi3.Parameter {
	var parameters []*openapi3.Parameter
	for _, parameter := range o.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			parameters = append(parameters, parameter.Value)
		}
	}
	return parameters
}

func setQueryParameter(t *testing.T, path, name, value string) string {
	target, err := url.Parse(path)
	require.NoError(t, err)
	query := target.Query()
	query.Set(name, value)
	return target.Path + "?" + query.Encode()
}

func TestAFilterWithAnotherFirmsIDIsNotFound(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	other := server.NewFirm()
	idsByParameter := map[string]uuid.UUID{
		"employeeId": other.Employee.ID, "assigneeId": other.Employee.ID, "approverId": other.Approver.ID,
		"actorId": other.HR.ID, "authorId": other.Employee.ID, "decidedBy": other.Manager.ID,
		"projectId": other.Project.ID, "clientCompanyId": other.ClientCompany.ID, "workLocationId": other.WorkLocation.ID,
		"workPeriodId": other.WorkPeriod.ID, "defaultWorkPeriodId": other.WorkPeriod.ID, "taskId": other.AddTask(nil).ID,
		"reportId": other.AddEntry(other.Employee, other.Project, servertest.Today, hours.One).ReportID,
	}

	for _, current := range listOperations(t) {
		for _, parameter := range current.listQueryParameters() {
			if parameter.Schema.Value.Format != "uuid" {
				continue
			}
			require.Contains(t, idsByParameter, parameter.Name)
			firm := server.NewFirm()
			sample := current.Build(t, firm)
			path := setQueryParameter(t, sample.Path, parameter.Name, idsByParameter[parameter.Name].String())

			response := firm.Owner.Send(current.Method, path, sample.Body)

			require.Equal(t, http.StatusNotFound, response.Status, path)
		}
	}
}

func TestAnUnknownFilterIsRefused(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	response := firm.HR.Get("/time-entries?employee_id=" + firm.Employee.ID.String())

	response.Expect(http.StatusUnprocessableEntity).ExpectFieldError("employee_id", "unknown_field")
}
