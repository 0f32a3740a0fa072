package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) ListMatches(ctx context.Context, request api.ListMatchesRequestObject) (api.ListMatchesResponseObject, error) {
	page, err := h.service.ListMatches(ctx, getUserID(ctx), request.Params)
	return api.ListMatches200JSONResponse(page), err
}

func (h *handlers) GetMatch(ctx context.Context, request api.GetMatchRequestObject) (api.GetMatchResponseObject, error) {
	match, err := h.service.GetMatch(ctx, getUserID(ctx), request.MatchID)
	return api.GetMatch200JSONResponse(match), err
}

func (h *handlers) MarkMatchSeen(ctx context.Context, request api.MarkMatchSeenRequestObject) (api.MarkMatchSeenResponseObject, error) {
	return api.MarkMatchSeen204Response{}, h.service.MarkMatchSeen(ctx, getUserID(ctx), request.MatchID)
}

func (h *handlers) Unmatch(ctx context.Context, request api.UnmatchRequestObject) (api.UnmatchResponseObject, error) {
	return api.Unmatch204Response{}, h.service.Unmatch(ctx, getUserID(ctx), request.MatchID)
}
