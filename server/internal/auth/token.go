// Package auth hashes passwords, issues tokens and verifies provider identities.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// The token lifetimes. A refresh token's lifetime starts again at each use.
const (
	AccessTokenLifetime  = 15 * time.Minute
	RefreshTokenLifetime = 90 * 24 * time.Hour
)

// Principal identifies the caller of an authenticated request.
type Principal struct {
	AgentID   uuid.UUID `json:"agentId"`
	SessionID uuid.UUID `json:"sessionId"`
}

type accessClaims struct {
	jwt.RegisteredClaims
	Principal
}

// TokenIssuer signs and parses access tokens.
type TokenIssuer struct {
	secret []byte
	parser *jwt.Parser
	now    func() time.Time
}

// NewTokenIssuer returns an issuer of HS256 tokens.
func NewTokenIssuer(secret string, now func() time.Time) *TokenIssuer {
	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(now))
	return &TokenIssuer{secret: []byte(secret), parser: parser, now: now}
}

// IssueAccessToken returns a token that expires after AccessTokenLifetime.
func (i *TokenIssuer) IssueAccessToken(principal Principal) (string, error) {
	claims := accessClaims{Principal: principal}
	claims.ExpiresAt = jwt.NewNumericDate(i.now().Add(AccessTokenLifetime))
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(i.secret)
}

// ParseAccessToken checks the signature and the expiry. The caller checks that the session exists.
func (i *TokenIssuer) ParseAccessToken(token string) (Principal, error) {
	var claims accessClaims
	if _, err := i.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return i.secret, nil }); err != nil {
		return Principal{}, fmt.Errorf("parse access token: %w", err)
	}
	return claims.Principal, nil
}

// HashToken returns the form in which a random token is stored.
func HashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}

// GenerateRefreshToken returns a random token that names its agent, who is then known even without a session row.
func GenerateRefreshToken(agentID uuid.UUID) string {
	return agentID.String() + "." + model.GenerateToken()
}

// DeriveRefreshToken returns the successor of usedToken. It is the same for every repeat, so a delayed
// request cannot replace the successor that the device received from its retry.
func (i *TokenIssuer) DeriveRefreshToken(agentID uuid.UUID, usedToken string) string {
	digest := hmac.New(sha256.New, i.secret)
	digest.Write([]byte("refresh token successor:" + usedToken))
	return agentID.String() + "." + hex.EncodeToString(digest.Sum(nil))
}

// ParseRefreshToken returns the agent that token names. Only a session row proves that token is valid.
func ParseRefreshToken(token string) (uuid.UUID, error) {
	agentID, _, _ := strings.Cut(token, ".")
	return uuid.Parse(agentID)
}
