// Package apitest runs the real server for tests, on PostgreSQL and Redis.
package apitest

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"roundmate/server/internal/app"
	"roundmate/server/internal/config"
	"roundmate/server/internal/database"
	"roundmate/server/internal/logging"
)

// Server is a running instance with a database and a media directory of its own.
type Server struct {
	URL    string
	App    *app.App
	Config config.Config
	Clock  *clockwork.FakeClock
	// Pool is the test's own access to the database.
	Pool *pgxpool.Pool
	// Stop shuts the instance down as SIGTERM does. The end of the test also calls it.
	Stop func()

	t            testing.TB
	httpClient   *http.Client
	queryCounter queryCounter
	log          LogBuffer
}

// NewServer starts a server with the default settings, changed by each of options.
func NewServer(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL":             NewDatabase(t),
		"DATABASE_MAX_CONNECTIONS": "6",
		"REDIS_URL":                GetRedisURL(),
		"JWT_SECRET":               "a secret for tests of 32 bytes or more",
		"MEDIA_DIR":                t.TempDir(),
	})
	require.NoError(t, err)
	for _, change := range options {
		change(&settings)
	}
	pool, err := database.Open(t.Context(), settings.DatabaseURL, 3, nil)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	server := &Server{t: t, Config: settings, Pool: pool, Clock: clockwork.NewFakeClockAt(time.Now().Truncate(time.Second))}
	server.start()
	return server
}

// StartPeer starts another instance with the same settings, database and clock.
func (s *Server) StartPeer() *Server {
	s.t.Helper()
	peer := &Server{t: s.t, Config: s.Config, Pool: s.Pool, Clock: s.Clock}
	peer.start()
	return peer
}

// At returns a view whose clients send their requests to url, a server process with the same settings.
func (s *Server) At(url string) *Server {
	return &Server{t: s.t, URL: url, App: s.App, Config: s.Config, Pool: s.Pool, Clock: s.Clock, httpClient: s.httpClient}
}

// ReadLog returns the JSON records that the instance has written.
func (s *Server) ReadLog() string {
	return s.log.String()
}

func (s *Server) start() {
	s.t.Helper()
	var err error
	s.App, err = app.New(s.t.Context(), s.Config, app.Dependencies{
		Clock:        s.Clock,
		Logger:       logging.New(&s.log, slog.LevelInfo),
		PasswordCost: bcrypt.MinCost,
		QueryTracer:  &s.queryCounter,
	})
	require.NoError(s.t, err)
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.URL = "http://" + listener.Addr().String()
	s.httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}}

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- s.App.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(s.t, <-result)
		s.App.Close()
	})
	s.t.Cleanup(func() {
		s.Stop()
		s.reportLoggedErrors()
	})
}

// reportLoggedErrors shows the cause of each 5xx response of a failed test.
func (s *Server) reportLoggedErrors() {
	if !s.t.Failed() {
		return
	}
	for record := range bytes.Lines([]byte(s.ReadLog())) {
		if !bytes.Contains(record, []byte(`"level":"INFO"`)) {
			s.t.Logf("%s", record)
		}
	}
}

// LogBuffer collects output that one goroutine writes while another reads it.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(record []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(record)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
