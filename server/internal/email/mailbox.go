package email

import (
	"bytes"
	"context"
	"crypto/tls"
	"fmt"
	"net"
	"slices"
	"strconv"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
)

const (
	pollTimeout    = 2 * time.Minute
	fetchBatchSize = 50
)

// Mailbox is the IMAP account that receives the mail to Address and to its plus addresses.
// TLS is "starttls", "tls" or "none".
type Mailbox struct {
	Address  string
	Host     string
	Port     int
	TLS      string
	Username string
	Password string
}

// ReadReports passes each unread delivery report in the inbox to handle, and marks every message that it
// examined as read. A report stays unread when handle fails, so handle must be idempotent.
func (m Mailbox) ReadReports(ctx context.Context, handle func(context.Context, Report) error) error {
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	client, err := m.connect(ctx)
	if err != nil {
		return fmt.Errorf("connect to BOUNCE_IMAP_HOST: %w", err)
	}
	if err := client.Login(m.Username, m.Password).Wait(); err != nil {
		return fmt.Errorf("log in as BOUNCE_IMAP_USERNAME: %w", err)
	}
	if _, err := client.Select("INBOX", nil).Wait(); err != nil {
		return fmt.Errorf("select inbox: %w", err)
	}
	unread, err := client.UIDSearch(&imap.SearchCriteria{NotFlag: []imap.Flag{imap.FlagSeen}}, nil).Wait()
	if err != nil {
		return fmt.Errorf("search inbox: %w", err)
	}
	for uids := range slices.Chunk(unread.AllUIDs(), fetchBatchSize) {
		if err := m.readBatch(ctx, client, imap.UIDSetNum(uids...), handle); err != nil {
			return err
		}
	}
	return client.Logout().Wait()
}

// connect returns a client whose connection closes when ctx ends.
func (m Mailbox) connect(ctx context.Context) (*imapclient.Client, error) {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(m.Host, strconv.Itoa(m.Port)))
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = connection.Close() }) // The server closes it first after a logout.

	tlsConfig := &tls.Config{ServerName: m.Host}
	switch m.TLS {
	case "none":
		return imapclient.New(connection, nil), nil
	case "starttls":
		return imapclient.NewStartTLS(connection, &imapclient.Options{TLSConfig: tlsConfig})
	default:
		return imapclient.New(tls.Client(connection, tlsConfig), nil), nil
	}
}

func (m Mailbox) readBatch(ctx context.Context, client *imapclient.Client, uids imap.UIDSet, handle func(context.Context, Report) error) error {
	section := &imap.FetchItemBodySection{Peek: true, Partial: &imap.SectionPartial{Size: maxReportBytes}}
	messages, err := client.Fetch(uids, &imap.FetchOptions{BodySection: []*imap.FetchItemBodySection{section}}).Collect()
	if err != nil {
		return fmt.Errorf("fetch messages: %w", err)
	}
	for _, message := range messages {
		if report, isReport := ParseReport(bytes.NewReader(message.FindBodySection(section)), m.Address); isReport {
			if err := handle(ctx, report); err != nil {
				return err
			}
		}
	}
	flags := &imap.StoreFlags{Op: imap.StoreFlagsAdd, Silent: true, Flags: []imap.Flag{imap.FlagSeen}}
	if err := client.Store(uids, flags, nil).Close(); err != nil {
		return fmt.Errorf("mark messages as read: %w", err)
	}
	return nil
}
