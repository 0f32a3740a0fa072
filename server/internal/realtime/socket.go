package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"roundmate/server/internal/domain"
)

const (
	// The longest valid frame has 25 KB, when every character is an escaped surrogate pair.
	frameMaxBytes = 64 << 10
	// A socket that is this many frames behind is a slow reader.
	outgoingQueueLength = 256

	// Above this rate, frames of any type are read with a delay.
	framesPerSecond = 100
	frameBurst      = 500

	pingInterval          = 25 * time.Second
	idleTimeout           = 60 * time.Second
	writeTimeout          = 10 * time.Second
	closeHandshakeTimeout = time.Second
)

// The causes for which the server closes a socket.
var (
	errUnauthorized  = &websocket.CloseError{Code: 4401, Text: "token expired or session ended"}
	errShuttingDown  = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "server is shutting down"}
	errResynchronize = &websocket.CloseError{Code: websocket.CloseServiceRestart, Text: "events may have been lost"}
	errSlowReader    = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "outgoing queue is full"}
	errDisconnected  = &websocket.CloseError{Code: websocket.CloseNormalClosure}
)

// socket is the state of one connection. enqueue and close never block.
type socket struct {
	principal domain.Principal
	// sendLimiter is shared by the sockets of one member.
	sendLimiter *rate.Limiter
	outgoing    chan []byte
	// lifetime ends when the socket is asked to close. Its cause is a *websocket.CloseError.
	lifetime context.Context
	close    context.CancelCauseFunc
}

func newSocket(principal domain.Principal, sendLimiter *rate.Limiter) *socket {
	s := &socket{principal: principal, sendLimiter: sendLimiter, outgoing: make(chan []byte, outgoingQueueLength)}
	s.lifetime, s.close = context.WithCancelCause(context.Background())
	return s
}

func (s *socket) enqueue(frame []byte) {
	select {
	case s.outgoing <- frame:
	default:
		s.close(errSlowReader)
	}
}

// serve runs the one reader and the one writer of conn, and returns after it has closed conn.
func (s *socket) serve(conn *websocket.Conn, handleFrame func(content []byte)) {
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		defer s.close(errDisconnected)
		s.readFrames(conn, handleFrame)
	}()

	if s.writeFrames(conn) == nil {
		// Closing a TCP connection with unread input resets it, which can discard the close frame.
		select {
		case <-readerDone:
		case <-time.After(closeHandshakeTimeout):
		}
	}
	s.close(errDisconnected)
	_ = conn.Close()
	<-readerDone
}

// readFrames returns when conn fails or closes, or when the client sends nothing for idleTimeout.
func (s *socket) readFrames(conn *websocket.Conn, handleFrame func(content []byte)) {
	extendDeadline := func() error { return conn.SetReadDeadline(time.Now().Add(idleTimeout)) }
	conn.SetPongHandler(func(string) error { return extendDeadline() })
	conn.SetReadLimit(frameMaxBytes)
	throttle := rate.NewLimiter(framesPerSecond, frameBurst)

	for extendDeadline() == nil {
		_, content, err := conn.ReadMessage()
		if err != nil {
			return
		}
		// Wait fails once the socket is closing, so later frames are discarded.
		if throttle.Wait(s.lifetime) == nil {
			handleFrame(content)
		}
	}
}

// writeFrames writes frames and pings until the socket is asked to close, and then the close frame.
func (s *socket) writeFrames(conn *websocket.Conn) error {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for s.lifetime.Err() == nil {
		var err error
		select {
		case frame := <-s.outgoing:
			err = writeMessage(conn, websocket.TextMessage, frame)
		case <-pings.C:
			err = writeMessage(conn, websocket.PingMessage, nil)
		case <-s.lifetime.Done():
		}
		if err != nil {
			return err
		}
	}
	cause, _ := errors.AsType[*websocket.CloseError](context.Cause(s.lifetime))
	return writeMessage(conn, websocket.CloseMessage, websocket.FormatCloseMessage(cause.Code, cause.Text))
}

func writeMessage(conn *websocket.Conn, messageType int, content []byte) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return conn.WriteMessage(messageType, content)
}
