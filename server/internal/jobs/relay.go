package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"roundmate/server/internal/domain"
)

const (
	// Polling finds delayed jobs, retries, and the jobs of a process that crashed after its commit.
	pollInterval = time.Second
	relayTimeout = 10 * time.Second
)

func (r *Runner) runRelay(ctx context.Context) {
	client := asynq.NewClientFromRedisClient(r.Redis)
	for {
		nextPoll, wakeUps := r.Clock.After(pollInterval), r.Signal
		if err := r.relayBatch(ctx, client); err != nil && ctx.Err() == nil {
			r.Logger.WarnContext(ctx, "jobs not relayed", "error", err)
			wakeUps = nil // During an outage, retry once per pollInterval and not after every commit.
		}
		select {
		case <-ctx.Done():
			return
		case <-wakeUps:
		case <-nextPoll:
		}
	}
}

func (r *Runner) relayBatch(ctx context.Context, client *asynq.Client) error {
	ctx, cancel := context.WithTimeout(ctx, relayTimeout)
	defer cancel()
	hasMore, err := r.Service.RelayDueJobs(ctx, func(ctx context.Context, attempt domain.JobAttempt) error {
		return r.enqueueAttempt(ctx, client, attempt)
	})
	if hasMore {
		r.Signal.Wake()
	}
	return err
}

// enqueueAttempt adds the task of attempt, unless Redis still holds it.
func (r *Runner) enqueueAttempt(ctx context.Context, client *asynq.Client, attempt domain.JobAttempt) error {
	payload, err := json.Marshal(attempt)
	if err != nil {
		return err
	}
	_, err = client.EnqueueContext(ctx, asynq.NewTask(string(attempt.Kind), payload),
		asynq.Queue(r.Queue), asynq.TaskID(fmt.Sprintf("%d:%d", attempt.JobID, attempt.Index)))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}
