// Package httpapi serves the operations of openapi.yaml over HTTP.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/httpapi/api"
	"roundmate/server/internal/service"
)

// Options holds the arguments of NewRouter.
type Options struct {
	Service        *service.Service
	Logger         *slog.Logger
	Metrics        prometheus.Registerer
	TrustedProxies []string
	// IsShuttingDown makes the readiness probe fail.
	IsShuttingDown func() bool
	// OpenSocket serves an authenticated GET /ws. It writes no response if it returns an error.
	OpenSocket func(http.ResponseWriter, *http.Request, domain.Principal) error
}

// handlers implements the generated interface, with one file per resource.
type handlers struct {
	service        *service.Service
	isShuttingDown func() bool
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of the whole API.
func NewRouter(options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(identifyRequest, logRequests(options.Logger), measureRequests(options.Metrics), recoverPanics())
	router.NoRoute(func(c *gin.Context) { writeError(c, domain.ErrNotFound) })

	authenticated := router.Group("", authenticate(options.Service, operations))
	authenticated.GET("/ws", func(c *gin.Context) {
		c.Status(http.StatusSwitchingProtocols) // For the log: the upgrade bypasses c.Writer.
		if err := options.OpenSocket(c.Writer, c.Request, getPrincipal(c)); err != nil {
			writeError(c, err)
		}
	})

	strictHandler := api.NewStrictHandlerWithOptions(
		&handlers{service: options.Service, isShuttingDown: options.IsShuttingDown},
		nil,
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeDecodingError,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		},
	)
	api.RegisterHandlersWithOptions(
		authenticated.Group("", limitRequest(operations), validateRequest(operations)),
		strictHandler,
		api.GinServerOptions{ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodingError(c, err) }},
	)
	return router, nil
}
