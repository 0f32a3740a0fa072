package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"roundmate/server/internal/domain"
)

const (
	requestTimeout = 15 * time.Second
	// TransferTimeout lets an upload or a download of 1 MB succeed down to 70 kbit/s.
	TransferTimeout = 2 * time.Minute

	// The longest valid profile has 60 KB when every character is an escaped surrogate pair.
	jsonBodyMaxBytes       = 128 << 10
	multipartOverheadBytes = 64 << 10
)

// limitRequest bounds the size of the request body and the duration of the handler.
func limitRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		timeout, maxBytes := requestTimeout, int64(jsonBodyMaxBytes)
		if operations.find(c).accepts(gin.MIMEMultipartPOSTForm) {
			timeout, maxBytes = TransferTimeout, domain.ImageMaxBytes+multipartOverheadBytes
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
		c.Next()
	}
}
