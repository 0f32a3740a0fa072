package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/service"
)

const (
	handshakeTimeout = 10 * time.Second
	queryTimeout     = 10 * time.Second
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: handshakeTimeout,
	ReadBufferSize:   1024,
	WriteBufferPool:  &sync.Pool{},
	// A web page cannot send the Authorization header, so there is no cross-site request to refuse.
	// Phones send an Origin that differs from Host behind a proxy.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of OpenSocket writes the error in the API's format.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Handler opens sockets and answers their frames.
type Handler struct {
	hub     *Hub
	service *service.Service
	clock   clockwork.Clock
	logger  *slog.Logger
}

// NewHandler returns a Handler that adds its sockets to hub.
func NewHandler(hub *Hub, useCases *service.Service, clock clockwork.Clock, logger *slog.Logger) *Handler {
	return &Handler{hub: hub, service: useCases, clock: clock, logger: logger}
}

// OpenSocket upgrades an authenticated request and serves the connection in the background.
func (h *Handler) OpenSocket(w http.ResponseWriter, r *http.Request, principal domain.Principal) error {
	// The socket is added before the upgrade, so that a client that resynchronizes as soon as the
	// socket opens misses no event.
	opened, err := h.hub.addSocket(principal)
	if err != nil {
		return err
	}
	expiry := h.clock.AfterFunc(principal.ExpiresAt.Sub(h.clock.Now()), func() { opened.close(errUnauthorized) })
	release := func() {
		expiry.Stop()
		h.hub.removeSocket(opened)
	}
	conn, err := h.upgradeConnection(w, r, principal)
	if err != nil {
		release()
		return err
	}
	// The context of the request ends with this call. Its values identify the socket in the log.
	ctx := context.WithoutCancel(r.Context())
	go func() {
		defer release()
		opened.serve(conn, func(content []byte) { h.handleFrame(ctx, opened, content) })
	}()
	return nil
}

func (h *Handler) upgradeConnection(w http.ResponseWriter, r *http.Request, principal domain.Principal) (*websocket.Conn, error) {
	// The session may have ended between the authentication and addSocket.
	ctx, cancel := context.WithTimeout(r.Context(), queryTimeout)
	defer cancel()
	if err := h.service.CheckSession(ctx, principal.SessionID); err != nil {
		return nil, err
	}
	conn, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return nil, &domain.CodedError{Code: domain.ErrorCodeValidationFailed, Message: err.Error()}
	}
	return conn, nil
}

func (h *Handler) handleFrame(ctx context.Context, sender *socket, content []byte) {
	frame, err := parseClientFrame(content)
	if err != nil {
		rejectFrame(sender, frame, domain.ErrorCodeValidationFailed)
		return
	}
	err = h.executeFrame(ctx, sender, frame)
	if err == nil {
		return
	}
	code := service.ClassifyError(err).Code
	if code == domain.ErrorCodeInternal || code == domain.ErrorCodeUnavailable {
		h.logger.ErrorContext(ctx, "frame failed", "userId", sender.principal.UserID, "error", err)
	}
	if errors.Is(err, domain.ErrUnauthorized) {
		sender.close(errUnauthorized)
	} else if frame.send != nil {
		rejectFrame(sender, frame, code)
	}
}

func (h *Handler) executeFrame(ctx context.Context, sender *socket, frame clientFrame) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	if frame.send != nil && !sender.sendLimiter.AllowN(h.clock.Now(), 1) {
		return domain.ErrRateLimited
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if err := h.service.CheckSession(ctx, sender.principal.SessionID); err != nil {
		return err
	}
	if frame.read != nil {
		return h.service.ReadMessages(ctx, sender.principal.UserID, *frame.read)
	}
	ack, err := h.service.SendMessage(ctx, sender.principal.UserID, *frame.send)
	if err == nil {
		sender.enqueue(encodeServerFrame(frameMessageAck, ack))
	}
	return err
}

func rejectFrame(sender *socket, frame clientFrame, code domain.ErrorCode) {
	sender.enqueue(encodeServerFrame(frameMessageRejected, domain.MessageRejection{ClientID: frame.getClientID(), Code: code}))
}
