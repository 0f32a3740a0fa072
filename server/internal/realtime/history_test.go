package realtime_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func TestHistoryPages(t *testing.T) {
	c := newChat(t)
	c.sendMessages(5)

	for query, expected := range map[string]struct {
		sequenceNumbers []int
		hasMore         bool
	}{
		"":                           {[]int{1, 2, 3, 4, 5}, false},
		"?limit=5":                   {[]int{1, 2, 3, 4, 5}, false},
		"?limit=4":                   {[]int{2, 3, 4, 5}, true},
		"?after=0&limit=2":           {[]int{1, 2}, true},
		"?after=2&limit=2":           {[]int{3, 4}, true},
		"?after=3&limit=2":           {[]int{4, 5}, false},
		"?after=5":                   {[]int{}, false},
		"?after=2147483647":          {[]int{}, false},
		"?before=4&limit=2":          {[]int{2, 3}, true},
		"?before=3&limit=2":          {[]int{1, 2}, false},
		"?before=1":                  {[]int{}, false},
		"?before=2147483647&limit=1": {[]int{5}, true},
	} {
		page := c.listMessages(c.investor, query)

		assert.Equal(t, expected.sequenceNumbers, listSequenceNumbers(page.Messages), query)
		assert.Equal(t, expected.hasMore, page.HasMore, query)
	}
}

func TestHistoryOfNewMatchIsEmpty(t *testing.T) {
	c := newChat(t)

	assert.Equal(t, domain.MessagePage{Messages: []domain.Message{}}, c.listMessages(c.startup, ""))
}

func TestHistoryFillsGapBetweenLiveMessages(t *testing.T) {
	c := newChat(t)
	c.sendMessages(1)
	require.NoError(t, c.investorSocket.Conn.Close())
	c.sendMessages(2)
	socket := c.investor.OpenSocket()
	c.sendMessages(1)
	live := takeMessage(socket)

	messages := c.listMessages(c.investor, "?after=1").Messages

	assert.Equal(t, []int{2, 3, 4}, listSequenceNumbers(messages))
	assert.Equal(t, live, messages[2])
}

func TestHistoryRefusesBothDirectionsAtOnce(t *testing.T) {
	c := newChat(t)

	c.startup.Get("/matches/" + c.matchID + "/messages?after=1&before=3").RequireFields(domain.FieldErrors{"before": domain.FieldErrorCodeInvalid})
}

func TestHistoryIsHiddenFromOutsider(t *testing.T) {
	c := newChat(t)

	c.NewInvestor().Get("/matches/"+c.matchID+"/messages").RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
}

func TestHistoryIsHiddenFromBothMembersAfterUnmatch(t *testing.T) {
	c := newChat(t)
	c.sendMessages(1)

	c.startup.Post("/matches/"+c.matchID+"/unmatch", nil).RequireStatus(http.StatusNoContent)

	c.startup.Get("/matches/"+c.matchID+"/messages").RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
	c.investor.Get("/matches/"+c.matchID+"/messages").RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
}

func TestHistoryStaysReadableAfterPartnerDeletesAccount(t *testing.T) {
	c := newChat(t)
	c.sendMessages(1)

	c.startup.Delete("/account").RequireStatus(http.StatusNoContent)

	assert.Len(t, c.listMessages(c.investor, "").Messages, 1)
}

func TestPausedPartnerKeepsFullProfileForChatHeader(t *testing.T) {
	c := newChat(t)
	c.investor.Profile.Status = domain.ProfileStatusPaused
	c.investor.Put("/profile", c.investor.Profile).RequireStatus(http.StatusOK)

	suggestion := apitest.Decode[domain.Suggestion](c.startup.Get("/profiles/"+c.investor.ID.String()), http.StatusOK)

	assert.Equal(t, c.investor.Profile.Investor.Portfolio, suggestion.Profile.Investor.Portfolio)
}
