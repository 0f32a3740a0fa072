package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.service.ListMessages(ctx, getUserID(ctx), request.MatchID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}
