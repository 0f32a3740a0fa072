package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func postJSON(t *testing.T, handler http.Handler, path, body string) (int, session) {
	t.Helper()
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodPost, path, strings.NewReader(body)))
	var issued session
	_ = json.Unmarshal(recorder.Body.Bytes(), &issued) // Only a success has a session in its body.
	return recorder.Code, issued
}

func openSocket(t *testing.T, handler http.Handler) (*websocket.Conn, session) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	_, issued := postJSON(t, handler, "/auth/login", `{"email":"ada@example.com","password":"any"}`)
	conn, response, err := websocket.DefaultDialer.Dial("ws://"+server.Listener.Addr().String()+"/ws", http.Header{"Authorization": {"Bearer " + issued.AccessToken}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = conn.Close() })
	return conn, issued
}

func TestRefreshTokenWorksOnce(t *testing.T) {
	handler := newHandler()
	_, issued := postJSON(t, handler, "/auth/signup", `{"email":"ada@example.com","password":"any"}`)
	body := `{"refreshToken":"` + issued.RefreshToken + `"}`

	firstStatus, refreshed := postJSON(t, handler, "/auth/refresh", body)
	secondStatus, _ := postJSON(t, handler, "/auth/refresh", body)

	assert.Equal(t, http.StatusOK, firstStatus)
	assert.Equal(t, issued.UserID, refreshed.UserID)
	assert.Equal(t, http.StatusUnauthorized, secondStatus)
}

func TestRepeatedClientIDGetsTheSameAck(t *testing.T) {
	conn, _ := openSocket(t, newHandler())

	var frames [2]struct{ Data ack }
	for index := range frames {
		require.NoError(t, conn.WriteMessage(websocket.TextMessage, []byte(`{"type":"message.send","data":{"matchId":"m","clientId":"c"}}`)))
		require.NoError(t, conn.ReadJSON(&frames[index]))
	}

	assert.Equal(t, "c", frames[0].Data.ClientID)
	assert.Equal(t, frames[0], frames[1])
}

func TestLogOutClosesSocket(t *testing.T) {
	handler := newHandler()
	conn, issued := openSocket(t, handler)

	postJSON(t, handler, "/auth/logout", `{"refreshToken":"`+issued.RefreshToken+`"}`)

	_, _, err := conn.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, closeCodeUnauthorized), err)
}
