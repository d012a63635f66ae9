package httpapi

import (
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"tallyline/server/internal/account"
)

// emailAddress is trimmed and converted to lower case on decoding.
type emailAddress string

func (e *emailAddress) UnmarshalText(text []byte) error {
	*e = emailAddress(strings.ToLower(strings.TrimSpace(string(text))))
	return nil
}

type registerRequest struct {
	Email    emailAddress `json:"email"    validate:"required,max=254,email"`
	Password string       `json:"password" validate:"required,min=8"`
}

type loginRequest struct {
	Email    emailAddress `json:"email"    validate:"required,email"`
	Password string       `json:"password" validate:"required"`
}

type passwordResetRequest struct {
	Email emailAddress `json:"email" validate:"required,email"`
}

type passwordResetConfirmation struct {
	Email     emailAddress `json:"email"     validate:"required,email"`
	ResetCode string       `json:"resetCode" validate:"required"`
	Password  string       `json:"password"  validate:"required,min=8"`
}

type deleteAccountRequest struct {
	Password string `json:"password" validate:"required"`
}

type sessionResponse struct {
	Token  string    `json:"token"`
	UserID uuid.UUID `json:"userId"`
	Email  string    `json:"email"`
}

func (s *Server) registerUser(c *fiber.Ctx) error {
	request, err := readAuthBody[registerRequest](c)
	if err != nil {
		return err
	}
	session, err := s.Accounts.RegisterUser(c.UserContext(), string(request.Email), request.Password)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(sessionResponse(session))
}

func (s *Server) loginUser(c *fiber.Ctx) error {
	request, err := readAuthBody[loginRequest](c)
	if err != nil {
		return err
	}
	session, err := s.Accounts.LoginUser(c.UserContext(), string(request.Email), request.Password)
	if err != nil {
		return err
	}
	return c.JSON(sessionResponse(session))
}

func (s *Server) logoutUser(c *fiber.Ctx, identity account.Identity) error {
	if err := s.Accounts.RevokeToken(c.UserContext(), identity); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *Server) requestPasswordReset(c *fiber.Ctx) error {
	request, err := readAuthBody[passwordResetRequest](c)
	if err != nil {
		return err
	}
	if err := s.Accounts.RequestPasswordReset(c.UserContext(), string(request.Email)); err != nil {
		return err
	}
	return c.Status(fiber.StatusAccepted).Send(nil)
}

func (s *Server) confirmPasswordReset(c *fiber.Ctx) error {
	request, err := readAuthBody[passwordResetConfirmation](c)
	if err != nil {
		return err
	}
	err = s.Accounts.ConfirmPasswordReset(c.UserContext(), string(request.Email), request.ResetCode, request.Password)
	if err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *Server) deleteAccount(c *fiber.Ctx, identity account.Identity) error {
	request, err := readAuthBody[deleteAccountRequest](c)
	if err != nil {
		return err
	}
	if err := s.Accounts.DeleteUser(c.UserContext(), identity.UserID, request.Password); err != nil {
		return err
	}
	s.removeOrphanedFiles(c.UserContext(), identity.UserID)
	return c.SendStatus(fiber.StatusNoContent)
}
