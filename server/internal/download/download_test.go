package download_test

import (
	"context"
	"errors"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/download"
)

func TestAnExportOutlivesTheRequestDeadline(t *testing.T) {
	t.Parallel()
	expired, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	file, err := download.Render(expired, "hours.csv", "text/csv", func(ctx context.Context, output io.Writer) error {
		_, err := io.WriteString(output, "7.5")
		return errors.Join(err, ctx.Err())
	})

	require.NoError(t, err)
	content, err := io.ReadAll(file.Body)
	require.NoError(t, err)
	assert.Equal(t, "7.5", string(content))
	assert.EqualValues(t, 3, file.ContentLength)
}

func TestAFailedExportGivesNoFile(t *testing.T) {
	t.Parallel()
	failure := errors.New("connection lost")

	file, err := download.Render(t.Context(), "hours.csv", "text/csv", func(context.Context, io.Writer) error { return failure })

	require.ErrorIs(t, err, failure)
	assert.Nil(t, file.Body)
}
