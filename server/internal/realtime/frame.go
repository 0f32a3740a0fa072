package realtime

import (
	"encoding/json"
	"errors"
	"fmt"
	"unicode/utf8"

	"roundmate/server/internal/domain"
)

// The frame types that are not events.
const (
	frameMessageSend     = "message.send"
	frameMessageRead     = "message.read"
	frameMessageAck      = "message.ack"
	frameMessageRejected = "message.rejected"
)

// clientFrame is a parsed ClientFrame. Without an error, exactly one field is set.
type clientFrame struct {
	send *domain.MessageSend
	read *domain.MessageRead
}

// parseClientFrame decodes content. For a malformed message.send it also returns the fields that
// it could decode, so that the rejection can name the clientId.
func parseClientFrame(content []byte) (clientFrame, error) {
	var envelope struct {
		Type string          `json:"type"`
		Data json.RawMessage `json:"data"`
	}
	if err := json.Unmarshal(content, &envelope); err != nil {
		return clientFrame{}, err
	}
	switch envelope.Type {
	case frameMessageSend:
		frame := clientFrame{send: &domain.MessageSend{}}
		err := json.Unmarshal(envelope.Data, frame.send)
		if !utf8.Valid(content) {
			err = errors.New("frame is not valid UTF-8") // Unmarshal substitutes U+FFFD without an error.
		}
		return frame, err
	case frameMessageRead:
		frame := clientFrame{read: &domain.MessageRead{}}
		return frame, json.Unmarshal(envelope.Data, frame.read)
	default:
		return clientFrame{}, fmt.Errorf("unknown frame type %q", envelope.Type)
	}
}

// getClientID returns the clientId of a message.send, and "" for any other frame.
func (f clientFrame) getClientID() string {
	if f.send == nil {
		return ""
	}
	return f.send.ClientID
}

// encodeServerFrame returns a ServerFrame. data is one of the generated models, which always encode.
func encodeServerFrame(frameType string, data any) []byte {
	content, err := json.Marshal(struct {
		Type string `json:"type"`
		Data any    `json:"data"`
	}{frameType, data})
	if err != nil {
		panic(fmt.Errorf("encode %s frame: %w", frameType, err))
	}
	return content
}
