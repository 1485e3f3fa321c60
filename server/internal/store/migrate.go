package store

import (
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"doorbook/server/migrations"
)

// Migrate applies the migrations that the database lacks.
func Migrate(databaseURL string) error {
	return runMigrator(databaseURL, (*migrate.Migrate).Up)
}

// runMigrator gives the migrator a pool of its own, because its Close closes the pool.
func runMigrator(databaseURL string, run func(*migrate.Migrate) error) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	pool, err := openPool(databaseURL)
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return errors.Join(fmt.Errorf("create migrator: %w", err), driver.Close())
	}
	if err = run(migrator); errors.Is(err, migrate.ErrNoChange) {
		err = nil
	}
	sourceErr, databaseErr := migrator.Close()
	return errors.Join(wrapError("migrate", err), sourceErr, databaseErr)
}
