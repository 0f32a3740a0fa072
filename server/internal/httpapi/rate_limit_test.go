package httpapi_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/config"
	"roundmate/server/internal/domain"
)

func allowOneAttemptPerIP(settings *config.Config) { settings.AuthRateLimitPerMinute = 1 }

func trustLoopbackProxy(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1"} }

func logInFrom(s *apitest.Server, forwardedIP string) *apitest.Response {
	client := s.Anonymous()
	client.Header.Set("X-Forwarded-For", forwardedIP)
	return client.Post("/auth/login", domain.Credentials{Email: "nobody@example.com", Password: apitest.Password})
}

func failLogIns(s *apitest.Server, member *apitest.Member, count int) {
	for range count {
		logIn(s, member.Email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}
}

func TestSignUpAndLogInShareLimitPerIP(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, allowOneAttemptPerIP)
	signUp(s, "founder@example.com", apitest.Password).RequireStatus(http.StatusCreated)

	response := logIn(s.StartPeer(), "founder@example.com", apitest.Password)

	response.RequireError(http.StatusTooManyRequests, domain.ErrorCodeRateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestForwardedIPIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, allowOneAttemptPerIP)

	logInFrom(s, "192.0.2.1").RequireStatus(http.StatusUnauthorized)
	logInFrom(s, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
}

func TestForwardedIPOfTrustedProxyHasOwnLimit(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, allowOneAttemptPerIP, trustLoopbackProxy)

	logInFrom(s, "192.0.2.1").RequireStatus(http.StatusUnauthorized)
	logInFrom(s, "192.0.2.2").RequireStatus(http.StatusUnauthorized)
	logInFrom(s, "192.0.2.1").RequireStatus(http.StatusTooManyRequests)
}

func TestIPv6NetworkSharesOneLimit(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, allowOneAttemptPerIP, trustLoopbackProxy)

	logInFrom(s, "2001:db8:0:1::1").RequireStatus(http.StatusUnauthorized)
	logInFrom(s, "2001:db8:0:2::1").RequireStatus(http.StatusUnauthorized)
	logInFrom(s, "2001:db8:0:1::2").RequireStatus(http.StatusTooManyRequests)
}

func TestTenWrongPasswordsLimitOnlyThatAccount(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()

	failLogIns(s, member, 10)

	logIn(s, member.Email, apitest.Password).RequireError(http.StatusTooManyRequests, domain.ErrorCodeRateLimited)
	logIn(s, s.NewAccount().Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestCorrectPasswordResetsAttemptCount(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	failLogIns(s, member, 9)

	member.LogIn()

	failLogIns(s, member, 9)
}

func TestSignUpLogInAndUploadSucceedWithoutRedis(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, func(settings *config.Config) {
		settings.RedisURL = "unix://" + filepath.Join(t.TempDir(), "absent.sock")
	})

	signUp(s, "founder@example.com", apitest.Password).RequireStatus(http.StatusCreated)
	logIn(s, "founder@example.com", apitest.Password).RequireStatus(http.StatusOK)
	s.NewAccount().UploadImage()
	assert.Contains(t, s.ReadLog(), "rate limit not applied")
}
