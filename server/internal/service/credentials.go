package service

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/email"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// ChangeEmail replaces the login address, revokes what was emailed to the previous one, and notifies it.
func (s *Service) ChangeEmail(ctx context.Context, agentID uuid.UUID, address, reauthenticationToken string) (model.Agent, error) {
	previousAddress := address
	agent, err := s.updateAgent(ctx, agentID, func(tx *store.Transaction) error {
		if err := s.consumeReauthentication(ctx, tx, reauthenticationToken); err != nil {
			return err
		}
		previousAddress, tx.Agent.Email = tx.Agent.Email, address
		return tx.DeleteAccountTokens(ctx, model.PurposePasswordReset, model.PurposePINReset)
	})
	if err == nil && previousAddress != address {
		s.sendNoticeInBackground(ctx, previousAddress, email.NewEmailChangedNotice(address, s.Config.SupportEmail))
	}
	return agent, err
}

// ChangePassword sets the password and ends every session but the caller's.
func (s *Service) ChangePassword(ctx context.Context, principal auth.Principal, password, reauthenticationToken string) (model.Agent, error) {
	passwordHash, err := s.Passwords.HashPassword(password)
	if err != nil {
		return model.Agent{}, err
	}
	agent, err := s.updateAgent(ctx, principal.AgentID, func(tx *store.Transaction) error {
		if err := s.consumeReauthentication(ctx, tx, reauthenticationToken); err != nil {
			return err
		}
		return setPassword(ctx, tx, passwordHash, principal.SessionID)
	})
	if err == nil {
		s.sendNoticeInBackground(ctx, agent.Email, email.NewPasswordChangedNotice())
	}
	return agent, err
}

// setPassword changes tx.Agent, which the caller stores, and revokes what the previous password gave access to.
func setPassword(ctx context.Context, tx *store.Transaction, passwordHash string, keptSessionID uuid.UUID) error {
	tx.Agent.PasswordHash = passwordHash
	if err := tx.DeleteOtherSessions(ctx, keptSessionID); err != nil {
		return err
	}
	if err := tx.DeleteAccountTokens(ctx, model.PurposeReauthentication, model.PurposePasswordReset); err != nil {
		return err
	}
	if err := tx.DeleteAttemptCounters(ctx, auth.HashToken(tx.Agent.Email)); err != nil {
		return err
	}
	return deriveLoginMethods(ctx, tx)
}

// deriveLoginMethods sets tx.Agent.LoginMethods from the password and the linked identities.
func deriveLoginMethods(ctx context.Context, tx *store.Transaction) error {
	identities, err := tx.ListIdentities(ctx)
	if err != nil {
		return err
	}
	tx.Agent.LoginMethods = []string{}
	if tx.Agent.PasswordHash != "" {
		tx.Agent.LoginMethods = append(tx.Agent.LoginMethods, model.LoginMethodPassword)
	}
	for _, identity := range identities {
		tx.Agent.LoginMethods = append(tx.Agent.LoginMethods, identity.Provider)
	}
	return nil
}

func (s *Service) sendNoticeInBackground(ctx context.Context, recipient string, notice email.Notice) {
	s.runInBackground(ctx, "send notice", func(ctx context.Context) error { return notice.Send(ctx, s.Sender, recipient) })
}
