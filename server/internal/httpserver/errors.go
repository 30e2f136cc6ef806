package httpserver

import (
	"errors"
	"net/http"

	"github.com/gofiber/fiber/v3"

	"sitehour/server/internal/database"
	"sitehour/server/internal/problem"
)

type problemBody struct {
	Title  string               `json:"title"`
	Status int                  `json:"status"`
	Code   string               `json:"code"`
	Detail string               `json:"detail"`
	Errors []problem.FieldError `json:"errors,omitempty"`
}

func writeProblem(c fiber.Ctx, err error) error {
	refusal := toProblem(err)
	if refusal.Status == http.StatusUnauthorized {
		c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
	}
	return c.Status(refusal.Status).JSON(problemBody{
		Title:  http.StatusText(refusal.Status),
		Status: refusal.Status,
		Code:   refusal.Code,
		Detail: refusal.Detail,
		Errors: refusal.Fields,
	}, "application/problem+json")
}

func toProblem(err error) *problem.Error {
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code < http.StatusInternalServerError {
		// Fiber's messages can quote the request, so they are not passed on.
		switch fiberError.Code {
		case http.StatusNotFound, http.StatusMethodNotAllowed:
			return problem.New(fiberError.Code, "route_not_found", "no operation has this method and path")
		case http.StatusRequestEntityTooLarge:
			return problem.TooLarge("the body is too large; the limit is 1 MiB for JSON and 10 MiB for an upload")
		default:
			return problem.New(fiberError.Code, "malformed_request", "a header, parameter or body field cannot be parsed")
		}
	}
	if database.IsUnavailable(err) {
		return problem.New(http.StatusServiceUnavailable, "service_unavailable", "the database is unavailable; retry later")
	}
	return problem.New(http.StatusInternalServerError, "internal_error", "the request failed; the log has its X-Request-ID")
}
