package jobs_test

import (
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/app"
	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

// scheduleFollowUp queues Maya's follow-up, and returns the function that makes it due.
func scheduleFollowUp(t *testing.T, options ...testserver.Option) (*fixture, func()) {
	t.Helper()
	f := createAgentFixture(t, testserver.Start(t, options...).CreatePremiumAgent(t), oneHourDelay)
	f.signIn(t, mayaAddress)
	f.endOpenHouse(t)
	return f, func() { f.Server.Clock.Advance(time.Hour) }
}

func TestReply451IsRetried(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)
	f.rejectRecipients(451, smtp.EnhancedCode{4, 3, 0})
	f.waitForAttempt(t, advanceClock)
	require.Equal(t, model.EmailQueued, f.findMessage(t, mayaAddress).Status)
	require.Empty(t, f.listDueDeliveryIDs(t))

	f.Server.SMTP.SetRecipientCheck(nil)
	advanceClock()

	f.waitForStatus(t, mayaAddress, model.EmailSent)
	assert.Len(t, f.Server.SMTP.ListMessages(), 1)
}

func TestReply451FailsAfter24Hours(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)
	f.rejectRecipients(451, smtp.EnhancedCode{4, 3, 0})
	f.waitForAttempt(t, advanceClock)

	f.waitForAttempt(t, func() { f.Server.Clock.Advance(24 * time.Hour) })

	assert.Equal(t, model.EmailFailed, f.findMessage(t, mayaAddress).Status)
}

func TestReply550SetsTheStatusByItsEnhancedCode(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		enhancedCode             smtp.EnhancedCode
		expectedStatus           string
		expectedSuppressionCount int
	}{
		"unknown recipient": {smtp.EnhancedCode{5, 1, 1}, model.EmailBounced, 1},
		"rejected sender":   {smtp.EnhancedCode{5, 1, 8}, model.EmailFailed, 0},
		"policy":            {smtp.EnhancedCode{5, 7, 1}, model.EmailFailed, 0},
		"none":              {smtp.NoEnhancedCode, model.EmailFailed, 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f, advanceClock := scheduleFollowUp(t)
			f.rejectRecipients(550, testCase.enhancedCode)

			f.waitForAttempt(t, advanceClock)

			assert.Equal(t, testCase.expectedStatus, f.findMessage(t, mayaAddress).Status)
			assert.Len(t, f.Sync(t, "").Suppressions, testCase.expectedSuppressionCount)
		})
	}
}

func TestFailedMessageIsSentAgainOnRequest(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)
	f.rejectRecipients(550, smtp.EnhancedCode{5, 7, 1})
	f.waitForAttempt(t, advanceClock)
	f.Server.SMTP.SetRecipientCheck(nil)
	failed := f.findMessage(t, mayaAddress)

	f.requestVisitorFollowUp(t, failed.VisitorID)

	assert.Equal(t, failed.ID, f.waitForStatus(t, mayaAddress, model.EmailSent).ID)
}

func TestNoReplyIsRetriedAfterTheTimeout(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t, testserver.WithEnvironment(map[string]string{"SMTP_TIMEOUT": "2s"}))
	f.blockNextRecipient(t)
	f.waitForAttempt(t, advanceClock)
	require.Equal(t, model.EmailQueued, f.findMessage(t, mayaAddress).Status)

	advanceClock()

	f.waitForStatus(t, mayaAddress, model.EmailSent)
	assert.Len(t, f.Server.SMTP.ListMessages(), 1)
}

func TestUnrecordedAcceptanceRepeatsWithTheSameMessageID(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)
	started, reply := f.blockNextRecipient(t)
	advanceClock()
	<-started
	// The blocked worker's task is still in Redis, so this call is the worker that takes over.
	advanceClock()
	require.NoError(t, f.Server.Service.AttemptDelivery(t.Context(), f.findMessage(t, mayaAddress).ID))

	reply(nil)

	emails := f.Server.SMTP.WaitForMessages(t, 2)
	expectedID := "<" + f.findMessage(t, mayaAddress).ProviderID + ">"
	assert.Equal(t, expectedID, emails[0].Header.Get("Message-Id"))
	assert.Equal(t, expectedID, emails[1].Header.Get("Message-Id"))
}

func TestAcceptanceIsRecordedAfterADatabaseError(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)
	// A sequence survives the rollback, so only the first update to "sent" fails.
	testserver.ExecSQL(t, f.Server.Environment["DATABASE_URL"], `
		CREATE SEQUENCE update_count;
		ALTER TABLE email_messages ADD CHECK (CASE WHEN status = 'sent' THEN nextval('update_count') > 1 ELSE true END)`)

	advanceClock()

	f.waitForStatus(t, mayaAddress, model.EmailSent)
	assert.Len(t, f.Server.SMTP.ListMessages(), 1)
}

