// Package i18n translates the text that the server writes for people: mail, push and documents.
// Messages are in locales/AREA.LANGUAGE.json.
package i18n

import (
	"embed"
	"io/fs"
	"sync"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"sitehour/server/internal/api"
)

//go:embed locales/*.json
var localeFiles embed.FS

// Values fills a message's placeholders. The key Count also selects the plural form.
type Values map[string]any

var getBundle = sync.OnceValue(func() *goi18n.Bundle {
	bundle := goi18n.NewBundle(language.English)
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(err)
		}
	}
	return bundle
})

type messageKey struct {
	language  api.Language
	messageID string
}

// constantTexts holds the translations that take no values, which are most of a list's.
var constantTexts sync.Map

// Translate returns the message as plain text, with no HTML escaping. It panics for an unknown
// messageID, which is a programming error.
func Translate(recipientLanguage api.Language, messageID string, values Values) string {
	if values != nil {
		return localizeMessage(recipientLanguage, messageID, values)
	}
	key := messageKey{language: recipientLanguage, messageID: messageID}
	text, ok := constantTexts.Load(key)
	if !ok {
		text = localizeMessage(recipientLanguage, messageID, nil)
		constantTexts.Store(key, text)
	}
	return text.(string)
}

func localizeMessage(recipientLanguage api.Language, messageID string, values Values) string {
	return goi18n.NewLocalizer(getBundle(), string(recipientLanguage)).MustLocalize(&goi18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: values,
		PluralCount:  values["Count"],
	})
}
