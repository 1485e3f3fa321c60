package testserver

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// LoadCases decodes a file of server/testdata, which the app's tests read too.
func LoadCases[T any](t testing.TB, fileName string) []T {
	t.Helper()
	content, err := os.ReadFile(GetServerPath("testdata/" + fileName))
	require.NoError(t, err)
	var cases []T
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)
	return cases
}
