package api

import "context"

// PatchAccount handles PATCH /account.
func (h *Handler) PatchAccount(ctx context.Context, request PatchAccountRequestObject) (PatchAccountResponseObject, error) {
	agent, err := h.service.PatchAccount(ctx, getAgentID(ctx), *request.Body)
	return PatchAccount200JSONResponse(agent), err
}
