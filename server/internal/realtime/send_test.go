package realtime_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func TestMessageReachesEveryDeviceOfBothMembers(t *testing.T) {
	c := newChat(t)
	sockets := []*apitest.Socket{c.startupSocket, c.startup.OpenSocket(), c.investorSocket, c.investor.OpenSocket()}

	ack := c.startupSocket.SendMessage(c.matchID, "  Hello\n")

	for _, socket := range sockets {
		assert.Equal(t, domain.Message{
			ID: ack.ID, MatchID: c.matchID, SenderID: c.startup.ID, ClientID: ack.ClientID,
			SequenceNumber: 1, Text: "Hello", SentAt: c.Clock.Now().UnixMilli(), ReadBy: []uuid.UUID{},
		}, takeMessage(socket))
	}
}

func TestMessageReachesNoOtherMember(t *testing.T) {
	c := newChat(t)
	outsiderSocket := c.NewInvestor().OpenSocket()

	c.sendMessages(1)

	outsiderSocket.Flush()
	assert.Zero(t, outsiderSocket.CountFrames("message.new"))
}

func TestMessageUpdatesMatchOfRecipient(t *testing.T) {
	c := newChat(t)
	c.Clock.Advance(time.Minute)

	c.sendMessages(2)

	match := c.getMatch(c.investor)
	assert.Equal(t, 2, match.UnreadCount)
	assert.Equal(t, 2, match.LastMessage.SequenceNumber)
	assert.Equal(t, c.Clock.Now().UnixMilli(), match.LastMessageAt)
	assert.False(t, match.IsSeen)
}

func TestSendingOpensMatchOfSender(t *testing.T) {
	c := newChat(t)

	c.sendMessages(1)

	assert.True(t, apitest.TakeFrame[domain.Match](c.startupSocket, "match.updated").IsSeen)
	assert.Zero(t, apitest.Decode[domain.MatchPage](c.startup.Get("/matches"), http.StatusOK).BadgeCount)
}

func TestRepeatedClientIDIsStoredAndDeliveredOnce(t *testing.T) {
	c := newChat(t)

	c.startupSocket.WriteFrame("message.send", c.startupSocket.WriteMessage(c.matchID, "Hello"))

	firstAck := takeAck(c.startupSocket)
	assert.Equal(t, firstAck, takeAck(c.startupSocket))
	c.investorSocket.Flush()
	assert.Equal(t, 1, c.investorSocket.CountFrames("message.new"))
	assert.Equal(t, 1, c.CountRows("messages"))
	assert.Equal(t, 2, c.startupSocket.SendMessage(c.matchID, "Next").SequenceNumber)
}

func TestResendAfterLostAckIsAcknowledgedOnNewSocket(t *testing.T) {
	c := newChat(t)
	input := c.startupSocket.WriteMessage(c.matchID, "Hello")
	stored := takeMessage(c.investorSocket)
	require.NoError(t, c.startupSocket.Conn.Close())

	socket := c.startup.OpenSocket()
	socket.WriteFrame("message.send", input)

	assert.Equal(t, domain.MessageAck{ClientID: input.ClientID, ID: stored.ID, SequenceNumber: 1}, takeAck(socket))
}

func TestBothMembersMayUseTheSameClientID(t *testing.T) {
	c := newChat(t)

	c.investorSocket.WriteFrame("message.send", c.startupSocket.WriteMessage(c.matchID, "Hello"))

	assert.NotEqual(t, takeAck(c.startupSocket).ID, takeAck(c.investorSocket).ID)
}

func TestConcurrentSendsAreNumberedWithoutGaps(t *testing.T) {
	c := newChat(t)
	sockets := []*apitest.Socket{c.startupSocket, c.startup.OpenSocket(), c.investorSocket, c.investor.OpenSocket()}

	// The two devices of each member send the same 20 clientIds.
	var senders sync.WaitGroup
	for _, socket := range sockets {
		senders.Go(func() {
			for length := range 20 {
				socket.WriteFrame("message.send", domain.MessageSend{MatchID: c.matchID, Text: "Hello", ClientID: strings.Repeat("x", length+1)})
			}
		})
	}
	senders.Wait()
	for _, socket := range sockets {
		socket.Flush()
	}

	messages := c.listMessages(c.startup, "?limit=100").Messages
	require.Len(t, messages, 40)
	assert.Equal(t, 40, messages[39].SequenceNumber)
	assert.Equal(t, 20, c.getMatch(c.startup).UnreadCount)
}

func TestLongestMessageIsAcceptedWhenEscaped(t *testing.T) {
	c := newChat(t)
	frame := `{"type":"message.send","data":{"matchId":"` + c.matchID + `","clientId":"` + strings.Repeat("ü", 64) +
		`","text":" ` + strings.Repeat(`\ud83d\ude80`, 2000) + ` "}}`

	require.NoError(t, c.startupSocket.Conn.WriteMessage(websocket.TextMessage, []byte(frame)))

	assert.Equal(t, strings.Repeat("🚀", 2000), takeMessage(c.investorSocket).Text)
}

