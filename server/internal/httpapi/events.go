package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"reedwell/server/internal/apperror"
)

func (h *Handlers) SubscribeToEvents(c *gin.Context) {
	upgrader := websocket.Upgrader{
		// The API uses no cookies, so a page of another origin gains nothing by connecting.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			abortWithError(c, fmt.Errorf("%w: %w", apperror.ErrInvalid, reason))
		},
	}
	c.Status(http.StatusSwitchingProtocols) // For logRequests: the upgrader bypasses Gin's writer.
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // The upgrader has responded, or has closed the connection.
	}
	// The connection outlives the request's timeout.
	h.Gateway.Serve(context.WithoutCancel(c.Request.Context()), socket)
}
