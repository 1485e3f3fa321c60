package web

import (
	"bytes"
	"embed"
	"html/template"
	"net/http"

	"github.com/labstack/echo/v5"
)

//go:embed templates
var templateFiles embed.FS

var messageTemplate = template.Must(template.ParseFS(templateFiles, "templates/message.html"))

// messagePage is a page with a title, a sentence and an optional form that posts to the same address.
type messagePage struct {
	Title string
	Text  string
	// ButtonLabel adds the form.
	ButtonLabel string
	// Password adds a new-password field, named "password", to the form.
	Password *passwordField
}

type passwordField struct {
	Error string
}

func renderMessage(c *echo.Context, status int, page messagePage) error {
	var body bytes.Buffer
	if err := messageTemplate.Execute(&body, page); err != nil {
		return err
	}
	return c.HTMLBlob(status, body.Bytes())
}

func (h *Handler) showHome(c *echo.Context) error {
	return renderMessage(c, http.StatusOK, messagePage{Title: "Doorbook", Text: "To sign in at an open house, scan the QR code at the door."})
}
