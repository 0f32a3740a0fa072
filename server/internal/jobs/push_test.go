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
	"roundmate/server/internal/push/pushtest"
)

func listPushTexts(f fixture) []string {
	var texts []string
	for _, notification := range f.gateway.ListNotifications() {
		texts = append(texts, notification.Tokens[0]+": "+notification.Message)
	}
	return texts
}

// The clock stands still, so only the wake-up after the commit can start these jobs.
func TestMatchIsPushedToBothMembersWithoutPolling(t *testing.T) {
	f := newFixture(t)
	f.startup.RegisterDevice("startup-phone")
	f.investor.RegisterDevice("investor-phone")
	f.runJobs()

	matchID := f.createMatch()

	assert.ElementsMatch(t, []pushtest.Notification{
		{
			Tokens: []string{"startup-phone"}, Platform: 2, Message: "New match with Northlight Capital",
			Data: map[string]string{"type": "match", "matchId": matchID, "partnerName": "Northlight Capital"},
		},
		{
			Tokens: []string{"investor-phone"}, Platform: 2, Message: "New match with Voltaic",
			Data: map[string]string{"type": "match", "matchId": matchID, "partnerName": "Voltaic"},
		},
	}, f.gateway.WaitForNotifications(t, 2))
}

func TestMessageIsPushedToRecipientWithoutItsText(t *testing.T) {
	f := newFixture(t)
	matchID := f.createMatch()
	f.startup.RegisterDevice("startup-phone")
	f.investor.RegisterDevice("investor-phone")

	f.startup.OpenSocket().SendMessage(matchID, "Our valuation")
	f.runJobs()

	assert.Equal(t, []pushtest.Notification{{
		Tokens: []string{"investor-phone"}, Platform: 2, Message: "New message from Voltaic",
		Data: map[string]string{"type": "message", "matchId": matchID, "partnerName": "Voltaic"},
	}}, f.gateway.ListNotifications())
}

func TestPushUsesLanguageOfRecipient(t *testing.T) {
	f := newFixture(t)
	f.investor.RegisterDevice("phone")
	updateAccount(f.investor, domain.AccountUpdate{Language: new(domain.LanguageDe)})

	f.startup.OpenSocket().SendMessage(f.createMatch(), "Hello")
	f.runJobs()

	assert.ElementsMatch(t, []string{"phone: Neues Match mit Voltaic", "phone: Neue Nachricht von Voltaic"}, listPushTexts(f))
}

func TestPushReachesEveryDeviceOfRecipient(t *testing.T) {
	f := newFixture(t)
	f.investor.RegisterDevice("phone")
	f.WithToken(f.investor.LogIn().AccessToken).RegisterDevice("tablet")

	f.createMatch()
	f.runJobs()

	assert.ElementsMatch(t, []string{"phone: New match with Voltaic", "tablet: New match with Voltaic"}, listPushTexts(f))
}

func TestMemberWithNotificationsOffGetsNoJob(t *testing.T) {
	f := newFixture(t)
	f.investor.RegisterDevice("phone")
	updateAccount(f.investor, domain.AccountUpdate{NotificationsEnabled: new(false)})

	f.startup.OpenSocket().SendMessage(f.createMatch(), "Hello")

	assert.Zero(t, f.CountRows("outbox"))
}

