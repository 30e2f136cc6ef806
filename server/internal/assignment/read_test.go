package assignment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/servertest"
)

func listIDs(person *servertest.Person, query string) []uuid.UUID {
	return pagination.MapRows(listAssignments(person, query), func(item api.Assignment) uuid.UUID { return item.ID })
}

func TestEmployeeListsOnlyTheirOwn(t *testing.T) {
	firm := newFirm(t)
	own := createAssignment(firm, nil)
	createAssignment(firm, servertest.JSON{"employeeId": firm.Colleague.ID})

	assert.Equal(t, []uuid.UUID{own.ID}, listIDs(firm.Employee, ""))
	assert.Empty(t, listIDs(firm.Employee, "employeeId="+firm.Colleague.ID.String()))
	assert.Len(t, listIDs(firm.HR, ""), 2)
}

func TestListFilters(t *testing.T) {
	firm := newFirm(t)
	january := createAssignment(firm, servertest.JSON{"endDate": "2027-01-31"}).ID
	march := createAssignment(firm, servertest.JSON{"startDate": "2027-03-01", "employeeId": firm.Colleague.ID}).ID

	for query, expected := range map[string][]uuid.UUID{
		"from=2027-01-31&to=2027-03-01": {march, january},
		"from=2027-02-01":               {march},
		"to=2027-02-28":                 {january},
		"from=2028-01-01":               {},
		"search=okafor":                 {january},
		"projectId=" + firm.AddProject("NE-999").ID.String(): {},
	} {
		assert.Equal(t, expected, listIDs(firm.Manager, query), query)
	}
}

func TestListContinuesAfterItsCursor(t *testing.T) {
	firm := newFirm(t)
	later := createAssignment(firm, servertest.JSON{"startDate": "2027-03-01"})
	createAssignment(firm, nil)

	cursor := *servertest.Decode[api.AssignmentPage](firm.Manager.Get("/assignments?limit=1"), http.StatusOK).NextCursor

	assert.Equal(t, []uuid.UUID{later.ID}, listIDs(firm.Manager, "cursor="+cursor))
}
