package servertest

import "net/http"

// Create posts body to collectionPath, expects a 201 and returns the new row's path.
func (c *Client) Create(collectionPath string, body any) string {
	c.server.t.Helper()
	return collectionPath + "/" + Decode[struct{ ID string }](c.Post(collectionPath, body), http.StatusCreated).ID
}
