package auth

import (
	"slices"
	"sync"
	"unicode/utf8"

	"github.com/trustelem/zxcvbn/match"
	"github.com/trustelem/zxcvbn/matching"
	"github.com/trustelem/zxcvbn/scoring"
	"golang.org/x/crypto/bcrypt"

	"doorbook/server/internal/model"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72
	// minGuessCount is a tenth of what the app's meter requires for "fair", so that the meter decides borderline cases.
	minGuessCount = 1e5
)

// PasswordHasher hashes and compares passwords with bcrypt.
type PasswordHasher struct {
	cost         int
	getDummyHash func() ([]byte, error)
}

// NewPasswordHasher returns a hasher with the given bcrypt cost.
func NewPasswordHasher(cost int) *PasswordHasher {
	return &PasswordHasher{cost: cost, getDummyHash: sync.OnceValues(func() ([]byte, error) {
		return bcrypt.GenerateFromPassword([]byte(model.GenerateToken()), cost)
	})}
}

// HashPassword returns a validation error when password breaks the password rules.
func (h *PasswordHasher) HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", model.NewFieldError("password", "weak_password", "password must have at least %d characters", minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		return "", model.NewFieldError("password", "too_long", "password must have at most %d bytes", maxPasswordBytes)
	}
	if estimateGuesses(password) < minGuessCount {
		return "", model.NewFieldError("password", "weak_password", "password must not be a common password or pattern")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	return string(hash), err
}

// MatchPassword takes as long for an empty hash as for a real one, so timing reveals no account.
func (h *PasswordHasher) MatchPassword(hash, password string) bool {
	comparedHash := []byte(hash)
	if hash == "" {
		comparedHash, _ = h.getDummyHash() // On failure the comparison below fails too.
	}
	return bcrypt.CompareHashAndPassword(comparedHash, []byte(password)) == nil && len(password) <= maxPasswordBytes
}

// estimateGuesses is zxcvbn, except that a name or an ordinary word counts only as the whole password.
// The app's meter has no lists of those, so counting them in parts would refuse passwords that it accepts.
func estimateGuesses(password string) float64 {
	matches := slices.DeleteFunc(matching.Omnimatch(password, nil), func(candidate *match.Match) bool {
		return candidate.Pattern == "dictionary" && candidate.DictionaryName != "passwords" && candidate.Token != password
	})
	return scoring.MostGuessableMatchSequence(password, matches, false).Guesses
}
