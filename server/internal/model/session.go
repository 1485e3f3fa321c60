package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is one device's login. The previous refresh token stays valid until its successor is used.
type Session struct {
	ID                uuid.UUID
	AgentID           uuid.UUID
	RefreshTokenHash  string
	PreviousTokenHash string
	ExpiresAt         time.Time
}

// TokenPurpose is the operation that an AccountToken permits.
type TokenPurpose string

// The token purposes.
const (
	PurposeReauthentication TokenPurpose = "reauthentication"
	PurposePasswordReset    TokenPurpose = "password_reset"
	PurposePINReset         TokenPurpose = "pin_reset"
)

// AccountToken permits one operation on an account, once.
type AccountToken struct {
	TokenHash string
	AgentID   uuid.UUID
	Purpose   TokenPurpose
	ExpiresAt time.Time
}
