package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"tallyline/server/internal/database"
)

const rewrapBatchSize = 500

// RewrapUserKeys wraps every user key with the active master key. User keys, and so all ciphertexts,
// stay the same. It fails if a user key is wrapped by a master key that is not in the keyring.
func (s *Service) RewrapUserKeys(ctx context.Context) error {
	var users []database.User
	result := s.db.WithContext(ctx).
		Where("master_key_id <> ?", s.keyring.ActiveKeyID()).
		FindInBatches(&users, rewrapBatchSize, func(*gorm.DB, int) error { return s.rewrapBatch(ctx, users) })
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected > 0 {
		s.logger.Info("user keys rewrapped", "user_count", result.RowsAffected, "master_key_id", s.keyring.ActiveKeyID())
	}
	return nil
}

func (s *Service) rewrapBatch(ctx context.Context, users []database.User) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, user := range users {
			storedKey, err := s.keyring.RewrapUserKey(user.ID, user.Key)
			if err != nil {
				return err
			}
			if err := tx.Model(&user).Updates(database.User{Key: storedKey}).Error; err != nil {
				return fmt.Errorf("store key of user id=%s: %w", user.ID, err)
			}
		}
		return nil
	})
}
