// Package testserver runs the whole server for a test, on real PostgreSQL and Redis and a loopback SMTP server.
package testserver

import (
	"cmp"
	"context"
	"log/slog"
	"maps"
	"net"
	"os"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"doorbook/server/internal/app"
	"doorbook/server/internal/config"
	"doorbook/server/internal/model"
)

// Server is one running instance with its own schema, Redis namespace, media directory and clock.
type Server struct {
	*app.App
	URL         string
	Clock       *Clock
	SMTP        *SMTPServer
	Environment map[string]string
	Options     app.Options
	// Stop shuts the instance down and returns when it has stopped. The end of the test calls it too.
	Stop func()
}

// Option changes the environment or the options before the server starts.
type Option func(*Server)

// WithEnvironment sets environment variables.
func WithEnvironment(variables map[string]string) Option {
	return func(server *Server) { maps.Copy(server.Environment, variables) }
}

// Start runs a server until the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	listener := listenOnLoopback(t)
	clock, smtpServer := newClock(), startSMTPServer(t)
	redisURL, redisNamespace := cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379"), "doorbook-test-"+model.GenerateShortToken()
	reserveRedisNamespace(t, redisURL, redisNamespace)

	server := &Server{
		URL:   "http://" + listener.Addr().String(),
		Clock: clock,
		SMTP:  smtpServer,
		Options: app.Options{
			Logger:       slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
			Now:          clock.Now,
			PasswordCost: bcrypt.MinCost,
		},
	}
	server.Environment = map[string]string{
		"DATABASE_URL":        CreateSchema(t),
		"DATABASE_POOL_SIZE":  "4",
		"REDIS_URL":           redisURL,
		"REDIS_NAMESPACE":     redisNamespace,
		"PUBLIC_URL":          server.URL,
		"JWT_SECRET":          model.GenerateToken() + model.GenerateToken(),
		"MEDIA_DIRECTORY":     t.TempDir(),
		"SMTP_HOST":           "127.0.0.1",
		"SMTP_PORT":           strconv.Itoa(smtpServer.Port),
		"SMTP_TLS":            "none",
		"MAIL_FROM":           "mail@doorbook.example",
		"MAIL_POSTAL_ADDRESS": "1 Test Street, Austin, TX",
	}
	for _, option := range options {
		option(server)
	}
	server.run(t, listener)
	return server
}

// StartSecondInstance runs another instance on the same database, Redis namespace and media directory.
func (s *Server) StartSecondInstance(t testing.TB) *Server {
	t.Helper()
	listener := listenOnLoopback(t)
	second := *s
	second.URL = "http://" + listener.Addr().String()
	second.run(t, listener)
	return &second
}

func (s *Server) run(t testing.TB, listener net.Listener) {
	t.Helper()
	settings, err := config.Load(s.Environment)
	require.NoError(t, err)
	s.App, err = app.New(settings, s.Options)
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan error, 1)
	go func() { stopped <- s.Run(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-stopped)
		assert.NoError(t, s.Close())
	})
	t.Cleanup(s.Stop)
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
