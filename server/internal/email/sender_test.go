package email_test

import (
	"io"
	"net"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/email"
)

// relaySession answers RCPT with recipientErr.
type relaySession struct{ recipientErr error }

func (relaySession) Mail(string, *smtp.MailOptions) error   { return nil }
func (s relaySession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientErr }
func (relaySession) Data(io.Reader) error                   { return nil }
func (relaySession) Reset()                                 {}
func (relaySession) Logout() error                          { return nil }

var relayMessage = email.Message{Recipient: "maya@example.com", Subject: "Hello", Text: "Hello", HTML: "Hello"}

// startRelay returns a sender for a loopback relay, and a channel with each connection that the relay accepts.
func startRelay(t *testing.T, recipientErr error) (*email.Sender, <-chan *smtp.Conn) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	connections := make(chan *smtp.Conn, email.MaxConnectionCount)
	relay := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		connections <- connection
		return relaySession{recipientErr}, nil
	}))
	go func() { _ = relay.Serve(listener) }() // Serve returns when the cleanup closes the server.
	t.Cleanup(func() { assert.NoError(t, relay.Close()) })

	sender, err := email.NewSender(email.Settings{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: "none", From: "mail@doorbook.example", Timeout: time.Minute,
	})
	require.NoError(t, err)
	return sender, connections
}

func TestSendReusesTheConnection(t *testing.T) {
	t.Parallel()
	sender, connections := startRelay(t, nil)

	require.NoError(t, sender.Send(t.Context(), relayMessage))
	require.NoError(t, sender.Send(t.Context(), relayMessage))

	assert.Len(t, connections, 1)
}

func TestSendReconnectsWhenTheRelayClosedTheIdleConnection(t *testing.T) {
	t.Parallel()
	sender, connections := startRelay(t, nil)
	require.NoError(t, sender.Send(t.Context(), relayMessage))
	require.NoError(t, (<-connections).Close())

	assert.NoError(t, sender.Send(t.Context(), relayMessage))
}

func TestSendErrorHasTheReplyCodesAndNoAddress(t *testing.T) {
	t.Parallel()
	sender, _ := startRelay(t, &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "<maya@example.com>: user maya unknown"})

	err := sender.Send(t.Context(), relayMessage)

	require.ErrorContains(t, err, "550 5.1.1")
	assert.NotContains(t, err.Error(), "maya")
}
