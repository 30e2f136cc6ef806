package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"sitehour/server/internal/problem"
)

// MapNotFound turns GORM's missing-row error into a 404 and returns any other error unchanged.
func MapNotFound(err error, resource string, id any) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return problem.NotFound(resource, id)
	}
	return err
}

// MapConstraint returns the replacement for the constraint that err violates, else err.
func MapConstraint(err error, replacementsByConstraint map[string]error) error {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		if replacement, ok := replacementsByConstraint[pgError.ConstraintName]; ok {
			return replacement
		}
	}
	return err
}

// IsForeignKeyViolation reports whether err comes from a missing or still referenced row.
func IsForeignKeyViolation(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == "23503"
}

// IsUnavailable reports whether err means that PostgreSQL cannot serve the request now, so that
// the same request may succeed later.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// Connection exception, transaction rollback, insufficient resources, operator intervention.
		for _, class := range []string{"08", "40", "53", "57"} {
			if strings.HasPrefix(pgError.Code, class) {
				return true
			}
		}
		return false
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrTxDone) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded)
}
