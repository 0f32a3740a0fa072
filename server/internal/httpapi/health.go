package httpapi

import (
	"context"
	"errors"
	"time"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/httpapi/api"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h *handlers) HeadHealth(context.Context, api.HeadHealthRequestObject) (api.HeadHealthResponseObject, error) {
	return api.HeadHealth204Response{}, nil
}

func (h *handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if h.isShuttingDown() {
		return nil, domain.ErrUnavailable
	}
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.service.CheckReadiness(ctx); err != nil {
		return nil, errors.Join(domain.ErrUnavailable, err)
	}
	return api.GetReadiness204Response{}, nil
}
