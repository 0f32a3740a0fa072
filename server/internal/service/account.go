package service

import (
	"context"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// GetAccount returns the settings of an account.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (domain.Account, error) {
	account, err := s.queries.GetAccount(ctx, userID)
	if err != nil {
		return domain.Account{}, err
	}
	if !isActive(account) {
		return domain.Account{}, domain.ErrUnauthorized
	}
	return buildAccount(account), nil
}

// UpdateAccount changes the settings that update holds.
func (s *Service) UpdateAccount(ctx context.Context, userID uuid.UUID, update domain.AccountUpdate) (domain.Account, error) {
	account, err := s.queries.UpdateAccountSettings(ctx, database.UpdateAccountSettingsParams{
		ID: userID, NotificationsEnabled: update.NotificationsEnabled, NewLanguage: (*string)(update.Language),
	})
	if err != nil {
		return domain.Account{}, replaceNoRows(err, domain.ErrUnauthorized)
	}
	return buildAccount(account), nil
}

// buildAccount converts the row of an account that is not deleted.
func buildAccount(account database.Account) domain.Account {
	return domain.Account{
		Email:                *account.Email,
		IsEmailVerified:      account.EmailVerifiedAt != nil,
		NotificationsEnabled: account.NotificationsEnabled,
		Language:             account.Language,
	}
}
