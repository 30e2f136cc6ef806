// Package reminder reminds people of missing and waiting reports.
package reminder

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
