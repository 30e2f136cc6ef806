package demo

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"sitehour/server/internal/auth"
	"sitehour/server/internal/model"
)

type (
	object    = map[string]any
	sessionID = uuid.UUID
)

// send makes a request as the person called login and returns the JSON response.
func (s *seeder) send(login, method, path string, body object) object {
	var content []byte
	if body != nil {
		var err error
		content, err = json.Marshal(body)
		check(err)
	}
	tokens, err := auth.IssueTokens(s.dependencies, s.sessions[login], 1)
	check(err)
	check(s.ctx.Err())
	request := httptest.NewRequestWithContext(s.ctx, method, path, bytes.NewReader(content))
	request.Header.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	request.Header.Set(fiber.HeaderAuthorization, "Bearer "+tokens.AccessToken)

	response, err := s.app.Test(request, fiber.TestConfig{Timeout: 0})
	check(err)
	answer, err := io.ReadAll(response.Body)
	check(err)
	check(response.Body.Close())
	if response.StatusCode >= http.StatusBadRequest {
		check(fmt.Errorf("%s %s as %s with %s answered %s", method, path, login, content, answer))
	}
	var result object
	if len(answer) > 0 {
		check(json.Unmarshal(answer, &result))
	}
	return result
}

func (s *seeder) post(login, path string, body object) object {
	return s.send(login, http.MethodPost, path, body)
}

// create posts body and returns the id of the new row.
func (s *seeder) create(login, path string, body object) string {
	return fmt.Sprint(s.post(login, path, body)["id"])
}

// activateAccount gives the person the demo password and a session, as accepting an invite would.
func (s *seeder) activateAccount(member person) {
	db := s.dependencies.DB
	passwordHash, err := auth.HashPassword(Password, s.dependencies.BcryptCost)
	check(err)
	var account model.Account
	check(db.Where("email = ?", member.getEmail()).Take(&account).Error)
	check(db.Model(&account).Update("password_hash", passwordHash).Error)
	session := model.Session{ID: uuid.New(), AccountID: account.ID, ExpiresAt: s.realNow}
	check(db.Create(&session).Error)
	s.sessions[member.login] = session.ID
}