func TestLeasedDeliveryIsNotSentByAnotherWorker(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)
	started, _ := f.blockNextRecipient(t)
	advanceClock()
	<-started

	require.NoError(t, f.Server.Service.AttemptDelivery(t.Context(), f.findMessage(t, mayaAddress).ID))

	assert.Empty(t, f.Server.SMTP.ListMessages())
}

func TestTwoInstancesSendEachMessageOnce(t *testing.T) {
	t.Parallel()
	const visitorCount = 40
	f := createFixture(t)
	f.Server.StartSecondInstance(t)
	for range visitorCount {
		f.CreateVisitor(t, f.openHouse.ID)
	}

	f.endOpenHouse(t)

	for _, recipient := range f.listRecipients(t) {
		f.waitForStatus(t, recipient, model.EmailSent)
	}
	assert.Len(t, f.Server.SMTP.ListMessages(), visitorCount)
}

func TestFollowUpScheduledWithoutRedisIsSentOnceAnInstanceHasIt(t *testing.T) {
	t.Parallel()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	go closeConnections(listener)
	var redisURL string
	f, advanceClock := scheduleFollowUp(t, func(server *testserver.Server) {
		redisURL, server.Environment["REDIS_URL"] = server.Environment["REDIS_URL"], "redis://"+listener.Addr().String()
	})
	advanceClock()
	require.Len(t, f.listDueDeliveryIDs(t), 1)

	f.Server.Environment["REDIS_URL"] = redisURL
	f.Server.StartSecondInstance(t)

	f.waitForStatus(t, mayaAddress, model.EmailSent)
}

// closeConnections stands in for a Redis server that is down.
func closeConnections(listener net.Listener) {
	for {
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		_ = connection.Close()
	}
}

func (f *fixture) resetSync(t *testing.T) {
	t.Helper()
	require.NoError(t, app.RunCommand(t.Context(), []string{"reset-sync"}, f.Server.Environment, f.Server.Options))
}

func TestResetSyncStartsANewEpoch(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cursor := f.Sync(t, "").Cursor

	f.resetSync(t)

	assert.True(t, f.Sync(t, cursor).IsReset)
}

func TestResetSyncHoldsDueFollowUpsUntilRequested(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)
	f.rejectRecipients(451, smtp.EnhancedCode{4, 3, 0})
	f.waitForAttempt(t, advanceClock)
	f.Server.SMTP.SetRecipientCheck(nil)

	f.resetSync(t)
	advanceClock()
	f.signIn(t, theoAddress, JSON{"isRestored": true})

	require.True(t, f.findMessage(t, mayaAddress).IsHeld)
	require.True(t, f.findMessage(t, theoAddress).IsHeld)
	require.Empty(t, f.listDueDeliveryIDs(t))
	f.requestFollowUps(t)
	assert.Len(t, f.Server.SMTP.WaitForMessages(t, 2), 2)
}

func TestResetSyncHoldsTheFollowUpsOfAReuploadedOpenHouse(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.resetSync(t)
	startsAt := f.Server.Clock.Now().Add(-6 * time.Hour)

	f.openHouse = f.addOpenHouse(t, JSON{"startsAt": startsAt, "endsAt": startsAt.Add(time.Hour)})
	f.signIn(t, mayaAddress, JSON{"isRestored": true})

	assert.True(t, f.findMessage(t, mayaAddress).IsHeld)
}

func TestResetSyncKeepsFollowUpsThatAreNotDueYet(t *testing.T) {
	t.Parallel()
	f, advanceClock := scheduleFollowUp(t)

	f.resetSync(t)
	advanceClock()

	f.waitForStatus(t, mayaAddress, model.EmailSent)
}

func TestIdempotencyKeyIsPrunedAfter90Days(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	key := uuid.NewString()
	patchStatus := func(status string) string {
		require.NoError(t, f.Server.Service.PruneIdempotencyKeys(t.Context()))
		response := f.Request(t, http.MethodPatch, "/listings/"+f.listing.ID.String(), JSON{"status": status}, "Idempotency-Key", key)
		return testserver.Decode[model.Listing](t, response).Status
	}
	patchStatus(model.ListingPending)

	f.Server.Clock.Advance(89 * 24 * time.Hour)
	require.Equal(t, model.ListingPending, patchStatus(model.ListingSold))
	f.Server.Clock.Advance(2 * 24 * time.Hour)

	assert.Equal(t, model.ListingSold, patchStatus(model.ListingSold))
}
