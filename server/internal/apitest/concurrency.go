package apitest

import (
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// SendConcurrently starts the requests at the same instant and returns their responses in order.
func SendConcurrently(requests ...func() *Response) []*Response {
	responses := make([]*Response, len(requests))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() {
			<-start
			responses[index] = send()
		})
	}
	close(start)
	group.Wait()
	return responses
}

// SendInLockOrder holds the locks of lockStatement and starts each request once the previous one
// waits for a lock. It then releases the locks and returns the responses in order.
func (s *Server) SendInLockOrder(lockStatement string, requests ...func() *Response) []*Response {
	s.t.Helper()
	responses := make([]*Response, len(requests))
	var group sync.WaitGroup
	require.NoError(s.t, pgx.BeginFunc(s.t.Context(), s.Pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(s.t.Context(), lockStatement); err != nil {
			return err
		}
		for index, send := range requests {
			group.Go(func() { responses[index] = send() })
			s.WaitForLockWaiters(index + 1)
		}
		return nil
	}))
	group.Wait()
	return responses
}

// WaitForLockWaiters waits until at least waiterCount statements wait for a lock.
func (s *Server) WaitForLockWaiters(waiterCount int) {
	s.t.Helper()
	WaitUntil(s.t, "the statements wait for a lock", func() bool {
		return s.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") >= waiterCount
	})
}

// CountStatuses returns the number of responses for each status.
func CountStatuses(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
