package httpserver

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"sitehour/server/internal/access"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/live"
	"sitehour/server/internal/model"
	"sitehour/server/internal/platform"
	"sitehour/server/internal/problem"
)

// docs/live-updates.md describes the protocol.
const (
	authenticationTimeout = 10 * time.Second
	socketIdleTimeout     = 70 * time.Second
	socketWriteTimeout    = 10 * time.Second
	// sessionCheckInterval bounds the life of a socket whose session ended without an announcement.
	sessionCheckInterval = 5 * time.Minute
	maxSocketMessageSize = 2 << 10
	socketBufferSize     = 256
	// maxConcurrentCheckCount leaves the database pool to requests when every socket checks at once.
	maxConcurrentCheckCount = 3

	closeUnauthenticated = 4401
	closeNoProfile       = 4403
)

type clientMessage struct {
	AccessToken string `json:"accessToken"`
}

type serverMessage struct {
	Type   string   `json:"type"`
	Topics []string `json:"topics,omitempty"`
}

type liveSocket struct {
	*platform.Dependencies
	connection   *websocket.Conn
	checkSlots   chan struct{}
	subscription *live.Subscription

	// mutex orders writes and session checks.
	mutex     sync.Mutex
	sessionID uuid.UUID
	checkedAt time.Time
}

// registerLiveSocket accepts any Origin: a socket is authenticated by a token, not by a cookie.
func registerLiveSocket(app *fiber.App, dependencies *platform.Dependencies) {
	checkSlots := make(chan struct{}, maxConcurrentCheckCount)
	app.Get("/live", websocket.New(func(connection *websocket.Conn) {
		socket := &liveSocket{Dependencies: dependencies, connection: connection, checkSlots: checkSlots}
		socket.subscription = live.NewSubscription(socket.deliverUpdate)
		connection.SetReadLimit(maxSocketMessageSize)
		if err := socket.start(); err != nil {
			socket.stop(err)
			return
		}
		// Returning releases the request's buffers and this goroutine's grown stack.
		go func() { socket.stop(socket.answerPings()) }()
	}, websocket.Config{ReadBufferSize: socketBufferSize, WriteBufferSize: socketBufferSize}))
}

func (s *liveSocket) start() error {
	message, err := s.readMessage(authenticationTimeout)
	if err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	err = s.withCheckSlot(func(ctx context.Context) error {
		caller, err := auth.Authenticate(ctx, s.Dependencies, message.AccessToken)
		if err != nil {
			return err
		}
		if !caller.HasProfile() {
			return problem.Forbidden("the account has no employee profile")
		}
		s.sessionID = caller.SessionID
		s.Hub.Subscribe(s.subscription, newRecipient(caller))
		// Access is read again after subscribing, so that no change of it can pass unnoticed.
		return s.loadAccess(ctx)
	})
	if err != nil {
		return err
	}
	return s.writeMessage(serverMessage{Type: "ready"})
}

func (s *liveSocket) stop(cause error) {
	s.closeConnection(getCloseCode(cause))
	s.Hub.Unsubscribe(s.subscription)
}

// answerPings returns when the connection has closed or failed.
func (s *liveSocket) answerPings() error {
	for {
		if _, err := s.readMessage(socketIdleTimeout); err != nil {
			return err
		}
		if err := s.send(serverMessage{Type: "pong"}, false); err != nil {
			return err
		}
	}
}

func (s *liveSocket) deliverUpdate(update live.Update) {
	if update.IsShutdown {
		s.closeConnection(websocket.CloseServiceRestart)
		return
	}
	message := serverMessage{Type: "changed", Topics: update.Topics}
	if update.HasGap {
		message = serverMessage{Type: "ready"}
	}
	// The topic "me" follows every change of a session, a role or an approver.
	if err := s.send(message, update.HasGap || slices.Contains(update.Topics, "me")); err != nil {
		s.closeConnection(getCloseCode(err))
	}
}

func (s *liveSocket) send(message serverMessage, isAccessStale bool) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if isAccessStale || s.Now().Sub(s.checkedAt) >= sessionCheckInterval {
		if err := s.withCheckSlot(s.loadAccess); err != nil {
			return err
		}
	}
	return s.writeMessage(message)
}

func (s *liveSocket) withCheckSlot(check func(ctx context.Context) error) error {
	s.checkSlots <- struct{}{}
	defer func() { <-s.checkSlots }()
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	return check(ctx)
}

// loadAccess fails when the session has ended, and otherwise gives the hub the current access.
func (s *liveSocket) loadAccess(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	caller, err := auth.LoadCaller(db, s.sessionID)
	if err != nil {
		return err
	}
	recipient := newRecipient(caller)
	if caller.IsApprover {
		if err := db.Model(&model.Employee{}).Where("approver_id = ?", caller.EmployeeID).Pluck("id", &recipient.ApproverOf).Error; err != nil {
			return err
		}
	}
	s.Hub.Subscribe(s.subscription, recipient)
	s.checkedAt = s.Now()
	return nil
}

func newRecipient(caller *access.Caller) live.Recipient {
	return live.Recipient{FirmID: caller.FirmID, EmployeeID: caller.EmployeeID, Permissions: caller.Permissions()}
}

func (s *liveSocket) readMessage(timeout time.Duration) (clientMessage, error) {
	var message clientMessage
	if err := s.connection.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return message, err
	}
	err := s.connection.ReadJSON(&message)
	return message, err
}

func (s *liveSocket) writeMessage(message serverMessage) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(message)
}

// closeConnection may be called concurrently and repeatedly. It ends answerPings.
func (s *liveSocket) closeConnection(code int) {
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(socketWriteTimeout))
	_ = s.connection.Close()
}

func getCloseCode(cause error) int {
	refusal, isRefusal := errors.AsType[*problem.Error](cause)
	switch {
	case !isRefusal:
		return websocket.CloseTryAgainLater
	case refusal.Status == http.StatusUnauthorized:
		return closeUnauthenticated
	default:
		return closeNoProfile
	}
}
