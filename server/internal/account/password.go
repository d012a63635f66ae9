package account

import (
	"fmt"

	"golang.org/x/crypto/bcrypt"
)

// maxPasswordBytes is the input limit of bcrypt.
const maxPasswordBytes = 72

func hashPassword(password string, cost int) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", ErrPasswordTooLong
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password with cost=%d: %w", cost, err)
	}
	return string(passwordHash), nil
}

func verifyPassword(passwordHash, password string) bool {
	// CompareHashAndPassword ignores the bytes after maxPasswordBytes.
	return len(password) <= maxPasswordBytes &&
		bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
