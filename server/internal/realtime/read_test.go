package realtime_test

import (
	"math"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func (c chat) readUpTo(socket *apitest.Socket, sequenceNumber int) {
	socket.WriteFrame("message.read", domain.MessageRead{MatchID: c.matchID, SequenceNumber: sequenceNumber})
	socket.Flush()
}

func TestReadReceiptReachesEveryDeviceOfBothMembers(t *testing.T) {
	c := newChat(t)
	sockets := []*apitest.Socket{c.startupSocket, c.investorSocket, c.investor.OpenSocket()}
	c.sendMessages(3)

	c.readUpTo(c.investorSocket, 3)

	for _, socket := range sockets {
		assert.Equal(t, domain.ReadReceipt{MatchID: c.matchID, ReaderID: c.investor.ID, SequenceNumber: 3},
			apitest.TakeFrame[domain.ReadReceipt](socket, "message.read"))
	}
}

func TestMessageAfterReadPositionStaysUnread(t *testing.T) {
	c := newChat(t)
	c.sendMessages(4)

	c.readUpTo(c.investorSocket, 3)

	assert.Equal(t, 1, c.getMatch(c.investor).UnreadCount)
	for _, member := range []*apitest.Member{c.startup, c.investor} {
		messages := c.listMessages(member, "").Messages
		assert.Equal(t, []uuid.UUID{c.investor.ID}, messages[2].ReadBy)
		assert.Empty(t, messages[3].ReadBy)
	}
}

func TestReadingOpensMatch(t *testing.T) {
	c := newChat(t)
	c.sendMessages(1)

	c.readUpTo(c.investorSocket, 1)

	assert.True(t, apitest.TakeFrame[domain.Match](c.investorSocket, "match.updated").IsSeen)
}

func TestOwnMessagesDoNotAffectUnreadCount(t *testing.T) {
	c := newChat(t)
	c.sendMessages(1)
	c.investorSocket.SendMessage(c.matchID, "Hi")
	c.sendMessages(1)

	c.readUpTo(c.investorSocket, 2)

	assert.Equal(t, 1, c.getMatch(c.investor).UnreadCount)
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	c := newChat(t)
	c.sendMessages(3)

	for _, sequenceNumber := range []int{3, 3, 1, math.MinInt64} {
		c.readUpTo(c.investorSocket, sequenceNumber)
	}

	assert.Equal(t, 3, c.getMatch(c.investor).ReadSequenceNumber)
	assert.Equal(t, 1, c.investorSocket.CountFrames("message.read"))
}

func TestReadPositionStopsAtLastMessage(t *testing.T) {
	c := newChat(t)
	c.sendMessages(2)

	c.readUpTo(c.investorSocket, math.MaxInt64)
	c.sendMessages(1)

	match := c.getMatch(c.investor)
	assert.Equal(t, 2, match.ReadSequenceNumber)
	assert.Equal(t, 1, match.UnreadCount)
}

func TestOutsiderCannotMarkMessagesRead(t *testing.T) {
	c := newChat(t)
	c.sendMessages(1)

	c.readUpTo(c.NewInvestor().OpenSocket(), 1)

	assert.Equal(t, 1, c.getMatch(c.investor).UnreadCount)
}

func TestUnreadCountIsExactUnderConcurrentSendsAndReads(t *testing.T) {
	c := newChat(t)
	readers := []*apitest.Socket{c.investorSocket, c.investor.OpenSocket()}

	for range 90 {
		c.startupSocket.WriteMessage(c.matchID, "Hello")
	}
	for range 60 {
		read := domain.MessageRead{MatchID: c.matchID, SequenceNumber: takeMessage(c.investorSocket).SequenceNumber}
		for _, reader := range readers {
			reader.WriteFrame("message.read", read)
		}
	}
	for _, socket := range append(readers, c.startupSocket) {
		socket.Flush()
	}

	assert.Equal(t, 30, c.getMatch(c.investor).UnreadCount)
}
