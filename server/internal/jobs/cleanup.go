package jobs

import (
	"context"
	"errors"
	"time"
)

const (
	cleanupInterval = time.Hour
	cleanupTimeout  = 10 * time.Minute
)

// runCleanup deletes expired data at start and then periodically. Each step is idempotent, so
// processes need no coordination.
func (r *Runner) runCleanup(ctx context.Context) {
	for {
		nextCleanup := r.Clock.After(cleanupInterval)
		if err := r.removeExpiredData(ctx); err != nil && ctx.Err() == nil {
			r.Logger.ErrorContext(ctx, "cleanup failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-nextCleanup:
		}
	}
}

func (r *Runner) removeExpiredData(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, cleanupTimeout)
	defer cancel()
	return errors.Join(
		r.Service.RemoveExpiredSessions(ctx),
		r.Service.RemoveExpiredMailCodes(ctx),
		r.Service.RemoveUnreferencedMedia(ctx),
	)
}
