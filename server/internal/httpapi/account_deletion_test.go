package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func deleteAccount(member *apitest.Member) {
	member.Delete("/account").RequireStatus(http.StatusNoContent)
}

// markPersonalData starts every text of a profile with "Secret", and sets distinctive numbers.
func markPersonalData(input *domain.ProfileInput) {
	input.Name, input.Tagline, input.Website = "Secret name", "Secret tagline", new("secret.example")
	input.City, input.Lat, input.Lng = new("Secret city"), new(47.123456), new(8.654321)
	if input.Startup != nil {
		input.Startup.BusinessModel = "Secret model"
		input.Startup.Founders = []domain.Founder{{Name: "Secret founder", Role: "Secret role", Bio: "Secret bio"}}
	} else {
		input.Investor.Portfolio, input.Investor.Thesis = "Secret portfolio", new("Secret thesis")
	}
}

func TestDeletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	startup, investor := s.NewStartup(markPersonalData), s.NewInvestor(markPersonalData)
	s.NewMatch(startup, s.NewInvestor())
	s.NewMatch(investor, s.NewStartup())
	community := s.NewCommunity("Alpha Batch", "ALPHA1", startup, investor)
	personalData := []string{"secret", "47.123456", "8.654321", startup.Email, investor.Email}
	for _, member := range []*apitest.Member{startup, investor} {
		member.Put("/filters", domain.FilterInput{Keyword: new("secret keyword"), CommunityID: &community.ID}).RequireStatus(http.StatusOK)
		putPushToken(member.Client, "secret token of "+member.Email).RequireStatus(http.StatusNoContent)
	}
	for _, text := range personalData {
		require.NotEmpty(t, s.FindTablesContaining(text), text)
	}

	deleteAccount(startup)
	deleteAccount(investor)

	for _, text := range personalData {
		assert.Empty(t, s.FindTablesContaining(text), text)
	}
}

func TestDeletionKeepsIDOnlyInAccountProfileAndMatches(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	s.NewMatch(startup, investor)
	sendPass(startup, s.NewInvestor())
	sendLike(s.NewInvestor(), startup)
	s.NewCommunity("Alpha Batch", "ALPHA1", startup)
	guessWrongCodes(startup, 1)
	startup.Put("/filters", domain.FilterInput{Keyword: new("battery")}).RequireStatus(http.StatusOK)

	deleteAccount(startup)

	assert.ElementsMatch(t, []string{"accounts", "profiles", "matches", "match_members"}, s.FindTablesContaining(startup.ID.String()))
}

func TestDeletionRemovesOnlyOwnFiles(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	logo := startup.UploadImage()
	startup.UploadImage()
	startup.Profile.LogoURL = &logo.URL
	saveProfile(startup, startup.Profile)
	otherImage := investor.UploadImage()

	deleteAccount(startup)
	s.Anonymous().Get(logo.URL).RequireStatus(http.StatusNotFound)
	s.StartJobs()
	s.WaitForJobs()

	paths := s.ListMediaFiles()
	assert.Len(t, paths, 3)
	assert.Equal(t, 3, strings.Count(strings.Join(paths, " "), otherImage.ID.String()))
}

func TestDeletionEndsEverySession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	other := member.LogIn()

	deleteAccount(member)

	member.Get("/account").RequireStatus(http.StatusUnauthorized)
	requireSessionEnded(s, other)
	logIn(s, member.Email, apitest.Password).RequireError(http.StatusUnauthorized, domain.ErrorCodeInvalidCredentials)
}

func TestEmailOfDeletedAccountCanSignUpAgain(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	deleteAccount(member)

	session := apitest.Decode[domain.Session](signUp(s, member.Email, apitest.Password), http.StatusCreated)

	assert.NotEqual(t, member.ID, session.UserID)
}

func TestPartnerKeepsChatWithDeletedAccount(t *testing.T) {
	t.Parallel()
	s, startup, investor := newPair(t)
	matchID := s.NewMatch(startup, investor)
	startup.OpenSocket().SendMessage(matchID, "Hello")

	deleteAccount(startup)

	match := apitest.Decode[domain.Match](investor.Get("/matches/"+matchID), http.StatusOK)
	assert.Equal(t, domain.MatchPartner{ID: startup.ID, Kind: domain.ProfileKindStartup, Status: domain.ProfileStatusDeleted}, match.Partner)
	assert.Equal(t, "Hello", match.LastMessage.Text)
}

func TestWritesRacingDeletionLeaveNothingBehind(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	s.NewCommunity("Alpha Batch", "ALPHA1")
	for range 20 {
		startup, investor := s.NewStartup(markPersonalData), s.NewInvestor()

		responses := apitest.SendConcurrently(
			func() *apitest.Response { return startup.Swipe(investor, domain.SwipeDecisionPass) },
			func() *apitest.Response { return investor.Swipe(startup, domain.SwipeDecisionLike) },
			func() *apitest.Response { return startup.Delete("/account") },
			func() *apitest.Response { return startup.Put("/profile", startup.Profile) },
			func() *apitest.Response { return startup.Put("/filters", domain.FilterInput{Keyword: new("secret")}) },
			func() *apitest.Response { return startup.Upload(apitest.EncodeJPEG(16, 16)) },
			func() *apitest.Response { return joinWithCode(startup, "ALPHA1") },
			func() *apitest.Response { return logIn(s, startup.Email, apitest.Password) },
		)

		responses[2].RequireStatus(http.StatusNoContent)
		for _, response := range responses {
			assert.Less(t, response.Status, http.StatusInternalServerError)
		}
		assert.ElementsMatch(t, []string{"accounts", "profiles"}, s.FindTablesContaining(startup.ID.String()))
	}
	s.StartJobs()
	s.WaitForJobs()
	assert.Empty(t, s.FindTablesContaining("secret"))
	assert.Empty(t, s.ListMediaFiles())
}

func TestPartnersDeleteTheirAccountsSimultaneously(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	var requests []func() *apitest.Response
	startups, investors := []*apitest.Member{s.NewStartup(), s.NewStartup()}, []*apitest.Member{s.NewInvestor(), s.NewInvestor()}
	for _, startup := range startups {
		for _, investor := range investors {
			s.NewMatch(startup, investor)
		}
	}
	for _, member := range append(startups, investors...) {
		requests = append(requests, func() *apitest.Response { return member.Delete("/account") })
	}

	responses := apitest.SendConcurrently(requests...)

	assert.Equal(t, map[int]int{http.StatusNoContent: 4}, apitest.CountStatuses(responses))
}
