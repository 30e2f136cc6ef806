// Package model holds the GORM structs of the tables. Features share them, and keep their queries
// and rules in their own packages.
package model

import "github.com/google/uuid"

// NewID returns a time-ordered UUID, which keeps inserts at the end of a primary key's index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
