package service

import (
	"context"
	"errors"
	"net/netip"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// RequestPasswordReset mails a code. The result is the same for an unknown or suspended account.
func (s *Service) RequestPasswordReset(ctx context.Context, clientIP netip.Addr, input domain.PasswordResetRequest) error {
	if err := input.Normalize(); err != nil {
		return err
	}
	if err := s.limitClientIP(ctx, clientIP); err != nil {
		return err
	}
	if err := s.admitMailCodeRequest(ctx, input.Email, domain.MailCodePasswordReset); err != nil {
		return err
	}
	account, err := s.queries.GetAccountByEmail(ctx, input.Email)
	if err != nil {
		return replaceNoRows(err, nil)
	}
	return ignoreError(s.requestMailCode(ctx, account.ID, domain.MailCodePasswordReset), domain.ErrUnauthorized)
}

// ConfirmPasswordReset sets a new password, ends every session and starts a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, clientIP netip.Addr, input domain.PasswordResetConfirmation) (domain.Session, error) {
	if err := input.Normalize(); err != nil {
		return domain.Session{}, err
	}
	if err := s.limitClientIP(ctx, clientIP); err != nil {
		return domain.Session{}, err
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return domain.Session{}, err
	}
	account, err := s.queries.GetAccountByEmail(ctx, input.Email)
	if err != nil {
		return domain.Session{}, replaceNoRows(err, domain.ErrInvalidCode)
	}
	var session domain.Session
	err = s.redeemMailCode(ctx, account.ID, domain.MailCodePasswordReset, input.Code, func(tx *transaction) (err error) {
		if err := tx.SetPasswordHash(ctx, database.SetPasswordHashParams{ID: account.ID, PasswordHash: passwordHash}); err != nil {
			return err
		}
		if err := tx.endSessions(ctx, account.ID, uuid.Nil); err != nil {
			return err
		}
		session, err = s.startSession(ctx, tx, account.ID)
		return err
	})
	if errors.Is(err, domain.ErrUnauthorized) {
		return domain.Session{}, domain.ErrInvalidCode
	}
	if err == nil {
		s.limiter.Reset(ctx, buildPasswordAttemptKey(input.Email))
	}
	return session, err
}
