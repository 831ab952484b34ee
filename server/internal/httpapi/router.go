// Package httpapi serves the OpenAPI contract with Gin. Its handlers decode a request, call one
// service and encode the result.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"reedwell/server/internal/account"
	"reedwell/server/internal/accountdeletion"
	"reedwell/server/internal/apperror"
	"reedwell/server/internal/auth"
	"reedwell/server/internal/community"
	"reedwell/server/internal/events"
	"reedwell/server/internal/media"
	"reedwell/server/internal/recordsync"
)

// Handlers implements the generated ServerInterface.
type Handlers struct {
	Auth            *auth.Service
	Accounts        *account.Service
	AccountDeletion *accountdeletion.Service
	Sync            *recordsync.Service
	Media           *media.Service
	Community       *community.Service
	Gateway         *events.Gateway
	PingPostgres    func(ctx context.Context) error
	PingRedis       func(ctx context.Context) error
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the router for handlers. It accepts X-Forwarded-For only from trustedProxies,
// which are IP addresses or CIDR ranges.
func NewRouter(handlers *Handlers, trustedProxies []string, logger *slog.Logger) (*gin.Engine, error) {
	router := gin.New()
	router.RedirectTrailingSlash = false
	router.UseEscapedPath = true // %2F in an id is part of the id, not a separator.
	router.HandleMethodNotAllowed = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES is invalid: %w", err)
	}

	router.Use(logRequests(logger), gin.CustomRecoveryWithWriter(nil, abortWithPanic), setCommonHeaders)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, fmt.Errorf("%w: no such route", apperror.ErrNotFound)) })
	router.NoMethod(func(c *gin.Context) { abortWithError(c, errMethodNotAllowed) })

	operations := router.Group("",
		resolveRoute(),
		limitDuration,
		limitBody,
		discardUnreadBody,
		handlers.authenticate,
		validateParameters,
		gzip.Gzip(gzip.BestSpeed, gzip.WithCustomShouldCompressFn(shouldCompress)),
	)
	RegisterHandlersWithOptions(operations, handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			abortWithError(c, fmt.Errorf("%w: %w", apperror.ErrInvalid, err))
		},
	})
	return router, nil
}
