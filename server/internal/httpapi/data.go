package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"tallyline/server/internal/account"
	"tallyline/server/internal/backup"
	"tallyline/server/internal/record"
	"tallyline/server/internal/validation"
)

// backupVersion is the SaveResponse schema, and part of every other response about the backup.
type backupVersion struct {
	SavedAt *record.Timestamp `json:"savedAt"`
	Cursor  string            `json:"cursor"`
}

type recordSetResponse struct {
	record.Set
	backupVersion
}

type summaryResponse struct {
	backupVersion
	MetricCount int64 `json:"metricCount"`
	EntryCount  int64 `json:"entryCount"`
}

func newBackupVersion(summary backup.Summary) backupVersion {
	return backupVersion{SavedAt: (*record.Timestamp)(summary.SavedAt), Cursor: summary.Cursor}
}

func newSummaryResponse(summary backup.Summary) summaryResponse {
	return summaryResponse{newBackupVersion(summary), summary.MetricCount, summary.EntryCount}
}

func (s *Server) saveData(c *fiber.Ctx, identity account.Identity) error {
	upload, err := readUpload(c)
	if err != nil {
		return err
	}
	// A body with a cursor holds only pending records. Saving it would remove all the others.
	if upload.Cursor != "" {
		return validation.NewUnknownFieldError("/cursor")
	}
	summary, err := s.Backups.SaveRecords(c.UserContext(), identity.UserID, upload.Records)
	if err != nil {
		return err
	}
	return c.JSON(newBackupVersion(summary))
}

func (s *Server) restoreData(c *fiber.Ctx, identity account.Identity) error {
	records, summary, err := s.Backups.RestoreRecords(c.UserContext(), identity.UserID)
	if err != nil {
		return err
	}
	return c.JSON(recordSetResponse{records, newBackupVersion(summary)})
}

func (s *Server) syncData(c *fiber.Ctx, identity account.Identity) error {
	upload, err := readUpload(c)
	if err != nil {
		return err
	}
	records, summary, err := s.Backups.SyncRecords(c.UserContext(), identity.UserID, upload)
	if err != nil {
		return err
	}
	return c.JSON(recordSetResponse{records, newBackupVersion(summary)})
}

func (s *Server) getSummary(c *fiber.Ctx, identity account.Identity) error {
	summary, err := s.Backups.GetSummary(c.UserContext(), identity.UserID)
	if err != nil {
		return err
	}
	return c.JSON(newSummaryResponse(summary))
}

func (s *Server) deleteData(c *fiber.Ctx, identity account.Identity) error {
	if err := s.Backups.DeleteData(c.UserContext(), identity.UserID); err != nil {
		return err
	}
	s.removeOrphanedFiles(c.UserContext(), identity.UserID)
	return c.SendStatus(fiber.StatusNoContent)
}

func readUpload(c *fiber.Ctx) (record.Upload, error) {
	body, err := openBody(c, fiber.MIMEApplicationJSON, maxRecordSetBytes)
	if err != nil {
		return record.Upload{}, err
	}
	return record.DecodeUpload(body)
}
