package config

import "errors"

// Identity holds the credentials of the identity providers. A provider without them is disabled.
type Identity struct {
	GoogleClientID     string `env:"GOOGLE_CLIENT_ID"`
	GoogleClientSecret string `env:"GOOGLE_CLIENT_SECRET"`
}

func (i Identity) checkIdentity() error {
	if (i.GoogleClientID == "") != (i.GoogleClientSecret == "") {
		return errors.New("GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET must be set together")
	}
	return nil
}
