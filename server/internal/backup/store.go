package backup

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"tallyline/server/internal/database"
	"tallyline/server/internal/encryption"
	"tallyline/server/internal/record"
)

var (
	allTables   = []string{database.MetricsTable, database.EntriesTable, database.ChartConfigsTable}
	childTables = []string{database.EntriesTable, database.ChartConfigsTable}
)

// recordMap holds records by id.
type recordMap map[uuid.UUID]record.Record

// store reads and writes the records of one user within one transaction.
//
// Each row is a tombstone, hidden (live, with a parent metric that is a tombstone) or visible.
type store struct {
	tx    database.UserTx
	key   encryption.UserKey
	state database.Backup
}

func openStore(tx database.UserTx, keyring *encryption.Keyring) (*store, error) {
	key, err := keyring.UnwrapUserKey(tx.User.ID, tx.User.Key)
	if err != nil {
		return nil, err
	}
	state, err := loadState(tx.DB, tx.User.ID)
	if err != nil {
		return nil, err
	}
	return &store{tx: tx, key: key, state: state}, nil
}

// queryAll selects the user's rows. Every other query of a record table starts from it.
func (s *store) queryAll(table string) *gorm.DB {
	return s.tx.Table(table).Where("user_id = ?", s.tx.User.ID)
}

func (s *store) queryLive(table string) *gorm.DB {
	return s.queryAll(table).Where("NOT deleted")
}

func (s *store) queryTombstones(table string) *gorm.DB {
	return s.queryAll(table).Where("deleted")
}

func (s *store) queryDeletedMetricIDs() *gorm.DB {
	return s.queryTombstones(database.MetricsTable).Select("id")
}

func (s *store) queryVisibleAndTombstones(table string) *gorm.DB {
	return s.queryAll(table).Where("deleted OR metric_id IS NULL OR metric_id NOT IN (?)", s.queryDeletedMetricIDs())
}

func (s *store) queryVisible(table string) *gorm.DB {
	return s.queryVisibleAndTombstones(table).Where("NOT deleted")
}

// loadSet returns the decrypted records that buildQuery selects from each table.
func (s *store) loadSet(buildQuery func(table string) *gorm.DB) (record.Set, error) {
	recordsByTable := map[string][]record.Record{}
	for _, table := range allTables {
		records, err := s.loadRecords(table, buildQuery(table))
		if err != nil {
			return record.Set{}, fmt.Errorf("load records from table=%s: %w", table, err)
		}
		recordsByTable[table] = records
	}
	return record.Set{
		Metrics:      recordsByTable[database.MetricsTable],
		Entries:      recordsByTable[database.EntriesTable],
		ChartConfigs: recordsByTable[database.ChartConfigsTable],
	}, nil
}

func (s *store) loadRecords(table string, query *gorm.DB) ([]record.Record, error) {
	rows, err := query.Select("id, metric_id, updated_at, deleted, ciphertext").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var records []record.Record
	for rows.Next() {
		var loaded record.Record
		var ciphertext []byte
		if err := rows.Scan(&loaded.ID, &loaded.MetricID, &loaded.UpdatedAt, &loaded.Deleted, &ciphertext); err != nil {
			return nil, err
		}
		if !loaded.Deleted {
			if loaded.Content, err = s.key.Decrypt(table, loaded.ID, ciphertext); err != nil {
				return nil, err
			}
		}
		records = append(records, loaded)
	}
	return records, rows.Err()
}

// loadMetadata returns the records that query selects, without their content.
func loadMetadata(query *gorm.DB) (recordMap, error) {
	var records []record.Record
	if err := query.Select("id, metric_id, updated_at, deleted").Find(&records).Error; err != nil {
		return nil, fmt.Errorf("load metadata from table=%s: %w", query.Statement.Table, err)
	}
	recordsByID := make(recordMap, len(records))
	for _, loaded := range records {
		recordsByID[loaded.ID] = loaded
	}
	return recordsByID, nil
}

// writeRecords encrypts and stores records. storedByID must contain each of them that already has a
// row; those rows are deleted first, because COPY cannot update.
func (s *store) writeRecords(table string, records []record.Record, storedByID recordMap, revision int64) error {
	if len(records) == 0 {
		return nil
	}
	var replacedIDs []uuid.UUID
	for _, written := range records {
		if _, isStored := storedByID[written.ID]; isStored {
			replacedIDs = append(replacedIDs, written.ID)
		}
	}
	if len(replacedIDs) > 0 {
		if err := deleteRows(s.queryAll(table).Where("id = ANY(?)", convertToArray(replacedIDs))); err != nil {
			return err
		}
	}

	columns := []string{"user_id", "id", "metric_id", "updated_at", "revision", "deleted", "ciphertext"}
	return s.tx.CopyRows(table, columns, pgx.CopyFromSlice(len(records), func(index int) ([]any, error) {
		written := records[index]
		var ciphertext []byte
		if !written.Deleted {
			ciphertext = s.key.Encrypt(table, written.ID, written.Content)
		}
		// pgx writes a pgtype.UUID directly, but formats and parses a uuid.UUID first.
		return []any{
			pgtype.UUID{Bytes: s.tx.User.ID, Valid: true},
			pgtype.UUID{Bytes: written.ID, Valid: true},
			pgtype.UUID{Bytes: written.MetricID.UUID, Valid: written.MetricID.Valid},
			written.UpdatedAt, revision, written.Deleted, ciphertext,
		}, nil
	}))
}

func deleteRows(query *gorm.DB) error {
	if err := query.Delete(&database.Record{}).Error; err != nil {
		return fmt.Errorf("delete from table=%s: %w", query.Statement.Table, err)
	}
	return nil
}

// convertToArray makes ids one query parameter. GORM expands a slice to one parameter per element, and
// PostgreSQL accepts only 65,535.
func convertToArray(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	elements := make([]pgtype.UUID, len(ids))
	for index, id := range ids {
		elements[index] = pgtype.UUID{Bytes: id, Valid: true}
	}
	dimension := pgtype.ArrayDimension{Length: int32(len(ids)), LowerBound: 1}
	return pgtype.Array[pgtype.UUID]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

func groupByTable(records record.Set) map[string][]record.Record {
	return map[string][]record.Record{
		database.MetricsTable:      records.Metrics,
		database.EntriesTable:      records.Entries,
		database.ChartConfigsTable: records.ChartConfigs,
	}
}
