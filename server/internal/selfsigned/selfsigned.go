// Package selfsigned generates the TLS certificate of the dev server and the tests. The production
// entry point does not import it.
package selfsigned

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/pem"
	"fmt"
	"net"
	"os"
	"time"
)

// validity is below the 825 days that iOS accepts for a server certificate.
const validity = 820 * 24 * time.Hour

// androidEmulatorHostIP is the address at which an Android emulator reaches its host's loopback.
var androidEmulatorHostIP = net.IP{10, 0, 2, 2}

// CreateCertificate generates a certificate for dnsNames and the loopback addresses, and writes it and
// its private key as PEM files.
func CreateCertificate(certificatePath, keyPath string, dnsNames ...string) (tls.Certificate, error) {
	certificatePEM, keyPEM, err := generateCertificate(dnsNames)
	if err != nil {
		return tls.Certificate{}, err
	}
	if err := os.WriteFile(keyPath, keyPEM, 0o600); err != nil {
		return tls.Certificate{}, err
	}
	if err := os.WriteFile(certificatePath, certificatePEM, 0o644); err != nil {
		return tls.Certificate{}, err
	}
	return tls.X509KeyPair(certificatePEM, keyPEM)
}

// generateCertificate returns a CA, because Android and iOS install no other kind as trusted. Name
// constraints keep a device that trusts it from accepting it as the issuer for any other host.
func generateCertificate(dnsNames []string) (certificatePEM, keyPEM []byte, err error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, nil, fmt.Errorf("generate private key: %w", err)
	}
	notBefore := time.Now().Add(-24 * time.Hour) // Tolerates a device whose clock is behind.
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: "Tallyline development server"},
		NotBefore:             notBefore,
		NotAfter:              notBefore.Add(validity),
		KeyUsage:              x509.KeyUsageDigitalSignature | x509.KeyUsageCertSign,
		ExtKeyUsage:           []x509.ExtKeyUsage{x509.ExtKeyUsageServerAuth},
		BasicConstraintsValid: true,
		IsCA:                  true,
		MaxPathLenZero:        true,
		DNSNames:              dnsNames,
		PermittedDNSDomains:   dnsNames,
		IPAddresses:           []net.IP{{127, 0, 0, 1}, net.IPv6loopback, androidEmulatorHostIP},
	}
	for _, ip := range template.IPAddresses {
		bitCount := 8 * len(ip)
		template.PermittedIPRanges = append(template.PermittedIPRanges, &net.IPNet{IP: ip, Mask: net.CIDRMask(bitCount, bitCount)})
	}

	certificateDER, err := x509.CreateCertificate(rand.Reader, template, template, key.Public(), key)
	if err != nil {
		return nil, nil, fmt.Errorf("create certificate: %w", err)
	}
	keyDER, err := x509.MarshalPKCS8PrivateKey(key)
	if err != nil {
		return nil, nil, fmt.Errorf("encode private key: %w", err)
	}
	certificatePEM = pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateDER})
	keyPEM = pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})
	return certificatePEM, keyPEM, nil
}
