package apitest

import (
	"crypto/tls"
	"crypto/x509"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
)

// Password is the password of every user that RegisterUser creates.
const Password = "valid test password"

// Endpoint is the address of a running server.
type Endpoint struct {
	URL string
	// TLSConfig trusts the server's certificate.
	TLSConfig *tls.Config

	t          testing.TB
	httpClient *http.Client
}

// NewEndpoint returns an Endpoint whose connections are closed when the test ends.
func NewEndpoint(t testing.TB, url string, certificate *x509.Certificate) Endpoint {
	tlsConfig := &tls.Config{RootCAs: x509.NewCertPool()}
	tlsConfig.RootCAs.AddCert(certificate)
	httpClient := &http.Client{Transport: &http.Transport{TLSClientConfig: tlsConfig}}
	t.Cleanup(httpClient.CloseIdleConnections)
	return Endpoint{URL: url, TLSConfig: tlsConfig, t: t, httpClient: httpClient}
}

// GetAddress returns the host and port.
func (e Endpoint) GetAddress() string {
	_, address, _ := strings.Cut(e.URL, "://")
	return address
}

// NewClient returns a client that sends token, or no Authorization header if token is empty.
func (e Endpoint) NewClient(token string) *Client {
	return &Client{Endpoint: e, Session: Session{Token: token}}
}

// PostJSON sends body without a token.
func (e Endpoint) PostJSON(path string, body any) Response {
	e.t.Helper()
	return e.NewClient("").SendJSON(http.MethodPost, path, body)
}

// RegisterUser returns a client for a new user.
func (e Endpoint) RegisterUser() *Client {
	e.t.Helper()
	client := e.NewClient("")
	credentials := Object{"email": uuid.NewString() + "@example.com", "password": Password}
	e.PostJSON("/auth/register", credentials).RequireJSON(http.StatusCreated, &client.Session)
	return client
}

// PostLogin sends a login request.
func (e Endpoint) PostLogin(email, password string) Response {
	e.t.Helper()
	return e.PostJSON("/auth/login", Object{"email": email, "password": password})
}

// LoginUser returns a client with a new token, as a second device of the user has.
func (e Endpoint) LoginUser(email string) *Client {
	e.t.Helper()
	client := e.NewClient("")
	e.PostLogin(email, Password).RequireJSON(http.StatusOK, &client.Session)
	return client
}
