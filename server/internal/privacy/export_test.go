package privacy_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"fmt"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/servertest"
)

// derivedTables refer to an employee but hold nothing that the exported rows do not.
var derivedTables = []string{"clock_versions", "project_employee_totals", "report_warnings", "report_warning_invalidations", "task_counts", "leave_request_counts"}

// Some tables have no foreign key, so a column's name also counts as a reference.
const referringTablesQuery = `
	SELECT conrelid::regclass::text FROM pg_constraint
	WHERE contype = 'f' AND confrelid::regclass::text IN ('employees', 'accounts', 'sessions')
	UNION
	SELECT table_name FROM information_schema.columns
	WHERE table_schema = 'public' AND column_name ~ '(employee|account|actor|author|assignee|recipient|owner)_id$|_by$'`

func readExportedFile(t *testing.T, person *servertest.Person, name string) []byte {
	t.Helper()
	body := person.Get("/me/data-export").Expect(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	content, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	return content
}

func TestExportCoversEveryTableThatRefersToAnEmployee(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	var tables []string
	require.NoError(t, firm.Server.DB.Raw(referringTablesQuery).Scan(&tables).Error)
	require.Contains(t, tables, "audit_events")

	var sections map[string][]any
	require.NoError(t, json.Unmarshal(readExportedFile(t, firm.Employee, "data.json"), &sections))

	for _, table := range tables {
		if _, isExported := sections[table]; !isExported {
			assert.Contains(t, derivedTables, table, "add table %s to exportSections, and to the erasure if it holds personal data", table)
		}
	}
}

func TestExportHoldsTheCallersRecords(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addPersonalData(t, firm)

	records := string(readExportedFile(t, firm.Employee, "data.json"))

	for _, value := range []string{"Jonas Okafor", firm.Employee.Email, phone, fmt.Sprint(latitude), leaveNote, commentBody, "Site inspection", firm.Project.Name} {
		assert.Contains(t, records, value)
	}
}

func TestExportHoldsTheCallersUploads(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addPersonalData(t, firm)

	assert.Equal(t, servertest.NewPDF(fileName), readExportedFile(t, firm.Employee, "attachments/2027-01-04_1_"+fileName))
}

func TestExportHoldsNoRateOrCredential(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addPersonalData(t, firm)

	records := string(readExportedFile(t, firm.Employee, "data.json"))

	for _, value := range []string{hourlyRate, "amount", "$2a$", pushToken, firm.Employee.SessionID.String()} {
		assert.NotContains(t, records, value)
	}
}

func TestExportHoldsNothingOfAColleagueWhoseRecordsTheCallerChanged(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addPersonalData(t, firm)

	records := string(readExportedFile(t, firm.Manager, "data.json"))

	for _, value := range []string{"Okafor", firm.Employee.ID.String(), firm.Employee.Email, "Site inspection", hourlyRate} {
		assert.NotContains(t, records, value)
	}
}
