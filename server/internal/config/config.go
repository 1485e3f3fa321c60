// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"
)

const minJWTSecretLength = 32

// Database holds the settings that every command needs.
type Database struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
}

// Config holds the settings of `doorbook serve`.
type Config struct {
	Database
	Mail
	Identity
	RedisURL       string         `env:"REDIS_URL,notEmpty"`
	RedisNamespace string         `env:"REDIS_NAMESPACE" envDefault:"doorbook"`
	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL      string         `env:"PUBLIC_URL,notEmpty"`
	JWTSecret      string         `env:"JWT_SECRET,notEmpty"`
	MediaDirectory string         `env:"MEDIA_DIRECTORY,notEmpty"`
	TrustedProxies []TrustedProxy `env:"TRUSTED_PROXIES"`
	SupportEmail   string         `env:"SUPPORT_EMAIL"`
}

// TrustedProxy is a CIDR range, or one address.
type TrustedProxy struct{ netip.Prefix }

// UnmarshalText parses one entry of TRUSTED_PROXIES.
func (p *TrustedProxy) UnmarshalText(text []byte) error {
	entry := strings.TrimSpace(string(text))
	if address, err := netip.ParseAddr(entry); err == nil {
		p.Prefix = netip.PrefixFrom(address, address.BitLen())
		return nil
	}
	if err := p.Prefix.UnmarshalText([]byte(entry)); err != nil {
		return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", entry)
	}
	return nil
}

// LoadDatabase reads the database settings from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return parseEnvironment[Database](environment)
}

// Load reads and checks all settings. Each error names its variable.
func Load(environment map[string]string) (Config, error) {
	config, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, errors.Join(
		checkURL("PUBLIC_URL", config.PublicURL, "http", "https"),
		checkURL("REDIS_URL", config.RedisURL, "redis", "rediss"),
		checkAddress("SUPPORT_EMAIL", config.SupportEmail),
		checkSecret(config.JWTSecret),
		checkPoolSize(config.DatabasePoolSize),
		checkListenAddress(config.ListenAddress),
		config.checkMail(),
		config.checkIdentity(),
	)
}

func checkSecret(secret string) error {
	if len(secret) < minJWTSecretLength {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretLength, len(secret))
	}
	return nil
}

// checkPoolSize refuses 0, which database/sql reads as unlimited.
func checkPoolSize(poolSize int) error {
	if poolSize < 1 {
		return fmt.Errorf("DATABASE_POOL_SIZE must be at least 1, got %d", poolSize)
	}
	return nil
}

func checkListenAddress(address string) error {
	if _, _, err := net.SplitHostPort(address); err != nil {
		return fmt.Errorf("LISTEN_ADDRESS must be HOST:PORT, got %q", address)
	}
	return nil
}

// checkURL keeps value out of its message, because a URL can hold a password.
func checkURL(name, value string, schemes ...string) error {
	parsedURL, err := url.Parse(value)
	if err != nil || parsedURL.Host == "" || !slices.Contains(schemes, parsedURL.Scheme) {
		return fmt.Errorf("%s must be a URL with the scheme %s", name, strings.Join(schemes, " or "))
	}
	return nil
}

// checkAddress accepts an empty value.
func checkAddress(name, value string) error {
	if value == "" {
		return nil
	}
	if address, err := mail.ParseAddress(value); err != nil || address.Address != value {
		return fmt.Errorf("%s must be a bare email address, got %q", name, value)
	}
	return nil
}
