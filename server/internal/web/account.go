package web

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/model"
	"doorbook/server/internal/service"
)

var passwordErrorTexts = map[string]string{
	"weak_password": "That password is too easy to guess. Use at least 8 characters, and avoid common words and patterns.",
	"too_long":      "That password is too long. Use at most 72 characters, or fewer with accents or emoji.",
}

func (h *Handler) registerAccountRoutes(pages *echo.Group) {
	pages.GET(service.PasswordResetPath+":token", h.showPasswordReset)
	pages.POST(service.PasswordResetPath+":token", h.resetPassword)
}

// showPasswordReset leaves the token unused, because mail scanners follow links.
func (h *Handler) showPasswordReset(c *echo.Context) error {
	if _, err := h.service.GetPasswordResetAgentID(c.Request().Context(), c.Param("token")); err != nil {
		return renderPasswordResetError(c, err)
	}
	return renderPasswordResetForm(c, http.StatusOK, "")
}

func (h *Handler) resetPassword(c *echo.Context) error {
	if err := h.service.ResetPassword(c.Request().Context(), c.Param("token"), c.Request().PostFormValue("password")); err != nil {
		return renderPasswordResetError(c, err)
	}
	return renderMessage(c, http.StatusOK, messagePage{Title: "Password changed", Text: "Open Doorbook and sign in with your new password."})
}

func renderPasswordResetForm(c *echo.Context, status int, errorText string) error {
	return renderMessage(c, status, messagePage{
		Title:       "Choose a new password",
		Text:        "Use at least 8 characters. You’ll sign in again on each of your devices.",
		ButtonLabel: "Save password",
		Password:    &passwordField{Error: errorText},
	})
}

func renderPasswordResetError(c *echo.Context, err error) error {
	if errors.Is(err, model.ErrNotFound) {
		return renderMessage(c, http.StatusGone, messagePage{
			Title: "This link has expired",
			Text:  "A reset link works once, for an hour. Open Doorbook and tap “Forgot password” to get a new one.",
		})
	}
	if modelError, ok := errors.AsType[*model.Error](err); ok && modelError.Kind == model.KindInvalid {
		return renderPasswordResetForm(c, http.StatusUnprocessableEntity, passwordErrorTexts[modelError.Fields["password"]])
	}
	return err
}
