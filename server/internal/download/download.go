// Package download renders an export to a temporary file before its response starts. A failure is
// then a problem response and never a truncated file, and a slow client holds no database
// connection and is not subject to the request's deadline.
package download

import (
	"bufio"
	"context"
	"errors"
	"io"
	"mime"
	"os"
	"time"

	"sitehour/server/internal/api"
)

// renderTimeout replaces the request's deadline, which is too short for the largest exports.
const renderTimeout = 90 * time.Second

// File is a rendered export. Closing its Body, which the response does, frees its disk space.
type File = api.ExportFileAsteriskResponse

// Render returns what write produces, as an attachment called fileName.
func Render(ctx context.Context, fileName, contentType string, write func(ctx context.Context, output io.Writer) error) (File, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), renderTimeout)
	defer cancel()

	content, err := os.CreateTemp("", "sitehour-export-")
	if err != nil {
		return File{}, err
	}
	size, err := writeUnlinkedFile(ctx, content, write)
	if err != nil {
		return File{}, errors.Join(err, content.Close())
	}
	return NewFile(content, size, fileName, contentType), nil
}

// NewFile returns content as a response that a browser saves as fileName and does not display.
func NewFile(content io.ReadCloser, size int64, fileName, contentType string) File {
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
	headers := api.ExportFileResponseHeaders{ContentDisposition: disposition}
	return File{Body: content, Headers: headers, ContentType: contentType, ContentLength: size}
}

func writeUnlinkedFile(ctx context.Context, content *os.File, write func(context.Context, io.Writer) error) (int64, error) {
	// The open file outlives its name, so a crash leaves no export on the disk.
	if err := os.Remove(content.Name()); err != nil {
		return 0, err
	}
	output := bufio.NewWriter(content)
	if err := errors.Join(write(ctx, output), output.Flush()); err != nil {
		return 0, err
	}
	size, err := content.Seek(0, io.SeekCurrent)
	if err != nil {
		return 0, err
	}
	_, err = content.Seek(0, io.SeekStart)
	return size, err
}
