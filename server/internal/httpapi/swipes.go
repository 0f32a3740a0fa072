package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) CreateSwipe(ctx context.Context, request api.CreateSwipeRequestObject) (api.CreateSwipeResponseObject, error) {
	result, err := h.service.CreateSwipe(ctx, getUserID(ctx), *request.Body)
	return api.CreateSwipe200JSONResponse(result), err
}

func (h *handlers) UndoPass(ctx context.Context, request api.UndoPassRequestObject) (api.UndoPassResponseObject, error) {
	return api.UndoPass204Response{}, h.service.UndoPass(ctx, getUserID(ctx), request.ToID)
}
