package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) GetFilter(ctx context.Context, _ api.GetFilterRequestObject) (api.GetFilterResponseObject, error) {
	filter, err := h.service.GetFilter(ctx, getUserID(ctx))
	return api.GetFilter200JSONResponse(filter), err
}

func (h *handlers) PutFilter(ctx context.Context, request api.PutFilterRequestObject) (api.PutFilterResponseObject, error) {
	filter, err := h.service.PutFilter(ctx, getUserID(ctx), *request.Body)
	return api.PutFilter200JSONResponse(filter), err
}
