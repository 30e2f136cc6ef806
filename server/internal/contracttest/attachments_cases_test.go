package contracttest_test

import (
	"testing"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func init() {
	addReport := func(firm *servertest.Firm) uuid.UUID {
		return firm.AddEntry(firm.Employee, firm.Project, servertest.Today, 8*hours.One).ReportID
	}
	addAttachment := func(firm *servertest.Firm) api.Attachment {
		return firm.AddAttachment(firm.Employee, addReport(firm), "signed.pdf")
	}

	registerCases(map[string]operationCase{
		"createAttachment": {Allowed: []role{employee}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			body := servertest.NewUpload("signed.pdf", servertest.NewPDF("signed"), nil)
			return request{"/time-reports/" + addReport(firm).String() + "/attachments", body}
		}},
		"listAttachments": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			added := addAttachment(firm)
			return request{Path: "/attachments?limit=10&reportId=" + added.ReportID.String() + "&employeeId=" + added.EmployeeID.String()}
		}},
		"downloadAttachment": {Allowed: []role{employee, approver, manager, hr}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/attachments/" + addAttachment(firm).ID.String() + "/file"}
		}},
		"deleteAttachment": {Allowed: []role{employee}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{Path: "/attachments/" + addAttachment(firm).ID.String()}
		}},
	})
}
