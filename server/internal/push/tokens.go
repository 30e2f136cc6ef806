package push

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
)

type tokenStore struct {
	db *gorm.DB
}

func (s tokenStore) Register(ctx context.Context, token model.PushToken) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock orders this against the session's other registrations and its end.
		err := tx.Clauses(database.ForUpdate).Where("id = ?", token.SessionID).Take(&model.Session{}).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := tx.Where("session_id = ? AND token <> ?", token.SessionID, token.Token).Delete(&model.PushToken{}).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "token"}},
			DoUpdates: clause.AssignmentColumns([]string{"session_id", "platform", "app_id"}),
		}).Create(&token).Error
	})
}

func (s tokenStore) findTokens(ctx context.Context, employeeID uuid.UUID) ([]model.PushToken, error) {
	var tokens []model.PushToken
	err := s.db.WithContext(ctx).Where(`session_id IN (
		SELECT sessions.id FROM sessions JOIN employees USING (account_id)
		WHERE employees.id = ? AND active AND expires_at > ?)`, employeeID, s.db.NowFunc()).Order("token").Find(&tokens).Error
	return tokens, err
}

func (s tokenStore) deleteToken(ctx context.Context, token string) error {
	return s.db.WithContext(ctx).Where("token = ?", token).Delete(&model.PushToken{}).Error
}
