package database

import (
	"time"

	"github.com/google/uuid"

	"tallyline/server/internal/encryption"
)

// User is an account. Deleting it deletes every other row of the user.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	Key          encryption.StoredKey `gorm:"embedded"`
	CreatedAt    time.Time
}

// Token is the server-side record of a JWT. Deleting it revokes the JWT.
type Token struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// ResetCode is a user's pending password reset.
type ResetCode struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	IssuedAt     time.Time
}

// Backup is the sync state of a user's records. It exists from registration on.
type Backup struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	// Generation is replaced when rows are removed without tombstones, which expires all cursors.
	Generation uuid.UUID
	// Revision increases with each sync that writes records.
	Revision    int64
	SavedAt     *time.Time
	MetricCount int64
	EntryCount  int64
}

// The tables that hold Record rows.
const (
	MetricsTable      = "metrics"
	EntriesTable      = "entries"
	ChartConfigsTable = "chart_configs"
)

// Record is a stored Metric, Entry or ChartConfig: its sync metadata and its encrypted JSON.
type Record struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	ID         uuid.UUID `gorm:"primaryKey"`
	MetricID   uuid.NullUUID
	UpdatedAt  time.Time `gorm:"autoUpdateTime:false"`
	StoredAt   time.Time
	Revision   int64
	Deleted    bool
	Ciphertext []byte
}

// Workbook describes an encrypted file in the workbook directory.
type Workbook struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	ID             uuid.UUID `gorm:"primaryKey"`
	NameCiphertext []byte
	SizeBytes      int
	CreatedAt      time.Time
}
