package realtime

import (
	"bytes"
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/domain"
)

// connect serves one socket of memberID, and returns it with the client's end of the connection.
func connect(t *testing.T, hub *Hub, memberID uuid.UUID, pingInterval time.Duration) (*socket, *websocket.Conn) {
	t.Helper()
	added, err := hub.addSocket(domain.Principal{UserID: memberID})
	require.NoError(t, err)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer hub.removeSocket(added)
		if conn, err := upgrader.Upgrade(w, r, nil); assert.NoError(t, err) {
			added.serve(conn, pingInterval, func([]byte) {})
		}
	}))
	t.Cleanup(server.Close)
	client, response, err := websocket.DefaultDialer.Dial("ws://"+server.Listener.Addr().String(), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = client.Close() })
	return added, client
}

func TestSlowReaderIsDroppedWithoutStallingOthers(t *testing.T) {
	hub, memberID := NewHub(), uuid.New()
	slow, _ := connect(t, hub, memberID, time.Minute)
	fast, fastClient := connect(t, hub, memberID, time.Minute)
	event := delivery{RecipientID: memberID, Frame: bytes.Repeat([]byte("x"), 32<<10)}

	for slow.lifetime.Err() == nil {
		hub.deliver(event)
		_, _, err := fastClient.ReadMessage()
		require.NoError(t, err)
	}

	assert.Equal(t, errSlowReader, context.Cause(slow.lifetime))
	assert.NoError(t, fast.lifetime.Err())
}

func TestClientThatAnswersNoPingIsDropped(t *testing.T) {
	hub := NewHub()

	connect(t, hub, uuid.New(), 10*time.Millisecond)

	assert.Eventually(t, func() bool { return hub.CountSockets() == 0 }, 30*time.Second, 10*time.Millisecond)
}

func TestClientThatAnswersPingsOutlivesIdleTimeout(t *testing.T) {
	served, client := connect(t, NewHub(), uuid.New(), time.Second)
	answerPing, pingCount := client.PingHandler(), 0
	client.SetPingHandler(func(data string) error {
		if pingCount++; pingCount == 3 {
			served.enqueue([]byte("{}"))
		}
		return answerPing(data)
	})

	_, _, err := client.ReadMessage()

	assert.NoError(t, err)
}
