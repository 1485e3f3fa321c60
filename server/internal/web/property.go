package web

import (
	"errors"
	"net/http"

	ics "github.com/arran4/golang-ical"
	"github.com/labstack/echo/v5"

	"doorbook/server/internal/model"
)

var propertyTemplate = parsePage("property.html", "property.css", "gallery.css", "gallery.js")

var listingBadges = map[string]badge{
	model.ListingActive:    {Label: "For sale", Tone: "success"},
	model.ListingPending:   {Label: "Sale pending", Tone: "warning"},
	model.ListingSold:      {Label: "Sold", Tone: "danger"},
	model.ListingOffMarket: {Label: "Off market", Tone: "neutral"},
}

type badge struct {
	Label string
	Tone  string
}

type propertyPage struct {
	Listing model.Listing
	Agent   model.Agent
	Photos  []model.Photo
	Status  badge
	// OpenHouse is nil when none is coming up.
	OpenHouse *model.OpenHouse
	PublicURL string
}

func (h *Handler) showProperty(c *echo.Context) error {
	ctx, now := c.Request().Context(), h.now()
	listing, err := h.getPublishedListing(c)
	if errors.Is(err, model.ErrNotFound) {
		return renderMessage(c, http.StatusNotFound, messagePage{
			Title: "No longer available",
			Text:  "This home’s page has been taken down. The person who sent you the link may know more.",
		})
	}
	if err != nil {
		return err
	}

	page := propertyPage{Listing: listing, Status: listingBadges[listing.Status], PublicURL: h.service.Config.PublicURL}
	if page.Agent, err = h.store.GetAgent(ctx, listing.AgentID); err != nil {
		return err
	}
	if page.Photos, err = h.store.ListGalleryPhotos(ctx, listing.AgentID, listing.ID); err != nil {
		return err
	}
	openHouse, err := h.store.GetNextOpenHouse(ctx, listing.AgentID, listing.ID, now)
	if err == nil {
		page.OpenHouse = new(openHouse.WithStatus(now))
	} else if !errors.Is(err, model.ErrNotFound) {
		return err
	}
	return propertyTemplate.render(c, http.StatusOK, page)
}

func (h *Handler) sendCalendarEvent(c *echo.Context) error {
	listing, err := h.getPublishedListing(c)
	if err != nil {
		return err
	}
	openHouse, err := h.store.GetNextOpenHouse(c.Request().Context(), listing.AgentID, listing.ID, h.now())
	if err != nil {
		return err
	}

	pageURL := h.service.Config.PublicURL + "/p/" + listing.PageSlug
	calendar := ics.NewCalendarFor("Doorbook")
	calendar.SetMethod(ics.MethodPublish)
	event := calendar.AddEvent(openHouse.ID.String())
	event.SetDtStampTime(h.now())
	event.SetStartAt(openHouse.StartsAt)
	event.SetEndAt(openHouse.EndsAt)
	event.SetSummary("Open house: " + listing.Street())
	event.SetLocation(listing.Address)
	event.SetDescription(pageURL)
	event.SetURL(pageURL)
	return sendDownload(c, "open-house.ics", "text/calendar", []byte(calendar.Serialize(ics.WithNewLineWindows)))
}

func (h *Handler) getPublishedListing(c *echo.Context) (model.Listing, error) {
	pageSlug, err := readLinkToken(c, "pageSlug")
	if err != nil {
		return model.Listing{}, err
	}
	return h.store.GetPublishedListing(c.Request().Context(), pageSlug)
}
