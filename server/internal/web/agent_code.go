package web

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"doorbook/server/internal/model"
)

// imminentStartWindow is how long before its start an open house competes with a live one.
const imminentStartWindow = time.Hour

var agentCodeTemplate = parsePage("agent_code.html", "agent_code.css")

// agentCodePage offers a choice of open houses, or says that none is scheduled.
type agentCodePage struct {
	Agent      model.Agent
	OpenHouses []openHousePage
}

// resolveAgentCode redirects to the open house that the visitor must be at, and asks when there are several.
func (h *Handler) resolveAgentCode(c *echo.Context) error {
	ctx, now := c.Request().Context(), h.now()
	agent, err := h.getLinkedAgent(c)
	if err != nil {
		return err
	}
	openHouses, err := h.store.ListUnendedOpenHouses(ctx, agent.ID, now)
	if err != nil {
		return err
	}

	c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
	candidates := selectCandidates(openHouses, now)
	switch len(candidates) {
	case 0:
		return agentCodeTemplate.render(c, http.StatusOK, agentCodePage{Agent: agent})
	case 1:
		return c.Redirect(http.StatusFound, "/v/"+candidates[0].PublicToken)
	}

	var listingIDs []uuid.UUID
	for _, openHouse := range candidates {
		listingIDs = append(listingIDs, openHouse.ListingID)
	}
	previews, err := h.store.GetListingPreviews(ctx, agent.ID, listingIDs...)
	if err != nil {
		return err
	}
	page := agentCodePage{Agent: agent}
	for _, openHouse := range candidates {
		page.OpenHouses = append(page.OpenHouses, openHousePage{
			OpenHouse: openHouse.WithStatus(now),
			Listing:   previews[openHouse.ListingID],
			Timing:    describeTiming(openHouse, now),
		})
	}
	return agentCodeTemplate.render(c, http.StatusOK, page)
}

// selectCandidates returns the open houses that are live or imminent, or else the first of openHouses.
func selectCandidates(openHouses []model.OpenHouse, now time.Time) []model.OpenHouse {
	var candidates []model.OpenHouse
	for _, openHouse := range openHouses {
		if openHouse.StatusAt(now) == model.OpenHouseLive || openHouse.StartsAt.Sub(now) <= imminentStartWindow {
			candidates = append(candidates, openHouse)
		}
	}
	if len(candidates) == 0 && len(openHouses) > 0 {
		return openHouses[:1]
	}
	return candidates
}

func (h *Handler) getLinkedAgent(c *echo.Context) (model.Agent, error) {
	agentToken, err := readLinkToken(c, "agentToken")
	if err != nil {
		return model.Agent{}, err
	}
	return h.store.GetAgentByPublicToken(c.Request().Context(), agentToken)
}
