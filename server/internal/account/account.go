// Package account manages users, their tokens, password resets and the wrapping of their keys.
package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyline/server/internal/database"
	"tallyline/server/internal/encryption"
	"tallyline/server/internal/mail"
	"tallyline/server/internal/pubsub"
)

// Errors caused by a request.
var (
	ErrEmailTaken         = errors.New("email is already registered")
	ErrInvalidCredentials = errors.New("email is unknown or password does not match")
	ErrWrongPassword      = errors.New("password does not match")
	ErrPasswordTooLong    = errors.New("password exceeds 72 bytes")
	ErrInvalidToken       = errors.New("token is invalid, expired or revoked")
	ErrInvalidResetCode   = errors.New("reset code is invalid, expired or used")
)

// Options are the dependencies and settings of a Service.
type Options struct {
	DB         *gorm.DB
	Keyring    *encryption.Keyring
	Mailer     mail.Mailer
	Logger     *slog.Logger
	JWTSecret  []byte
	BcryptCost int
}

// Service implements the account operations. Its methods expect trimmed, lower-case emails.
type Service struct {
	db         *gorm.DB
	keyring    *encryption.Keyring
	mailer     mail.Mailer
	logger     *slog.Logger
	jwtSecret  []byte
	bcryptCost int
	// dummyPasswordHash makes a login with an unknown email cost as much as one with a wrong password.
	dummyPasswordHash string
	pendingMail       sync.WaitGroup
}

// Session is the result of signing in.
type Session struct {
	Token  string
	UserID uuid.UUID
	Email  string
}

// NewService returns a Service. Call WaitForPendingMail before the process exits.
func NewService(options Options) (*Service, error) {
	dummyPasswordHash, err := hashPassword(rand.Text(), options.BcryptCost)
	if err != nil {
		return nil, err
	}
	return &Service{
		db:                options.DB,
		keyring:           options.Keyring,
		mailer:            options.Mailer,
		logger:            options.Logger,
		jwtSecret:         options.JWTSecret,
		bcryptCost:        options.BcryptCost,
		dummyPasswordHash: dummyPasswordHash,
	}, nil
}

// RegisterUser creates a user with an empty backup and signs in.
func (s *Service) RegisterUser(ctx context.Context, email, password string) (Session, error) {
	passwordHash, err := hashPassword(password, s.bcryptCost)
	if err != nil {
		return Session{}, err
	}
	userID := uuid.New()
	user := database.User{ID: userID, Email: email, PasswordHash: passwordHash, Key: s.keyring.GenerateUserKey(userID)}

	var session Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		if err := tx.Create(&database.Backup{UserID: userID, Generation: uuid.New()}).Error; err != nil {
			return fmt.Errorf("create backup: %w", err)
		}
		session, err = s.createSession(tx, user)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Session{}, ErrEmailTaken
	}
	return session, err
}

// LoginUser checks the credentials and issues a token.
func (s *Service) LoginUser(ctx context.Context, email, password string) (Session, error) {
	user, err := s.findUserByEmail(ctx, email)
	if errors.Is(err, database.ErrUserNotFound) {
		verifyPassword(s.dummyPasswordHash, password)
		return Session{}, ErrInvalidCredentials
	}
	if err != nil {
		return Session{}, err
	}
	if !verifyPassword(user.PasswordHash, password) {
		return Session{}, ErrInvalidCredentials
	}

	var session Session
	err = database.WithUserLock(ctx, s.db, user.ID, func(tx database.UserTx) error {
		// A password reset may have committed during verifyPassword.
		if tx.User.PasswordHash != user.PasswordHash {
			return ErrInvalidCredentials
		}
		session, err = s.createSession(tx.DB, user)
		return err
	})
	return session, err
}

// DeleteUser removes the user and, by cascade, every row of the user. It leaves the workbook files.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID, password string) error {
	return database.WithUserLock(ctx, s.db, userID, func(tx database.UserTx) error {
		if !verifyPassword(tx.User.PasswordHash, password) {
			return ErrWrongPassword
		}
		if err := tx.Delete(&tx.User).Error; err != nil {
			return fmt.Errorf("delete user id=%s: %w", userID, err)
		}
		return pubsub.Publish(tx.DB, userID)
	})
}

func (s *Service) findUserByEmail(ctx context.Context, email string) (database.User, error) {
	var user database.User
	err := s.db.WithContext(ctx).Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return database.User{}, database.ErrUserNotFound
	}
	if err != nil {
		return database.User{}, fmt.Errorf("find user by email: %w", err)
	}
	return user, nil
}
