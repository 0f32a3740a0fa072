package realtime_test

import (
	"net/http"
	"testing"

	"go.uber.org/goleak"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

const closeCodeUnauthorized = 4401

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// chat is a match between two members who each have an open socket.
type chat struct {
	*apitest.Server
	matchID                       string
	startup, investor             *apitest.Member
	startupSocket, investorSocket *apitest.Socket
}

func newChat(t *testing.T) chat {
	t.Helper()
	server := apitest.NewServer(t)
	return newChatAcross(server, server)
}

func newChatAcross(startupServer, investorServer *apitest.Server) chat {
	startup, investor := startupServer.NewStartup(), investorServer.NewInvestor()
	matchID := startupServer.NewMatch(startup, investor)
	return chat{startupServer, matchID, startup, investor, startup.OpenSocket(), investor.OpenSocket()}
}

func (c chat) sendMessages(count int) {
	for range count {
		c.startupSocket.SendMessage(c.matchID, "Hello")
	}
}

func (c chat) getMatch(member *apitest.Member) domain.Match {
	return apitest.Decode[domain.Match](member.Get("/matches/"+c.matchID), http.StatusOK)
}

func (c chat) listMessages(member *apitest.Member, query string) domain.MessagePage {
	return apitest.Decode[domain.MessagePage](member.Get("/matches/"+c.matchID+"/messages"+query), http.StatusOK)
}

func takeMessage(socket *apitest.Socket) domain.Message {
	return apitest.TakeFrame[domain.Message](socket, "message.new")
}

func takeAck(socket *apitest.Socket) domain.MessageAck {
	return apitest.TakeFrame[domain.MessageAck](socket, "message.ack")
}

func takeRejection(socket *apitest.Socket) domain.MessageRejection {
	return apitest.TakeFrame[domain.MessageRejection](socket, "message.rejected")
}

func listSequenceNumbers(messages []domain.Message) []int {
	numbers := []int{}
	for _, message := range messages {
		numbers = append(numbers, message.SequenceNumber)
	}
	return numbers
}
