package document

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzWrappedTextFitsAndLosesNoCharacter(f *testing.F) {
	const width = 60.0
	f.Add("Inspeção da linha\r\n\tΩΩΩΩΩΩΩΩΩΩΩΩΩΩΩΩΩΩ 橋🌉\u200d")
	target := newCanvas()
	removeSpaces := func(text string) string { return strings.Join(strings.Fields(text), "") }
	f.Fuzz(func(t *testing.T, text string) {
		lines := target.wrapText(text, cellStyle, width)

		require.NoError(t, target.pdf.Error())
		assert.Equal(t, removeSpaces(makePrintable(text)), removeSpaces(strings.Join(lines, "")))
		for _, line := range lines {
			assert.LessOrEqual(t, target.pdf.GetStringWidth(line), width+0.01, line)
		}
	})
}
