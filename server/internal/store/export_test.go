package store

import "github.com/golang-migrate/migrate/v4"

// RevertMigrations applies every down migration.
func RevertMigrations(databaseURL string) error {
	return runMigrator(databaseURL, (*migrate.Migrate).Down)
}

// ListTables returns the names of the tables in the current schema.
func (s *Store) ListTables() ([]string, error) {
	return s.db.Migrator().GetTables()
}
