// Package clock records clock events and derives shifts from them.
package clock

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
