package servertest

import (
	"os"
	"testing"

	"github.com/alicebob/miniredis/v2"
)

// NewRedisURL returns REDIS_URL or, when that is unset, the URL of the test's own miniredis.
// Tests share a real server, so they keep to keys and channels that hold their DatabaseURL.
func NewRedisURL(t testing.TB) string {
	t.Helper()
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		return redisURL
	}
	return "redis://" + miniredis.RunT(t).Addr()
}
