package domain

import "github.com/google/uuid"

// EventType is the `type` of a ServerFrame, or names a cause to close sockets.
type EventType string

// The event types, each with the type of Event.Data.
const (
	EventMatchNew       EventType = "match.new"       // Match
	EventMatchUpdated   EventType = "match.updated"   // Match
	EventMatchUnmatched EventType = "match.unmatched" // MatchEnd
	EventMessageNew     EventType = "message.new"     // Message
	EventMessageRead    EventType = "message.read"    // ReadReceipt
	EventResynchronize  EventType = "resynchronize"   // nil; closes sockets and is no frame
	EventSessionEnded   EventType = "session.ended"   // SessionEnd; closes sockets and is no frame
)

// Event is a live event for every device of one member.
type Event struct {
	Type        EventType
	RecipientID uuid.UUID
	Data        any
}

// SessionEnd names a session whose sockets must close.
type SessionEnd struct {
	SessionID uuid.UUID `json:"sessionId"`
}
