package store_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/store"
	"doorbook/server/internal/testserver"
)

func TestMigrationsRevertCompletelyAndApplyAgain(t *testing.T) {
	t.Parallel()
	databaseURL := testserver.CreateSchema(t)
	database, err := store.Open(databaseURL, 1, time.Now)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close()) })
	listTablesAfter := func(migrate func(string) error) []string {
		require.NoError(t, migrate(databaseURL))
		tableNames, err := database.ListTables()
		require.NoError(t, err)
		return tableNames
	}
	expectedTableNames := listTablesAfter(store.Migrate)
	require.Contains(t, expectedTableNames, "visitors")

	assert.Equal(t, []string{"schema_migrations"}, listTablesAfter(store.RevertMigrations))
	assert.ElementsMatch(t, expectedTableNames, listTablesAfter(store.Migrate))
}
