package hours_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/hours"
)

func TestParseRefusesWhatItWouldHaveToRound(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"7.333", "0.001", "1e300", "NaN", "Inf", "seven"} {
		_, err := hours.Parse(text)
		assert.Error(t, err, text)
	}
}

func TestSumsOfHundredthsAreExact(t *testing.T) {
	t.Parallel()
	day, err := hours.Parse("7.7")
	require.NoError(t, err)

	assert.Equal(t, "23.1", (day + day + day).String())
}

func TestFromDurationRoundsToTheNearestHundredth(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "8.33", hours.FromDuration(8*time.Hour+20*time.Minute).String())
}

func FuzzParseRoundTrips(f *testing.F) {
	f.Add("1250.25")
	f.Add("-0.07")
	f.Fuzz(func(t *testing.T, text string) {
		amount, err := hours.Parse(text)
		if err != nil {
			return
		}
		reparsed, err := hours.Parse(amount.String())
		require.NoError(t, err)
		assert.Equal(t, amount, reparsed)
	})
}
