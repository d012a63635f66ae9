// Package encryption implements envelope encryption with AES-256-GCM: each user's data is encrypted
// with a user key, and each user key is stored wrapped by a master key.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"fmt"
	"slices"

	"github.com/google/uuid"
)

// KeySize is the length of every key in bytes.
const KeySize = 32

// UserKey encrypts the data of one user.
//
// A ciphertext is bound to the user, a scope (such as a table name) and an id, and decrypts only with
// the same three. Scopes are therefore part of the stored format and must not be renamed.
type UserKey struct {
	userID uuid.UUID
	aead   cipher.AEAD
}

// Encrypt returns a random nonce followed by the ciphertext and its authentication tag.
func (k UserKey) Encrypt(scope string, id uuid.UUID, plaintext []byte) []byte {
	return k.aead.Seal(nil, nil, plaintext, k.buildAssociatedData(scope, id))
}

// Decrypt reverses Encrypt.
func (k UserKey) Decrypt(scope string, id uuid.UUID, ciphertext []byte) ([]byte, error) {
	plaintext, err := k.aead.Open(nil, nil, ciphertext, k.buildAssociatedData(scope, id))
	if err != nil {
		return nil, fmt.Errorf("decrypt scope=%s id=%s: %w", scope, id, err)
	}
	return plaintext, nil
}

func (k UserKey) buildAssociatedData(scope string, id uuid.UUID) []byte {
	return slices.Concat(k.userID[:], id[:], []byte(scope))
}

func newAEAD(key []byte) (cipher.AEAD, error) {
	if len(key) != KeySize {
		return nil, fmt.Errorf("key has %d bytes, expected %d", len(key), KeySize)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}
