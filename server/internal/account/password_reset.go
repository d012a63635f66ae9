package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tallyline/server/internal/database"
	"tallyline/server/internal/mail"
	"tallyline/server/internal/pubsub"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetAttemptCount = 5
	// minResetInterval limits the mail that one address receives, and the attempts that new codes grant.
	minResetInterval = time.Minute
	mailTimeout      = 30 * time.Second

	resetMailSubject  = "Your Tallyline reset code"
	resetMailTemplate = `Your Tallyline reset code is %s

Enter it in the app within %.0f minutes to choose a new password.

If you didn't ask for it, you can ignore this mail. Your password stays as it is.
`
)

// RequestPasswordReset mails a new reset code. It does nothing, and returns nil, if email is unknown
// or was sent a code within minResetInterval.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	user, err := s.findUserByEmail(ctx, email)
	if errors.Is(err, database.ErrUserNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	code, err := generateResetCode()
	if err != nil {
		return err
	}

	now := time.Now()
	isReplaceable := clause.Lt{Column: "reset_codes.issued_at", Value: now.Add(-minResetInterval)}
	result := s.db.WithContext(ctx).
		Clauses(clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isReplaceable}}}).
		Create(&database.ResetCode{UserID: user.ID, CodeHash: s.hashResetCode(user.ID, code), IssuedAt: now})
	if result.Error != nil {
		return fmt.Errorf("store reset code of user id=%s: %w", user.ID, result.Error)
	}
	if result.RowsAffected == 1 {
		// In the background, so that the response reveals neither the delay nor a failure of SMTP.
		s.pendingMail.Go(func() { s.sendResetCode(context.WithoutCancel(ctx), user, code) })
	}
	return nil
}

// ConfirmPasswordReset sets a new password and revokes every token of the user.
func (s *Service) ConfirmPasswordReset(ctx context.Context, email, code, password string) error {
	passwordHash, err := hashPassword(password, s.bcryptCost)
	if err != nil {
		return err
	}
	user, err := s.findUserByEmail(ctx, email)
	if errors.Is(err, database.ErrUserNotFound) {
		return ErrInvalidResetCode
	}
	if err != nil {
		return err
	}

	// A wrong code is not an error of the transaction, which must commit the attempt count.
	var isValid bool
	err = database.WithUserLock(ctx, s.db, user.ID, func(tx database.UserTx) error {
		isValid, err = s.verifyResetCode(tx, code)
		if err != nil || !isValid {
			return err
		}
		return replacePassword(tx, passwordHash)
	})
	if err == nil && !isValid {
		return ErrInvalidResetCode
	}
	return err
}

// DeleteExpiredResetCodes removes the codes that are older than resetCodeLifetime.
func (s *Service) DeleteExpiredResetCodes(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&database.ResetCode{}, "issued_at < ?", time.Now().Add(-resetCodeLifetime)).Error
}

// WaitForPendingMail blocks until each reset mail has been sent or has failed.
func (s *Service) WaitForPendingMail() {
	s.pendingMail.Wait()
}

func (s *Service) sendResetCode(ctx context.Context, user database.User, code string) {
	ctx, cancel := context.WithTimeout(ctx, mailTimeout)
	defer cancel()
	body := fmt.Sprintf(resetMailTemplate, code, resetCodeLifetime.Minutes())
	if err := s.mailer.Send(ctx, mail.Message{To: user.Email, Subject: resetMailSubject, Body: body}); err != nil {
		s.logger.Error("reset mail failed", "user_id", user.ID, "error", err)
	}
}

// verifyResetCode counts one attempt and reports whether code matches a code that is still usable.
func (s *Service) verifyResetCode(tx database.UserTx, code string) (bool, error) {
	var resetCode database.ResetCode
	result := tx.Model(&resetCode).Clauses(clause.Returning{}).
		Where("user_id = ? AND attempt_count < ?", tx.User.ID, maxResetAttemptCount).
		Where("issued_at > ?", time.Now().Add(-resetCodeLifetime)).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error != nil {
		return false, fmt.Errorf("count reset attempt of user id=%s: %w", tx.User.ID, result.Error)
	}
	codeHash := s.hashResetCode(tx.User.ID, removeSeparators(code))
	return result.RowsAffected == 1 && hmac.Equal(resetCode.CodeHash, codeHash), nil
}

func replacePassword(tx database.UserTx, passwordHash string) error {
	userID := tx.User.ID
	if err := tx.Model(&tx.User).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password of user id=%s: %w", userID, err)
	}
	if err := tx.Delete(&database.ResetCode{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete reset code of user id=%s: %w", userID, err)
	}
	if err := tx.Delete(&database.Token{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("revoke tokens of user id=%s: %w", userID, err)
	}
	return pubsub.Publish(tx.DB, userID)
}

// hashResetCode is keyed, because a plain hash of 8 digits can be reversed from a database dump.
func (s *Service) hashResetCode(userID uuid.UUID, code string) []byte {
	mac := hmac.New(sha256.New, s.jwtSecret)
	mac.Write([]byte("reset-code:" + userID.String() + ":" + code))
	return mac.Sum(nil)
}

func generateResetCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return "", fmt.Errorf("generate reset code: %w", err)
	}
	return fmt.Sprintf("%08d", number), nil
}

func removeSeparators(code string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || character == '-' }
	return strings.Join(strings.FieldsFunc(code, isSeparator), "")
}
