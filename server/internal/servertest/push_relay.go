package servertest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"time"

	"sitehour/server/internal/push"
)

// RelayedPush is a notification in a request to Gorush.
type RelayedPush struct {
	Tokens   []string
	Platform int
	Topic    string
	Title    string
	Message  string
	Data     map[string]string
}

// PushRelay is a loopback mock of Gorush's POST /api/push with core.sync on.
type PushRelay struct {
	mutex         sync.Mutex
	delivered     []RelayedPush
	status        int
	errorsByToken map[string]string
}

// StartPushRelay makes the server push through the production gateway to a new mock.
func (s *Server) StartPushRelay() *PushRelay {
	relay := &PushRelay{status: http.StatusOK, errorsByToken: map[string]string{}}
	routes := http.NewServeMux()
	routes.HandleFunc("POST /api/push", relay.servePush)
	listener := httptest.NewServer(routes)
	s.t.Cleanup(listener.Close)
	s.PushGateway = push.NewGateway(s.DB, listener.URL, 10*time.Second)
	return relay
}

// SetStatus makes the relay answer with status. It delivers only with 200.
func (r *PushRelay) SetStatus(status int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.status = status
}

// SetTokenError makes APNs or FCM refuse token with reason, or accept it again for "".
func (r *PushRelay) SetTokenError(token, reason string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.errorsByToken[token] = reason
}

// GetDelivered returns the accepted pushes, oldest first.
func (r *PushRelay) GetDelivered() []RelayedPush {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.delivered)
}

func (r *PushRelay) servePush(writer http.ResponseWriter, request *http.Request) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var body struct{ Notifications []RelayedPush }
	if json.NewDecoder(request.Body).Decode(&body) != nil || len(body.Notifications) == 0 {
		writer.WriteHeader(http.StatusBadRequest)
		_, _ = io.WriteString(writer, `{"code":400,"message":"Missing notifications field."}`)
		return
	}
	writer.WriteHeader(r.status)
	if r.status != http.StatusOK {
		return
	}
	logs := []JSON{}
	for _, notification := range body.Notifications {
		if reason := r.errorsByToken[notification.Tokens[0]]; reason != "" {
			logs = append(logs, JSON{"type": "failed-push", "token": "*******", "message": notification.Message, "error": reason})
		} else {
			r.delivered = append(r.delivered, notification)
		}
	}
	_ = json.NewEncoder(writer).Encode(JSON{"counts": len(body.Notifications), "logs": logs, "success": "ok"})
}
