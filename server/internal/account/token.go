package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyline/server/internal/database"
	"tallyline/server/internal/pubsub"
)

const tokenLifetime = 90 * 24 * time.Hour

var signingMethod = jwt.SigningMethodHS256

// Identity is the user and the token of an authenticated request.
type Identity struct {
	UserID  uuid.UUID
	TokenID uuid.UUID
}

// VerifyToken checks the signature, the expiry and the server-side record of signedToken.
func (s *Service) VerifyToken(ctx context.Context, signedToken string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(signedToken, &claims,
		func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}),
		jwt.WithExpirationRequired(),
	)
	if err != nil {
		return Identity{}, ErrInvalidToken
	}
	tokenID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Identity{}, ErrInvalidToken
	}

	var token database.Token
	err = s.db.WithContext(ctx).Take(&token, "id = ?", tokenID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, ErrInvalidToken
	}
	if err != nil {
		return Identity{}, fmt.Errorf("find token: %w", err)
	}
	return Identity{UserID: token.UserID, TokenID: token.ID}, nil
}

// RevokeToken revokes the token of identity.
func (s *Service) RevokeToken(ctx context.Context, identity Identity) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&database.Token{}, "id = ?", identity.TokenID).Error; err != nil {
			return fmt.Errorf("revoke token of user id=%s: %w", identity.UserID, err)
		}
		return pubsub.Publish(tx, identity.UserID)
	})
}

// DeleteExpiredTokens removes the records of expired tokens.
func (s *Service) DeleteExpiredTokens(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&database.Token{}, "expires_at < ?", time.Now()).Error
}

func (s *Service) createSession(tx *gorm.DB, user database.User) (Session, error) {
	token := database.Token{ID: uuid.New(), UserID: user.ID, ExpiresAt: time.Now().Add(tokenLifetime)}
	if err := tx.Create(&token).Error; err != nil {
		return Session{}, fmt.Errorf("create token for user id=%s: %w", user.ID, err)
	}
	signedToken, err := jwt.NewWithClaims(signingMethod, jwt.RegisteredClaims{
		ID:        token.ID.String(),
		Subject:   user.ID.String(),
		ExpiresAt: jwt.NewNumericDate(token.ExpiresAt),
	}).SignedString(s.jwtSecret)
	if err != nil {
		return Session{}, fmt.Errorf("sign token for user id=%s: %w", user.ID, err)
	}
	return Session{Token: signedToken, UserID: user.ID, Email: user.Email}, nil
}
