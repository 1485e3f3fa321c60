package web

import (
	"context"
	"errors"
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// trackingTimeout limits how long a slow database delays the pixel or the redirect.
const trackingTimeout = 3 * time.Second

var (
	transparentGIF = []byte("GIF89a\x01\x00\x01\x00\x80\x00\x00\x00\x00\x00\xff\xff\xff" +
		"!\xf9\x04\x01\x00\x00\x00\x00,\x00\x00\x00\x00\x01\x00\x01\x00\x00\x02\x02D\x01\x00;")
	unsubscribeTokenPattern = regexp.MustCompile(`^[a-z2-7]+$`)
)

func (h *Handler) registerEmailRoutes(pages *echo.Group) {
	pages.GET("/t/:fileName", h.serveOpenPixel)
	pages.GET("/c/:messageId", h.redirectEmailClick)
	pages.GET("/u/:token", h.handleUnsubscribe)
	pages.POST("/u/:token", h.handleUnsubscribe)
}

// serveOpenPixel answers with the pixel for any name, and also when recording fails.
func (h *Handler) serveOpenPixel(c *echo.Context) error {
	if messageID, err := uuid.Parse(strings.TrimSuffix(c.Param("fileName"), ".gif")); err == nil {
		h.trackEmailEvent(c, func(ctx context.Context) error {
			return h.service.RecordPixelFetch(ctx, messageID, c.Request().UserAgent())
		})
	}
	c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
	return c.Blob(http.StatusOK, "image/gif", transparentGIF)
}

func (h *Handler) redirectEmailClick(c *echo.Context) error {
	messageID, _ := uuid.Parse(c.Param("messageId")) // A malformed id matches no message.
	listing, err := h.getEmailListing(c.Request().Context(), messageID)
	if model.IsMissing(err) {
		return renderMessage(c, http.StatusNotFound, messagePage{Title: "No longer available", Text: "Reply to the email to ask the agent about this home."})
	}
	if err != nil {
		return err
	}
	h.trackEmailEvent(c, func(ctx context.Context) error { return h.service.RecordEmailClick(ctx, messageID) })
	c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
	return c.Redirect(http.StatusFound, h.service.Config.PublicURL+"/p/"+listing.PageSlug)
}

func (h *Handler) getEmailListing(ctx context.Context, messageID uuid.UUID) (model.Listing, error) {
	message, err := h.store.GetEmailMessage(ctx, messageID)
	if err != nil {
		return model.Listing{}, err
	}
	openHouse, err := store.GetRecord[model.OpenHouse](ctx, h.store, message.AgentID, message.OpenHouseID)
	if err != nil {
		return model.Listing{}, err
	}
	return store.GetRecord[model.Listing](ctx, h.store, message.AgentID, openHouse.ListingID)
}

// trackEmailEvent outlives a client that disconnects, and only logs a failure.
func (h *Handler) trackEmailEvent(c *echo.Context, record func(context.Context) error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request().Context()), trackingTimeout)
	defer cancel()
	if err := record(ctx); err != nil {
		h.service.Logger.Error("email event was not recorded", "route", c.Path(), "error", err)
	}
}

// handleUnsubscribe only asks on GET, because mail scanners fetch links. A POST, from the page's form or
// from a mail app's one-click button (RFC 8058), unsubscribes.
func (h *Handler) handleUnsubscribe(c *echo.Context) error {
	ctx := c.Request().Context()
	c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
	token, agent, err := h.getUnsubscribeTarget(ctx, c.Param("token"))
	if errors.Is(err, model.ErrNotFound) {
		return renderMessage(c, http.StatusNotFound, messagePage{
			Title: "This link no longer works",
			Text:  "Check that you opened the whole link, or reply to the email and ask to be removed.",
		})
	}
	if err != nil {
		return err
	}
	if c.Request().Method != http.MethodPost {
		return renderMessage(c, http.StatusOK, messagePage{
			Title:       "Unsubscribe?",
			Text:        "You’ll get no more open house emails from " + agent.Name + ".",
			ButtonLabel: "Unsubscribe",
		})
	}
	if err := h.service.Unsubscribe(ctx, token); err != nil {
		return err
	}
	return renderMessage(c, http.StatusOK, messagePage{
		Title: "You’re unsubscribed",
		Text:  "You won’t get any more open house emails from " + agent.Name + ".",
	})
}

func (h *Handler) getUnsubscribeTarget(ctx context.Context, text string) (model.UnsubscribeToken, model.Agent, error) {
	if !unsubscribeTokenPattern.MatchString(text) {
		return model.UnsubscribeToken{}, model.Agent{}, model.ErrNotFound
	}
	token, err := h.store.GetUnsubscribeToken(ctx, text)
	if err != nil {
		return token, model.Agent{}, err
	}
	agent, err := h.store.GetAgent(ctx, token.AgentID)
	return token, agent, err
}
