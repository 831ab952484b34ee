package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"reedwell/server/internal/apperror"
)

const accessTokenLifetime = 15 * time.Minute

type accessClaims struct {
	jwt.RegisteredClaims

	AuthSessionID uuid.UUID `json:"sid"`
}

func (s *Service) signAccessToken(session authSession) (string, error) {
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        uuid.NewString(),
			Subject:   session.AccountID.String(),
			ExpiresAt: jwt.NewNumericDate(s.Now().Add(accessTokenLifetime)),
		},
		AuthSessionID: session.ID,
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return accessToken, nil
}

func (s *Service) parseAccessToken(accessToken string) (accessClaims, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return accessClaims{}, fmt.Errorf("%w: the access token is invalid or expired", apperror.ErrUnauthorized)
	}
	return claims, nil
}
