package main

import (
	"crypto/tls"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/gofrs/flock"

	"tallyline/server/internal/selfsigned"
)

// loadOrCreateCertificate returns the certificate in directory, and replaces one that is missing or
// expired. A file lock makes servers that start together use the same one.
func loadOrCreateCertificate(directory string) (tls.Certificate, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return tls.Certificate{}, err
	}
	lock := flock.New(filepath.Join(directory, "certificate.lock"))
	if err := lock.Lock(); err != nil {
		return tls.Certificate{}, err
	}
	defer lock.Close()

	certificatePath := filepath.Join(directory, "certificate.pem")
	keyPath := filepath.Join(directory, "key.pem")
	certificate, err := tls.LoadX509KeyPair(certificatePath, keyPath)
	if err == nil && time.Now().Before(certificate.Leaf.NotAfter) {
		return certificate, nil
	}

	multicastDNSName, err := getMulticastDNSName()
	if err != nil {
		return tls.Certificate{}, err
	}
	return selfsigned.CreateCertificate(certificatePath, keyPath, "localhost", multicastDNSName)
}

// getMulticastDNSName returns the name by which an iPhone on the same network finds this host.
func getMulticastDNSName() (string, error) {
	hostname, err := os.Hostname()
	firstLabel, _, _ := strings.Cut(strings.ToLower(hostname), ".")
	return firstLabel + ".local", err
}
