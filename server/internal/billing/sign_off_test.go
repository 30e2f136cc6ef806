package billing_test

import (
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

// newLink returns a sent timesheet of 8 h at 90.50, and the path of its link.
func newLink(t *testing.T) (*servertest.Firm, api.ClientTimesheet, string) {
	firm, timesheet := newTimesheet(t)
	return firm, timesheet, sendLink(firm, timesheet, contact)
}

func TestOpeningTheLinkChangesNothing(t *testing.T) {
	t.Parallel()
	firm, _, linkPath := newLink(t)
	before := firm.Server.DumpTables()

	openPage(firm, linkPath)
	openPage(firm, linkPath+"?answer=sign&name=Scanner")
	openPage(firm, linkPath+"?format=pdf")
	firm.Server.SignedOut().Send(http.MethodHead, linkPath, nil).Expect(http.StatusOK)

	assert.Equal(t, before, firm.Server.DumpTables())
}

func TestThePageShowsItsTimesheetAlone(t *testing.T) {
	t.Parallel()
	firm, _, linkPath := newLink(t)
	firm.ApproveReport(firm.AddReport(firm.Colleague, servertest.LastWeek, hours.One))
	firm.AddClientTimesheet(monthStart, monthEnd)

	page := openPage(firm, linkPath)

	assert.Contains(t, page, "Jonas Okafor")
	assert.NotContains(t, page, "Elena Rossi")
}

func TestThePageIsPrivateAndLoadsNothingFromOutside(t *testing.T) {
	t.Parallel()
	firm, _, linkPath := newLink(t)

	response := firm.Server.SignedOut().Get(linkPath).Expect(http.StatusOK)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
	assert.Contains(t, response.Header.Get("X-Robots-Tag"), "noindex")
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'; style-src 'self'")
	assert.NotRegexp(t, `<script|//`, string(response.Body))
}

func TestAnAnswerSetsTheStatusAndNotifiesTheManager(t *testing.T) {
	t.Parallel()
	for status, answer := range map[string]func(*servertest.Firm, string, string) *servertest.Response{"signed": postSignature, "disputed": postDispute} {
		firm, timesheet, linkPath := newLink(t)

		answer(firm, linkPath, "Ola Nordmann").Expect(http.StatusSeeOther)

		assert.EqualValues(t, status, reloadTimesheet(firm, timesheet).Status)
		assert.Contains(t, openPage(firm, linkPath), "Ola Nordmann")
		assert.Equal(t, 1, firm.Server.CountRows("notifications", "subject_id = ?", timesheet.ID))
		assert.Equal(t, 1, firm.Server.CountRows("notifications", "kind = ? AND recipient_id = ?", "timesheet_"+status, firm.Manager.ID))
	}
}

func TestTheOtherManagersAreNotifiedWhenTheSenderHasLeft(t *testing.T) {
	t.Parallel()
	firm, timesheet, linkPath := newLink(t)
	firm.Server.Exec("UPDATE employees SET active = false WHERE id = ?", firm.Manager.ID)

	postSignature(firm, linkPath, "Ola Nordmann").Expect(http.StatusSeeOther)

	assert.Equal(t, 1, firm.Server.CountRows("notifications", "subject_id = ? AND recipient_id = ?", timesheet.ID, firm.Owner.ID))
}

func TestOfTwoSimultaneousAnswersOneIsStored(t *testing.T) {
	t.Parallel()
	firm, timesheet, linkPath := newLink(t)
	otherLinkPath := sendLink(firm, timesheet, "lead@norvale.example")
	statuses := make([]int, 2)

	var requests sync.WaitGroup
	requests.Go(func() { statuses[0] = postSignature(firm, linkPath, "Ola Nordmann").Status })
	requests.Go(func() { statuses[1] = postDispute(firm, otherLinkPath, "Too many hours").Status })
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusSeeOther, http.StatusConflict}, statuses)
	assert.Equal(t, 1, firm.Server.CountRows("client_timesheet_events", "contact_email IS NOT NULL"))
}

