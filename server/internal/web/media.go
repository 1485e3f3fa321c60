package web

import "github.com/labstack/echo/v5"

func (h *Handler) registerMediaRoutes(_ *echo.Group) {}
