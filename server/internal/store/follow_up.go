package store

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"doorbook/server/internal/model"
)

// writeBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const writeBatchSize = 500

// GetFollowUpRules loads what decides the follow-ups of openHouse. A recipient that is not empty limits
// the suppressions to that address.
func (s *Store) GetFollowUpRules(ctx context.Context, openHouse model.OpenHouse, recipient string, now time.Time) (model.FollowUpRules, error) {
	state, err := s.GetSyncState(ctx)
	if err != nil {
		return model.FollowUpRules{}, err
	}
	rules := model.FollowUpRules{OpenHouse: openHouse, ResetAt: state.ResetAt, Now: now}

	var addresses []string
	err = s.db.WithContext(ctx).Model(&model.Suppression{}).Where("agent_id = ?", openHouse.AgentID).
		Scopes(matchAddress("email", recipient)).Pluck("email", &addresses).Error
	rules.SuppressedAddresses = buildSet(addresses)
	if err == nil && openHouse.SkipsRepresentedVisitors {
		err = s.db.WithContext(ctx).Raw(`
			SELECT question->>'id' FROM question_sets, jsonb_array_elements(questions) AS question
			WHERE agent_id = @agent AND question->>'semanticType' = @type
			UNION SELECT id::text FROM archived_questions WHERE agent_id = @agent AND semantic_type = @type`,
			map[string]any{"agent": openHouse.AgentID, "type": model.SemanticHasBuyerAgent}).Scan(&rules.SkipQuestionIDs).Error
	}
	return rules, wrapError("get follow-up rules", err)
}

// LockFollowUpState loads the follow-ups of an open house, or only those of recipient when it is not empty.
// It locks their deliveries, so no worker claims one before the transaction ends.
func (tx *Transaction) LockFollowUpState(ctx context.Context, openHouseID uuid.UUID, recipient string, now time.Time) (model.FollowUpState, error) {
	var state model.FollowUpState
	db := tx.db.WithContext(ctx)
	selectMessages := func() *gorm.DB {
		return db.Model(&model.EmailMessage{}).Where("open_house_id = ?", openHouseID).Scopes(matchAddress("recipient", recipient))
	}

	var deliveries []model.Delivery
	err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Where("id IN (?)", selectMessages().Select("id")).Find(&deliveries).Error
	if err != nil {
		return state, wrapError("lock follow-up deliveries", err)
	}
	state.InFlightIDs = map[uuid.UUID]bool{}
	for _, delivery := range deliveries {
		state.InFlightIDs[delivery.ID] = delivery.IsLeased && delivery.NextAttemptAt.After(now)
	}

	if err := selectMessages().Find(&state.Messages).Error; err != nil {
		return state, wrapError("list follow-up messages", err)
	}
	err = db.Select("id", "open_house_id", "email", "answers", "consent", "is_follow_up_skipped", "is_locked", "received_at").
		Where("open_house_id = ?", openHouseID).Scopes(matchAddress("email", recipient)).Order("received_at, id").Find(&state.Visitors).Error
	if err != nil {
		return state, wrapError("list follow-up visitors", err)
	}
	var erasedKeys []uuid.UUID
	err = db.Table("erased_follow_ups").Where("open_house_id = ?", openHouseID).Pluck("follow_up_key", &erasedKeys).Error
	state.ErasedKeys = buildSet(erasedKeys)
	return state, wrapError("list erased follow-ups", err)
}

// ApplyFollowUpChanges writes changes, and keeps one delivery for each queued message that is not held.
func (tx *Transaction) ApplyFollowUpChanges(ctx context.Context, openHouseID uuid.UUID, changes model.FollowUpChanges) error {
	for messageIDs := range slices.Chunk(changes.DeletedIDs, writeBatchSize) {
		if err := deleteRecords[model.EmailMessage](ctx, tx, "id IN ?", messageIDs); err != nil {
			return err
		}
	}
	for _, key := range changes.ErasedKeys {
		err := tx.db.WithContext(ctx).Exec("INSERT INTO erased_follow_ups VALUES (?, ?) ON CONFLICT DO NOTHING", openHouseID, key).Error
		if err != nil {
			return wrapError("insert erased follow-up", err)
		}
	}
	for messages := range slices.Chunk(slices.Concat(changes.Scheduled, changes.Reassigned), writeBatchSize) {
		if err := tx.upsertEmailMessages(ctx, messages); err != nil {
			return err
		}
	}
	for messages := range slices.Chunk(changes.Scheduled, writeBatchSize) {
		if err := tx.replaceDeliveries(ctx, messages); err != nil {
			return err
		}
	}
	return nil
}

// DeleteErasedFollowUp lets recipient get the follow-up of an open house again.
func (tx *Transaction) DeleteErasedFollowUp(ctx context.Context, openHouseID uuid.UUID, recipient string) error {
	err := tx.db.WithContext(ctx).Exec("DELETE FROM erased_follow_ups WHERE open_house_id = ? AND follow_up_key = ?",
		openHouseID, model.GetFollowUpKey(openHouseID, recipient)).Error
	return wrapError("delete erased follow-up", err)
}

// upsertEmailMessages needs no owner check: the server generates the ids.
func (tx *Transaction) upsertEmailMessages(ctx context.Context, messages []model.EmailMessage) error {
	for index := range messages {
		tx.stampRecord(&messages[index])
	}
	err := tx.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"visitor_id", "status", "due_at", "is_held", "is_correction", "requested_at", "sync_version"}),
	}).Create(&messages).Error
	return wrapError("upsert email messages", err)
}

func (tx *Transaction) replaceDeliveries(ctx context.Context, messages []model.EmailMessage) error {
	var messageIDs []uuid.UUID
	var deliveries []model.Delivery
	for _, message := range messages {
		messageIDs = append(messageIDs, message.ID)
		if !message.IsHeld {
			deliveries = append(deliveries, model.Delivery{ID: message.ID, AgentID: tx.Agent.ID, EmailMessageID: &message.ID, NextAttemptAt: message.DueAt})
		}
	}
	err := tx.db.WithContext(ctx).Exec("DELETE FROM deliveries WHERE id IN ?", messageIDs).Error
	if err == nil && len(deliveries) > 0 {
		err = tx.db.WithContext(ctx).Create(&deliveries).Error
	}
	return wrapError("replace deliveries", err)
}

// matchAddress adds no condition for an empty address.
func matchAddress(column, address string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if address == "" {
			return db
		}
		return db.Where(clause.Eq{Column: column, Value: address})
	}
}

func buildSet[T comparable](values []T) map[T]bool {
	set := make(map[T]bool, len(values))
	for _, value := range values {
		set[value] = true
	}
	return set
}
