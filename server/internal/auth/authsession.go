package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"reedwell/server/internal/account"
	"reedwell/server/internal/apperror"
	"reedwell/server/internal/events"
)

// authSessionLifetime counts from the latest refresh.
const authSessionLifetime = 180 * 24 * time.Hour

var errAuthSessionEnded = fmt.Errorf("%w: the auth session is unknown, expired or ended", apperror.ErrUnauthorized)

type authSession struct {
	ID                  uuid.UUID
	AccountID           uuid.UUID
	RefreshHash         []byte
	PreviousRefreshHash []byte
	ExpiresAt           time.Time
}

// Credentials are what a device receives when it signs in or refreshes.
type Credentials struct {
	AccessToken  string
	RefreshToken string
	Account      account.Account
}

// Principal is the verified bearer of an access token.
type Principal struct {
	Account        account.Account
	AuthSessionID  uuid.UUID
	TokenExpiresAt time.Time
}

// Authenticate returns the bearer of accessToken, or apperror.ErrUnauthorized. It reads the account
// on every call, so sign-out, deletion and moderator changes take effect at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	claims, err := s.parseAccessToken(accessToken)
	if err != nil {
		return Principal{}, err
	}
	owner, err := s.findAuthSessionOwner(ctx, claims.AuthSessionID)
	if err != nil {
		return Principal{}, err
	}
	return Principal{Account: owner, AuthSessionID: claims.AuthSessionID, TokenExpiresAt: claims.ExpiresAt.Time}, nil
}

// IdentifySubscriber is Authenticate as an events.Authenticator.
func (s *Service) IdentifySubscriber(ctx context.Context, accessToken string) (events.Identity, error) {
	principal, err := s.Authenticate(ctx, accessToken)
	if err != nil {
		return events.Identity{}, err
	}
	return events.Identity{
		AccountID:     principal.Account.ID,
		AuthSessionID: principal.AuthSessionID,
		ExpiresIn:     principal.TokenExpiresAt.Sub(s.Now()),
	}, nil
}

// RefreshAuthSession exchanges refreshToken for new credentials, or returns
// apperror.ErrUnauthorized.
//
// A token works until its successor is used, and the successor is derived from it. A retry after a
// lost response therefore gets the same successor, in whichever order the two requests arrive.
func (s *Service) RefreshAuthSession(ctx context.Context, refreshToken string) (Credentials, error) {
	successor := base64.RawURLEncoding.EncodeToString(s.computeMAC("refresh token", refreshToken))
	presentedHash := hashRefreshToken(refreshToken)

	var session authSession
	result := s.DB.WithContext(ctx).Model(&session).Clauses(clause.Returning{}).
		Where("refresh_hash = ? OR previous_refresh_hash = ?", presentedHash, presentedHash).
		Where("expires_at > ?", s.Now()).
		Updates(authSession{
			RefreshHash:         hashRefreshToken(successor),
			PreviousRefreshHash: presentedHash,
			ExpiresAt:           s.Now().Add(authSessionLifetime),
		})
	if result.Error != nil {
		return Credentials{}, fmt.Errorf("rotate refresh token: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Credentials{}, errAuthSessionEnded
	}
	owner, err := s.findAuthSessionOwner(ctx, session.ID)
	if err != nil {
		return Credentials{}, err
	}
	accessToken, err := s.signAccessToken(session)
	return Credentials{AccessToken: accessToken, RefreshToken: successor, Account: owner}, err
}

// EndAuthSession invalidates the tokens of principal's device, and closes its WebSockets.
func (s *Service) EndAuthSession(ctx context.Context, principal Principal) error {
	if err := s.DB.WithContext(ctx).Delete(&authSession{}, "id = ?", principal.AuthSessionID).Error; err != nil {
		return fmt.Errorf("delete auth session: %w", err)
	}
	s.Events.PublishAuthSessionEnded(principal.Account.ID, principal.AuthSessionID)
	return nil
}

func (s *Service) createAuthSession(tx *gorm.DB, email string) (Credentials, error) {
	owner, err := account.FindOrCreate(tx, email, s.Now())
	if err != nil {
		return Credentials{}, err
	}
	refreshToken := rand.Text()
	session := authSession{
		ID:          uuid.New(),
		AccountID:   owner.ID,
		RefreshHash: hashRefreshToken(refreshToken),
		ExpiresAt:   s.Now().Add(authSessionLifetime),
	}
	if err := tx.Create(&session).Error; err != nil {
		return Credentials{}, fmt.Errorf("create auth session: %w", err)
	}
	accessToken, err := s.signAccessToken(session)
	return Credentials{AccessToken: accessToken, RefreshToken: refreshToken, Account: owner}, err
}

func (s *Service) findAuthSessionOwner(ctx context.Context, authSessionID uuid.UUID) (account.Account, error) {
	var owner account.Account
	err := s.DB.WithContext(ctx).
		Joins("JOIN auth_sessions ON auth_sessions.account_id = accounts.id").
		Take(&owner, "auth_sessions.id = ?", authSessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return account.Account{}, errAuthSessionEnded
	}
	if err != nil {
		return account.Account{}, fmt.Errorf("find auth session: %w", err)
	}
	return owner, nil
}

// hashRefreshToken uses no key, so that replacing JWT_SECRET signs no device out.
func hashRefreshToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}
