// Package timesheet keeps time entries and weekly reports.
package timesheet

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
