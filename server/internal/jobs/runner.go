// Package jobs relays outbox rows to asynq, works on its tasks and runs the periodic cleanup.
//
// The outbox is the record and holds the retry schedule. A task only names an attempt, so losing
// or repeating a task loses or repeats no job.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/service"
)

const (
	workerCount = 16
	// asynq polls an empty queue. Its default interval of 1 s would delay every push.
	taskCheckInterval = 100 * time.Millisecond
	shutdownTimeout   = 5 * time.Second
)

// Signal wakes the relay of this process. It implements service.JobNotifier.
type Signal chan struct{}

// NewSignal returns a Signal that holds at most one pending wake-up.
func NewSignal() Signal {
	return make(Signal, 1)
}

// Wake makes the relay look for due jobs. It never blocks.
func (s Signal) Wake() {
	select {
	case s <- struct{}{}:
	default:
	}
}

// Runner does the background work of one process. Several can share a database and a queue.
type Runner struct {
	Service *service.Service
	Redis   *redis.Client
	Queue   string
	Signal  Signal
	Clock   clockwork.Clock
	Logger  *slog.Logger
}

// Run works until ctx ends, and then waits for the jobs in progress.
func (r *Runner) Run(ctx context.Context) error {
	worker := asynq.NewServerFromRedisClient(r.Redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.Queue: 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{r.Logger.With("component", "asynq")},
		LogLevel:          asynq.WarnLevel,
	})
	if err := worker.Start(asynq.HandlerFunc(r.handleTask)); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()

	var group sync.WaitGroup
	group.Go(func() { r.runRelay(ctx) })
	group.Go(func() { r.runCleanup(ctx) })
	group.Wait()
	return nil
}

func (r *Runner) handleTask(ctx context.Context, task *asynq.Task) error {
	var attempt domain.JobAttempt
	if err := json.Unmarshal(task.Payload(), &attempt); err != nil {
		return fmt.Errorf("decode task: %w: %w", err, asynq.RevokeTask)
	}
	// The failure is not returned to asynq, because the outbox schedules the retry.
	if err := r.Service.RunJob(ctx, attempt); err != nil {
		r.Logger.ErrorContext(ctx, "job failed", "kind", attempt.Kind, "jobId", attempt.JobID, "attemptIndex", attempt.Index, "error", err)
	}
	return nil
}
