// Package auth holds accounts, sessions, invites and password resets.
package auth

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
