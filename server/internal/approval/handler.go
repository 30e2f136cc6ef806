// Package approval serves the inbox and decides submitted reports.
package approval

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
