package assignment

import (
	"math/big"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/problem"
)

func FuzzARateKeepsItsValueOrIsRefused(f *testing.F) {
	// It allows more than the contract does.
	decimalPattern := regexp.MustCompile(`^\d{1,12}(\.\d{1,6})?$`)
	f.Add("90.5")
	f.Add("000.125")
	f.Fuzz(func(t *testing.T, rate string) {
		if !decimalPattern.MatchString(rate) {
			return
		}
		expected, _ := new(big.Rat).SetString(rate)
		for _, currencyCode := range []string{"EUR", "JPY", "KWD"} {
			normalized, err := normalizeRate(&rate, currencyCode)
			if err != nil {
				require.ErrorAs(t, err, new(*problem.Error))
				continue
			}
			require.Regexp(t, decimalPattern, *normalized)
			actual, _ := new(big.Rat).SetString(*normalized)
			assert.Zero(t, expected.Cmp(actual), "%s %s", *normalized, currencyCode)
		}
	})
}
