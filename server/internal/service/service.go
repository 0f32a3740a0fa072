// Package service holds the use cases. It owns transactions and authorization.
package service

import (
	"context"
	"errors"
	"io/fs"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/ratelimit"
	"roundmate/server/internal/token"
)

// EventPublisher delivers live events. It is called after the commit and cannot fail the request.
type EventPublisher interface {
	Publish(ctx context.Context, events ...domain.Event)
}

// JobNotifier is called after a commit that added an outbox row.
type JobNotifier interface {
	Wake()
}

// RateLimiter counts attempts by key.
type RateLimiter interface {
	Allow(ctx context.Context, key string, limit ratelimit.Limit) error
	Reset(ctx context.Context, key string)
}

// MediaStore holds the files of images.
type MediaStore interface {
	Save(id uuid.UUID, files map[domain.ImageSize][]byte) error
	Open(id uuid.UUID, size domain.ImageSize) (fs.File, error)
	Remove(id uuid.UUID) error
}

// Settings holds the values that the use cases take from the configuration.
type Settings struct {
	PasswordCost           int
	AccessTokenLifetime    time.Duration
	AuthRateLimitPerMinute int
}

// Dependencies holds the arguments of New.
type Dependencies struct {
	Pool       *pgxpool.Pool
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Signer     token.Signer
	Limiter    RateLimiter
	MediaStore MediaStore
	Events     EventPublisher
	Jobs       JobNotifier
	// PushSender and MailSender are nil when the operator has not configured them.
	PushSender PushSender
	MailSender MailSender
	Settings   Settings
}

// Service has one method per use case.
type Service struct {
	pool       *pgxpool.Pool
	queries    *database.Queries
	clock      clockwork.Clock
	logger     *slog.Logger
	signer     token.Signer
	limiter    RateLimiter
	mediaStore MediaStore
	events     EventPublisher
	jobs       JobNotifier
	pushSender PushSender
	mailSender MailSender
	settings   Settings
}

// New returns a Service.
func New(dependencies Dependencies) *Service {
	return &Service{
		pool:       dependencies.Pool,
		queries:    database.New(dependencies.Pool),
		clock:      dependencies.Clock,
		logger:     dependencies.Logger,
		signer:     dependencies.Signer,
		limiter:    dependencies.Limiter,
		mediaStore: dependencies.MediaStore,
		events:     dependencies.Events,
		jobs:       dependencies.Jobs,
		pushSender: dependencies.PushSender,
		mailSender: dependencies.MailSender,
		settings:   dependencies.Settings,
	}
}

// CheckReadiness fails while PostgreSQL is unreachable. Requests do not depend on Redis.
func (s *Service) CheckReadiness(ctx context.Context) error {
	return s.pool.Ping(ctx)
}

// now has the API's precision, so that a stored time equals the time that clients receive.
func (s *Service) now() time.Time {
	return s.clock.Now().Truncate(time.Millisecond)
}

// ClassifyError returns what a client may learn about err.
func ClassifyError(err error) *domain.CodedError {
	if coded, ok := errors.AsType[*domain.CodedError](err); ok {
		return coded
	}
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return domain.ErrUnavailable
	}
	return domain.ErrInternal
}

// replaceNoRows returns replacement if err is pgx.ErrNoRows, and err otherwise.
func replaceNoRows(err, replacement error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return replacement
	}
	return err
}
