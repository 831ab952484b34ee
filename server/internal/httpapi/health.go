package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/apperror"
)

const healthCheckTimeout = 2 * time.Second

func (h *Handlers) GetHealth(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), healthCheckTimeout)
	defer cancel()
	if err := h.PingPostgres(ctx); err != nil {
		abortWithError(c, fmt.Errorf("%w: ping PostgreSQL: %w", apperror.ErrUnavailable, err))
		return
	}
	if err := h.PingRedis(ctx); err != nil {
		c.JSON(http.StatusOK, Health{Status: HealthStatusDegraded})
		return
	}
	c.JSON(http.StatusOK, Health{Status: HealthStatusOk})
}
