package attachment

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"sitehour/server/internal/model"
)

func getFilePath(fileDirectory string, id uuid.UUID) string {
	return filepath.Join(fileDirectory, "attachments", id.String())
}

// OpenFile opens the content of stored for reading.
func OpenFile(fileDirectory string, stored model.Attachment) (*os.File, error) {
	return os.Open(getFilePath(fileDirectory, stored.ID))
}

// writeFile returns once content is on the disk.
func writeFile(fileDirectory string, id uuid.UUID, content []byte) error {
	filePath := getFilePath(fileDirectory, id)
	if err := os.MkdirAll(filepath.Dir(filePath), 0o700); err != nil {
		return err
	}
	file, err := os.OpenFile(filepath.Clean(filePath), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

// removeFile succeeds when the file is already gone.
func removeFile(fileDirectory string, id uuid.UUID) error {
	if err := os.Remove(getFilePath(fileDirectory, id)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
