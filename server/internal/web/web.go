// Package web renders the public pages.
package web

import (
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"doorbook/server/internal/httpx"
	"doorbook/server/internal/model"
	"doorbook/server/internal/service"
	"doorbook/server/internal/store"
)

const minCompressedBytes = 1024

var (
	linkTokenPattern = regexp.MustCompile(`^[a-z0-9_-]{1,100}$`)
	compressResponse = middleware.GzipWithConfig(middleware.GzipConfig{MinLength: minCompressedBytes})
)

// readMethods include HEAD, with which link checkers and message previews probe a link.
var readMethods = []string{http.MethodGet, http.MethodHead}

// Handler serves the public routes.
type Handler struct {
	service       *service.Service
	store         *store.Store
	now           func() time.Time
	signInLimiter *httpx.RateLimiter
}

// RegisterRoutes adds the public routes to server.
func RegisterRoutes(server *echo.Echo, operations *service.Service) {
	h := &Handler{
		service:       operations,
		store:         operations.Store,
		now:           operations.Now,
		signInLimiter: httpx.NewRateLimiter(maxSignInsPerMinute, operations.Now),
	}
	server.Pre(middleware.RemoveTrailingSlash()) // People type links from signs.
	uncompressedPages := server.Group("", renderErrors, httpx.LimitRequest(httpx.MaxBodyBytes, httpx.RequestTimeout))
	pages := uncompressedPages.Group("", compressResponse)

	pages.Match(readMethods, "/", showHome)
	pages.GET("/favicon.svg", sendFavicon)
	pages.GET("/phone-formats/:country", sendPhoneFormats)
	pages.Match(readMethods, "/v/:publicToken", h.showSignInForm)
	// A sign-in answers with a redirect, which would still pay for resetting a compressor.
	uncompressedPages.POST("/v/:publicToken", h.submitSignInForm)
	pages.GET("/v/:publicToken/thanks", h.showThanks)
	pages.GET("/v/:publicToken/contact.vcf", h.sendHostContactCard)
	pages.Match(readMethods, "/a/:agentToken", h.resolveAgentCode)
	pages.GET("/a/:agentToken/contact.vcf", h.sendAgentContactCard)
	pages.Match(readMethods, "/p/:pageSlug", h.showProperty)
	pages.GET("/p/:pageSlug/open-house.ics", h.sendCalendarEvent)
	pages.Match(readMethods, "/r/:reportToken", h.showReport)
	h.registerAccountRoutes(pages)
	h.registerEmailRoutes(pages)
	h.registerMediaRoutes(server.Group("/media"))
	server.RouteNotFound("/*", showUnknownRoute)
}

// readLinkToken returns the path parameter name in lower case, because people type links from signs.
// It returns model.ErrNotFound for a value that no token or slug can have.
func readLinkToken(c *echo.Context, name string) (string, error) {
	token := strings.ToLower(c.Param(name))
	if !linkTokenPattern.MatchString(token) {
		return "", model.ErrNotFound
	}
	return token, nil
}

func sendFavicon(c *echo.Context) error {
	setCacheLifetime(c)
	return c.Blob(http.StatusOK, "image/svg+xml", []byte(readAsset("logo.svg")))
}

// setCacheLifetime marks a response that changes only with a new release.
func setCacheLifetime(c *echo.Context) {
	c.Response().Header().Set(echo.HeaderCacheControl, "public, max-age=86400")
}
