package events_test

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/events"
)

// newStoppedBroker never runs, like a broker whose Redis accepts nothing.
func newStoppedBroker() *events.Broker {
	return events.NewBroker(nil, "test", slog.New(slog.DiscardHandler))
}

func TestPublishBlocksOnNeitherAnUnreadSubscriberNorRedis(t *testing.T) {
	t.Parallel()
	broker, agentID := newStoppedBroker(), uuid.New()
	signals, unsubscribe := broker.Subscribe(agentID)
	defer unsubscribe()

	for range 10_000 {
		broker.Publish(agentID)
	}

	assert.Len(t, signals, 1)
}

func TestPublishSignalsOnlyTheCurrentSubscribersOfTheAgent(t *testing.T) {
	t.Parallel()
	broker, agentID := newStoppedBroker(), uuid.New()
	otherAgentSignals, _ := broker.Subscribe(uuid.New())
	endedSignals, unsubscribe := broker.Subscribe(agentID)
	unsubscribe()

	broker.Publish(agentID)

	assert.Empty(t, otherAgentSignals)
	assert.Empty(t, endedSignals)
}
