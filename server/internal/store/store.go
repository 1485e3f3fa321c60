// Package store runs every database query.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"doorbook/server/internal/model"
)

const (
	connectTimeout      = 5 * time.Second
	uniqueViolationCode = "23505"
)

// Store runs queries on the connection pool, or on one transaction when a Transaction embeds it.
type Store struct {
	db *gorm.DB
}

// Open connects to PostgreSQL. GORM takes created_at and updated_at from now.
func Open(databaseURL string, poolSize int, now func() time.Time) (*Store, error) {
	pool, err := openPool(databaseURL)
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		Logger:                 logger.Discard, // Callers log errors; the query log would print personal data.
		NowFunc:                now,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return &Store{db: db}, nil
}

func openPool(databaseURL string) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	return stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTypes)), nil
}

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	// Scanning in UTC keeps responses independent of the host's time zone.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// uuid.UUID encodes itself as text, which pgx converts to the binary format only through a slow fallback.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "uuid",
		OID:   pgtype.UUIDOID,
		Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}},
	})
	return nil
}

// Ping checks that PostgreSQL answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec("SELECT 1").Error
}

// Close closes the connection pool.
func (s *Store) Close() error {
	pool, err := s.db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// wrapError names the operation in err and translates GORM's not-found error. It returns nil for nil.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = model.ErrNotFound
	}
	return fmt.Errorf("%s: %w", operation, err)
}

func isUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == uniqueViolationCode && pgError.ConstraintName == constraintName
}
