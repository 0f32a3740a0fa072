// Command server applies the migrations, then serves the API and runs the jobs.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"roundmate/server/internal/app"
	"roundmate/server/internal/config"
	"roundmate/server/internal/database"
	"roundmate/server/internal/logging"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := logging.New(os.Stdout, settings.LogLevel)
	slog.SetDefault(logger)
	redis.SetLogger(logging.RedisLogger{Logger: logger})
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)

	application, err := app.New(ctx, settings, app.Dependencies{
		Clock: clockwork.NewRealClock(), Logger: logger, PasswordCost: bcrypt.DefaultCost,
	})
	if err != nil {
		return err
	}
	defer application.Close()
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	logDisabledFeatures(settings)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return listenAndServe(ctx, "HTTP_ADDR", settings.HTTPAddress, application.Serve) })
	group.Go(func() error { return application.RunJobs(ctx) })
	if settings.MetricsAddress != "" {
		group.Go(func() error {
			return listenAndServe(ctx, "METRICS_ADDR", settings.MetricsAddress, application.ServeMetrics)
		})
	}
	return group.Wait()
}

func listenAndServe(ctx context.Context, variable, address string, serve func(context.Context, net.Listener) error) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", variable, err)
	}
	slog.Info("listening", "variable", variable, "address", listener.Addr().String())
	return serve(ctx, listener)
}

func logDisabledFeatures(settings config.Config) {
	if settings.SMTPURL == "" {
		slog.Warn("SMTP_URL is not set: password reset, e-mail verification and e-mail notifications are off")
	}
	if settings.PushGatewayURL == "" {
		slog.Warn("PUSH_GATEWAY_URL is not set: push notifications are off")
	}
}
