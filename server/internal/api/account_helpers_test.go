package api_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/payload"
	"doorbook/server/internal/testserver"
)

const (
	replacementPassword = "Porch-l1ght-Keys"
	wrongPassword       = "not the password"
)

func requestLogin(t *testing.T, server *testserver.Server, email, password string, headers ...string) testserver.Response {
	t.Helper()
	return server.Request(t, http.MethodPost, "/auth/login", testserver.JSON{"email": email, "password": password}, headers...)
}

func requestRefresh(t *testing.T, server *testserver.Server, refreshToken string) testserver.Response {
	t.Helper()
	return server.Request(t, http.MethodPost, "/auth/refresh", testserver.JSON{"refreshToken": refreshToken})
}

func logInOnSecondDevice(t *testing.T, agent *testserver.Agent) *testserver.Agent {
	t.Helper()
	return agent.Server.AdoptSession(t, testserver.Decode[payload.Session](t, requestLogin(t, agent.Server, agent.Email, testserver.Password)))
}

// reauthenticateWith returns the header name and value that prove credentials.
func reauthenticateWith(t *testing.T, agent *testserver.Agent, credentials testserver.JSON) []string {
	t.Helper()
	result := testserver.Decode[payload.Reauthentication](t, agent.Request(t, http.MethodPost, "/auth/reauthenticate", credentials))
	return []string{"X-Reauthentication-Token", result.ReauthenticationToken}
}

func reauthenticateWithPassword(t *testing.T, agent *testserver.Agent) []string {
	t.Helper()
	return reauthenticateWith(t, agent, testserver.JSON{"password": testserver.Password})
}

// requireSessionRefused checks the agent's access token and refresh token.
func requireSessionRefused(t *testing.T, agent *testserver.Agent, expectedCode string) {
	t.Helper()
	testserver.RequireError(t, agent.Request(t, http.MethodGet, "/sync", nil), http.StatusUnauthorized, expectedCode)
	testserver.RequireError(t, requestRefresh(t, agent.Server, agent.RefreshToken), http.StatusUnauthorized, expectedCode)
}

// countRowsByTable counts the rows of every table in the server's schema.
func countRowsByTable(t *testing.T, server *testserver.Server) map[string]int {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), server.Environment["DATABASE_URL"])
	require.NoError(t, err)
	defer func() { assert.NoError(t, connection.Close(t.Context())) }()
	rows, err := connection.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()")
	require.NoError(t, err)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	rowCounts := map[string]int{}
	for _, tableName := range tableNames {
		var rowCount int
		require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM "+pgx.Identifier{tableName}.Sanitize()).Scan(&rowCount))
		rowCounts[tableName] = rowCount
	}
	return rowCounts
}
