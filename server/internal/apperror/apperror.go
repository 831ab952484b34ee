// Package apperror defines the errors that several packages report to clients. Wrap one with %w and
// the cause. Except for ErrUnavailable, the whole message reaches the client.
package apperror

import "errors"

// Package httpapi maps each of these to a status and an error code.
var (
	ErrInvalid      = errors.New("invalid request")
	ErrUnauthorized = errors.New("unauthorized")
	ErrForbidden    = errors.New("forbidden")
	ErrNotFound     = errors.New("not found")
	ErrTooLarge     = errors.New("request too large")
	ErrUnavailable  = errors.New("service unavailable")
)
