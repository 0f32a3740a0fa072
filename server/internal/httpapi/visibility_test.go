package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

// hidingActions holds each way in which target becomes invisible to an unmatched viewer.
var hidingActions = map[string]func(server *apitest.Server, viewer, target *apitest.Member){
	"target pauses": func(_ *apitest.Server, _, target *apitest.Member) { target.EditProfile(setPausedStatus) },
	"target returns to draft": func(_ *apitest.Server, _, target *apitest.Member) {
		target.EditProfile(func(input *domain.ProfileInput) { input.Status = domain.ProfileStatusDraft })
	},
	"target deletes the account": func(_ *apitest.Server, _, target *apitest.Member) {
		target.Delete("/account").RequireStatus(http.StatusNoContent)
	},
	"operator suspends target": func(server *apitest.Server, _, target *apitest.Member) {
		server.Exec("UPDATE accounts SET suspended_at = now() WHERE id = $1", target.ID)
	},
	"viewer reports": func(_ *apitest.Server, viewer, target *apitest.Member) {
		viewer.Post("/reports", domain.ReportInput{TargetID: target.ID, Reason: domain.ReportReasonSpam}).RequireStatus(http.StatusCreated)
	},
	"target blocks": func(_ *apitest.Server, viewer, target *apitest.Member) {
		target.Post("/blocks", domain.BlockInput{TargetID: viewer.ID}).RequireStatus(http.StatusNoContent)
	},
	"target unmatches": func(server *apitest.Server, viewer, target *apitest.Member) {
		target.Post("/matches/"+server.NewMatch(viewer, target)+"/unmatch", nil).RequireStatus(http.StatusNoContent)
	},
}

func TestHiddenProfileIsNeitherListedNorReadable(t *testing.T) {
	t.Parallel()
	for name, hide := range hidingActions {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			viewer, target := server.NewStartup(), server.NewInvestor()
			target.Swipe(viewer, domain.SwipeDecisionLike).RequireStatus(http.StatusOK)

			hide(server, viewer, target)

			assert.Empty(t, viewer.ListSuggestedIDs())
			assert.Equal(t, domain.InboundLikePage{Suggestions: []domain.Suggestion{}}, listInboundLikes(viewer))
			readProfile(viewer, target).RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
		})
	}
}

func TestLiftingASuspensionListsTheProfileAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()
	server.Exec("UPDATE accounts SET suspended_at = now() WHERE id = $1", investor.ID)

	server.Exec("UPDATE accounts SET suspended_at = NULL WHERE id = $1", investor.ID)

	assert.Equal(t, []uuid.UUID{investor.ID}, startup.ListSuggestedIDs())
}

func TestOtherSideReadsALiveProfileAsItsSuggestion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()
	expected := startup.ListSuggestions()[0]
	startup.Swipe(investor, domain.SwipeDecisionPass).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apitest.Decode[domain.Suggestion](readProfile(startup, investor), http.StatusOK))
}

func TestOwnSideCannotReadAProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	corporate := server.NewInvestor(func(input *domain.ProfileInput) { input.Kind = domain.ProfileKindCorporate })

	readProfile(server.NewInvestor(), corporate).RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
}

func TestAccountWithoutAProfileReadsNoProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.NewAccount()

	for _, target := range []*apitest.Member{server.NewInvestor(), account} {
		readProfile(account, target).RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
	}
}

func TestMatchPartnerReadsAPausedProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()
	server.NewMatch(startup, investor)
	investor.EditProfile(setPausedStatus)

	suggestion := apitest.Decode[domain.Suggestion](readProfile(startup, investor), http.StatusOK)

	assert.Equal(t, domain.ProfileStatusPaused, suggestion.Profile.Status)
}

func TestOwnerReadsADraftWithoutScore(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).NewStartup(func(input *domain.ProfileInput) { input.Status = domain.ProfileStatusDraft })

	suggestion := apitest.Decode[domain.Suggestion](readProfile(owner, owner), http.StatusOK)

	assert.Equal(t, owner.ID, suggestion.Profile.ID)
	assert.Zero(t, suggestion.ScoreBreakdown)
}

func TestInboundLikesIgnoreTheFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()
	investor.Swipe(startup, domain.SwipeDecisionLike).RequireStatus(http.StatusOK)
	startup.SetFilter(domain.FilterInput{Keyword: new("aerospace")})

	page := listInboundLikes(startup)

	assert.Equal(t, []uuid.UUID{investor.ID}, apitest.ListProfileIDs(page.Suggestions))
	assert.Equal(t, 1, page.TotalCount)
}

func TestAnsweredLikeLeavesTheInboundLikes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup := server.NewStartup()
	for _, answer := range []domain.SwipeDecision{domain.SwipeDecisionLike, domain.SwipeDecisionPass} {
		investor := server.NewInvestor()
		investor.Swipe(startup, domain.SwipeDecisionLike).RequireStatus(http.StatusOK)

		startup.Swipe(investor, answer).RequireStatus(http.StatusOK)

		assert.Empty(t, listInboundLikes(startup).Suggestions, "after a %s", answer)
	}
}

func readProfile(viewer, target *apitest.Member) *apitest.Response {
	return viewer.Get("/profiles/" + target.ID.String())
}

func listInboundLikes(member *apitest.Member) domain.InboundLikePage {
	return apitest.Decode[domain.InboundLikePage](member.Get("/likes"), http.StatusOK)
}
