package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"roundmate/server/internal/domain"
)

const (
	pendingQueueLength = 10_000
	batchMaxLength     = 200
	// A process publishes at least this often, so that missing batches mean a crash.
	heartbeatInterval = time.Second
	redisTimeout      = 5 * time.Second
)

// batch is one message on the Redis channel.
type batch struct {
	ProcessID  uuid.UUID  `json:"processId"`
	Deliveries []delivery `json:"deliveries,omitempty"`
	// HasGap means that the process failed to publish earlier deliveries.
	HasGap bool `json:"hasGap,omitempty"`
	// IsLast means that the process has shut down in order.
	IsLast bool `json:"isLast,omitempty"`
}

// Fanout delivers events to the sockets of this process directly, and to those of the other
// processes through one Redis channel.
type Fanout struct {
	hub       *Hub
	redis     *redis.Client
	channel   string
	logger    *slog.Logger
	processID uuid.UUID
	pending   chan delivery
	hasGap    atomic.Bool
}

// NewFanout returns a Fanout between the processes that have the same namespace.
func NewFanout(hub *Hub, client *redis.Client, namespace string, logger *slog.Logger) *Fanout {
	return &Fanout{
		hub:       hub,
		redis:     client,
		channel:   namespace + ":events:v1",
		logger:    logger,
		processID: uuid.New(),
		pending:   make(chan delivery, pendingQueueLength),
	}
}

// Publish delivers events without waiting for Redis.
func (f *Fanout) Publish(_ context.Context, events ...domain.Event) {
	for _, event := range events {
		outgoing := buildDelivery(event)
		f.hub.deliver(outgoing)
		select {
		case f.pending <- outgoing:
		default:
			f.hasGap.Store(true)
		}
	}
}

// Start subscribes if Redis is reachable, and then exchanges events in the background.
// stop publishes the pending events and ends the exchange.
func (f *Fanout) Start(ctx context.Context) (stop func()) {
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	firstAttemptDone := make(chan struct{})
	group.Go(func() { f.receiveBatches(ctx, sync.OnceFunc(func() { close(firstAttemptDone) })) })
	<-firstAttemptDone
	group.Go(func() { f.publishBatches(ctx) })
	return func() {
		cancel()
		group.Wait()
	}
}

func (f *Fanout) publishBatches(ctx context.Context) {
	heartbeats := time.NewTicker(heartbeatInterval)
	defer heartbeats.Stop()
	// The first heartbeat announces this process before it can lose an event.
	f.publishBatch(ctx, batch{})
	for {
		select {
		case first := <-f.pending:
			f.publishBatch(ctx, batch{Deliveries: append([]delivery{first}, f.takePending(batchMaxLength-1)...)})
		case <-heartbeats.C:
			f.publishBatch(ctx, batch{})
		case <-ctx.Done():
			f.publishBatch(ctx, batch{Deliveries: f.takePending(pendingQueueLength), IsLast: true})
			return
		}
	}
}

// takePending returns up to maxCount deliveries without waiting. Only publishBatches calls it.
func (f *Fanout) takePending(maxCount int) []delivery {
	deliveries := make([]delivery, min(maxCount, len(f.pending)))
	for index := range deliveries {
		deliveries[index] = <-f.pending
	}
	return deliveries
}

func (f *Fanout) publishBatch(ctx context.Context, outgoing batch) {
	outgoing.ProcessID, outgoing.HasGap = f.processID, f.hasGap.Swap(false)
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	content, err := json.Marshal(outgoing)
	if err == nil {
		err = f.redis.Publish(ctx, f.channel, content).Err()
	}
	if err == nil || (!outgoing.HasGap && len(outgoing.Deliveries) == 0) {
		return
	}
	f.hasGap.Store(true)
	if !outgoing.HasGap {
		f.logger.WarnContext(ctx, "events not published to other processes", "error", err)
	}
}
