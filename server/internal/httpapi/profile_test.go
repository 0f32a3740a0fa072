package httpapi_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func saveProfile(member *apitest.Member, input domain.ProfileInput) domain.OwnProfile {
	return apitest.Decode[domain.OwnProfile](member.Put("/profile", input), http.StatusOK)
}

func saveStatus(member *apitest.Member, status domain.ProfileStatus) domain.OwnProfile {
	input := member.Profile
	input.Status = status
	return saveProfile(member, input)
}

func asDraft(input *domain.ProfileInput) { input.Status = domain.ProfileStatusDraft }

func TestGetProfileIsNotFoundWithoutOne(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewAccount().Get("/profile").RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
}

func TestStartupProfileIsStoredAsSent(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()
	input := member.BuildStartupInput()
	input.Name = `Robert'); DROP TABLE profiles; <b>`
	input.Website = new("https://voltaic.example/about")
	input.PhotoUrls = []string{member.UploadImage().URL, member.ImageURL}
	input.Startup.Founders = append(input.Startup.Founders, domain.Founder{Name: "Ada", Role: "CTO"})

	saveProfile(member, input)

	assert.Equal(t, input, apitest.Decode[domain.ProfileInput](member.Get("/profile"), http.StatusOK))
}

func TestCorporateProfileIsStoredAsSent(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()
	input := member.BuildInvestorInput()
	input.Kind, input.CooperationModels = domain.ProfileKindCorporate, []domain.CooperationModel{}
	input.City, input.CountryCode, input.Lat, input.Lng = nil, nil, nil, nil
	input.Investor.TicketMinEur, input.Investor.TicketMaxEur = 0, 0
	input.Investor.Thesis, input.Investor.IsOpenToAllIndustries = new("Pilots first.\nEquity never."), new(true)

	saveProfile(member, input)

	assert.Equal(t, input, apitest.Decode[domain.ProfileInput](member.Get("/profile"), http.StatusOK))
}

func TestInvestorResponseHoldsOmittedOptionalFields(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()

	details := saveProfile(member, member.BuildInvestorInput()).Investor

	assert.Equal(t, new(""), details.Thesis)
	assert.Equal(t, new(false), details.IsOpenToAllIndustries)
}

func TestPutProfileListsInputAndStoredStateErrorsTogether(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	input := member.BuildInvestorInput()
	input.Name = "x"
	input.Investor.TicketMinEur, input.Investor.TicketMaxEur = 500_000, 100_000
	input.LogoURL = new(s.NewAccount().ImageURL)
	input.PhotoUrls = []string{member.ImageURL, "https://images.example/photo.jpg"}

	member.Put("/profile", input).RequireFields(domain.FieldErrors{
		"kind":                  "immutable",
		"name":                  "too_short",
		"investor.ticketMaxEur": "below_minimum",
		"logoUrl":               "unknown_media",
		"photoUrls.1":           "unknown_media",
	})
}

func TestPutProfileListsSchemaAndRuleErrorsTogether(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()

	member.Put("/profile", json.RawMessage(`{
		"kind": "startup", "status": "draft", "name": "x", "tagline": null,
		"industries": ["climate", "alchemy"], "photoUrls": [],
		"startup": {
			"stage": "ipo", "fundingSoughtEur": "a lot", "businessModel": "",
			"founders": [{"name": "Ada", "role": "CEO", "bio": ""}, {"role": " ", "bio": 7}]
		}
	}`)).RequireFields(domain.FieldErrors{
		"name":                     "too_short",
		"tagline":                  "required",
		"industries.1":             "invalid",
		"cooperationModels":        "required",
		"startup.stage":            "invalid",
		"startup.fundingSoughtEur": "invalid",
		"startup.founders.1.name":  "required",
		"startup.founders.1.role":  "required",
		"startup.founders.1.bio":   "invalid",
	})
}

func TestDraftCanChangeKind(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewStartup(asDraft)

	profile := saveProfile(member, member.BuildInvestorInput())

	assert.Equal(t, domain.ProfileKindInvestor, profile.Kind)
	assert.Nil(t, profile.Startup)
}

func TestKindStaysFixedAfterReturnToDraft(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewStartup()
	saveStatus(member, domain.ProfileStatusDraft)

	member.Put("/profile", member.BuildInvestorInput()).RequireFields(domain.FieldErrors{"kind": "immutable"})
}

func TestCreatedAtIsMomentOfFirstGoingLive(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup(asDraft)
	s.Clock.Advance(time.Hour)
	liveAt := s.Clock.Now()
	saveStatus(member, domain.ProfileStatusLive)
	s.Clock.Advance(time.Hour)
	saveStatus(member, domain.ProfileStatusPaused)

	profile := saveStatus(member, domain.ProfileStatusLive)

	assert.Equal(t, liveAt.UnixMilli(), profile.CreatedAt)
	assert.Equal(t, s.Clock.Now().UnixMilli(), profile.UpdatedAt)
}

func TestVerifiedDomainFollowsVerificationAndWebsite(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	saveWebsite := func(website string) *string {
		input := member.Profile
		input.Website = &website
		return saveProfile(member, input).VerifiedDomain
	}
	s.Exec("UPDATE accounts SET email = 'ada@voltaic.io' WHERE id = $1", member.ID)
	require.Nil(t, saveWebsite("www.voltaic.io"))

	s.Exec("UPDATE accounts SET email_verified_at = now() WHERE id = $1", member.ID)

	assert.Equal(t, new("voltaic.io"), saveWebsite("www.voltaic.io"))
	assert.Nil(t, saveWebsite("example.org"))
}
