package jobs_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/config"
	"roundmate/server/internal/domain"
)

const newPassword = "a brand new password"

func newRunningFixture(t *testing.T) fixture {
	t.Helper()
	f := newFixture(t)
	f.StartJobs()
	return f
}

// receiveCode requires that send succeeds, and returns the code of the mail that it causes.
func (f fixture) receiveCode(send func() *apitest.Response) string {
	send().RequireStatus(http.StatusNoContent)
	f.WaitForJobs()
	mails := f.smtp.ListMails()
	return mails[len(mails)-1].FindCode()
}

func (f fixture) requestReset(email string) *apitest.Response {
	return f.Anonymous().Post("/auth/password-reset", domain.PasswordResetRequest{Email: email})
}

func (f fixture) receiveResetCode() string {
	return f.receiveCode(func() *apitest.Response { return f.requestReset(f.startup.Email) })
}

func (f fixture) confirmReset(email, code string) *apitest.Response {
	return f.Anonymous().Post("/auth/password-reset/confirm", domain.PasswordResetConfirmation{Email: email, Code: code, Password: newPassword})
}

func (f fixture) confirmResetConcurrently(code string, requestCount int) []*apitest.Response {
	confirm := func() *apitest.Response { return f.confirmReset(f.startup.Email, code) }
	return apitest.SendConcurrently(slices.Repeat([]func() *apitest.Response{confirm}, requestCount)...)
}

func (f fixture) logInAsStartup(password string) *apitest.Response {
	return f.Anonymous().Post("/auth/login", domain.Credentials{Email: f.startup.Email, Password: password})
}

func requireInvalidCode(response *apitest.Response) {
	response.RequireError(http.StatusBadRequest, domain.ErrorCodeInvalidCode)
}

func TestResetMailsSixDigitsToAddressAsTyped(t *testing.T) {
	f := newRunningFixture(t)

	f.requestReset(" " + strings.ToUpper(f.startup.Email) + " ").RequireStatus(http.StatusNoContent)

	mail := f.smtp.WaitForMail(t, 0)
	assert.Equal(t, []string{f.startup.Email}, mail.Recipients)
	assert.Equal(t, "Reset your Roundmate password", mail.Subject)
	assert.Len(t, mail.FindCode(), 6)
}

func TestResetReplacesPassword(t *testing.T) {
	f := newRunningFixture(t)
	code := f.receiveResetCode()

	f.confirmReset(strings.ToUpper(f.startup.Email), code[:3]+" "+code[3:]+" ").RequireStatus(http.StatusOK)

	f.logInAsStartup(apitest.Password).RequireError(http.StatusUnauthorized, domain.ErrorCodeInvalidCredentials)
	f.logInAsStartup(newPassword).RequireStatus(http.StatusOK)
}

func TestResetEndsEverySessionAndStartsOne(t *testing.T) {
	f := newRunningFixture(t)
	socket := f.startup.OpenSocket()

	session := apitest.Decode[domain.Session](f.confirmReset(f.startup.Email, f.receiveResetCode()), http.StatusOK)

	socket.RequireClose(4401)
	f.startup.Get("/account").RequireError(http.StatusUnauthorized, domain.ErrorCodeUnauthorized)
	f.WithToken(session.AccessToken).Get("/account").RequireStatus(http.StatusOK)
}

