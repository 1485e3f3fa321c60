package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

var oneHourDelay = JSON{"sendDelayHours": 1}

func TestEndSendsOneMessageToEachConsentingVisitorAndCountsAnOpen(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.signIn(t, mayaAddress)
	f.signIn(t, theoAddress)

	f.endOpenHouse(t)
	f.waitForStatus(t, mayaAddress, model.EmailSent)
	f.waitForStatus(t, theoAddress, model.EmailSent)
	emails := f.Server.SMTP.ListMessages()
	require.Len(t, emails, 2)
	f.Server.Request(t, http.MethodGet, findPath(t, emails[0].HTML, "/t/"), nil)

	opened := f.findMessage(t, emails[0].Recipient)
	assert.Equal(t, model.EmailOpened, opened.Status)
	assert.Equal(t, 1, opened.OpenCount)
	assert.Equal(t, model.EmailSent, f.findMessage(t, emails[1].Recipient).Status)
}

func TestFollowUpIsDueAfterTheSendDelay(t *testing.T) {
	t.Parallel()
	f := createFixture(t, oneHourDelay)
	f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	require.Equal(t, f.Server.Clock.Now().Add(time.Hour), f.findMessage(t, mayaAddress).DueAt)
	require.Empty(t, f.listDueDeliveryIDs(t))

	f.Server.Clock.Advance(time.Hour)

	assert.Equal(t, f.Server.Clock.Now(), *f.waitForStatus(t, mayaAddress, model.EmailSent).SentAt)
}

func TestTickerRecordsTheAutomaticEnd(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.signIn(t, mayaAddress)

	f.Server.Clock.Advance(5 * time.Hour)

	f.waitForStatus(t, mayaAddress, model.EmailSent)
	assert.Equal(t, f.openHouse.EndsAt.Add(2*time.Hour), *f.Sync(t, "").OpenHouses[0].EndedAt)
}

func TestVisitorUploadedAfterTheFollowUpsIsDueThirtySecondsAfterReceipt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.sendFollowUp(t)
	f.Server.Clock.Advance(time.Hour)

	f.signIn(t, theoAddress)
	f.Server.Clock.Advance(30 * time.Second)

	assert.Equal(t, f.Server.Clock.Now(), f.waitForStatus(t, theoAddress, model.EmailSent).DueAt)
	assert.Len(t, f.Server.SMTP.ListMessages(), 2)
}

func TestOneAddressInDifferentLetterCaseGetsOneMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.signIn(t, "Maya@Example.com")
	f.signIn(t, " MAYA@example.COM ")

	f.endOpenHouse(t)
	f.signIn(t, mayaAddress)

	assert.Equal(t, []string{mayaAddress}, f.listRecipients(t))
}

func TestRepeatedUploadGetsOneMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.endOpenHouse(t)
	path, body := "/visitors/"+uuid.NewString(), f.BuildVisitorBody(f.openHouse.ID, JSON{"email": mayaAddress})
	f.Request(t, http.MethodPut, path, body)
	f.waitForStatus(t, mayaAddress, model.EmailSent)

	f.Request(t, http.MethodPut, path, body)

	assert.Empty(t, f.listDueDeliveryIDs(t))
	assert.Len(t, f.Server.SMTP.ListMessages(), 1)
}

func TestVisitorsWithoutConsentOrAddressOrWithASkipGetNoMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.signIn(t, mayaAddress, JSON{"consent": false})
	f.signIn(t, "", JSON{"phoneE164": "+15125550142"})
	f.PatchVisitor(t, f.signIn(t, theoAddress).ID, JSON{"isFollowUpSkipped": true})

	f.endOpenHouse(t)

	assert.Empty(t, f.listMessages(t))
}

func TestOpenHouseWithoutTemplateGetsNoMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t, JSON{"templateId": nil})
	f.signIn(t, mayaAddress)

	f.endOpenHouse(t)

	assert.Empty(t, f.listMessages(t))
	testserver.RequireError(t, f.requestFollowUps(t), http.StatusConflict, "template_missing")
}

