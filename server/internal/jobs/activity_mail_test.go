package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/config"
	"roundmate/server/internal/domain"
)

const activityMailDelay = 15 * time.Minute

// newMailFixture returns a fixture with running jobs, whose investor has a verified address.
func newMailFixture(t *testing.T, options ...func(*config.Config)) fixture {
	t.Helper()
	f := newFixture(t, options...)
	f.Exec("UPDATE accounts SET email_verified_at = now() WHERE id = $1", f.investor.ID)
	f.StartJobs()
	return f
}

// advanceClock moves the clock, runs the jobs that become due, and returns the number of mails so far.
func (f fixture) advanceClock(duration time.Duration) int {
	f.WaitForJobs()
	f.Clock.Advance(duration)
	f.WaitForJobs()
	return len(f.smtp.ListMails())
}

func TestUnseenMatchIsMailedAfterFifteenMinutes(t *testing.T) {
	f := newMailFixture(t)
	f.createMatch()

	require.Zero(t, f.advanceClock(activityMailDelay-time.Second))
	require.Equal(t, 1, f.advanceClock(time.Second))

	mail := f.smtp.WaitForMail(t, 0)
	assert.Equal(t, []string{f.investor.Email}, mail.Recipients)
	assert.Contains(t, mail.Body, "New match with Voltaic")
}

func TestUnreadMessageIsMailedInLanguageOfRecipientWithoutItsText(t *testing.T) {
	f := newMailFixture(t)
	updateAccount(f.investor, domain.AccountUpdate{Language: new(domain.LanguageDe)})
	matchID := f.createMatch()
	f.investor.Post("/matches/"+matchID+"/seen", nil).RequireStatus(http.StatusNoContent)
	f.startup.OpenSocket().SendMessage(matchID, "Our valuation")

	require.Equal(t, 1, f.advanceClock(activityMailDelay))

	body := f.smtp.WaitForMail(t, 0).Body
	assert.Contains(t, body, "Neue Nachricht von Voltaic")
	assert.NotContains(t, body, "valuation")
}

func TestOneMailCoversEverythingUnseen(t *testing.T) {
	f := newMailFixture(t)
	f.NewMatch(f.investor, f.NewStartup(func(input *domain.ProfileInput) { input.Name = "Ampline" }))
	matchID, socket := f.createMatch(), f.startup.OpenSocket()
	for range 10 {
		socket.SendMessage(matchID, "Hello")
	}

	require.Equal(t, 1, f.advanceClock(activityMailDelay))

	assert.Contains(t, f.smtp.WaitForMail(t, 0).Body, "New match with Ampline")
	assert.Contains(t, f.smtp.WaitForMail(t, 0).Body, "New message from Voltaic")
	assert.Equal(t, 1, f.advanceClock(24*time.Hour))
}

func TestNextMailWaitsOneHour(t *testing.T) {
	f := newMailFixture(t)
	matchID := f.createMatch()
	require.Equal(t, 1, f.advanceClock(activityMailDelay))

	f.startup.OpenSocket().SendMessage(matchID, "Hello")

	assert.Equal(t, 1, f.advanceClock(time.Hour-time.Second))
	assert.Equal(t, 2, f.advanceClock(time.Second))
}

func TestNoActivityMailIsSent(t *testing.T) {
	for name, change := range map[string]func(f fixture, matchID string){
		"when the message is read":        func(f fixture, matchID string) { f.readAsInvestor(matchID, 1) },
		"when the recipient has a device": func(f fixture, _ string) { f.investor.RegisterDevice("phone") },
		"when notifications are off": func(f fixture, _ string) {
			updateAccount(f.investor, domain.AccountUpdate{NotificationsEnabled: new(false)})
		},
		"when the recipient deletes the account": func(f fixture, _ string) {
			f.investor.Delete("/account").RequireStatus(http.StatusNoContent)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newMailFixture(t)
			matchID := f.createMatch()
			f.startup.OpenSocket().SendMessage(matchID, "Hello")

			change(f, matchID)

			assert.Zero(t, f.advanceClock(activityMailDelay))
		})
	}
}

func TestUnverifiedAddressGetsNoActivityMail(t *testing.T) {
	f := newFixture(t)
	f.StartJobs()

	f.createMatch()

	assert.Zero(t, f.advanceClock(activityMailDelay))
}

func TestDeviceTokenWithoutGatewayDoesNotPreventMail(t *testing.T) {
	f := newMailFixture(t, func(settings *config.Config) { settings.PushGatewayURL = "" })
	f.investor.RegisterDevice("phone")

	f.createMatch()

	assert.Equal(t, 1, f.advanceClock(activityMailDelay))
}

func TestFailedActivityMailIsRetriedWithinTheHour(t *testing.T) {
	f := newMailFixture(t)
	f.smtp.SetDown(true)
	f.createMatch()
	f.Clock.Advance(activityMailDelay)
	apitest.WaitUntil(t, "the retry is scheduled", func() bool {
		return f.CountRows("outbox WHERE run_at = $1", f.Clock.Now().Add(time.Second)) == 1
	})

	f.smtp.SetDown(false)
	f.Clock.Advance(time.Second)

	assert.Contains(t, f.smtp.WaitForMail(t, 0).Body, "New match with Voltaic")
}

func TestMailToRejectedAddressIsNotRetried(t *testing.T) {
	f := newMailFixture(t)
	f.smtp.RejectRecipients(550)
	f.createMatch()

	f.advanceClock(activityMailDelay)

	assert.Zero(t, f.CountRows("outbox"))
}
