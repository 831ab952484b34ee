package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/account"
	"reedwell/server/internal/httpapi"
)

// SignIn returns a new device that has signed in as email with a mailed code.
func (s *Server) SignIn(t testing.TB, email string) *Client {
	t.Helper()
	client := s.NewClient(t)
	response := client.VerifyCode(email, client.ObtainCode(email))
	client.AuthSession = Decode[httpapi.AuthSession](response.RequireStatus(http.StatusOK))
	return client
}

// CreatePlayer returns a device of a new account.
func (s *Server) CreatePlayer(t testing.TB) *Client {
	t.Helper()
	return s.SignIn(t, uuid.NewString()+"@example.com")
}

// CreateAuthor returns a device of a new account that has a display name.
func (s *Server) CreateAuthor(t testing.TB, displayName string) *Client {
	t.Helper()
	client := s.CreatePlayer(t)
	client.SetDisplayName(displayName).RequireStatus(http.StatusOK)
	return client
}

// CreateModerator returns a device of a new moderator.
func (s *Server) CreateModerator(t testing.TB) *Client {
	t.Helper()
	client := s.CreateAuthor(t, "Moderator")
	accounts := account.Service{DB: s.DB}
	require.NoError(t, accounts.SetModerator(t.Context(), client.Profile.Email, true))
	return client
}

// RequestCode asks for a login code.
func (c *Client) RequestCode(email string) Response {
	c.t.Helper()
	return c.Post("/auth/request", Object{"email": email})
}

// ObtainCode asks for a login code and reads it from the mail.
func (c *Client) ObtainCode(email string) string {
	c.t.Helper()
	c.RequestCode(email).RequireStatus(http.StatusNoContent)
	return c.server.Mailbox.ReceiveLoginCode(c.t)
}

// VerifyCode submits a login code.
func (c *Client) VerifyCode(email, code string) Response {
	c.t.Helper()
	return c.Post("/auth/verify", Object{"email": email, "code": code})
}

// SendRefresh submits a refresh token, without keeping the result.
func (c *Client) SendRefresh(refreshToken string) Response {
	c.t.Helper()
	return c.Post("/auth/refresh", Object{"refresh": refreshToken})
}

// RefreshTokens replaces the device's tokens.
func (c *Client) RefreshTokens() {
	c.t.Helper()
	c.AuthSession = Decode[httpapi.AuthSession](c.SendRefresh(c.Refresh).RequireStatus(http.StatusOK))
}

// SetDisplayName updates the profile.
func (c *Client) SetDisplayName(displayName string) Response {
	c.t.Helper()
	return c.Send(http.MethodPatch, "/profile", Object{"displayName": displayName})
}
