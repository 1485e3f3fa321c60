package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

const reauthenticationLifetime = 5 * time.Minute

var (
	errWrongPassword            = model.NewError(model.KindForbidden, "wrong_password", "password is wrong")
	errIdentityMismatch         = model.NewError(model.KindForbidden, "identity_mismatch", "the identity is not linked to this agent")
	errReauthenticationRequired = model.NewError(model.KindForbidden, "reauthentication_required", "X-Reauthentication-Token is missing, used or expired")
)

// Reauthenticate checks the password or a linked provider's one-time code, and returns a single-use token.
func (s *Service) Reauthenticate(ctx context.Context, agentID uuid.UUID, request payload.ReauthenticationRequest, clientAddress string) (string, error) {
	var err error
	if request.Code != "" {
		err = s.checkLinkedIdentity(ctx, agentID, payload.ProviderCode{Code: request.Code, CodeVerifier: request.CodeVerifier})
	} else {
		err = s.checkPassword(ctx, agentID, request.Password, clientAddress)
	}
	if err != nil {
		return "", err
	}
	token := model.GenerateToken()
	return token, s.Store.CreateAccountToken(ctx, s.buildAccountToken(agentID, model.PurposeReauthentication, token, reauthenticationLifetime))
}

func (s *Service) checkPassword(ctx context.Context, agentID uuid.UUID, password, clientAddress string) error {
	if password == "" {
		return model.NewFieldError("password", "required", "password or code is required")
	}
	agent, err := s.Store.GetAgent(ctx, agentID)
	if err != nil {
		return err
	}
	isMatch := s.Passwords.MatchPassword(agent.PasswordHash, password)
	if err := s.recordAttempt(ctx, newPasswordLimit(agent.Email, clientAddress), isMatch); err != nil || isMatch {
		return err
	}
	return errWrongPassword
}

func (s *Service) checkLinkedIdentity(ctx context.Context, agentID uuid.UUID, code payload.ProviderCode) error {
	authorization, err := s.redeemCode(ctx, code)
	if err != nil {
		return err
	}
	linkedAgentID, err := s.Store.RefreshIdentity(ctx, authorization)
	if err == nil && linkedAgentID != agentID {
		return errIdentityMismatch
	}
	return replaceNotFound(err, errIdentityMismatch)
}

// consumeReauthentication spends token only if tx commits, so a refused change can be corrected and sent again.
func (s *Service) consumeReauthentication(ctx context.Context, tx *store.Transaction, token string) error {
	return replaceNotFound(tx.ConsumeAccountToken(ctx, model.PurposeReauthentication, auth.HashToken(token), s.Now()), errReauthenticationRequired)
}

func (s *Service) buildAccountToken(agentID uuid.UUID, purpose model.TokenPurpose, token string, lifetime time.Duration) model.AccountToken {
	return model.AccountToken{TokenHash: auth.HashToken(token), AgentID: agentID, Purpose: purpose, ExpiresAt: s.Now().Add(lifetime)}
}

// replaceNotFound returns replacement for model.ErrNotFound, and any other err as it is.
func replaceNotFound(err, replacement error) error {
	if errors.Is(err, model.ErrNotFound) {
		return replacement
	}
	return err
}
