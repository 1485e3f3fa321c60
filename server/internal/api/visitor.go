package api

import "context"

// PutVisitor handles PUT /visitors/:id.
func (h *Handler) PutVisitor(ctx context.Context, request PutVisitorRequestObject) (PutVisitorResponseObject, error) {
	visitor, err := h.service.PutVisitor(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PutVisitor200JSONResponse(visitor), err
}
