package api

import "context"

// PutQuestionSet handles PUT /question-sets/:id.
func (h *Handler) PutQuestionSet(ctx context.Context, request PutQuestionSetRequestObject) (PutQuestionSetResponseObject, error) {
	set, err := h.service.PutQuestionSet(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PutQuestionSet200JSONResponse(set), err
}

// DeleteQuestionSet handles DELETE /question-sets/:id.
func (h *Handler) DeleteQuestionSet(ctx context.Context, request DeleteQuestionSetRequestObject) (DeleteQuestionSetResponseObject, error) {
	return DeleteQuestionSet204Response{}, h.service.DeleteQuestionSet(ctx, getAgentID(ctx), request.ID)
}
