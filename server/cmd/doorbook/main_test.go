package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProductionBinaryImportsNoDevelopmentPackage(t *testing.T) {
	t.Parallel()
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(dependencies), "doorbook/server/internal/app")
	assert.NotContains(t, string(dependencies), "doorbook/server/dev")
	assert.NotContains(t, string(dependencies), "doorbook/server/internal/testserver")
}
