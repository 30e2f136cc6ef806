package i18n_test

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var placeholderPattern = regexp.MustCompile(`\{\{[^}]*\}\}`)

// collectPlaceholders maps each message id under node to its sorted placeholders.
func collectPlaceholders(prefix string, node any, placeholders map[string][]string) {
	children, isGroup := node.(map[string]any)
	if !isGroup {
		placeholders[prefix] = slices.Sorted(slices.Values(placeholderPattern.FindAllString(fmt.Sprint(node), -1)))
	}
	for key, child := range children {
		if key != "many" { // English has no such plural form.
			collectPlaceholders(prefix+"."+key, child, placeholders)
		}
	}
}

func readPlaceholders(t *testing.T, path string) map[string][]string {
	content, err := os.ReadFile(filepath.Clean(path))
	require.NoError(t, err)
	var messages any
	require.NoError(t, json.Unmarshal(content, &messages))
	placeholders := map[string][]string{}
	collectPlaceholders("", messages, placeholders)
	return placeholders
}

func TestEveryMessageIsTranslatedWithTheSamePlaceholders(t *testing.T) {
	t.Parallel()
	englishPaths, err := filepath.Glob("locales/*.en.json")
	require.NoError(t, err)
	require.NotEmpty(t, englishPaths)

	for _, englishPath := range englishPaths {
		for _, language := range []string{"pt-BR", "es"} {
			path := strings.Replace(englishPath, ".en.", "."+language+".", 1)
			assert.Equal(t, readPlaceholders(t, englishPath), readPlaceholders(t, path), path)
		}
	}
}
