package service

import (
	"context"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// RequestEmailVerification mails a code to the address of the account.
func (s *Service) RequestEmailVerification(ctx context.Context, userID uuid.UUID) error {
	account, err := s.GetAccount(ctx, userID)
	if err != nil {
		return err
	}
	if err := s.admitMailCodeRequest(ctx, account.Email, domain.MailCodeEmailVerification); err != nil {
		return err
	}
	return s.requestMailCode(ctx, userID, domain.MailCodeEmailVerification)
}

// ConfirmEmailVerification marks the address of the account as verified.
func (s *Service) ConfirmEmailVerification(ctx context.Context, userID uuid.UUID, code string) (domain.Account, error) {
	var verified database.Account
	err := s.redeemMailCode(ctx, userID, domain.MailCodeEmailVerification, code, func(tx *transaction) (err error) {
		verified, err = tx.SetEmailVerified(ctx, database.SetEmailVerifiedParams{ID: userID, VerifiedAt: tx.now})
		return err
	})
	if err != nil {
		return domain.Account{}, err
	}
	return buildAccount(verified), nil
}
