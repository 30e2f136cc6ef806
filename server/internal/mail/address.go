package mail

import (
	"strings"

	"github.com/go-playground/validator/v10"
)

const maxAddressLength = 254

var addressValidator = validator.New()

// NormalizeAddress returns the form in which an e-mail address is stored and compared.
func NormalizeAddress(address string) string {
	return strings.ToLower(strings.TrimSpace(address))
}

// IsValidAddress reports whether address is one bare e-mail address.
func IsValidAddress(address string) bool {
	return len(address) <= maxAddressLength && addressValidator.Var(address, "required,email") == nil
}
