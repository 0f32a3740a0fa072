package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := h.service.SignUp(ctx, getClientIP(ctx), *request.Body)
	return api.SignUp201JSONResponse(session), err
}

func (h *handlers) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	session, err := h.service.LogIn(ctx, getClientIP(ctx), *request.Body)
	return api.LogIn200JSONResponse(session), err
}

func (h *handlers) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.service.RefreshSession(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(session), err
}

func (h *handlers) LogOut(ctx context.Context, request api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, h.service.LogOut(ctx, request.Body.RefreshToken)
}
