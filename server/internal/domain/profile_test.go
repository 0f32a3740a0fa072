package domain_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/domain"
)

type profileInput = domain.ProfileInput

func buildStartupInput() profileInput {
	return profileInput{
		Kind: domain.ProfileKindStartup, Status: domain.ProfileStatusLive, Name: "Voltaic",
		City: new("Berlin"), Lat: new(52.52), Lng: new(13.405),
		Industries: []domain.Industry{domain.IndustryClimate},
		LogoURL:    new("logo"), PhotoUrls: []string{"photo"},
		Startup: &domain.StartupDetails{Stage: domain.StageSeed, Founders: []domain.Founder{{Name: "Ada", Role: "CEO"}}},
	}
}

func makeInvestor(in *profileInput) *domain.InvestorDetails {
	in.Kind, in.Startup = domain.ProfileKindInvestor, nil
	in.Investor = &domain.InvestorDetails{Stages: []domain.Stage{domain.StageSeed}, TicketMaxEur: domain.AmountMaxEur}
	return in.Investor
}

func cleanChangedInput(change func(*profileInput)) domain.FieldErrors {
	input := buildStartupInput()
	change(&input)
	return input.Clean()
}

func TestProfileTextLimitsCountCodePointsAfterTrimming(t *testing.T) {
	for path, field := range map[string]struct {
		maxLength int
		set       func(*profileInput, string)
	}{
		"name":                    {60, func(in *profileInput, text string) { in.Name = text }},
		"tagline":                 {90, func(in *profileInput, text string) { in.Tagline = text }},
		"city":                    {100, func(in *profileInput, text string) { in.City = &text }},
		"startup.businessModel":   {1000, func(in *profileInput, text string) { in.Startup.BusinessModel = text }},
		"startup.founders.0.name": {60, func(in *profileInput, text string) { in.Startup.Founders[0].Name = text }},
		"startup.founders.0.role": {60, func(in *profileInput, text string) { in.Startup.Founders[0].Role = text }},
		"startup.founders.0.bio":  {300, func(in *profileInput, text string) { in.Startup.Founders[0].Bio = text }},
		"investor.portfolio":      {1000, func(in *profileInput, text string) { makeInvestor(in).Portfolio = text }},
		"investor.thesis":         {1000, func(in *profileInput, text string) { makeInvestor(in).Thesis = &text }},
	} {
		cleanWithLength := func(length int) domain.FieldErrors {
			return cleanChangedInput(func(in *profileInput) { field.set(in, " "+strings.Repeat("🚀", length)+"\n") })
		}
		assert.Empty(t, cleanWithLength(field.maxLength), path)
		assert.Equal(t, domain.FieldErrors{path: "too_long"}, cleanWithLength(field.maxLength+1))
	}
}

