package domain

import (
	"time"

	"github.com/google/uuid"
)

// JobKind names the handler of an outbox row. A payload that changes incompatibly needs a new kind.
type JobKind string

// The job kinds, each with its payload type.
const (
	JobSendPush         JobKind = "push.send"     // SendPushPayload
	JobSendActivityMail JobKind = "mail.activity" // SendActivityMailPayload
	JobSendMailCode     JobKind = "mail.code"     // SendMailCodePayload
	JobRemoveMedia      JobKind = "media.remove"  // RemoveMediaPayload
)

// JobAttempt names one attempt to run an outbox row.
type JobAttempt struct {
	JobID int64   `json:"jobId"`
	Kind  JobKind `json:"kind"`
	// Index is the number of earlier attempts.
	Index int32 `json:"index"`
}

// Activity is a new match or a new message that a member must be notified of.
type Activity struct {
	MatchID     string    `json:"matchId"`
	RecipientID uuid.UUID `json:"recipientId"`
	// SequenceNumber names the message. It is 0 for the match itself.
	SequenceNumber int `json:"sequenceNumber"`
}

// IsMessage reports whether the activity is a message, not a match.
func (a Activity) IsMessage() bool {
	return a.SequenceNumber > 0
}

// IsSeenIn reports whether the recipient, whose view of the match is match, has seen the activity.
func (a Activity) IsSeenIn(match Match) bool {
	if a.IsMessage() {
		return a.SequenceNumber <= match.ReadSequenceNumber
	}
	return match.IsSeen
}

// SendPushPayload names a device by its session, so that a token that has moved to another
// session is not used.
type SendPushPayload struct {
	Activity
	SessionID uuid.UUID `json:"sessionId"`
}

// SendActivityMailPayload names an activity that causes a mail unless the recipient sees it first.
type SendActivityMailPayload struct {
	Activity
	OccurredAt time.Time `json:"occurredAt"`
}

// SendMailCodePayload names a row of mail_codes. The job generates the code, so that it is never
// stored in clear.
type SendMailCodePayload struct {
	RequestID uuid.UUID `json:"requestId"`
}

// RemoveMediaPayload names images that have no row any more and whose files must be removed.
type RemoveMediaPayload struct {
	MediaIDs []uuid.UUID `json:"mediaIds"`
}
