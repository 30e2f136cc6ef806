package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/live"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

var (
	errInvalidCredentials  = problem.Unauthenticated("invalid_credentials", "email and password match no account")
	errAccountInactive     = problem.Unauthenticated("account_inactive", "the account's employee is deactivated")
	errInvalidRefreshToken = problem.Unauthenticated("invalid_refresh_token", "refreshToken is invalid, expired or replaced")
)

// SignIn starts a session for the right password.
func (h *Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	if err := checkPasswordLength("password", request.Body.Password); err != nil {
		return nil, err
	}
	account, err := h.verifyPassword(ctx, mail.NormalizeAddress(request.Body.Email), request.Body.Password, errInvalidCredentials)
	if err != nil {
		return nil, err
	}

	var tokens api.Tokens
	err = h.Transact(ctx, func(tx *gorm.DB) error {
		// The lock orders this sign-in against a reset, which must end every session of the old password.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Where("id = ? AND password_hash = ?", account.ID, account.PasswordHash).Take(&model.Account{}).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errInvalidCredentials
		}
		if err != nil {
			return err
		}
		tokens, err = h.startSession(tx, account.ID)
		return err
	})
	return api.SignIn200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

// verifyPassword returns the account of email, or counts a failure and returns refusal. The
// throttle is read inside the hashing slot, so that parallel guesses cannot all pass it at once.
func (h *Handler) verifyPassword(ctx context.Context, email, password string, refusal error) (model.Account, error) {
	var account model.Account
	limiter := h.newThrottle(ctx, scopePassword, email)
	err := withHashingSlot(ctx, func() error {
		if err := limiter.check(); err != nil {
			return err
		}
		if err := h.DB.WithContext(ctx).Where("email = ?", email).Find(&account).Error; err != nil {
			return err
		}
		if !matchesPassword(account.PasswordHash, password, h.BcryptCost) {
			return limiter.refuse(refusal)
		}
		return nil
	})
	if err != nil {
		return account, err
	}
	return account, limiter.clear()
}

func (h *Handler) startSession(tx *gorm.DB, accountID uuid.UUID) (api.Tokens, error) {
	session := model.Session{ID: uuid.New(), AccountID: accountID, ExpiresAt: h.Now().Add(refreshTokenLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return api.Tokens{}, err
	}
	_, err := LoadCaller(tx, session.ID)
	if errors.Is(err, ErrSessionEnded) {
		return api.Tokens{}, errAccountInactive
	}
	if err != nil {
		return api.Tokens{}, err
	}
	return IssueTokens(h.Dependencies, session.ID, 1)
}

// RefreshSession rotates the tokens. A token can be exchanged again until its successor has been
// used, because the reply may have been lost. A later reuse means a copy exists, and ends the session.
func (h *Handler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	claims, err := parseToken(h.Dependencies, request.Body.RefreshToken, refreshAudience)
	if err != nil {
		return nil, errInvalidRefreshToken
	}
	result := h.DB.WithContext(ctx).Model(&model.Session{}).
		Where("id = ? AND used_generation <= ?", claims.SessionID, claims.Generation).
		Where("NOT EXISTS (SELECT FROM employees WHERE account_id = sessions.account_id AND NOT active)").
		Updates(map[string]any{"used_generation": claims.Generation, "expires_at": h.Now().Add(refreshTokenLifetime)})
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		if err := h.endSession(ctx, claims.SessionID); err != nil {
			return nil, err
		}
		return nil, errInvalidRefreshToken
	}
	tokens, err := IssueTokens(h.Dependencies, claims.SessionID, claims.Generation+1)
	return api.RefreshSession200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

// SignOut ends the caller's session.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.endSession(ctx, access.GetCaller(ctx).SessionID)
}

func (h *Handler) endSession(ctx context.Context, sessionID uuid.UUID) error {
	return h.Transact(ctx, func(tx *gorm.DB) error {
		return endSessions(tx, "id = ?", sessionID)
	})
}

// endSessions deletes the matching sessions. It announces the topic "me" to their employees,
// on which the live sockets check their sessions again.
func endSessions(tx *gorm.DB, condition string, args ...any) error {
	var employees []model.Employee
	err := tx.Raw(`
		WITH ended AS (DELETE FROM sessions WHERE `+condition+` RETURNING account_id)
		SELECT id, firm_id FROM employees WHERE account_id IN (SELECT account_id FROM ended)`, args...).Scan(&employees).Error
	for _, employee := range employees {
		live.Announce(tx, live.Change{FirmID: employee.FirmID, Topics: []string{"me"}, EmployeeIDs: []uuid.UUID{employee.ID}})
	}
	return err
}
