package main

import (
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const closeCodeUnauthorized = 4401

type messageKey struct {
	matchID  string
	senderID uuid.UUID
	clientID string
}

type ack struct {
	ClientID       string    `json:"clientId"`
	ID             uuid.UUID `json:"id"`
	SequenceNumber int       `json:"sequenceNumber"`
}

type messageStore struct {
	mutex               sync.Mutex
	acks                map[messageKey]ack
	lastSequenceNumbers map[string]int
}

func newMessageStore() *messageStore {
	return &messageStore{acks: map[messageKey]ack{}, lastSequenceNumbers: map[string]int{}}
}

// handleSocket answers each message.send with message.ack, and closes with 4401 on log-out.
func (s *messageStore) handleSocket(w http.ResponseWriter, r *http.Request, current session) {
	conn, err := new(websocket.Upgrader).Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	defer func() { _ = conn.Close() }()

	go func() {
		select {
		case <-current.ended:
			closeFrame := websocket.FormatCloseMessage(closeCodeUnauthorized, "session ended")
			_ = conn.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(time.Second))
		case <-r.Context().Done():
		}
	}()

	for {
		var frame struct {
			Type string
			Data struct{ MatchID, ClientID string }
		}
		if conn.ReadJSON(&frame) != nil {
			return
		}
		if frame.Type != "message.send" {
			continue
		}
		stored := s.storeMessage(messageKey{frame.Data.MatchID, current.UserID, frame.Data.ClientID})
		if conn.WriteJSON(map[string]any{"type": "message.ack", "data": stored}) != nil {
			return
		}
	}
}

// storeMessage numbers a new key within its match, and returns the earlier ack for a repeated one.
func (s *messageStore) storeMessage(key messageKey) ack {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if _, isStored := s.acks[key]; !isStored {
		s.lastSequenceNumbers[key.matchID]++
		s.acks[key] = ack{key.clientID, uuid.New(), s.lastSequenceNumbers[key.matchID]}
	}
	return s.acks[key]
}
