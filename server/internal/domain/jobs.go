package domain

import "github.com/google/uuid"

// JobKind names the handler of an outbox row.
type JobKind string

// The job kinds, each with its payload type.
const (
	JobNotifyMatch JobKind = "match.notify" // NotifyMatchPayload
	JobRemoveMedia JobKind = "media.remove" // RemoveMediaPayload
)

// NotifyMatchPayload names one member of a new match.
type NotifyMatchPayload struct {
	MatchID     string    `json:"matchId"`
	RecipientID uuid.UUID `json:"recipientId"`
}

// RemoveMediaPayload names images that have no row any more and whose files must be removed.
type RemoveMediaPayload struct {
	MediaIDs []uuid.UUID `json:"mediaIds"`
}
