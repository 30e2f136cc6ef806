package servertest

import (
	"context"
	"sync"

	"github.com/stretchr/testify/require"

	"sitehour/server/internal/mail"
)

// Mailbox is a mail.Mailer that keeps what it is given.
type Mailbox struct {
	mutex    sync.Mutex
	messages []mail.Message
	failure  error
}

// Send implements mail.Mailer.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.failure == nil {
		m.messages = append(m.messages, message)
	}
	return m.failure
}

// SetFailure makes Send return failure, or succeed again for nil.
func (m *Mailbox) SetFailure(failure error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.failure = failure
}

// GetMessages returns the messages sent to address, oldest first.
func (m *Mailbox) GetMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	var messages []mail.Message
	for _, message := range m.messages {
		if message.To == address {
			messages = append(messages, message)
		}
	}
	return messages
}

// ReceiveMail delivers the outbox and returns the newest message sent to address.
func (s *Server) ReceiveMail(address string) mail.Message {
	s.t.Helper()
	require.Empty(s.t, s.DeliverOutbox())
	messages := s.Mailbox.GetMessages(address)
	require.NotEmpty(s.t, messages, "no mail was sent to %s", address)
	return messages[len(messages)-1]
}
