package httpapi

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"reedwell/server/internal/account"
	"reedwell/server/internal/apperror"
	"reedwell/server/internal/auth"
)

// authenticationTimeout makes even the operations with a long timeout fail soon while PostgreSQL
// does not answer.
const authenticationTimeout = 10 * time.Second

type principalKey struct{}

// authenticate checks the bearer token as the operation's security requirements in the contract
// demand: never, always, or only if the request has one.
func (h *Handlers) authenticate(c *gin.Context) {
	route := getRoute(c)
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	header := c.GetHeader("Authorization")
	if len(requirements) == 0 || (header == "" && slices.ContainsFunc(requirements, isAnonymous)) {
		return
	}

	scheme, accessToken, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		abortWithError(c, fmt.Errorf("%w: the Authorization header has no bearer token", apperror.ErrUnauthorized))
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), authenticationTimeout)
	defer cancel()
	principal, err := h.Auth.Authenticate(ctx, accessToken)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(principalKey{}, principal)
}

func isAnonymous(requirement openapi3.SecurityRequirement) bool {
	return len(requirement) == 0
}

// getPrincipal returns the zero value for a request without a token.
func getPrincipal(c *gin.Context) auth.Principal {
	value, _ := c.Get(principalKey{})
	principal, _ := value.(auth.Principal)
	return principal
}

func getCaller(c *gin.Context) account.Account {
	return getPrincipal(c).Account
}
