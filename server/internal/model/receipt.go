package model

import (
	"time"

	"github.com/google/uuid"
)

// Receipt is a verified store transaction. Its ID is the store's transaction id.
type Receipt struct {
	ID          string    `json:"id"`
	AgentID     uuid.UUID `json:"-"`
	ProductID   string    `json:"productId"`
	Amount      string    `json:"amount"`
	PurchasedAt time.Time `json:"purchasedAt"`
	ExpiresAt   time.Time `json:"expiresAt"`
}
