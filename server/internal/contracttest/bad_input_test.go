package contracttest_test

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/servertest"
	"sitehour/server/internal/upload"
)

// badValues replace one body field at a time. Each is raw JSON.
var badValues = []string{
	`null`, `true`, `-1`, `0.001`, `1e400`, `99999999999999999999`, `[]`, `[null]`, `{}`, `""`, `" "`, `"text"`, `"a\u0000b"`,
	`"2027-02-30"`, `"0000-01-01"`, `"9999-12-31"`, `"2027-02-30T25:00:00Z"`, `"9999-12-31T23:59:59-23:59"`, `"24:00"`,
	`"00000000-0000-0000-0000-000000000000"`, `"` + strings.Repeat("x", 5001) + `"`,
}

var badQueryValues = []string{
	"", "text", "-1", "0", "201", "99999999999999999999", "2027-02-30", "0000-01-01", "9999-12-31", "\x00", "\xff", "%_\\'",
	base64.RawURLEncoding.EncodeToString([]byte(`["a\u0000", "b"]`)), strings.Repeat("x", 5001),
}

// badInputProbe sends variations of one operation's valid request as an allowed caller.
type badInputProbe struct {
	t       *testing.T
	current operation
	server  *servertest.Server
	client  *servertest.Client
	sample  request
}

func newBadInputProbe(t *testing.T, current operation, server *servertest.Server) *badInputProbe {
	firm := server.NewFirm()
	probe := &badInputProbe{t: t, current: current, server: server, client: firm.Owner.Client, sample: current.Build(t, firm)}
	if len(current.Allowed) > 0 {
		probe.client = getClient(firm, current.Allowed[0])
	}
	return probe
}

// dumpTables leaves out the count of failed attempts, which a refusal is meant to change.
func (p *badInputProbe) dumpTables() map[string]string {
	tables := p.server.DumpTables()
	delete(tables, "throttled_attempts")
	return tables
}

func (p *badInputProbe) expectRefusal(description, path string, body any) {
	response := p.client.Send(p.current.Method, path, body)
	assert.Contains(p.t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity}, response.Status,
		"%.200s answered %.300s", description, response.Body)
}

func (p *badInputProbe) expectNoServerError(description, path string, body any) {
	response := p.client.Send(p.current.Method, path, body)
	assert.Less(p.t, response.Status, http.StatusInternalServerError, "%.200q failed", description)
}

func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// forEachBodyVariation visits the sample's body with each bad value in each field, at any depth,
// and says whether the contract still allows that body.
func (p *badInputProbe) forEachBodyVariation(visit func(description string, body servertest.RawBody, isAllowed bool)) {
	var root any
	content, err := json.Marshal(p.sample.Body)
	require.NoError(p.t, err)
	require.NoError(p.t, json.Unmarshal(content, &root))

	emit := func(description string) {
		content, err := json.Marshal(root)
		require.NoError(p.t, err)
		var decoded any
		isAllowed := json.Unmarshal(content, &decoded) == nil && !bytes.Contains(content, []byte(`\u0000`)) &&
			p.current.getBodySchema().VisitJSON(decoded, openapi3.FailFast()) == nil
		visit(description, newJSONBody(string(content)), isAllowed)
	}
	varyFields("", root, p.current.getBodySchema(), emit)
}

func varyFields(path string, node any, schema *openapi3.Schema, emit func(description string)) {
	if items, isArray := node.([]any); isArray && len(items) > 0 {
		varyFields(path+".0", items[0], schema.Items.Value, emit)
	}
	object, isObject := node.(map[string]any)
	if !isObject || len(schema.Properties) == 0 {
		return
	}
	object["unknownField"] = 1
	emit(path + " with an unknown field")
	delete(object, "unknownField")

	for name, property := range schema.Properties {
		original, isPresent := object[name]
		varyFields(path+"."+name, original, property.Value, emit)
		for _, value := range badValues {
			object[name] = json.RawMessage(value)
			emit(path + "." + name + " = " + value)
		}
		for _, value := range listValuesAroundLimits(original, property.Value) {
			object[name] = value
			emit(fmt.Sprintf("%s.%s = %.100v", path, name, value))
		}
		delete(object, name)
		emit(path + " without " + name)
		if isPresent {
			object[name] = original
		}
	}
}

