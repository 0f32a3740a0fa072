package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// joinAttemptMaxCount wrong codes within joinAttemptWindow block joining for joinBlockDuration.
const (
	joinAttemptMaxCount = 5
	joinAttemptWindow   = 10 * time.Minute
	joinBlockDuration   = 10 * time.Minute
)

// ListCommunities returns the communities of userID, by name.
func (s *Service) ListCommunities(ctx context.Context, userID uuid.UUID) (domain.CommunityList, error) {
	rows, err := s.queries.ListOwnCommunities(ctx, userID)
	communities := make([]domain.Community, len(rows))
	for index, row := range rows {
		communities[index] = domain.Community(row)
	}
	return domain.CommunityList{Communities: communities}, err
}

// JoinCommunity adds userID to the community that has the code.
func (s *Service) JoinCommunity(ctx context.Context, userID uuid.UUID, code string) (domain.Community, error) {
	code = domain.NormalizeCode(code)
	if code == "" {
		return domain.Community{}, domain.NewFieldError("code", domain.FieldErrorCodeRequired)
	}
	var community domain.Community
	var joinErr error
	err := s.inTransaction(ctx, func(tx *transaction) error {
		if err := tx.checkJoinBlock(ctx, userID); err != nil {
			return err
		}
		community, joinErr = tx.joinCommunity(ctx, userID, code)
		if !errors.Is(joinErr, domain.ErrCodeNotFound) {
			return joinErr
		}
		// The request fails, but the transaction must commit the attempt.
		return tx.RecordFailedJoinAttempt(ctx, database.RecordFailedJoinAttemptParams{
			AccountID: userID, AttemptedAt: tx.now, WindowStart: tx.now.Add(-joinAttemptWindow),
		})
	})
	if err != nil {
		return domain.Community{}, err
	}
	return community, joinErr
}

// LeaveCommunity ends a membership. A foreign key clears a filter that names the community.
func (s *Service) LeaveCommunity(ctx context.Context, userID, communityID uuid.UUID) error {
	return s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, userID); err != nil {
			return err
		}
		rowCount, err := tx.DeleteMembership(ctx, database.DeleteMembershipParams{ProfileID: userID, CommunityID: communityID})
		if err == nil && rowCount == 0 {
			return domain.ErrNotFound
		}
		return err
	})
}

// checkJoinBlock locks the account first, so that concurrent guesses are counted one by one.
func (tx *transaction) checkJoinBlock(ctx context.Context, userID uuid.UUID) error {
	if _, err := tx.lockOwnAccount(ctx, userID); err != nil {
		return err
	}
	// The stored attempts are those within joinAttemptWindow of the latest, which comes first.
	attemptTimes, err := tx.ListFailedJoinAttempts(ctx, userID)
	if err != nil || len(attemptTimes) < joinAttemptMaxCount {
		return err
	}
	if remaining := attemptTimes[0].Add(joinBlockDuration).Sub(tx.now); remaining > 0 {
		return domain.ErrJoinBlocked.WithRetryAfter(min(remaining, joinBlockDuration))
	}
	return nil
}

func (tx *transaction) joinCommunity(ctx context.Context, userID uuid.UUID, code string) (domain.Community, error) {
	row, err := tx.GetCommunityByCode(ctx, database.GetCommunityByCodeParams{Code: code, ProfileID: userID})
	switch {
	case err != nil:
		return domain.Community{}, replaceNoRows(err, domain.ErrCodeNotFound)
	case row.IsMember:
		return domain.Community{}, domain.ErrAlreadyJoined
	case !row.Active:
		return domain.Community{}, domain.ErrCommunityClosed
	}
	err = tx.CreateMembership(ctx, database.CreateMembershipParams{ProfileID: userID, CommunityID: row.ID, JoinedAt: tx.now})
	return domain.Community{ID: row.ID, Name: row.Name}, err
}
