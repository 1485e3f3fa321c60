package api

import "github.com/labstack/echo/v5"

func (h *Handler) registerUploadRoutes(_ *echo.Echo, _ echo.MiddlewareFunc) {}
