package httpserver

import (
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"sitehour/server/internal/problem"
)

const maxReportedFieldCount = 20

var fieldCodesByKeyword = map[string]string{
	"required":         "required",
	"nullable":         "required",
	"properties":       "unknown_field",
	"type":             "invalid_type",
	"format":           "invalid_format",
	"pattern":          "invalid_format",
	"multipleOf":       "invalid_step",
	"minLength":        "too_short",
	"maxLength":        "too_long",
	"minimum":          "too_small",
	"exclusiveMinimum": "too_small",
	"maximum":          "too_large",
	"exclusiveMaximum": "too_large",
	"minItems":         "too_few",
	"maxItems":         "too_many",
}

// newValidationProblem describes the errors of a body, or of the query parameter called root.
func newValidationProblem(root string, err error) error {
	schemaErrors := collectSchemaErrors(err)
	if len(schemaErrors) == 0 {
		if errors.Is(err, openapi3filter.ErrInvalidRequired) {
			return problem.InvalidField(root, "required", "query parameter %s is required", root)
		}
		return problem.Malformed("%s has a value of the wrong type or size", orBody(root))
	}

	refusal := problem.Unprocessable("validation_failed", "")
	var details []string
	for _, schemaError := range schemaErrors[:min(len(schemaErrors), maxReportedFieldCount)] {
		field := getField(root, schemaError)
		code, ok := fieldCodesByKeyword[schemaError.SchemaField]
		if !ok {
			code = "invalid_value"
		}
		refusal.Fields = append(refusal.Fields, problem.FieldError{Field: field, Code: code})
		details = append(details, orBody(field)+describeValue(field, schemaError.Value)+": "+describeRule(schemaError))
	}
	refusal.Detail = strings.Join(details, "; ")
	return refusal
}

func collectSchemaErrors(err error) []*openapi3.SchemaError {
	switch typed := err.(type) { //nolint:errorlint // The tree is walked level by level to find every leaf.
	case *openapi3.SchemaError:
		return []*openapi3.SchemaError{typed}
	case *openapi3filter.RequestError:
		return collectSchemaErrors(typed.Err)
	case openapi3.MultiError:
		var leaves []*openapi3.SchemaError
		for _, child := range typed {
			leaves = append(leaves, collectSchemaErrors(child)...)
		}
		return leaves
	default:
		return nil
	}
}

func getField(root string, schemaError *openapi3.SchemaError) string {
	field := root
	for _, segment := range schemaError.JSONPointer() {
		field = joinField(field, segment)
	}
	// The error for an unknown property points at its parent and quotes its name in the reason.
	if schemaError.SchemaField == "properties" {
		quotedName := strings.TrimSuffix(strings.TrimPrefix(schemaError.Reason, "property "), " is unsupported")
		name, _ := strconv.Unquote(quotedName)
		field = joinField(field, fmt.Sprintf("%.60s", name))
	}
	return field
}

func describeRule(schemaError *openapi3.SchemaError) string {
	if schemaError.SchemaField == "format" {
		return "value must have the format " + schemaError.Schema.Format
	}
	return fmt.Sprintf("%.200s", schemaError.Reason)
}

// describeValue quotes a scalar, unless its field holds a password, code or token.
func describeValue(field string, value any) string {
	isSecret := slices.ContainsFunc([]string{"password", "code", "token"}, func(word string) bool {
		return strings.Contains(strings.ToLower(field), word)
	})
	switch value.(type) {
	case nil, map[string]any, []any:
		return ""
	}
	if isSecret {
		return ""
	}
	return fmt.Sprintf(" %.60q", fmt.Sprint(value))
}

func joinField(parent string, segment any) string {
	if parent == "" {
		return fmt.Sprint(segment)
	}
	return fmt.Sprintf("%s.%v", parent, segment)
}

func orBody(field string) string {
	if field == "" {
		return "the body"
	}
	return field
}
