// Package leave records and decides leave.
package leave

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
