package service

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// transaction runs queries and collects what must follow the commit.
//
// To avoid deadlocks, lock rows in this order: accounts, sessions, matches, match_members.
type transaction struct {
	*database.Queries
	now     time.Time
	events  []domain.Event
	hasJobs bool
}

// inTransaction commits if work returns nil, and then publishes the events and starts the jobs.
func (s *Service) inTransaction(ctx context.Context, work func(tx *transaction) error) error {
	tx := &transaction{now: s.now()}
	isCommitting := false
	err := pgx.BeginFunc(ctx, s.pool, func(connection pgx.Tx) error {
		tx.Queries = s.queries.WithTx(connection)
		err := work(tx)
		isCommitting = err == nil
		return err
	})
	if err != nil {
		if isCommitting {
			// The commit may have succeeded with only its confirmation lost.
			s.events.Publish(context.WithoutCancel(ctx), buildResynchronizeEvents(tx.events)...)
		}
		return err
	}
	if len(tx.events) > 0 {
		// The recipients need the events even if the sender has disconnected.
		s.events.Publish(context.WithoutCancel(ctx), tx.events...)
	}
	if tx.hasJobs {
		s.jobs.Wake()
	}
	return nil
}

func buildResynchronizeEvents(uncertain []domain.Event) []domain.Event {
	events := make([]domain.Event, len(uncertain))
	for index, event := range uncertain {
		events[index] = domain.Event{Type: domain.EventResynchronize, RecipientID: event.RecipientID}
	}
	return events
}

// publish delivers events after the commit.
func (tx *transaction) publish(events ...domain.Event) {
	tx.events = append(tx.events, events...)
}

// addJob writes an outbox row, which runs after the commit and not before runAt.
func (tx *transaction) addJob(ctx context.Context, kind domain.JobKind, payload any, runAt time.Time) error {
	data, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	tx.hasJobs = true
	return tx.CreateJob(ctx, database.CreateJobParams{Kind: kind, Payload: data, RunAt: runAt})
}

// lockAccount serializes the writes of a member, whatever the state of the account.
func (tx *transaction) lockAccount(ctx context.Context, accountID uuid.UUID) error {
	_, err := tx.LockAccounts(ctx, []uuid.UUID{accountID})
	return err
}

// lockOwnAccount is lockAccount for a request. It fails if the account was deleted or suspended
// after the request was authenticated.
func (tx *transaction) lockOwnAccount(ctx context.Context, userID uuid.UUID) (database.Account, error) {
	own, _, err := tx.lockPair(ctx, userID, userID)
	return own, err
}

// lockPair is lockOwnAccount for a write that involves a second account, which must exist.
// The lock is a statement of its own: under READ COMMITTED, only later statements see what the
// previous holder of the lock committed.
func (tx *transaction) lockPair(ctx context.Context, userID, otherID uuid.UUID) (own, other database.Account, err error) {
	accounts, err := tx.LockAccounts(ctx, []uuid.UUID{userID, otherID})
	if err != nil {
		return own, other, err
	}
	for _, account := range accounts {
		if account.ID == userID {
			own = account
		}
		if account.ID == otherID {
			other = account
		}
	}
	switch {
	case !isActive(own):
		return own, other, domain.ErrUnauthorized
	case other.ID == uuid.Nil:
		return own, other, domain.ErrNotFound
	}
	return own, other, nil
}

func isActive(account database.Account) bool {
	return account.ID != uuid.Nil && account.DeletedAt == nil && account.SuspendedAt == nil
}
