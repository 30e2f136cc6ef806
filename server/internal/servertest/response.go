package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/httpserver"
)

// Response is a complete answer of the server.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	server *Server
}

// Expect ends the test unless the response has status.
func (r *Response) Expect(status int) *Response {
	r.server.t.Helper()
	if r.Status != status {
		var log string
		if r.Status >= http.StatusInternalServerError {
			log = r.server.GetLog()
		}
		require.Equal(r.server.t, status, r.Status, "body: %.2000s\n%s", r.Body, log)
	}
	return r
}

// ExpectProblem ends the test unless the response is a problem with status and code.
func (r *Response) ExpectProblem(status int, code string) api.Problem {
	r.server.t.Helper()
	refusal := Decode[api.Problem](r, status)
	require.Equal(r.server.t, code, refusal.Code, "detail: %s", refusal.Detail)
	return refusal
}

// ExpectFieldError ends the test unless the response attributes code to field.
func (r *Response) ExpectFieldError(field, code string) {
	r.server.t.Helper()
	refusal := Decode[api.Problem](r, r.Status)
	require.NotNil(r.server.t, refusal.Errors, "status %d, body: %.2000s", r.Status, r.Body)
	require.Contains(r.server.t, *refusal.Errors, api.FieldError{Field: field, Code: code})
}

// Decode returns the JSON body of a response that must have status.
func Decode[T any](response *Response, status int) T {
	response.server.t.Helper()
	var value T
	require.NoError(response.server.t, json.Unmarshal(response.Expect(status).Body, &value))
	return value
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := httpserver.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func (r *Response) checkContract(request *http.Request) {
	t := r.server.t
	t.Helper()
	router, err := getContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	if err != nil || !strings.Contains(r.Header.Get("Content-Type"), "json") {
		return
	}
	err = openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
	})
	assert.NoError(t, err, "the response to %s %s breaks the contract", request.Method, route.Path)
}
