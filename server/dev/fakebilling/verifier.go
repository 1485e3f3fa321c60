// Package fakebilling verifies the purchases of the app's dev/billing.fake.js.
package fakebilling

import (
	"context"
	"strconv"
	"strings"
	"time"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
)

var products = map[string]struct {
	amount     string
	monthCount int
}{
	model.ProductMonthly: {amount: "$14.99", monthCount: 1},
	model.ProductAnnual:  {amount: "$119.99", monthCount: 12},
}

// Verifier implements service.PurchaseVerifier without a store.
type Verifier struct{}

// VerifyPurchase accepts the token fake:<productId>:<transactionId>:<purchasedAt as Unix seconds>.
func (Verifier) VerifyPurchase(_ context.Context, purchase payload.Purchase) (model.Receipt, error) {
	product, isKnown := products[purchase.ProductID]
	timestamp, hasPrefix := strings.CutPrefix(purchase.PurchaseToken, "fake:"+purchase.ProductID+":"+purchase.TransactionID+":")
	unixSeconds, err := strconv.ParseUint(timestamp, 10, 32)
	if !isKnown || !hasPrefix || err != nil {
		return model.Receipt{}, model.ErrInvalidPurchase
	}
	purchasedAt := time.Unix(int64(unixSeconds), 0).UTC()
	return model.Receipt{
		ID:          purchase.TransactionID,
		ProductID:   purchase.ProductID,
		Amount:      product.amount,
		PurchasedAt: purchasedAt,
		ExpiresAt:   purchasedAt.AddDate(0, product.monthCount, 0),
	}, nil
}
