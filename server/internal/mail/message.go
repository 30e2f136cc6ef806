// Package mail composes and sends the server's e-mail.
package mail

import (
	"context"
	_ "embed"
	"html/template"
	"slices"
	"strings"

	"sitehour/server/internal/api"
)

// Mailer sends a message. An error that wraps outbox.ErrPermanent must not be retried.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Message is a mail in Sitehour's layout. Every field is plain text; Code, the button and Footer
// are optional.
type Message struct {
	To          string
	Language    api.Language
	Subject     string
	Paragraphs  []string
	Code        string
	ButtonLabel string
	// ButtonURL is trusted: build it from PUBLIC_URL or the app's scheme, with escaped parameters.
	ButtonURL template.URL
	Footer    string
}

//go:embed layout.html
var layoutSource string

var layout = template.Must(template.New("layout").Parse(layoutSource))

// RenderText returns the text/plain part.
func (m Message) RenderText() string {
	blocks := slices.Concat(m.Paragraphs, []string{m.Code})
	if m.ButtonURL != "" {
		blocks = append(blocks, m.ButtonLabel+": "+string(m.ButtonURL))
	}
	blocks = slices.DeleteFunc(append(blocks, m.Footer), func(block string) bool { return block == "" })
	return strings.Join(blocks, "\n\n") + "\n"
}

// RenderHTML returns the text/html part, with every field escaped.
func (m Message) RenderHTML() (string, error) {
	var html strings.Builder
	err := layout.Execute(&html, m)
	return html.String(), err
}
