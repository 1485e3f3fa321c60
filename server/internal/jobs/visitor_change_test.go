package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestCorrectionReplacesAQueuedMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t, oneHourDelay)
	visitor := f.signIn(t, "maya@exmaple.example")
	f.endOpenHouse(t)

	f.PatchVisitor(t, visitor.ID, JSON{"email": mayaAddress})
	f.Server.Clock.Advance(time.Hour)

	f.waitForStatus(t, mayaAddress, model.EmailSent)
	assert.Equal(t, []string{mayaAddress}, f.listRecipients(t))
	assert.Len(t, f.Server.SMTP.ListMessages(), 1)
}

func TestCorrectionToAnAddressThatIsAlreadyQueuedLeavesOneMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t, oneHourDelay)
	f.signIn(t, mayaAddress)
	visitor := f.signIn(t, theoAddress)
	f.endOpenHouse(t)

	f.PatchVisitor(t, visitor.ID, JSON{"email": mayaAddress})

	assert.Equal(t, []string{mayaAddress}, f.listRecipients(t))
}

func TestCorrectionAfterABounceIsHeldUntilRequested(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.rejectRecipients(550, smtp.EnhancedCode{5, 1, 1})
	visitor := f.signIn(t, theoAddress)
	f.endOpenHouse(t)
	f.waitForStatus(t, theoAddress, model.EmailBounced)
	f.Server.SMTP.SetRecipientCheck(nil)

	f.PatchVisitor(t, visitor.ID, JSON{"email": mayaAddress})
	require.True(t, f.findMessage(t, mayaAddress).IsHeld)
	require.Empty(t, f.listDueDeliveryIDs(t))
	testserver.Decode[model.Visitor](t, f.requestVisitorFollowUp(t, visitor.ID))

	assert.Equal(t, visitor.ID, f.waitForStatus(t, mayaAddress, model.EmailSent).VisitorID)
	assert.Equal(t, model.EmailBounced, f.findMessage(t, theoAddress).Status)
}

func TestSendVisitorFollowUpRefusesAMessageThatWentOut(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	message, _ := f.sendFollowUp(t)

	testserver.RequireError(t, f.requestVisitorFollowUp(t, message.VisitorID), http.StatusConflict, "follow_up_unavailable")
}

func TestReopeningRemovesQueuedMessagesUntilTheNextEnd(t *testing.T) {
	t.Parallel()
	f := createFixture(t, oneHourDelay)
	f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	f.Server.Clock.Advance(time.Minute)

	f.Request(t, http.MethodPost, f.getOpenHousePath()+"/reopen", JSON{"occurredAt": f.Server.Clock.Now()})
	require.Empty(t, f.listMessages(t))
	f.Server.Clock.Advance(time.Minute)
	f.endOpenHouse(t)

	assert.Equal(t, f.Server.Clock.Now().Add(time.Hour), f.findMessage(t, mayaAddress).DueAt)
}

func TestEndAfterAReopeningSendsOnlyToNewAddresses(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.sendFollowUp(t)
	f.Request(t, http.MethodPost, f.getOpenHousePath()+"/reopen", JSON{"occurredAt": f.Server.Clock.Now()})
	f.Server.Clock.Advance(time.Minute)
	f.signIn(t, theoAddress)

	f.endOpenHouse(t)

	f.waitForStatus(t, theoAddress, model.EmailSent)
	assert.Empty(t, f.listDueDeliveryIDs(t))
	assert.Len(t, f.Server.SMTP.ListMessages(), 2)
}

func TestDeletingAVisitorPassesTheMessageToAnotherWithTheAddress(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	message, _ := f.sendFollowUp(t)
	duplicate := f.signIn(t, mayaAddress)

	f.Delete(t, "/visitors/"+message.VisitorID.String())

	reassigned := f.findMessage(t, mayaAddress)
	assert.Equal(t, message.ID, reassigned.ID)
	assert.Equal(t, duplicate.ID, reassigned.VisitorID)
}

func TestDeletedVisitorsAddressLeavesTheFeedAndGetsNoSecondMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	message, _ := f.sendFollowUp(t)
	cursor := f.Sync(t, "").Cursor

	f.Delete(t, "/visitors/"+message.VisitorID.String())
	assert.NotContains(t, string(f.Request(t, http.MethodGet, "/sync", nil).Body), mayaAddress)
	assert.Contains(t, string(f.Request(t, http.MethodGet, "/sync?since="+cursor, nil).Body), message.ID.String())
	f.signIn(t, mayaAddress)

	assert.Empty(t, f.listMessages(t))
}

func TestMovingAVisitorMovesTheQueuedMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t, oneHourDelay)
	target := f.addOpenHouse(t, oneHourDelay)
	visitor := f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	f.EndOpenHouse(t, target.ID)

	f.PatchVisitor(t, visitor.ID, JSON{"openHouseId": target.ID})

	messages := f.listMessages(t)
	require.Len(t, messages, 1)
	assert.Equal(t, target.ID, messages[0].OpenHouseID)
}

func TestMovedVisitorKeepsTheirHistoryUntilDeleted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	message, _ := f.sendFollowUp(t)
	f.PatchVisitor(t, message.VisitorID, JSON{"openHouseId": f.addOpenHouse(t).ID})
	require.Equal(t, message, f.findMessage(t, mayaAddress))

	f.Delete(t, "/visitors/"+message.VisitorID.String())

	require.NoError(t, f.Server.Service.RemoveOrphanedMessages(t.Context()))
	assert.Empty(t, f.listMessages(t))
}

func TestMessageInFlightIsNotRepeatedWhenItsVisitorIsReplaced(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	started, reply := f.blockNextRecipient(t)
	visitor := f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	<-started

	f.Delete(t, "/visitors/"+visitor.ID.String())
	f.signIn(t, mayaAddress)
	reply(nil)

	assert.Len(t, f.Server.SMTP.WaitForMessages(t, 1), 1)
	assert.Empty(t, f.listMessages(t))
}

func TestReplacementVisitorGetsTheMessageWhenTheAttemptInFlightFails(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	started, reply := f.blockNextRecipient(t)
	visitor := f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	<-started

	f.Delete(t, "/visitors/"+visitor.ID.String())
	replacement := f.signIn(t, mayaAddress)
	reply(&smtp.SMTPError{Code: 451})

	assert.Equal(t, replacement.ID, f.waitForStatus(t, mayaAddress, model.EmailSent).VisitorID)
	assert.Len(t, f.Server.SMTP.ListMessages(), 1)
}

func TestCorrectionDuringAFailingAttemptRetriesOnlyTheNewAddress(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	started, reply := f.blockNextRecipient(t)
	visitor := f.signIn(t, theoAddress)
	f.endOpenHouse(t)
	<-started

	f.PatchVisitor(t, visitor.ID, JSON{"email": mayaAddress})
	f.waitForAttempt(t, func() { reply(&smtp.SMTPError{Code: 451}) })
	f.Server.Clock.Advance(time.Minute)

	f.waitForStatus(t, mayaAddress, model.EmailSent)
	assert.Equal(t, []string{mayaAddress}, f.listRecipients(t))
	assert.Len(t, f.Server.SMTP.ListMessages(), 1)
}
