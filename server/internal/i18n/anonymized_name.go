package i18n

import (
	"regexp"
	"strconv"

	"sitehour/server/internal/api"
)

// The app recognizes the same text, in src/lib/api/anonymizedNames.ts.
const anonymizedNamePrefix = "Former employee "

var anonymizedNamePattern = regexp.MustCompile(`^` + anonymizedNamePrefix + `(\d+)$`)

// FormatAnonymizedName returns the name that is stored for a firm's nth anonymized employee. The
// number keeps the hours of two such employees apart in a summary.
func FormatAnonymizedName(number int64) string {
	return anonymizedNamePrefix + strconv.FormatInt(number, 10)
}

// LocalizeName translates the name of an anonymized employee, and returns any other unchanged.
func LocalizeName(readerLanguage api.Language, fullName string) string {
	match := anonymizedNamePattern.FindStringSubmatch(fullName)
	if match == nil {
		return fullName
	}
	return Translate(readerLanguage, "privacy.anonymizedName", Values{"Number": match[1]})
}
