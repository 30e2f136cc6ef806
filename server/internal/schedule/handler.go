// Package schedule shows who works where and when.
package schedule

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
