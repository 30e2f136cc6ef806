package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

const (
	purposeInvite = "invite"
	purposeReset  = "reset"

	inviteLifetime = 7 * 24 * time.Hour
	resetLifetime  = 15 * time.Minute

	// codeAlphabet has 32 characters and no 0, 1, I or O, so a code of 12 carries 60 bits.
	codeAlphabet    = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	codeLength      = 12
	codeGroupLength = 4
)

var errInvalidCode = problem.Unprocessable("invalid_code", "code is wrong, used or expired").WithField("code")

// issueCode stores the hash of a new code in place of the account's previous one for purpose.
func issueCode(db *gorm.DB, account model.Account, purpose string, lifetime time.Duration) (string, error) {
	randomBytes := make([]byte, codeLength)
	_, _ = rand.Read(randomBytes) // crypto/rand.Read never returns an error.
	var code strings.Builder
	for index, randomByte := range randomBytes {
		if index > 0 && index%codeGroupLength == 0 {
			code.WriteByte('-')
		}
		code.WriteByte(codeAlphabet[int(randomByte)%len(codeAlphabet)])
	}

	err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.AccountCode{
		AccountID: account.ID,
		Purpose:   purpose,
		CodeHash:  hashCode(account.Email, code.String()),
		ExpiresAt: db.NowFunc().Add(lifetime),
	}).Error
	return code.String(), err
}

// hashCode includes email, so that a code mailed to an earlier address is of no use.
func hashCode(email, code string) []byte {
	normalized := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
	hash := sha256.Sum256([]byte(email + "\x00" + normalized))
	return hash[:]
}

func cancelCodes(tx *gorm.DB, accountID uuid.UUID, purposes ...string) error {
	return tx.Where("account_id = ? AND purpose IN ?", accountID, purposes).Delete(&model.AccountCode{}).Error
}

// redeemCode sets the password of the account that holds the code, ends its sessions and runs
// complete, all in one transaction.
func (h *Handler) redeemCode(ctx context.Context, purpose string, body *api.CodeRedemption, complete func(tx *gorm.DB, accountID uuid.UUID) error) error {
	if err := checkPasswordLength("password", body.Password); err != nil {
		return err
	}
	email := mail.NormalizeAddress(body.Email)
	limiter := h.newThrottle(ctx, scopeCode, email)

	err := withHashingSlot(ctx, func() error {
		if err := limiter.check(); err != nil {
			return err
		}
		passwordHash, err := HashPassword(body.Password, h.BcryptCost)
		if err != nil {
			return err
		}
		return h.Transact(ctx, func(tx *gorm.DB) error {
			accountID, err := consumeCode(tx, email, purpose, body.Code)
			if err != nil {
				return err
			}
			if err := replacePassword(tx, accountID, passwordHash, uuid.Nil); err != nil {
				return err
			}
			return complete(tx, accountID)
		})
	})
	if errors.Is(err, errInvalidCode) {
		return limiter.refuse(err)
	}
	if err != nil {
		return err
	}
	return errors.Join(limiter.clear(), h.newThrottle(ctx, scopePassword, email).clear())
}

func consumeCode(tx *gorm.DB, email, purpose, code string) (uuid.UUID, error) {
	var account model.Account
	if err := tx.Clauses(database.ForUpdate).Where("email = ?", email).Find(&account).Error; err != nil {
		return uuid.Nil, err
	}
	result := tx.Where("account_id = ? AND purpose = ? AND code_hash = ? AND expires_at > ?",
		account.ID, purpose, hashCode(email, code), tx.NowFunc()).Delete(&model.AccountCode{})
	if result.Error == nil && result.RowsAffected == 0 {
		return uuid.Nil, errInvalidCode
	}
	return account.ID, result.Error
}

// replacePassword also cancels the account's codes and ends its sessions, except keptSessionID.
func replacePassword(tx *gorm.DB, accountID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Model(&model.Account{}).Where("id = ?", accountID).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	if err := cancelCodes(tx, accountID, purposeInvite, purposeReset); err != nil {
		return err
	}
	return endSessions(tx, "account_id = ? AND id <> ?", accountID, keptSessionID)
}
