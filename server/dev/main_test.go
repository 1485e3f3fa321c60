package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDevelopmentRedirectURIIsExpoGoOrAPreviewOrigin(t *testing.T) {
	t.Parallel()
	for redirectURI, isExpected := range map[string]bool{
		"exp://192.168.1.20:8081/--/auth":         true,
		"http://localhost:8081/auth":              true,
		"http://localhost:8081/auth?code=1":       false,
		"http://localhost:9000/auth":              false,
		"http://localhost:8081@elsewhere.example": false,
	} {
		assert.Equal(t, isExpected, isDevelopmentRedirectURI(redirectURI, []string{"http://localhost:8081"}), redirectURI)
	}
}
