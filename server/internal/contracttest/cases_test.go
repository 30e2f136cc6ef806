// Package contracttest_test tries every operation of the contract with every kind of caller and
// with bad input. Each AREA_cases_test.go file gives one valid request per operation.
package contracttest_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/httpserver"
	"sitehour/server/internal/servertest"
)

// role names a person of servertest.Firm.
type role string

const (
	signedOut role = "signed out"
	// employee owns the rows that a case's request is about.
	employee  role = "employee"
	colleague role = "colleague"
	approver  role = "approver"
	manager   role = "manager"
	hr        role = "hr"
)

var (
	everyEmployee = []role{employee, colleague, approver, manager, hr}
	everyone      = append([]role{signedOut}, everyEmployee...)
)

type request struct {
	Path string
	Body any
}

type operationCase struct {
	// Allowed are the roles that get a 2xx. The other signed-in roles must get 403 or 404.
	Allowed []role
	// Build stores what the operation needs in a new firm, and returns a valid request.
	Build func(t *testing.T, firm *servertest.Firm) request
}

// operationCases is keyed by operationId.
var operationCases = map[string]operationCase{}

func registerCases(cases map[string]operationCase) {
	maps.Copy(operationCases, cases)
}

// get is the Build of an operation that needs nothing but its path.
func get(path string) func(*testing.T, *servertest.Firm) request {
	return func(*testing.T, *servertest.Firm) request { return request{Path: path} }
}

type operation struct {
	*openapi3.Operation
	operationCase
	Method string
	Path   string
}

// listOperations returns every operation of the contract with its case.
func listOperations(t *testing.T) []operation {
	t.Helper()
	document, err := httpserver.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for _, path := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		definitions := document.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(definitions)) {
			definition := definitions[method]
			operations = append(operations, operation{
				Operation: definition, operationCase: operationCases[definition.OperationID], Method: method, Path: path,
			})
		}
	}
	return operations
}

// forEachOperation runs test as a subtest per operation of the contract.
func forEachOperation(t *testing.T, test func(t *testing.T, current operation)) {
	t.Helper()
	for _, current := range listOperations(t) {
		t.Run(current.OperationID, func(t *testing.T) { test(t, current) })
	}
}

// forEachOperationWithServer runs test as the subtest TAG/OPERATION_ID. Creating a database takes
// longer than most of these tests, so the operations of a tag run in turn on one, each in new firms.
func forEachOperationWithServer(t *testing.T, test func(t *testing.T, current operation, server *servertest.Server)) {
	t.Helper()
	operationsByTag := map[string][]operation{}
	for _, current := range listOperations(t) {
		operationsByTag[current.Tags[0]] = append(operationsByTag[current.Tags[0]], current)
	}
	for tag, operations := range operationsByTag {
		t.Run(tag, func(t *testing.T) {
			t.Parallel()
			server := servertest.New(t)
			for _, current := range operations {
				t.Run(current.OperationID, func(t *testing.T) {
					require.NotNil(t, current.Build, "%s %s has no case", current.Method, current.Path)
					server.ReportTo(t)
					test(t, current, server)
				})
			}
		})
	}
}

func getClient(firm *servertest.Firm, caller role) *servertest.Client {
	return map[role]*servertest.Client{
		signedOut: firm.Server.SignedOut(),
		employee:  firm.Employee.Client,
		colleague: firm.Colleague.Client,
		approver:  firm.Approver.Client,
		manager:   firm.Manager.Client,
		hr:        firm.HR.Client,
	}[caller]
}
