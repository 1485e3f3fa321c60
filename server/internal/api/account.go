package api

import "context"

// PatchAccount handles PATCH /account.
func (h *Handler) PatchAccount(ctx context.Context, request PatchAccountRequestObject) (PatchAccountResponseObject, error) {
	agent, err := h.service.PatchAccount(ctx, getAgentID(ctx), *request.Body)
	return PatchAccount200JSONResponse(agent), err
}

// DeleteAccount handles DELETE /account.
func (h *Handler) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.service.DeleteAccount(ctx, getAgentID(ctx), getHeaderValue(request.Params.XReauthenticationToken))
}

// ChangeEmail handles PUT /account/email.
func (h *Handler) ChangeEmail(ctx context.Context, request ChangeEmailRequestObject) (ChangeEmailResponseObject, error) {
	agent, err := h.service.ChangeEmail(ctx, getAgentID(ctx), request.Body.Email, getHeaderValue(request.Params.XReauthenticationToken))
	return ChangeEmail200JSONResponse(agent), err
}

// ChangePassword handles PUT /account/password.
func (h *Handler) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	agent, err := h.service.ChangePassword(ctx, getPrincipal(ctx), request.Body.Password, getHeaderValue(request.Params.XReauthenticationToken))
	return ChangePassword200JSONResponse(agent), err
}

// RequestPINResetCode handles POST /account/pin-reset-code.
func (h *Handler) RequestPINResetCode(ctx context.Context, _ RequestPINResetCodeRequestObject) (RequestPINResetCodeResponseObject, error) {
	return RequestPINResetCode204Response{}, h.service.RequestPINResetCode(ctx, getAgentID(ctx))
}

// ResetKioskPIN handles POST /account/pin-reset.
func (h *Handler) ResetKioskPIN(ctx context.Context, request ResetKioskPINRequestObject) (ResetKioskPINResponseObject, error) {
	agent, err := h.service.ResetKioskPIN(ctx, getAgentID(ctx), *request.Body, getClientAddress(ctx))
	return ResetKioskPIN200JSONResponse(agent), err
}

// getHeaderValue returns "" for an absent header.
func getHeaderValue(header *string) string {
	if header == nil {
		return ""
	}
	return *header
}
