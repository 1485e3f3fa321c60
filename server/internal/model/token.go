package model

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
)

// shortTokenLength gives 50 random bits in a link that a person can type from a sign.
const shortTokenLength = 10

// GenerateToken returns 130 random bits in lower-case base32.
func GenerateToken() string {
	return strings.ToLower(rand.Text())
}

// GenerateShortToken returns a token for a link that is printed in public.
func GenerateShortToken() string {
	return GenerateToken()[:shortTokenLength]
}

// GenerateNumericCode returns six random digits.
func GenerateNumericCode() string {
	number, _ := rand.Int(rand.Reader, big.NewInt(1_000_000)) // rand.Reader never fails.
	return fmt.Sprintf("%06d", number)
}
