package app_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/app"
	"roundmate/server/internal/config"
	"roundmate/server/internal/domain"
)

func newServerWithoutDatabase(t *testing.T) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, func(settings *config.Config) { settings.DatabaseURL = "postgres:///absent?host=" + t.TempDir() })
}

func TestInvalidRedisURLIsNamedWithoutItsPassword(t *testing.T) {
	t.Parallel()
	settings := config.Config{MediaDirectory: t.TempDir(), RedisURL: "redis://:hunter2@redis:port"}

	_, err := app.New(t.Context(), settings, app.Dependencies{})

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestHealthAnswersGetAndHead(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	client.Get("/healthz").RequireStatus(http.StatusNoContent)
	client.Send(http.MethodHead, "/healthz", nil).RequireStatus(http.StatusNoContent)
}

func TestReadinessFollowsPostgreSQL(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).Anonymous().Get("/readyz").RequireStatus(http.StatusNoContent)

	client := newServerWithoutDatabase(t).Anonymous()

	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, domain.ErrorCodeUnavailable)
	client.Get("/healthz").RequireStatus(http.StatusNoContent)
}

func TestRefreshDuringDatabaseOutageDoesNotEndSession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	credentials := domain.Credentials{Email: s.NewAccount().Email, Password: apitest.Password}
	session := apitest.Decode[domain.Session](s.Anonymous().Post("/auth/login", credentials), http.StatusOK)
	input := domain.RefreshTokenInput{RefreshToken: session.RefreshToken}
	disconnected := newServerWithoutDatabase(t)

	disconnected.Anonymous().Post("/auth/refresh", input).RequireError(http.StatusServiceUnavailable, domain.ErrorCodeUnavailable)

	s.Anonymous().Post("/auth/refresh", input).RequireStatus(http.StatusOK)
}

func TestQueriesHaveTimeout(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 1, apitest.NewServer(t).CountRows("pg_settings WHERE name = 'statement_timeout' AND setting = '10000'"))
}

func TestUnexpectedErrorIsLoggedUnderRequestIDAndNotSent(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	s.Exec("ALTER TABLE memberships RENAME TO renamed")

	response := s.NewAccount().Get("/communities")
	s.Stop()

	response.RequireError(http.StatusInternalServerError, domain.ErrorCodeInternal)
	assert.NotContains(t, string(response.Body), "memberships")
	assert.Regexp(t, `"level":"ERROR".*memberships.*"requestId":"`+response.Header.Get("X-Request-Id")+`"`, s.ReadLog())
}

func TestLogHoldsNoSecretOrPersonalText(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	credentials := domain.Credentials{Email: member.Email, Password: apitest.Password}
	session := apitest.Decode[domain.Session](s.Anonymous().Post("/auth/login", credentials), http.StatusOK)
	s.WithToken(session.AccessToken).Get("/matches?partnerName=searched").RequireStatus(http.StatusOK)
	image := member.UploadImage()
	member.Get(image.URL).RequireStatus(http.StatusOK)
	member.OpenSocket().SendMessage(s.NewMatch(member, s.NewInvestor()), "confidential")

	s.Stop()

	require.Contains(t, s.ReadLog(), `"route":"/media/:id"`)
	for _, text := range []string{member.Email, apitest.Password, session.AccessToken, session.RefreshToken, "searched", image.ID.String(), "confidential"} {
		assert.NotContains(t, s.ReadLog(), text)
	}
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	s.Anonymous().Get("/profile").RequireStatus(http.StatusUnauthorized)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	group.Go(func() { assert.NoError(t, s.App.ServeMetrics(t.Context(), listener)) })

	apitest.WaitUntil(t, "the request is counted", func() bool {
		return strings.Contains(getText(t, "http://"+listener.Addr().String()+"/metrics"),
			`roundmate_http_request_duration_seconds_count{method="GET",route="/profile",status="401"} 1`)
	})
	s.Anonymous().Get("/metrics").RequireStatus(http.StatusNotFound)
}

func TestShutdownWaitsForRequestInProgress(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	lock, err := s.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = lock.Rollback(context.Background()) }()
	_, err = lock.Exec(t.Context(), "SELECT FROM accounts FOR UPDATE")
	require.NoError(t, err)
	response := make(chan *apitest.Response, 1)
	go func() { response <- member.Put("/profile", member.Profile) }()
	s.WaitForLockWaiters(1)

	go s.Stop()
	apitest.WaitUntil(t, "the listener is closed", func() bool { return getText(t, s.URL+"/unknown") == "" })
	require.NoError(t, lock.Rollback(t.Context()))

	(<-response).RequireStatus(http.StatusOK)
}

// getText returns the response body, or "" if the request fails.
func getText(t *testing.T, url string) string {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, nil)
	require.NoError(t, err)
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return ""
	}
	defer response.Body.Close()
	body, _ := io.ReadAll(response.Body)
	return string(body)
}
