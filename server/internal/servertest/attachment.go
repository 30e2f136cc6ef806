package servertest

import (
	"io/fs"
	"net/http"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
)

// NewPDF returns content that is detected as a PDF and holds text.
func NewPDF(text string) []byte {
	return []byte("%PDF-1.7\n% " + text + "\n%%EOF\n")
}

// UploadAttachment posts content as an attachment of the report.
func (c *Client) UploadAttachment(reportID uuid.UUID, fileName string, content []byte) *Response {
	c.server.t.Helper()
	return c.Post("/time-reports/"+reportID.String()+"/attachments", NewUpload(fileName, content, nil))
}

// AddAttachment attaches NewPDF(fileName) to the person's report through the API.
func (f *Firm) AddAttachment(person *Person, reportID uuid.UUID, fileName string) api.Attachment {
	f.Server.t.Helper()
	return Decode[api.Attachment](person.UploadAttachment(reportID, fileName, NewPDF(fileName)), http.StatusCreated)
}

// ListStoredFiles returns the names of the files under FileDirectory.
func (s *Server) ListStoredFiles() []string {
	s.t.Helper()
	var names []string
	require.NoError(s.t, filepath.WalkDir(s.FileDirectory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, entry.Name())
		}
		return err
	}))
	return names
}
