package realtime

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
)

const sessionCheckInterval = 5 * time.Second

// WatchSessions closes the sockets of inactive sessions until ctx ends. It covers what has no
// event: a suspension by the operator, and a log-out on another process while Redis is down.
func (h *Handler) WatchSessions(ctx context.Context) {
	for {
		nextCheck := h.clock.After(sessionCheckInterval)
		if err := h.closeInactiveSessions(ctx); err != nil && ctx.Err() == nil {
			h.logger.WarnContext(ctx, "sessions of sockets not checked", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-nextCheck:
		}
	}
}

func (h *Handler) closeInactiveSessions(ctx context.Context) error {
	socketsBySession := map[uuid.UUID][]*socket{}
	for _, open := range h.hub.listSockets() {
		socketsBySession[open.principal.SessionID] = append(socketsBySession[open.principal.SessionID], open)
	}
	if len(socketsBySession) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	inactiveIDs, err := h.service.ListInactiveSessions(ctx, slices.Collect(maps.Keys(socketsBySession)))
	for _, sessionID := range inactiveIDs {
		for _, open := range socketsBySession[sessionID] {
			open.close(errUnauthorized)
		}
	}
	return err
}
