package employeeimport

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"regexp"

	"sitehour/server/internal/problem"
)

// The limits hold 10,000 rows of about 40 columns.
const (
	maxExpandedBytes = 32 << 20
	// maxTokenBytes holds the 32,767 characters of a full cell.
	maxTokenBytes   = 128 << 10
	maxElementDepth = 64
	// Sheets are streamed. Every element of another part becomes a struct of up to 500 bytes.
	maxSheetElementCount        = 1_500_000
	maxSharedStringElementCount = 400_000
	maxOtherElementCount        = 100_000
)

var (
	// neededPartPattern leaves out pictures, charts, pivot caches and the like.
	neededPartPattern = regexp.MustCompile(
		`(?i)^(\[Content_Types\]\.xml|(xl[/\\])?_rels[/\\][^/\\]*\.rels|xl[/\\]((workbook|styles|sharedStrings)\d*|worksheets[/\\][^/\\]+)\.xml)$`)

	errUnreadable     = problem.Unprocessable("import_unreadable", "file is a damaged workbook, or a zip file that is not XLSX")
	errExpansionLimit = problem.Unprocessable("import_expands_too_far",
		"file expands beyond %d MiB, or has more cells, strings or styles than %d rows need", maxExpandedBytes>>20, maxRowCount)
)

// filterArchive returns a workbook with only the parts that hold cell values. It refuses one that
// excelize would need much memory for, or whose broken XML excelize would take for the last row.
func filterArchive(content []byte) (io.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, errUnreadable
	}
	remainingBytes := uint64(maxExpandedBytes)
	for _, part := range archive.File {
		// Package zip fails a read past the declared size.
		if part.UncompressedSize64 > remainingBytes {
			return nil, errExpansionLimit
		}
		remainingBytes -= part.UncompressedSize64
	}

	var filtered bytes.Buffer
	writer := zip.NewWriter(&filtered)
	var counts elementCounts
	for _, part := range archive.File {
		if !neededPartPattern.MatchString(part.Name) {
			continue
		}
		partContent, err := readPart(part)
		if err != nil {
			return nil, errUnreadable
		}
		if err := checkPart(partContent, &counts); err != nil {
			return nil, err
		}
		if err := writer.Copy(part); err != nil {
			return nil, errUnreadable
		}
	}
	return &filtered, writer.Close()
}

func readPart(part *zip.File) ([]byte, error) {
	reader, err := part.Open()
	if err != nil {
		return nil, err
	}
	content := bytes.NewBuffer(make([]byte, 0, part.UncompressedSize64+bytes.MinRead))
	_, err = content.ReadFrom(reader)
	return content.Bytes(), errors.Join(err, reader.Close())
}

type elementCounts struct {
	sheets, sharedStrings, others int
}

// add counts one element of a part whose root element is rootName, and reports whether it fits.
func (c *elementCounts) add(rootName string) bool {
	switch rootName {
	case "worksheet":
		c.sheets++
	case "sst":
		c.sharedStrings++
	default:
		c.others++
	}
	return c.sheets <= maxSheetElementCount && c.sharedStrings <= maxSharedStringElementCount && c.others <= maxOtherElementCount
}

func checkPart(content []byte, counts *elementCounts) error {
	for token := range bytes.SplitSeq(content, []byte("<")) {
		if len(token) > maxTokenBytes {
			return errExpansionLimit
		}
	}
	decoder := xml.NewDecoder(bytes.NewReader(content))
	var rootName string
	var depth, rowValueCount int
	var stringStartOffset int64
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return errUnreadable
		}
		switch element := token.(type) {
		case xml.StartElement:
			if depth++; depth == 1 {
				rootName = element.Name.Local
			}
			switch element.Name.Local {
			case "row":
				rowValueCount = 0
			case "v":
				rowValueCount++
			case "si":
				stringStartOffset = decoder.InputOffset()
			}
			if rowValueCount > maxColumnCount {
				return errTooManyColumns
			}
			if depth > maxElementDepth || !counts.add(rootName) {
				return errExpansionLimit
			}
		case xml.EndElement:
			depth--
			// excelize copies a shared string for each cell that refers to it.
			if element.Name.Local == "si" && decoder.InputOffset()-stringStartOffset > maxTokenBytes {
				return errExpansionLimit
			}
		}
	}
}
