package web

import (
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/httpx"
)

const downloadTimeout = 2 * time.Minute

func (h *Handler) registerMediaRoutes(media *echo.Group) {
	media.Match(readMethods, "/*", h.servePhotoFile, httpx.LimitRequest(httpx.MaxBodyBytes, downloadTimeout))
}

func (h *Handler) servePhotoFile(c *echo.Context) error {
	file, err := h.service.Media.OpenFile(c.Param("*"))
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }() // Closing a read-only file loses nothing.

	header := c.Response().Header()
	header.Set(echo.HeaderContentType, "image/jpeg")
	header.Set(echo.HeaderCacheControl, "public, max-age=31536000, immutable")
	header.Set(echo.HeaderXContentTypeOptions, "nosniff")
	http.ServeContent(c.Response(), c.Request(), "", time.Time{}, file)
	return nil
}
