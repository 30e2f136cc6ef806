package live

import (
	"github.com/google/uuid"

	"sitehour/server/internal/api"
)

// Recipient is the employee behind a subscription, with what decides which changes they receive.
type Recipient struct {
	FirmID      uuid.UUID
	EmployeeID  uuid.UUID
	Permissions []api.Permission
	// ApproverOf holds the employees whose approver the recipient is.
	ApproverOf []uuid.UUID
}

// audience is a group of a firm's subscriptions. One field beside firmID is set.
type audience struct {
	firmID     uuid.UUID
	employeeID uuid.UUID
	approverOf uuid.UUID
	permission api.Permission
}

// everyone is the audience of every subscription of every firm.
var everyone = audience{}

func (r Recipient) listAudiences() []audience {
	own := Change{FirmID: r.FirmID, EmployeeIDs: []uuid.UUID{r.EmployeeID}, ApproversOf: r.ApproverOf, Permissions: r.Permissions}
	return append(own.listAudiences(), everyone)
}

func (c Change) listAudiences() []audience {
	var audiences []audience
	for _, employeeID := range c.EmployeeIDs {
		audiences = append(audiences, audience{firmID: c.FirmID, employeeID: employeeID})
	}
	for _, employeeID := range c.ApproversOf {
		audiences = append(audiences, audience{firmID: c.FirmID, approverOf: employeeID})
	}
	for _, permission := range c.Permissions {
		audiences = append(audiences, audience{firmID: c.FirmID, permission: permission})
	}
	return audiences
}
