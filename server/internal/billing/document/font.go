package document

import (
	_ "embed"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

// Noto Sans covers Latin, Vietnamese, Greek and Cyrillic. Both weights have the same characters.
var (
	//go:embed fonts/NotoSans-Regular.ttf
	regularFont []byte
	//go:embed fonts/NotoSans-SemiBold.ttf
	boldFont []byte
)

// getCoverage reports, by code point, whether the font has a glyph. fpdf handles none past U+FFFF.
var getCoverage = sync.OnceValue(func() []bool {
	font, err := sfnt.Parse(regularFont)
	if err != nil {
		panic(err)
	}
	coverage := make([]bool, 0xFFFF)
	var buffer sfnt.Buffer
	for character := range coverage {
		glyph, err := font.GlyphIndex(&buffer, rune(character))
		coverage[character] = err == nil && glyph != 0
	}
	return coverage
})

// makePrintable replaces each character that the font lacks with U+FFFD, which is visible. It
// keeps line feeds, turns other white space into spaces and drops what has no width by design.
func makePrintable(text string) string {
	coverage := getCoverage()
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n' || (character >= ' ' && character <= '~'):
			return character
		case unicode.IsSpace(character):
			return ' '
		case unicode.In(character, unicode.Cf, unicode.Variation_Selector):
			return -1
		case unicode.IsControl(character) || int(character) >= len(coverage) || !coverage[character]:
			return unicode.ReplacementChar
		default:
			return character
		}
	}, norm.NFC.String(text))
}
