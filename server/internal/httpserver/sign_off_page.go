package httpserver

import (
	"context"
	"errors"
	"io/fs"
	"net/http"
	"net/url"
	"path"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/text/language"

	"sitehour/server/internal/api"
	"sitehour/server/internal/billing"
	"sitehour/server/internal/billing/document"
	"sitehour/server/internal/platform"
	"sitehour/server/internal/problem"
)

const (
	signOffPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
	maxSignerNameLength = 200
	maxCommentLength    = 5000
)

// signOffPage serves the one part of the server that people open in a browser. The token in its
// path is the only credential.
type signOffPage struct {
	billing *billing.Handler
}

func registerSignOffPage(app *fiber.App, dependencies *platform.Dependencies) {
	page := signOffPage{billing: &billing.Handler{Dependencies: dependencies}}
	app.Get(billing.SignOffPath+"assets/:name", sendSignOffAsset)
	app.Get(billing.SignOffPath+":token", page.guard(page.show))
	app.Post(billing.SignOffPath+":token", page.guard(page.answer))
}

func sendSignOffAsset(c fiber.Ctx) error {
	content, err := fs.ReadFile(document.Assets, "assets/"+c.Params("name"))
	if err != nil {
		return fiber.ErrNotFound
	}
	c.Set(fiber.HeaderCacheControl, "public, max-age=3600")
	return c.Type(path.Ext(c.Params("name"))).Send(content)
}

// guard sets the page's headers and deadline, and answers an error with a page.
func (p signOffPage) guard(handler func(ctx context.Context, c fiber.Ctx) error) fiber.Handler {
	return func(c fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(c.Context(), requestTimeout)
		defer cancel()
		c.Set(fiber.HeaderContentSecurityPolicy, signOffPolicy)
		c.Set(fiber.HeaderCacheControl, "no-store")
		c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
		c.Set("X-Robots-Tag", "noindex, nofollow")
		c.Type("html", "utf-8")

		err := handler(ctx, c)
		if err == nil {
			return nil
		}
		status, messageID := http.StatusNotFound, "page.invalidLink"
		if !errors.Is(err, billing.ErrLinkInvalid) {
			status, messageID = toProblem(err).Status, "page.failure"
		}
		if status >= http.StatusInternalServerError {
			p.billing.Logger.ErrorContext(ctx, "sign-off page failed", "request_id", c.GetRespHeader(fiber.HeaderXRequestID), "error", err)
		}
		c.Response().ResetBody()
		return document.WriteNotice(c.Status(status), getBrowserLanguage(c), messageID)
	}
}

// getBrowserLanguage is for a page that has no link to take its language from.
func getBrowserLanguage(c fiber.Ctx) api.Language {
	offered := []api.Language{api.LanguageEn, api.LanguagePtBR, api.LanguageEs}
	tags := make([]language.Tag, len(offered))
	for index, current := range offered {
		tags[index] = language.Make(string(current))
	}
	_, index := language.MatchStrings(language.NewMatcher(tags), c.Get(fiber.HeaderAcceptLanguage))
	return offered[index]
}

func (p signOffPage) show(ctx context.Context, c fiber.Ctx) error {
	if c.Query("format") != "pdf" {
		return p.writePage(ctx, c, document.SignOffForm{})
	}
	file, err := p.billing.RenderSignOffPDF(ctx, c.Params("token"))
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, file.ContentType)
	c.Set(fiber.HeaderContentDisposition, file.Headers.ContentDisposition)
	return c.SendStream(file.Body, int(file.ContentLength))
}

func (p signOffPage) writePage(ctx context.Context, c fiber.Ctx, form document.SignOffForm) error {
	page, err := p.billing.LoadSignOffPage(ctx, c.Params("token"), fiber.Query(c, "page", 1))
	if err != nil {
		return err
	}
	page.Form = form
	return page.WriteHTML(c)
}

func (p signOffPage) answer(ctx context.Context, c fiber.Ctx) error {
	body := c.Request().Body()
	if len(body) > maxJSONBytes {
		return problem.TooLarge("the form has %d bytes; the limit is 1 MiB", len(body))
	}
	values, err := url.ParseQuery(string(body))
	if err != nil {
		return problem.Malformed("the form is not URL-encoded")
	}

	token := c.Params("token")
	var form document.SignOffForm
	switch values.Get("answer") {
	case "sign":
		if form.Name, form.NameError = readFormField(values, "name", maxSignerNameLength); form.NameError == "" {
			err = p.billing.SignTimesheet(ctx, token, form.Name)
		}
	case "dispute":
		if form.Comment, form.CommentError = readFormField(values, "comment", maxCommentLength); form.CommentError == "" {
			err = p.billing.DisputeTimesheet(ctx, token, form.Comment)
		}
	default:
		return problem.Malformed("answer must be sign or dispute")
	}

	switch {
	case form.NameError != "" || form.CommentError != "":
		return p.writePage(ctx, c.Status(http.StatusUnprocessableEntity), form)
	case errors.Is(err, billing.ErrNotAwaitingAnswer):
		form.IsLate = true
		return p.writePage(ctx, c.Status(http.StatusConflict), form)
	case err != nil:
		return err
	default:
		return c.Redirect().Status(http.StatusSeeOther).To(token + "#answer")
	}
}

// readFormField applies the API's rules for text. It returns the trimmed text and, when that is
// refused, the id of the error message.
func readFormField(values url.Values, name string, maxLength int) (text, errorID string) {
	// A browser sends each line break as two characters.
	text = strings.TrimFunc(strings.ReplaceAll(values.Get(name), "\r\n", "\n"), isTrimmable)
	switch {
	case !utf8.ValidString(text) || strings.ContainsRune(text, 0):
		return strings.ToValidUTF8(text, "\uFFFD"), "page.invalidCharacter"
	case strings.IndexFunc(text, isVisible) < 0:
		return text, "page." + name + "Required"
	case utf8.RuneCountInString(text) > maxLength:
		return text, "page." + name + "TooLong"
	default:
		return text, ""
	}
}

func isVisible(character rune) bool {
	return unicode.IsGraphic(character) && !unicode.IsSpace(character)
}
