package realtime_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func logOut(server *apitest.Server, session domain.Session) {
	server.Anonymous().Post("/auth/logout", domain.RefreshTokenInput{RefreshToken: session.RefreshToken}).RequireStatus(http.StatusNoContent)
}

func TestHandshakeRefusesInvalidToken(t *testing.T) {
	_, status := apitest.NewServer(t).WithToken("invalid").Dial()

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestHandshakeAcceptsOriginThatDiffersFromHost(t *testing.T) {
	member := apitest.NewServer(t).NewAccount()
	member.Header.Set("Origin", "https://api.roundmate.example")

	_, status := member.Dial()

	assert.Equal(t, http.StatusSwitchingProtocols, status)
}

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	apitest.NewServer(t).NewAccount().Get("/ws").RequireError(http.StatusBadRequest, domain.ErrorCodeValidationFailed)
}

func TestSocketCountPerMemberIsLimited(t *testing.T) {
	member := apitest.NewServer(t).NewAccount()
	var last *apitest.Socket
	for range 100 {
		last = member.OpenSocket()
	}

	_, status := member.Dial()
	assert.Equal(t, http.StatusTooManyRequests, status)

	require.NoError(t, last.Conn.Close())
	apitest.WaitUntil(t, "another socket is accepted", func() bool {
		conn, _ := member.Dial()
		return conn != nil
	})
}

func TestMalformedFrameIsRejectedAndSocketStaysOpen(t *testing.T) {
	c := newChat(t)
	for frame, clientID := range map[string]string{
		`not JSON`:                    "",
		`{"type":"typing","data":{}}`: "",
		`{"type":"message.send"}`:     "",
		`{"type":"message.read","data":{"sequenceNumber":"1"}}`:                                                 "",
		`{"type":"message.send","data":{"text":1,"clientId":"a"}}`:                                              "a",
		`{"type":"message.send","data":{"matchId":"` + c.matchID + "\",\"text\":\"\xff\"" + `,"clientId":"b"}}`: "b",
	} {
		require.NoError(t, c.startupSocket.Conn.WriteMessage(websocket.TextMessage, []byte(frame)))

		assert.Equal(t, domain.MessageRejection{ClientID: clientID, Code: domain.ErrorCodeValidationFailed}, takeRejection(c.startupSocket), frame)
	}
}

func TestOversizedFrameClosesSocket(t *testing.T) {
	socket := apitest.NewServer(t).NewAccount().OpenSocket()

	// The server may close the connection before the write completes.
	_ = socket.Conn.WriteMessage(websocket.TextMessage, bytes.Repeat([]byte("x"), 64<<10+1))

	socket.RequireClose(websocket.CloseMessageTooBig)
}

func TestLogOutClosesOnlySocketsOfItsSession(t *testing.T) {
	c := newChat(t)
	session := c.investor.LogIn()
	socket := c.WithToken(session.AccessToken).OpenSocket()

	logOut(c.Server, session)

	socket.RequireClose(closeCodeUnauthorized)
	c.sendMessages(1)
	assert.Equal(t, 1, takeMessage(c.investorSocket).SequenceNumber)
}

func TestAccountDeletionClosesSockets(t *testing.T) {
	c := newChat(t)

	c.investor.Delete("/account").RequireStatus(http.StatusNoContent)

	c.investorSocket.RequireClose(closeCodeUnauthorized)
}

func TestSocketClosesWhenAccessTokenExpires(t *testing.T) {
	c := newChat(t)

	c.Clock.Advance(c.Config.AccessTokenLifetime - time.Second)
	c.sendMessages(1)
	c.Clock.Advance(time.Second)

	c.startupSocket.RequireClose(closeCodeUnauthorized)
}

func TestFrameOfSuspendedMemberClosesSocket(t *testing.T) {
	c := newChat(t)
	c.Exec("UPDATE accounts SET suspended_at = now() WHERE id = $1", c.startup.ID)

	c.startupSocket.WriteMessage(c.matchID, "Hello")

	c.startupSocket.RequireClose(closeCodeUnauthorized)
	assert.Zero(t, c.CountRows("messages"))
}

func TestIdleSocketOfSuspendedMemberCloses(t *testing.T) {
	c := newChat(t)
	c.Exec("UPDATE accounts SET suspended_at = now() WHERE id = $1", c.investor.ID)

	c.Clock.Advance(5 * time.Second)

	c.investorSocket.RequireClose(closeCodeUnauthorized)
	c.startupSocket.Flush()
}

func TestShutdownClosesSockets(t *testing.T) {
	c := newChat(t)

	c.Stop()

	c.startupSocket.RequireClose(websocket.CloseGoingAway)
}
