package jobs_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func (f fixture) requestVerification() *apitest.Response {
	return f.startup.Post("/account/email-verification", nil)
}

func confirmVerification(member *apitest.Member, code string) *apitest.Response {
	return member.Post("/account/email-verification/confirm", domain.CodeInput{Code: code})
}

func TestMailedCodeVerifiesAddress(t *testing.T) {
	f := newRunningFixture(t)

	response := confirmVerification(f.startup, f.receiveCode(f.requestVerification))

	assert.True(t, apitest.Decode[domain.Account](response, http.StatusOK).IsEmailVerified)
}

func TestVerificationAtDomainOfWebsiteShowsOnProfile(t *testing.T) {
	f := newRunningFixture(t)
	f.Exec("UPDATE accounts SET email = 'mara@voltaic.example' WHERE id = $1", f.startup.ID)
	f.startup.Profile.Website = new("www.voltaic.example")
	require.Nil(t, apitest.Decode[domain.OwnProfile](f.startup.Put("/profile", f.startup.Profile), http.StatusOK).VerifiedDomain)

	confirmVerification(f.startup, f.receiveCode(f.requestVerification)).RequireStatus(http.StatusOK)

	assert.Equal(t, new("voltaic.example"), apitest.Decode[domain.OwnProfile](f.startup.Get("/profile"), http.StatusOK).VerifiedDomain)
}

func TestWrongCodeLeavesAddressUnverified(t *testing.T) {
	f := newRunningFixture(t)

	requireInvalidCode(confirmVerification(f.startup, "1"+f.receiveCode(f.requestVerification)))

	assert.Zero(t, f.CountRows("accounts WHERE email_verified_at IS NOT NULL"))
}

func TestVerificationCodeCannotResetPassword(t *testing.T) {
	f := newRunningFixture(t)

	requireInvalidCode(f.confirmReset(f.startup.Email, f.receiveCode(f.requestVerification)))
}

func TestCodeMailUsesLanguageOfAccount(t *testing.T) {
	f := newRunningFixture(t)
	updateAccount(f.startup, domain.AccountUpdate{Language: new(domain.LanguageDe)})

	f.requestVerification().RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Bestätige deine E-Mail-Adresse für Roundmate", f.smtp.WaitForMail(t, 0).Subject)
}

func TestAccountDeletionCancelsPendingCode(t *testing.T) {
	f := newFixture(t)
	f.requestVerification().RequireStatus(http.StatusNoContent)

	f.startup.Delete("/account").RequireStatus(http.StatusNoContent)
	f.runJobs()

	assert.Zero(t, f.CountRows("mail_codes"))
	assert.Empty(t, f.smtp.ListMails())
}
