package config

import (
	"crypto/tls"
	"errors"
	"fmt"
)

type tlsVariables struct {
	CertificateFile string `env:"TLS_CERTIFICATE_FILE"`
	KeyFile         string `env:"TLS_KEY_FILE"`
	BehindTLSProxy  bool   `env:"BEHIND_TLS_PROXY"`
	ClientIPHeader  string `env:"CLIENT_IP_HEADER"`
}

// LoadCertificate reads the TLS certificate that environment names. It returns nil, which means plain
// HTTP, only when BEHIND_TLS_PROXY is true.
func LoadCertificate(environment []string) (*tls.Certificate, error) {
	variables, err := parseEnvironment[tlsVariables](environment)
	if err != nil {
		return nil, err
	}
	if variables.BehindTLSProxy {
		return nil, checkProxyVariables(variables)
	}
	if variables.CertificateFile == "" || variables.KeyFile == "" {
		return nil, errors.New("TLS_CERTIFICATE_FILE and TLS_KEY_FILE are required unless BEHIND_TLS_PROXY=true")
	}
	certificate, err := tls.LoadX509KeyPair(variables.CertificateFile, variables.KeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERTIFICATE_FILE and TLS_KEY_FILE: %w", err)
	}
	return &certificate, nil
}

func checkProxyVariables(variables tlsVariables) error {
	if variables.CertificateFile != "" || variables.KeyFile != "" {
		return errors.New("BEHIND_TLS_PROXY=true serves plain HTTP: unset TLS_CERTIFICATE_FILE and TLS_KEY_FILE")
	}
	if variables.ClientIPHeader == "" {
		return errors.New("BEHIND_TLS_PROXY=true requires CLIENT_IP_HEADER, or all clients share one rate limit")
	}
	return nil
}
