package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.service.RequestPasswordReset(ctx, getClientIP(ctx), *request.Body)
}

func (h *handlers) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	session, err := h.service.ConfirmPasswordReset(ctx, getClientIP(ctx), *request.Body)
	return api.ConfirmPasswordReset200JSONResponse(session), err
}

func (h *handlers) RequestEmailVerification(ctx context.Context, _ api.RequestEmailVerificationRequestObject) (api.RequestEmailVerificationResponseObject, error) {
	return api.RequestEmailVerification204Response{}, h.service.RequestEmailVerification(ctx, getUserID(ctx))
}

func (h *handlers) ConfirmEmailVerification(ctx context.Context, request api.ConfirmEmailVerificationRequestObject) (api.ConfirmEmailVerificationResponseObject, error) {
	account, err := h.service.ConfirmEmailVerification(ctx, getUserID(ctx), request.Body.Code)
	return api.ConfirmEmailVerification200JSONResponse(account), err
}
