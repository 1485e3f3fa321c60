package model_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
)

func applyFollowUpChanges(state *model.FollowUpState, changes model.FollowUpChanges) {
	written := slices.Concat(changes.Scheduled, changes.Reassigned)
	state.Messages = append(slices.DeleteFunc(state.Messages, func(stored model.EmailMessage) bool {
		return slices.Contains(changes.DeletedIDs, stored.ID) ||
			slices.ContainsFunc(written, func(message model.EmailMessage) bool { return message.ID == stored.ID })
	}), written...)
	for _, key := range changes.ErasedKeys {
		state.ErasedKeys[key] = true
	}
}

// editVisitorsRandomly adds, corrects, skips or deletes one visitor, among few addresses so that they collide.
func editVisitorsRandomly(random *rand.Rand, state *model.FollowUpState, openHouseID uuid.UUID) {
	address, action := fmt.Sprintf("visitor%d@example.com", random.IntN(6)), random.IntN(4)
	if action == 0 || len(state.Visitors) == 0 {
		state.Visitors = append(state.Visitors, model.Visitor{Record: model.Record{ID: uuid.New()}, OpenHouseID: openHouseID, Email: address, Consent: new(true)})
		return
	}
	index := random.IntN(len(state.Visitors))
	switch visitor := &state.Visitors[index]; action {
	case 1:
		visitor.Email = address
	case 2:
		visitor.IsFollowUpSkipped = !visitor.IsFollowUpSkipped
	default:
		for messageIndex, message := range state.Messages {
			if message.VisitorID == visitor.ID {
				state.Messages[messageIndex].VisitorID = uuid.Nil
			}
		}
		state.Visitors = slices.Delete(state.Visitors, index, index+1)
	}
}

func TestDeriveChangesIsIdempotentAndSendsToEachAddressOnceUnderRandomEdits(t *testing.T) {
	t.Parallel()
	now := time.Date(2027, time.January, 10, 19, 30, 0, 0, time.UTC)
	openHouse := model.OpenHouse{Record: model.Record{ID: uuid.New()}, EndedAt: &now, TemplateID: new(uuid.New()), IsFollowUpEnabled: true}
	rules := model.FollowUpRules{OpenHouse: openHouse, Now: now}

	for seed := range uint64(200) {
		random := rand.New(rand.NewPCG(seed, 0))
		state, sentAddresses := model.FollowUpState{ErasedKeys: map[uuid.UUID]bool{}}, map[string]bool{}
		for range 40 {
			editVisitorsRandomly(random, &state, openHouse.ID)
			applyFollowUpChanges(&state, rules.DeriveChanges(state, random.IntN(8) == 0))
			require.Zero(t, rules.DeriveChanges(state, false), "seed %d", seed)

			for index, message := range state.Messages {
				require.NotEqual(t, uuid.Nil, message.VisitorID, "seed %d", seed)
				if message.Status == model.EmailQueued && !message.IsHeld && random.IntN(3) == 0 {
					require.False(t, sentAddresses[message.Recipient], "seed %d", seed)
					sentAddresses[message.Recipient] = true
					state.Messages[index].MarkSent(now)
				}
			}
		}
	}
}

func TestGetRetryTimeDoublesTheDelayUpTo30Minutes(t *testing.T) {
	t.Parallel()
	now := time.Date(2027, time.January, 10, 19, 30, 0, 0, time.UTC)

	for attemptCount, expectedDelay := range map[int]time.Duration{1: 5 * time.Second, 3: 20 * time.Second, 100: 30 * time.Minute} {
		retryAt, canRetry := model.Delivery{AttemptCount: attemptCount, FirstAttemptAt: &now}.GetRetryTime(now)

		assert.True(t, canRetry)
		assert.Equal(t, expectedDelay, retryAt.Sub(now))
	}
}
