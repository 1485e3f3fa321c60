package api

import (
	"context"

	"doorbook/server/internal/payload"
)

// PutListing handles PUT /listings/:id.
func (h *Handler) PutListing(ctx context.Context, request PutListingRequestObject) (PutListingResponseObject, error) {
	listing, err := h.service.PutListing(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PutListing200JSONResponse(listing), err
}

// PatchListing handles PATCH /listings/:id.
func (h *Handler) PatchListing(ctx context.Context, request PatchListingRequestObject) (PatchListingResponseObject, error) {
	listing, err := h.service.PatchListing(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PatchListing200JSONResponse(listing), err
}

// DeleteListing handles DELETE /listings/:id.
func (h *Handler) DeleteListing(ctx context.Context, request DeleteListingRequestObject) (DeleteListingResponseObject, error) {
	var visitorCount int
	payload.ApplyOptional(&visitorCount, request.Params.VisitorCount)
	return DeleteListing204Response{}, h.service.DeleteListing(ctx, getAgentID(ctx), request.ID, visitorCount)
}
