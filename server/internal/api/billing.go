package api

import "context"

// VerifyPurchase handles POST /billing/purchases.
func (h *Handler) VerifyPurchase(ctx context.Context, request VerifyPurchaseRequestObject) (VerifyPurchaseResponseObject, error) {
	agent, err := h.service.VerifyPurchase(ctx, getAgentID(ctx), *request.Body)
	return VerifyPurchase200JSONResponse(agent), err
}

// ListReceipts handles GET /billing/receipts.
func (h *Handler) ListReceipts(ctx context.Context, _ ListReceiptsRequestObject) (ListReceiptsResponseObject, error) {
	receipts, err := h.store.ListReceipts(ctx, getAgentID(ctx))
	return ListReceipts200JSONResponse{Receipts: ensureSlice(receipts)}, err
}