func TestRepresentedVisitorIsSkippedAlsoWhenTheQuestionIsArchived(t *testing.T) {
	t.Parallel()
	f := createFixture(t, JSON{"skipsRepresentedVisitors": true})
	buildQuestion := func() model.Question {
		return model.Question{ID: uuid.New(), Type: model.QuestionYesNo, Label: "Agent?", Options: []string{}, SemanticType: model.SemanticHasBuyerAgent}
	}
	current, archived := buildQuestion(), buildQuestion()
	f.CreateQuestionSet(t, current)
	deletedSet := f.CreateQuestionSet(t, archived)
	f.signIn(t, "current@example.com", JSON{"answers": JSON{current.ID.String(): true}})
	f.signIn(t, "archived@example.com", JSON{"answers": JSON{archived.ID.String(): true}})
	f.signIn(t, mayaAddress, JSON{"answers": JSON{current.ID.String(): false}})
	f.Delete(t, "/question-sets/"+deletedSet.ID.String())

	f.endOpenHouse(t)

	assert.Equal(t, []string{mayaAddress}, f.listRecipients(t))
}

func TestFreePlanSendsNothingEvenAfterAnUpgrade(t *testing.T) {
	t.Parallel()
	f := createAgentFixture(t, testserver.Start(t).CreateAgent(t))
	f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	testserver.RequireError(t, f.requestFollowUps(t), http.StatusPaymentRequired, "premium_required")

	f.GrantPremium(t)
	f.signIn(t, theoAddress)

	assert.Empty(t, f.listMessages(t))
}

func TestSendFollowUpsCoversVisitorsThatAnUpgradeUnlocked(t *testing.T) {
	t.Parallel()
	f := createAgentFixture(t, testserver.Start(t).CreateAgent(t), oneHourDelay)
	for range model.FreeVisitorLimit + 1 {
		f.CreateVisitor(t, f.openHouse.ID)
	}
	f.endOpenHouse(t)
	f.GrantPremium(t)

	openHouse := testserver.Decode[model.OpenHouse](t, f.requestFollowUps(t))

	assert.True(t, openHouse.IsFollowUpEnabled)
	assert.Len(t, f.Server.SMTP.WaitForMessages(t, model.FreeVisitorLimit+1), model.FreeVisitorLimit+1)
}

func TestSendFollowUpsRefusesALiveOpenHouse(t *testing.T) {
	t.Parallel()

	testserver.RequireError(t, createFixture(t).requestFollowUps(t), http.StatusConflict, "open_house_not_ended")
}

func TestCancellingRemovesQueuedMessagesAndResumingRestoresThem(t *testing.T) {
	t.Parallel()
	f := createFixture(t, oneHourDelay)
	f.signIn(t, mayaAddress)
	f.endOpenHouse(t)

	f.Request(t, http.MethodPatch, f.getOpenHousePath(), JSON{"isFollowUpCancelled": true})
	require.Empty(t, f.listMessages(t))
	f.Request(t, http.MethodPatch, f.getOpenHousePath(), JSON{"isFollowUpCancelled": false})

	assert.Equal(t, []string{mayaAddress}, f.listRecipients(t))
}

func TestMessageOverdueByMoreThan72HoursWaitsForARequest(t *testing.T) {
	t.Parallel()
	f := createFixture(t, oneHourDelay)
	f.signIn(t, mayaAddress)
	f.endOpenHouse(t)

	f.Server.Clock.Advance(73*time.Hour + time.Second)

	testserver.WaitUntil(t, func() bool { return f.findMessage(t, mayaAddress).IsHeld })
	assert.Empty(t, f.Server.SMTP.ListMessages())
	f.requestFollowUps(t)
	assert.False(t, f.waitForStatus(t, mayaAddress, model.EmailSent).IsHeld)
}

func TestEditThatChangesNoFollowUpRewritesNoMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t, oneHourDelay)
	visitor := f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	cursor := f.Sync(t, "").Cursor

	f.PatchVisitor(t, visitor.ID, JSON{"rating": 4})

	assert.Empty(t, f.Sync(t, cursor).EmailMessages)
}

func TestFollowUpRoutesHideAnotherAgentsRecords(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	visitorPath := "/visitors/" + f.signIn(t, mayaAddress).ID.String()
	otherAgent := f.Server.CreatePremiumAgent(t)

	for _, path := range []string{f.getOpenHousePath() + "/follow-ups", visitorPath + "/follow-up", visitorPath + "/crm-delivery"} {
		testserver.RequireError(t, otherAgent.Request(t, http.MethodPost, path, nil), http.StatusNotFound, "not_found")
	}
	response := otherAgent.Request(t, http.MethodPatch, f.getOpenHousePath(), JSON{"isFollowUpCancelled": true})
	testserver.RequireError(t, response, http.StatusNotFound, "not_found")
}
