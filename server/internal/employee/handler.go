// Package employee keeps a firm's people and their roles.
package employee

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
