// Package app connects the parts of the server, for cmd/server and for tests.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"sync/atomic"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"

	"roundmate/server/internal/config"
	"roundmate/server/internal/database"
	"roundmate/server/internal/httpapi"
	"roundmate/server/internal/jobs"
	"roundmate/server/internal/mail"
	"roundmate/server/internal/media"
	"roundmate/server/internal/push"
	"roundmate/server/internal/ratelimit"
	"roundmate/server/internal/realtime"
	"roundmate/server/internal/service"
	"roundmate/server/internal/token"
)

// Dependencies holds what differs between production and tests.
type Dependencies struct {
	Clock        clockwork.Clock
	Logger       *slog.Logger
	PasswordCost int
	// QueryTracer may be nil.
	QueryTracer pgx.QueryTracer
}

// App is one server instance. Several can share a database.
type App struct {
	Service  *service.Service
	Registry *prometheus.Registry

	logger         *slog.Logger
	pool           *pgxpool.Pool
	redis          *redis.Client
	router         http.Handler
	hub            *realtime.Hub
	fanout         *realtime.Fanout
	sockets        *realtime.Handler
	jobs           *jobs.Runner
	isShuttingDown atomic.Bool
}

// New builds an instance on a migrated database. It opens no connection.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	mediaStore, err := media.NewStore(settings.MediaDirectory)
	if err != nil {
		return nil, err
	}
	redisOptions, err := parseRedisURL(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	pushSender, mailSender, err := newSenders(settings)
	if err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, dependencies.QueryTracer)
	if err != nil {
		return nil, err
	}
	hub := realtime.NewHub()
	app := &App{Registry: newRegistry(pool, hub), logger: dependencies.Logger, pool: pool, redis: redis.NewClient(redisOptions), hub: hub}
	// The database name keeps deployments apart that share one Redis.
	redisNamespace := "roundmate:" + pool.Config().ConnConfig.Database
	app.fanout = realtime.NewFanout(hub, app.redis, redisNamespace, app.logger)
	jobSignal := jobs.NewSignal()

	app.Service = service.New(service.Dependencies{
		Pool:       pool,
		Clock:      dependencies.Clock,
		Logger:     app.logger,
		Signer:     token.NewSigner(settings.JWTSecret),
		Limiter:    ratelimit.New(app.redis, redisNamespace, app.logger),
		MediaStore: mediaStore,
		Events:     app.fanout,
		Jobs:       jobSignal,
		PushSender: pushSender,
		MailSender: mailSender,
		Settings: service.Settings{
			PasswordCost:           dependencies.PasswordCost,
			AccessTokenLifetime:    settings.AccessTokenLifetime,
			AuthRateLimitPerMinute: settings.AuthRateLimitPerMinute,
		},
	})
	app.sockets = realtime.NewHandler(hub, app.Service, dependencies.Clock, app.logger)
	app.jobs = &jobs.Runner{
		Service: app.Service, Redis: app.redis, Queue: redisNamespace, Signal: jobSignal, Clock: dependencies.Clock, Logger: app.logger,
	}
	app.router, err = httpapi.NewRouter(httpapi.Options{
		Service:        app.Service,
		Logger:         app.logger,
		Metrics:        app.Registry,
		TrustedProxies: settings.TrustedProxies,
		IsShuttingDown: app.isShuttingDown.Load,
		OpenSocket:     app.sockets.OpenSocket,
	})
	if err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// Close releases the connections. Call it after Serve has returned.
func (a *App) Close() {
	_ = a.redis.Close()
	a.pool.Close()
}

// newSenders returns nil for a sender whose address is not set.
func newSenders(settings config.Config) (pushSender service.PushSender, mailSender service.MailSender, err error) {
	var pushErr, mailErr error
	if settings.PushGatewayURL != "" {
		pushSender, pushErr = push.NewGateway(settings.PushGatewayURL)
	}
	if settings.SMTPURL != "" {
		mailSender, mailErr = mail.NewSender(settings.SMTPURL, settings.MailFrom)
	}
	return pushSender, mailSender, errors.Join(pushErr, mailErr)
}

// parseRedisURL returns options under which a command fails at once while Redis is down.
func parseRedisURL(redisURL string) (*redis.Options, error) {
	options, err := redis.ParseURL(redisURL)
	if syntaxError, ok := errors.AsType[*url.Error](err); ok {
		err = syntaxError.Err // The outer error quotes the URL with its password.
	}
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	options.DialerRetries = 1
	options.MaxRetries = 1
	return options, nil
}
