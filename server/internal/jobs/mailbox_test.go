package jobs_test

import (
	"net"
	"os"
	"strings"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

// reportFileAddress is the envelope sender in the .eml files.
const reportFileAddress = "bounces+0f8fad5bd9cb469fa16570867728950e@doorbook.example"

// mailboxFixture is a sent follow-up, on a server that polls an IMAP mailbox.
type mailboxFixture struct {
	*fixture
	user           *imapmemserver.User
	envelopeSender string
}

func createMailboxFixture(t *testing.T) *mailboxFixture {
	t.Helper()
	backend, user := imapmemserver.New(), imapmemserver.NewUser("bounces", "secret")
	require.NoError(t, user.Create("INBOX", nil))
	backend.AddUser(user)
	imapServer := imapserver.New(&imapserver.Options{
		InsecureAuth: true,
		NewSession: func(*imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
			return backend.NewSession(), nil, nil
		},
	})
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = imapServer.Serve(listener) }() // Serve returns when the cleanup closes the server.
	t.Cleanup(func() { assert.NoError(t, imapServer.Close()) })
	host, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)

	server := testserver.Start(t, testserver.WithEnvironment(map[string]string{
		"BOUNCE_ADDRESS": "bounces@doorbook.example", "BOUNCE_POLL_INTERVAL": "100ms",
		"BOUNCE_IMAP_HOST": host, "BOUNCE_IMAP_PORT": port, "BOUNCE_IMAP_TLS": "none",
		"BOUNCE_IMAP_USERNAME": "bounces", "BOUNCE_IMAP_PASSWORD": "secret",
	}))
	f := createAgentFixture(t, server.CreatePremiumAgent(t))
	_, email := f.sendFollowUp(t)
	return &mailboxFixture{fixture: f, user: user, envelopeSender: email.EnvelopeSender}
}

// receiveReports addresses the files to the follow-up's envelope sender, and waits until they have been read.
func (f *mailboxFixture) receiveReports(t *testing.T, fileNames ...string) {
	t.Helper()
	for _, fileName := range fileNames {
		content, err := os.ReadFile(testserver.GetServerPath("internal/email/testdata/" + fileName))
		require.NoError(t, err)
		report := strings.NewReplacer(reportFileAddress, f.envelopeSender, "\n", "\r\n").Replace(string(content))
		_, err = f.user.Append("INBOX", strings.NewReader(report), &imap.AppendOptions{})
		require.NoError(t, err)
	}
	testserver.WaitUntil(t, func() bool {
		status, err := f.user.Status("INBOX", &imap.StatusOptions{NumUnseen: true})
		require.NoError(t, err)
		return *status.NumUnseen == 0
	})
}

func TestFailureReportBouncesTheMessageAndSuppressesTheAddress(t *testing.T) {
	t.Parallel()
	f := createMailboxFixture(t)

	f.receiveReports(t, "failed-postfix.eml")

	page := f.Sync(t, "")
	assert.Equal(t, model.EmailBounced, page.EmailMessages[0].Status)
	require.Len(t, page.Suppressions, 1)
	assert.Equal(t, mayaAddress, page.Suppressions[0].Email)
}

func TestOtherMailChangesNothingAndDoesNotStopThePolling(t *testing.T) {
	t.Parallel()
	f := createMailboxFixture(t)

	f.receiveReports(t, "delayed.eml", "out-of-office.eml", "unreadable.eml")
	require.Equal(t, model.EmailSent, f.findMessage(t, mayaAddress).Status)
	f.receiveReports(t, "delivered.eml")

	assert.Equal(t, model.EmailDelivered, f.findMessage(t, mayaAddress).Status)
}

func TestDeliveryEventsAfterABounceLeaveItBounced(t *testing.T) {
	t.Parallel()
	f := createMailboxFixture(t)
	f.receiveReports(t, "failed-exchange.eml")

	f.receiveReports(t, "delivered.eml")
	f.fetchPixel(t, f.findMessage(t, mayaAddress).ID, "Thunderbird")

	assert.Equal(t, model.EmailBounced, f.findMessage(t, mayaAddress).Status)
}
