package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"os"
	"strconv"

	"github.com/gin-gonic/gin"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/service"
)

// statusClientClosedRequest keeps requests that the client abandoned out of the server errors in
// logs and metrics. It follows nginx, and no client receives it.
const statusClientClosedRequest = 499

var statusByErrorCode = map[domain.ErrorCode]int{
	domain.ErrorCodeValidationFailed:        http.StatusBadRequest,
	domain.ErrorCodeInvalidCode:             http.StatusBadRequest,
	domain.ErrorCodeInvalidTarget:           http.StatusBadRequest,
	domain.ErrorCodeInvalidImage:            http.StatusBadRequest,
	domain.ErrorCodeImageDimensionsTooLarge: http.StatusBadRequest,
	domain.ErrorCodeUnauthorized:            http.StatusUnauthorized,
	domain.ErrorCodeInvalidCredentials:      http.StatusUnauthorized,
	domain.ErrorCodeAccountSuspended:        http.StatusForbidden,
	domain.ErrorCodeNotFound:                http.StatusNotFound,
	domain.ErrorCodeCodeNotFound:            http.StatusNotFound,
	domain.ErrorCodeEmailTaken:              http.StatusConflict,
	domain.ErrorCodeProfileRequired:         http.StatusConflict,
	domain.ErrorCodeLikeIsFinal:             http.StatusConflict,
	domain.ErrorCodeMediaInUse:              http.StatusConflict,
	domain.ErrorCodeAlreadyJoined:           http.StatusConflict,
	domain.ErrorCodePartnerDeleted:          http.StatusConflict,
	domain.ErrorCodePayloadTooLarge:         http.StatusRequestEntityTooLarge,
	domain.ErrorCodeCommunityClosed:         http.StatusLocked,
	domain.ErrorCodeJoinBlocked:             http.StatusTooManyRequests,
	domain.ErrorCodeRateLimited:             http.StatusTooManyRequests,
	domain.ErrorCodeInternal:                http.StatusInternalServerError,
	domain.ErrorCodeMailUnavailable:         http.StatusServiceUnavailable,
	domain.ErrorCodeUnavailable:             http.StatusServiceUnavailable,
}

// writeError ends the request with the code of err. The text of an unexpected error is only logged.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}
	if errors.Is(err, context.Canceled) {
		c.Status(statusClientClosedRequest)
		return
	}
	coded := service.ClassifyError(err)
	body := domain.ErrorBody{Code: coded.Code, Message: coded.Message}
	if len(coded.Fields) > 0 {
		body.Fields = (*map[string]domain.FieldErrorCode)(&coded.Fields)
	}
	if coded.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(coded.RetryAfter.Seconds()))))
	}
	c.JSON(statusByErrorCode[coded.Code], body)
}

func writeDecodingError(c *gin.Context, err error) {
	writeError(c, classifyDecodingError(err))
}

// classifyDecodingError converts an error from reading or decoding a request.
func classifyDecodingError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return domain.ErrPayloadTooLarge.WithMessage("the request body exceeds %d bytes", tooLarge.Limit)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return domain.ErrUnavailable.WithMessage("timed out reading the request body")
	}
	return &domain.CodedError{Code: domain.ErrorCodeValidationFailed, Message: "malformed request: " + err.Error()}
}
