package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/apperror"
)

// DefaultTimeout is the time that a request may take, unless its operation has a longer one.
const DefaultTimeout = 30 * time.Second

// errorWriteTimeout is the extra time for the response to a request that has timed out.
const errorWriteTimeout = 5 * time.Second

type requestLimits struct {
	maxBodyBytes int64
	timeout      time.Duration
}

var defaultLimits = requestLimits{maxBodyBytes: 64_000, timeout: DefaultTimeout}

var limitsByOperationID = map[string]requestLimits{
	"pushChanges":   {maxBodyBytes: 48_000_000, timeout: 5 * time.Minute},
	"pullChanges":   {maxBodyBytes: defaultLimits.maxBodyBytes, timeout: 5 * time.Minute},
	"uploadMedia":   {maxBodyBytes: 50_000_000, timeout: 30 * time.Minute},
	"downloadMedia": {maxBodyBytes: defaultLimits.maxBodyBytes, timeout: 30 * time.Minute},
}

func getLimits(c *gin.Context) requestLimits {
	if limits, ok := limitsByOperationID[getRoute(c).Operation.OperationID]; ok {
		return limits
	}
	return defaultLimits
}

// limitDuration applies the operation's timeout to the connection and to the request's context.
func limitDuration(c *gin.Context) {
	deadline := time.Now().Add(getLimits(c).timeout)
	// These fail only on a closed connection, which the next read or write reports.
	controller := http.NewResponseController(c.Writer)
	_ = controller.SetReadDeadline(deadline)
	_ = controller.SetWriteDeadline(deadline.Add(errorWriteTimeout))

	ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// limitBody refuses a body above the operation's limit: at once if its length is declared, and
// otherwise when reading reaches the limit.
func limitBody(c *gin.Context) {
	maxBytes := getLimits(c).maxBodyBytes
	if c.Request.ContentLength > maxBytes {
		abortWithError(c, newBodyTooLargeError(maxBytes))
		return
	}
	c.Request.Body = clientBody{http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)}
}

// discardUnreadBody reads the rest of a request that was refused early. Many clients read the
// response only after sending the whole body, and would otherwise see a connection reset.
func discardUnreadBody(c *gin.Context) {
	c.Next()
	if c.IsAborted() {
		_, _ = io.Copy(io.Discard, c.Request.Body)
	}
}

// clientBody marks read errors as the client's, so that a cut-off upload is not a server failure.
type clientBody struct {
	io.ReadCloser
}

func (b clientBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if err == nil || errors.Is(err, io.EOF) {
		return byteCount, err
	}
	if limitError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return byteCount, newBodyTooLargeError(limitError.Limit)
	}
	return byteCount, fmt.Errorf("%w: the body is incomplete", apperror.ErrInvalid)
}

func newBodyTooLargeError(maxBytes int64) error {
	return fmt.Errorf("%w: the body may have at most %d bytes", apperror.ErrTooLarge, maxBytes)
}