func TestARepeatedSignatureIsStoredOnce(t *testing.T) {
	t.Parallel()
	firm, _, linkPath := newLink(t)

	postSignature(firm, linkPath, "Ola Nordmann").Expect(http.StatusSeeOther)
	postSignature(firm, linkPath, "Ola Nordmann").Expect(http.StatusSeeOther)

	assert.Equal(t, 1, firm.Server.CountRows("notifications", "kind = 'timesheet_signed'"))
}

func TestALateDisputeIsShownBackToItsAuthor(t *testing.T) {
	t.Parallel()
	firm, _, linkPath := newLink(t)
	postSignature(firm, linkPath, "Ola Nordmann").Expect(http.StatusSeeOther)

	page := string(postDispute(firm, linkPath, "Monday was a half day").Expect(http.StatusConflict).Body)

	assert.Contains(t, page, "Your answer was not saved")
	assert.Contains(t, page, "Monday was a half day")
}

func TestABadAnswerGetsItsErrorAndChangesNothing(t *testing.T) {
	t.Parallel()
	firm, _, linkPath := newLink(t)
	before := firm.Server.DumpTables()

	for name, message := range map[string]string{
		" \u200b ": "Enter your name", strings.Repeat("ż", 201): "at most 200", "a\x00b": "cannot be saved", "a\xffb": "cannot be saved",
	} {
		assert.Contains(t, string(postSignature(firm, linkPath, name).Expect(http.StatusUnprocessableEntity).Body), message)
	}
	longComment := strings.Repeat("x", 5001)
	assert.Contains(t, string(postDispute(firm, linkPath, longComment).Expect(http.StatusUnprocessableEntity).Body), longComment)
	postDispute(firm, linkPath, strings.Repeat("x", 1<<20)).Expect(http.StatusRequestEntityTooLarge)
	postForm(firm, linkPath, url.Values{"name": {"Ola"}}).Expect(http.StatusBadRequest)

	assert.Equal(t, before, firm.Server.DumpTables())
}

func TestALinkExpiresAfter30Days(t *testing.T) {
	t.Parallel()
	firm, _, linkPath := newLink(t)

	firm.Server.Advance(30*24*time.Hour - time.Second)
	openPage(firm, linkPath)
	firm.Server.Advance(time.Second)

	expectInvalidLink(t, firm, linkPath)
}

func TestVoidingInvalidatesTheLink(t *testing.T) {
	t.Parallel()
	firm, timesheet, linkPath := newLink(t)

	firm.Manager.Post(getPath(timesheet, "/void"), nil).Expect(http.StatusOK)

	expectInvalidLink(t, firm, linkPath)
}

func TestAMistypedLinkShowsNothing(t *testing.T) {
	t.Parallel()
	firm, _, linkPath := newLink(t)

	expectInvalidLink(t, firm, linkPath[:len(linkPath)-1])
}

func expectInvalidLink(t *testing.T, firm *servertest.Firm, linkPath string) {
	client := firm.Server.SignedOut()
	for _, response := range []*servertest.Response{client.Get(linkPath), client.Get(linkPath + "?format=pdf"), postSignature(firm, linkPath, "Ola")} {
		assert.Contains(t, string(response.Expect(http.StatusNotFound).Body), "This link no longer works")
	}
}

func TestALinkWithoutAmountsShowsNoneOnThePageOrInItsPDF(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	firm.Manager.Post(getPath(timesheet, "/send"), servertest.JSON{"emails": []string{contact}, "includeAmounts": false}).Expect(http.StatusOK)
	linkPath := firm.Server.ReceiveSignOffPath(contact)

	for _, text := range []string{openPage(firm, linkPath), readPDF(t, []byte(openPage(firm, linkPath+"?format=pdf")))} {
		assert.Contains(t, text, "8.00 h")
		assert.NotRegexp(t, `90\.50|724|EUR`, text)
	}
}

func TestThePageShows500LinesAtATime(t *testing.T) {
	t.Parallel()
	firm := newFirm(t)
	addEntries(firm, 501, "Loop check")
	linkPath := sendLink(firm, firm.AddClientTimesheet("2026-01-01", "2026-12-31"), contact)

	for query, expected := range map[string]int{"": 500, "?page=2": 1, "?page=99": 1, "?page=-1": 500, "?page=x": 500} {
		assert.Equal(t, expected, strings.Count(openPage(firm, linkPath+query), "Loop check"), query)
	}
}