func TestProfileRuleViolations(t *testing.T) {
	for _, scenario := range []struct {
		path   string
		code   domain.FieldErrorCode
		change func(*profileInput)
	}{
		{"status", "invalid", func(in *profileInput) { in.Status = domain.ProfileStatusDeleted }},
		{"name", "required", func(in *profileInput) { in.Name = "\uFEFF " }},
		{"name", "too_short", func(in *profileInput) { in.Name = " V " }},
		{"name", "invalid_character", func(in *profileInput) { in.Name = "Volt\x00aic" }},
		{"industries", "too_few", func(in *profileInput) { in.Industries = nil }},
		{"industries", "too_many", func(in *profileInput) { in.Industries = []domain.Industry{"climate", "energy", "health", "web3"} }},
		{"city", "required", func(in *profileInput) { in.City = new(" ") }},
		{"lat", "required", func(in *profileInput) { in.Lat = nil }},
		{"lat", "out_of_range", func(in *profileInput) { in.Lat = new(-90.01) }},
		{"lng", "out_of_range", func(in *profileInput) { in.Lng = new(180.01) }},
		{"countryCode", "invalid", func(in *profileInput) { in.CountryCode = new("DEU") }},
		{"countryCode", "invalid", func(in *profileInput) { in.CountryCode = new("ZZ") }},
		{"logoUrl", "required", func(in *profileInput) { in.LogoURL = nil }},
		{"logoUrl", "required", func(in *profileInput) { in.Status, in.LogoURL = domain.ProfileStatusPaused, new("") }},
		{"photoUrls", "too_few", func(in *profileInput) { in.PhotoUrls = nil }},
		{"photoUrls", "too_many", func(in *profileInput) { in.PhotoUrls = make([]string, 7) }},
		{"startup", "required", func(in *profileInput) { in.Startup = nil }},
		{"startup", "invalid", func(in *profileInput) { makeInvestor(in); in.Startup = buildStartupInput().Startup }},
		{"startup.fundingSoughtEur", "out_of_range", func(in *profileInput) { in.Startup.FundingSoughtEur = -1 }},
		{"startup.fundingSoughtEur", "out_of_range", func(in *profileInput) { in.Startup.FundingSoughtEur = 1_000_000_001 }},
		{"startup.founders", "too_few", func(in *profileInput) { in.Startup.Founders = nil }},
		{"startup.founders", "too_many", func(in *profileInput) { in.Startup.Founders = slices.Repeat(in.Startup.Founders, 7) }},
		{"investor", "required", func(in *profileInput) { in.Kind, in.Startup = domain.ProfileKindCorporate, nil }},
		{"investor.stages", "too_few", func(in *profileInput) { makeInvestor(in).Stages = nil }},
		{"investor.ticketMinEur", "out_of_range", func(in *profileInput) { makeInvestor(in).TicketMinEur = -1 }},
		{"investor.ticketMaxEur", "out_of_range", func(in *profileInput) { makeInvestor(in).TicketMaxEur++ }},
		{"investor.ticketMaxEur", "below_minimum", func(in *profileInput) { makeInvestor(in).TicketMaxEur = 1; in.Investor.TicketMinEur = 2 }},
	} {
		assert.Equal(t, domain.FieldErrors{scenario.path: scenario.code}, cleanChangedInput(scenario.change))
	}
}

func TestProfileAcceptsBoundaryValues(t *testing.T) {
	for name, change := range map[string]func(*profileInput){
		"draft without images":  func(in *profileInput) { in.Status, in.LogoURL, in.PhotoUrls = domain.ProfileStatusDraft, nil, nil },
		"six photos":            func(in *profileInput) { in.PhotoUrls = make([]string, 6) },
		"six founders":          func(in *profileInput) { in.Startup.Founders = slices.Repeat(in.Startup.Founders, 6) },
		"no location":           func(in *profileInput) { in.City, in.Lat, in.Lng = nil, nil, nil },
		"pole and antimeridian": func(in *profileInput) { in.Lat, in.Lng = new(90.0), new(-180.0) },
		"Kosovo":                func(in *profileInput) { in.CountryCode = new("XK") },
		"equal ticket bounds":   func(in *profileInput) { makeInvestor(in).TicketMinEur = domain.AmountMaxEur },
	} {
		assert.Empty(t, cleanChangedInput(change), name)
	}
}

func TestProfileInputIsNormalized(t *testing.T) {
	input := buildStartupInput()
	input.Name, input.CountryCode, input.Website = " Voltaic\nLabs ", new(" de"), new(" ")
	input.Industries = []domain.Industry{"energy", "climate", "energy", "climate"}

	assert.Empty(t, input.Clean())

	assert.Equal(t, "Voltaic Labs", input.Name)
	assert.Equal(t, new("DE"), input.CountryCode)
	assert.Nil(t, input.Website)
	assert.Equal(t, []domain.Industry{"energy", "climate"}, input.Industries)
}

func TestCountryAliasIsResolved(t *testing.T) {
	input := buildStartupInput()
	input.CountryCode = new("uk")

	assert.Empty(t, input.Clean())
	assert.Equal(t, new("GB"), input.CountryCode)
}

func TestRemovingLocationRemovesCountry(t *testing.T) {
	input := buildStartupInput()
	input.City, input.Lat, input.Lng, input.CountryCode = nil, nil, nil, new("DE")

	assert.Empty(t, input.Clean())
	assert.Nil(t, input.CountryCode)
}
