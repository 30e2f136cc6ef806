// Package access describes who makes a request and what they may read and decide.
package access

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
)

// Caller is the signed-in account, as the database described it at the start of the request.
// The employee and firm fields are zero for an account without a profile.
type Caller struct {
	SessionID uuid.UUID
	AccountID uuid.UUID
	Language  api.Language

	EmployeeID uuid.UUID
	IsManager  bool
	IsHR       bool
	// IsApprover is true when at least one employee has the caller as approver.
	IsApprover bool

	FirmID       uuid.UUID
	FirmZone     *time.Location
	FirmCurrency string
}

// HasProfile reports whether the account belongs to an employee.
func (c *Caller) HasProfile() bool {
	return c.EmployeeID != uuid.Nil
}

// FirmDate returns the date of instant in the firm's time zone.
func (c *Caller) FirmDate(instant time.Time) calendar.Date {
	return calendar.DateOf(instant, c.FirmZone)
}

// Permissions returns what the caller's roles allow.
func (c *Caller) Permissions() []api.Permission {
	if !c.HasProfile() {
		return nil
	}
	permissions := []api.Permission{api.PermissionTrackTime, api.PermissionViewTasks}
	if c.IsManager || c.IsApprover {
		permissions = append(permissions, api.PermissionDecideReports)
	}
	if c.IsManager {
		permissions = append(permissions, api.PermissionManageProjects, api.PermissionManageTasks, api.PermissionManageBilling)
	}
	if c.IsManager || c.IsHR {
		permissions = append(permissions, api.PermissionReadFirmRecords)
	}
	if c.IsHR {
		permissions = append(permissions, api.PermissionManagePeople, api.PermissionManageOrganization, api.PermissionReadPayroll)
	}
	return permissions
}

// Can reports whether the caller has permission.
func (c *Caller) Can(permission api.Permission) bool {
	return slices.Contains(c.Permissions(), permission)
}

type callerKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller *Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the request's caller. It is nil in a public operation and in a job.
func GetCaller(ctx context.Context) *Caller {
	caller, _ := ctx.Value(callerKey{}).(*Caller)
	return caller
}

type clientAddressKey struct{}

// WithClientAddress returns a context that carries the client's IP address.
func WithClientAddress(ctx context.Context, address string) context.Context {
	return context.WithValue(ctx, clientAddressKey{}, address)
}

// GetClientAddress returns the client's IP address in a request's context.
func GetClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey{}).(string)
	return address
}
