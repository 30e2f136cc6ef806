package attachment

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func FuzzAnyUploadedNameGivesASafeFileName(f *testing.F) {
	f.Add("..%2F..\\Folha%20assinada\u202Efdp.exe")
	f.Add(strings.Repeat("ç", 200) + ".jpeg")
	f.Fuzz(func(t *testing.T, uploadedName string) {
		name := buildFileName(uploadedName, ".pdf")

		assert.True(t, utf8.ValidString(name))
		assert.LessOrEqual(t, len(name), 255)
		assert.Regexp(t, `^[^. ].*\.pdf$`, name)
		assert.NotRegexp(t, `[/\\:*?"<>|\p{Cc}\p{Cf}]`, name)
	})
}
