package employeeimport

import (
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// The test is not parallel, since it counts the allocations of the whole process.
func TestAWorkbookThatExpandsTooFarIsRefusedInUnder200MB(t *testing.T) {
	workbook := writeXLSX(t, cleanRows)
	for name, sample := range map[string]struct{ partName, anchor, insertion string }{
		"large sheet":    {sheetPart, "<sheetData>", strings.Repeat(" ", maxExpandedBytes)},
		"many styles":    {"xl/styles.xml", "</cellXfs>", strings.Repeat("<xf/>", 2*maxOtherElementCount)},
		"deep nesting":   {sheetPart, "<sheetData>", strings.Repeat("<a>", 100_000)},
		"long tag":       {sheetPart, "<sheetData>", "<a " + strings.Repeat(`b="" `, 100_000) + "/>"},
		"long rich text": {"xl/sharedStrings.xml", "</sst>", "<si>" + strings.Repeat("<r><t>text</t></r>", 10_000) + "</si>"},
	} {
		content := editPart(t, workbook, sample.partName, func(text string) string {
			return strings.Replace(text, sample.anchor, sample.insertion+sample.anchor, 1)
		})
		var before, after runtime.MemStats

		runtime.ReadMemStats(&before)
		code := getRefusalCode(t, content)
		runtime.ReadMemStats(&after)

		assert.Equal(t, "import_expands_too_far", code, name)
		assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(200e6), name)
	}
}
