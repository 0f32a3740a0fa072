package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/httpapi/api"
)

// An id never names other content. Shared caches are excluded because they would keep serving a
// deleted image.
const mediaCacheControl = "private, max-age=31536000, immutable"

func (h *handlers) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	content, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	media, err := h.service.UploadMedia(ctx, getUserID(ctx), content)
	return api.UploadMedia201JSONResponse(media), err
}

func (h *handlers) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	size := domain.ImageSizeFull
	if request.Params.Size != nil {
		size = *request.Params.Size
	}
	image, err := h.service.OpenMedia(ctx, request.ID, size)
	return api.GetMedia200ImageResponse{
		Body:          image.File,
		ContentType:   image.ContentType,
		ContentLength: image.ByteCount,
		Headers:       api.GetMedia200ResponseHeaders{CacheControl: new(mediaCacheControl)},
	}, err
}

func (h *handlers) DeleteMedia(ctx context.Context, request api.DeleteMediaRequestObject) (api.DeleteMediaResponseObject, error) {
	return api.DeleteMedia204Response{}, h.service.DeleteMedia(ctx, getUserID(ctx), request.ID)
}

// readFilePart returns the content of the part named "file".
func readFilePart(body *multipart.Reader) ([]byte, error) {
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, domain.NewFieldError("file", domain.FieldErrorCodeRequired)
		}
		if err != nil {
			return nil, classifyDecodingError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(io.LimitReader(part, domain.ImageMaxBytes+1))
		if err != nil {
			return nil, classifyDecodingError(err)
		}
		if len(content) > domain.ImageMaxBytes {
			return nil, domain.ErrPayloadTooLarge.WithMessage("file exceeds %d bytes", domain.ImageMaxBytes)
		}
		return content, nil
	}
}
