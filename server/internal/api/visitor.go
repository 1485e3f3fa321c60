package api

import "context"

// PutVisitor handles PUT /visitors/:id.
func (h *Handler) PutVisitor(ctx context.Context, request PutVisitorRequestObject) (PutVisitorResponseObject, error) {
	visitor, err := h.service.PutVisitor(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PutVisitor200JSONResponse(visitor), err
}

// PatchVisitor handles PATCH /visitors/:id.
func (h *Handler) PatchVisitor(ctx context.Context, request PatchVisitorRequestObject) (PatchVisitorResponseObject, error) {
	visitor, err := h.service.PatchVisitor(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PatchVisitor200JSONResponse(visitor), err
}

// DeleteVisitor handles DELETE /visitors/:id.
func (h *Handler) DeleteVisitor(ctx context.Context, request DeleteVisitorRequestObject) (DeleteVisitorResponseObject, error) {
	return DeleteVisitor204Response{}, h.service.DeleteVisitor(ctx, getAgentID(ctx), request.ID)
}
