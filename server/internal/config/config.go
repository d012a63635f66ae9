// Package config reads the configuration from environment variables. Every error names its variable.
package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"

	"tallyline/server/internal/encryption"
)

const (
	minSecretBytes         = 32
	minDistinctSecretBytes = 8
)

// Config holds the values that every entry point needs.
type Config struct {
	DatabaseURL       string     `env:"DATABASE_URL,notEmpty"`
	ListenAddress     string     `env:"LISTEN_ADDRESS,notEmpty"`
	JWTSecret         Secret     `env:"JWT_SECRET,notEmpty"`
	EncryptionKeys    MasterKeys `env:"ENCRYPTION_KEYS,notEmpty"`
	WorkbookDirectory string     `env:"WORKBOOK_DIRECTORY,notEmpty"`
	// AuthRateLimit is the number of password and reset requests allowed per minute and client address.
	AuthRateLimit int `env:"AUTH_RATE_LIMIT" envDefault:"10"`
	BcryptCost    int `env:"BCRYPT_COST" envDefault:"12"`
	// ClientIPHeader names the request header in which a proxy passes the client's address.
	ClientIPHeader string `env:"CLIENT_IP_HEADER"`
}

// Load reads Config from environment, which has the form of os.Environ.
func Load(environment []string) (Config, error) {
	config, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	return config, errors.Join(
		checkRange("AUTH_RATE_LIMIT", config.AuthRateLimit, 1, 1_000_000),
		checkRange("BCRYPT_COST", config.BcryptCost, 10, 16),
	)
}

// Secret is random text of at least minSecretBytes.
type Secret []byte

// UnmarshalText rejects a weak secret.
func (s *Secret) UnmarshalText(text []byte) error {
	if len(text) < minSecretBytes || isRepetitive(text) {
		return fmt.Errorf("expected at least %d random characters (openssl rand -base64 32)", minSecretBytes)
	}
	*s = slices.Clone(text)
	return nil
}

// MasterKeys are the keys of an encryption.Keyring, the active one first.
type MasterKeys [][]byte

// UnmarshalText parses comma-separated base64 keys and rejects weak ones.
func (k *MasterKeys) UnmarshalText(text []byte) error {
	for index, encodedKey := range strings.Split(string(text), ",") {
		key, err := base64.StdEncoding.DecodeString(strings.TrimSpace(encodedKey))
		if err != nil || len(key) != encryption.KeySize || isRepetitive(key) {
			return fmt.Errorf("key %d is not %d random bytes in base64 (openssl rand -base64 32)", index+1, encryption.KeySize)
		}
		*k = append(*k, key)
	}
	return nil
}

func isRepetitive(secret []byte) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values(secret)))
	return len(distinctBytes) < minDistinctSecretBytes
}

func checkRange(variableName string, value, minimum, maximum int) error {
	if value < minimum || value > maximum {
		return fmt.Errorf("%s=%d is outside the range %d to %d", variableName, value, minimum, maximum)
	}
	return nil
}

func parseEnvironment[T any](environment []string) (T, error) {
	values, err := env.ParseAsWithOptions[T](env.Options{Environment: env.ToMap(environment)})
	// env.ParseError names the struct field, which an operator does not know.
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
		variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return values, fmt.Errorf("%s is invalid: %w", variableName, parseError.Err)
	}
	return values, err
}
