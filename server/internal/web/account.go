package web

import "github.com/labstack/echo/v5"

func (h *Handler) registerAccountRoutes(_ *echo.Group) {}