func TestInvalidMessageIsRejected(t *testing.T) {
	c := newChat(t)
	for name, input := range map[string]domain.MessageSend{
		"blank text":                {Text: " \n\t", ClientID: "a"},
		"text of 2001 code points":  {Text: strings.Repeat("🚀", 2001), ClientID: "b"},
		"text with U+0000":          {Text: "a\x00b", ClientID: "c"},
		"empty clientId":            {Text: "Hello"},
		"clientId of 65 characters": {Text: "Hello", ClientID: strings.Repeat("x", 65)},
		"clientId with U+0000":      {Text: "Hello", ClientID: "\x00"},
	} {
		input.MatchID = c.matchID

		c.startupSocket.WriteFrame("message.send", input)

		expected := domain.MessageRejection{ClientID: input.ClientID, Code: domain.ErrorCodeValidationFailed}
		assert.Equal(t, expected, takeRejection(c.startupSocket), name)
	}
	assert.Zero(t, c.CountRows("messages"))
}

func TestMessageOutsideOwnMatchIsRejected(t *testing.T) {
	c := newChat(t)
	outsider := c.NewInvestor()
	socket := outsider.OpenSocket()

	for _, matchID := range []string{c.matchID, domain.BuildMatchID(outsider.ID, c.startup.ID), "", "\x00"} {
		socket.WriteMessage(matchID, "Hello")

		assert.Equal(t, domain.ErrorCodeNotFound, takeRejection(socket).Code, matchID)
	}
}

func TestMessageAfterUnmatchIsRejected(t *testing.T) {
	c := newChat(t)
	c.investor.Post("/matches/"+c.matchID+"/unmatch", nil).RequireStatus(http.StatusNoContent)

	c.startupSocket.WriteMessage(c.matchID, "Hello")

	assert.Equal(t, domain.ErrorCodeNotFound, takeRejection(c.startupSocket).Code)
}

func TestMessageToDeletedAccountIsRejected(t *testing.T) {
	c := newChat(t)
	c.investor.Delete("/account").RequireStatus(http.StatusNoContent)

	c.startupSocket.WriteMessage(c.matchID, "Hello")

	assert.Equal(t, domain.ErrorCodePartnerDeleted, takeRejection(c.startupSocket).Code)
	assert.Zero(t, c.CountRows("messages"))
}

func TestPausedMemberCanChat(t *testing.T) {
	c := newChat(t)
	c.investor.Profile.Status = domain.ProfileStatusPaused
	c.investor.Put("/profile", c.investor.Profile).RequireStatus(http.StatusOK)

	c.investorSocket.SendMessage(c.matchID, "Hello")

	assert.Equal(t, "Hello", takeMessage(c.startupSocket).Text)
}

func TestNoMessageIsStoredAfterConcurrentEndOfChat(t *testing.T) {
	for name, endChat := range map[string]func(chat) *apitest.Response{
		"unmatch":          func(c chat) *apitest.Response { return c.investor.Post("/matches/"+c.matchID+"/unmatch", nil) },
		"account deletion": func(c chat) *apitest.Response { return c.investor.Delete("/account") },
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			for range 10 {
				c := newChatAcross(server, server)
				for range 20 {
					c.startupSocket.WriteMessage(c.matchID, "Hello")
				}

				endChat(c).RequireStatus(http.StatusNoContent)
				storedCount := c.CountRows("messages WHERE match_id = $1", c.matchID)

				apitest.WaitUntil(t, "every send is answered", func() bool {
					return c.startupSocket.CountFrames("message.ack")+c.startupSocket.CountFrames("message.rejected") == 20
				})
				assert.Equal(t, storedCount, c.startupSocket.CountFrames("message.ack"))
				assert.Equal(t, storedCount, c.CountRows("messages WHERE match_id = $1", c.matchID))
			}
		})
	}
}

func TestSendRateLimitIsSharedByDevicesAndRefills(t *testing.T) {
	c := newChat(t)
	secondSocket := c.startup.OpenSocket()
	c.sendMessages(100)

	input := secondSocket.WriteMessage(c.matchID, "Hello")
	assert.Equal(t, domain.MessageRejection{ClientID: input.ClientID, Code: domain.ErrorCodeRateLimited}, takeRejection(secondSocket))

	c.Clock.Advance(100 * time.Millisecond)
	assert.Equal(t, 101, secondSocket.SendMessage(c.matchID, "Hello").SequenceNumber)
}

func TestLogHoldsNoMessageText(t *testing.T) {
	c := newChat(t)
	c.Exec("ALTER TABLE messages ADD CHECK (false)")

	c.startupSocket.WriteMessage(c.matchID, "confidential valuation")

	assert.Equal(t, domain.ErrorCodeInternal, takeRejection(c.startupSocket).Code)
	assert.Contains(t, c.ReadLog(), "frame failed")
	assert.NotContains(t, c.ReadLog(), "confidential")
}
