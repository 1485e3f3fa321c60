package api

import "context"

// PutQuestionSet handles PUT /question-sets/:id.
func (h *Handler) PutQuestionSet(ctx context.Context, request PutQuestionSetRequestObject) (PutQuestionSetResponseObject, error) {
	set, err := h.service.PutQuestionSet(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PutQuestionSet200JSONResponse(set), err
}