// listValuesAroundLimits returns a value at each upper limit of schema, and one just past it.
func listValuesAroundLimits(original any, schema *openapi3.Schema) []any {
	var values []any
	items, _ := original.([]any)
	for excess := range 2 {
		if schema.MaxLength != nil {
			values = append(values, strings.Repeat("é", int(*schema.MaxLength)+excess))
		}
		if schema.Max != nil {
			values = append(values, *schema.Max+float64(excess))
		}
		if schema.MaxItems != nil && len(items) > 0 {
			values = append(values, slices.Repeat(items[:1], int(*schema.MaxItems)+excess))
		}
	}
	return values
}

func newJSONBody(content string) servertest.RawBody {
	return servertest.RawBody{ContentType: "application/json", Content: []byte(content)}
}

func TestInputOutsideTheContractIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	forEachOperationWithServer(t, func(t *testing.T, current operation, server *servertest.Server) {
		probe := newBadInputProbe(t, current, server)
		path, tablesBefore := probe.sample.Path, probe.dumpTables()

		if strings.Contains(current.Path, "{id}") {
			for _, id := range []string{"1", "%00", "%ff", strings.Repeat("z", 36)} {
				probe.expectRefusal("id "+id, strings.Replace(path, uuidPattern.FindString(path), id, 1), probe.sample.Body)
			}
		}
		if current.RequestBody != nil {
			for _, content := range []string{
				"{", "[]", "null", "{} {}", "{\"name\": \"\xff\"}", strings.Repeat("[", 20_000), `{"name": "` + strings.Repeat("x", 1<<20) + `"}`,
			} {
				probe.expectRefusal("body "+content, path, newJSONBody(content))
			}
		}
		if validUpload, isUpload := probe.sample.Body.(servertest.RawBody); isUpload {
			truncated := servertest.RawBody{ContentType: validUpload.ContentType, Content: validUpload.Content[:len(validUpload.Content)*2/3]}
			probe.expectRefusal("a truncated upload", path, truncated)
			probe.expectRefusal("an empty file", path, servertest.NewUpload("file", nil, nil))
			probe.client.Send(current.Method, path, servertest.NewUpload("file", make([]byte, upload.MaxBytes+1), nil)).
				Expect(http.StatusRequestEntityTooLarge)
		}
		if current.getBodySchema() != nil {
			probe.forEachBodyVariation(func(description string, body servertest.RawBody, isAllowed bool) {
				if !isAllowed {
					probe.expectRefusal(description, path, body)
				}
			})
		}

		assert.Equal(t, tablesBefore, probe.dumpTables())
	})
}

func TestUnusualInputInsideTheContractCausesNoServerError(t *testing.T) {
	t.Parallel()
	forEachOperationWithServer(t, func(t *testing.T, current operation, server *servertest.Server) {
		probe := newBadInputProbe(t, current, server)

		for _, parameter := range current.listQueryParameters() {
			for _, value := range badQueryValues {
				path := setQueryParameter(t, probe.sample.Path, parameter.Name, value)
				probe.expectNoServerError(parameter.Name+" = "+value, path, probe.sample.Body)
			}
		}
		if current.getBodySchema() != nil {
			probe.forEachBodyVariation(func(description string, body servertest.RawBody, isAllowed bool) {
				if isAllowed {
					probe.expectNoServerError(description, probe.sample.Path, body)
				}
			})
		}
	})
}

func assertBounded(t *testing.T, path string, schema *openapi3.Schema) {
	switch {
	case len(schema.Enum) > 0 || schema.Type.Is("boolean"):
	case schema.Type.Is("string"):
		assert.True(t, schema.MaxLength != nil || schema.Format != "" || schema.Pattern != "", "%s has no maxLength", path)
	case schema.Type.Is("array"):
		assert.NotNil(t, schema.MaxItems, "%s has no maxItems", path)
		assertBounded(t, path+".0", schema.Items.Value)
	case schema.Type.Is("object"):
		assert.Equal(t, new(false), schema.AdditionalProperties.Has, "%s allows unknown fields", path)
		for name, property := range schema.Properties {
			assertBounded(t, path+"."+name, property.Value)
		}
	default:
		assert.True(t, schema.Min != nil && schema.Max != nil, "%s has no minimum and maximum", path)
	}
}

func TestEveryRequestFieldHasALimit(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, current operation) {
		if schema := current.getBodySchema(); schema != nil {
			assertBounded(t, "body", schema)
		}
	})
}
