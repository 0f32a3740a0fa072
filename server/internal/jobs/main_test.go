package jobs_test

import (
	"net/http"
	"testing"

	"go.uber.org/goleak"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/config"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/mail/mailtest"
	"roundmate/server/internal/push/pushtest"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// fixture is a server with a push gateway, an SMTP listener and two members. Its jobs start with
// StartJobs or runJobs.
type fixture struct {
	*apitest.Server
	gateway           *pushtest.Gateway
	smtp              *mailtest.Server
	startup, investor *apitest.Member
}

func newFixture(t *testing.T, options ...func(*config.Config)) fixture {
	t.Helper()
	gateway, smtp := pushtest.StartGateway(t), mailtest.StartServer(t)
	server := apitest.NewServer(t, func(settings *config.Config) {
		settings.PushGatewayURL, settings.SMTPURL = gateway.URL, smtp.URL
		for _, change := range options {
			change(settings)
		}
	})
	return fixture{server, gateway, smtp, server.NewStartup(), server.NewInvestor()}
}

func (f fixture) runJobs() {
	f.StartJobs()
	f.WaitForJobs()
}

func (f fixture) createMatch() string {
	return f.NewMatch(f.investor, f.startup)
}

func (f fixture) readAsInvestor(matchID string, sequenceNumber int) {
	socket := f.investor.OpenSocket()
	socket.WriteFrame("message.read", domain.MessageRead{MatchID: matchID, SequenceNumber: sequenceNumber})
	socket.Flush()
}

func updateAccount(member *apitest.Member, update domain.AccountUpdate) {
	member.Patch("/account", update).RequireStatus(http.StatusOK)
}
