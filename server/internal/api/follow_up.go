package api

import "context"

// PatchOpenHouse handles PATCH /open-houses/:id.
func (h *Handler) PatchOpenHouse(ctx context.Context, request PatchOpenHouseRequestObject) (PatchOpenHouseResponseObject, error) {
	openHouse, err := h.service.PatchOpenHouse(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PatchOpenHouse200JSONResponse(openHouse), err
}

// SendFollowUps handles POST /open-houses/:id/follow-ups.
func (h *Handler) SendFollowUps(ctx context.Context, request SendFollowUpsRequestObject) (SendFollowUpsResponseObject, error) {
	openHouse, err := h.service.SendFollowUps(ctx, getAgentID(ctx), request.ID)
	return SendFollowUps200JSONResponse(openHouse), err
}

// SendVisitorFollowUp handles POST /visitors/:id/follow-up.
func (h *Handler) SendVisitorFollowUp(ctx context.Context, request SendVisitorFollowUpRequestObject) (SendVisitorFollowUpResponseObject, error) {
	visitor, err := h.service.SendVisitorFollowUp(ctx, getAgentID(ctx), request.ID)
	return SendVisitorFollowUp200JSONResponse(visitor), err
}

// SendTestEmail handles POST /test-emails.
func (h *Handler) SendTestEmail(ctx context.Context, request SendTestEmailRequestObject) (SendTestEmailResponseObject, error) {
	return SendTestEmail204Response{}, h.service.SendTestEmail(ctx, getAgentID(ctx), *request.Body)
}
