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

// The subscription products.
const (
	ProductMonthly = "premium_monthly"
	ProductAnnual  = "premium_annual"
)

// ErrInvalidPurchase means that the store does not confirm a purchase.
var ErrInvalidPurchase = NewError(KindInvalid, "invalid_purchase", "the store does not confirm purchaseToken for productId and transactionId")

// GetActiveProduct returns the product that receipts cover at now, or "". Annual outranks monthly.
func GetActiveProduct(receipts []Receipt, now time.Time) string {
	productID := ""
	for _, receipt := range receipts {
		if receipt.ExpiresAt.After(now) && productID != ProductAnnual {
			productID = receipt.ProductID
		}
	}
	return productID
}
