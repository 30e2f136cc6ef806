// Package upload reads the file of a multipart request.
package upload

import (
	"io"
	"mime/multipart"

	"sitehour/server/internal/problem"
)

// MaxBytes is the limit of an uploaded file: 10 MiB.
const MaxBytes = 10 << 20

// File is an uploaded file. Name is the client's text: never use it in a path.
type File struct {
	Name    string
	Content []byte
}

// ReadFile returns the part of body that is named file.
func ReadFile(body *multipart.Reader) (File, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return File{}, problem.InvalidField("file", "required", "the multipart body has no part named file")
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return File{}, problem.Malformed("the part named file is truncated")
		}
		if len(content) > MaxBytes {
			return File{}, problem.TooLarge("the file has %d bytes; the limit is 10 MiB", len(content))
		}
		return File{Name: part.FileName(), Content: content}, nil
	}
}
