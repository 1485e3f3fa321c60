// Command dev is the development server: the production wiring with the fakes passed in.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"os"
	"slices"
	"strconv"
	"strings"
	"time"

	"doorbook/server/dev/fakebilling"
	"doorbook/server/dev/fakeidentity"
	"doorbook/server/internal/app"
)

func main() {
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	provider, err := startIdentityProvider(logger)
	if err != nil {
		fmt.Fprintln(os.Stderr, "doorbook: start the fake identity provider:", err)
		os.Exit(1)
	}
	previewOrigins := strings.Fields(os.Getenv("PREVIEW_ORIGINS"))
	os.Exit(app.Main(app.Options{
		Logger:            logger,
		CORSOrigins:       previewOrigins,
		ProviderEndpoints: provider.BuildEndpoints(),
		AllowsRedirectURI: func(redirectURI string) bool { return isDevelopmentRedirectURI(redirectURI, previewOrigins) },
		PurchaseVerifier:  fakebilling.Verifier{},
	}))
}

// startIdentityProvider serves the fake on a free port of the server's host, and sets its credentials in the environment.
func startIdentityProvider(logger *slog.Logger) (*fakeidentity.Provider, error) {
	listenHost, _, err := net.SplitHostPort(cmp.Or(os.Getenv("LISTEN_ADDRESS"), "127.0.0.1:0"))
	if err != nil {
		return nil, fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	publicURL, err := url.Parse(os.Getenv("PUBLIC_URL"))
	if err != nil {
		return nil, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", net.JoinHostPort(listenHost, "0"))
	if err != nil {
		return nil, err
	}
	port := strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
	provider, err := fakeidentity.New("http://"+net.JoinHostPort(publicURL.Hostname(), port), time.Now)
	if err != nil {
		return nil, err
	}
	for name, value := range provider.BuildEnvironment() {
		if err := os.Setenv(name, value); err != nil {
			return nil, err
		}
	}
	go func() { logger.Error("fake identity provider stopped", "error", http.Serve(listener, provider)) }()
	return provider, nil
}

// isDevelopmentRedirectURI accepts Expo Go and the browser preview. The server appends the query, so the URI has none.
func isDevelopmentRedirectURI(redirectURI string, previewOrigins []string) bool {
	address, err := url.Parse(redirectURI)
	if err != nil || strings.ContainsAny(redirectURI, "?#") {
		return false
	}
	return address.Scheme == "exp" || slices.Contains(previewOrigins, address.Scheme+"://"+address.Host)
}
