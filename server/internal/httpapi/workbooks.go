package httpapi

import (
	"context"
	"mime"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"tallyline/server/internal/account"
	"tallyline/server/internal/record"
	"tallyline/server/internal/workbook"
)

const workbookMediaType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

type workbookResponse struct {
	ID        uuid.UUID        `json:"id"`
	Name      string           `json:"name"`
	SizeBytes int              `json:"sizeBytes"`
	CreatedAt record.Timestamp `json:"createdAt"`
}

func newWorkbookResponse(stored workbook.Workbook) workbookResponse {
	return workbookResponse{stored.ID, stored.Name, stored.SizeBytes, record.Timestamp(stored.CreatedAt)}
}

func (s *Server) uploadWorkbook(c *fiber.Ctx, identity account.Identity) error {
	name, content, err := readWorkbookForm(c)
	if err != nil {
		return err
	}
	stored, err := s.Workbooks.CreateWorkbook(c.UserContext(), identity.UserID, name, content)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(newWorkbookResponse(stored))
}

func (s *Server) listWorkbooks(c *fiber.Ctx, identity account.Identity) error {
	workbooks, err := s.Workbooks.ListWorkbooks(c.UserContext(), identity.UserID)
	if err != nil {
		return err
	}
	responses := make([]workbookResponse, len(workbooks))
	for index, stored := range workbooks {
		responses[index] = newWorkbookResponse(stored)
	}
	return c.JSON(fiber.Map{"workbooks": responses})
}

func (s *Server) downloadWorkbook(c *fiber.Ctx, identity account.Identity) error {
	workbookID, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return workbook.ErrNotFound
	}
	name, content, err := s.Workbooks.ReadWorkbook(c.UserContext(), identity.UserID, workbookID)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, workbookMediaType)
	c.Set(fiber.HeaderContentDisposition, mime.FormatMediaType("attachment", map[string]string{"filename": name}))
	return c.Send(content)
}

func (s *Server) deleteWorkbook(c *fiber.Ctx, identity account.Identity) error {
	workbookID, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return workbook.ErrNotFound
	}
	if err := s.Workbooks.DeleteWorkbook(c.UserContext(), identity.UserID, workbookID); err != nil {
		return err
	}
	s.removeOrphanedFiles(c.UserContext(), identity.UserID)
	return c.SendStatus(fiber.StatusNoContent)
}

// removeOrphanedFiles only logs a failure: the rows are already deleted, and a job retries.
func (s *Server) removeOrphanedFiles(ctx context.Context, userID uuid.UUID) {
	if err := s.Workbooks.RemoveOrphanedFiles(ctx, userID); err != nil {
		s.Logger.Error("workbook file removal failed", "user_id", userID, "error", err)
	}
}
