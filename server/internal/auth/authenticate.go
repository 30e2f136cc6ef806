package auth

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/platform"
	"sitehour/server/internal/problem"
)

// ErrSessionEnded reports that a session no longer exists or that its employee is inactive.
var ErrSessionEnded = problem.Unauthenticated("unauthenticated", "the session has ended")

const callerQuery = `
	SELECT account.id, account.language, employee.id,
		coalesce('manager' = ANY (employee.roles), false), coalesce('hr' = ANY (employee.roles), false),
		EXISTS (SELECT FROM employees WHERE approver_id = employee.id),
		firm.id, coalesce(firm.time_zone, 'UTC'), coalesce(firm.currency, '')
	FROM sessions session
	JOIN accounts account ON account.id = session.account_id
	LEFT JOIN employees employee ON employee.account_id = account.id
	LEFT JOIN firms firm ON firm.id = employee.firm_id
	WHERE session.id = ? AND employee.active IS NOT false`

// Authenticate returns the caller whom accessToken identifies, or a 401.
func Authenticate(ctx context.Context, dependencies *platform.Dependencies, accessToken string) (*access.Caller, error) {
	claims, err := parseToken(dependencies, accessToken, accessAudience)
	if err != nil {
		return nil, problem.Unauthenticated("unauthenticated", "the access token is invalid or expired")
	}
	return LoadCaller(dependencies.DB.WithContext(ctx), claims.SessionID)
}

// LoadCaller reads the session's account, current roles and firm with one query.
func LoadCaller(db *gorm.DB, sessionID uuid.UUID) (*access.Caller, error) {
	caller := &access.Caller{SessionID: sessionID}
	var zoneName string
	err := db.Raw(callerQuery, sessionID).Row().Scan(&caller.AccountID, &caller.Language, &caller.EmployeeID,
		&caller.IsManager, &caller.IsHR, &caller.IsApprover, &caller.FirmID, &zoneName, &caller.FirmCurrency)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, ErrSessionEnded
	}
	if err != nil {
		return nil, err
	}
	caller.FirmZone, err = calendar.LoadZone(zoneName)
	return caller, err
}
