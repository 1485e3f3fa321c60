package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
	"doorbook/server/internal/testserver"
)

func TestStreamSendsTheFeedPositionOnConnect(t *testing.T) {
	t.Parallel()
	agent, _ := startWithOpenHouse(t)
	page := agent.Sync(t, "")

	position, _ := agent.OpenStream(t, agent.Server).ReadEvent(t)

	assert.Equal(t, store.FeedPosition{SyncVersion: page.Agent.SyncVersion, Epoch: page.Epoch}, position)
}

func TestStreamSendsAnEventAfterAWriteOnEitherInstance(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)

	for _, instance := range []*testserver.Server{agent.Server, agent.Server.StartSecondInstance(t)} {
		stream := agent.OpenStream(t, instance)
		stream.ReadEvent(t)

		visitor := agent.CreateVisitor(t, openHouseID)

		position, _ := stream.ReadEvent(t)
		assert.Equal(t, visitor.SyncVersion, position.SyncVersion)
	}
}

func TestStreamClosesOnLogout(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	stream := agent.OpenStream(t, agent.Server.StartSecondInstance(t))
	stream.ReadEvent(t)

	agent.Server.Request(t, http.MethodPost, "/auth/logout", testserver.JSON{"refreshToken": agent.RefreshToken})

	_, isOpen := stream.ReadEvent(t)
	assert.False(t, isOpen)
}

func TestStreamThatIsNotReadDelaysNoWriteOrOtherStream(t *testing.T) {
	t.Parallel()
	agent, openHouseID := startWithOpenHouse(t)
	unreadStream, activeStream := agent.OpenStream(t, agent.Server), agent.OpenStream(t, agent.Server)

	var visitor model.Visitor
	for range 30 {
		visitor = agent.CreateVisitor(t, openHouseID)
		activeStream.WaitForVersion(t, visitor.SyncVersion)
	}

	unreadStream.WaitForVersion(t, visitor.SyncVersion)
}
