package contracttest_test

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/access"
	"sitehour/server/internal/servertest"
)

var uuidPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)

func TestEveryOperationDeclaresAPolicy(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, current operation) {
		_, err := access.ParsePolicy(current.Extensions["x-access"])

		assert.NoError(t, err)
	})
}

func TestOnlyAllowedRolesSucceed(t *testing.T) {
	t.Parallel()
	forEachOperationWithServer(t, func(t *testing.T, current operation, server *servertest.Server) {
		for _, caller := range everyone {
			firm := server.NewFirm()
			sample := current.Build(t, firm)

			response := getClient(firm, caller).Send(current.Method, sample.Path, sample.Body)

			expected := []int{http.StatusForbidden, http.StatusNotFound}
			if slices.Contains(current.Allowed, caller) {
				expected = []int{http.StatusOK, http.StatusCreated, http.StatusNoContent}
			} else if caller == signedOut {
				expected = []int{http.StatusUnauthorized}
			}
			assert.Contains(t, expected, response.Status, "caller %s, body: %.500s", caller, response.Body)
		}
	})
}

func TestAnotherFirmReadsAndChangesNothing(t *testing.T) {
	t.Parallel()
	forEachOperationWithServer(t, func(t *testing.T, current operation, server *servertest.Server) {
		sample := current.Build(t, server.NewFirm())
		before := server.DumpTables()
		otherOwner := server.NewFirm().Owner

		response := otherOwner.Send(current.Method, sample.Path, sample.Body)

		if slices.Contains(current.Allowed, signedOut) {
			assert.Less(t, response.Status, http.StatusBadRequest, "a public operation ignores the token")
			return
		}
		if strings.Contains(current.Path, "{id}") {
			assert.Equal(t, http.StatusNotFound, response.Status, "body: %.500s", response.Body)
		}
		assert.Less(t, response.Status, http.StatusInternalServerError)
		sentText, storedText := fmt.Sprint(sample), fmt.Sprint(before)
		for _, id := range uuidPattern.FindAllString(string(response.Body), -1) {
			isOwnedByFirm := strings.Contains(storedText, id)
			isEchoedInRefusal := strings.Contains(sentText, id) && response.Status != http.StatusCreated
			assert.False(t, isOwnedByFirm && !isEchoedInRefusal, "the response holds the other firm's id %s", id)
		}
		after := server.DumpTables()
		for table, content := range before {
			if after[table] == content {
				continue
			}
			rowsAfter := slices.Sorted(strings.Lines(after[table]))
			for row := range strings.Lines(content) {
				_, isUnchanged := slices.BinarySearch(rowsAfter, row)
				assert.True(t, isUnchanged, "a row of %s changed: %s", table, row)
			}
		}
	})
}
