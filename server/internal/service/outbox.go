package service

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

const (
	relayBatchLength = 100
	// A job that no worker has claimed this long after it was enqueued may have been lost by Redis.
	requeueDelay = 10 * time.Second

	jobTimeout = 15 * time.Second
	// A claimed job is due again after its lease, in case its process has crashed.
	jobLease = 20 * time.Second

	retryMinDelay = time.Second
	retryMaxDelay = 5 * time.Minute
	// A push or a mail is abandoned after about a day. File removal is never abandoned.
	deliveryAttemptMaxCount = 300
)

// RelayDueJobs passes one batch of due jobs to enqueue, and reports whether more may be due.
func (s *Service) RelayDueJobs(ctx context.Context, enqueue func(context.Context, domain.JobAttempt) error) (hasMore bool, err error) {
	err = s.inTransaction(ctx, func(tx *transaction) error {
		jobs, err := tx.MarkDueJobsEnqueued(ctx, database.MarkDueJobsEnqueuedParams{
			Now: tx.now, EnqueuedBefore: tx.now.Add(-requeueDelay), MaxCount: relayBatchLength,
		})
		if err != nil {
			return err
		}
		for _, job := range jobs {
			if err := enqueue(ctx, domain.JobAttempt{JobID: job.ID, Kind: job.Kind, Index: job.AttemptCount}); err != nil {
				return err
			}
		}
		hasMore = len(jobs) == relayBatchLength
		return nil
	})
	return hasMore, err
}

// RunJob runs attempt unless it has already started. It deletes the outbox row on success and
// schedules the next attempt on failure, so the caller need not retry.
func (s *Service) RunJob(ctx context.Context, attempt domain.JobAttempt) error {
	job, err := s.queries.ClaimJob(ctx, database.ClaimJobParams{
		ID: attempt.JobID, AttemptCount: attempt.Index, LeaseEndsAt: s.now().Add(jobLease),
	})
	if err != nil {
		return replaceNoRows(err, nil)
	}
	failure := s.dispatchJob(ctx, job)
	if failure == nil {
		return s.queries.DeleteJob(ctx, job.ID)
	}
	if job.Kind != domain.JobRemoveMedia && job.AttemptCount >= deliveryAttemptMaxCount {
		failure = fmt.Errorf("abandoned after %d attempts: %w", job.AttemptCount, failure)
		return errors.Join(failure, s.queries.DeleteJob(ctx, job.ID))
	}
	return errors.Join(failure, s.queries.RescheduleJob(ctx, database.RescheduleJobParams{
		ID: job.ID, AttemptCount: job.AttemptCount, RunAt: s.now().Add(computeRetryDelay(attempt.Index)),
	}))
}

// computeRetryDelay doubles with each failed attempt. The exponent is capped to prevent overflow.
func computeRetryDelay(attemptIndex int32) time.Duration {
	return min(retryMinDelay<<min(attemptIndex, 16), retryMaxDelay)
}

func (s *Service) dispatchJob(ctx context.Context, job database.Outbox) error {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	switch job.Kind {
	case domain.JobSendPush:
		return callWithPayload(ctx, job, s.sendPush)
	case domain.JobSendActivityMail:
		return callWithPayload(ctx, job, func(ctx context.Context, payload domain.SendActivityMailPayload) error {
			return s.sendActivityMail(ctx, job.ID, payload)
		})
	case domain.JobSendMailCode:
		return callWithPayload(ctx, job, s.sendMailCode)
	case domain.JobRemoveMedia:
		return callWithPayload(ctx, job, s.removeMediaFiles)
	default:
		return fmt.Errorf("unknown job kind %q", job.Kind)
	}
}

func callWithPayload[Payload any](ctx context.Context, job database.Outbox, handle func(context.Context, Payload) error) error {
	var payload Payload
	if err := json.Unmarshal(job.Payload, &payload); err != nil {
		return fmt.Errorf("decode payload: %w", err)
	}
	return handle(ctx, payload)
}

func (s *Service) removeMediaFiles(_ context.Context, payload domain.RemoveMediaPayload) error {
	var failures []error
	for _, mediaID := range payload.MediaIDs {
		failures = append(failures, s.mediaStore.Remove(mediaID))
	}
	return errors.Join(failures...)
}
