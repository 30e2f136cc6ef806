// Package platform holds what every feature needs from the process that runs it.
package platform

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"sitehour/server/internal/live"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/push"
)

// Dependencies are handed in by an entry point: production, development or a test.
type Dependencies struct {
	DB     *gorm.DB
	Now    func() time.Time
	Logger *slog.Logger
	Hub    *live.Hub
	// Mailer and PushGateway are for jobs. A request never waits for them.
	Mailer      mail.Mailer
	PushGateway push.Gateway

	JWTSecret     []byte
	BcryptCost    int
	PublicURL     string
	FileDirectory string
}

// Transact runs work in one transaction and, after the commit, publishes what it announced.
func (d *Dependencies) Transact(ctx context.Context, work func(tx *gorm.DB) error) error {
	var changes []live.Change
	if err := d.DB.WithContext(live.CollectChanges(ctx, &changes)).Transaction(work); err != nil {
		return err
	}
	d.Hub.Publish(changes)
	return nil
}
