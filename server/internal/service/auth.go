package service

import (
	"context"
	"errors"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/ratelimit"
)

// passwordAttemptLimit applies per e-mail address. A correct password resets the count.
var passwordAttemptLimit = ratelimit.Limit{Count: 10, Period: 10 * time.Minute}

// SignUp creates an account and starts its first session.
func (s *Service) SignUp(ctx context.Context, clientIP netip.Addr, input domain.SignUpInput) (domain.Session, error) {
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
	var session domain.Session
	err = s.inTransaction(ctx, func(tx *transaction) error {
		accountID, err := tx.CreateAccount(ctx, database.CreateAccountParams{
			Email: input.Email, PasswordHash: passwordHash, Language: *input.Language, CreatedAt: tx.now,
		})
		if err != nil {
			return replaceNoRows(err, domain.ErrEmailTaken)
		}
		session, err = s.startSession(ctx, tx, accountID)
		return err
	})
	return session, err
}

// LogIn starts a session.
func (s *Service) LogIn(ctx context.Context, clientIP netip.Addr, credentials domain.Credentials) (domain.Session, error) {
	if err := s.limitClientIP(ctx, clientIP); err != nil {
		return domain.Session{}, err
	}
	account, err := s.verifyCredentials(ctx, domain.NormalizeEmail(credentials.Email), credentials.Password)
	if err != nil {
		return domain.Session{}, err
	}
	if account.SuspendedAt != nil {
		return domain.Session{}, domain.ErrAccountSuspended
	}
	var session domain.Session
	err = s.inTransaction(ctx, func(tx *transaction) error {
		if err := tx.lockVerifiedAccount(ctx, account); err != nil {
			return err
		}
		session, err = s.startSession(ctx, tx, account.ID)
		return err
	})
	return session, err
}

// ChangePassword sets a new password and ends every other session.
func (s *Service) ChangePassword(ctx context.Context, principal domain.Principal, input domain.PasswordChange) error {
	if err := input.Normalize(); err != nil {
		return err
	}
	err := s.replacePassword(ctx, principal.UserID, principal.SessionID, input)
	if errors.Is(err, domain.ErrInvalidCredentials) {
		// A 401 would make the app refresh its session and repeat the request.
		return domain.NewFieldError("currentPassword", domain.FieldErrorCodeIncorrect)
	}
	return err
}

func (s *Service) replacePassword(ctx context.Context, userID, keptSessionID uuid.UUID, input domain.PasswordChange) error {
	settings, err := s.GetAccount(ctx, userID)
	if err != nil {
		return err
	}
	account, err := s.verifyCredentials(ctx, settings.Email, input.CurrentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(input.NewPassword)
	if err != nil {
		return err
	}
	return s.inTransaction(ctx, func(tx *transaction) error {
		if err := tx.lockVerifiedAccount(ctx, account); err != nil {
			return err
		}
		if err := tx.SetPasswordHash(ctx, database.SetPasswordHashParams{ID: account.ID, PasswordHash: passwordHash}); err != nil {
			return err
		}
		return tx.endSessions(ctx, account.ID, keptSessionID)
	})
}

// verifyCredentials runs outside a transaction, so that bcrypt occupies no connection.
func (s *Service) verifyCredentials(ctx context.Context, email, password string) (database.Account, error) {
	if err := s.limiter.Allow(ctx, buildPasswordAttemptKey(email), passwordAttemptLimit); err != nil {
		return database.Account{}, err
	}
	// bcrypt's comparison ignores the bytes after its limit.
	if len(password) > domain.PasswordMaxBytes {
		return database.Account{}, domain.ErrInvalidCredentials
	}
	account, err := s.queries.GetAccountByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		// Hashing takes as long as comparing, so the response time does not reveal the address.
		_, _ = s.hashPassword(password)
		return database.Account{}, domain.ErrInvalidCredentials
	}
	if err != nil {
		return database.Account{}, err
	}
	if bcrypt.CompareHashAndPassword([]byte(*account.PasswordHash), []byte(password)) != nil {
		return database.Account{}, domain.ErrInvalidCredentials
	}
	s.limiter.Reset(ctx, buildPasswordAttemptKey(email))
	return account, nil
}

// lockVerifiedAccount locks the result of verifyCredentials, and fails if the password has
// changed since the verification.
func (tx *transaction) lockVerifiedAccount(ctx context.Context, verified database.Account) error {
	current, err := tx.lockOwnAccount(ctx, verified.ID)
	if err == nil && *current.PasswordHash != *verified.PasswordHash {
		return domain.ErrInvalidCredentials
	}
	return err
}

func (s *Service) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.settings.PasswordCost)
	return string(hash), err
}

// limitClientIP counts one unauthenticated attempt. An IPv6 client controls a whole /64 network.
func (s *Service) limitClientIP(ctx context.Context, clientIP netip.Addr) error {
	network := netip.PrefixFrom(clientIP, min(clientIP.BitLen(), 64)).Masked()
	return s.limiter.Allow(ctx, "auth:"+network.String(), ratelimit.Limit{Count: s.settings.AuthRateLimitPerMinute, Period: time.Minute})
}

func buildPasswordAttemptKey(email string) string {
	return "password:" + email
}
