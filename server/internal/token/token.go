// Package token signs and verifies access tokens and refresh tokens.
package token

import (
	"crypto/rand"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"roundmate/server/internal/domain"
)

// Audience keeps one kind of token from being accepted as the other.
type Audience string

// The kinds of token.
const (
	Access  Audience = "roundmate:access"
	Refresh Audience = "roundmate:refresh"
)

type claims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// Signer signs and verifies tokens with HMAC-SHA256.
type Signer struct {
	secret []byte
}

// NewSigner returns a Signer for secret.
func NewSigner(secret string) Signer {
	return Signer{secret: []byte(secret)}
}

// Sign returns a unique token for principal.
func (s Signer) Sign(audience Audience, principal domain.Principal) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        rand.Text(),
			Subject:   principal.UserID.String(),
			Audience:  jwt.ClaimStrings{string(audience)},
			ExpiresAt: jwt.NewNumericDate(principal.ExpiresAt),
		},
		SessionID: principal.SessionID,
	}).SignedString(s.secret)
}

// Verify returns the principal of a token that is valid at now, or domain.ErrUnauthorized.
func (s Signer) Verify(audience Audience, token string, now time.Time) (domain.Principal, error) {
	var parsed claims
	_, err := jwt.ParseWithClaims(token, &parsed,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(string(audience)),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(func() time.Time { return now }),
	)
	if err != nil {
		return domain.Principal{}, domain.ErrUnauthorized
	}
	userID, err := uuid.Parse(parsed.Subject)
	if err != nil {
		return domain.Principal{}, domain.ErrUnauthorized
	}
	return domain.Principal{UserID: userID, SessionID: parsed.SessionID, ExpiresAt: parsed.ExpiresAt.Time}, nil
}
