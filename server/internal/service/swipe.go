package service

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// CreateSwipe records a decision and returns the active match of the pair, if there is one.
func (s *Service) CreateSwipe(ctx context.Context, userID uuid.UUID, input domain.SwipeInput) (domain.SwipeResult, error) {
	if input.ToID == userID {
		return domain.SwipeResult{}, domain.ErrInvalidTarget
	}
	var result domain.SwipeResult
	err := s.inTransaction(ctx, func(tx *transaction) error {
		// Without the lock, each of two simultaneous likes would miss the other.
		if err := tx.lockSwipeTarget(ctx, userID, input.ToID); err != nil {
			return err
		}
		err := tx.UpsertSwipe(ctx, database.UpsertSwipeParams{
			FromID: userID, ToID: input.ToID, Decision: input.Decision,
			CreatedAt: tx.now, PassExpiredAt: tx.now.Add(-domain.PassLifetime),
		})
		if err != nil {
			return err
		}
		if err := tx.createMatchIfMutual(ctx, userID, input.ToID); err != nil {
			return err
		}
		match, err := loadMatch(ctx, tx.Queries, userID, domain.BuildMatchID(userID, input.ToID))
		if errors.Is(err, domain.ErrNotFound) {
			return nil
		}
		result.Match = &match
		return err
	})
	return result, err
}

// UndoPass removes a pass. It succeeds if there is no swipe.
func (s *Service) UndoPass(ctx context.Context, userID, targetID uuid.UUID) error {
	return s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, userID); err != nil {
			return err
		}
		key := database.GetSwipeDecisionParams{FromID: userID, ToID: targetID}
		decision, err := tx.GetSwipeDecision(ctx, key)
		if err != nil {
			return replaceNoRows(err, nil)
		}
		if decision == domain.SwipeDecisionLike {
			return domain.ErrLikeIsFinal
		}
		return tx.DeleteSwipe(ctx, database.DeleteSwipeParams(key))
	})
}

// lockSwipeTarget locks both accounts and checks that userID may swipe on targetID.
func (tx *transaction) lockSwipeTarget(ctx context.Context, userID, targetID uuid.UUID) error {
	_, targetAccount, err := tx.lockPair(ctx, userID, targetID)
	if err != nil {
		return err
	}
	pair, err := tx.GetSwipeParticipants(ctx, database.GetSwipeParticipantsParams{OwnID: userID, TargetID: targetID})
	switch {
	case err != nil:
		return replaceNoRows(err, domain.ErrProfileRequired)
	case !isActive(targetAccount) || !pair.IsAvailable:
		return domain.ErrNotFound
	case !pair.IsOppositeSide:
		return domain.ErrInvalidTarget
	}
	return nil
}

func (tx *transaction) createMatchIfMutual(ctx context.Context, firstID, secondID uuid.UUID) error {
	matchID := domain.BuildMatchID(firstID, secondID)
	memberCount, err := tx.CreateMatchIfMutual(ctx, database.CreateMatchIfMutualParams{
		MatchID: matchID, FirstID: firstID, SecondID: secondID, Now: tx.now,
	})
	if err != nil || memberCount == 0 {
		return err
	}
	memberIDs := []uuid.UUID{firstID, secondID}
	for _, memberID := range memberIDs {
		if err := tx.addNotificationJobs(ctx, domain.Activity{MatchID: matchID, RecipientID: memberID}); err != nil {
			return err
		}
	}
	return tx.publishMatches(ctx, domain.EventMatchNew, database.ListMatchesByIDParams{
		MatchIds: []string{matchID, matchID}, MemberIds: memberIDs,
	})
}
