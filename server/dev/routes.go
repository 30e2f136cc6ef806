package main

import (
	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"sitehour/server/internal/auth"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/problem"
)

// registerDevelopmentRoutes serves the mailbox and owner invites to this computer alone.
func registerDevelopmentRoutes(app *fiber.App, db *gorm.DB, mailbox *printingMailbox) {
	routes := app.Group("/dev", func(c fiber.Ctx) error {
		if !c.RequestCtx().RemoteIP().IsLoopback() {
			return fiber.ErrNotFound
		}
		return c.Next()
	})

	routes.Get("/mailbox", func(c fiber.Ctx) error {
		return c.JSON(fiber.Map{"items": mailbox.getMessages(mail.NormalizeAddress(c.Query("to")))})
	})

	routes.Post("/owner-invites", func(c fiber.Ctx) error {
		var body struct {
			Email string `json:"email"`
		}
		if err := c.Bind().JSON(&body); err != nil || !mail.IsValidAddress(body.Email) {
			return problem.Malformed("the body must be JSON with an e-mail address in email")
		}
		code, err := auth.InviteOwner(db, body.Email)
		if err != nil {
			return err
		}
		return c.JSON(fiber.Map{"code": code})
	})
}
