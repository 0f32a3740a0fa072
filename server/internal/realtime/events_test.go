package realtime_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func newChatOnTwoInstances(t *testing.T) chat {
	t.Helper()
	server := apitest.NewServer(t)
	return newChatAcross(server, server.StartPeer())
}

func TestNewMatchReachesBothMembersWithOwnView(t *testing.T) {
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.StartPeer().NewInvestor()
	startupSocket, investorSocket := startup.OpenSocket(), investor.OpenSocket()

	server.NewMatch(startup, investor)

	assert.Equal(t, investor.ID, apitest.TakeFrame[domain.Match](startupSocket, "match.new").Partner.ID)
	assert.Equal(t, startup.ID, apitest.TakeFrame[domain.Match](investorSocket, "match.new").Partner.ID)
}

func TestUnmatchReachesBothMembers(t *testing.T) {
	c := newChatOnTwoInstances(t)

	c.startup.Post("/matches/"+c.matchID+"/unmatch", nil).RequireStatus(http.StatusNoContent)

	for _, socket := range []*apitest.Socket{c.startupSocket, c.investorSocket} {
		assert.Equal(t, domain.MatchEnd{MatchID: c.matchID}, apitest.TakeFrame[domain.MatchEnd](socket, "match.unmatched"))
	}
}

func TestAccountDeletionUpdatesMatchOfPartner(t *testing.T) {
	c := newChatOnTwoInstances(t)

	c.startup.Delete("/account").RequireStatus(http.StatusNoContent)

	partner := apitest.TakeFrame[domain.Match](c.investorSocket, "match.updated").Partner
	assert.Equal(t, domain.ProfileStatusDeleted, partner.Status)
	assert.Empty(t, partner.Name)
}

func TestMessagesReachAnotherInstanceOnceAndInOrder(t *testing.T) {
	c := newChatOnTwoInstances(t)
	var expected []int

	for index := range 50 {
		c.startupSocket.WriteMessage(c.matchID, "Hello")
		expected = append(expected, index+1)
	}

	for _, socket := range []*apitest.Socket{c.startupSocket, c.investorSocket} {
		apitest.WaitUntil(t, "every message arrives", func() bool { return socket.CountFrames("message.new") >= len(expected) })
		assert.Equal(t, expected, listSequenceNumbers(apitest.ListFrames[domain.Message](socket, "message.new")))
	}
}

func TestLogOutClosesSocketOnAnotherInstance(t *testing.T) {
	server := apitest.NewServer(t)
	session := server.NewAccount().LogIn()
	socket := server.StartPeer().WithToken(session.AccessToken).OpenSocket()

	logOut(server, session)

	socket.RequireClose(closeCodeUnauthorized)
}

func TestInstancePublishesLastEventsBeforeShutdown(t *testing.T) {
	c := newChatOnTwoInstances(t)
	c.sendMessages(1)

	c.Stop()

	assert.Equal(t, 1, takeMessage(c.investorSocket).SequenceNumber)
}

func TestFailedCommitMakesRecipientsResynchronize(t *testing.T) {
	c := newChatOnTwoInstances(t)
	c.sendMessages(1)
	c.Exec("ALTER TABLE messages ADD UNIQUE (text) DEFERRABLE INITIALLY DEFERRED")

	c.startupSocket.WriteMessage(c.matchID, "Hello")

	c.investorSocket.RequireClose(websocket.CloseServiceRestart)
}
