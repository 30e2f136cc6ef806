package servertest

import (
	"errors"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"
)

const socketTimeout = 20 * time.Second

var socketBufferPool sync.Pool

// SocketMessage is a message of the server on the live socket.
type SocketMessage struct {
	Type   string
	Topics []string
}

// Socket is an app's connection to GET /live. Its reads fail the test on a timeout.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// DialSocket connects to the server at address, as returned by Listen, and sends nothing.
func DialSocket(t testing.TB, address string) *Socket {
	t.Helper()
	// A small and a pooled buffer keep the clients' share of a benchmark's memory small.
	dialer := websocket.Dialer{ReadBufferSize: 256, WriteBufferPool: &socketBufferPool}
	connection, response, err := dialer.DialContext(t.Context(), "ws://"+address+"/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Conn: connection, t: t}
}

// OpenSocket returns a socket that has authenticated with accessToken and is ready.
func OpenSocket(t testing.TB, address, accessToken string) *Socket {
	t.Helper()
	socket := DialSocket(t, address)
	socket.Send(JSON{"type": "authenticate", "accessToken": accessToken})
	require.Equal(t, "ready", socket.Receive().Type)
	return socket
}

// Send writes message as JSON.
func (s *Socket) Send(message JSON) {
	s.t.Helper()
	require.NoError(s.t, s.WriteJSON(message))
}

// Receive returns the next message.
func (s *Socket) Receive() SocketMessage {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(socketTimeout)))
	var message SocketMessage
	require.NoError(s.t, s.ReadJSON(&message))
	return message
}

// ReceiveUntil returns every topic received up to and including the message that has topic.
func (s *Socket) ReceiveUntil(topic string) []string {
	s.t.Helper()
	var topics []string
	for !slices.Contains(topics, topic) {
		topics = append(topics, s.Receive().Topics...)
	}
	return topics
}

// ReceiveCloseCode skips messages until the server closes the socket.
func (s *Socket) ReceiveCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(socketTimeout)))
	for {
		if _, _, err := s.ReadMessage(); err != nil {
			closeError, isClosed := errors.AsType[*websocket.CloseError](err)
			require.True(s.t, isClosed, "expected a close frame, got %v", err)
			return closeError.Code
		}
	}
}
