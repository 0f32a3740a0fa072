package apitest

import (
	"context"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// StartJobs runs the relay, the worker and the cleanup until the test ends. Without it, outbox
// rows stay in the database.
func (s *Server) StartJobs() {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- s.App.RunJobs(ctx) }()
	s.t.Cleanup(func() {
		cancel()
		assert.NoError(s.t, <-result)
		s.DeleteQueue()
	})
}

// WaitForJobs waits until no job is due or running.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	WaitUntil(s.t, "the due jobs have run", func() bool {
		return s.CountRows("outbox WHERE run_at <= $1 OR attempt_count > 0", s.Clock.Now()) == 0
	})
}

// GetQueueName returns the name of the server's asynq queue.
func (s *Server) GetQueueName() string {
	return "roundmate:" + s.Pool.Config().ConnConfig.Database
}

// DeleteQueue removes the keys that asynq leaves in the shared Redis.
func (s *Server) DeleteQueue() {
	options, err := redis.ParseURL(s.Config.RedisURL)
	require.NoError(s.t, err)
	client := redis.NewClient(options)
	defer client.Close()

	ctx, queue := context.Background(), s.GetQueueName()
	client.SRem(ctx, "asynq:queues", queue)
	for key := range client.Scan(ctx, 0, "asynq:{"+queue+"}:*", 1000).Iterator().Vals(ctx) {
		client.Del(ctx, key)
	}
}
