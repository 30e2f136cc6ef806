package attachment

import (
	"net/url"
	"path"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/text/unicode/norm"

	"sitehour/server/internal/problem"
)

const (
	// maxBaseNameBytes leaves room for an extension within the 255 bytes that file systems allow.
	maxBaseNameBytes = 190
	defaultBaseName  = "attachment"
	pdfType          = "application/pdf"
	reservedSymbols  = `/\:*?"<>|`
)

// acceptedTypes are what phone cameras, screenshots and scanner apps produce. SVG is absent, since
// it can hold scripts.
var acceptedTypes = []string{
	pdfType, "image/jpeg", "image/png", "image/webp", "image/avif",
	"image/heic", "image/heic-sequence", "image/heif", "image/heif-sequence",
}

// pdfStartPattern is stricter than mimetype, which also finds a PDF header inside an HTML page.
var pdfStartPattern = regexp.MustCompile(`^\x{FEFF}?\s*%PDF-`)

// extensionPattern does not match the end of a name such as "Week 14.01.2027".
var extensionPattern = regexp.MustCompile(`\.[A-Za-z][A-Za-z0-9]{1,4}$`)

// detectType returns the media type that content has, or a 422 unless it is accepted.
func detectType(content []byte) (*mimetype.MIME, error) {
	if len(content) == 0 {
		return nil, problem.Unprocessable("attachment_empty", "the file has 0 bytes").WithField("file")
	}
	detected := mimetype.Detect(content)
	if !slices.Contains(acceptedTypes, detected.String()) {
		return nil, problem.Unprocessable("attachment_type_unsupported",
			"the file's content is %s, expected one of %v", detected, acceptedTypes).WithField("file")
	}
	if detected.Is(pdfType) && !pdfStartPattern.Match(content) {
		return nil, problem.Unprocessable("attachment_type_unsupported", "the file has other content before its PDF header").WithField("file")
	}
	return detected, nil
}

// buildFileName returns uploadedName as a name that any device can save, ending in extension.
func buildFileName(uploadedName, extension string) string {
	// React Native percent-encodes the name of a multipart file.
	if decoded, err := url.PathUnescape(uploadedName); err == nil {
		uploadedName = decoded
	}
	name := path.Base("/" + strings.ReplaceAll(uploadedName, `\`, "/"))
	name = strings.Map(dropUnsafeCharacter, norm.NFC.String(name))
	name = extensionPattern.ReplaceAllString(name, "")
	name = strings.Trim(strings.ToValidUTF8(name[:min(len(name), maxBaseNameBytes)], ""), ". ")
	if name == "" {
		name = defaultBaseName
	}
	return name + extension
}

// dropUnsafeCharacter also drops direction overrides, which can disguise an extension.
func dropUnsafeCharacter(character rune) rune {
	if !unicode.IsGraphic(character) || strings.ContainsRune(reservedSymbols, character) {
		return -1
	}
	return character
}
