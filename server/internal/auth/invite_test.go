package auth_test

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func inviteByMail(t *testing.T, server *servertest.Server, language api.Language) model.Account {
	accounts, err := auth.CreateAccounts(server.DB, language, ownerEmail)
	require.NoError(t, err)
	require.NoError(t, auth.SendInvites(server.DB, accounts[0].ID))
	return accounts[0]
}

func getInviteStatus(t *testing.T, server *servertest.Server) string {
	var account model.Account
	require.NoError(t, server.DB.Where("email = ?", ownerEmail).Take(&account).Error)
	return auth.GetInviteStatus(account, server.Now())
}

func TestInviteCodeIsReadInAnyCaseWithSpacesForHyphens(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := strings.ToLower(strings.ReplaceAll(inviteOwner(t, server), "-", " "))

	acceptInvite(server, code, newPassword).Expect(http.StatusOK)
}

func TestInviteCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := inviteOwner(t, server)
	acceptInvite(server, code, newPassword).Expect(http.StatusOK)

	acceptInvite(server, code, newPassword).ExpectFieldError("code", "invalid_code")
}

func TestInviteCodeExpiresAfter7Days(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := inviteOwner(t, server)

	server.Advance(7 * 24 * time.Hour)

	acceptInvite(server, code, newPassword).ExpectFieldError("code", "invalid_code")
}

func TestNewInviteCodeCancelsThePreviousOne(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	firstCode := inviteOwner(t, server)
	secondCode := inviteOwner(t, server)

	acceptInvite(server, firstCode, newPassword).ExpectFieldError("code", "invalid_code")
	acceptInvite(server, secondCode, newPassword).Expect(http.StatusOK)
}

func TestRefusedPasswordDoesNotUseUpTheCode(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	code := inviteOwner(t, server)

	acceptInvite(server, code, "7 chars").ExpectFieldError("password", "too_short")

	acceptInvite(server, code, newPassword).Expect(http.StatusOK)
}

func TestMailedCodeIsStoredNowhereInPlainText(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	inviteByMail(t, server, api.LanguageEn)

	code := server.ReceiveMail(ownerEmail).Code

	assert.NotContains(t, fmt.Sprint(server.DumpTables()), code)
}

func TestInviteMailLinksToTheAppWithTheCode(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	inviteByMail(t, server, api.LanguageEn)

	message := server.ReceiveMail(ownerEmail)

	assert.Contains(t, message.RenderText(), "sitehour://accept-invite?email=owner%40example.com&code="+message.Code)
}

func TestInviteMailIsInTheAccountsLanguage(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	inviteByMail(t, server, api.LanguagePtBR)

	assert.Equal(t, "Seu convite para o Sitehour", server.ReceiveMail(ownerEmail).Subject)
}

func TestInviteStatusIsMailFailedUntilARetrySucceeds(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	inviteByMail(t, server, api.LanguageEn)
	server.Mailbox.SetFailure(errors.New("connection refused"))

	server.DeliverOutbox()
	assert.Equal(t, auth.InviteMailFailed, getInviteStatus(t, server))

	server.Mailbox.SetFailure(nil)
	server.DeliverOutbox()
	assert.Equal(t, auth.InviteSent, getInviteStatus(t, server))
}

func TestInvitingATakenAddressAsOwnerLeavesItsCodeValid(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	inviteByMail(t, server, api.LanguageEn)
	code := server.ReceiveMail(ownerEmail).Code

	_, err := auth.InviteOwner(server.DB, strings.ToUpper(ownerEmail))

	require.ErrorIs(t, err, auth.ErrEmailTaken)
	acceptInvite(server, code, newPassword).Expect(http.StatusOK)
}
