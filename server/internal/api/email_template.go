package api

import "context"

// PutEmailTemplate handles PUT /email-templates/:id.
func (h *Handler) PutEmailTemplate(ctx context.Context, request PutEmailTemplateRequestObject) (PutEmailTemplateResponseObject, error) {
	template, err := h.service.PutEmailTemplate(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PutEmailTemplate200JSONResponse(template), err
}

// DeleteEmailTemplate handles DELETE /email-templates/:id.
func (h *Handler) DeleteEmailTemplate(ctx context.Context, request DeleteEmailTemplateRequestObject) (DeleteEmailTemplateResponseObject, error) {
	return DeleteEmailTemplate204Response{}, h.service.DeleteEmailTemplate(ctx, getAgentID(ctx), request.ID)
}
