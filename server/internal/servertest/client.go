package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"
)

// JSON is a request body.
type JSON = map[string]any

// RawBody is a request body that is sent as it is.
type RawBody struct {
	ContentType string
	Content     []byte
}

// NewUpload returns a multipart body with the part "file" and the text parts of fields.
func NewUpload(fileName string, content []byte, fields map[string]string) RawBody {
	var body bytes.Buffer
	// Writing to a bytes.Buffer cannot fail.
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		_ = writer.WriteField(name, value)
	}
	part, _ := writer.CreateFormFile("file", fileName)
	_, _ = part.Write(content)
	_ = writer.Close()
	return RawBody{ContentType: writer.FormDataContentType(), Content: body.Bytes()}
}

// Client sends requests to a Server. It is safe for concurrent use.
type Client struct {
	server *Server
	// GetAccessToken returns the token of the next request, or "" to send none.
	GetAccessToken func() string
}

// SignedOut returns a client without a token.
func (s *Server) SignedOut() *Client {
	return s.WithToken("")
}

// WithToken returns a client that always sends accessToken.
func (s *Server) WithToken(accessToken string) *Client {
	return &Client{server: s, GetAccessToken: func() string { return accessToken }}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends body, which is nil, a RawBody or a value to encode as JSON. The test fails when the
// response breaks the contract.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	raw, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		content, err := json.Marshal(body)
		require.NoError(t, err)
		raw = RawBody{ContentType: fiber.MIMEApplicationJSON, Content: content}
	}
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(raw.Content))
	if raw.ContentType != "" {
		request.Header.Set(fiber.HeaderContentType, raw.ContentType)
	}
	if token := c.GetAccessToken(); token != "" {
		request.Header.Set(fiber.HeaderAuthorization, "Bearer "+token)
	}

	result, err := c.server.App.Test(request, fiber.TestConfig{Timeout: 0})
	require.NoError(t, err)
	content, err := io.ReadAll(result.Body)
	require.NoError(t, err)
	require.NoError(t, result.Body.Close())

	response := &Response{Status: result.StatusCode, Header: result.Header, Body: content, server: c.server}
	response.checkContract(request)
	return response
}
