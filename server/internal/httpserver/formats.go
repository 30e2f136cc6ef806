package httpserver

import (
	"errors"
	"time"

	"github.com/bojanz/currency"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/mail"
)

const canonicalUUIDLength = 36

var errInvalidFormat = errors.New("invalid format")

// defineStringFormats registers the contract's string formats, which kin-openapi would otherwise
// ignore or only match against a pattern.
func defineStringFormats() {
	for name, isValid := range map[string]func(string) bool{
		"uuid": func(value string) bool {
			return len(value) == canonicalUUIDLength && uuid.Validate(value) == nil
		},
		"date": func(value string) bool {
			_, err := calendar.ParseDate(value)
			return err == nil
		},
		"date-time": func(value string) bool {
			instant, err := time.Parse(time.RFC3339, value)
			return err == nil && instant.Year() >= calendar.MinYear && instant.Year() <= calendar.MaxYear
		},
		"time-zone": func(value string) bool {
			_, err := calendar.LoadZone(value)
			return err == nil
		},
		"currency": func(value string) bool {
			return value != "" && currency.IsValid(value)
		},
		"email": mail.IsValidAddress,
	} {
		openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(func(value string) error {
			if !isValid(value) {
				return errInvalidFormat
			}
			return nil
		}))
	}
}
