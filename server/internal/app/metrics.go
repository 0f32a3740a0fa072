package app

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"roundmate/server/internal/realtime"
)

// newRegistry returns a registry with the metrics of the process, its connection pool and its sockets.
func newRegistry(pool *pgxpool.Pool, hub *realtime.Hub) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "roundmate_database_connections_in_use",
			Help: "Connections that are acquired from the pool.",
		}, func() float64 { return float64(pool.Stat().AcquiredConns()) }),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "roundmate_open_sockets",
			Help: "Open WebSocket connections.",
		}, func() float64 { return float64(hub.CountSockets()) }),
		prometheus.NewCounterFunc(prometheus.CounterOpts{
			Name: "roundmate_database_connection_wait_seconds_total",
			Help: "Time spent waiting for a connection while the pool had none idle.",
		}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() }),
	)
	return registry
}
