// Package push delivers notifications to phones.
package push

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/model"
)

// Message is one push.
type Message struct {
	// ID makes a phone replace the first copy of a message that is sent twice.
	ID    uuid.UUID
	Title string
	Body  string
	// Data tells the app which screen a tap opens.
	Data map[string]string
}

// Gateway is the way to the phones' push transport.
type Gateway interface {
	// Register makes token the one token of its session, and takes it from any other session.
	Register(ctx context.Context, token model.PushToken) error
	// Send pushes message to the employee's registered phones. An error asks for a retry.
	Send(ctx context.Context, employeeID uuid.UUID, message Message) error
}

// NewGateway returns a gateway to the Gorush server at relayURL. With an empty relayURL it
// registers tokens and sends nothing.
func NewGateway(db *gorm.DB, relayURL string, timeout time.Duration) Gateway {
	tokens := tokenStore{db: db}
	if relayURL == "" {
		return disabledGateway{tokens}
	}
	return gorushGateway{tokenStore: tokens, relayURL: relayURL, client: &http.Client{Timeout: timeout}}
}

type disabledGateway struct {
	tokenStore
}

func (disabledGateway) Send(context.Context, uuid.UUID, Message) error {
	return nil
}
