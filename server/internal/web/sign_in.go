package web

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/httpx"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// The limits of the visitor form. The rate applies per IP address and open house.
const (
	maxSignInsPerMinute    = 120
	maxSignInsPerOpenHouse = 5000
)

// submitForm.js swaps the content of the other pages into the form's, so they add no stylesheet to its own.
var (
	signInFormTemplate = parsePage("sign_in_form.html", "open_house.css", "form.css", "country_picker.css",
		"countryPicker.js", "phoneFormat.js", "emailSuggestion.js", "submitForm.js")
	signInClosedTemplate = parsePage("sign_in_closed.html", "open_house.css")
	signInThanksTemplate = parsePage("sign_in_thanks.html", "open_house.css")
	signInRetryTemplate  = parsePage("sign_in_retry.html")
)

type signInClosedPage struct {
	openHousePage
	MaxSignInCount int
}

// signInRetryPage resubmits Values. It needs no query, so it also renders while the database is down.
type signInRetryPage struct {
	Reason string
	Values url.Values
}

func (h *Handler) showSignInForm(c *echo.Context) error {
	target, err := h.getSignInTarget(c)
	if err != nil {
		return err
	}
	if !h.acceptsSignIns(target) {
		return h.renderClosedPage(c, http.StatusOK, target)
	}
	return h.renderSignInForm(c, http.StatusOK, target, nil, nil)
}

func (h *Handler) submitSignInForm(c *echo.Context) error {
	values, err := c.FormValues()
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		return model.NewError(model.KindMalformed, "malformed_request", "the body must be a form")
	}

	err = h.processSignIn(c, values)
	if err == nil {
		return nil
	}
	page := signInRetryPage{Values: values, Reason: "We couldn’t save your sign-in just now. Please try again in a moment."}
	status, _ := httpx.ResolveError(err)
	if status == http.StatusTooManyRequests {
		c.Response().Header().Set(echo.HeaderRetryAfter, "60")
		page.Reason = fmt.Sprintf("This network has reached its limit of %d sign-ins a minute. Please try again in a minute.", maxSignInsPerMinute)
	} else if status < http.StatusInternalServerError {
		return err
	}
	return errors.Join(err, signInRetryTemplate.render(c, status, page))
}

func (h *Handler) processSignIn(c *echo.Context, values url.Values) error {
	ctx := c.Request().Context()
	publicToken, err := readLinkToken(c, "publicToken")
	if err != nil {
		return err
	}
	if err := h.signInLimiter.CountRequest(c.RealIP() + " " + publicToken); err != nil {
		return err
	}
	target, err := h.store.GetSignInTarget(ctx, publicToken)
	if err != nil {
		return err
	}

	submission := parseSignInForm(values, target)
	if !h.acceptsSignIns(target) || len(submission.Errors) > 0 {
		return compressResponse(func(c *echo.Context) error { return h.refuseSignIn(c, target, values, submission) })(c)
	}
	submission.Input.CreatedAt = h.now()
	_, err = h.service.PutVisitor(ctx, target.AgentID, submission.VisitorID, submission.Input)
	// model.ErrDeleted means that this repeats a sign-in which the agent has since deleted.
	if err != nil && !errors.Is(err, model.ErrDeleted) {
		return err
	}
	return redirectToThanks(c, target)
}

// refuseSignIn still thanks a visitor who is already stored and whose first response was lost.
func (h *Handler) refuseSignIn(c *echo.Context, target store.SignInTarget, values url.Values, submission signInSubmission) error {
	_, err := store.GetRecord[model.Visitor](c.Request().Context(), h.store, target.AgentID, submission.VisitorID)
	switch {
	case err == nil:
		return redirectToThanks(c, target)
	case !model.IsMissing(err):
		return err
	case !h.acceptsSignIns(target):
		return h.renderClosedPage(c, http.StatusConflict, target)
	default:
		return h.renderSignInForm(c, http.StatusUnprocessableEntity, target, values, submission.Errors)
	}
}

func redirectToThanks(c *echo.Context, target store.SignInTarget) error {
	return c.Redirect(http.StatusSeeOther, "/v/"+target.PublicToken+"/thanks")
}

// showThanks reads no visitor, so the page is the same for everyone who has the link.
func (h *Handler) showThanks(c *echo.Context) error {
	target, err := h.getSignInTarget(c)
	if err != nil {
		return err
	}
	page, err := h.loadOpenHousePage(c.Request().Context(), target.OpenHouse)
	if err != nil {
		return err
	}
	return signInThanksTemplate.render(c, http.StatusOK, page)
}

func (h *Handler) renderSignInForm(c *echo.Context, status int, target store.SignInTarget, values url.Values, messages fieldErrors) error {
	page, err := h.loadOpenHousePage(c.Request().Context(), target.OpenHouse)
	if err != nil {
		return err
	}
	return signInFormTemplate.render(c, status, buildSignInFormPage(page, target, values, messages))
}

func (h *Handler) renderClosedPage(c *echo.Context, status int, target store.SignInTarget) error {
	page, err := h.loadOpenHousePage(c.Request().Context(), target.OpenHouse)
	if err != nil {
		return err
	}
	return signInClosedTemplate.render(c, status, signInClosedPage{page, maxSignInsPerOpenHouse})
}

func (h *Handler) getSignInTarget(c *echo.Context) (store.SignInTarget, error) {
	publicToken, err := readLinkToken(c, "publicToken")
	if err != nil {
		return store.SignInTarget{}, err
	}
	return h.store.GetSignInTarget(c.Request().Context(), publicToken)
}

func (h *Handler) acceptsSignIns(target store.SignInTarget) bool {
	return target.StatusAt(h.now()) == model.OpenHouseLive && target.ReceivedVisitorCount < maxSignInsPerOpenHouse
}
