package httpserver

import (
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"sitehour/server/internal/problem"
)

func FuzzAnyRequestIsValidOrRefused(f *testing.F) {
	operations, err := loadOperations()
	require.NoError(f, err)
	routes := slices.DeleteFunc(slices.Sorted(maps.Keys(operations)), func(route string) bool { return strings.Contains(route, ":") })
	addSeed := func(route, query, body string) { f.Add(uint8(slices.Index(routes, route)), query, body) }
	addSeed("GET /time-entries", "limit=10&from=2027-01-11&billable=true&search=a%20b", "")
	addSeed("POST /clock-events", "", `{"sentAt": "2027-01-14T10:00:00Z", "events": [{"type": "in", "latitude": 1e2, "a\"": null}]}`)
	addSeed("POST /time-entries", "", `{"workDate": "2027-01-14", "hours": 7.25, "description": " Site\u0000 "}`)
	app := fiber.New()
	f.Fuzz(func(t *testing.T, routeIndex uint8, query, body string) {
		c := app.AcquireCtx(&fasthttp.RequestCtx{})
		defer app.ReleaseCtx(c)
		c.Request().URI().SetQueryString(query)
		c.Request().Header.SetContentType(fiber.MIMEApplicationJSON)
		c.Request().SetBodyString(body)

		if err := validateRequest(c, operations[routes[int(routeIndex)%len(routes)]]); err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
		}
	})
}

func FuzzAnAcceptedSignOffFieldCanBeStored(f *testing.F) {
	f.Add(" Ola\r\nNordmann\u00a0")
	f.Fuzz(func(t *testing.T, value string) {
		text, errorID := readFormField(url.Values{"name": {value}}, "name", maxSignerNameLength)

		assert.True(t, utf8.ValidString(text))
		if errorID == "" {
			assert.NotEmpty(t, strings.TrimSpace(text))
			assert.NotContains(t, text, "\x00")
			assert.LessOrEqual(t, utf8.RuneCountInString(text), maxSignerNameLength)
		}
	})
}
