package billing_test

import (
	"errors"
	"fmt"
	"net/http"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

func TestEachContactGetsOneMailWithALinkOfTheirOwn(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	emails := []string{contact, "lead@norvale.example", strings.ToUpper(contact)}

	firm.Manager.Post(getPath(timesheet, "/send"), servertest.JSON{"emails": emails}).Expect(http.StatusOK)

	assert.NotEqual(t, firm.Server.ReceiveSignOffPath(contact), firm.Server.ReceiveSignOffPath("lead@norvale.example"))
	assert.Len(t, firm.Server.Mailbox.GetMessages(contact), 1)
}

func TestTheTokenIsNeitherStoredNorLogged(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	linkPath := sendLink(firm, timesheet, contact)

	openPage(firm, linkPath)
	firm.Server.SignedOut().Get(linkPath + "/unknown").Expect(http.StatusNotFound)
	postSignature(firm, linkPath, "Ola Nordmann").Expect(http.StatusSeeOther)

	token := path.Base(linkPath)
	stored := fmt.Sprint(firm.Server.DumpTables())
	assert.NotContains(t, stored, token)
	assert.NotContains(t, stored, fmt.Sprintf("%x", token))
	assert.NotContains(t, firm.Server.GetLog(), token)
}

func TestTheMailAndThePageAreInTheManagersLanguage(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	setLanguage(firm, api.LanguagePtBR)

	page := openPage(firm, sendLink(firm, timesheet, contact))

	assert.Equal(t, "Meridian Engineering pede sua assinatura na folha de horas TS-0001", firm.Server.ReceiveMail(contact).Subject)
	assert.Contains(t, page, "724,00 EUR")
	assert.Contains(t, page, "Segunda-feira, 4 jan 2027")
}

func TestTheManagerSeesAFailedMailUntilARetrySucceeds(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	firm.Server.Mailbox.SetFailure(errors.New("the SMTP server is down"))
	firm.Manager.Post(getPath(timesheet, "/send"), servertest.JSON{"emails": []string{contact}}).Expect(http.StatusOK)
	require.Len(t, firm.Server.DeliverOutbox(), 1)
	assert.Equal(t, api.SignOffDeliveryFailed, reloadTimesheet(firm, timesheet).Contacts[0].Delivery)

	firm.Server.Mailbox.SetFailure(nil)
	openPage(firm, firm.Server.ReceiveSignOffPath(contact))

	assert.Equal(t, api.SignOffDeliveryMailed, reloadTimesheet(firm, timesheet).Contacts[0].Delivery)
}

func TestATimesheetVoidedBeforeItsMailIsNotMailed(t *testing.T) {
	t.Parallel()
	firm, timesheet := newTimesheet(t)
	firm.Manager.Post(getPath(timesheet, "/send"), servertest.JSON{"emails": []string{contact}}).Expect(http.StatusOK)
	firm.Manager.Post(getPath(timesheet, "/void"), nil).Expect(http.StatusOK)

	require.Empty(t, firm.Server.DeliverOutbox())

	assert.Empty(t, firm.Server.Mailbox.GetMessages(contact))
}

func TestTheClientsLastContactsAreSuggested(t *testing.T) {
	t.Parallel()
	firm := newFirm(t, hours.One, hours.One)
	sendLink(firm, firm.AddClientTimesheet(monthStart, servertest.LastWeek), contact)

	assert.Equal(t, []string{contact}, firm.AddClientTimesheet(monthStart, monthEnd).SuggestedEmails)
}
