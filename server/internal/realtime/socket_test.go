package realtime

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/domain"
)

// These tests run on the virtual clock of synctest, over connections that have no buffer.

type pipeResponseWriter struct {
	http.ResponseWriter
	conn net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.conn, bufio.NewReadWriter(bufio.NewReader(w.conn), bufio.NewWriter(w.conn)), nil
}

// connectClient serves one socket of memberID, and returns it with the client's connection.
func connectClient(t *testing.T, hub *Hub, memberID uuid.UUID) (*socket, *websocket.Conn) {
	t.Helper()
	added, err := hub.addSocket(domain.Principal{UserID: memberID})
	require.NoError(t, err)
	serverEnd, clientEnd := net.Pipe()
	go func() {
		defer hub.removeSocket(added)
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		assert.NoError(t, err)
		conn, err := upgrader.Upgrade(pipeResponseWriter{httptest.NewRecorder(), serverEnd}, request, nil)
		assert.NoError(t, err)
		added.serve(conn, func([]byte) {})
	}()
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	client, response, err := dialer.Dial("ws://pipe", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() {
		_ = client.Close()
		added.close(errDisconnected)
	})
	return added, client
}

func discardFrames(client *websocket.Conn) {
	for err := error(nil); err == nil; {
		_, _, err = client.ReadMessage()
	}
}

func TestSlowReaderIsDroppedWithoutStallingOthers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, memberID, startedAt := NewHub(), uuid.New(), time.Now()
		slow, _ := connectClient(t, hub, memberID)
		_, fastClient := connectClient(t, hub, memberID)

		for range 2 * outgoingQueueLength {
			hub.deliver(delivery{RecipientID: memberID, Frame: []byte("{}")})
			_, _, err := fastClient.ReadMessage()
			require.NoError(t, err)
		}

		assert.Equal(t, errSlowReader, context.Cause(slow.lifetime))
		assert.Zero(t, time.Since(startedAt))
	})
}

func TestClientThatBlocksAWriteIsDropped(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub()
		blocked, _ := connectClient(t, hub, uuid.New())

		blocked.enqueue([]byte("{}"))
		time.Sleep(writeTimeout + time.Second)

		assert.Zero(t, hub.CountSockets())
	})
}

func TestClientThatAnswersNoPingIsDropped(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub()
		_, client := connectClient(t, hub, uuid.New())
		client.SetPingHandler(func(string) error { return nil })
		go discardFrames(client)

		time.Sleep(idleTimeout - time.Second)
		assert.Equal(t, 1, hub.CountSockets())
		time.Sleep(2 * time.Second)
		assert.Zero(t, hub.CountSockets())
	})
}

func TestClientThatAnswersPingsStaysConnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub()
		_, client := connectClient(t, hub, uuid.New())
		go discardFrames(client)

		time.Sleep(time.Hour)

		assert.Equal(t, 1, hub.CountSockets())
	})
}

func TestFramesAboveBurstAreReadWithDelay(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, client := connectClient(t, NewHub(), uuid.New())
		startedAt := time.Now()

		for range frameBurst + 2*framesPerSecond {
			require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte("{}")))
		}

		assert.InDelta(t, 2, time.Since(startedAt).Seconds(), 0.1)
	})
}
