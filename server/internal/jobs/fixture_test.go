package jobs_test

import (
	"net/http"
	"regexp"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

const (
	mayaAddress = "maya@example.com"
	theoAddress = "theo@example.com"
)

type JSON = testserver.JSON

// fixture is an agent with a live open house that has a template.
type fixture struct {
	*testserver.Agent
	listing   model.Listing
	template  model.EmailTemplate
	openHouse model.OpenHouse
}

// createFixture uses a Premium agent on a new server. overrides replace fields of the open house.
func createFixture(t testing.TB, overrides ...JSON) *fixture {
	t.Helper()
	return createAgentFixture(t, testserver.Start(t).CreatePremiumAgent(t), overrides...)
}

func createAgentFixture(t testing.TB, agent *testserver.Agent, overrides ...JSON) *fixture {
	t.Helper()
	f := &fixture{Agent: agent, listing: agent.CreateListing(t), template: agent.CreateEmailTemplate(t)}
	f.openHouse = f.addOpenHouse(t, overrides...)
	return f
}

func (f *fixture) addOpenHouse(t testing.TB, overrides ...JSON) model.OpenHouse {
	t.Helper()
	return f.CreateOpenHouse(t, f.listing.ID, append([]JSON{{"templateId": f.template.ID}}, overrides...)...)
}

func (f *fixture) signIn(t testing.TB, address string, overrides ...JSON) model.Visitor {
	t.Helper()
	return f.CreateVisitor(t, f.openHouse.ID, append([]JSON{{"email": address}}, overrides...)...)
}

func (f *fixture) endOpenHouse(t testing.TB) {
	t.Helper()
	f.EndOpenHouse(t, f.openHouse.ID)
}

func (f *fixture) getOpenHousePath() string {
	return "/open-houses/" + f.openHouse.ID.String()
}

func (f *fixture) requestFollowUps(t testing.TB) testserver.Response {
	t.Helper()
	return f.Request(t, http.MethodPost, f.getOpenHousePath()+"/follow-ups", nil)
}

func (f *fixture) requestVisitorFollowUp(t testing.TB, visitorID uuid.UUID) testserver.Response {
	t.Helper()
	return f.Request(t, http.MethodPost, "/visitors/"+visitorID.String()+"/follow-up", nil)
}

// sendFollowUp signs Maya in, ends the open house and waits until her follow-up is recorded as sent.
func (f *fixture) sendFollowUp(t testing.TB) (model.EmailMessage, testserver.Message) {
	t.Helper()
	f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	return f.waitForStatus(t, mayaAddress, model.EmailSent), f.Server.SMTP.ListMessages()[0]
}

func (f *fixture) listMessages(t testing.TB) []model.EmailMessage {
	t.Helper()
	return f.Sync(t, "").EmailMessages
}

func (f *fixture) listRecipients(t testing.TB) []string {
	t.Helper()
	var recipients []string
	for _, message := range f.listMessages(t) {
		recipients = append(recipients, message.Recipient)
	}
	return recipients
}

// findMessage returns the zero value when recipient has no message.
func (f *fixture) findMessage(t testing.TB, recipient string) model.EmailMessage {
	t.Helper()
	messages := f.listMessages(t)
	if index := slices.IndexFunc(messages, func(message model.EmailMessage) bool { return message.Recipient == recipient }); index >= 0 {
		return messages[index]
	}
	return model.EmailMessage{}
}

func (f *fixture) waitForStatus(t testing.TB, recipient, expectedStatus string) model.EmailMessage {
	t.Helper()
	testserver.WaitUntil(t, func() bool { return f.findMessage(t, recipient).Status == expectedStatus })
	return f.findMessage(t, recipient)
}

func (f *fixture) listDueDeliveryIDs(t testing.TB) []uuid.UUID {
	t.Helper()
	deliveryIDs, err := f.Server.Service.Store.ListDueDeliveryIDs(t.Context(), f.Server.Clock.Now(), 1000)
	require.NoError(t, err)
	return deliveryIDs
}

// waitForAttempt runs makeDue and waits until an attempt has been recorded, which spends one sync version.
func (f *fixture) waitForAttempt(t testing.TB, makeDue func()) {
	t.Helper()
	version := f.Sync(t, "").Agent.SyncVersion
	makeDue()
	testserver.WaitUntil(t, func() bool { return f.Sync(t, "").Agent.SyncVersion > version })
}

// rejectRecipients makes the SMTP server answer RCPT with a reply that names the address, as real relays do.
func (f *fixture) rejectRecipients(code int, enhancedCode smtp.EnhancedCode) {
	f.Server.SMTP.SetRecipientCheck(func(recipient string) error {
		return &smtp.SMTPError{Code: code, EnhancedCode: enhancedCode, Message: "<" + recipient + ">: rejected"}
	})
}

// blockNextRecipient stalls the next RCPT. started closes when it arrives, and reply answers it.
func (f *fixture) blockNextRecipient(t testing.TB) (started <-chan struct{}, reply func(error)) {
	t.Helper()
	startedSignal, replies := make(chan struct{}), make(chan error, 1)
	var once sync.Once
	f.Server.SMTP.SetRecipientCheck(func(string) error {
		isFirst := false
		once.Do(func() { isFirst = true })
		if !isFirst {
			return nil
		}
		close(startedSignal)
		return <-replies
	})
	t.Cleanup(func() { close(replies) })
	return startedSignal, func(err error) { replies <- err }
}

// findPath returns the path of the first link in text that starts with prefix.
func findPath(t testing.TB, text, prefix string) string {
	t.Helper()
	match := regexp.MustCompile(`http://[^/\s]+(` + prefix + `[\w./-]+)`).FindStringSubmatch(text)
	require.NotNil(t, match, "no link to %s in %s", prefix, text)
	return match[1]
}
