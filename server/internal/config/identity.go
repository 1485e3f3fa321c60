package config

import (
	"crypto/ecdsa"
	"errors"
	"slices"
	"strings"

	"github.com/golang-jwt/jwt/v5"
)

// Identity holds the credentials of the identity providers. A provider without them is disabled.
type Identity struct {
	GoogleClientID     string     `env:"GOOGLE_CLIENT_ID"`
	GoogleClientSecret string     `env:"GOOGLE_CLIENT_SECRET"`
	AppleClientID      string     `env:"APPLE_CLIENT_ID"`
	AppleTeamID        string     `env:"APPLE_TEAM_ID"`
	AppleKeyID         string     `env:"APPLE_KEY_ID"`
	ApplePrivateKey    SigningKey `env:"APPLE_PRIVATE_KEY"`
}

// SigningKey is an ECDSA private key. Key is nil when the variable is not set.
type SigningKey struct{ Key *ecdsa.PrivateKey }

// UnmarshalText parses PEM text, whose line breaks may be written as \n.
func (k *SigningKey) UnmarshalText(text []byte) (err error) {
	k.Key, err = jwt.ParseECPrivateKeyFromPEM([]byte(strings.ReplaceAll(string(text), `\n`, "\n")))
	return err
}

func (i Identity) checkIdentity() error {
	return errors.Join(
		checkSetTogether("GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET", i.GoogleClientID != "", i.GoogleClientSecret != ""),
		checkSetTogether("APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY",
			i.AppleClientID != "", i.AppleTeamID != "", i.AppleKeyID != "", i.ApplePrivateKey.Key != nil),
	)
}

func checkSetTogether(names string, areSet ...bool) error {
	if slices.Contains(areSet, true) && slices.Contains(areSet, false) {
		return errors.New(names + " must be set together")
	}
	return nil
}
