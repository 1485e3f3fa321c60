// Package service performs every write, with its rules.
package service

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/config"
	"doorbook/server/internal/email"
	"doorbook/server/internal/events"
	"doorbook/server/internal/media"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// errUnchanged rolls a write back without failing it, so a repeat spends no sync version.
var errUnchanged = errors.New("write changes nothing")

type idempotencyKeyContextKey struct{}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Config    config.Config
	Store     *store.Store
	Broker    *events.Broker
	Tokens    *auth.TokenIssuer
	Passwords *auth.PasswordHasher
	Media     *media.Storage
	Sender    *email.Sender
	Logger    *slog.Logger
	Now       func() time.Time
	// IdentityProviders holds the configured providers by name.
	IdentityProviders map[string]*auth.IdentityProvider
	// AllowsRedirectURI accepts redirect URIs besides AppRedirectURI. It may be nil.
	AllowsRedirectURI func(redirectURI string) bool
	// PurchaseVerifier is nil when the server accepts no purchases.
	PurchaseVerifier PurchaseVerifier
}

// Service performs the write operations.
type Service struct {
	Dependencies
	backgroundTasks sync.WaitGroup
}

// New returns a Service.
func New(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// WithIdempotencyKey makes the write that runs under the returned context apply at most once for key.
func WithIdempotencyKey(ctx context.Context, key uuid.UUID) context.Context {
	return context.WithValue(ctx, idempotencyKeyContextKey{}, key)
}

// runWrite runs write in the agent's transaction and publishes the change after the commit.
// It skips write when ctx carries an idempotency key that has been used.
func (s *Service) runWrite(ctx context.Context, agentID uuid.UUID, write func(*store.Transaction) error) error {
	err := s.Store.RunAgentTransaction(ctx, agentID, func(tx *store.Transaction) error {
		if key, ok := ctx.Value(idempotencyKeyContextKey{}).(uuid.UUID); ok {
			isFirstUse, err := tx.ClaimIdempotencyKey(ctx, key, s.Now())
			if err != nil {
				return err
			}
			if !isFirstUse {
				return errUnchanged
			}
		}
		return write(tx)
	})
	if errors.Is(err, errUnchanged) {
		return nil
	}
	if err == nil {
		s.Broker.Publish(agentID)
	}
	return err
}

// writeRecord is runWrite for an operation that returns the record as it is stored afterwards.
func writeRecord[T store.DeletableRecord](ctx context.Context, s *Service, agentID, recordID uuid.UUID, write func(*store.Transaction) error) (T, error) {
	if err := s.runWrite(ctx, agentID, write); err != nil {
		var zero T
		return zero, err
	}
	return store.GetRecord[T](ctx, s.Store, agentID, recordID)
}

// getRecordOrDefault returns newRecord when recordID has never existed, and model.ErrDeleted for a deleted record.
func getRecordOrDefault[T store.DeletableRecord](ctx context.Context, tx *store.Transaction, recordID uuid.UUID, newRecord T) (T, error) {
	record, err := store.GetRecord[T](ctx, tx.Store, tx.Agent.ID, recordID)
	if errors.Is(err, model.ErrNotFound) {
		return newRecord, nil
	}
	return record, err
}

// translateParentError distinguishes a deleted parent from the deletion of the record being written.
func translateParentError(err error) error {
	if errors.Is(err, model.ErrDeleted) {
		return model.ErrParentDeleted
	}
	return err
}

// clampTime limits a device's timestamp to the present, at PostgreSQL's precision.
func (s *Service) clampTime(timestamp time.Time) time.Time {
	if now := s.Now(); timestamp.After(now) {
		timestamp = now
	}
	return timestamp.UTC().Truncate(time.Microsecond)
}
