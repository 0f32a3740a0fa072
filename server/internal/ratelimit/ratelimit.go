// Package ratelimit counts attempts in Redis, across all server processes.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"roundmate/server/internal/domain"
)

// redisTimeout bounds the delay that an unresponsive Redis adds to a request.
const redisTimeout = time.Second

// Limit allows a burst of Count attempts, and restores one attempt every Period / Count.
type Limit struct {
	Count  int
	Period time.Duration
}

// Limiter allows every attempt while Redis is unreachable, so that members can still sign in.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
	logger    *slog.Logger
}

// New returns a Limiter whose keys start with namespace.
func New(client *redis.Client, namespace string, logger *slog.Logger) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace, logger: logger}
}

// Allow counts one attempt for key, and returns domain.ErrRateLimited if it exceeds limit.
func (l *Limiter) Allow(ctx context.Context, key string, limit Limit) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	result, err := l.limiter.Allow(ctx, l.buildRedisKey(key),
		redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period})
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit not applied", "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return domain.ErrRateLimited.WithRetryAfter(result.RetryAfter)
	}
	return nil
}

// Reset discards the attempts of key.
func (l *Limiter) Reset(ctx context.Context, key string) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := l.limiter.Reset(ctx, l.buildRedisKey(key)); err != nil {
		l.logger.WarnContext(ctx, "rate limit not reset", "error", err)
	}
}

// buildRedisKey hashes key, which may hold an e-mail address or an IP address.
func (l *Limiter) buildRedisKey(key string) string {
	return fmt.Sprintf("%s:%x", l.namespace, sha256.Sum256([]byte(key)))
}
