package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"doorbook/server/internal/model"
)

// ErrIdentityTaken means that the identity belongs to another agent, or that the agent has another one at its provider.
var ErrIdentityTaken = model.NewError(model.KindConflict, "identity_taken", "the identity or the agent is already linked for this provider")

// CreateAuthorization stores a provider login in progress.
func (s *Store) CreateAuthorization(ctx context.Context, authorization model.Authorization) error {
	return wrapError("create authorization", s.createExpiringRow(ctx, "authorizations", &authorization))
}

// ConsumeAuthorization deletes and returns an authorization. It returns model.ErrNotFound for an unknown, used or expired secret.
func (s *Store) ConsumeAuthorization(ctx context.Context, secretHash string, isComplete bool, now time.Time) (model.Authorization, error) {
	var authorization model.Authorization
	err := s.db.WithContext(ctx).
		Raw("DELETE FROM authorizations WHERE secret_hash = ? AND is_complete = ? AND expires_at > ? RETURNING *", secretHash, isComplete, now).
		Take(&authorization).Error
	return authorization, wrapError("consume authorization", err)
}

// CreateAgentWithIdentity stores both or neither.
func (s *Store) CreateAgentWithIdentity(ctx context.Context, agent *model.Agent, identity model.Identity) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx := &Store{db: db}
		if err := tx.CreateAgent(ctx, agent); err != nil {
			return err
		}
		return tx.UpsertIdentity(ctx, identity)
	})
}

// UpsertIdentity links identity, or updates the agent's existing link. It never moves a link between agents.
func (s *Store) UpsertIdentity(ctx context.Context, identity model.Identity) error {
	result := s.db.WithContext(ctx).Exec(`
		INSERT INTO identities (provider, subject, agent_id, email, grant_token) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (provider, subject) DO UPDATE SET email = excluded.email, grant_token = excluded.grant_token
		WHERE identities.agent_id = excluded.agent_id`,
		identity.Provider, identity.Subject, identity.AgentID, identity.Email, identity.GrantToken)
	if isUniqueViolation(result.Error, "identities_agent_id_provider_key") || (result.Error == nil && result.RowsAffected == 0) {
		return ErrIdentityTaken
	}
	return wrapError("upsert identity", result.Error)
}

// RefreshIdentity stores the email and grant of a complete authorization in its identity, and returns the
// linked agent. It returns model.ErrNotFound when the identity is not linked.
func (s *Store) RefreshIdentity(ctx context.Context, authorization model.Authorization) (uuid.UUID, error) {
	var identity model.Identity
	err := s.db.WithContext(ctx).Raw("UPDATE identities SET email = ?, grant_token = ? WHERE provider = ? AND subject = ? RETURNING *",
		authorization.Email, authorization.GrantToken, authorization.Provider, authorization.Subject).Take(&identity).Error
	return identity.AgentID, wrapError("refresh identity", err)
}

// ListIdentities returns the agent's identities, ordered by provider.
func (tx *Transaction) ListIdentities(ctx context.Context) ([]model.Identity, error) {
	var identities []model.Identity
	err := tx.db.WithContext(ctx).Where("agent_id = ?", tx.Agent.ID).Order("provider").Find(&identities).Error
	return identities, wrapError("list identities", err)
}

// DeleteIdentity unlinks identity, and deletes its unredeemed authorizations.
func (tx *Transaction) DeleteIdentity(ctx context.Context, identity model.Identity) error {
	err := tx.db.WithContext(ctx).Exec(`
		WITH unredeemed AS (DELETE FROM authorizations WHERE provider = @provider AND subject = @subject)
		DELETE FROM identities WHERE agent_id = @agentID AND provider = @provider`,
		map[string]any{"agentID": tx.Agent.ID, "provider": identity.Provider, "subject": identity.Subject}).Error
	return wrapError("delete identity", err)
}
