package service

import (
	"context"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// DeleteAccount erases the personal data of userID and ends its sessions. Its matches remain, so
// that the partners can read their chats.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, userID); err != nil {
			return err
		}
		if err := tx.endSessions(ctx, userID, uuid.Nil); err != nil {
			return err
		}
		// Sending a message locks its match, so no message can be stored after the deletion.
		matches, err := tx.LockMemberMatches(ctx, userID)
		if err != nil {
			return err
		}
		if err := tx.EraseAccountData(ctx, database.EraseAccountDataParams{AccountID: userID, DeletedAt: tx.now}); err != nil {
			return err
		}
		mediaIDs, err := tx.ListOwnedMediaIDs(ctx, userID)
		if err != nil {
			return err
		}
		if err := tx.removeMedia(ctx, mediaIDs); err != nil {
			return err
		}
		var partnerViews database.ListMatchesByIDParams
		for _, match := range matches {
			partnerViews.MatchIds = append(partnerViews.MatchIds, match.ID)
			partnerViews.MemberIds = append(partnerViews.MemberIds, match.PartnerID)
		}
		return tx.publishMatches(ctx, domain.EventMatchUpdated, partnerViews)
	})
}
