package attachment_test

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/attachment"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

// newReport returns a firm and a draft report of its Employee.
func newReport(t *testing.T) (*servertest.Firm, uuid.UUID) {
	t.Helper()
	firm := servertest.New(t).NewFirm()
	return firm, firm.AddEntry(firm.Employee, firm.Project, servertest.Today, 8*hours.One).ReportID
}

func listAttachments(person *servertest.Person, query string) []api.Attachment {
	return servertest.Decode[api.AttachmentPage](person.Get("/attachments?"+query), http.StatusOK).Items
}

func TestAFileIsServedUnchangedAndAsADownload(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	stored := firm.AddAttachment(firm.Employee, reportID, "signed.pdf")

	response := firm.Approver.Get("/attachments/" + stored.ID.String() + "/file").Expect(http.StatusOK)

	assert.Equal(t, servertest.NewPDF("signed.pdf"), response.Body)
	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.Equal(t, "attachment; filename=signed.pdf", response.Header.Get("Content-Disposition"))
	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'")
}

func TestAFileIsStoredUnderItsID(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)

	stored := firm.AddAttachment(firm.Employee, reportID, "signed.pdf")

	assert.Equal(t, []string{stored.ID.String()}, firm.Server.ListStoredFiles())
}

func TestAttachingToASubmittedWeekKeepsTheDisplayedVersionDecidable(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	submitted := firm.SubmitReport(firm.Employee, reportID)

	firm.AddAttachment(firm.Employee, reportID, "signed.pdf")

	assert.EqualValues(t, model.ReportApproved, firm.ApproveReport(submitted).Status)
}

func TestAnApprovedWeekTakesAFile(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	firm.ApproveReport(firm.SubmitReport(firm.Employee, reportID))

	stored := firm.AddAttachment(firm.Employee, reportID, "signed.pdf")

	assert.Equal(t, servertest.ThisWeek, stored.WeekStart)
}

func TestOnlyReadersOfTheReportListItsFiles(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	firm.AddAttachment(firm.Employee, reportID, "signed.pdf")
	query := "reportId=" + reportID.String()

	for _, reader := range []*servertest.Person{firm.Employee, firm.Approver, firm.Manager, firm.HR} {
		assert.Len(t, listAttachments(reader, query), 1, reader.FullName)
	}
	assert.Empty(t, listAttachments(firm.Colleague, query))
	firm.Server.NewFirm().Owner.Get("/attachments?" + query).Expect(http.StatusNotFound)
}

func TestTheListFiltersByReportAndByEmployee(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	firm.AddAttachment(firm.Employee, reportID, "signed.pdf")
	other := firm.AddAttachment(firm.Colleague, firm.AddReport(firm.Colleague, servertest.LastWeek, hours.One).ID, "other.pdf")

	for _, query := range []string{"reportId=" + other.ReportID.String(), "employeeId=" + other.EmployeeID.String()} {
		items := listAttachments(firm.HR, query)
		require.Len(t, items, 1)
		assert.Equal(t, other.ID, items[0].ID)
	}
}

func TestSimultaneousUploadsOfOneFileStoreItOnce(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)

	statuses := make([]int, 3)
	var uploads sync.WaitGroup
	for index := range statuses {
		uploads.Go(func() {
			statuses[index] = firm.Employee.UploadAttachment(reportID, "signed.pdf", servertest.NewPDF("same")).Status
		})
	}
	uploads.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusOK, http.StatusOK}, statuses)
	assert.Len(t, firm.Server.ListStoredFiles(), 1)
}

func TestAReportTakesAtMost20Files(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	for number := range 20 {
		firm.AddAttachment(firm.Employee, reportID, fmt.Sprintf("page %d.pdf", number))
	}

	response := firm.Employee.UploadAttachment(reportID, "extra.pdf", servertest.NewPDF("extra"))

	response.ExpectProblem(http.StatusUnprocessableEntity, "attachment_limit_reached")
	assert.Len(t, firm.Server.ListStoredFiles(), 20)
}

func TestAFailedTransactionLeavesNoFile(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	firm.Server.Exec("ALTER TABLE audit_events ADD CHECK (false) NOT VALID")

	firm.Employee.UploadAttachment(reportID, "signed.pdf", servertest.NewPDF("signed")).Expect(http.StatusInternalServerError)

	assert.Empty(t, firm.Server.ListStoredFiles())
	assert.Empty(t, listAttachments(firm.Employee, ""))
}

func TestTheFileOfAnInterruptedUploadIsRemovedAfterAnHour(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	server := firm.Server
	stored := firm.AddAttachment(firm.Employee, reportID, "signed.pdf")
	pending := model.PendingUpload{ID: model.NewID()}
	server.Insert(&pending)
	require.NoError(t, os.WriteFile(filepath.Join(server.FileDirectory, "attachments", pending.ID.String()), []byte("%PDF-"), 0o600))

	server.RunPeriodicJobs()
	require.Len(t, server.ListStoredFiles(), 2)
	server.Advance(61 * time.Minute)
	server.RunPeriodicJobs()

	assert.Equal(t, []string{stored.ID.String()}, server.ListStoredFiles())
}

func TestRemovalDeletesTheFile(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	path := "/attachments/" + firm.AddAttachment(firm.Employee, reportID, "signed.pdf").ID.String()

	firm.Employee.Delete(path).Expect(http.StatusNoContent)
	require.Empty(t, firm.Server.DeliverOutbox())

	firm.Employee.Get(path+"/file").ExpectProblem(http.StatusNotFound, "not_found")
	assert.Empty(t, firm.Server.ListStoredFiles())
}

func TestAddingAndRemovingAreAuditedWithoutTheFileName(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)

	stored := firm.AddAttachment(firm.Employee, reportID, "Jonas Okafor.pdf")
	firm.Employee.Delete("/attachments/" + stored.ID.String()).Expect(http.StatusNoContent)

	for _, changes := range []string{`{"attachmentCount": {"from": 0, "to": 1}}`, `{"attachmentCount": {"from": 1, "to": 0}}`} {
		assert.Equal(t, 1, firm.Server.CountRows("audit_events", "entity_id = ? AND changes = ?", reportID, changes), changes)
	}
}

func TestDeleteByEmployeeKeepsTheFilesOfOthers(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	firm.AddAttachment(firm.Employee, reportID, "signed.pdf")
	other := firm.AddAttachment(firm.Colleague, firm.AddReport(firm.Colleague, servertest.LastWeek, hours.One).ID, "other.pdf")

	require.NoError(t, attachment.DeleteByEmployee(firm.Server.DB, firm.Employee.ID))
	require.Empty(t, firm.Server.DeliverOutbox())

	assert.Equal(t, []string{other.ID.String()}, firm.Server.ListStoredFiles())
	assert.Len(t, listAttachments(firm.HR, ""), 1)
}
