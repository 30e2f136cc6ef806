package document

import (
	"embed"
	"html/template"
	"io"

	"sitehour/server/internal/api"
)

// Assets holds the page's style sheet, fonts and icon under assets/.
//
//go:embed assets
var Assets embed.FS

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.html"))

// SignOffPage is the page behind a sign-off link, with one page of the lines.
type SignOffPage struct {
	Timesheet
	IsAwaitingAnswer bool
	// Dispute is set while the timesheet is disputed.
	Dispute    *Answer
	Lines      []Line
	PageNumber int
	PageCount  int
	Form       SignOffForm
}

// SignOffForm is an answer that was not stored. Its errors are billing message ids.
type SignOffForm struct {
	Name         string
	NameError    string
	Comment      string
	CommentError string
	// IsLate is true when the timesheet had been answered or closed in the meantime.
	IsLate bool
}

// GetPreviousPage returns the number of the page before this one, or 0.
func (p SignOffPage) GetPreviousPage() int {
	return p.PageNumber - 1
}

// GetNextPage returns the number of the page after this one, or 0.
func (p SignOffPage) GetNextPage() int {
	if p.PageNumber == p.PageCount {
		return 0
	}
	return p.PageNumber + 1
}

// WriteHTML writes the page.
func (p SignOffPage) WriteHTML(output io.Writer) error {
	return templates.ExecuteTemplate(output, "sign_off.html", p)
}

// WriteNotice writes a page that holds only the title and body of the billing message messageID.
func WriteNotice(output io.Writer, language api.Language, messageID string) error {
	page := struct {
		Timesheet
		MessageID string
	}{Timesheet{Language: language}, messageID}
	return templates.ExecuteTemplate(output, "notice.html", page)
}
