package faults_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/push/pushtest"
)

func TestKilledProcessLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.gateway.Override(pushtest.DropConnection)
	traffic, killed := d.newTraffic(), d.startInstance()

	writes := traffic.sendUntilFault(killed, killed.kill)

	traffic.requireStored(writes)
	traffic.requireResendStoresEachOnce(d.startInstance())
	assert.Equal(t, trafficMessageCount+trafficPartnerCount, d.CountRows("outbox"), "each message and match has one push job")
}

func TestJobOfKilledProcessRunsOnAnother(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.gateway.Override(func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })
	d.investor.RegisterDevice("phone")
	killed := d.startInstance()
	killed.createMatch()
	apitest.WaitUntil(t, "the job is in progress", func() bool { return d.gateway.CountRequests() > 0 })

	killed.kill()
	d.gateway.Override(nil)
	d.startInstance()
	// Skips the remainder of the lease.
	d.Exec("UPDATE outbox SET run_at = run_at - interval '20 seconds'")

	assert.Equal(t, "New match with Voltaic", d.gateway.WaitForNotifications(t, 1)[0].Message)
}

func TestSocketsResynchronizeAfterAnotherProcessIsKilled(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	killed, survivor := d.startInstance(), d.startInstance()
	socket := survivor.investor.OpenSocket()
	killed.createMatch()
	apitest.TakeFrame[domain.Match](socket, "match.new")

	killed.kill()

	socket.RequireClose(websocket.CloseServiceRestart)
}

func TestTerminationDrainsRequestsAndClosesSockets(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startInstance()
	socket := server.investor.OpenSocket()
	lock, err := d.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = lock.Rollback(t.Context()) }()
	_, err = lock.Exec(t.Context(), "SELECT FROM accounts FOR UPDATE")
	require.NoError(t, err)
	status := make(chan int, 1)
	go func() { status <- tryLike(server, like{d.startup, d.investor}) }()
	d.WaitForLockWaiters(1)

	exit := make(chan error, 1)
	go func() { exit <- server.process.Stop(syscall.SIGTERM) }()
	// A like of oneself is refused without the lock, so it shows whether the listener is open.
	apitest.WaitUntil(t, "the listener closes", func() bool { return tryLike(server, like{d.startup, d.startup}) == 0 })
	require.NoError(t, lock.Rollback(t.Context()))

	assert.Equal(t, http.StatusOK, <-status)
	socket.RequireClose(websocket.CloseGoingAway)
	assert.NoError(t, <-exit)
}
