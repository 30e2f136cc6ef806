// Package httpserver serves the contract with Fiber. It authenticates, authorizes and validates
// each request before a feature's handler sees it, and turns errors into problem details.
package httpserver

import (
	"fmt"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"github.com/gofiber/fiber/v3/middleware/helmet"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"sitehour/server/internal/api"
	"sitehour/server/internal/platform"
)

const (
	// transportBodyLimit is above every stated limit, so that those get a 413 and not a broken connection.
	transportBodyLimit = 16 << 20
	hstsSeconds        = 365 * 24 * 60 * 60
)

// Options are the settings of the HTTP layer.
type Options struct {
	// TrustedProxies may set X-Forwarded-For and X-Forwarded-Proto.
	TrustedProxies []string
	// AllowedOrigins may call the API from a browser. The phone app needs none.
	AllowedOrigins []string
}

// New returns the application with every operation of the contract.
func New(dependencies *platform.Dependencies, options Options) (*fiber.App, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}

	app := fiber.New(fiber.Config{
		Immutable:                    true,
		CaseSensitive:                true,
		BodyLimit:                    transportBodyLimit,
		ReadBufferSize:               8 << 10,
		DisablePreParseMultipartForm: true,
		ReadTimeout:                  2 * time.Minute,
		WriteTimeout:                 2 * time.Minute,
		IdleTimeout:                  2 * time.Minute,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: options.TrustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
		ErrorHandler:                 writeProblem,
		// Otherwise every live socket and idle connection keeps its read buffer.
		ReduceMemoryUsage: true,
	})
	app.Use(logRequests(dependencies.Logger))
	app.Use(recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: logPanic(dependencies.Logger)}))
	app.Use(helmet.New(helmet.Config{
		XFrameOptions:         "DENY",
		HSTSMaxAge:            hstsSeconds,
		ContentSecurityPolicy: "default-src 'none'; frame-ancestors 'none'",
	}))
	if len(options.AllowedOrigins) > 0 {
		app.Use(cors.New(cors.Config{
			AllowOrigins:  options.AllowedOrigins,
			ExposeHeaders: []string{fiber.HeaderContentDisposition},
			MaxAge:        3600,
		}))
	}

	router := guardedRouter{Router: app, dependencies: dependencies, operations: operations}
	api.RegisterHandlers(router, api.NewStrictHandler(newHandlers(dependencies), nil))
	registerLiveSocket(app, dependencies)
	registerSignOffPage(app, dependencies)
	return app, nil
}
