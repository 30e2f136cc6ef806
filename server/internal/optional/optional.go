// Package optional converts between the API's optional and nullable fields and the pointers of
// the models.
package optional

import "github.com/oapi-codegen/nullable"

// ValueOr returns the value of an optional field, or fallback when it is absent.
func ValueOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// ToNullable returns an optional response field that is present, and null for a nil pointer.
func ToNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// ToPointer returns nil for a request field that is absent or null.
func ToPointer[T any](field nullable.Nullable[T]) *T {
	value, err := field.Get()
	if err != nil {
		return nil
	}
	return &value
}

// Apply copies a PATCH field to target when the request has it.
func Apply[T any](target, field *T) {
	if field != nil {
		*target = *field
	}
}

// ApplyNullable copies a PATCH field to target when the request has it. Null clears target.
func ApplyNullable[T any](target **T, field nullable.Nullable[T]) {
	if field.IsSpecified() {
		*target = ToPointer(field)
	}
}
