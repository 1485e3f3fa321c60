package model

import (
	"time"

	"github.com/google/uuid"
)

// The identity providers. Each name is also an entry in Agent.LoginMethods.
const (
	ProviderGoogle = "google"
	ProviderApple  = "apple"
)

// ProviderUser is the user that a provider's ID token proves.
type ProviderUser struct {
	Subject string
	Email   string
	Name    string
	// GrantToken is Apple's refresh token, which serves only to revoke the grant.
	GrantToken string
}

// Identity links a provider's subject to an agent.
type Identity struct {
	Provider   string
	Subject    string
	AgentID    uuid.UUID
	Email      string
	GrantToken string
}

// GrantRevocation is the grant of an unlinked identity, until the provider has revoked it. It names no agent.
type GrantRevocation struct {
	ID            uuid.UUID
	Provider      string
	GrantToken    string
	NextAttemptAt time.Time
	// ExpiresAt is when a failed attempt becomes the last one.
	ExpiresAt time.Time
}

// Authorization is a provider login in progress. Until IsComplete, its secret is the OAuth state.
// Afterwards it has a ProviderUser, and its secret is the one-time code.
type Authorization struct {
	ProviderUser
	SecretHash    string
	IsComplete    bool
	Provider      string
	Nonce         string
	CodeChallenge string
	RedirectURI   string
	ExpiresAt     time.Time
}

// BuildIdentity returns the link between a complete authorization's user and agentID.
func (a Authorization) BuildIdentity(agentID uuid.UUID) Identity {
	return Identity{Provider: a.Provider, Subject: a.Subject, AgentID: agentID, Email: a.Email, GrantToken: a.GrantToken}
}
