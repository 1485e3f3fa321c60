package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

var (
	errPurchasesUnavailable = model.NewError(model.KindForbidden, "purchases_unavailable", "the server has no purchase verifier")
	errPurchaseTaken        = model.NewError(model.KindConflict, "purchase_taken", "the transaction belongs to another agent")
)

// PurchaseVerifier confirms purchases with a store.
type PurchaseVerifier interface {
	// VerifyPurchase returns the store's own account of purchase, or model.ErrInvalidPurchase.
	// Any other error means that the store is unavailable, and the app sends the purchase again.
	VerifyPurchase(ctx context.Context, purchase payload.Purchase) (model.Receipt, error)
}

// VerifyPurchase stores the receipt of a verified purchase and extends the plan. A repeat changes nothing.
func (s *Service) VerifyPurchase(ctx context.Context, agentID uuid.UUID, purchase payload.Purchase) (model.Agent, error) {
	if s.PurchaseVerifier == nil {
		return model.Agent{}, errPurchasesUnavailable
	}
	receipt, err := s.PurchaseVerifier.VerifyPurchase(ctx, purchase)
	if err != nil {
		return model.Agent{}, err
	}
	return s.updateAgent(ctx, agentID, func(tx *store.Transaction) error { return s.applyReceipt(ctx, tx, receipt) })
}

func (s *Service) applyReceipt(ctx context.Context, tx *store.Transaction, receipt model.Receipt) error {
	isInserted, err := tx.InsertReceipt(ctx, receipt)
	if err != nil {
		return err
	}
	receipts, err := tx.ListReceipts(ctx, tx.Agent.ID)
	switch {
	case err != nil:
		return err
	case !slices.ContainsFunc(receipts, func(stored model.Receipt) bool { return stored.ID == receipt.ID }):
		return errPurchaseTaken
	case !isInserted:
		return errUnchanged
	}
	tx.Agent.SubscriptionProductID = model.GetActiveProduct(receipts, s.Now())
	if tx.Agent.IsPremium(receipt.ExpiresAt) {
		return nil // The plan already outlasts the receipt.
	}
	return s.setPremiumExpiry(ctx, tx, receipt.ExpiresAt)
}
