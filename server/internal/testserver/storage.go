package testserver

import (
	"cmp"
	"context"
	"net/url"
	"os"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
)

const testDatabaseName = "doorbook_test"

// getTestDatabaseURL creates the test database when it is missing. TEST_DATABASE_URL names any
// existing database on the server.
var getTestDatabaseURL = sync.OnceValues(func() (*url.URL, error) {
	ctx := context.Background()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres"))
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, databaseURL.String())
	if err != nil {
		return nil, err
	}
	defer func() { _ = connection.Close(ctx) }()

	// Test packages run in parallel processes; the lock lasts until the connection closes.
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", testDatabaseName); err != nil {
		return nil, err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", testDatabaseName).Scan(&exists)
	if err == nil && !exists {
		_, err = connection.Exec(ctx, "CREATE DATABASE "+testDatabaseName)
	}
	databaseURL.Path = "/" + testDatabaseName
	return databaseURL, err
})

// CreateSchema creates an empty schema that lasts until the test ends, and returns its DATABASE_URL.
func CreateSchema(t testing.TB) string {
	t.Helper()
	databaseURL, err := getTestDatabaseURL()
	require.NoError(t, err, "start PostgreSQL or set TEST_DATABASE_URL")

	schemaName := "test_" + model.GenerateShortToken()
	ExecSQL(t, databaseURL.String(), "CREATE SCHEMA "+schemaName)
	t.Cleanup(func() { ExecSQL(t, databaseURL.String(), "DROP SCHEMA "+schemaName+" CASCADE") })

	schemaURL, query := *databaseURL, databaseURL.Query()
	query.Set("search_path", schemaName)
	schemaURL.RawQuery = query.Encode()
	return schemaURL.String()
}

// ExecSQL runs one statement on its own connection.
func ExecSQL(t testing.TB, databaseURL, statement string, args ...any) {
	t.Helper()
	ctx := context.Background() // t.Context ends before cleanup functions run.
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err)
	defer func() { assert.NoError(t, connection.Close(ctx)) }()
	_, err = connection.Exec(ctx, statement, args...)
	require.NoError(t, err)
}

// reserveRedisNamespace checks that Redis answers, and deletes the namespace's keys when the test ends.
func reserveRedisNamespace(t testing.TB, redisURL, namespace string) {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	ctx, client := context.Background(), redis.NewClient(options)
	require.NoError(t, client.Ping(ctx).Err(), "start Redis or set TEST_REDIS_URL")

	t.Cleanup(func() {
		keys := client.Scan(ctx, 0, "*"+namespace+"*", 1000).Iterator()
		for key := range keys.Vals(ctx) {
			assert.NoError(t, client.Del(ctx, key).Err())
		}
		assert.NoError(t, keys.Err())
		assert.NoError(t, client.SRem(ctx, "asynq:queues", namespace+":deliveries").Err())
		assert.NoError(t, client.Close())
	})
}
