package web

import (
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/httpx"
)

var messageTemplate = parsePage("message.html", "form.css")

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
	return messageTemplate.render(c, status, page)
}

func showHome(c *echo.Context) error {
	return renderMessage(c, http.StatusOK, messagePage{Title: "Doorbook", Text: "To sign in at an open house, scan the QR code at the door."})
}

// showUnknownRoute answers a browser with a page, and leaves any other client to the API's error body.
func showUnknownRoute(c *echo.Context) error {
	if !strings.Contains(c.Request().Header.Get(echo.HeaderAccept), echo.MIMETextHTML) {
		return echo.ErrNotFound
	}
	return renderMessage(c, http.StatusNotFound, describeFailure(http.StatusNotFound))
}

// renderErrors answers a failed request with a page, and still returns the error for the request log.
func renderErrors(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		err := next(c)
		if err == nil {
			return nil
		}
		if response, _ := echo.ResolveResponseStatus(c.Response(), err); response == nil || !response.Committed {
			status, _ := httpx.ResolveError(err)
			_ = renderMessage(c, status, describeFailure(status)) // A write error means that the client has disconnected.
		}
		return err
	}
}

func describeFailure(status int) messagePage {
	switch {
	case status == http.StatusNotFound || status == http.StatusGone:
		return messagePage{Title: "We can’t find that page", Text: "Check the link, or scan the QR code again. The agent can give you a new one."}
	case status == http.StatusRequestEntityTooLarge:
		return messagePage{Title: "That’s too much text", Text: "A form can hold up to 512 KB. Go back, shorten your answers and try again."}
	case status == http.StatusTooManyRequests:
		return messagePage{Title: "Too many tries", Text: "Please wait a minute, then try again."}
	case status < http.StatusInternalServerError:
		return messagePage{Title: "That didn’t go through", Text: "Please go back and try again."}
	default:
		return messagePage{Title: "Something went wrong", Text: "The problem is on our side. Please try again in a moment."}
	}
}
