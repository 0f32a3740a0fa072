package apitest

import (
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server"
	"roundmate/server/internal/domain"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 2 * time.Millisecond
)

var loadContract = sync.OnceValues(server.LoadContract)

// Socket is a WebSocket client. It records the frames that it receives, and checks each against
// openapi.yaml.
type Socket struct {
	Conn *websocket.Conn

	t          testing.TB
	mutex      sync.Mutex
	dataByType map[string][]json.RawMessage
	// takenCounts holds, by frame type, the number of frames that TakeFrame has returned.
	takenCounts map[string]int
	readErr     error
}

// WaitUntil stops the test unless condition becomes true.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// Dial requests GET /ws and returns the connection, or nil with the status of the refusal.
func (c *Client) Dial() (*websocket.Conn, int) {
	t := c.server.t
	t.Helper()
	header := c.Header.Clone()
	header.Set("Authorization", "Bearer "+c.getAccessToken())
	conn, response, err := new(websocket.Dialer).DialContext(t.Context(), "ws"+strings.TrimPrefix(c.server.URL, "http")+"/ws", header)
	require.NotNil(t, response, "dial /ws: %v", err)
	require.NoError(t, response.Body.Close())
	if conn != nil {
		t.Cleanup(func() { _ = conn.Close() })
	}
	return conn, response.StatusCode
}

// OpenSocket returns a socket that reads until it is closed.
func (c *Client) OpenSocket() *Socket {
	t := c.server.t
	t.Helper()
	conn, status := c.Dial()
	require.Equal(t, http.StatusSwitchingProtocols, status)
	socket := &Socket{Conn: conn, t: t, dataByType: map[string][]json.RawMessage{}, takenCounts: map[string]int{}}
	var reader sync.WaitGroup
	reader.Go(socket.readFrames)
	t.Cleanup(func() {
		_ = conn.Close()
		reader.Wait()
	})
	return socket
}

// WriteFrame writes one frame.
func (s *Socket) WriteFrame(frameType string, data any) {
	s.t.Helper()
	assert.NoError(s.t, s.Conn.WriteJSON(map[string]any{"type": frameType, "data": data}))
}

// WriteMessage writes a message.send with a new clientId, and returns its data.
func (s *Socket) WriteMessage(matchID, text string) domain.MessageSend {
	s.t.Helper()
	input := domain.MessageSend{MatchID: matchID, Text: text, ClientID: uuid.NewString()}
	s.WriteFrame("message.send", input)
	return input
}

// SendMessage is WriteMessage that waits for the ack.
func (s *Socket) SendMessage(matchID, text string) domain.MessageAck {
	s.t.Helper()
	s.WriteMessage(matchID, text)
	return TakeFrame[domain.MessageAck](s, "message.ack")
}

// Flush waits until the server has handled every frame written so far, and has delivered the
// events that this process published before. The server answers frames in order.
func (s *Socket) Flush() {
	s.t.Helper()
	s.WriteFrame("flush", nil)
	require.Empty(s.t, TakeFrame[domain.MessageRejection](s, "message.rejected").ClientID)
}

// TakeFrame waits for the next frame of frameType and returns its data.
func TakeFrame[Data any](s *Socket, frameType string) Data {
	s.t.Helper()
	index := s.takenCounts[frameType]
	WaitUntil(s.t, "a "+frameType+" frame arrives", func() bool { return s.CountFrames(frameType) > index || s.GetCloseCode() != 0 })
	frames := ListFrames[Data](s, frameType)
	require.Greater(s.t, len(frames), index, "the socket closed with code %d before a %s frame", s.GetCloseCode(), frameType)
	s.takenCounts[frameType]++
	return frames[index]
}

// ListFrames returns the data of every frame of frameType received so far.
func ListFrames[Data any](s *Socket, frameType string) []Data {
	s.t.Helper()
	s.mutex.Lock()
	contents := slices.Clone(s.dataByType[frameType])
	s.mutex.Unlock()
	frames := make([]Data, len(contents))
	for index, content := range contents {
		require.NoError(s.t, json.Unmarshal(content, &frames[index]))
	}
	return frames
}

// CountFrames returns the number of frames of frameType received so far.
func (s *Socket) CountFrames(frameType string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.dataByType[frameType])
}

// GetCloseCode returns 0 while the socket is open.
func (s *Socket) GetCloseCode() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if closeError, isCloseError := errors.AsType[*websocket.CloseError](s.readErr); isCloseError {
		return closeError.Code
	}
	if s.readErr != nil {
		return websocket.CloseAbnormalClosure
	}
	return 0
}

// RequireClose waits until the socket closes, and stops the test unless it closes with code.
func (s *Socket) RequireClose(code int) {
	s.t.Helper()
	WaitUntil(s.t, "the socket closes", func() bool { return s.GetCloseCode() != 0 })
	require.Equal(s.t, code, s.GetCloseCode())
}

func (s *Socket) readFrames() {
	for {
		_, content, err := s.Conn.ReadMessage()
		if err != nil {
			s.mutex.Lock()
			defer s.mutex.Unlock()
			s.readErr = err
			return
		}
		var frame struct {
			Type string
			Data json.RawMessage
		}
		assert.NoError(s.t, errors.Join(json.Unmarshal(content, &frame), validateServerFrame(content)))
		s.mutex.Lock()
		s.dataByType[frame.Type] = append(s.dataByType[frame.Type], frame.Data)
		s.mutex.Unlock()
	}
}

func validateServerFrame(content []byte) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	var frame any
	if err := json.Unmarshal(content, &frame); err != nil {
		return err
	}
	return contract.Components.Schemas["ServerFrame"].Value.VisitJSON(frame)
}
