package attachment_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
	"sitehour/server/internal/upload"
)

func TestTheFilesOfPhonesAreAcceptedByContent(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	sampleImage := image.NewGray(image.Rect(0, 0, 4, 4))
	var jpegFile, pngFile bytes.Buffer
	require.NoError(t, jpeg.Encode(&jpegFile, sampleImage, nil))
	require.NoError(t, png.Encode(&pngFile, sampleImage))

	for name, sample := range map[string]struct{ content, contentType, fileName string }{
		"camera JPEG":        {jpegFile.String(), "image/jpeg", "scan.jpg"},
		"screenshot":         {pngFile.String(), "image/png", "scan.png"},
		"iPhone HEIC":        {"\x00\x00\x00\x24ftypheic\x00\x00\x00\x00mif1MiHEMiPrmiafMiHB", "image/heic", "scan.heic"},
		"10-bit HEIC":        {"\x00\x00\x00\x18ftypheix\x00\x00\x00\x00mif1heix", "image/heic", "scan.heic"},
		"Android HEIF":       {"\x00\x00\x00\x18ftypmif1\x00\x00\x00\x00mif1heic", "image/heif", "scan.heif"},
		"AVIF":               {"\x00\x00\x00\x1cftypavif\x00\x00\x00\x00avifmif1miaf", "image/avif", "scan.avif"},
		"WebP":               {"RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00", "image/webp", "scan.webp"},
		"PDF":                {"%PDF-1.4\n%%EOF", "application/pdf", "scan.pdf"},
		"PDF after newline":  {"\n%PDF-1.4\n%%EOF", "application/pdf", "scan.pdf"},
		"PDF after the mark": {"\uFEFF%PDF-1.4\n%%EOF", "application/pdf", "scan.pdf"},
	} {
		stored := servertest.Decode[api.Attachment](firm.Employee.UploadAttachment(reportID, "scan.html", []byte(sample.content)), http.StatusCreated)

		assert.Equal(t, sample.contentType, stored.ContentType, name)
		assert.Equal(t, sample.fileName, stored.FileName, name)
	}
}

func TestOtherContentIsRefusedWhateverItsName(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)

	for _, content := range []string{
		"<!doctype html><p>Signed</p>", `<svg xmlns="http://www.w3.org/2000/svg"></svg>`, "PK\x03\x04", "plain text",
		"\x00\x00\x00\x14ftypqt  \x00\x00\x00\x00qt  ", "<html><!-- %PDF-1.7 --></html>",
	} {
		firm.Employee.UploadAttachment(reportID, "signed.pdf", []byte(content)).
			ExpectProblem(http.StatusUnprocessableEntity, "attachment_type_unsupported")
	}

	assert.Empty(t, firm.Server.ListStoredFiles())
}

func TestAnEmptyFileIsRefused(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)

	firm.Employee.UploadAttachment(reportID, "signed.pdf", nil).ExpectProblem(http.StatusUnprocessableEntity, "attachment_empty")
}

func TestTheLimitIsExactly10MiB(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)
	content := make([]byte, upload.MaxBytes+1)
	copy(content, servertest.NewPDF("large"))

	firm.Employee.UploadAttachment(reportID, "large.pdf", content).ExpectProblem(http.StatusRequestEntityTooLarge, "payload_too_large")
	firm.Employee.UploadAttachment(reportID, "large.pdf", content[:upload.MaxBytes]).Expect(http.StatusCreated)
}

func TestFileNamesAreSafeToSave(t *testing.T) {
	t.Parallel()
	firm, reportID := newReport(t)

	for uploadedName, expected := range map[string]string{
		"Łódź Мост.PDF":           "Łódź Мост.pdf",
		"Nguy%E1%BB%85n%20W2.pdf": "Nguyễn W2.pdf",
		"Jose\u0301.pdf":          "José.pdf",
		"100% signed.pdf":         "100% signed.pdf",
		"Week 14.01.2027":         "Week 14.01.2027.pdf",
		"..%2F..%2Fsigned.pdf":    "signed.pdf",
		`C:\Scans\signed.pdf`:     "signed.pdf",
		"a%00%0D%0Ab\u202E.pdf":   "ab.pdf",
		"..":                      "attachment.pdf",
		strings.Repeat("ễ", 300):  strings.Repeat("ễ", 63) + ".pdf",
	} {
		assert.Equal(t, expected, firm.AddAttachment(firm.Employee, reportID, uploadedName).FileName)
	}
}
