package auth

import (
	"bytes"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzOnlyASpellingOfTheCodeHasItsHash(f *testing.F) {
	const email = "ana@example.com"
	issuedHash := hashCode(email, "ABCD-EFGH-2345")
	separatorPattern := regexp.MustCompile(`[^\pL\pN]`)
	f.Add(" abcd efgh–2345\n")
	f.Add("ABCD-EFGH-2346")
	f.Fuzz(func(t *testing.T, typedCode string) {
		if bytes.Equal(hashCode(email, typedCode), issuedHash) {
			assert.Equal(t, "ABCDEFGH2345", strings.ToUpper(separatorPattern.ReplaceAllString(typedCode, "")))
		}
	})
}
