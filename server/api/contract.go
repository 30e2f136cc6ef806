// Package contract embeds the OpenAPI document that the server enforces.
package contract

import _ "embed"

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
