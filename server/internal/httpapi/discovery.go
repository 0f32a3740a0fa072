package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) ListSuggestions(ctx context.Context, request api.ListSuggestionsRequestObject) (api.ListSuggestionsResponseObject, error) {
	page, err := h.service.ListSuggestions(ctx, getUserID(ctx), *request.Params.Limit, request.Params.Cursor)
	return api.ListSuggestions200JSONResponse(page), err
}

func (h *handlers) ListInboundLikes(ctx context.Context, request api.ListInboundLikesRequestObject) (api.ListInboundLikesResponseObject, error) {
	page, err := h.service.ListInboundLikes(ctx, getUserID(ctx), *request.Params.Limit, request.Params.Cursor)
	return api.ListInboundLikes200JSONResponse(page), err
}

func (h *handlers) GetProfile(ctx context.Context, request api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	suggestion, err := h.service.GetProfile(ctx, getUserID(ctx), request.ID)
	return api.GetProfile200JSONResponse(suggestion), err
}
