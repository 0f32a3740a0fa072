package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) ListCommunities(ctx context.Context, _ api.ListCommunitiesRequestObject) (api.ListCommunitiesResponseObject, error) {
	list, err := h.service.ListCommunities(ctx, getUserID(ctx))
	return api.ListCommunities200JSONResponse(list), err
}

func (h *handlers) JoinCommunity(ctx context.Context, request api.JoinCommunityRequestObject) (api.JoinCommunityResponseObject, error) {
	community, err := h.service.JoinCommunity(ctx, getUserID(ctx), request.Body.Code)
	return api.JoinCommunity200JSONResponse(community), err
}

func (h *handlers) LeaveCommunity(ctx context.Context, request api.LeaveCommunityRequestObject) (api.LeaveCommunityResponseObject, error) {
	return api.LeaveCommunity204Response{}, h.service.LeaveCommunity(ctx, getUserID(ctx), request.ID)
}
