package httpapi

import (
	"context"
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/service"
)

const authenticationTimeout = 10 * time.Second

type principalKey struct{}

// authenticate requires an access token for every operation that openapi.yaml does not make public.
func authenticate(sessions *service.Service, operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		if operations.find(c).isPublic() {
			return
		}
		scheme, accessToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			writeError(c, domain.ErrUnauthorized)
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), authenticationTimeout)
		defer cancel()
		principal, err := sessions.Authenticate(ctx, accessToken)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), principalKey{}, principal))
	}
}

// getPrincipal returns the zero value in a public operation.
func getPrincipal(ctx context.Context) domain.Principal {
	principal, _ := ctx.Value(principalKey{}).(domain.Principal)
	return principal
}

func getUserID(ctx context.Context) uuid.UUID {
	return getPrincipal(ctx).UserID
}

// getClientIP returns the peer's address, or the forwarded address if the peer is a trusted proxy.
func getClientIP(ctx context.Context) netip.Addr {
	c, _ := ctx.Value(gin.ContextKey).(*gin.Context)
	address, _ := netip.ParseAddr(c.ClientIP())
	return address.Unmap()
}
