package httpserver

import (
	"github.com/gofiber/fiber/v3"

	"sitehour/server/internal/platform"
)

func registerLiveSocket(_ *fiber.App, _ *platform.Dependencies) {}
