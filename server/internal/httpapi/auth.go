package httpapi

import (
	"net/http"
	"net/netip"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/auth"
)

func (h *Handlers) RequestLoginCode(c *gin.Context) {
	var request LoginCodeRequest
	if !bindJSON(c, &request) {
		return
	}
	// Clients without a valid address share the limit of the zero address.
	clientIP, _ := netip.ParseAddr(c.ClientIP())
	respondWithoutContent(c, h.Auth.RequestLoginCode(c.Request.Context(), request.Email, clientIP))
}

func (h *Handlers) VerifyLoginCode(c *gin.Context) {
	var request LoginCodeVerification
	if !bindJSON(c, &request) {
		return
	}
	credentials, err := h.Auth.VerifyLoginCode(c.Request.Context(), request.Email, request.Code)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toAuthSession(credentials))
}

func (h *Handlers) RefreshAuthSession(c *gin.Context) {
	var request RefreshRequest
	if !bindJSON(c, &request) {
		return
	}
	credentials, err := h.Auth.RefreshAuthSession(c.Request.Context(), request.Refresh)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toAuthSession(credentials))
}

func (h *Handlers) EndAuthSession(c *gin.Context) {
	respondWithoutContent(c, h.Auth.EndAuthSession(c.Request.Context(), getPrincipal(c)))
}

func toAuthSession(credentials auth.Credentials) AuthSession {
	return AuthSession{
		Token:   credentials.AccessToken,
		Refresh: credentials.RefreshToken,
		Profile: toProfile(credentials.Account),
	}
}
