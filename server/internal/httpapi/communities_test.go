package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func joinWithCode(member *apitest.Member, code string) *apitest.Response {
	return member.Post("/communities/join", domain.CodeInput{Code: code})
}

func guessWrongCodes(member *apitest.Member, count int) {
	for range count {
		joinWithCode(member, "ZZZ999").RequireError(http.StatusNotFound, domain.ErrorCodeCodeNotFound)
	}
}

func listCommunities(member *apitest.Member) []domain.Community {
	return apitest.Decode[domain.CommunityList](member.Get("/communities"), http.StatusOK).Communities
}

func TestJoinIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	community := s.NewCommunity("Alpha Batch", "ALPHA1")

	for _, code := range []string{"alpha1 ", "ALP-HA1", "\u00a0Alpha 1\n"} {
		member := s.NewAccount()
		assert.Equal(t, community, apitest.Decode[domain.Community](joinWithCode(member, code), http.StatusOK))
		assert.Equal(t, []domain.Community{community}, listCommunities(member))
	}
}

func TestJoinRequiresCode(t *testing.T) {
	t.Parallel()

	joinWithCode(apitest.NewServer(t).NewAccount(), " ").RequireFields(domain.FieldErrors{"code": "required"})
}

func TestMemberCannotJoinAgain(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	s.NewCommunity("Alpha Batch", "ALPHA1", member)

	joinWithCode(member, "ALPHA1").RequireError(http.StatusConflict, domain.ErrorCodeAlreadyJoined)
}

func TestCommunitiesAreListedByName(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	zeta, eco, beta := s.NewCommunity("Zeta", "ZETA01", member), s.NewCommunity("École", "ECOLE1", member), s.NewCommunity("beta", "BETA01", member)
	s.NewCommunity("Alpha", "ALPHA1")

	assert.Equal(t, []domain.Community{beta, eco, zeta}, listCommunities(member))
}

func TestLeaveEndsOnlyOwnMembership(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	community := s.NewCommunity("Alpha Batch", "ALPHA1", startup, investor)

	startup.Delete("/communities/" + community.ID.String() + "/membership").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listCommunities(startup))
	assert.Equal(t, []domain.Community{community}, listCommunities(investor))
}

func TestFiveWrongCodesBlockEvenRightCodeForTenMinutes(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	s.NewCommunity("Alpha Batch", "ALPHA1")
	guessWrongCodes(member, 4)
	s.Clock.Advance(10*time.Minute - time.Second)
	guessWrongCodes(member, 1)

	s.Clock.Advance(10*time.Minute - time.Second)
	response := joinWithCode(member, "ALPHA1")

	response.RequireError(http.StatusTooManyRequests, domain.ErrorCodeJoinBlocked)
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
	s.Clock.Advance(time.Second)
	joinWithCode(member, "ALPHA1").RequireStatus(http.StatusOK)
}

func TestWrongCodesOlderThanTenMinutesDoNotCount(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	guessWrongCodes(member, 4)

	s.Clock.Advance(10 * time.Minute)

	guessWrongCodes(member, 5)
}

func TestJoinBlockIsPerAccountAndSurvivesRestart(t *testing.T) {
	t.Parallel()
	s, blocked, other := newPair(t)
	guessWrongCodes(blocked, 5)

	s.Stop()
	restarted := s.StartPeer()

	joinWithCode(blocked.On(restarted), "ZZZ999").RequireStatus(http.StatusTooManyRequests)
	guessWrongCodes(other.On(restarted), 1)
}

func TestJoinBlockHoldsUnderConcurrentGuesses(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewStartup()
	guess := func() *apitest.Response { return joinWithCode(member, "ZZZ999") }

	responses := apitest.SendConcurrently(slices.Repeat([]func() *apitest.Response{guess}, 20)...)

	assert.Equal(t, map[int]int{http.StatusNotFound: 5, http.StatusTooManyRequests: 15}, apitest.CountStatuses(responses))
}
