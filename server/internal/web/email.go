package web

import "github.com/labstack/echo/v5"

func (h *Handler) registerEmailRoutes(_ *echo.Group) {}
