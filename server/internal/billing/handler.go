// Package billing turns approved hours into timesheets that clients sign.
package billing

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
