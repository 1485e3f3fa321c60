package api

import "context"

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
