package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"doorbook/server/internal/model"
)

// GetEmailMessage finds a message of any agent: its id is the secret of the links in the email.
func (s *Store) GetEmailMessage(ctx context.Context, messageID uuid.UUID) (model.EmailMessage, error) {
	var message model.EmailMessage
	err := s.db.WithContext(ctx).Where("id = ?", messageID).Take(&message).Error
	return message, wrapError("get email message", err)
}

// ListEmailMessagesByRecipient returns the agent's messages to recipient, most recently sent first.
func (s *Store) ListEmailMessagesByRecipient(ctx context.Context, agentID uuid.UUID, recipient string) ([]model.EmailMessage, error) {
	var messages []model.EmailMessage
	err := s.db.WithContext(ctx).Where("agent_id = ? AND recipient = ?", agentID, recipient).Order("sent_at DESC NULLS LAST").Find(&messages).Error
	return messages, wrapError("list email messages by recipient", err)
}

// SuppressAddress stores a suppression. An unsubscribe replaces a bounce as its reason, but not the reverse.
func (tx *Transaction) SuppressAddress(ctx context.Context, address, reason string) error {
	suppression := model.Suppression{Record: model.Record{ID: uuid.New()}, Email: address, Reason: reason}
	tx.stampRecord(&suppression)
	err := tx.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "agent_id"}, {Name: "email"}},
		Where:     clause.Where{Exprs: []clause.Expression{clause.Neq{Column: "suppressions.reason", Value: model.SuppressionUnsubscribed}}},
		DoUpdates: clause.AssignmentColumns([]string{"reason", "sync_version"}),
	}).Create(&suppression).Error
	return wrapError("suppress address", err)
}

// EnsureUnsubscribeToken returns the token of an agent and address, and creates it on first use.
func (s *Store) EnsureUnsubscribeToken(ctx context.Context, agentID uuid.UUID, address string) (string, error) {
	var token string
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO unsubscribe_tokens (token, agent_id, email) VALUES (?, ?, ?)
		ON CONFLICT (agent_id, email) DO UPDATE SET email = excluded.email
		RETURNING token`, model.GenerateToken(), agentID, address).Scan(&token).Error
	return token, wrapError("ensure unsubscribe token", err)
}

// GetUnsubscribeToken returns model.ErrNotFound for an unknown token.
func (s *Store) GetUnsubscribeToken(ctx context.Context, token string) (model.UnsubscribeToken, error) {
	var record model.UnsubscribeToken
	err := s.db.WithContext(ctx).Where("token = ?", token).Take(&record).Error
	return record, wrapError("get unsubscribe token", err)
}
