package api

import (
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/store"
)

const (
	heartbeatInterval  = 20 * time.Second
	streamWriteTimeout = 10 * time.Second
	streamLifetime     = 30 * time.Minute
)

// StreamChanges handles GET /leads/stream. Each event reads the position from PostgreSQL by session,
// so a revoked session ends the stream and a lost publication only delays an event until the heartbeat.
func (h *Handler) StreamChanges(c *echo.Context) error {
	ctx := c.Request().Context()
	principal := getPrincipal(ctx)
	signals, unsubscribe := h.service.Broker.Subscribe(principal.AgentID)
	defer unsubscribe()
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	expiry := time.After(streamLifetime)

	var sentPosition store.FeedPosition
	isHeartbeat := false
	for {
		position, err := h.store.GetFeedPosition(ctx, principal.SessionID)
		if err != nil {
			return err
		}
		if isHeartbeat || position != sentPosition {
			if err := writeChangeEvent(c.Response(), position); err != nil {
				return err
			}
			sentPosition = position
		}
		select {
		case <-signals:
			isHeartbeat = false
		case <-heartbeat.C:
			isHeartbeat = true
		case <-expiry:
			return nil
		case <-ctx.Done():
			return nil
		case <-h.shutdown:
			return nil
		}
	}
}

func writeChangeEvent(response http.ResponseWriter, position store.FeedPosition) error {
	data, err := json.Marshal(position)
	if err != nil {
		return err
	}
	response.Header().Set(echo.HeaderContentType, "text/event-stream")
	response.Header().Set(echo.HeaderCacheControl, "no-store")
	response.Header().Set("X-Accel-Buffering", "no")

	controller := http.NewResponseController(response)
	if err := controller.SetWriteDeadline(time.Now().Add(streamWriteTimeout)); err != nil {
		return err
	}
	if _, err := fmt.Fprintf(response, "event: change\ndata: %s\n\n", data); err != nil {
		return err
	}
	return controller.Flush()
}
