package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/token"
)

// Password is the password of every Member.
const Password = "correct horse battery"

// passwordHash is the bcrypt hash of Password at the minimum cost.
var passwordHash, _ = bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)

// Member is an account with a session, and a client that acts for it.
type Member struct {
	*Client
	ID        uuid.UUID
	SessionID uuid.UUID
	Email     string
	// ImageURL names an own image that has a row but no files.
	ImageURL string
	// Profile is the input that created the profile, if there is one.
	Profile domain.ProfileInput
}

// NewAccount creates a member without a profile.
func (s *Server) NewAccount() *Member {
	s.t.Helper()
	imageID := uuid.New()
	member := &Member{ID: uuid.New(), SessionID: uuid.New(), ImageURL: domain.BuildMediaURL(imageID)}
	member.Email = member.ID.String() + "@example.com"
	s.Exec(`
		WITH account AS (
			INSERT INTO accounts (id, email, password_hash, created_at) VALUES ($1, $2, $3, $4)
		), session AS (
			INSERT INTO sessions (id, account_id, created_at, expires_at) VALUES ($5, $1, $4, $4 + interval '10 years')
		)
		INSERT INTO media (id, owner_id, content_type, created_at) VALUES ($6, $1, 'image/jpeg', $4)`,
		member.ID, member.Email, string(passwordHash), s.Clock.Now(), member.SessionID, imageID)
	return member.On(s)
}

// On returns the same member with a client of server.
func (m *Member) On(server *Server) *Member {
	member := *m
	member.Client = &Client{Header: http.Header{}, server: server, getAccessToken: member.AccessToken}
	return &member
}

// AccessToken returns a token that is issued at the current time of the clock.
func (m *Member) AccessToken() string {
	settings := m.server.Config
	accessToken, err := token.NewSigner(settings.JWTSecret).Sign(token.Access, domain.Principal{
		UserID: m.ID, SessionID: m.SessionID, ExpiresAt: m.server.Clock.Now().Add(settings.AccessTokenLifetime),
	})
	assert.NoError(m.server.t, err)
	return accessToken
}

// NewStartup creates a member with a live startup profile, changed by each of options.
func (s *Server) NewStartup(options ...func(*domain.ProfileInput)) *Member {
	s.t.Helper()
	member := s.NewAccount()
	return member.createProfile(member.BuildStartupInput(), options)
}

// NewInvestor creates a member with a live investor profile, changed by each of options.
func (s *Server) NewInvestor(options ...func(*domain.ProfileInput)) *Member {
	s.t.Helper()
	member := s.NewAccount()
	return member.createProfile(member.BuildInvestorInput(), options)
}

// BuildStartupInput returns a valid profile. With BuildInvestorInput it scores 75.
func (m *Member) BuildStartupInput() domain.ProfileInput {
	input := m.buildInput(domain.ProfileKindStartup, "Voltaic", "Batteries for apartment blocks")
	input.Industries = []domain.Industry{domain.IndustryClimate, domain.IndustryEnergy, domain.IndustryAiData}
	input.CooperationModels = []domain.CooperationModel{domain.CooperationModelEquity, domain.CooperationModelPilot}
	input.Startup = &domain.StartupDetails{
		Stage:            domain.StageSeed,
		FundingSoughtEur: 1_500_000,
		BusinessModel:    "Monthly subscription per building",
		Founders:         []domain.Founder{{Name: "Mara Lindqvist", Role: "Chief executive", Bio: "Planned power grids"}},
	}
	return input
}

// BuildInvestorInput returns a valid profile.
func (m *Member) BuildInvestorInput() domain.ProfileInput {
	input := m.buildInput(domain.ProfileKindInvestor, "Northlight Capital", "Early money for hard problems")
	input.Industries = []domain.Industry{domain.IndustryClimate, domain.IndustryEnergy, domain.IndustryMobility}
	input.CooperationModels = []domain.CooperationModel{domain.CooperationModelEquity}
	input.Investor = &domain.InvestorDetails{
		Stages:       []domain.Stage{domain.StagePreSeed, domain.StageSeed},
		TicketMinEur: 500_000,
		TicketMaxEur: 2_000_000,
		Portfolio:    "Heatwise, Ampline",
	}
	return input
}

func (m *Member) buildInput(kind domain.ProfileKind, name, tagline string) domain.ProfileInput {
	return domain.ProfileInput{
		Kind: kind, Status: domain.ProfileStatusLive, Name: name, Tagline: tagline,
		City: new("Berlin"), CountryCode: new("DE"), Lat: new(52.52), Lng: new(13.405),
		LogoURL: new(m.ImageURL), PhotoUrls: []string{m.ImageURL},
	}
}

func (m *Member) createProfile(input domain.ProfileInput, options []func(*domain.ProfileInput)) *Member {
	t := m.server.t
	t.Helper()
	for _, change := range options {
		change(&input)
	}
	_, err := m.server.App.Service.PutProfile(t.Context(), m.ID, input)
	require.NoError(t, err)
	m.Profile = input
	return m
}

// Swipe sends POST /swipes.
func (m *Member) Swipe(target *Member, decision domain.SwipeDecision) *Response {
	return m.Post("/swipes", domain.SwipeInput{ToID: target.ID, Decision: decision})
}

// NewMatch makes two members like each other, and returns the id of their match.
func (s *Server) NewMatch(first, second *Member) string {
	s.t.Helper()
	first.Swipe(second, domain.SwipeDecisionLike).RequireStatus(http.StatusOK)
	result := Decode[domain.SwipeResult](second.Swipe(first, domain.SwipeDecisionLike), http.StatusOK)
	require.NotNil(s.t, result.Match)
	return result.Match.ID
}

// NewCommunity creates a community as an operator does, and adds members to it.
func (s *Server) NewCommunity(name, code string, members ...*Member) domain.Community {
	s.t.Helper()
	community := domain.Community{ID: uuid.New(), Name: name}
	s.Exec("INSERT INTO communities (id, name, code) VALUES ($1, $2, $3)", community.ID, name, code)
	for _, member := range members {
		s.Exec("INSERT INTO memberships (profile_id, community_id) VALUES ($1, $2)", member.ID, community.ID)
	}
	return community
}
