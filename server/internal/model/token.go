package model

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base32"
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

// DeriveShortToken returns a short token that depends only on secret and subject.
func DeriveShortToken(secret, subject string) string {
	digest := hmac.New(sha256.New, []byte(secret))
	digest.Write([]byte(subject))
	return strings.ToLower(base32.StdEncoding.EncodeToString(digest.Sum(nil)))[:shortTokenLength]
}

// GenerateNumericCode returns six random digits.
func GenerateNumericCode() string {
	number, _ := rand.Int(rand.Reader, big.NewInt(1_000_000)) // rand.Reader never fails.
	return fmt.Sprintf("%06d", number)
}
