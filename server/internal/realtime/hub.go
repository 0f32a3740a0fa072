// Package realtime serves the WebSocket and delivers live events to it from every server process.
//
// An open socket receives every event of its member. When that cannot be guaranteed, the server
// closes the socket, and the client reconnects and resynchronizes over HTTP.
package realtime

import (
	"encoding/json"
	"slices"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"roundmate/server/internal/domain"
)

// The limits of one member on one process.
const (
	socketMaxCount = 100
	sendsPerSecond = 10
	sendBurst      = 100
)

// delivery is an event in the form that sockets and other processes receive.
type delivery struct {
	Type        domain.EventType `json:"type"`
	RecipientID uuid.UUID        `json:"recipientId"`
	// EndedSessionID is set for domain.EventSessionEnded.
	EndedSessionID uuid.UUID       `json:"endedSessionId,omitzero"`
	Frame          json.RawMessage `json:"frame,omitempty"`
}

func buildDelivery(event domain.Event) delivery {
	result := delivery{Type: event.Type, RecipientID: event.RecipientID}
	if end, isSessionEnd := event.Data.(domain.SessionEnd); isSessionEnd {
		result.EndedSessionID = end.SessionID
	} else if event.Data != nil {
		result.Frame = encodeServerFrame(string(event.Type), event.Data)
	}
	return result
}

// Hub holds the sockets of this process.
type Hub struct {
	mutex           sync.RWMutex
	socketsByMember map[uuid.UUID][]*socket
	isClosed        bool
	openSockets     sync.WaitGroup
}

// NewHub returns an empty Hub.
func NewHub() *Hub {
	return &Hub{socketsByMember: map[uuid.UUID][]*socket{}}
}

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int {
	return len(h.listSockets())
}

// Close refuses new sockets, closes the open ones and waits for their frames in progress.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	h.closeSockets(errShuttingDown)
	h.openSockets.Wait()
}

// addSocket returns a socket that receives events from now on. Pass it to removeSocket afterwards.
func (h *Hub) addSocket(principal domain.Principal) (*socket, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	siblings := h.socketsByMember[principal.UserID]
	if h.isClosed {
		return nil, domain.ErrUnavailable
	}
	if len(siblings) >= socketMaxCount {
		return nil, domain.ErrRateLimited.WithMessage("the member has %d open sockets", socketMaxCount)
	}
	sendLimiter := rate.NewLimiter(sendsPerSecond, sendBurst)
	if len(siblings) > 0 {
		sendLimiter = siblings[0].sendLimiter
	}
	added := newSocket(principal, sendLimiter)
	h.socketsByMember[principal.UserID] = append(siblings, added)
	h.openSockets.Add(1)
	return added, nil
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	memberID := removed.principal.UserID
	h.socketsByMember[memberID] = slices.DeleteFunc(h.socketsByMember[memberID], func(s *socket) bool { return s == removed })
	if len(h.socketsByMember[memberID]) == 0 {
		delete(h.socketsByMember, memberID)
	}
	h.openSockets.Done()
}

func (h *Hub) deliver(event delivery) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, recipient := range h.socketsByMember[event.RecipientID] {
		switch event.Type {
		case domain.EventSessionEnded:
			if recipient.principal.SessionID == event.EndedSessionID {
				recipient.close(errUnauthorized)
			}
		case domain.EventResynchronize:
			recipient.close(errResynchronize)
		default:
			recipient.enqueue(event.Frame)
		}
	}
}

func (h *Hub) closeSockets(cause error) {
	for _, open := range h.listSockets() {
		open.close(cause)
	}
}

func (h *Hub) listSockets() []*socket {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var sockets []*socket
	for _, ofMember := range h.socketsByMember {
		sockets = append(sockets, ofMember...)
	}
	return sockets
}
