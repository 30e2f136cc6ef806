package httpserver

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	contract "sitehour/server/api"
	"sitehour/server/internal/access"
)

// operation is what the guard needs to know about one operation of the contract.
type operation struct {
	policy     access.Policy
	parameters openapi3.Parameters
	// bodySchema is nil unless the operation takes JSON.
	bodySchema     *openapi3.Schema
	isBodyRequired bool
	isUpload       bool
}

// LoadContract returns the parsed OpenAPI document. Callers must not change it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	defineStringFormats()
	return openapi3.NewLoader().LoadFromData(contract.Document)
})

var toFiberPath = strings.NewReplacer("{", ":", "}", "")

// loadOperations indexes the contract by "METHOD /fiber/:path". It fails for an operation without
// a valid x-access, so that the server cannot start with an unprotected route.
func loadOperations() (map[string]*operation, error) {
	document, err := LoadContract()
	if err != nil {
		return nil, err
	}
	operations := map[string]*operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			policy, err := access.ParsePolicy(definition.Extensions["x-access"])
			if err != nil {
				return nil, fmt.Errorf("%s %s: %w", method, path, err)
			}
			current := &operation{policy: policy}
			current.parameters = append(current.parameters, pathItem.Parameters...)
			current.parameters = append(current.parameters, definition.Parameters...)
			if body := definition.RequestBody; body != nil {
				current.isBodyRequired = body.Value.Required
				current.isUpload = body.Value.Content[fiber.MIMEMultipartForm] != nil
				if media := body.Value.Content[fiber.MIMEApplicationJSON]; media != nil {
					current.bodySchema = media.Schema.Value
				}
			}
			operations[method+" "+toFiberPath.Replace(path)] = current
		}
	}
	return operations, nil
}
