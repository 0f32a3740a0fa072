package httpapi

import (
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"roundmate/server/internal/logging"
	"roundmate/server/internal/service"
)

// identifyRequest gives the request an id for its log records and its response.
func identifyRequest(c *gin.Context) {
	requestID := uuid.NewString()
	c.Request = c.Request.WithContext(logging.WithRequestID(c.Request.Context(), requestID))
	c.Header("X-Request-Id", requestID)
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
}

// logRequests writes one record per request. It names the route, because the URL can hold a
// search text or the id that grants access to an image.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		level := slog.LevelInfo
		if route := c.FullPath(); route == "/healthz" || route == "/readyz" {
			level = slog.LevelDebug
		}
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("durationMs", float64(time.Since(startedAt).Microseconds())/1000),
		}
		if userID := getUserID(c); userID != uuid.Nil {
			attributes = append(attributes, slog.String("userId", userID.String()))
		}
		if failure := c.Errors.Last(); failure != nil {
			attributes = append(attributes, slog.String("code", string(service.ClassifyError(failure.Err).Code)))
			if c.Writer.Status() >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", failure.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func measureRequests(registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "roundmate_http_request_duration_seconds",
		Help: "Duration of HTTP requests by method, route and status.",
	}, []string{"method", "route", "status"})
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		// An unknown route can have any method.
		if route := c.FullPath(); route != "" {
			durations.WithLabelValues(c.Request.Method, route, strconv.Itoa(c.Writer.Status())).
				Observe(time.Since(startedAt).Seconds())
		}
	}
}

func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(io.Discard, func(c *gin.Context, value any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	})
}