func TestPendingPushIsDropped(t *testing.T) {
	for name, change := range map[string]func(f fixture, matchID string){
		"when notifications are turned off": func(f fixture, _ string) {
			updateAccount(f.investor, domain.AccountUpdate{NotificationsEnabled: new(false)})
		},
		"when the message is read": func(f fixture, matchID string) { f.readAsInvestor(matchID, 1) },
		"when the match ends": func(f fixture, matchID string) {
			f.startup.Post("/matches/"+matchID+"/unmatch", nil).RequireStatus(http.StatusNoContent)
		},
		"when the sender deletes the account": func(f fixture, _ string) {
			f.startup.Delete("/account").RequireStatus(http.StatusNoContent)
		},
		"when the recipient is suspended": func(f fixture, _ string) {
			f.Exec("UPDATE accounts SET suspended_at = now() WHERE id = $1", f.investor.ID)
		},
		"when another member registers the token": func(f fixture, _ string) { f.NewAccount().RegisterDevice("phone") },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			matchID := f.createMatch()
			f.investor.RegisterDevice("phone")
			f.startup.OpenSocket().SendMessage(matchID, "Hello")
			require.Equal(t, 1, f.CountRows("outbox"))

			change(f, matchID)
			f.runJobs()

			assert.Zero(t, f.gateway.CountRequests())
		})
	}
}

func TestTokenGetsNoPushForItsPreviousMember(t *testing.T) {
	f := newFixture(t)
	f.investor.RegisterDevice("shared-phone")
	f.startup.RegisterDevice("shared-phone")

	f.createMatch()
	f.runJobs()

	assert.Equal(t, []string{"shared-phone: New match with Northlight Capital"}, listPushTexts(f))
}

func TestTokenThatPlatformRejectsIsRemoved(t *testing.T) {
	f := newFixture(t)
	f.investor.RegisterDevice("phone")
	f.gateway.Override(pushtest.ReportFailure("Unregistered"))

	f.createMatch()
	f.runJobs()

	assert.Zero(t, f.CountRows("device_tokens"))
}

func TestPushJobEndsWithoutGateway(t *testing.T) {
	f := newFixture(t, func(settings *config.Config) { settings.PushGatewayURL = "" })
	f.investor.RegisterDevice("phone")

	f.createMatch()
	f.runJobs()

	assert.Zero(t, f.CountRows("outbox"))
}

func TestFailedPushIsRetriedWithDoublingDelay(t *testing.T) {
	f := newFixture(t)
	f.investor.RegisterDevice("phone")
	f.gateway.Override(pushtest.ReportFailure("ServiceUnavailable"))
	f.createMatch()
	f.StartJobs()

	for _, delay := range []time.Duration{time.Second, 2 * time.Second, 4 * time.Second} {
		apitest.WaitUntil(t, "the retry is scheduled", func() bool {
			return f.CountRows("outbox WHERE run_at = $1", f.Clock.Now().Add(delay)) == 1
		})
		if delay == 4*time.Second {
			f.gateway.Override(nil)
		}
		f.Clock.Advance(delay)
	}
	f.WaitForJobs()

	assert.Equal(t, []string{"phone: New match with Voltaic"}, listPushTexts(f))
}

func TestPushIsAbandonedAfterLastAttempt(t *testing.T) {
	f := newFixture(t)
	f.investor.RegisterDevice("phone")
	f.gateway.Override(pushtest.DropConnection)
	f.createMatch()
	f.Exec("UPDATE outbox SET attempt_count = 299")

	f.runJobs()

	assert.Equal(t, 1, f.gateway.CountRequests())
}

func TestRepeatedTaskRunsJobOnce(t *testing.T) {
	f := newFixture(t)
	f.investor.RegisterDevice("phone")
	f.gateway.Override(pushtest.DropConnection)
	f.createMatch()
	attempt := domain.JobAttempt{JobID: 1, Kind: domain.JobSendPush}

	require.Error(t, f.App.Service.RunJob(t.Context(), attempt))
	require.NoError(t, f.App.Service.RunJob(t.Context(), attempt))

	assert.Equal(t, 1, f.gateway.CountRequests())
}

func TestTwoInstancesRunEachJobOfBacklogOnce(t *testing.T) {
	f := newFixture(t)
	f.investor.RegisterDevice("phone")
	f.createMatch()
	f.Exec("INSERT INTO outbox (kind, payload, run_at) SELECT kind, payload, run_at FROM outbox, generate_series(2, 250)")

	f.StartPeer().StartJobs()
	f.runJobs()

	assert.Equal(t, 250, f.gateway.CountRequests())
}
