package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ErrUserNotFound means that the account has been deleted.
var ErrUserNotFound = errors.New("user not found")

// UserTx is a transaction that holds the row lock of User.
type UserTx struct {
	*gorm.DB
	User       User
	connection *sql.Conn
}

// WithUserLock runs operation in a transaction that is serialized with all others of userID, across
// instances. It commits if operation returns nil and rolls back otherwise.
func WithUserLock(ctx context.Context, db *gorm.DB, userID uuid.UUID, operation func(tx UserTx) error) error {
	return db.WithContext(ctx).Connection(func(session *gorm.DB) error {
		connection := session.Statement.ConnPool.(*sql.Conn)
		return session.Session(&gorm.Session{NewDB: true}).Transaction(func(tx *gorm.DB) error {
			var user User
			err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", userID).Error
			if errors.Is(err, gorm.ErrRecordNotFound) {
				return ErrUserNotFound
			}
			if err != nil {
				return fmt.Errorf("lock user id=%s: %w", userID, err)
			}
			return operation(UserTx{DB: tx, User: user, connection: connection})
		})
	})
}

// CopyRows inserts rows within the transaction by PostgreSQL's COPY, for which GORM has no API.
func (tx UserTx) CopyRows(table string, columns []string, rows pgx.CopyFromSource) error {
	return tx.connection.Raw(func(driverConnection any) error {
		connection := driverConnection.(*stdlib.Conn).Conn()
		if _, err := connection.CopyFrom(tx.Statement.Context, pgx.Identifier{table}, columns, rows); err != nil {
			return fmt.Errorf("copy rows into table=%s: %w", table, err)
		}
		return nil
	})
}
