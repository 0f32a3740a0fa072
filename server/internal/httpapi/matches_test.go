package httpapi_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func listMatches(member *apitest.Member, query string) domain.MatchPage {
	return apitest.Decode[domain.MatchPage](member.Get("/matches?"+query), http.StatusOK)
}

func listMatchIDs(page domain.MatchPage) []string {
	var ids []string
	for _, match := range page.Matches {
		ids = append(ids, match.ID)
	}
	return ids
}

func newInvestorNamed(s *apitest.Server, name string) *apitest.Member {
	return s.NewInvestor(func(input *domain.ProfileInput) { input.Name = name })
}

func TestMatchListIsEmptyWithoutMatches(t *testing.T) {
	t.Parallel()

	assert.Equal(t, domain.MatchPage{Matches: []domain.Match{}}, listMatches(apitest.NewServer(t).NewAccount(), ""))
}

func TestMatchIsListedForBothMembers(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)

	s.NewMatch(startup, investor)

	for member, partner := range map[*apitest.Member]*apitest.Member{startup: investor, investor: startup} {
		page := listMatches(member, "")
		require.Len(t, page.Matches, 1)
		assert.Equal(t, partner.ID, page.Matches[0].Partner.ID)
	}
}

func TestMatchPagesHoldEachMatchOnceNewestFirst(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	startup := s.NewStartup()
	var expectedIDs []string
	for range 2 {
		// Three matches share each instant, so a page ends inside a tie.
		tied := []string{s.NewMatch(startup, s.NewInvestor()), s.NewMatch(startup, s.NewInvestor()), s.NewMatch(startup, s.NewInvestor())}
		expectedIDs = append(expectedIDs, slices.Sorted(slices.Values(tied))...)
		s.Clock.Advance(time.Millisecond)
	}
	slices.Reverse(expectedIDs)

	page := listMatches(startup, "limit=2")
	actualIDs := listMatchIDs(page)
	for range 2 {
		require.NotNil(t, page.NextCursor)
		page = listMatches(startup, "limit=2&cursor="+*page.NextCursor)
		actualIDs = append(actualIDs, listMatchIDs(page)...)
	}

	assert.Equal(t, expectedIDs, actualIDs)
	assert.Nil(t, page.NextCursor)
}

func TestMatchListRejectsInvalidCursor(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()
	forged, err := domain.EncodeCursor(map[string]string{"MatchID": "\x00"})
	require.NoError(t, err)

	for _, cursor := range []string{"!", "bnVsbA", forged} {
		member.Get("/matches?cursor=" + cursor).RequireFields(domain.FieldErrors{"cursor": "invalid"})
	}
}

func TestMatchSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	startup := s.NewStartup()
	zurich := s.NewMatch(startup, newInvestorNamed(s, "Zürich Ventures"))
	lodz := s.NewMatch(startup, newInvestorNamed(s, "Łódź 100% Angels"))

	for text, expectedIDs := range map[string][]string{" zur ": {zurich}, "VENTÜRES": {zurich}, "lodz": {lodz}, "%": {lodz}, "_": nil} {
		assert.Equal(t, expectedIDs, listMatchIDs(listMatches(startup, "partnerName="+url.QueryEscape(text))), text)
	}
}

func TestMatchSearchFollowsRenamedPartner(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	matchID := s.NewMatch(startup, investor)

	investor.Profile.Name = "Southwind"
	saveProfile(investor, investor.Profile)

	assert.Equal(t, []string{matchID}, listMatchIDs(listMatches(startup, "partnerName=south")))
	assert.Empty(t, listMatches(startup, "partnerName=north").Matches)
}

func TestBadgeCountsUnreadMessagesAndUnopenedMatchesOfAllPages(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	startup := s.NewStartup()
	s.NewMatch(startup, s.NewInvestor())
	opened, withMessages := s.NewMatch(startup, s.NewInvestor()), s.NewMatch(startup, s.NewInvestor())
	startup.Post("/matches/"+opened+"/seen", nil).RequireStatus(http.StatusNoContent)
	s.Exec("UPDATE match_members SET unread_count = 3 WHERE match_id = $1", withMessages)

	assert.Equal(t, 4, listMatches(startup, "limit=1").BadgeCount)
}

func TestSeenAppliesOnlyToMemberWhoOpenedMatch(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	path := "/matches/" + s.NewMatch(startup, investor)

	for range 2 {
		startup.Post(path+"/seen", nil).RequireStatus(http.StatusNoContent)
	}

	assert.True(t, apitest.Decode[domain.Match](startup.Get(path), http.StatusOK).IsSeen)
	assert.False(t, apitest.Decode[domain.Match](investor.Get(path), http.StatusOK).IsSeen)
}

func TestMatchListQueryCountDoesNotGrow(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	countQueries := func() int {
		before := s.QueryCount()
		listMatches(startup, "")
		return s.QueryCount() - before
	}
	s.NewMatch(startup, investor)
	expectedCount := countQueries()

	for range 5 {
		s.NewMatch(startup, s.NewInvestor())
	}

	assert.Equal(t, expectedCount, countQueries())
}

func TestUnmatchRequiresMatch(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)

	startup.Post("/matches/"+domain.BuildMatchID(startup.ID, investor.ID)+"/unmatch", nil).
		RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)

	assert.Zero(t, s.CountRows("separations"))
}
