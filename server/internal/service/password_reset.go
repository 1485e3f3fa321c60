package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/email"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// PasswordResetPath precedes the token in the emailed link.
const PasswordResetPath = "/reset-password/"

const passwordResetLifetime = time.Hour

// RequestPasswordReset emails a single-use link if address has an account. It looks the account up in the
// background, so neither its result nor its duration reveals one.
func (s *Service) RequestPasswordReset(ctx context.Context, address string) error {
	if err := s.countAttempt(ctx, attemptLimit{email: address, description: "password reset emails", maxCount: maxResetEmailCount}); err != nil {
		return err
	}
	s.runInBackground(ctx, "send password reset", func(ctx context.Context) error {
		agent, err := s.Store.GetAgentByEmail(ctx, address)
		if err != nil {
			return replaceNotFound(err, nil)
		}
		token := model.GenerateToken()
		if err := s.Store.CreateAccountToken(ctx, s.buildAccountToken(agent.ID, model.PurposePasswordReset, token, passwordResetLifetime)); err != nil {
			return err
		}
		return email.NewPasswordResetNotice(s.Config.PublicURL+PasswordResetPath+token, passwordResetLifetime).Send(ctx, s.Sender, address)
	})
	return nil
}

// GetPasswordResetAgentID returns model.ErrNotFound when token is unknown, used or expired.
func (s *Service) GetPasswordResetAgentID(ctx context.Context, token string) (uuid.UUID, error) {
	accountToken, err := s.Store.GetAccountToken(ctx, model.PurposePasswordReset, auth.HashToken(token), s.Now())
	return accountToken.AgentID, err
}

// ResetPassword sets the password and ends every session. It unlinks identities with another address,
// because whoever registered the address first may not own it.
func (s *Service) ResetPassword(ctx context.Context, token, password string) error {
	agentID, err := s.GetPasswordResetAgentID(ctx, token)
	if err != nil {
		return err
	}
	passwordHash, err := s.Passwords.HashPassword(password)
	if err != nil {
		return err
	}
	_, err = s.updateAgent(ctx, agentID, func(tx *store.Transaction) error {
		if err := tx.ConsumeAccountToken(ctx, model.PurposePasswordReset, auth.HashToken(token), s.Now()); err != nil {
			return err
		}
		err := s.unlinkIdentities(ctx, tx, func(identity model.Identity) bool { return identity.Email != tx.Agent.Email })
		if err != nil {
			return err
		}
		return setPassword(ctx, tx, passwordHash, uuid.Nil)
	})
	if err == nil {
		s.revokeGrantsInBackground(ctx)
	}
	return err
}
