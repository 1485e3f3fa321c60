package jobs_test

import (
	"net/http"
	"testing"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

var testEmailBody = JSON{"subject": "Hello from {agent_name}", "body": "Hi {first_name}, welcome to {address}."}

func TestFollowUpHeadersNameTheAgent(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	const name = `Zoë "Z" Ng, ABR`
	f.Request(t, http.MethodPatch, "/account", JSON{"name": name, "replyToEmail": "zoe@larkspur.example"})

	message, email := f.sendFollowUp(t)

	for header, expected := range map[string]mail.Address{
		"From":     {Name: name + " via Doorbook", Address: "mail@doorbook.example"},
		"Reply-To": {Name: name, Address: "zoe@larkspur.example"},
	} {
		addresses, err := email.Header.AddressList(header)
		require.NoError(t, err)
		assert.Equal(t, []*mail.Address{&expected}, addresses)
	}
	assert.Equal(t, "List-Unsubscribe=One-Click", email.Header.Get("List-Unsubscribe-Post"))
	assert.Equal(t, "Thanks for visiting 48 Ridgeline Terrace, Austin", message.Subject)
}

func TestFollowUpHasTheCoverPhotoSignatureAndPostalAddress(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	photo := f.CreatePhoto(t, f.listing.ID)
	f.Request(t, http.MethodPatch, "/account", JSON{"brokerage": "Larkspur Realty", "phoneE164": "+15125550142", "licenseNumber": "0654321"})

	_, email := f.sendFollowUp(t)

	for _, expected := range []string{"Hi Maya,", "Larkspur Realty", "(512) 555-0142", "License 0654321", "1 Test Street, Austin, TX", "/u/"} {
		assert.Contains(t, email.Text, expected)
		assert.Contains(t, email.HTML, expected)
	}
	assert.Contains(t, email.HTML, f.Server.URL+photo.URLPath(model.PhotoMedium))
	assert.NotContains(t, email.Text+email.HTML, "/c/", "the listing is not published")
}

func TestFollowUpUsesTheTemplateAsItIsAtSendTime(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)
	f.Request(t, http.MethodPut, "/email-templates/"+f.template.ID.String(), JSON{"subject": "Edited", "body": "Edited body"})

	advanceClock()

	assert.Equal(t, "Edited", f.waitForStatus(t, mayaAddress, model.EmailSent).Subject)
}

func TestDeletingTheTemplateStopsQueuedFollowUps(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)

	f.Delete(t, "/email-templates/"+f.template.ID.String())
	advanceClock()

	testserver.WaitUntil(t, func() bool { return len(f.listMessages(t)) == 0 })
	assert.Empty(t, f.Server.SMTP.ListMessages())
}

func TestVisitorTextIsNeitherExpandedNorRenderedAsHTML(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.signIn(t, mayaAddress, JSON{"firstName": "<b>{address}</b>"})

	f.endOpenHouse(t)

	email := f.Server.SMTP.WaitForMessages(t, 1)[0]
	assert.Contains(t, email.Text, "Hi <b>{address}</b>,")
	assert.Contains(t, email.HTML, "Hi &lt;b&gt;{address}&lt;/b&gt;,")
}

func TestTestEmailGoesToTheAgentWithSampleValuesAndNoPixel(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	response := agent.Request(t, http.MethodPost, "/test-emails", testEmailBody)

	require.Equal(t, http.StatusNoContent, response.Status)
	email := agent.Server.SMTP.ListMessages()[0]
	assert.Equal(t, agent.Email, email.Recipient)
	assert.Contains(t, email.Text, "Hi Maya, welcome to 123 Sample Street, Springfield.")
	assert.NotContains(t, email.HTML, "/t/")
}

func TestTestEmailReportsARefusal(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.rejectRecipients(550, smtp.EnhancedCode{5, 1, 1})

	testserver.RequireError(t, f.Request(t, http.MethodPost, "/test-emails", testEmailBody), http.StatusUnprocessableEntity, "email_refused")
}

func TestTestEmailsAreLimitedToTen(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for range 10 {
		require.Equal(t, http.StatusNoContent, f.Request(t, http.MethodPost, "/test-emails", testEmailBody).Status)
	}

	testserver.RequireError(t, f.Request(t, http.MethodPost, "/test-emails", testEmailBody), http.StatusTooManyRequests, "rate_limited")
}
