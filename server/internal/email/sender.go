// Package email builds and sends mail, and reads the delivery reports that come back.
package email

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
)

// MaxConnectionCount is the number of SMTP connections that a Sender keeps for reuse.
const MaxConnectionCount = 8

const (
	productName = "Doorbook"
	quitTimeout = time.Second
)

// Settings describes the SMTP relay. TLS is "starttls", "tls" or "none".
type Settings struct {
	Host     string
	Port     int
	TLS      string
	Username string
	Password string
	From     string
	// Timeout limits connecting, and then the transfer of one message.
	Timeout time.Duration
	// BounceAddress receives delivery reports, when it is not empty.
	BounceAddress string
}

// Message is one email with a text part and an HTML part.
type Message struct {
	// ID determines the Message-ID header. The zero value gives a random one.
	ID uuid.UUID
	// ReportID is the Report.ID of this message's delivery reports. The zero value requests none.
	ReportID       uuid.UUID
	SenderName     string
	ReplyTo        *netmail.Address
	Recipient      string
	Subject        string
	Text           string
	HTML           string
	UnsubscribeURL string
}

// Sender delivers messages to the SMTP relay.
type Sender struct {
	settings Settings
	client   *mail.Client
	// reportingClient also asks the relay for delivery status notifications.
	reportingClient *mail.Client
	idleConnections chan *smtp.Client
}

// NewSender returns a sender. It opens no connection.
func NewSender(settings Settings) (*Sender, error) {
	options := []mail.Option{mail.WithPort(settings.Port), mail.WithTimeout(settings.Timeout), mail.WithoutNoop(), mail.WithoutRset()}
	switch settings.TLS {
	case "tls":
		options = append(options, mail.WithSSL())
	case "none":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, clientErr := mail.NewClient(settings.Host, options...)
	reportingClient, reportingErr := mail.NewClient(settings.Host, append(slices.Clone(options),
		mail.WithDSNMailReturnType(mail.DSNMailReturnHeadersOnly),
		mail.WithDSNRcptNotifyType(mail.DSNRcptNotifySuccess, mail.DSNRcptNotifyFailure))...)
	if err := errors.Join(clientErr, reportingErr); err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{
		settings:        settings,
		client:          client,
		reportingClient: reportingClient,
		idleConnections: make(chan *smtp.Client, MaxConnectionCount),
	}, nil
}

// MaxSendDuration is the time after which a call to Send can no longer result in an acceptance.
func (s *Sender) MaxSendDuration() time.Duration {
	return 2 * s.settings.Timeout
}

// FormatMessageID returns the Message-ID, without angle brackets, of the message whose ID is id.
func (s *Sender) FormatMessageID(id uuid.UUID) string {
	_, domain := splitAddress(s.settings.From)
	return id.String() + "@" + domain
}

// SendNotice sends an account email from Doorbook itself.
func (s *Sender) SendNotice(ctx context.Context, recipient, subject, text, html string) error {
	return s.Send(ctx, Message{SenderName: productName, Recipient: recipient, Subject: subject, Text: text, HTML: html})
}

// Send returns nil when the relay accepted message. GetOutcome classifies the error, which holds no address.
func (s *Sender) Send(ctx context.Context, message Message) error {
	client, encoded := s.client, s.encodeMessage(message)
	if s.settings.BounceAddress != "" && message.ReportID != uuid.Nil {
		client = s.reportingClient
		encoded.EnvelopeFromMailAddress(&netmail.Address{Address: formatReportAddress(s.settings.BounceAddress, message.ReportID)})
	}
	connection, err := s.acquireConnection(ctx)
	if err != nil {
		return &sendError{outcome: Deferred, text: "connect to SMTP relay: " + redactAddresses(err.Error())}
	}
	err = client.SendWithSMTPClient(connection, encoded)
	if !encoded.IsDelivered() {
		_ = connection.Close() // Its protocol state is unknown, and the send error is the one to report.
		return classifyError(err)
	}
	select {
	case s.idleConnections <- connection:
	default:
		closeConnection(connection)
	}
	return nil
}

// CloseIdleConnections ends the connections that are kept for reuse.
func (s *Sender) CloseIdleConnections() {
	for {
		select {
		case connection := <-s.idleConnections:
			closeConnection(connection)
		default:
			return
		}
	}
}

// acquireConnection returns an idle connection that still answers, or a new one, within the timeout.
func (s *Sender) acquireConnection(ctx context.Context) (*smtp.Client, error) {
	ctx, cancel := context.WithTimeout(ctx, s.settings.Timeout)
	defer cancel()
	select {
	case connection := <-s.idleConnections:
		if connection.UpdateDeadline(s.settings.Timeout) == nil && connection.Noop() == nil {
			return connection, nil
		}
		_ = connection.Close() // The relay has already closed it.
	default:
	}
	connection, err := s.client.DialToSMTPClientWithContext(ctx)
	if err == nil && ctx.Err() != nil { // The handshake does not watch ctx.
		closeConnection(connection)
		return nil, ctx.Err()
	}
	return connection, err
}

// closeConnection ignores errors, because no message depends on the connection.
func closeConnection(connection *smtp.Client) {
	if connection.UpdateDeadline(quitTimeout) != nil || connection.Quit() != nil {
		_ = connection.Close()
	}
}

func (s *Sender) encodeMessage(message Message) *mail.Msg {
	if message.ID == uuid.Nil {
		message.ID = uuid.New()
	}
	encoded := mail.NewMsg(mail.WithNoDefaultUserAgent())
	encoded.SetMessageIDWithValue(s.FormatMessageID(message.ID))
	encoded.FromMailAddress(&netmail.Address{Name: message.SenderName, Address: s.settings.From})
	encoded.ToMailAddress(&netmail.Address{Address: message.Recipient})
	if message.ReplyTo != nil {
		encoded.ReplyToMailAddress(message.ReplyTo)
	}
	if message.UnsubscribeURL != "" {
		encoded.SetGenHeaderPreformatted(mail.HeaderListUnsubscribe, "<"+message.UnsubscribeURL+">")
		encoded.SetGenHeader(mail.HeaderListUnsubscribePost, "List-Unsubscribe=One-Click")
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(mail.TypeTextPlain, message.Text)
	encoded.AddAlternativeString(mail.TypeTextHTML, message.HTML)
	return encoded
}
