// Package holidayimport proposes holidays from a country's calendar or an iCalendar file.
package holidayimport

import "sitehour/server/internal/platform"

// Handler implements the package's operations of the contract.
type Handler struct {
	*platform.Dependencies
}
