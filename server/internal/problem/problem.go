// Package problem holds the errors that reach API clients. Services return them, and httpserver
// writes them as RFC 9457 problem details. Any other error becomes a 500.
package problem

import (
	"fmt"
	"net/http"
)

// Error is a refusal with a stable Code. Detail names the parameter and its value, but never a
// password, code or token.
type Error struct {
	Status int
	Code   string
	Detail string
	Fields []FieldError
}

// FieldError attributes a refusal to one request field.
type FieldError struct {
	Field string `json:"field"`
	Code  string `json:"code"`
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// WithField returns a copy of the error that forms show beside field.
func (e *Error) WithField(field string) *Error {
	attributed := *e
	attributed.Fields = []FieldError{{Field: field, Code: e.Code}}
	return &attributed
}

// New returns an error with any status. Prefer the constructors named after a status.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// Malformed is a 400: the request cannot be parsed.
func Malformed(format string, args ...any) *Error {
	return New(http.StatusBadRequest, "malformed_request", format, args...)
}

// Unauthenticated is a 401.
func Unauthenticated(code, format string, args ...any) *Error {
	return New(http.StatusUnauthorized, code, format, args...)
}

// Forbidden is a 403: the caller's roles do not allow the request.
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, "forbidden", format, args...)
}

// NotFound is a 404: the row does not exist, is another firm's or is not visible to the caller.
func NotFound(resource string, id any) *Error {
	return New(http.StatusNotFound, "not_found", "%s %v does not exist", resource, id)
}

// Conflict is a 409: the current state of a row forbids the request.
func Conflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// TooLarge is a 413. The detail names the limit.
func TooLarge(format string, args ...any) *Error {
	return New(http.StatusRequestEntityTooLarge, "payload_too_large", format, args...)
}

// Unprocessable is a 422: the request breaks the business rule called code.
func Unprocessable(code, format string, args ...any) *Error {
	return New(http.StatusUnprocessableEntity, code, format, args...)
}

// InvalidField is a 422 `validation_failed` for one field, like those of contract validation.
func InvalidField(field, fieldCode, format string, args ...any) *Error {
	err := Unprocessable("validation_failed", format, args...)
	err.Fields = []FieldError{{Field: field, Code: fieldCode}}
	return err
}
