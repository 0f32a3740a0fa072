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

func TestBothSidesSeeTheSameScoreBreakdown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()

	for _, viewer := range []*apitest.Member{startup, investor} {
		suggestions := viewer.ListSuggestions()

		require.Len(t, suggestions, 1)
		assert.Equal(t, 75, suggestions[0].Score)
		assert.Equal(t, domain.ScoreBreakdown{Industry: 20, Stage: 25, Amount: 25, Cooperation: 5}, suggestions[0].ScoreBreakdown)
	}
}

func TestAmountPointsHaveInclusiveBounds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup := server.NewStartup()
	investor := server.NewInvestor() // Its ticket range is 500,000 to 2,000,000.

	for soughtEur, expectedPoints := range map[int64]int{
		249_999: 0, 250_000: 13, 499_999: 13, 500_000: 25, 2_000_000: 25, 2_000_001: 13, 3_000_000: 13, 3_000_001: 0,
	} {
		startup.EditProfile(func(input *domain.ProfileInput) { input.Startup.FundingSoughtEur = soughtEur })

		assert.Equal(t, expectedPoints, startup.ListSuggestions()[0].ScoreBreakdown.Amount, "startup seeks %d", soughtEur)
		assert.Equal(t, expectedPoints, investor.ListSuggestions()[0].ScoreBreakdown.Amount, "startup seeks %d", soughtEur)
	}
}

func TestCooperationPointsRoundHalfUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	investor := server.NewInvestor()
	server.NewStartup(func(input *domain.ProfileInput) {
		input.CooperationModels = []domain.CooperationModel{
			domain.CooperationModelEquity, domain.CooperationModelPilot, domain.CooperationModelMentoring, domain.CooperationModelLicensing,
		}
	})

	assert.Equal(t, 3, investor.ListSuggestions()[0].ScoreBreakdown.Cooperation)
}

func TestSuggestionNamesOnlySharedCommunities(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()
	shared := server.NewCommunity("Alpha Batch", "ALPHA1", startup, investor)
	server.NewCommunity("Beta Angels", "BETA22", investor)

	suggestion := startup.ListSuggestions()[0]

	assert.Equal(t, []domain.Community{shared}, suggestion.SharedCommunities)
	assert.Equal(t, 10, suggestion.ScoreBreakdown.Community)
}

func TestSuggestionHasDistanceButNoCoordinates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup := server.NewStartup()
	server.NewInvestor(setCoordinates(48.137, 11.575))

	assert.Equal(t, new(504), startup.ListSuggestions()[0].DistanceKm)
	assert.NotContains(t, string(startup.Get("/discover").Body), "48.137")
}

func TestCoordinatesCloseToZeroHaveADistance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	investor := server.NewInvestor(func(input *domain.ProfileInput) { input.Lat, input.Lng = new(0.0), new(0.0) })
	server.NewStartup(func(input *domain.ProfileInput) { input.Lat, input.Lng = new(1e-200), new(-5e-324) })

	assert.Equal(t, new(0), investor.ListSuggestions()[0].DistanceKm)
}

func TestEqualScoresListTheNewestProfileFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, older := server.NewStartup(), server.NewInvestor()
	server.Clock.Advance(time.Millisecond)
	newer := server.NewInvestor()

	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, startup.ListSuggestedIDs())
}

func TestSwipesBetweenPagesSkipNoSuggestion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, second := server.NewStartup(), server.NewInvestor()
	server.Clock.Advance(time.Millisecond)
	first := server.NewInvestor()
	firstPage := apitest.Decode[domain.SuggestionPage](startup.Get("/discover?limit=1"), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	startup.Swipe(first, domain.SwipeDecisionPass).RequireStatus(http.StatusOK)

	secondPage := apitest.Decode[domain.SuggestionPage](startup.Get("/discover?limit=1&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, []uuid.UUID{second.ID}, apitest.ListProfileIDs(secondPage.Suggestions))
	assert.Nil(t, secondPage.NextCursor)
}

func TestPassExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()
	startup.Swipe(investor, domain.SwipeDecisionPass).RequireStatus(http.StatusOK)

	server.Clock.Advance(90*24*time.Hour - time.Millisecond)
	assert.Empty(t, startup.ListSuggestedIDs())

	server.Clock.Advance(time.Millisecond)
	assert.Equal(t, []uuid.UUID{investor.ID}, startup.ListSuggestedIDs())
}

func TestLikeNeverExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()
	startup.Swipe(investor, domain.SwipeDecisionLike).RequireStatus(http.StatusOK)

	server.Clock.Advance(2 * domain.PassLifetime)

	assert.Empty(t, startup.ListSuggestedIDs())
}

func TestPausedMemberStillGetsSuggestions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(setPausedStatus), server.NewInvestor()

	assert.Equal(t, []uuid.UUID{investor.ID}, startup.ListSuggestedIDs())
}

func TestRankedListsRequireAProfileThatHasBeenLive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewInvestor()
	draftOwner := server.NewStartup(func(input *domain.ProfileInput) { input.Status = domain.ProfileStatusDraft })

	for _, member := range []*apitest.Member{server.NewAccount(), draftOwner} {
		member.Get("/discover").RequireError(http.StatusConflict, domain.ErrorCodeProfileRequired)
		member.Get("/likes").RequireError(http.StatusConflict, domain.ErrorCodeProfileRequired)
	}
}

func TestRankedListsRejectAnInvalidCursor(t *testing.T) {
	t.Parallel()
	startup := apitest.NewServer(t).NewStartup()

	for _, path := range []string{"/discover?cursor=%25", "/discover?cursor=e30", "/likes?cursor=e30"} {
		startup.Get(path).RequireFields(domain.FieldErrors{"cursor": domain.FieldErrorCodeInvalid})
	}
}

func TestDiscoveryQueryCountIsIndependentOfThePageSize(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup := server.NewStartup()
	for range 10 {
		server.NewInvestor()
	}
	countQueries := func(path string) int {
		previousCount := server.QueryCount()
		startup.Get(path).RequireStatus(http.StatusOK)
		return server.QueryCount() - previousCount
	}

	assert.Equal(t, countQueries("/discover?limit=1"), countQueries("/discover?limit=10"))
}

func setCoordinates(lat, lng float64) func(*domain.ProfileInput) {
	return func(input *domain.ProfileInput) { input.Lat, input.Lng = &lat, &lng }
}

func setPausedStatus(input *domain.ProfileInput) {
	input.Status = domain.ProfileStatusPaused
}
