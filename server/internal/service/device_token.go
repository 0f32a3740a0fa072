package service

import (
	"context"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// PutDeviceToken binds a push token to the session, and takes it from any other session.
func (s *Service) PutDeviceToken(ctx context.Context, principal domain.Principal, input domain.DeviceTokenInput) error {
	if err := input.Normalize(); err != nil {
		return err
	}
	return s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, principal.UserID); err != nil {
			return err
		}
		// Another account may be registering the same token.
		if err := tx.LockPushToken(ctx, input.PushToken); err != nil {
			return err
		}
		err := tx.DeleteDeviceTokens(ctx, database.DeleteDeviceTokensParams{SessionID: principal.SessionID, PushToken: &input.PushToken})
		if err != nil {
			return err
		}
		rowCount, err := tx.CreateDeviceToken(ctx, database.CreateDeviceTokenParams{
			SessionID: principal.SessionID, PushToken: input.PushToken, Platform: input.Platform,
		})
		if err == nil && rowCount == 0 {
			return domain.ErrUnauthorized
		}
		return err
	})
}

// DeleteDeviceToken removes the push token of a session, if it has one.
func (s *Service) DeleteDeviceToken(ctx context.Context, sessionID uuid.UUID) error {
	return s.queries.DeleteDeviceTokens(ctx, database.DeleteDeviceTokensParams{SessionID: sessionID})
}
