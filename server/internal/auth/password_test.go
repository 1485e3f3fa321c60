package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/model"
)

var hasher = auth.NewPasswordHasher(bcrypt.MinCost)

func TestHashPasswordRefusesShortCommonAndLongPasswords(t *testing.T) {
	t.Parallel()
	for expectedCode, passwords := range map[string][]string{
		"weak_password": {"", "abc", "x7#Lq9z", "password", "12345678", "Password1!", "P@ssw0rd", "qwertyuiop", "Welcome123", "aaaaaaaaaa", "victoria"},
		"too_long":      {strings.Repeat("Tr4ck-é", 10)},
	} {
		for _, password := range passwords {
			_, err := hasher.HashPassword(password)

			var validationError *model.Error
			require.ErrorAs(t, err, &validationError, password)
			assert.Equal(t, map[string]string{"password": expectedCode}, validationError.Fields, password)
		}
	}
}

func TestHashPasswordAcceptsWhatTheAppMeterRatesFair(t *testing.T) {
	t.Parallel()
	for _, password := range []string{"Tr4ck-Leads!", "mariarodriguez", "Rodriguez123", "Something1!", "пароль-дома", " open house keys "} {
		hash, err := hasher.HashPassword(password)

		require.NoError(t, err, password)
		assert.True(t, hasher.MatchPassword(hash, password), password)
	}
}

func TestMatchPasswordRefusesBytesBeyondTheBcryptLimit(t *testing.T) {
	t.Parallel()
	password := (model.GenerateToken() + model.GenerateToken() + model.GenerateToken())[:72]
	hash, err := hasher.HashPassword(password)
	require.NoError(t, err)

	assert.False(t, hasher.MatchPassword(hash, password+"x"))
}
