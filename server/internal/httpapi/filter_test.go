package httpapi_test

import (
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

var emptyFilter = domain.Filter{Industries: []domain.Industry{}, Stages: []domain.Stage{}, CountryCodes: []string{}}

func TestFilterIsEmptyByDefault(t *testing.T) {
	t.Parallel()

	assert.Equal(t, emptyFilter, getStoredFilter(apitest.NewServer(t).NewAccount()))
}

func TestFilterIsStoredNormalized(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.NewStartup()
	community := server.NewCommunity("Alpha Batch", "ALPHA1", member)
	expected := domain.Filter{
		Industries: []domain.Industry{domain.IndustryClimate}, Stages: []domain.Stage{domain.StageSeed},
		RadiusKm: new(domain.RadiusKm(50)), AmountMinEur: new(int64(0)), AmountMaxEur: new(int64(domain.AmountMaxEur)),
		CooperationModel: new(domain.CooperationModelPilot), CommunityID: &community.ID,
		CountryCodes: []string{"DE", "AT"}, Keyword: new("heat pumps"),
	}
	input := expected
	input.Industries = []domain.Industry{domain.IndustryClimate, domain.IndustryClimate}
	input.CountryCodes, input.Keyword = []string{"de", " at", "DE"}, new(" heat pumps ")

	assert.Equal(t, expected, apitest.Decode[domain.Filter](member.Put("/filters", input), http.StatusOK))
	assert.Equal(t, expected, getStoredFilter(member))
}

func TestOmittedFilterFieldsAreCleared(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewStartup()
	member.SetFilter(domain.FilterInput{Keyword: new("solar"), Stages: &[]domain.Stage{domain.StageIdea}})

	member.Put("/filters", struct{}{}).RequireStatus(http.StatusOK)

	assert.Equal(t, emptyFilter, getStoredFilter(member))
}

func TestInvalidFilterNamesTheField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.NewStartup()
	foreignCommunity := server.NewCommunity("Alpha Batch", "ALPHA1")

	for _, example := range []struct {
		input    domain.FilterInput
		expected domain.FieldErrors
	}{
		{domain.FilterInput{RadiusKm: new(domain.RadiusKm(51))}, domain.FieldErrors{"radiusKm": "invalid"}},
		{domain.FilterInput{AmountMinEur: new(int64(-1))}, domain.FieldErrors{"amountMinEur": "out_of_range"}},
		{domain.FilterInput{AmountMaxEur: new(int64(domain.AmountMaxEur + 1))}, domain.FieldErrors{"amountMaxEur": "out_of_range"}},
		{domain.FilterInput{AmountMinEur: new(int64(2)), AmountMaxEur: new(int64(1))}, domain.FieldErrors{"amountMaxEur": "below_minimum"}},
		{domain.FilterInput{CommunityID: &foreignCommunity.ID}, domain.FieldErrors{"communityId": "invalid"}},
		{domain.FilterInput{CountryCodes: &[]string{"DE", "DEU"}}, domain.FieldErrors{"countryCodes.1": "invalid"}},
		{domain.FilterInput{CountryCodes: new(slices.Repeat([]string{"DE"}, 31))}, domain.FieldErrors{"countryCodes": "too_many"}},
		{domain.FilterInput{Keyword: new(strings.Repeat("a", 101))}, domain.FieldErrors{"keyword": "too_long"}},
	} {
		member.Put("/filters", example.input).RequireFields(example.expected)
	}
}

func TestLeavingACommunityClearsOnlyItsFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.NewStartup()
	community := server.NewCommunity("Alpha Batch", "ALPHA1", member)
	expected := member.SetFilter(domain.FilterInput{CommunityID: &community.ID, Keyword: new("solar")})
	expected.CommunityID = nil

	member.Delete("/communities/" + community.ID.String() + "/membership").RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, getStoredFilter(member))
}

func TestAmountFilterHasInclusiveBounds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	// The startup seeks 1,500,000, and the ticket range is 500,000 to 2,000,000.
	startup, investor := server.NewStartup(), server.NewInvestor()

	for _, example := range []struct {
		viewer         *apitest.Member
		minEur, maxEur int64
		expectedCount  int
	}{
		{investor, 1_500_000, 1_500_000, 1},
		{investor, 0, 1_499_999, 0},
		{investor, 1_500_001, 9_000_000, 0},
		{startup, 0, 500_000, 1},
		{startup, 0, 499_999, 0},
		{startup, 2_000_000, 9_000_000, 1},
		{startup, 2_000_001, 9_000_000, 0},
	} {
		example.viewer.SetFilter(domain.FilterInput{AmountMinEur: &example.minEur, AmountMaxEur: &example.maxEur})

		assert.Len(t, example.viewer.ListSuggestions(), example.expectedCount, "from %d to %d", example.minEur, example.maxEur)
	}
}

