package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// ListDueDeliveryIDs returns up to limit deliveries that are due or whose lease has expired, oldest first.
func (s *Store) ListDueDeliveryIDs(ctx context.Context, now time.Time, limit int) ([]uuid.UUID, error) {
	var deliveryIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&model.Delivery{}).Where("next_attempt_at <= ?", now).
		Order("next_attempt_at").Limit(limit).Pluck("id", &deliveryIDs).Error
	return deliveryIDs, wrapError("list due deliveries", err)
}

// ClaimDelivery leases a due delivery until leaseExpiresAt. It returns model.ErrNotFound when the
// delivery is gone, not due or leased. The row is not in the sync feed, so this takes no agent lock.
func (s *Store) ClaimDelivery(ctx context.Context, deliveryID uuid.UUID, now, leaseExpiresAt time.Time) (model.Delivery, error) {
	var delivery model.Delivery
	err := s.db.WithContext(ctx).Raw(`
		UPDATE deliveries
		SET is_leased = true, next_attempt_at = ?, attempt_count = attempt_count + 1, first_attempt_at = coalesce(first_attempt_at, ?)
		WHERE id = ? AND next_attempt_at <= ?
		RETURNING *`, leaseExpiresAt, now, deliveryID, now).Take(&delivery).Error
	return delivery, wrapError("claim delivery", err)
}

// ReleaseDelivery ends the lease and makes the delivery due at nextAttemptAt, unless it has been claimed again.
func (s *Store) ReleaseDelivery(ctx context.Context, delivery model.Delivery, nextAttemptAt time.Time) error {
	err := s.db.WithContext(ctx).Exec("UPDATE deliveries SET is_leased = false, next_attempt_at = ? WHERE id = ? AND attempt_count = ?",
		nextAttemptAt, delivery.ID, delivery.AttemptCount).Error
	return wrapError("release delivery", err)
}

// DeleteDelivery removes a delivery from the schedule. A missing one is no error.
func (s *Store) DeleteDelivery(ctx context.Context, deliveryID uuid.UUID) error {
	return wrapError("delete delivery", s.db.WithContext(ctx).Exec("DELETE FROM deliveries WHERE id = ?", deliveryID).Error)
}

// ScheduleCRMDelivery makes the visitor's lead due at dueAt.
func (tx *Transaction) ScheduleCRMDelivery(ctx context.Context, visitorID uuid.UUID, dueAt time.Time) error {
	delivery := model.Delivery{ID: uuid.New(), AgentID: tx.Agent.ID, VisitorID: &visitorID, NextAttemptAt: dueAt}
	return wrapError("schedule CRM delivery", tx.db.WithContext(ctx).Create(&delivery).Error)
}

// CancelCRMDeliveries deletes the visitor's CRM deliveries that no worker is sending.
func (tx *Transaction) CancelCRMDeliveries(ctx context.Context, visitorID uuid.UUID) error {
	err := tx.db.WithContext(ctx).Exec("DELETE FROM deliveries WHERE agent_id = ? AND visitor_id = ? AND NOT is_leased", tx.Agent.ID, visitorID).Error
	return wrapError("cancel CRM deliveries", err)
}
