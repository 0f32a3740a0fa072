package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/ratelimit"
)

// reportLimit applies per account. Blocks have no limit.
var reportLimit = ratelimit.Limit{Count: 100, Period: time.Hour}

// CreateReport stores a report for the operator and blocks its target.
func (s *Service) CreateReport(ctx context.Context, userID uuid.UUID, input domain.ReportInput) error {
	if err := input.Normalize(); err != nil {
		return err
	}
	if err := s.limiter.Allow(ctx, "report:"+userID.String(), reportLimit); err != nil {
		return err
	}
	return s.inTransaction(ctx, func(tx *transaction) error {
		if err := tx.blockProfile(ctx, userID, input.TargetID); err != nil {
			return err
		}
		return tx.CreateReport(ctx, database.CreateReportParams{
			ReporterID: userID, TargetID: input.TargetID, Reason: input.Reason, Note: *input.Note, CreatedAt: tx.now,
		})
	})
}

// CreateBlock hides two members from each other permanently and ends their match.
func (s *Service) CreateBlock(ctx context.Context, userID, targetID uuid.UUID) error {
	return s.inTransaction(ctx, func(tx *transaction) error {
		return tx.blockProfile(ctx, userID, targetID)
	})
}

// blockProfile accepts a target that is paused, suspended or deleted, because its chat still shows.
func (tx *transaction) blockProfile(ctx context.Context, userID, targetID uuid.UUID) error {
	if targetID == userID {
		return domain.ErrInvalidTarget
	}
	if _, _, err := tx.lockPair(ctx, userID, targetID); err != nil {
		return err
	}
	target, err := tx.findProfile(ctx, targetID)
	if err != nil {
		return err
	}
	if !target.HasBeenLive {
		return domain.ErrNotFound
	}
	return tx.separatePair(ctx, userID, targetID)
}

// separatePair requires the lock on both accounts.
func (tx *transaction) separatePair(ctx context.Context, firstID, secondID uuid.UUID) error {
	if err := tx.CreateSeparation(ctx, database.CreateSeparationParams{FirstID: firstID, SecondID: secondID}); err != nil {
		return err
	}
	matchID := domain.BuildMatchID(firstID, secondID)
	endedCount, err := tx.EndMatch(ctx, matchID)
	if err != nil || endedCount == 0 {
		return err
	}
	for _, memberID := range []uuid.UUID{firstID, secondID} {
		tx.publish(domain.Event{Type: domain.EventMatchUnmatched, RecipientID: memberID, Data: domain.MatchEnd{MatchID: matchID}})
	}
	return tx.DeleteMatchMembers(ctx, matchID)
}
