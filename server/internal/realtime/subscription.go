package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	resubscribeDelay = 500 * time.Millisecond
	// A process that sends no batch for this long may have crashed between a commit and its events.
	processTimeout = 10 * time.Second
)

// receiveBatches keeps a subscription open until ctx ends. It calls onAttempt whenever an attempt
// to subscribe has succeeded or failed.
func (f *Fanout) receiveBatches(ctx context.Context, onAttempt func()) {
	isInterrupted := false
	for {
		err := f.runSubscription(ctx, func() {
			if isInterrupted {
				f.resynchronizeSockets(ctx, "the subscription was interrupted")
				isInterrupted = false
			}
			onAttempt()
		})
		onAttempt()
		if !isInterrupted && ctx.Err() == nil {
			f.logger.WarnContext(ctx, "not subscribed to the events of other processes", "error", err)
		}
		isInterrupted = true
		select {
		case <-ctx.Done():
			return
		case <-time.After(resubscribeDelay):
		}
	}
}

// runSubscription delivers batches until the connection fails. This process receives its own
// heartbeats, so a timeout also means a failed connection.
func (f *Fanout) runSubscription(ctx context.Context, onSubscribed func()) error {
	subscription := f.redis.Subscribe(ctx, f.channel)
	closeSubscription := func() { _ = subscription.Close() }
	defer closeSubscription()
	defer context.AfterFunc(ctx, closeSubscription)()

	lastReceivedAt := map[uuid.UUID]time.Time{}
	for {
		received, err := subscription.ReceiveTimeout(ctx, processTimeout)
		if err != nil {
			return err
		}
		switch received := received.(type) {
		case *redis.Subscription:
			onSubscribed()
		case *redis.Message:
			var incoming batch
			if err := json.Unmarshal([]byte(received.Payload), &incoming); err != nil {
				return fmt.Errorf("decode batch: %w", err)
			}
			if incoming.ProcessID == f.processID {
				f.expireProcesses(ctx, lastReceivedAt)
			} else {
				f.deliverBatch(ctx, incoming, lastReceivedAt)
			}
		}
	}
}

func (f *Fanout) deliverBatch(ctx context.Context, incoming batch, lastReceivedAt map[uuid.UUID]time.Time) {
	if incoming.HasGap {
		f.resynchronizeSockets(ctx, "another process failed to publish events")
	}
	for _, event := range incoming.Deliveries {
		f.hub.deliver(event)
	}
	lastReceivedAt[incoming.ProcessID] = time.Now()
	if incoming.IsLast {
		delete(lastReceivedAt, incoming.ProcessID)
	}
}

func (f *Fanout) expireProcesses(ctx context.Context, lastReceivedAt map[uuid.UUID]time.Time) {
	processCount := len(lastReceivedAt)
	maps.DeleteFunc(lastReceivedAt, func(_ uuid.UUID, receivedAt time.Time) bool { return time.Since(receivedAt) > processTimeout })
	if len(lastReceivedAt) < processCount {
		f.resynchronizeSockets(ctx, "another process stopped sending heartbeats")
	}
}

func (f *Fanout) resynchronizeSockets(ctx context.Context, reason string) {
	f.logger.WarnContext(ctx, "closing sockets so that clients resynchronize", "reason", reason)
	f.hub.closeSockets(errResynchronize)
}
