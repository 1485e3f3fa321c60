package service

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
)

var (
	errInvalidCredentials = model.NewError(model.KindUnauthenticated, "invalid_credentials", "email or password is wrong")
	errAccountDeleted     = model.NewError(model.KindUnauthenticated, "account_deleted", "the account was deleted")
)

// SignUp creates an agent with a password, and a session.
func (s *Service) SignUp(ctx context.Context, request payload.SignUpRequest) (payload.Session, error) {
	passwordHash, err := s.Passwords.HashPassword(request.Password)
	if err != nil {
		return payload.Session{}, err
	}
	agent := model.NewAgent(request.Name, request.Email, s.Now())
	agent.PasswordHash = passwordHash
	agent.LoginMethods = []string{model.LoginMethodPassword}
	if err := s.Store.CreateAgent(ctx, &agent); err != nil {
		return payload.Session{}, err
	}
	return s.createSession(ctx, agent)
}

// LogIn creates a session for an email and password.
func (s *Service) LogIn(ctx context.Context, request payload.LoginRequest, clientAddress string) (payload.Session, error) {
	agent, err := s.Store.GetAgentByEmail(ctx, request.Email)
	if err != nil && !errors.Is(err, model.ErrNotFound) {
		return payload.Session{}, err
	}
	isMatch := s.Passwords.MatchPassword(agent.PasswordHash, request.Password)
	if err := s.recordAttempt(ctx, newPasswordLimit(request.Email, clientAddress), isMatch); err != nil {
		return payload.Session{}, err
	}
	if !isMatch {
		return payload.Session{}, errInvalidCredentials
	}
	return s.createSession(ctx, agent)
}

// RefreshSession rotates refreshToken and issues a new access token.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (payload.Session, error) {
	agentID, err := auth.ParseRefreshToken(refreshToken)
	if err != nil {
		return payload.Session{}, model.ErrUnauthenticated
	}
	newToken, now := s.Tokens.DeriveRefreshToken(agentID, refreshToken), s.Now()
	session, err := s.Store.RotateSession(ctx, auth.HashToken(refreshToken), auth.HashToken(newToken), now, now.Add(auth.RefreshTokenLifetime))
	if errors.Is(err, model.ErrNotFound) {
		return payload.Session{}, s.explainMissingSession(ctx, agentID)
	}
	if err != nil {
		return payload.Session{}, err
	}
	agent, err := s.Store.GetAgent(ctx, session.AgentID)
	if err != nil {
		return payload.Session{}, err
	}
	return s.issueTokens(agent, session.ID, newToken)
}

// LogOut revokes the session of refreshToken and closes its streams. An unknown token is no error.
func (s *Service) LogOut(ctx context.Context, refreshToken string) error {
	session, err := s.Store.DeleteSessionByToken(ctx, auth.HashToken(refreshToken))
	if errors.Is(err, model.ErrNotFound) {
		return nil
	}
	if err == nil {
		s.Broker.Publish(session.AgentID)
	}
	return err
}

// CheckSession returns an error of model.KindUnauthenticated when the principal's session has been revoked.
func (s *Service) CheckSession(ctx context.Context, principal auth.Principal) error {
	exists, err := s.Store.HasSession(ctx, principal.SessionID)
	if err == nil && !exists {
		return s.explainMissingSession(ctx, principal.AgentID)
	}
	return err
}

// explainMissingSession reports account_deleted only for a recorded deletion. That code erases the
// device's outbox, and an agent is also missing after the restore of an older database.
func (s *Service) explainMissingSession(ctx context.Context, agentID uuid.UUID) error {
	isDeleted, err := s.Store.IsAccountDeleted(ctx, auth.HashToken(agentID.String()))
	switch {
	case err != nil:
		return err
	case isDeleted:
		return errAccountDeleted
	default:
		return model.ErrUnauthenticated
	}
}

func (s *Service) createSession(ctx context.Context, agent model.Agent) (payload.Session, error) {
	refreshToken := auth.GenerateRefreshToken(agent.ID)
	session := model.Session{
		ID:               uuid.New(),
		AgentID:          agent.ID,
		RefreshTokenHash: auth.HashToken(refreshToken),
		ExpiresAt:        s.Now().Add(auth.RefreshTokenLifetime),
	}
	if err := s.Store.CreateSession(ctx, &session); err != nil {
		return payload.Session{}, err
	}
	return s.issueTokens(agent, session.ID, refreshToken)
}

func (s *Service) issueTokens(agent model.Agent, sessionID uuid.UUID, refreshToken string) (payload.Session, error) {
	accessToken, err := s.Tokens.IssueAccessToken(auth.Principal{AgentID: agent.ID, SessionID: sessionID})
	return payload.Session{AccessToken: accessToken, RefreshToken: refreshToken, Agent: agent.WithPlan(s.Now())}, err
}
