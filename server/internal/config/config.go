// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes         = 32
	minSecretDistinctBytes = 8
)

// Database holds the one setting that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of `sitehour serve`.
type Server struct {
	Database
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	SMTPURL        string   `env:"SMTP_URL,notEmpty"`
	MailFrom       string   `env:"MAIL_FROM,notEmpty"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	FileDirectory  string   `env:"FILE_DIRECTORY,notEmpty"`
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	TLSCertFile    string   `env:"TLS_CERT_FILE"`
	TLSKeyFile     string   `env:"TLS_KEY_FILE"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	PushRelayURL   string   `env:"PUSH_RELAY_URL"`
}

// LoadDatabase reads the database setting from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// LoadServer reads and checks the settings in environment. Its error names every faulty variable,
// and never quotes one that can hold a password.
func LoadServer(environment map[string]string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return settings, err
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	for index, proxy := range settings.TrustedProxies {
		settings.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return settings, errors.Join(
		checkSecret(settings.JWTSecret),
		checkURL("REDIS_URL", settings.RedisURL, "redis", "rediss"),
		checkURL("SMTP_URL", settings.SMTPURL, "smtp", "smtps"),
		checkMailFrom(settings.MailFrom),
		checkPublicURL(settings.PublicURL),
		checkPushRelayURL(settings.PushRelayURL),
		checkTrustedProxies(settings.TrustedProxies),
		checkTransport(settings),
	)
}

// IsLoopback reports whether host names this computer alone.
func IsLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

func checkSecret(secret string) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	if len(secret) < minSecretBytes || len(distinctBytes) < minSecretDistinctBytes {
		return fmt.Errorf("JWT_SECRET must be at least %d random bytes: use `openssl rand -hex 32`", minSecretBytes)
	}
	return nil
}

func checkURL(variable, value string, schemes ...string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Hostname() == "" || !slices.Contains(schemes, parsed.Scheme) {
		return fmt.Errorf("%s must be a URL with a host and the scheme %s", variable, strings.Join(schemes, " or "))
	}
	return nil
}

func checkMailFrom(mailFrom string) error {
	if _, err := netmail.ParseAddress(mailFrom); err != nil {
		return fmt.Errorf("MAIL_FROM %q is not an e-mail address", mailFrom)
	}
	return nil
}

func checkPublicURL(publicURL string) error {
	if parsed, err := url.Parse(publicURL); err == nil && IsLoopback(parsed.Hostname()) {
		return checkURL("PUBLIC_URL", publicURL, "https", "http")
	}
	return checkURL("PUBLIC_URL", publicURL, "https")
}

func checkPushRelayURL(relayURL string) error {
	if relayURL == "" {
		return nil
	}
	return checkURL("PUSH_RELAY_URL", relayURL, "https", "http")
}

func checkTrustedProxies(proxies []string) error {
	for _, proxy := range proxies {
		_, addressErr := netip.ParseAddr(proxy)
		prefix, prefixErr := netip.ParsePrefix(proxy)
		if addressErr != nil && (prefixErr != nil || prefix.Bits() == 0) {
			return fmt.Errorf("TRUSTED_PROXIES item %q must be a proxy's IP address or a CIDR range narrower than /0", proxy)
		}
	}
	return nil
}

func checkTransport(settings Server) error {
	host, _, err := net.SplitHostPort(settings.ListenAddress)
	switch {
	case err != nil:
		return fmt.Errorf("LISTEN_ADDRESS %q is not HOST:PORT", settings.ListenAddress)
	case (settings.TLSCertFile == "") != (settings.TLSKeyFile == ""):
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	case !IsLoopback(host) && settings.TLSCertFile == "" && len(settings.TrustedProxies) == 0:
		return fmt.Errorf("LISTEN_ADDRESS %q is not loopback: set TLS_CERT_FILE and TLS_KEY_FILE, or name the TLS proxy in TRUSTED_PROXIES", settings.ListenAddress)
	default:
		return nil
	}
}