func TestRadiusFilterEndsWithinAMeterOfTheRadius(t *testing.T) {
	t.Parallel()
	const degreesPerKm = 180 / math.Pi / 6371
	for name, example := range map[string]struct {
		lat, lng float64
		// move returns the coordinates at an angular distance from lat and lng.
		move func(degrees float64) (lat, lng float64)
	}{
		"northwards":                        {52, 13, func(degrees float64) (float64, float64) { return 52 + degrees, 13 }},
		"eastwards":                         {0, 13, func(degrees float64) (float64, float64) { return 0, 13 + degrees }},
		"eastwards across the antimeridian": {0, 179.9, func(degrees float64) (float64, float64) { return 0, -180.1 + degrees }},
		"westwards across the antimeridian": {0, -179.9, func(degrees float64) (float64, float64) { return 0, 180.1 - degrees }},
		"across the north pole":             {89.9, 10, func(degrees float64) (float64, float64) { return 90.1 - degrees, -170 }},
		"from the south pole":               {-90, 0, func(degrees float64) (float64, float64) { return -90 + degrees, 123 }},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			viewer := server.NewStartup(setCoordinates(example.lat, example.lng))
			inside := server.NewInvestor(setCoordinates(example.move(49.999 * degreesPerKm)))
			server.NewInvestor(setCoordinates(example.move(50.001 * degreesPerKm)))

			viewer.SetFilter(domain.FilterInput{RadiusKm: new(domain.RadiusKm(50))})

			assert.Equal(t, []uuid.UUID{inside.ID}, viewer.ListSuggestedIDs())
		})
	}
}

func TestRadiusFilterExcludesCandidatesWithoutLocation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.NewStartup()
	server.NewInvestor(clearLocation)

	viewer.SetFilter(domain.FilterInput{RadiusKm: new(domain.RadiusKm(250))})

	assert.Empty(t, viewer.ListSuggestedIDs())
}

func TestRadiusFilterIsIgnoredForAViewerWithoutLocation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer, investor := server.NewStartup(clearLocation), server.NewInvestor()

	viewer.SetFilter(domain.FilterInput{RadiusKm: new(domain.RadiusKm(10))})

	assert.Equal(t, []uuid.UUID{investor.ID}, viewer.ListSuggestedIDs())
}

func TestGeneralistPassesEveryIndustryFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.NewStartup()
	server.NewInvestor()
	generalist := server.NewInvestor(func(input *domain.ProfileInput) { input.Investor.IsOpenToAllIndustries = new(true) })

	viewer.SetFilter(domain.FilterInput{Industries: &[]domain.Industry{domain.IndustryWeb3}})

	assert.Equal(t, []uuid.UUID{generalist.ID}, viewer.ListSuggestedIDs())
}

func TestKeywordMatchesWordPrefixesIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := server.NewStartup()
	server.NewInvestor(func(input *domain.ProfileInput) {
		input.Name, input.Tagline = "Łódź Ventures", "B2B/SaaS from Zürich"
		input.Investor.Thesis, input.Investor.Portfolio = new("Großspeicher und Wa\u0308rmepumpen"), "ampline.io, O'Neill"
	})

	for keyword, expectedCount := range map[string]int{
		"lodz": 1, "ZÜR": 1, "saas": 1, "grossspeicher": 1, "wärme": 1, "ampline.io": 1, "O’Neill": 1, "zurich  LODZ": 1,
		"🚀": 1, `') & !:* \`: 1, "IO": 1, "zü": 0, "urich": 0, "zurich berlin": 0, "zurich | berlin": 0,
	} {
		viewer.SetFilter(domain.FilterInput{Keyword: &keyword})

		assert.Len(t, viewer.ListSuggestions(), expectedCount, "keyword %q", keyword)
	}
}

func getStoredFilter(member *apitest.Member) domain.Filter {
	return apitest.Decode[domain.Filter](member.Get("/filters"), http.StatusOK)
}

func clearLocation(input *domain.ProfileInput) {
	input.City, input.CountryCode, input.Lat, input.Lng = nil, nil, nil, nil
}
