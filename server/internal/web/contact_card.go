package web

import (
	"bytes"
	"cmp"
	"net/http"
	"strings"

	"github.com/emersion/go-vcard"
	"github.com/gosimple/slug"
	"github.com/labstack/echo/v5"

	"doorbook/server/internal/model"
)

func (h *Handler) sendHostContactCard(c *echo.Context) error {
	target, err := h.getSignInTarget(c)
	if err != nil {
		return err
	}
	agent, err := h.store.GetAgent(c.Request().Context(), target.AgentID)
	if err != nil {
		return err
	}
	return sendContactCard(c, agent)
}

func (h *Handler) sendAgentContactCard(c *echo.Context) error {
	agent, err := h.getLinkedAgent(c)
	if err != nil {
		return err
	}
	return sendContactCard(c, agent)
}

// sendContactCard writes vCard 3.0, the version that both iOS and Android import.
func sendContactCard(c *echo.Context, agent model.Agent) error {
	card := vcard.Card{}
	card.SetValue(vcard.FieldVersion, "3.0")
	card.SetValue(vcard.FieldFormattedName, agent.Name)
	card.SetName(splitName(removeSeparators(agent.Name)))
	card.SetValue(vcard.FieldEmail, agent.ContactEmail())
	if agent.Brokerage != "" {
		card.SetValue(vcard.FieldOrganization, removeSeparators(agent.Brokerage))
	}
	if agent.PhoneE164 != "" {
		card.Set(vcard.FieldTelephone, &vcard.Field{Value: agent.PhoneE164, Params: vcard.Params{vcard.ParamType: {vcard.TypeCell}}})
	}
	if agent.LicenseNumber != "" {
		card.SetValue(vcard.FieldNote, "License "+agent.LicenseNumber)
	}

	var body bytes.Buffer
	if err := vcard.NewEncoder(&body).Encode(card); err != nil {
		return err
	}
	return sendDownload(c, cmp.Or(slug.Make(agent.Name), "agent")+".vcf", "text/vcard", body.Bytes())
}

// splitName reads "Dana Whitfield, ABR" as given name, family name and suffix.
func splitName(fullName string) *vcard.Name {
	name, suffix, _ := strings.Cut(fullName, ",")
	givenName, familyName, _ := strings.Cut(name, " ")
	return &vcard.Name{GivenName: givenName, FamilyName: familyName, HonorificSuffix: strings.TrimSpace(suffix)}
}

// removeSeparators replaces the semicolon, which separates the parts of a structured value and which go-vcard does not escape.
func removeSeparators(text string) string {
	return strings.ReplaceAll(text, ";", ",")
}

// sendDownload marks the file inline, so that iOS opens it in Contacts or Calendar instead of saving it.
func sendDownload(c *echo.Context, fileName, mediaType string, body []byte) error {
	header := c.Response().Header()
	header.Set(echo.HeaderContentDisposition, `inline; filename="`+fileName+`"`)
	header.Set(echo.HeaderXContentTypeOptions, "nosniff")
	header.Set(echo.HeaderCacheControl, "no-store")
	return c.Blob(http.StatusOK, mediaType+"; charset=utf-8", body)
}
