package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func (d deployment) restartPostgres(postgres postgresDaemon, server instance) {
	postgres.start()
	d.Pool.Reset()
	apitest.WaitUntil(d.t, "the server is ready", func() bool { return server.Anonymous().Get("/readyz").Status == http.StatusNoContent })
}

func TestPostgresCrashLosesNoAcknowledgedWriteOrPush(t *testing.T) {
	t.Parallel()
	postgres := startPostgres(t)
	d := newDeployment(t, postgres.configure, startRedis(t).configure)
	traffic, server := d.newTraffic(), d.startInstance()

	writes := traffic.sendUntilFault(server, postgres.crash)
	d.restartPostgres(postgres, server)

	traffic.requireStored(writes)
	traffic.requireResendStoresEachOnce(server)
	// Skips the remainder of the leases and of the delay before a job is enqueued again.
	d.Exec("UPDATE outbox SET run_at = run_at - interval '20 seconds', enqueued_at = enqueued_at - interval '10 seconds'")
	d.waitForEmptyOutbox()
	assert.GreaterOrEqual(t, len(d.gateway.ListNotifications()), trafficMessageCount+trafficPartnerCount)
}

func TestPostgresOutageIsReportedAsUnavailableAndKeepsSocketsOpen(t *testing.T) {
	t.Parallel()
	postgres := startPostgres(t)
	d := newDeployment(t, postgres.configure, startRedis(t).configure)
	server := d.startInstance()
	matchID, socket := server.createMatch(), server.startup.OpenSocket()

	postgres.crash()

	server.Anonymous().Get("/readyz").RequireError(http.StatusServiceUnavailable, domain.ErrorCodeUnavailable)
	server.startup.Get("/matches").RequireError(http.StatusServiceUnavailable, domain.ErrorCodeUnavailable)
	socket.WriteMessage(matchID, "Hello")
	assert.Equal(t, domain.ErrorCodeUnavailable, apitest.TakeFrame[domain.MessageRejection](socket, "message.rejected").Code)

	d.restartPostgres(postgres, server)
	assert.Equal(t, 1, socket.SendMessage(matchID, "Hello").SequenceNumber)
}
