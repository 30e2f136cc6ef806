package employeeimport

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/csv"
	"io"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sitehour/server/internal/api"
	"sitehour/server/internal/problem"
)

const (
	testMaxYear = 2028
	sheetPart   = "xl/worksheets/sheet1.xml"
)

// previewRows plans an import into a firm without employees.
func previewRows(t require.TestingT, content []byte, order dateOrder) []api.EmployeeImportRow {
	source, err := readTable(context.Background(), content)
	require.NoError(t, err)
	result := buildPlan(newRows(source, mapColumns(source.header, nil)), storedRecords{}, order, testMaxYear)
	return result.convertRows(false)
}

func previewEmployees(t require.TestingT, content []byte) []api.EmployeeImportValues {
	var employees []api.EmployeeImportValues
	for _, row := range previewRows(t, content, "") {
		require.Empty(t, row.Errors, "line %d", row.Line)
		employees = append(employees, row.Employee)
	}
	return employees
}

func getRefusalCode(t *testing.T, content []byte) string {
	t.Helper()
	_, err := readTable(t.Context(), content)
	var refusal *problem.Error
	require.ErrorAs(t, err, &refusal)
	return refusal.Code
}

func writeCSV(t require.TestingT, rows [][]string, separator rune) []byte {
	var content bytes.Buffer
	writer := csv.NewWriter(&content)
	writer.Comma = separator
	require.NoError(t, writer.WriteAll(rows))
	return content.Bytes()
}

// writeXLSX puts rows on Sheet1 as text, then applies edits.
func writeXLSX(t require.TestingT, rows [][]string, edits ...func(file *excelize.File) error) []byte {
	file := excelize.NewFile()
	for index, row := range rows {
		cellName, err := excelize.CoordinatesToCellName(1, index+1)
		require.NoError(t, err)
		require.NoError(t, file.SetSheetRow("Sheet1", cellName, &row))
	}
	for _, edit := range edits {
		require.NoError(t, edit(file))
	}
	content, err := file.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

// editPart returns workbook with the part partName replaced by the result of edit.
func editPart(t *testing.T, workbook []byte, partName string, edit func(content string) string) []byte {
	t.Helper()
	archive, err := zip.NewReader(bytes.NewReader(workbook), int64(len(workbook)))
	require.NoError(t, err)
	var edited bytes.Buffer
	writer := zip.NewWriter(&edited)
	for _, part := range archive.File {
		if part.Name != partName {
			require.NoError(t, writer.Copy(part))
			continue
		}
		content, err := readPart(part)
		require.NoError(t, err)
		output, err := writer.Create(partName)
		require.NoError(t, err)
		_, err = io.WriteString(output, edit(string(content)))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return edited.Bytes()
}
