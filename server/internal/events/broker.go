// Package events signals an agent's open streams, on every instance, that the agent's records changed.
package events

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	publicationBufferSize = 4096
	publishTimeout        = 2 * time.Second
	// publishInterval collects a busy instance's signals into batches, which saves a Redis round trip per write.
	publishInterval = 10 * time.Millisecond
)

// Broker carries change signals over one Redis channel. A signal may be lost; the stream's heartbeat
// then delivers the change.
type Broker struct {
	client       *redis.Client
	channel      string
	logger       *slog.Logger
	publications chan uuid.UUID

	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan struct{}]struct{}
}

// NewBroker returns a broker that reaches other instances while Run is running.
func NewBroker(client *redis.Client, namespace string, logger *slog.Logger) *Broker {
	return &Broker{
		client:       client,
		channel:      namespace + ":changes",
		logger:       logger,
		publications: make(chan uuid.UUID, publicationBufferSize),
		subscribers:  map[uuid.UUID]map[chan struct{}]struct{}{},
	}
}

// Publish signals the agent's streams. It never blocks, so a Redis outage delays no request.
func (b *Broker) Publish(agentID uuid.UUID) {
	b.signalSubscribers(agentID)
	select {
	case b.publications <- agentID:
	default:
	}
}

// Subscribe returns a channel that holds at most one pending signal, and a function that ends the subscription.
func (b *Broker) Subscribe(agentID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.subscribers[agentID] == nil {
		b.subscribers[agentID] = map[chan struct{}]struct{}{}
	}
	b.subscribers[agentID][subscriber] = struct{}{}

	return subscriber, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		delete(b.subscribers[agentID], subscriber)
		if len(b.subscribers[agentID]) == 0 {
			delete(b.subscribers, agentID)
		}
	}
}

// Run exchanges signals with Redis until ctx ends. The client reconnects by itself.
func (b *Broker) Run(ctx context.Context) error {
	var publisher sync.WaitGroup
	publisher.Go(func() { b.sendPublications(ctx) })
	defer publisher.Wait()

	subscription := b.client.Subscribe(ctx, b.channel)
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return subscription.Close()
		case message := <-messages:
			for _, agentID := range b.listAffectedAgents(message) {
				b.signalSubscribers(agentID)
			}
		}
	}
}

// listAffectedAgents returns every subscribed agent when Redis confirms a subscription, because
// publications are lost while the client is disconnected.
func (b *Broker) listAffectedAgents(message any) []uuid.UUID {
	if publication, ok := message.(*redis.Message); ok {
		agentID, err := uuid.Parse(publication.Payload)
		if err != nil {
			return nil
		}
		return []uuid.UUID{agentID}
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return slices.Collect(maps.Keys(b.subscribers))
}

func (b *Broker) sendPublications(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case agentID := <-b.publications:
			agentIDs := map[uuid.UUID]struct{}{agentID: {}}
			for range len(b.publications) {
				agentIDs[<-b.publications] = struct{}{}
			}
			if err := b.publishBatch(ctx, agentIDs); err != nil && ctx.Err() == nil {
				b.logger.Warn("publish changes failed", "agentCount", len(agentIDs), "error", err)
			}
			time.Sleep(publishInterval)
		}
	}
}

func (b *Broker) publishBatch(ctx context.Context, agentIDs map[uuid.UUID]struct{}) error {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	_, err := b.client.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for agentID := range agentIDs {
			pipeline.Publish(ctx, b.channel, agentID.String())
		}
		return nil
	})
	return err
}

func (b *Broker) signalSubscribers(agentID uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for subscriber := range b.subscribers[agentID] {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
