package store

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// ErrEmailTaken means that another agent logs in with the address.
var ErrEmailTaken = model.NewError(model.KindConflict, "email_taken", "email already has an account")

// CreateAgent stores a new agent.
func (s *Store) CreateAgent(ctx context.Context, agent *model.Agent) error {
	return wrapError("create agent", translateEmailConflict(s.db.WithContext(ctx).Create(agent).Error))
}

// GetAgent returns model.ErrNotFound when agentID does not exist.
func (s *Store) GetAgent(ctx context.Context, agentID uuid.UUID) (model.Agent, error) {
	var agent model.Agent
	err := s.db.WithContext(ctx).Where("id = ?", agentID).Take(&agent).Error
	return agent, wrapError("get agent", err)
}

// GetAgentByEmail returns model.ErrNotFound when email has no account.
func (s *Store) GetAgentByEmail(ctx context.Context, email string) (model.Agent, error) {
	var agent model.Agent
	err := s.db.WithContext(ctx).Where("email = ?", email).Take(&agent).Error
	return agent, wrapError("get agent by email", err)
}

// UpdateAgent writes every column of tx.Agent.
func (tx *Transaction) UpdateAgent(ctx context.Context) error {
	err := tx.db.WithContext(ctx).Select("*").Omit("id").Updates(&tx.Agent).Error
	return wrapError("update agent", translateEmailConflict(err))
}

func translateEmailConflict(err error) error {
	if isUniqueViolation(err, "agents_email_key") {
		return ErrEmailTaken
	}
	return err
}
