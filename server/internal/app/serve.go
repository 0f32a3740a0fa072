package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"

	"roundmate/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	headerMaxBytes    = 16 << 10
)

// Serve serves the API until ctx ends, and then waits for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	context.AfterFunc(ctx, func() { a.isShuttingDown.Store(true) })
	return a.serveHTTP(ctx, listener, a.router)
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
