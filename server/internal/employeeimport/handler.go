// Package employeeimport registers employees from a spreadsheet.
package employeeimport

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
