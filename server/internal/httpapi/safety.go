package httpapi

import (
	"context"

	"roundmate/server/internal/httpapi/api"
)

func (h *handlers) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	return api.CreateReport201Response{}, h.service.CreateReport(ctx, getUserID(ctx), *request.Body)
}

func (h *handlers) CreateBlock(ctx context.Context, request api.CreateBlockRequestObject) (api.CreateBlockResponseObject, error) {
	return api.CreateBlock204Response{}, h.service.CreateBlock(ctx, getUserID(ctx), request.Body.TargetID)
}
