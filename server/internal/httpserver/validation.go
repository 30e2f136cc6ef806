package httpserver

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gofiber/fiber/v3"
	fibermiddleware "github.com/oapi-codegen/fiber-v3-middleware"

	"sitehour/server/internal/problem"
)

const (
	maxJSONBytes = 1 << 20
	// maxUploadBodyBytes is the 10 MiB of a file plus room for the multipart framing.
	maxUploadBodyBytes = 10<<20 + 64<<10
)

var parameterOptions = &openapi3filter.Options{MultiError: true, SkipSettingDefaults: true}

// validateRequest checks the parameters and the body against the contract.
func validateRequest(c fiber.Ctx, current *operation) error {
	if err := validateParameters(c, current.parameters); err != nil {
		return err
	}
	if encoding := c.Get(fiber.HeaderContentEncoding); encoding != "" {
		return problem.Malformed("Content-Encoding %.40q is not supported", encoding)
	}
	switch {
	case current.isUpload:
		return validateUpload(c)
	case current.bodySchema != nil:
		return validateJSONBody(c, current)
	default:
		return nil
	}
}

func validateParameters(c fiber.Ctx, parameters openapi3.Parameters) error {
	if len(parameters) == 0 {
		return nil
	}
	query, err := url.ParseQuery(string(c.Request().URI().QueryString()))
	if err != nil {
		return problem.Malformed("the query string is not URL-encoded")
	}
	// Ignoring a misspelled filter would return rows that the caller meant to exclude.
	for name := range query {
		if parameters.GetByInAndName(openapi3.ParameterInQuery, name) == nil {
			field := fmt.Sprintf("%.60s", name)
			return problem.InvalidField(field, "unknown_field", "the operation has no query parameter %q", field)
		}
	}
	input := &openapi3filter.RequestValidationInput{
		Request:     &http.Request{},
		QueryParams: query,
		PathParams:  map[string]string{},
		Options:     parameterOptions,
	}
	for _, reference := range parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			value := c.Params(parameter.Name)
			input.PathParams[parameter.Name] = value
			if openapi3filter.ValidateParameter(c, input, parameter) != nil {
				return problem.Malformed("path parameter %s is malformed: %.60q", parameter.Name, value)
			}
			continue
		}

		values := query[parameter.Name]
		if len(values) == 0 && !parameter.Required {
			continue
		}
		for _, value := range values {
			if !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
				return problem.Malformed("query parameter %s holds NUL or invalid UTF-8", parameter.Name)
			}
		}
		if err := openapi3filter.ValidateParameter(c, input, parameter); err != nil {
			return newValidationProblem(parameter.Name, err)
		}
	}
	return nil
}

func validateUpload(c fiber.Ctx) error {
	if byteCount := len(c.Request().Body()); byteCount > maxUploadBodyBytes {
		return problem.TooLarge("the upload has %d bytes; the limit is 10 MiB", byteCount)
	}
	if len(c.Request().Header.MultipartFormBoundary()) == 0 {
		return problem.Malformed("Content-Type must be multipart/form-data with a boundary")
	}
	return nil
}

func validateJSONBody(c fiber.Ctx, current *operation) error {
	body := c.Request().Body()
	if len(body) == 0 && !current.isBodyRequired {
		body = []byte("{}")
	} else if !c.Is("json") {
		return problem.Malformed("Content-Type must be application/json")
	}
	if len(body) > maxJSONBytes {
		return problem.TooLarge("the JSON body has %d bytes; the limit is 1 MiB", len(body))
	}
	if !utf8.Valid(body) {
		return problem.Malformed("the body is not valid UTF-8")
	}

	var value any
	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.UseNumber()
	if err := decoder.Decode(&value); err != nil {
		return problem.Malformed("the body is not valid JSON")
	}
	if _, err := decoder.Token(); err != io.EOF {
		return problem.Malformed("the body has data after its JSON value")
	}

	value, err := normalizeStrings(value, current.bodySchema, "")
	if err != nil {
		return err
	}
	if err := current.bodySchema.VisitJSON(value, openapi3.MultiErrors(), openapi3.VisitAsRequest()); err != nil {
		return newValidationProblem("", err)
	}
	// The generated code binds this value, so a handler gets exactly what was validated.
	c.Locals(fibermiddleware.ValidatedBodyLocalsKey, value)
	return nil
}

// normalizeStrings trims the strings that schema describes, and refuses NUL, which PostgreSQL
// cannot store. It also refuses an array past its limit, before its items are validated one by one.
func normalizeStrings(value any, schema *openapi3.Schema, field string) (any, error) {
	var err error
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) {
			return nil, problem.InvalidField(field, "invalid_format", "%s holds a NUL character", field)
		}
		if schema.Format != "password" {
			return strings.TrimFunc(typed, isTrimmable), nil
		}
	case []any:
		if schema.MaxItems != nil && uint64(len(typed)) > *schema.MaxItems {
			return nil, problem.InvalidField(field, "too_many", "%s has %d items; the limit is %d", field, len(typed), *schema.MaxItems)
		}
		for index := 0; schema.Items != nil && index < len(typed) && err == nil; index++ {
			typed[index], err = normalizeStrings(typed[index], schema.Items.Value, joinField(field, index))
		}
	case map[string]any:
		for name, property := range schema.Properties {
			if member, ok := typed[name]; ok && err == nil {
				typed[name], err = normalizeStrings(member, property.Value, joinField(field, name))
			}
		}
	}
	return value, err
}

// isTrimmable matches JavaScript's String.prototype.trim, so that the app counts the same length.
func isTrimmable(character rune) bool {
	return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
}
