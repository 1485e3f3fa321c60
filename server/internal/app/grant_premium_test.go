package app_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/app"
	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestGrantPremiumCommandIncludesTheWholeLastDay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateAgent(t)

	err := app.RunCommand(t.Context(), []string{"grant-premium", "--email", strings.ToUpper(agent.Email), "--until", "2027-03-31"}, server.Environment, server.Options)

	require.NoError(t, err)
	result := agent.Sync(t, "").Agent
	assert.Equal(t, model.PlanPremium, result.Plan)
	assert.Equal(t, new(time.Date(2027, time.April, 1, 0, 0, 0, 0, time.UTC)), result.PremiumExpiresAt)
}

func TestRunCommandNamesTheInvalidArgument(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for commandLine, expectedMessage := range map[string]string{
		"":      "usage:",
		"start": "usage:",
		"grant-premium --email nobody@example.com --until 2027-03-31": `--email "nobody@example.com" has no account`,
		"grant-premium --email nobody@example.com --until 31.03.2027": "--until must be a date",
	} {
		assert.ErrorContains(t, app.RunCommand(t.Context(), strings.Fields(commandLine), server.Environment, server.Options), expectedMessage)
	}
}
