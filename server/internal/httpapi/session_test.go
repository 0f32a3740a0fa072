package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func refresh(s *apitest.Server, refreshToken string) *apitest.Response {
	return s.Anonymous().Post("/auth/refresh", domain.RefreshTokenInput{RefreshToken: refreshToken})
}

func rotateTokens(s *apitest.Server, session domain.Session) domain.Session {
	return apitest.Decode[domain.Session](refresh(s, session.RefreshToken), http.StatusOK)
}

func logOut(s *apitest.Server, session domain.Session) {
	s.Anonymous().Post("/auth/logout", domain.RefreshTokenInput{RefreshToken: session.RefreshToken}).
		RequireStatus(http.StatusNoContent)
}

func requireSessionEnded(s *apitest.Server, session domain.Session) {
	s.WithToken(session.AccessToken).Get("/account").RequireError(http.StatusUnauthorized, domain.ErrorCodeUnauthorized)
	refresh(s, session.RefreshToken).RequireError(http.StatusUnauthorized, domain.ErrorCodeUnauthorized)
}

func TestAccessTokenExpiresAfterItsLifetime(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	client := s.WithToken(s.NewAccount().LogIn().AccessToken)

	s.Clock.Advance(15*time.Minute - time.Second)
	client.Get("/account").RequireStatus(http.StatusOK)
	s.Clock.Advance(time.Second)
	client.Get("/account").RequireStatus(http.StatusUnauthorized)
}

func TestTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	session := s.NewAccount().LogIn()

	requireSessionEnded(s, domain.Session{AccessToken: session.RefreshToken, RefreshToken: session.AccessToken})
}

func TestRefreshSucceedsAgainAfterLostResponse(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	session := s.NewAccount().LogIn()
	rotateTokens(s, session)
	s.Clock.Advance(5 * time.Hour)

	successor := rotateTokens(s, session)

	s.WithToken(successor.AccessToken).Get("/account").RequireStatus(http.StatusOK)
	rotateTokens(s, successor)
}

func TestConcurrentRefreshesAllSucceed(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	session := s.NewAccount().LogIn()
	request := func() *apitest.Response { return refresh(s, session.RefreshToken) }

	responses := apitest.SendConcurrently(request, request, request)

	require.Equal(t, map[int]int{http.StatusOK: 3}, apitest.CountStatuses(responses))
	rotateTokens(s, apitest.Decode[domain.Session](responses[0], http.StatusOK))
}

func TestRefreshTokenReuseAfterSuccessorEndsSession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	first := s.NewAccount().LogIn()
	third := rotateTokens(s, rotateTokens(s, first))

	refresh(s, first.RefreshToken).RequireStatus(http.StatusUnauthorized)

	requireSessionEnded(s, third)
}

func TestUsingTwoSuccessorsOfOneTokenEndsSession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	first := s.NewAccount().LogIn()
	successor, sibling := rotateTokens(s, first), rotateTokens(s, first)
	latest := rotateTokens(s, successor)

	refresh(s, sibling.RefreshToken).RequireStatus(http.StatusUnauthorized)

	requireSessionEnded(s, latest)
}

func TestLogOutEndsOnlyItsSession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	session := member.LogIn()

	logOut(s, session)

	requireSessionEnded(s, session)
	member.Get("/account").RequireStatus(http.StatusOK)
}

func TestLogOutAcceptsEndedSessionAndInvalidToken(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	session := s.NewAccount().LogIn()
	logOut(s, session)

	logOut(s, session)
	logOut(s, domain.Session{RefreshToken: "not a token"})
}

func TestOnlyIdleSessionsExpire(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	idleMember := s.NewAccount()
	idle, active := idleMember.LogIn(), s.NewAccount().LogIn()
	s.Clock.Advance(100 * 24 * time.Hour)
	active = rotateTokens(s, active)
	s.Clock.Advance(80 * 24 * time.Hour)

	require.NoError(t, s.App.Service.RemoveExpiredSessions(t.Context()))

	requireSessionEnded(s, idle)
	assert.Zero(t, s.CountRows("sessions WHERE account_id = $1 AND id <> $2", idleMember.ID, idleMember.SessionID))
	rotateTokens(s, active)
}

func TestSuspensionRefusesTokensAndLogIn(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	session := member.LogIn()

	s.Exec("UPDATE accounts SET suspended_at = now() WHERE id = $1", member.ID)

	requireSessionEnded(s, session)
	logIn(s, member.Email, apitest.Password).RequireError(http.StatusForbidden, domain.ErrorCodeAccountSuspended)
	logIn(s, member.Email, "wrong password").RequireError(http.StatusUnauthorized, domain.ErrorCodeInvalidCredentials)
}
