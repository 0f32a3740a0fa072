package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func sendReport(reporter, target *apitest.Member, note string) *apitest.Response {
	return reporter.Post("/reports", domain.ReportInput{TargetID: target.ID, Reason: domain.ReportReasonSpam, Note: &note})
}

func sendBlock(member, target *apitest.Member) *apitest.Response {
	return member.Post("/blocks", domain.BlockInput{TargetID: target.ID})
}

// separations holds each request that hides two members from each other permanently.
var separations = map[string]func(member, other *apitest.Member){
	"unmatch": func(member, other *apitest.Member) {
		member.Post("/matches/"+domain.BuildMatchID(member.ID, other.ID)+"/unmatch", nil).RequireStatus(http.StatusNoContent)
	},
	"report": func(member, other *apitest.Member) { sendReport(member, other, "").RequireStatus(http.StatusCreated) },
	"block":  func(member, other *apitest.Member) { sendBlock(member, other).RequireStatus(http.StatusNoContent) },
}

func testEachSeparation(t *testing.T, test func(t *testing.T, separate func(member, other *apitest.Member))) {
	t.Helper()
	for name, separate := range separations {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, separate)
		})
	}
}

func TestSeparationEndsMatchForBothMembers(t *testing.T) {
	t.Parallel()
	testEachSeparation(t, func(t *testing.T, separate func(member, other *apitest.Member)) {
		s, startup, investor := newPair(t)
		matchID := s.NewMatch(startup, investor)

		separate(startup, investor)

		for _, member := range []*apitest.Member{startup, investor} {
			assert.Equal(t, domain.MatchPage{Matches: []domain.Match{}}, listMatches(member, ""))
			member.Get("/matches/" + matchID).RequireStatus(http.StatusNotFound)
			member.Post("/matches/"+matchID+"/seen", nil).RequireStatus(http.StatusNotFound)
		}
	})
}

func TestSeparationRefusesLaterSwipesOfBothMembers(t *testing.T) {
	t.Parallel()
	testEachSeparation(t, func(t *testing.T, separate func(member, other *apitest.Member)) {
		s, startup, investor := newPair(t)
		s.NewMatch(startup, investor)

		separate(startup, investor)

		startup.Swipe(investor, domain.SwipeDecisionLike).RequireStatus(http.StatusNotFound)
		investor.Swipe(startup, domain.SwipeDecisionLike).RequireStatus(http.StatusNotFound)
	})
}

func TestSeparationCanBeRepeatedByEitherMember(t *testing.T) {
	t.Parallel()
	testEachSeparation(t, func(t *testing.T, separate func(member, other *apitest.Member)) {
		s, startup, investor := newPair(t)
		s.NewMatch(startup, investor)
		separate(startup, investor)

		separate(startup, investor)
		separate(investor, startup)
	})
}

func TestSeparationRemovesMatchWithDeletedAccount(t *testing.T) {
	t.Parallel()
	testEachSeparation(t, func(t *testing.T, separate func(member, other *apitest.Member)) {
		s, startup, investor := newPair(t)
		s.NewMatch(startup, investor)
		investor.Delete("/account").RequireStatus(http.StatusNoContent)

		separate(startup, investor)

		assert.Empty(t, listMatches(startup, "").Matches)
	})
}

func TestRepeatedReportIsStoredOnce(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)

	for _, note := range []string{"Asks for a fee", " Asks for a fee\n", "Also sends threats"} {
		sendReport(startup, investor, note).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, 2, s.CountRows("reports WHERE reporter_id = $1 AND target_id = $2 AND reason = 'spam'", startup.ID, investor.ID))
}

func TestReportNoteLengthLimit(t *testing.T) {
	t.Parallel()
	_, startup, investor := newPair(t)

	sendReport(startup, investor, strings.Repeat("ü", 1001)).RequireFields(domain.FieldErrors{"note": "too_long"})
	sendReport(startup, investor, strings.Repeat("ü", 1000)).RequireStatus(http.StatusCreated)
}

func TestReportAndBlockRefuseInvalidTargets(t *testing.T) {
	t.Parallel()
	s, startup, _ := newPair(t)

	sendReport(startup, startup, "").RequireError(http.StatusBadRequest, domain.ErrorCodeInvalidTarget)
	sendBlock(startup, startup).RequireError(http.StatusBadRequest, domain.ErrorCodeInvalidTarget)
	for _, target := range []*apitest.Member{{ID: uuid.New()}, s.NewAccount(), s.NewInvestor(asDraft)} {
		sendReport(startup, target, "").RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
		sendBlock(startup, target).RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
	}
}

func TestLikeRacingBlockLeavesNoActiveMatch(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	for range 30 {
		startup, investor := s.NewStartup(), s.NewInvestor()
		sendLike(investor, startup)

		responses := apitest.SendConcurrently(
			func() *apitest.Response { return startup.Swipe(investor, domain.SwipeDecisionLike) },
			func() *apitest.Response { return sendBlock(investor, startup) },
		)

		assert.Contains(t, []int{http.StatusOK, http.StatusNotFound}, responses[0].Status)
		responses[1].RequireStatus(http.StatusNoContent)
	}
	assert.Zero(t, s.CountRows("matches WHERE status = 'active'"))
}
