package servertest

import (
	"net/http"

	"sitehour/server/internal/api"
)

// RequestDeletion opens the person's deletion request through the API.
func (f *Firm) RequestDeletion(person *Person) api.DeletionRequest {
	f.Server.t.Helper()
	return Decode[api.DeletionRequest](person.Post("/deletion-requests", nil), http.StatusCreated)
}

// Erase requests the person's deletion and approves it as the firm's HR.
func (f *Firm) Erase(person *Person) api.DeletionRequest {
	f.Server.t.Helper()
	request := f.RequestDeletion(person)
	return Decode[api.DeletionRequest](f.HR.Post("/deletion-requests/"+request.ID.String()+"/approve", nil), http.StatusOK)
}
