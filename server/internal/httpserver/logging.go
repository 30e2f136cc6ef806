package httpserver

import (
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
)

// logRequests logs one line per request. It logs the route's pattern and never the URL, headers or
// a refusal's detail, since those can hold tokens and personal data.
func logRequests(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Set(fiber.HeaderXRequestID, requestID)

		err := c.Next()

		level, status := slog.LevelInfo, c.Response().StatusCode()
		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
		}
		if err != nil {
			refusal := toProblem(err)
			status = refusal.Status
			attributes = append(attributes, slog.String("code", refusal.Code))
			if status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", err.Error()))
			}
		}
		logger.LogAttrs(c, level, "request", append(attributes, slog.Int("status", status))...)
		return err
	}
}

// logPanic logs the stack of a recovered panic. logRequests logs its value.
func logPanic(logger *slog.Logger) func(fiber.Ctx, any) {
	return func(c fiber.Ctx, _ any) {
		logger.ErrorContext(c, "panic", "request_id", c.GetRespHeader(fiber.HeaderXRequestID), "stack", string(debug.Stack()))
	}
}
