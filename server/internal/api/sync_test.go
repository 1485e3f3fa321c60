package api_test

import (
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestSyncWithoutAChangeReturnsNoRecordAndTheSameCursor(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	agent.CreateVisitor(t, openHouseID)
	expected := agent.Sync(t, "")

	page := agent.Sync(t, expected.Cursor)

	expected.Listings, expected.OpenHouses, expected.Visitors = []model.Listing{}, []model.OpenHouse{}, []model.Visitor{}
	assert.Equal(t, expected, page)
}

func TestSyncReturnsALateUploadWithAnOldTimestamp(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	agent.CreateVisitor(t, openHouseID)
	cursor := agent.Sync(t, "").Cursor

	lateVisitor := agent.CreateVisitor(t, openHouseID, testserver.JSON{"createdAt": agent.Server.Clock.Now().Add(-3 * time.Hour)})

	assert.Equal(t, []model.Visitor{lateVisitor}, agent.Sync(t, cursor).Visitors)
}

func TestSyncReturnsNothingOfAnotherAgent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	otherAgent := server.CreateAgent(t)
	expectedPage := otherAgent.Sync(t, "")

	owner := server.CreateAgent(t)
	owner.Delete(t, createEveryRecord(t, owner)[0])

	assert.Equal(t, expectedPage, otherAgent.Sync(t, ""))
}

func TestSyncPagesVisitorsAndSendsTheKiosksRecordsFirst(t *testing.T) {
	t.Parallel()
	const copyCount = 5100
	agent, openHouseID := startWithOpenHouse(t)
	firstVisitor := agent.CreateVisitor(t, openHouseID)
	// Three copies share each version, so the page size falls inside a version.
	testserver.ExecSQL(t, agent.Server.Environment["DATABASE_URL"], `
		WITH agent AS (UPDATE agents SET sync_version = sync_version + $1 RETURNING id)
		INSERT INTO visitors
		SELECT copy.* FROM visitors, generate_series(3, $1 + 2) AS number,
			jsonb_populate_record(visitors, jsonb_build_object('id', md5(number::text), 'sync_version', sync_version + number / 3)) AS copy`, copyCount)
	template := agent.CreateEmailTemplate(t)

	firstPage := agent.Sync(t, "")
	editedVisitor := agent.PatchVisitor(t, firstVisitor.ID, testserver.JSON{"rating": 5})
	lastPage := agent.Sync(t, firstPage.Cursor)

	assert.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, lastPage.HasMore})
	assert.Equal(t, []model.EmailTemplate{template}, firstPage.EmailTemplates)
	assert.Empty(t, lastPage.EmailTemplates)
	replica := map[uuid.UUID]model.Visitor{}
	for _, visitor := range slices.Concat(firstPage.Visitors, lastPage.Visitors) {
		replica[visitor.ID] = visitor
	}
	assert.Len(t, replica, copyCount+1)
	assert.Equal(t, editedVisitor, replica[firstVisitor.ID])
}

func TestSyncStartsAgainWhenTheCursorPredatesARestore(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	agent.CreateVisitor(t, openHouseID)
	expected := agent.Sync(t, "")
	require.False(t, expected.IsReset)
	expected.IsReset = true
	version := expected.Agent.SyncVersion

	for name, cursor := range map[string]model.Cursor{
		"older epoch":       {Epoch: "previous", Version: version, PagedVersion: version},
		"ahead of the feed": {Epoch: expected.Epoch, Version: version + 1, PagedVersion: version + 1},
	} {
		assert.Equal(t, expected, agent.Sync(t, cursor.String()), name)
	}
}

func TestSyncRefusesAMalformedCursor(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	response := agent.Request(t, http.MethodGet, "/sync?since=2027-01-10T19:30:00Z", nil)

	assert.Contains(t, testserver.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed").Fields, "since")
}

func TestSyncSkipsNoChangeOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, visitorsPerWriter = 6, 20
	agent, openHouseID := startWithOpenHouse(t)
	instances := []*testserver.Server{agent.Server, agent.Server.StartSecondInstance(t)}
	var writers sync.WaitGroup
	var finishedCount atomic.Int32
	for index := range writerCount {
		writer := *agent
		writer.Server = instances[index%len(instances)]
		writers.Go(func() {
			defer finishedCount.Add(1)
			for range visitorsPerWriter {
				writer.CreateVisitor(t, openHouseID)
			}
		})
	}

	var cursor string
	var receivedVisitors []model.Visitor
	for isLastRead := false; !isLastRead; {
		isLastRead = finishedCount.Load() == writerCount
		page := agent.Sync(t, cursor)
		cursor, receivedVisitors = page.Cursor, append(receivedVisitors, page.Visitors...)
	}
	writers.Wait()

	assert.Len(t, receivedVisitors, writerCount*visitorsPerWriter)
	assert.Equal(t, agent.Sync(t, "").Visitors, receivedVisitors)
}
