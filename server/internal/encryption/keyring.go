package encryption

import (
	"crypto/cipher"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"

	"github.com/google/uuid"
)

// StoredKey is a user key wrapped by the master key that MasterKeyID identifies.
type StoredKey struct {
	MasterKeyID string
	WrappedKey  []byte
}

// Keyring holds the master keys. The active one wraps user keys; all of them unwrap.
type Keyring struct {
	activeKeyID string
	masterKeys  map[string]cipher.AEAD
}

// NewKeyring returns a keyring whose active key is masterKeys[0].
func NewKeyring(masterKeys [][]byte) (*Keyring, error) {
	if len(masterKeys) == 0 {
		return nil, errors.New("masterKeys is empty")
	}
	keyring := &Keyring{activeKeyID: computeKeyID(masterKeys[0]), masterKeys: map[string]cipher.AEAD{}}
	for index, masterKey := range masterKeys {
		aead, err := newAEAD(masterKey)
		if err != nil {
			return nil, fmt.Errorf("master key index=%d: %w", index, err)
		}
		keyring.masterKeys[computeKeyID(masterKey)] = aead
	}
	return keyring, nil
}

// ActiveKeyID identifies the master key that wraps new user keys.
func (k *Keyring) ActiveKeyID() string {
	return k.activeKeyID
}

// GenerateUserKey returns a new random user key, wrapped by the active master key.
func (k *Keyring) GenerateUserKey(userID uuid.UUID) StoredKey {
	rawKey := make([]byte, KeySize)
	rand.Read(rawKey)
	return k.encryptKey(userID, rawKey)
}

// UnwrapUserKey returns the usable form of storedKey.
func (k *Keyring) UnwrapUserKey(userID uuid.UUID, storedKey StoredKey) (UserKey, error) {
	rawKey, err := k.decryptKey(userID, storedKey)
	if err != nil {
		return UserKey{}, err
	}
	aead, err := newAEAD(rawKey)
	if err != nil {
		return UserKey{}, err
	}
	return UserKey{userID: userID, aead: aead}, nil
}

// RewrapUserKey returns the same user key, wrapped by the active master key.
func (k *Keyring) RewrapUserKey(userID uuid.UUID, storedKey StoredKey) (StoredKey, error) {
	rawKey, err := k.decryptKey(userID, storedKey)
	if err != nil {
		return StoredKey{}, err
	}
	return k.encryptKey(userID, rawKey), nil
}

func (k *Keyring) encryptKey(userID uuid.UUID, rawKey []byte) StoredKey {
	wrappedKey := k.masterKeys[k.activeKeyID].Seal(nil, nil, rawKey, userID[:])
	return StoredKey{MasterKeyID: k.activeKeyID, WrappedKey: wrappedKey}
}

func (k *Keyring) decryptKey(userID uuid.UUID, storedKey StoredKey) ([]byte, error) {
	masterKey, found := k.masterKeys[storedKey.MasterKeyID]
	if !found {
		return nil, fmt.Errorf("unwrap key of user id=%s: master key id=%s is missing", userID, storedKey.MasterKeyID)
	}
	rawKey, err := masterKey.Open(nil, nil, storedKey.WrappedKey, userID[:])
	if err != nil {
		return nil, fmt.Errorf("unwrap key of user id=%s: %w", userID, err)
	}
	return rawKey, nil
}

func computeKeyID(masterKey []byte) string {
	digest := sha256.Sum256(masterKey)
	return hex.EncodeToString(digest[:8])
}
