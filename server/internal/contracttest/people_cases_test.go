package contracttest_test

import (
	"testing"

	"github.com/google/uuid"

	"sitehour/server/internal/servertest"
)

func newEmployeeBody(firm *servertest.Firm) servertest.JSON {
	return servertest.JSON{
		"fullName": "Tomás Silva", "employeeNo": "001", "email": uuid.NewString() + "@example.com", "phone": "+49 151 000000",
		"hireDate": "2026-04-03", "roles": []string{"employee"}, "active": true,
		"defaultWorkPeriodId": firm.WorkPeriod.ID, "approverId": firm.Manager.ID,
	}
}

func init() {
	registerCases(map[string]operationCase{
		"listEmployees": {Allowed: everyEmployee, Build: get("/employees?limit=10&search=a&active=true&anonymized=false")},
		"createEmployee": {Allowed: []role{hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/employees", newEmployeeBody(firm)}
		}},
		"getEmployee": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/employees/" + firm.Employee.ID.String()}
		}},
		"updateEmployee": {Allowed: []role{hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/employees/" + firm.Employee.ID.String(), newEmployeeBody(firm)}
		}},
		"previewEmployeeDeactivation": {Allowed: []role{hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/employees/" + firm.Employee.ID.String() + "/deactivation-preview"}
		}},
		"getEmployeeImportTemplate": {Allowed: []role{hr}, Build: get("/employee-imports/template?format=csv")},
		"importEmployees": {Allowed: []role{hr}, Build: func(*testing.T, *servertest.Firm) request {
			content := "Name,Number,E-mail,Hire date\nTomás Silva,001," + uuid.NewString() + "@example.com,03/04/2026\n"
			return request{
				"/employee-imports?dryRun=false&dateOrder=day_first&columns=1:employeeNo",
				servertest.NewUpload("staff.csv", []byte(content), nil),
			}
		}},
		"resendEmployeeInvite": {Allowed: []role{hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: firm.HR.Create("/employees", newEmployeeBody(firm)) + "/resend-invite"}
		}},
	})
}
