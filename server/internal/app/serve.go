package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"roundmate/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	headerMaxBytes    = 16 << 10
)

// Serve serves the API until ctx ends, and then waits for the requests in progress and
// closes the sockets.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	context.AfterFunc(ctx, func() { a.isShuttingDown.Store(true) })
	stopFanout := a.fanout.Start(ctx)
	// The fan-out stops last, so that it publishes the events of the last requests and frames.
	defer stopFanout()
	defer a.hub.Close()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, listener, a.router) })
	group.Go(func() error {
		a.sockets.WatchSessions(ctx)
		return nil
	})
	return group.Wait()
}

// RunJobs runs the jobs of the outbox and the periodic cleanup until ctx ends.
func (a *App) RunJobs(ctx context.Context) error {
	return a.jobs.Run(ctx)
}

// ServeMetrics serves GET /metrics until ctx ends.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(a.Registry, promhttp.HandlerOpts{}))
	return a.serveHTTP(ctx, listener, router)
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.TransferTimeout,
		WriteTimeout:      httpapi.TransferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    headerMaxBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(server.Shutdown(shutdownContext), server.Close())
}
