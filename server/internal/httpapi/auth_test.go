package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func signUp(s *apitest.Server, email, password string) *apitest.Response {
	return s.Anonymous().Post("/auth/signup", domain.SignUpInput{Email: email, Password: password})
}

func logIn(s *apitest.Server, email, password string) *apitest.Response {
	return s.Anonymous().Post("/auth/login", domain.Credentials{Email: email, Password: password})
}

func TestLogInIgnoresCaseAndSpacesOfEmail(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	created := apitest.Decode[domain.Session](signUp(s, "Founder@Example.com ", apitest.Password), http.StatusCreated)

	session := apitest.Decode[domain.Session](logIn(s, "founder@example.com", apitest.Password), http.StatusOK)

	assert.Equal(t, created.UserID, session.UserID)
}

func TestSignUpRejectsTakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	signUp(s, "Founder@Example.com ", apitest.Password).RequireStatus(http.StatusCreated)

	signUp(s, "FOUNDER@example.COM", apitest.Password).RequireError(http.StatusConflict, domain.ErrorCodeEmailTaken)
}

func TestConcurrentSignUpsCreateOneAccount(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	request := func() *apitest.Response { return signUp(s, "founder@example.com", apitest.Password) }

	responses := apitest.SendConcurrently(request, request, request, request)

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, apitest.CountStatuses(responses))
}

func TestSignUpListsEveryInvalidField(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	signUp(s, "founder", "short").RequireFields(domain.FieldErrors{"email": "invalid", "password": "too_short"})
}

func TestSignUpNamesPasswordByteLimit(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	response := signUp(s, "founder@example.com", strings.Repeat("ü", 37))

	response.RequireFields(domain.FieldErrors{"password": "too_long"})
	assert.Contains(t, string(response.Body), "72 bytes")
}

func TestLogInRejectsSuffixAfterLongestPassword(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	password := strings.Repeat("p", 72)
	signUp(s, "founder@example.com", password).RequireStatus(http.StatusCreated)

	logIn(s, "founder@example.com", password+"x").RequireError(http.StatusUnauthorized, domain.ErrorCodeInvalidCredentials)
	logIn(s, "founder@example.com", password).RequireStatus(http.StatusOK)
}

func TestLogInAnswersAlikeForUnknownEmailAndWrongPassword(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	wrongPassword := logIn(s, s.NewAccount().Email, "wrong password")
	unknownEmail := logIn(s, "nobody@example.com", "wrong password")

	wrongPassword.RequireError(http.StatusUnauthorized, domain.ErrorCodeInvalidCredentials)
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestDatabaseHoldsNoPasswordOrRefreshToken(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	session := apitest.Decode[domain.Session](signUp(s, "founder@example.com", apitest.Password), http.StatusCreated)

	assert.Empty(t, s.FindTablesContaining(apitest.Password))
	assert.Equal(t, 1, s.CountRows("refresh_tokens WHERE token_hash = sha256($1)", []byte(session.RefreshToken)))
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()

	member.Put("/account/password", domain.PasswordChange{CurrentPassword: apitest.Password, NewPassword: "a new password"}).
		RequireStatus(http.StatusNoContent)

	logIn(s, member.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	logIn(s, member.Email, "a new password").RequireStatus(http.StatusOK)
}

func TestChangePasswordEndsOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	other := member.LogIn()

	member.Put("/account/password", domain.PasswordChange{CurrentPassword: apitest.Password, NewPassword: "a new password"}).
		RequireStatus(http.StatusNoContent)

	member.Get("/account").RequireStatus(http.StatusOK)
	requireSessionEnded(s, other)
}

func TestChangePasswordReportsWrongCurrentPasswordAsFieldError(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	s.NewAccount().Put("/account/password", domain.PasswordChange{CurrentPassword: "wrong", NewPassword: "a new password"}).
		RequireFields(domain.FieldErrors{"currentPassword": "incorrect"})
}

func TestConcurrentPasswordChangesAcceptOne(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	request := func() *apitest.Response {
		return member.Put("/account/password", domain.PasswordChange{CurrentPassword: apitest.Password, NewPassword: "a new password"})
	}

	responses := apitest.SendConcurrently(slices.Repeat([]func() *apitest.Response{request}, 4)...)

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusBadRequest: 3}, apitest.CountStatuses(responses))
}