func TestResetLiftsLogInLimit(t *testing.T) {
	f := newRunningFixture(t)
	for range 10 {
		f.logInAsStartup("forgotten").RequireStatus(http.StatusUnauthorized)
	}

	f.confirmReset(f.startup.Email, f.receiveResetCode()).RequireStatus(http.StatusOK)

	f.logInAsStartup(newPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeIsNotStoredOrLogged(t *testing.T) {
	f := newRunningFixture(t)

	// The pattern excludes the same digits inside an id, a hash or a fraction of a second.
	standaloneCode := `[^0-9a-f.-]` + f.receiveResetCode() + `[^0-9a-f-]`

	assert.Equal(t, 1, f.CountRows("mail_codes WHERE length(code_hash) = 32 AND mail_codes::text !~ $1", standaloneCode))
	assert.NotRegexp(t, standaloneCode, f.ReadLog())
}

func TestResetCodeWorksOnce(t *testing.T) {
	f := newRunningFixture(t)
	code := f.receiveResetCode()

	responses := f.confirmResetConcurrently(code, 4)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, apitest.CountStatuses(responses))
}

func TestResetCodeExpiresAfterFifteenMinutes(t *testing.T) {
	f := newRunningFixture(t)

	code := f.receiveResetCode()
	f.Clock.Advance(15*time.Minute - time.Millisecond)
	f.confirmReset(f.startup.Email, code).RequireStatus(http.StatusOK)

	code = f.receiveResetCode()
	f.Clock.Advance(15 * time.Minute)
	requireInvalidCode(f.confirmReset(f.startup.Email, code))
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	f := newRunningFixture(t)

	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := f.receiveResetCode()
		f.confirmResetConcurrently("1"+code, wrongCount)

		f.confirmReset(f.startup.Email, code).RequireStatus(expectedStatus)
	}
}

func TestNewRequestInvalidatesPreviousCode(t *testing.T) {
	f := newRunningFixture(t)
	previousCode := f.receiveResetCode()
	f.smtp.SetDown(true)

	f.requestReset(f.startup.Email).RequireStatus(http.StatusNoContent)

	requireInvalidCode(f.confirmReset(f.startup.Email, previousCode))
}

func TestResetCodeIsRefusedForAnotherAccount(t *testing.T) {
	f := newRunningFixture(t)

	requireInvalidCode(f.confirmReset(f.investor.Email, f.receiveResetCode()))
}

func TestInvalidNewPasswordKeepsCodeValid(t *testing.T) {
	f := newRunningFixture(t)
	code := f.receiveResetCode()

	f.Anonymous().Post("/auth/password-reset/confirm", domain.PasswordResetConfirmation{Email: f.startup.Email, Code: code, Password: "short"}).
		RequireFields(domain.FieldErrors{"password": domain.FieldErrorCodeTooShort})

	f.confirmReset(f.startup.Email, code).RequireStatus(http.StatusOK)
}

func TestUnknownAndSuspendedAddressesGetSameAnswersAndNoMail(t *testing.T) {
	f := newFixture(t)
	f.Exec("UPDATE accounts SET suspended_at = now() WHERE id = $1", f.investor.ID)

	for _, email := range []string{"nobody@example.com", f.investor.Email} {
		f.requestReset(email).RequireStatus(http.StatusNoContent)
		requireInvalidCode(f.confirmReset(email, "123456"))
	}

	assert.Zero(t, f.CountRows("outbox"))
}

func TestResetRequestsAreLimitedForKnownAndUnknownAddresses(t *testing.T) {
	f := newFixture(t)

	for _, email := range []string{f.startup.Email, "nobody@example.com"} {
		for range 5 {
			f.requestReset(email).RequireStatus(http.StatusNoContent)
		}

		f.requestReset(email).RequireError(http.StatusTooManyRequests, domain.ErrorCodeRateLimited)
	}
}

func TestOnlyLatestPendingRequestIsMailed(t *testing.T) {
	f := newFixture(t)
	for range 3 {
		f.requestReset(f.startup.Email).RequireStatus(http.StatusNoContent)
	}

	f.runJobs()

	require.Len(t, f.smtp.ListMails(), 1)
	f.confirmReset(f.startup.Email, f.smtp.WaitForMail(t, 0).FindCode()).RequireStatus(http.StatusOK)
}

func TestCodesAreUnavailableWithoutSMTP(t *testing.T) {
	f := newFixture(t, func(settings *config.Config) { settings.SMTPURL = "" })

	f.requestReset(f.startup.Email).RequireError(http.StatusServiceUnavailable, domain.ErrorCodeMailUnavailable)
	f.requestVerification().RequireError(http.StatusServiceUnavailable, domain.ErrorCodeMailUnavailable)
}
