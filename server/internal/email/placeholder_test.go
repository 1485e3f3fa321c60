package email_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/email"
)

func TestExpandPlaceholdersPassesTheSharedCases(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../testdata/email-placeholders.json")
	require.NoError(t, err)
	var testCases []struct {
		Template string
		Values   email.PlaceholderValues
		Expected string
	}
	require.NoError(t, json.Unmarshal(content, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		assert.Equal(t, testCase.Expected, email.ExpandPlaceholders(testCase.Template, testCase.Values))
	}
}
