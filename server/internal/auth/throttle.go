package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"net/http"
	"time"

	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

const (
	throttleWindow        = 15 * time.Minute
	maxAttemptsPerAccount = 10
	maxAttemptsPerClient  = 100
)

// Each scope has its own count per account, so that wrong passwords do not block a reset.
const (
	scopePassword     = "password"
	scopeCode         = "code"
	scopeResetRequest = "reset-request"
)

var errTooManyAttempts = problem.New(http.StatusTooManyRequests, "too_many_attempts",
	"too many failed attempts; retry within %s", throttleWindow)

// throttle counts the attempts at one e-mail address, whether or not it has an account, and those
// from one client address. A nil clientKey counts per account alone.
type throttle struct {
	db         *gorm.DB
	accountKey []byte
	clientKey  []byte
}

func (h *Handler) newThrottle(ctx context.Context, scope, email string) throttle {
	limiter := throttle{db: h.DB.WithContext(ctx), accountKey: h.hashKey(scope + ":" + email)}
	if address := access.GetClientAddress(ctx); address != "" && scope != scopeResetRequest {
		limiter.clientKey = h.hashKey("client:" + address)
	}
	return limiter
}

func (h *Handler) hashKey(key string) []byte {
	mac := hmac.New(sha256.New, h.JWTSecret)
	mac.Write([]byte("throttle:" + key))
	return mac.Sum(nil)
}

func (t throttle) check() error {
	var isThrottled bool
	err := t.db.Raw(`
		SELECT count(*) FILTER (WHERE account_key = @account) >= @accountLimit
			OR count(*) FILTER (WHERE client_key = @client) >= @clientLimit
		FROM throttled_attempts WHERE (account_key = @account OR client_key = @client) AND created_at > @since`,
		map[string]any{
			"account": t.accountKey, "accountLimit": maxAttemptsPerAccount,
			"client": t.clientKey, "clientLimit": maxAttemptsPerClient,
			"since": t.db.NowFunc().Add(-throttleWindow),
		}).Scan(&isThrottled).Error
	if err == nil && isThrottled {
		return errTooManyAttempts
	}
	return err
}

func (t throttle) countAttempt() error {
	return t.db.Create(&model.ThrottledAttempt{ID: model.NewID(), AccountKey: t.accountKey, ClientKey: t.clientKey}).Error
}

// refuse counts a failure and returns refusal.
func (t throttle) refuse(refusal error) error {
	if err := t.countAttempt(); err != nil {
		return err
	}
	return refusal
}

// clear forgets the account's failures after a success, so that the typing errors of a whole site
// do not add up against its router.
func (t throttle) clear() error {
	return t.db.Where("account_key = ?", t.accountKey).Delete(&model.ThrottledAttempt{}).Error
}
