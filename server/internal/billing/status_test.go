package billing_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/servertest"
)

func TestVoidingReleasesTheEntries(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)

	firm.Manager.Post(getPath(timesheet, "/void"), nil).Expect(http.StatusOK)

	assert.Equal(t, 8*hours.One, firm.AddClientTimesheet(monthStart, monthEnd).TotalHours)
	assert.Len(t, listLines(firm, timesheet), 1)
}

func TestVoidingAgainDoesNotReleaseTheEntriesOfTheReplacement(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	firm.Manager.Post(getPath(timesheet, "/void"), nil).Expect(http.StatusOK)
	firm.AddClientTimesheet(monthStart, monthEnd)

	firm.Manager.Post(getPath(timesheet, "/void"), nil).ExpectProblem(http.StatusConflict, "timesheet_void")

	assert.Empty(t, listUnbilled(firm))
}

func TestAVoidTimesheetCannotBeSentOrInvoiced(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	firm.Manager.Post(getPath(timesheet, "/void"), nil).Expect(http.StatusOK)

	firm.Manager.Post(getPath(timesheet, "/send"), servertest.JSON{"emails": []string{contact}}).
		ExpectProblem(http.StatusConflict, "timesheet_not_sendable")
	firm.Manager.Post(getPath(timesheet, "/invoice"), nil).ExpectProblem(http.StatusConflict, "timesheet_void")
}

func TestATimesheetIsInvoicedOnce(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)

	firm.Manager.Post(getPath(timesheet, "/invoice"), nil).Expect(http.StatusOK)

	firm.Manager.Post(getPath(timesheet, "/invoice"), nil).ExpectProblem(http.StatusConflict, "timesheet_invoiced")
}

func TestTheHistoryNamesWhoSetEachStatus(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	postDispute(firm, sendLink(firm, timesheet, contact), "Monday was a half day").Expect(http.StatusSeeOther)
	postSignature(firm, sendLink(firm, timesheet, contact), "Ola Nordmann").Expect(http.StatusSeeOther)
	firm.Owner.Post(getPath(timesheet, "/invoice"), servertest.JSON{"invoiceNumber": "2027-014"}).Expect(http.StatusOK)

	var history []string
	for _, event := range reloadTimesheet(firm, timesheet).Events {
		history = append(history, fmt.Sprintf("%s/%s/%s", event.Status, event.ActorName, optional.ValueOr(event.Comment, "")))
	}

	assert.Equal(t, []string{
		"draft/Marta Keller/", "sent/Marta Keller/", "disputed/" + contact + "/Monday was a half day",
		"sent/Marta Keller/", "signed/Ola Nordmann/", "invoiced/Ana Ribeiro/2027-014",
	}, history)
}
