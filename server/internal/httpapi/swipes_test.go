package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func newPair(t *testing.T) (s *apitest.Server, startup, investor *apitest.Member) {
	t.Helper()
	s = apitest.NewServer(t)
	return s, s.NewStartup(), s.NewInvestor()
}

func sendLike(from, to *apitest.Member) *domain.Match {
	return apitest.Decode[domain.SwipeResult](from.Swipe(to, domain.SwipeDecisionLike), http.StatusOK).Match
}

func sendPass(from, to *apitest.Member) *domain.Match {
	return apitest.Decode[domain.SwipeResult](from.Swipe(to, domain.SwipeDecisionPass), http.StatusOK).Match
}

func TestSingleLikeCreatesNoMatch(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)

	assert.Nil(t, sendLike(startup, investor))

	assert.Equal(t, 1, s.CountRows("swipes WHERE from_id = $1 AND to_id = $2 AND decision = 'like'", startup.ID, investor.ID))
	assert.Zero(t, s.CountRows("matches"))
}

func TestMutualLikeCreatesMatch(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	sendLike(investor, startup)

	match := sendLike(startup, investor)

	assert.Equal(t, &domain.Match{
		ID: domain.BuildMatchID(investor.ID, startup.ID),
		Partner: domain.MatchPartner{
			ID: investor.ID, Name: investor.Profile.Name, LogoURL: &investor.ImageURL,
			Kind: domain.ProfileKindInvestor, Status: domain.ProfileStatusLive,
		},
		CreatedAt:     s.Clock.Now().UnixMilli(),
		LastMessageAt: s.Clock.Now().UnixMilli(),
	}, match)
}

func TestLikeAndPassCreateNoMatch(t *testing.T) {
	t.Parallel()
	_, startup, investor := newPair(t)
	sendLike(investor, startup)

	assert.Nil(t, sendPass(startup, investor))
}

func TestLikeReplacesPass(t *testing.T) {
	t.Parallel()
	_, startup, investor := newPair(t)
	sendLike(investor, startup)
	sendPass(startup, investor)

	assert.NotNil(t, sendLike(startup, investor))
}

func TestPassDoesNotReplaceLike(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	sendLike(startup, investor)
	s.Clock.Advance(2 * domain.PassLifetime)

	sendPass(startup, investor)

	assert.NotNil(t, sendLike(investor, startup))
}

func TestRepeatedSwipeReturnsSameMatch(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	sendLike(investor, startup)
	match := sendLike(startup, investor)
	s.Clock.Advance(time.Hour)

	assert.Equal(t, match, sendLike(startup, investor))
	assert.Equal(t, match, sendPass(startup, investor))
}

func TestRepeatedPassRestartsOnlyAfterExpiry(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	firstPassedAt := s.Clock.Now()
	sendPass(startup, investor)

	s.Clock.Advance(90*24*time.Hour - time.Millisecond)
	sendPass(startup, investor)
	assert.Equal(t, 1, s.CountRows("swipes WHERE created_at = $1", firstPassedAt))
	s.Clock.Advance(time.Millisecond)
	sendPass(startup, investor)
	assert.Equal(t, 1, s.CountRows("swipes WHERE created_at = $1", s.Clock.Now()))
}

func TestSwipeOnOwnSideIsInvalid(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	corporate := s.NewInvestor(func(input *domain.ProfileInput) { input.Kind = domain.ProfileKindCorporate })

	for _, pair := range [][2]*apitest.Member{{startup, startup}, {startup, s.NewStartup()}, {investor, corporate}} {
		pair[0].Swipe(pair[1], domain.SwipeDecisionLike).RequireError(http.StatusBadRequest, domain.ErrorCodeInvalidTarget)
	}
}

func TestSwipeOnUnavailableTargetIsNotFound(t *testing.T) {
	t.Parallel()
	s, startup, deleted := newPair(t)
	deleted.Delete("/account").RequireStatus(http.StatusNoContent)
	suspended := s.NewInvestor()
	s.Exec("UPDATE accounts SET suspended_at = now() WHERE id = $1", suspended.ID)

	for _, target := range []*apitest.Member{{ID: uuid.New()}, {ID: uuid.Nil}, s.NewAccount(), s.NewInvestor(asDraft), deleted, suspended} {
		startup.Swipe(target, domain.SwipeDecisionLike).RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
	}
	assert.Zero(t, s.CountRows("swipes"))
}

func TestPausedMemberSwipesAndIsSwiped(t *testing.T) {
	t.Parallel()
	_, startup, investor := newPair(t)
	saveStatus(investor, domain.ProfileStatusPaused)
	sendLike(investor, startup)

	assert.Equal(t, domain.ProfileStatusPaused, sendLike(startup, investor).Partner.Status)
}

func TestSwipeRequiresProfileThatHasBeenLive(t *testing.T) {
	t.Parallel()
	s, _, investor := newPair(t)

	for _, member := range []*apitest.Member{s.NewAccount(), s.NewStartup(asDraft)} {
		member.Swipe(investor, domain.SwipeDecisionLike).RequireError(http.StatusConflict, domain.ErrorCodeProfileRequired)
	}
}

func TestUndoRemovesPassAndIsIdempotent(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	sendPass(startup, investor)

	for range 2 {
		startup.Delete("/swipes/" + investor.ID.String()).RequireStatus(http.StatusNoContent)
		assert.Zero(t, s.CountRows("swipes"))
	}
}

func TestUndoRefusesLike(t *testing.T) {
	t.Parallel()
	_, startup, investor := newPair(t)
	sendLike(startup, investor)

	startup.Delete("/swipes/"+investor.ID.String()).RequireError(http.StatusConflict, domain.ErrorCodeLikeIsFinal)
}

func TestConcurrentDuplicateLikesStoreOneSwipeAndOneMatch(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	sendLike(investor, startup)
	request := func() *apitest.Response { return startup.Swipe(investor, domain.SwipeDecisionLike) }

	responses := apitest.SendConcurrently(request, request, request, request)

	assert.Equal(t, map[int]int{http.StatusOK: 4}, apitest.CountStatuses(responses))
	assert.Equal(t, 1, s.CountRows("swipes WHERE from_id = $1", startup.ID))
	assert.Equal(t, 1, s.CountRows("matches"))
}

func TestSimultaneousMutualLikesCreateOneMatchPerPair(t *testing.T) {
	t.Parallel()
	const pairCount = 200
	s := apitest.NewServer(t)
	peer := s.StartPeer()
	var requests []func() *apitest.Response
	for range pairCount {
		startup, investor := s.NewStartup(), s.NewInvestor().On(peer)
		requests = append(requests,
			func() *apitest.Response { return startup.Swipe(investor, domain.SwipeDecisionLike) },
			func() *apitest.Response { return investor.Swipe(startup, domain.SwipeDecisionLike) })
	}

	responses := apitest.SendConcurrently(requests...)

	announcedCount := 0
	for _, response := range responses {
		if apitest.Decode[domain.SwipeResult](response, http.StatusOK).Match != nil {
			announcedCount++
		}
	}
	require.Equal(t, pairCount, s.CountRows("matches"))
	assert.Equal(t, pairCount, announcedCount)
}
