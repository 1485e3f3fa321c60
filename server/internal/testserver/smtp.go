package testserver

import (
	"bytes"
	"errors"
	"io"
	"net"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"
)

// Message is an email that the SMTP server accepted.
type Message struct {
	EnvelopeSender string
	Recipient      string
	Header         mail.Header
	Text           string
	HTML           string
}

// SMTPServer records the messages that it accepts.
type SMTPServer struct {
	Port int

	mutex          sync.Mutex
	messages       []Message
	checkRecipient func(recipient string) error
}

func startSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener := listenOnLoopback(t)
	recorder := &SMTPServer{Port: listener.Addr().(*net.TCPAddr).Port}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: recorder}, nil }))
	server.EnableDSN = true
	go func() { _ = server.Serve(listener) }() // Serve returns when the cleanup closes the server.
	t.Cleanup(func() { _ = server.Close() })
	return recorder
}

// SetRecipientCheck makes check decide the reply to RCPT. A *smtp.SMTPError sets the reply code.
func (s *SMTPServer) SetRecipientCheck(check func(recipient string) error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.checkRecipient = check
}

// ListMessages returns the accepted messages, oldest first.
func (s *SMTPServer) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// CountMessages returns the number of accepted messages.
func (s *SMTPServer) CountMessages() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.messages)
}

// WaitForMessages returns the accepted messages once there are at least messageCount.
func (s *SMTPServer) WaitForMessages(t testing.TB, messageCount int) []Message {
	t.Helper()
	WaitUntil(t, func() bool { return s.CountMessages() >= messageCount })
	return s.ListMessages()
}

type smtpSession struct {
	server  *SMTPServer
	message Message
}

func (s *smtpSession) Mail(sender string, _ *smtp.MailOptions) error {
	s.message.EnvelopeSender = sender
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.message.Recipient = recipient
	s.server.mutex.Lock()
	check := s.server.checkRecipient
	s.server.mutex.Unlock()
	if check == nil {
		return nil
	}
	return check(recipient)
}

func (s *smtpSession) Data(data io.Reader) error {
	raw, err := io.ReadAll(data)
	if err != nil {
		return err
	}
	if err := parseMessage(raw, &s.message); err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, s.message)
	return nil
}

func (s *smtpSession) Reset() { s.message = Message{} }

func (s *smtpSession) Logout() error { return nil }

func parseMessage(raw []byte, message *Message) error {
	reader, err := mail.CreateReader(bytes.NewReader(raw))
	if err != nil {
		return err
	}
	message.Header = reader.Header
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		body, err := io.ReadAll(part.Body)
		if err != nil {
			return err
		}
		if text := strings.ReplaceAll(string(body), "\r\n", "\n"); strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			message.HTML = text
		} else {
			message.Text = text
		}
	}
}
