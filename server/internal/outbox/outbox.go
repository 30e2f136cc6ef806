// Package outbox stores side effects, such as mail, in the transaction that causes them. Package
// job delivers them at least once, so a handler must be safe to run again.
package outbox

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"sitehour/server/internal/model"
)

// Kind names a side effect whose payload has type Payload. Payloads hold ids, not personal data.
type Kind[Payload any] string

// Add stores one message per payload with one statement.
func (k Kind[Payload]) Add(tx *gorm.DB, payloads ...Payload) error {
	if len(payloads) == 0 {
		return nil
	}
	messages := make([]model.OutboxMessage, len(payloads))
	for index, payload := range payloads {
		encoded, err := json.Marshal(payload)
		if err != nil {
			return fmt.Errorf("encode payload of %s: %w", k, err)
		}
		messages[index] = model.OutboxMessage{ID: model.NewID(), Kind: string(k), Payload: string(encoded)}
	}
	return tx.Create(&messages).Error
}
