// The directive lets the tests replace the system's certificate authorities on every platform.
//go:debug x509usefallbackroots=1

package email_test

import (
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/email"
)

const (
	relayUsername = "doorbook"
	relayPassword = "relay password"
)

// getTrustedCertificates returns httptest's certificate for 127.0.0.1, and makes it the only trusted one.
var getTrustedCertificates = sync.OnceValue(func() []tls.Certificate {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return server.TLS.Certificates
})

// authenticatedSession refuses mail before AUTH, which go-smtp offers only over TLS.
type authenticatedSession struct {
	relaySession
	isAuthenticated bool
}

func (*authenticatedSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *authenticatedSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == relayUsername && password == relayPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *authenticatedSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

// startSecureRelay returns the settings of a relay that requires credentials. tlsMode "none" offers no TLS.
func startSecureRelay(t *testing.T, tlsMode string) email.Settings {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	relay := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &authenticatedSession{}, nil }))
	tlsConfig := &tls.Config{Certificates: getTrustedCertificates(), MinVersion: tls.VersionTLS12}
	switch tlsMode {
	case "starttls":
		relay.TLSConfig = tlsConfig
	case "tls":
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = relay.Serve(listener) }() // Serve returns when the cleanup closes the server.
	t.Cleanup(func() { assert.NoError(t, relay.Close()) })

	return email.Settings{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: tlsMode,
		Username: relayUsername, Password: relayPassword, From: "mail@doorbook.example", Timeout: time.Minute,
	}
}

func sendWithSettings(t *testing.T, settings email.Settings) error {
	t.Helper()
	sender, err := email.NewSender(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), relayMessage)
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	t.Parallel()
	for _, tlsMode := range []string{"starttls", "tls"} {
		assert.NoError(t, sendWithSettings(t, startSecureRelay(t, tlsMode)), tlsMode)
	}
}

func TestSendDefersWhenThePasswordIsWrong(t *testing.T) {
	t.Parallel()
	settings := startSecureRelay(t, "starttls")
	settings.Password = "previous password"

	err := sendWithSettings(t, settings)

	require.ErrorContains(t, err, "535")
	assert.Equal(t, email.Deferred, email.GetOutcome(err))
}

func TestSendRefusesARelayThatLacksSTARTTLS(t *testing.T) {
	t.Parallel()
	settings := startSecureRelay(t, "none")
	settings.TLS = "starttls"

	assert.ErrorContains(t, sendWithSettings(t, settings), "STARTTLS")
}

func TestSendRefusesACertificateForAnotherHost(t *testing.T) {
	t.Parallel()
	settings := startSecureRelay(t, "starttls")
	settings.Host = "localhost"

	assert.ErrorContains(t, sendWithSettings(t, settings), "certificate")
}
