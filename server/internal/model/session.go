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
