package api

import "context"

// PutReport handles PUT /open-houses/:id/report.
func (h *Handler) PutReport(ctx context.Context, request PutReportRequestObject) (PutReportResponseObject, error) {
	openHouse, err := h.service.PutReport(ctx, getAgentID(ctx), request.ID, *request.Body)
	return PutReport200JSONResponse(openHouse), err
}

// DeleteReport handles DELETE /open-houses/:id/report.
func (h *Handler) DeleteReport(ctx context.Context, request DeleteReportRequestObject) (DeleteReportResponseObject, error) {
	return DeleteReport204Response{}, h.service.DeleteReport(ctx, getAgentID(ctx), request.ID)
}
