package service

import (
	"context"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/token"
)

// sessionIdleLifetime is how long a session lasts after its last refresh.
const sessionIdleLifetime = 180 * 24 * time.Hour

// Authenticate returns the principal of a valid access token whose session is active.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (domain.Principal, error) {
	principal, err := s.signer.Verify(token.Access, accessToken, s.now())
	if err != nil {
		return domain.Principal{}, err
	}
	return principal, s.CheckSession(ctx, principal.SessionID)
}

// CheckSession returns domain.ErrUnauthorized if the session has ended or its account is suspended.
func (s *Service) CheckSession(ctx context.Context, sessionID uuid.UUID) error {
	isActive, err := s.queries.IsSessionActive(ctx, sessionID)
	if err == nil && !isActive {
		return domain.ErrUnauthorized
	}
	return err
}

// ListInactiveSessions returns those of sessionIDs that CheckSession refuses.
func (s *Service) ListInactiveSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	return s.queries.ListInactiveSessionIDs(ctx, sessionIDs)
}

// RefreshSession issues new tokens. A refresh token stays valid until one of its successors is
// used, so that a client can repeat a request whose response was lost. Use after that means that
// two parties hold the session's tokens, and ends the session.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (domain.Session, error) {
	principal, err := s.signer.Verify(token.Refresh, refreshToken, s.now())
	if err != nil {
		return domain.Session{}, err
	}
	var session domain.Session
	isSuperseded := false
	err = s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, principal.UserID); err != nil {
			return err
		}
		if isSuperseded, err = tx.redeemRefreshToken(ctx, principal.SessionID, refreshToken); err != nil {
			return err
		}
		if isSuperseded {
			return tx.endSession(ctx, principal)
		}
		session, err = s.issueTokens(ctx, tx, principal.UserID, principal.SessionID)
		return err
	})
	if err == nil && isSuperseded {
		return domain.Session{}, domain.ErrUnauthorized
	}
	return session, err
}

// LogOut ends the session of refreshToken. An invalid token has no session, which is not an error.
func (s *Service) LogOut(ctx context.Context, refreshToken string) error {
	principal, err := s.signer.Verify(token.Refresh, refreshToken, s.now())
	if errors.Is(err, domain.ErrUnauthorized) {
		return nil
	}
	return s.inTransaction(ctx, func(tx *transaction) error {
		if err := tx.lockAccount(ctx, principal.UserID); err != nil {
			return err
		}
		return tx.endSession(ctx, principal)
	})
}

// RemoveExpiredSessions deletes the sessions, and with them the device tokens, that no refresh
// token can continue.
func (s *Service) RemoveExpiredSessions(ctx context.Context) error {
	return s.queries.DeleteExpiredSessions(ctx, s.now())
}

func (s *Service) startSession(ctx context.Context, tx *transaction, accountID uuid.UUID) (domain.Session, error) {
	sessionID, err := tx.CreateSession(ctx, database.CreateSessionParams{
		AccountID: accountID, CreatedAt: tx.now, ExpiresAt: tx.now.Add(sessionIdleLifetime),
	})
	if err != nil {
		return domain.Session{}, err
	}
	return s.issueTokens(ctx, tx, accountID, sessionID)
}

func (s *Service) issueTokens(ctx context.Context, tx *transaction, userID, sessionID uuid.UUID) (domain.Session, error) {
	sign := func(audience token.Audience, lifetime time.Duration) (string, error) {
		return s.signer.Sign(audience, domain.Principal{UserID: userID, SessionID: sessionID, ExpiresAt: tx.now.Add(lifetime)})
	}
	accessToken, accessErr := sign(token.Access, s.settings.AccessTokenLifetime)
	refreshToken, refreshErr := sign(token.Refresh, sessionIdleLifetime)
	if err := errors.Join(accessErr, refreshErr); err != nil {
		return domain.Session{}, err
	}
	err := tx.CreateRefreshToken(ctx, database.CreateRefreshTokenParams{SessionID: sessionID, TokenHash: hashToken(refreshToken)})
	return domain.Session{UserID: userID, AccessToken: accessToken, RefreshToken: refreshToken}, err
}

// redeemRefreshToken extends the session and records the use of a correctly signed token.
func (tx *transaction) redeemRefreshToken(ctx context.Context, sessionID uuid.UUID, refreshToken string) (isSuperseded bool, err error) {
	rowCount, err := tx.ExtendSession(ctx, database.ExtendSessionParams{ID: sessionID, ExpiresAt: tx.now.Add(sessionIdleLifetime)})
	if err != nil {
		return false, err
	}
	if rowCount == 0 {
		return false, domain.ErrUnauthorized
	}
	key := database.IsRefreshTokenUsedParams{SessionID: sessionID, TokenHash: hashToken(refreshToken)}
	isUsed, err := tx.IsRefreshTokenUsed(ctx, key)
	if errors.Is(err, pgx.ErrNoRows) {
		return true, nil
	}
	if err != nil || isUsed {
		return false, err
	}
	return false, tx.UseRefreshToken(ctx, database.UseRefreshTokenParams(key))
}

func (tx *transaction) endSession(ctx context.Context, principal domain.Principal) error {
	rowCount, err := tx.DeleteSession(ctx, principal.SessionID)
	if rowCount > 0 {
		tx.publishSessionEnd(principal.UserID, principal.SessionID)
	}
	return err
}

// endSessions ends every session of an account except keptSessionID, which may be uuid.Nil.
func (tx *transaction) endSessions(ctx context.Context, accountID, keptSessionID uuid.UUID) error {
	sessionIDs, err := tx.DeleteOtherSessions(ctx, database.DeleteOtherSessionsParams{AccountID: accountID, KeptSessionID: keptSessionID})
	for _, sessionID := range sessionIDs {
		tx.publishSessionEnd(accountID, sessionID)
	}
	return err
}

func (tx *transaction) publishSessionEnd(accountID, sessionID uuid.UUID) {
	tx.publish(domain.Event{Type: domain.EventSessionEnded, RecipientID: accountID, Data: domain.SessionEnd{SessionID: sessionID}})
}

func hashToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}
