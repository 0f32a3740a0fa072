package faults_test

import (
	"net/http"
	"strings"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func TestSwipesAndMessagesSucceedWithoutRedis(t *testing.T) {
	t.Parallel()
	for name, signal := range map[string]syscall.Signal{"down": syscall.SIGKILL, "unresponsive": syscall.SIGSTOP} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			redis := startRedis(t)
			d := newDeployment(t, redis.configure)
			t.Cleanup(redis.crash) // Otherwise the other clean-ups wait for their timeouts.
			server := d.startInstance()
			server.investor.RegisterDevice("phone")
			startupSocket, investorSocket := server.startup.OpenSocket(), server.investor.OpenSocket()

			require.NoError(t, redis.command.Process.Signal(signal))
			ack := startupSocket.SendMessage(server.createMatch(), "Hello")

			assert.Equal(t, d.startup.ID, apitest.TakeFrame[domain.Match](investorSocket, "match.new").Partner.ID)
			assert.Equal(t, ack.ID, apitest.TakeFrame[domain.Message](investorSocket, "message.new").ID)
		})
	}
}

func TestJobsOfRedisOutageRunAfterItsRestart(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	d := newDeployment(t, redis.configure)
	redis.crash()
	server := d.startInstance()
	server.investor.RegisterDevice("phone")
	server.createMatch()
	server.startup.Delete(server.startup.UploadImage().URL).RequireStatus(http.StatusNoContent)
	server.startup.Post("/account/email-verification", nil).RequireStatus(http.StatusNoContent)

	redis.start()
	d.waitForEmptyOutbox()

	assert.Len(t, d.gateway.ListNotifications(), 1)
	assert.Len(t, d.smtp.ListMails(), 1)
	assert.Empty(t, d.ListMediaFiles())
}

func TestQueuedJobSurvivesRedisFlush(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	d := newDeployment(t, redis.configure)
	require.NoError(t, asynq.NewInspectorFromRedisClient(redis.client).PauseQueue(d.GetQueueName()))
	server := d.startInstance()
	server.investor.RegisterDevice("phone")
	server.createMatch()
	apitest.WaitUntil(t, "the job is queued", func() bool { return d.CountRows("outbox WHERE enqueued_at IS NOT NULL") == 1 })

	require.NoError(t, redis.client.FlushAll(t.Context()).Err())
	d.waitForEmptyOutbox()

	assert.Len(t, d.gateway.ListNotifications(), 1)
}

func TestFanoutResumesAfterRedisRestart(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	d := newDeployment(t, redis.configure)
	sender, receiver := d.startInstance(), d.startInstance()
	matchID, socket := sender.createMatch(), receiver.investor.OpenSocket()
	redis.crash()
	sender.startup.OpenSocket().SendMessage(matchID, "Missed")

	redis.start()

	socket.RequireClose(websocket.CloseServiceRestart)
	// Each process recovers at its own moment, which can close a new socket once more.
	apitest.WaitUntil(t, "an event crosses processes", func() bool {
		socket := receiver.investor.OpenSocket()
		sender.NewMatch(sender.NewStartup(), sender.investor)
		apitest.WaitUntil(t, "the socket gets the event or closes", func() bool { return socket.CountFrames("match.new") > 0 || socket.GetCloseCode() != 0 })
		return socket.CountFrames("match.new") > 0
	})
}

func TestSocketsResynchronizeAfterAnotherProcessFailedToPublish(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	d := newDeployment(t, redis.configure)
	setSenderRights := func(rules ...any) {
		require.NoError(t, redis.client.Do(t.Context(), append([]any{"ACL", "SETUSER", "sender"}, rules...)...).Err())
	}
	setSenderRights("on", ">secret", "allkeys", "allchannels", "allcommands", "-publish")
	sender := d.startInstance("REDIS_URL=" + strings.Replace(redis.url, "://", "://sender:secret@", 1))
	socket := d.startInstance().investor.OpenSocket()
	sender.createMatch()
	apitest.WaitUntil(t, "the event is lost", func() bool { return strings.Contains(sender.output.String(), "events not published") })

	setSenderRights("+publish")

	socket.RequireClose(websocket.CloseServiceRestart)
}
