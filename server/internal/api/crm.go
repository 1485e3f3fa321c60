package api

import "context"

// SendCRMTest handles POST /account/crm-test.
func (h *Handler) SendCRMTest(ctx context.Context, _ SendCRMTestRequestObject) (SendCRMTestResponseObject, error) {
	return SendCRMTest204Response{}, h.service.SendCRMTest(ctx, getAgentID(ctx))
}

// SendVisitorToCRM handles POST /visitors/:id/crm-delivery.
func (h *Handler) SendVisitorToCRM(ctx context.Context, request SendVisitorToCRMRequestObject) (SendVisitorToCRMResponseObject, error) {
	return SendVisitorToCRM204Response{}, h.service.SendVisitorToCRM(ctx, getAgentID(ctx), request.ID)
}
