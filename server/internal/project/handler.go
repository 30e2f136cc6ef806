// Package project keeps projects and reports their performance.
package project

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
