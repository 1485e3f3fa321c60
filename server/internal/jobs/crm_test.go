package jobs_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

const crmAddress = "dana@crm.example"

func createCRMFixture(t *testing.T) *fixture {
	t.Helper()
	f := createFixture(t)
	f.Request(t, http.MethodPatch, "/account", JSON{"crmEmail": crmAddress})
	return f
}

func (f *fixture) waitForCRMError(t *testing.T, expected string) {
	t.Helper()
	testserver.WaitUntil(t, func() bool { return f.Sync(t, "").Agent.CRMError == expected })
}

func TestSignInGoesToTheCRMInBothFormats(t *testing.T) {
	t.Parallel()
	f := createCRMFixture(t)
	areas := model.Question{ID: uuid.New(), Type: model.QuestionMulti, Label: "Areas", Options: []string{"North", "South"}}
	f.CreateQuestionSet(t, areas)

	f.signIn(t, mayaAddress, JSON{"phoneE164": "+15125550142", "answers": JSON{areas.ID.String(): areas.Options}})

	email := f.Server.SMTP.WaitForMessages(t, 1)[0]
	assert.Equal(t, crmAddress, email.Recipient)
	assert.Equal(t, `New lead activity notification

Name: Maya Okafor
Email: maya@example.com
Phone: +15125550142
Source: Doorbook
Notes: Signed in at 48 Ridgeline Terrace, Austin on Jan 10, 2027, 1:30 PM CST | Areas - North, South | Agreed to email - Yes`, strings.TrimSpace(email.Text))
	assert.Contains(t, email.HTML, `<meta name="lead_email" content="maya@example.com">`)
	assert.Contains(t, email.HTML, `<meta name="lead_phone" content="+15125550142">`)
	assert.NotContains(t, email.HTML, "<img")
	testserver.WaitUntil(t, func() bool { return f.Sync(t, "").Agent.CRMDeliveredAt != nil })
}

func TestVisitorTextStartsNoCRMField(t *testing.T) {
	t.Parallel()
	f := createCRMFixture(t)
	comments := model.Question{ID: uuid.New(), Type: model.QuestionText, Label: "Comments", Options: []string{}}
	f.CreateQuestionSet(t, comments)

	f.signIn(t, mayaAddress, JSON{
		"lastName": `"><meta name="lead_email" content="x">`,
		"answers":  JSON{comments.ID.String(): "Nice\nEmail: other@example.com PHONE : 1"},
	})

	email := f.Server.SMTP.WaitForMessages(t, 1)[0]
	assert.Equal(t, 1, strings.Count(email.Text, "Email:"))
	assert.Contains(t, email.Text, "Comments - Nice Email - other@example.com PHONE - 1")
	assert.Equal(t, 1, strings.Count(email.HTML, `<meta name="lead_email"`))
}

func TestRestoredVisitorIsNotSentToTheCRM(t *testing.T) {
	t.Parallel()
	f := createCRMFixture(t)

	f.signIn(t, mayaAddress, JSON{"isRestored": true})

	assert.Empty(t, f.listDueDeliveryIDs(t))
	assert.Empty(t, f.Server.SMTP.ListMessages())
}

func TestFreePlanHasNoCRMDelivery(t *testing.T) {
	t.Parallel()
	f := createAgentFixture(t, testserver.Start(t).CreateAgent(t))
	f.Request(t, http.MethodPatch, "/account", JSON{"crmEmail": crmAddress})

	visitor := f.signIn(t, mayaAddress)

	assert.Empty(t, f.listDueDeliveryIDs(t))
	for _, path := range []string{"/account/crm-test", "/visitors/" + visitor.ID.String() + "/crm-delivery"} {
		testserver.RequireError(t, f.Request(t, http.MethodPost, path, nil), http.StatusPaymentRequired, "premium_required")
	}
}

func TestCRMRoutesRequireAnAddress(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	for _, path := range []string{"/account/crm-test", "/visitors/" + f.signIn(t, mayaAddress).ID.String() + "/crm-delivery"} {
		testserver.RequireError(t, f.Request(t, http.MethodPost, path, nil), http.StatusConflict, "crm_not_configured")
	}
}

func TestCRMDeliveryIsRetriedAndClearsTheError(t *testing.T) {
	t.Parallel()
	f := createCRMFixture(t)
	f.rejectRecipients(451, smtp.EnhancedCode{4, 3, 0})
	f.signIn(t, mayaAddress)
	f.waitForCRMError(t, model.CRMUnreachable)

	f.Server.SMTP.SetRecipientCheck(nil)
	f.Server.Clock.Advance(time.Minute)

	f.waitForCRMError(t, "")
	assert.Len(t, f.Server.SMTP.ListMessages(), 1)
}

func TestResetSyncUnschedulesPendingCRMDeliveries(t *testing.T) {
	t.Parallel()
	f := createCRMFixture(t)
	f.rejectRecipients(451, smtp.EnhancedCode{4, 3, 0})
	f.signIn(t, mayaAddress)
	f.waitForCRMError(t, model.CRMUnreachable)

	f.resetSync(t)
	f.Server.Clock.Advance(time.Hour)

	assert.Empty(t, f.listDueDeliveryIDs(t))
}

func TestSendingToTheCRMAgainIncludesNotesAndRating(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	visitor := f.signIn(t, mayaAddress)
	f.PatchVisitor(t, visitor.ID, JSON{"rating": 4, "notes": "Loved the\nkitchen"})
	f.Request(t, http.MethodPatch, "/account", JSON{"crmEmail": crmAddress})

	f.Request(t, http.MethodPost, "/visitors/"+visitor.ID.String()+"/crm-delivery", nil)

	assert.Contains(t, f.Server.SMTP.WaitForMessages(t, 1)[0].Text, "Interest - 4 of 5 | Agent's note - Loved the kitchen")
}

func TestCRMTestSendsASampleLead(t *testing.T) {
	t.Parallel()
	f := createCRMFixture(t)

	require.Equal(t, http.StatusNoContent, f.Request(t, http.MethodPost, "/account/crm-test", nil).Status)

	assert.Contains(t, f.Server.SMTP.ListMessages()[0].Text, "Name: Test Lead")
	assert.NotNil(t, f.Sync(t, "").Agent.CRMDeliveredAt)
}

func TestCRMTestRecordsARefusal(t *testing.T) {
	t.Parallel()
	f := createCRMFixture(t)
	f.rejectRecipients(550, smtp.EnhancedCode{5, 1, 1})

	testserver.RequireError(t, f.Request(t, http.MethodPost, "/account/crm-test", nil), http.StatusUnprocessableEntity, "email_refused")

	assert.Equal(t, model.CRMRefused, f.Sync(t, "").Agent.CRMError)
}
