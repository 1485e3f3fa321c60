package service

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

const maxAgentNameLength = 100

var errLastLoginMethod = model.NewError(model.KindConflict, "last_login_method", "the agent's only login method cannot be unlinked")

// LogInWithProvider creates a session for the identity that code proves, and an agent when the identity is new.
// It never links by email: an address that has an account gives store.ErrEmailTaken.
func (s *Service) LogInWithProvider(ctx context.Context, providerName string, code payload.ProviderCode) (payload.Session, error) {
	authorization, err := s.redeemProviderCode(ctx, providerName, code)
	if errors.Is(err, errInvalidCode) {
		return payload.Session{}, model.NewError(model.KindUnauthenticated, errInvalidCode.Code, "%s", errInvalidCode.Message)
	}
	if err != nil {
		return payload.Session{}, err
	}
	agent, err := s.getOrCreateAgent(ctx, authorization)
	if err != nil {
		return payload.Session{}, err
	}
	return s.createSession(ctx, agent)
}

func (s *Service) getOrCreateAgent(ctx context.Context, authorization model.Authorization) (model.Agent, error) {
	agentID, err := s.Store.RefreshIdentity(ctx, authorization)
	if err == nil {
		return s.Store.GetAgent(ctx, agentID)
	}
	if !errors.Is(err, model.ErrNotFound) {
		return model.Agent{}, err
	}
	localPart, _, _ := strings.Cut(authorization.Email, "@")
	name := fmt.Sprintf("%.*s", maxAgentNameLength, cmp.Or(authorization.Name, localPart))
	agent := model.NewAgent(name, authorization.Email, s.Now())
	agent.LoginMethods = []string{authorization.Provider}
	err = s.Store.CreateAgentWithIdentity(ctx, &agent, authorization.BuildIdentity(agent.ID))
	return agent, err
}

// LinkIdentity adds the identity that code proves to the agent's login methods.
// It needs reauthenticationToken, because a linked identity can itself reauthenticate.
func (s *Service) LinkIdentity(ctx context.Context, agentID uuid.UUID, providerName string, code payload.ProviderCode, reauthenticationToken string) (model.Agent, error) {
	authorization, err := s.redeemProviderCode(ctx, providerName, code)
	if err != nil {
		return model.Agent{}, err
	}
	return s.updateAgent(ctx, agentID, func(tx *store.Transaction) error {
		if err := s.consumeReauthentication(ctx, tx, reauthenticationToken); err != nil {
			return err
		}
		if err := tx.UpsertIdentity(ctx, authorization.BuildIdentity(agentID)); err != nil {
			return err
		}
		return deriveLoginMethods(ctx, tx)
	})
}

// UnlinkIdentity removes a login method, unless it is the last one. An unlinked provider is no error.
func (s *Service) UnlinkIdentity(ctx context.Context, agentID uuid.UUID, providerName string) (model.Agent, error) {
	agent, err := s.updateAgent(ctx, agentID, func(tx *store.Transaction) error {
		err := s.unlinkIdentities(ctx, tx, func(identity model.Identity) bool { return identity.Provider == providerName })
		if err == nil && len(tx.Agent.LoginMethods) == 0 {
			return errLastLoginMethod
		}
		return err
	})
	if err == nil {
		s.revokeGrantsInBackground(ctx)
	}
	return agent, err
}

// unlinkIdentities deletes the identities that match, and schedules the revocation of their grants.
func (s *Service) unlinkIdentities(ctx context.Context, tx *store.Transaction, matches func(model.Identity) bool) error {
	identities, err := tx.ListIdentities(ctx)
	if err != nil {
		return err
	}
	for _, identity := range identities {
		if !matches(identity) {
			continue
		}
		if err := tx.DeleteIdentity(ctx, identity); err != nil {
			return err
		}
		if err := s.scheduleRevocation(ctx, tx, identity); err != nil {
			return err
		}
	}
	return deriveLoginMethods(ctx, tx)
}
