package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.service.GetAccount(ctx, getUserID(ctx))
	return api.GetAccount200JSONResponse(account), err
}

func (h *handlers) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	account, err := h.service.UpdateAccount(ctx, getUserID(ctx), *request.Body)
	return api.UpdateAccount200JSONResponse(account), err
}

func (h *handlers) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.service.ChangePassword(ctx, getPrincipal(ctx), *request.Body)
}

func (h *handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.service.DeleteAccount(ctx, getUserID(ctx))
}

func (h *handlers) PutDeviceToken(ctx context.Context, request api.PutDeviceTokenRequestObject) (api.PutDeviceTokenResponseObject, error) {
	return api.PutDeviceToken204Response{}, h.service.PutDeviceToken(ctx, getPrincipal(ctx), *request.Body)
}

func (h *handlers) DeleteDeviceToken(ctx context.Context, _ api.DeleteDeviceTokenRequestObject) (api.DeleteDeviceTokenResponseObject, error) {
	return api.DeleteDeviceToken204Response{}, h.service.DeleteDeviceToken(ctx, getPrincipal(ctx).SessionID)
}
