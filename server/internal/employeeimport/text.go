package employeeimport

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// cleanText returns text on one line, with single spaces and without invisible characters.
func cleanText(text string) string {
	visible := strings.Map(func(character rune) rune {
		if strings.ContainsRune("\uFEFF\u200B\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2060\u00AD", character) {
			return -1
		}
		if unicode.IsControl(character) {
			return ' '
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visible), " "))
}

// splitWords returns the runs of letters and digits of text, in lower case and without accents.
func splitWords(text string) []string {
	folded := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mn) || character == 'º' {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(text))
	return strings.FieldsFunc(folded, func(character rune) bool { return !unicode.In(character, unicode.Letter, unicode.Digit) })
}

// foldText returns a key that ignores case, accents, spaces and punctuation.
func foldText(text string) string {
	return strings.Join(splitWords(text), "")
}
