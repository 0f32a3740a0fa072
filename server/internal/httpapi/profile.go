package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) GetOwnProfile(ctx context.Context, _ api.GetOwnProfileRequestObject) (api.GetOwnProfileResponseObject, error) {
	profile, err := h.service.GetOwnProfile(ctx, getUserID(ctx))
	return api.GetOwnProfile200JSONResponse(profile), err
}

func (h *handlers) PutProfile(ctx context.Context, request api.PutProfileRequestObject) (api.PutProfileResponseObject, error) {
	profile, err := h.service.PutProfile(ctx, getUserID(ctx), *request.Body)
	return api.PutProfile200JSONResponse(profile), err
}
