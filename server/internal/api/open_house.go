package api

import (
	"context"

	"doorbook/server/internal/payload"
)

// PutOpenHouse handles PUT /open-houses/:id.
func (h *Handler) PutOpenHouse(ctx context.Context, request PutOpenHouseRequestObject) (PutOpenHouseResponseObject, error) {
	openHouse, err := h.service.PutOpenHouse(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PutOpenHouse200JSONResponse(openHouse), err
}

// StartOpenHouse handles POST /open-houses/:id/start.
func (h *Handler) StartOpenHouse(ctx context.Context, request StartOpenHouseRequestObject) (StartOpenHouseResponseObject, error) {
	openHouse, err := h.service.StartOpenHouse(ctx, getAgentID(ctx), request.ID, request.Body.OccurredAt)
	return StartOpenHouse200JSONResponse(openHouse), err
}

// EndOpenHouse handles POST /open-houses/:id/end.
func (h *Handler) EndOpenHouse(ctx context.Context, request EndOpenHouseRequestObject) (EndOpenHouseResponseObject, error) {
	openHouse, err := h.service.EndOpenHouse(ctx, getAgentID(ctx), request.ID, request.Body.OccurredAt)
	return EndOpenHouse200JSONResponse(openHouse), err
}

// ReopenOpenHouse handles POST /open-houses/:id/reopen.
func (h *Handler) ReopenOpenHouse(ctx context.Context, request ReopenOpenHouseRequestObject) (ReopenOpenHouseResponseObject, error) {
	openHouse, err := h.service.ReopenOpenHouse(ctx, getAgentID(ctx), request.ID, request.Body.OccurredAt)
	return ReopenOpenHouse200JSONResponse(openHouse), err
}

// DeleteOpenHouse handles DELETE /open-houses/:id.
func (h *Handler) DeleteOpenHouse(ctx context.Context, request DeleteOpenHouseRequestObject) (DeleteOpenHouseResponseObject, error) {
	var visitorCount int
	payload.ApplyOptional(&visitorCount, request.Params.VisitorCount)
	return DeleteOpenHouse204Response{}, h.service.DeleteOpenHouse(ctx, getAgentID(ctx), request.ID, visitorCount)
}
