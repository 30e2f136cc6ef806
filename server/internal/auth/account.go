package auth

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/database"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
)

// RevokeAccess ends the account's sessions and cancels its codes.
func RevokeAccess(tx *gorm.DB, accountID uuid.UUID) error {
	if err := cancelCodes(tx, accountID, purposeInvite, purposeReset); err != nil {
		return err
	}
	return endSessions(tx, "account_id = ?", accountID)
}

// ChangeAddress moves the account, and through a foreign key its employee, to newEmail. It removes
// the password, ends the sessions, invites the new address and informs the old one.
func ChangeAddress(tx *gorm.DB, accountID uuid.UUID, newEmail string) error {
	var account model.Account
	if err := tx.Clauses(database.ForUpdate).Where("id = ?", accountID).Take(&account).Error; err != nil {
		return err
	}
	err := tx.Model(&model.Account{}).Where("id = ?", accountID).
		Updates(map[string]any{"email": mail.NormalizeAddress(newEmail), "password_hash": nil}).Error
	if err != nil {
		return mapEmailTaken(err)
	}
	if err := RevokeAccess(tx, accountID); err != nil {
		return err
	}
	if err := addressChangedMail.Add(tx, addressChangedPayload{AccountID: accountID, OldEmail: account.Email}); err != nil {
		return err
	}
	return SendInvites(tx, accountID)
}

// DeleteAccount removes the account with its sessions, codes and undelivered mail. Its employee
// must no longer refer to it.
func DeleteAccount(tx *gorm.DB, accountID uuid.UUID) error {
	err := tx.Where("finished_at IS NULL AND payload ->> 'accountId' = ?", accountID.String()).Delete(&model.OutboxMessage{}).Error
	if err != nil {
		return err
	}
	return tx.Where("id = ?", accountID).Delete(&model.Account{}).Error
}
