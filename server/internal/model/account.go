package model

import (
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
)

// Firm is one consulting firm. Every business row belongs to exactly one.
type Firm struct {
	ID        uuid.UUID
	Name      string
	TimeZone  string
	Currency  string
	CreatedAt time.Time
}

// ToAPI returns the firm's API representation.
func (f Firm) ToAPI() api.Firm {
	return api.Firm{ID: f.ID, Name: f.Name, TimeZone: f.TimeZone, Currency: f.Currency, CreatedAt: f.CreatedAt}
}

// Account is a sign-in identity. PasswordHash is nil until the invite is accepted.
type Account struct {
	ID            uuid.UUID
	Email         string
	PasswordHash  *string
	Language      api.Language
	CanCreateFirm bool
	InvitedAt     time.Time
	// InviteFailedAt is set while the latest attempt to mail the invite has failed.
	InviteFailedAt *time.Time
	CreatedAt      time.Time
}

// AccountCode is an account's outstanding invite code or reset code.
type AccountCode struct {
	AccountID uuid.UUID `gorm:"primaryKey"`
	Purpose   string    `gorm:"primaryKey"`
	CodeHash  []byte
	ExpiresAt time.Time
}

// Session is one signed-in device. Ending a session deletes its row.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	// UsedGeneration is the generation of the newest refresh token that has been exchanged.
	UsedGeneration int
	ExpiresAt      time.Time
	CreatedAt      time.Time
}

// ThrottledAttempt is one attempt that counts towards a limit.
type ThrottledAttempt struct {
	ID         uuid.UUID
	AccountKey []byte
	ClientKey  []byte
	CreatedAt  time.Time
}
