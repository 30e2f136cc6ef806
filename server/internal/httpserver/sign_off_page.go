package httpserver

import (
	"github.com/gofiber/fiber/v3"

	"sitehour/server/internal/platform"
)

func registerSignOffPage(_ *fiber.App, _ *platform.Dependencies) {}
