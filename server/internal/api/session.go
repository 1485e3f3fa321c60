package api

import "context"

// SignUp handles POST /auth/signup.
func (h *Handler) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	session, err := h.service.SignUp(ctx, *request.Body)
	return SignUp200JSONResponse(session), err
}

// LogIn handles POST /auth/login.
func (h *Handler) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	session, err := h.service.LogIn(ctx, *request.Body, getClientAddress(ctx))
	return LogIn200JSONResponse(session), err
}

// RefreshSession handles POST /auth/refresh.
func (h *Handler) RefreshSession(ctx context.Context, request RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	session, err := h.service.RefreshSession(ctx, request.Body.RefreshToken)
	return RefreshSession200JSONResponse(session), err
}

// LogOut handles POST /auth/logout.
func (h *Handler) LogOut(ctx context.Context, request LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, h.service.LogOut(ctx, request.Body.RefreshToken)
}

// RequestPasswordReset handles POST /auth/forgot-password.
func (h *Handler) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.service.RequestPasswordReset(ctx, request.Body.Email)
}

// Reauthenticate handles POST /auth/reauthenticate.
func (h *Handler) Reauthenticate(ctx context.Context, request ReauthenticateRequestObject) (ReauthenticateResponseObject, error) {
	token, err := h.service.Reauthenticate(ctx, getAgentID(ctx), *request.Body, getClientAddress(ctx))
	return Reauthenticate200JSONResponse{ReauthenticationToken: token}, err
}
