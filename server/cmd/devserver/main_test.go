package main

import (
	"crypto/tls"
	"crypto/x509"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tallyline/server/internal/config"
	"tallyline/server/internal/testdb"
)

func TestDevEnvironmentIsValid(t *testing.T) {
	content, err := os.ReadFile(filepath.Join("..", "..", environmentFile))
	require.NoError(t, err)

	settings, err := config.Load(strings.Fields(string(content)))

	require.NoError(t, err)
	assert.Equal(t, "postgres:///tallyline", settings.DatabaseURL)
}

func TestCertificateIsValidForLocalHosts(t *testing.T) {
	certificate, err := loadOrCreateCertificate(t.TempDir())
	require.NoError(t, err)
	roots := x509.NewCertPool()
	roots.AddCert(certificate.Leaf)

	for _, host := range []string{"localhost", "127.0.0.1", "::1", "10.0.2.2"} {
		_, err := certificate.Leaf.Verify(x509.VerifyOptions{Roots: roots, DNSName: host})

		assert.NoError(t, err, host)
	}
}

func TestConcurrentStartsShareOneCertificate(t *testing.T) {
	directory := t.TempDir()

	certificates := make([]tls.Certificate, 8)
	var group errgroup.Group
	for index := range certificates {
		group.Go(func() (err error) {
			certificates[index], err = loadOrCreateCertificate(directory)
			return err
		})
	}

	require.NoError(t, group.Wait())
	for _, certificate := range certificates {
		assert.Equal(t, certificates[0].Leaf.SerialNumber, certificate.Leaf.SerialNumber)
	}
}

func TestConcurrentStartsCreateMissingDatabase(t *testing.T) {
	name, databaseURL := testdb.ReserveDatabase(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return createDatabaseIfMissing(t.Context(), databaseURL) })
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, name, testdb.OpenDatabase(t, databaseURL).Migrator().CurrentDatabase())
}
