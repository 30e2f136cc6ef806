package servertest

import (
	"net/http"

	"sitehour/server/internal/api"
)

// ListNotifications returns the first page of the person's notifications, newest first.
func (p *Person) ListNotifications() []api.Notification {
	p.server.t.Helper()
	return Decode[api.ListNotifications200JSONResponse](p.Get("/notifications"), http.StatusOK).Items
}

// ListNotificationBodies returns the texts of ListNotifications.
func (p *Person) ListNotificationBodies() []string {
	p.server.t.Helper()
	var bodies []string
	for _, item := range p.ListNotifications() {
		bodies = append(bodies, item.Body)
	}
	return bodies
}

// RegisterPushToken registers a phone for the client's session.
func (c *Client) RegisterPushToken(platform api.PushPlatform, token string) {
	c.server.t.Helper()
	c.Post("/push-tokens", JSON{"platform": platform, "token": token, "appId": "com.example.sitehour"}).Expect(http.StatusNoContent)
}

// SignIn starts another session of person, as on a second phone.
func (s *Server) SignIn(person *Person) *Client {
	s.t.Helper()
	response := s.SignedOut().Post("/auth/login", JSON{"email": person.Email, "password": Password})
	return s.WithToken(Decode[api.Tokens](response, http.StatusOK).AccessToken)
}
