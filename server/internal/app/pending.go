package app

import (
	"context"

	"roundmate/server/internal/domain"
)

// pendingRealtime is temporary: it discards events until the fan-out and the relay exist.
type pendingRealtime struct{}

func (pendingRealtime) Publish(context.Context, ...domain.Event) {}

func (pendingRealtime) Wake() {}
