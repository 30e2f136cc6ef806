// Package organization keeps the firm's settings, clients, locations, work periods and holidays.
package organization

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
