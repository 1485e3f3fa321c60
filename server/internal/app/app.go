// Package app wires the server together, for the production and the development entry alike.
package app

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/config"
	"doorbook/server/internal/events"
	"doorbook/server/internal/jobs"
	"doorbook/server/internal/media"
	"doorbook/server/internal/service"
	"doorbook/server/internal/store"
)

const (
	defaultPasswordCost = 11
	readHeaderTimeout   = 10 * time.Second
	idleTimeout         = 2 * time.Minute
	shutdownTimeout     = 20 * time.Second
)

// Options are what an entry point passes in. Only Logger is required.
type Options struct {
	Logger *slog.Logger
	// Now replaces the system clock.
	Now func() time.Time
	// PasswordCost replaces the bcrypt cost.
	PasswordCost int
	// CORSOrigins are the browser origins that may call the API.
	CORSOrigins []string
	// ProviderEndpoints replaces the endpoints of the identity providers that it names.
	ProviderEndpoints map[string]auth.ProviderEndpoints
	// AllowsRedirectURI accepts addresses, besides the app's own, at which a provider login may end.
	AllowsRedirectURI func(redirectURI string) bool
	// PurchaseVerifier verifies store purchases. Without one, the server refuses them.
	PurchaseVerifier service.PurchaseVerifier
}

// App is one server instance.
type App struct {
	Service *service.Service
	options Options
	redis   *redis.Client
}

// New applies the migrations and connects to PostgreSQL. Redis and SMTP may be down.
func New(settings config.Config, options Options) (*App, error) {
	if options.Now == nil {
		options.Now = getSystemTime
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	sender, err := newSender(settings.Mail)
	if err != nil {
		return nil, err
	}
	photoStorage, err := media.NewStorage(settings.MediaDirectory)
	if err != nil {
		return nil, err
	}
	if err := store.Migrate(settings.DatabaseURL); err != nil {
		return nil, err
	}
	database, err := store.Open(settings.DatabaseURL, settings.DatabasePoolSize, options.Now)
	if err != nil {
		return nil, err
	}

	redisClient := redis.NewClient(redisOptions)
	operations := service.New(service.Dependencies{
		Config:    settings,
		Store:     database,
		Broker:    events.NewBroker(redisClient, settings.RedisNamespace, options.Logger),
		Tokens:    auth.NewTokenIssuer(settings.JWTSecret, options.Now),
		Passwords: auth.NewPasswordHasher(cmp.Or(options.PasswordCost, defaultPasswordCost)),
		Media:     photoStorage,
		Sender:    sender,
		Logger:    options.Logger,
		Now:       options.Now,

		IdentityProviders: newIdentityProviders(settings, options),
		AllowsRedirectURI: options.AllowsRedirectURI,
		PurchaseVerifier:  options.PurchaseVerifier,
	})
	return &App{Service: operations, options: options, redis: redisClient}, nil
}

// Run serves listener until ctx ends, then lets requests in progress finish.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	server := &http.Server{Handler: a.newRouter(ctx.Done()), ReadHeaderTimeout: readHeaderTimeout, IdleTimeout: idleTimeout}

	group.Go(func() error { return a.Service.Broker.Run(ctx) })
	group.Go(func() error { return jobs.Run(ctx, a.Service, a.redis) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	defer a.Service.WaitForBackgroundTasks()
	return group.Wait()
}

// Close closes the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(a.redis.Close(), a.Service.Store.Close())
}

// getSystemTime has PostgreSQL's precision, so a time is equal before and after it is stored.
func getSystemTime() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
