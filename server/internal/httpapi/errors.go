package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/apperror"
	"reedwell/server/internal/auth"
	"reedwell/server/internal/community"
	"reedwell/server/internal/database"
	"reedwell/server/internal/media"
	"reedwell/server/internal/ratelimit"
	"reedwell/server/internal/recordsync"
)

// statusClientClosedRequest appears only in the log: the client is no longer there to receive it.
const statusClientClosedRequest = 499

var (
	errMethodNotAllowed    = errors.New("the route does not have this method")
	errRangeNotSatisfiable = errors.New("the Range header is malformed or outside the file")
)

// clientErrors lists the errors whose message the client may read.
var clientErrors = []struct {
	target error
	status int
	code   ErrorCode
}{
	{apperror.ErrInvalid, http.StatusBadRequest, ErrorCodeInvalidRequest},
	{apperror.ErrUnauthorized, http.StatusUnauthorized, ErrorCodeUnauthorized},
	{auth.ErrInvalidCode, http.StatusUnauthorized, ErrorCodeInvalidCode},
	{apperror.ErrForbidden, http.StatusForbidden, ErrorCodeForbidden},
	{community.ErrDisplayNameRequired, http.StatusForbidden, ErrorCodeDisplayNameRequired},
	{apperror.ErrNotFound, http.StatusNotFound, ErrorCodeNotFound},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, ErrorCodeMethodNotAllowed},
	{recordsync.ErrUnknownCheckpoint, http.StatusConflict, ErrorCodeUnknownCheckpoint},
	{community.ErrIDConflict, http.StatusConflict, ErrorCodeIDConflict},
	{apperror.ErrTooLarge, http.StatusRequestEntityTooLarge, ErrorCodePayloadTooLarge},
	{media.ErrQuotaExceeded, http.StatusRequestEntityTooLarge, ErrorCodeQuotaExceeded},
	{errRangeNotSatisfiable, http.StatusRequestedRangeNotSatisfiable, ErrorCodeRangeNotSatisfiable},
}

// abortWithError sends the response for err, and keeps err for logRequests.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	if limitError, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(limitError.RetryAfter.Seconds()))))
	}
	status, body := mapError(err)
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	if status >= http.StatusInternalServerError && errors.Is(c.Request.Context().Err(), context.Canceled) {
		status = statusClientClosedRequest
	}
	c.AbortWithStatusJSON(status, body)
}

func abortWithPanic(c *gin.Context, recovered any) {
	err := c.Error(fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	c.AbortWithStatusJSON(mapError(err))
}

func mapError(err error) (status int, body APIError) {
	for _, mapping := range clientErrors {
		if errors.Is(err, mapping.target) {
			return mapping.status, APIError{Code: mapping.code, Message: err.Error()}
		}
	}
	if limitError, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		return http.StatusTooManyRequests, APIError{Code: ErrorCodeRateLimited, Message: limitError.Error()}
	}
	if errors.Is(err, apperror.ErrUnavailable) || database.IsUnavailable(err) {
		return http.StatusServiceUnavailable, APIError{Code: ErrorCodeServiceUnavailable, Message: "service unavailable"}
	}
	return http.StatusInternalServerError, APIError{Code: ErrorCodeInternalError, Message: "internal server error"}
}

// respondWithoutContent sends 204, or the response for err.
func respondWithoutContent(c *gin.Context, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
