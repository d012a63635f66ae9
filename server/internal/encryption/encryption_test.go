package encryption_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyline/server/internal/encryption"
)

func createKeyring(t *testing.T) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.NewKeyring([][]byte{[]byte("test-master-key-of-32-bytes-size")})
	require.NoError(t, err)
	return keyring
}

func createUserKey(t *testing.T, userID uuid.UUID) encryption.UserKey {
	t.Helper()
	keyring := createKeyring(t)
	key, err := keyring.UnwrapUserKey(userID, keyring.GenerateUserKey(userID))
	require.NoError(t, err)
	return key
}

func TestDecryptReversesEncrypt(t *testing.T) {
	key, id := createUserKey(t, uuid.New()), uuid.New()

	plaintext, err := key.Decrypt("entries", id, key.Encrypt("entries", id, []byte("note")))

	require.NoError(t, err)
	assert.Equal(t, "note", string(plaintext))
}

func TestEncryptUsesNewNonceEachTime(t *testing.T) {
	key, id := createUserKey(t, uuid.New()), uuid.New()

	first := key.Encrypt("entries", id, []byte("note"))
	second := key.Encrypt("entries", id, []byte("note"))

	assert.NotEqual(t, first, second)
}

func TestDecryptFailsInOtherScope(t *testing.T) {
	key, id := createUserKey(t, uuid.New()), uuid.New()

	_, err := key.Decrypt("metrics", id, key.Encrypt("entries", id, []byte("note")))

	assert.ErrorContains(t, err, "message authentication failed")
}

func TestGeneratedUserKeysDiffer(t *testing.T) {
	userID, id := uuid.New(), uuid.New()
	ciphertext := createUserKey(t, userID).Encrypt("entries", id, []byte("note"))

	_, err := createUserKey(t, userID).Decrypt("entries", id, ciphertext)

	assert.ErrorContains(t, err, "message authentication failed")
}

func TestUnwrapFailsForOtherUser(t *testing.T) {
	keyring := createKeyring(t)

	_, err := keyring.UnwrapUserKey(uuid.New(), keyring.GenerateUserKey(uuid.New()))

	assert.ErrorContains(t, err, "message authentication failed")
}

func TestNewKeyringRejects128BitKey(t *testing.T) {
	_, err := encryption.NewKeyring([][]byte{make([]byte, 16)})

	assert.EqualError(t, err, "master key index=0: key has 16 bytes, expected 32")
}
