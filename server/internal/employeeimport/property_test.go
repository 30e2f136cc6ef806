package employeeimport

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/problem"
)

type generatedEmployee struct {
	fullName, employeeNo, email string
	hireDate                    calendar.Date
}

type generatedFile struct {
	employees []generatedEmployee
	rows      [][]string
	order     dateOrder
	separator rune
}

var ordersByLayout = map[string]dateOrder{
	"2006-01-02": "", "2 Jan 2006": "", "January 2, 2006": "", "02/01/2006": dayFirst, "2.1.06": dayFirst, "1/2/2006": monthFirst,
}

func drawFile(t *rapid.T) generatedFile {
	layout := rapid.SampledFrom(slices.Sorted(maps.Keys(ordersByLayout))).Draw(t, "layout")
	columnOrder := rapid.Permutation([]int{0, 1, 2, 3}).Draw(t, "columnOrder")
	file := generatedFile{order: ordersByLayout[layout], separator: rapid.SampledFrom([]rune(separators)).Draw(t, "separator")}
	addRow := func(values ...string) {
		file.rows = append(file.rows, []string{values[columnOrder[0]], values[columnOrder[1]], values[columnOrder[2]], values[columnOrder[3]]})
	}
	if rapid.Bool().Draw(t, "hasTitle") {
		file.rows = append(file.rows, []string{"Staff; all sites, 2027"})
	}
	addRow("Full name", "Matrícula", "Correo", "HIRE DATE")
	for index := range rapid.IntRange(1, 8).Draw(t, "rowCount") {
		employee := generatedEmployee{
			fullName:   rapid.StringMatching(`[A-ZŁÖ王][a-zçñ",;|'<&]{0,8}( [A-Za-zé]{1,8})?`).Draw(t, "fullName"),
			employeeNo: fmt.Sprintf("%04d", index), email: fmt.Sprintf("person%d@example.com", index),
			hireDate: calendar.Date("1970-01-01").AddDays(rapid.IntRange(0, 21_000).Draw(t, "dayCount")),
		}
		file.employees = append(file.employees, employee)
		addRow(employee.fullName, employee.employeeNo, employee.email, employee.hireDate.Time().Format(layout))
	}
	return file
}

func TestWrittenEmployeesAreReadBackUnchanged(t *testing.T) {
	t.Parallel()
	for seed := range 60 {
		file := rapid.Custom(drawFile).Example(seed)
		for _, content := range [][]byte{writeCSV(t, file.rows, file.separator), writeXLSX(t, file.rows)} {
			var employees []generatedEmployee
			for _, row := range previewRows(t, content, file.order) {
				require.Empty(t, row.Errors, "seed %d", seed)
				values := row.Employee
				employees = append(employees, generatedEmployee{values.FullName, values.EmployeeNo, values.Email, *values.HireDate})
			}
			assert.Equal(t, file.employees, employees, "seed %d", seed)
		}
	}
}

func checkResultOrRefusal(t *testing.T, content []byte) {
	t.Helper()
	source, err := readTable(context.Background(), content)
	if err != nil {
		require.ErrorAs(t, err, new(*problem.Error))
		return
	}
	indexes := mapColumns(source.header, nil)
	listColumns(source, indexes)
	result := buildPlan(newRows(source, indexes), storedRecords{}, "", testMaxYear)
	for _, row := range result.convertRows(false) {
		if len(row.Errors) == 0 {
			assert.NotEmpty(t, row.Employee.FullName)
			assert.NotContains(t, row.Employee.FullName, "\x00")
			assert.NotNil(t, row.Employee.HireDate)
		}
	}
}

func FuzzAnyFileGivesRowsOrARefusal(f *testing.F) {
	f.Add(writeCSV(f, cleanRows, ','))
	f.Add(writeCSV(f, replaceDates("9 May 22", "28/10/2021"), ';'))
	f.Add(writeXLSX(f, cleanRows))
	f.Fuzz(checkResultOrRefusal)
}

// A zip file's checksum would stop nearly every mutation of a whole workbook.
func FuzzAnySheetGivesRowsOrARefusal(f *testing.F) {
	workbook := writeXLSX(f, cleanRows)
	f.Add(`<row r="1"><c r="A1" t="s"><v>0</v></c><c t="s"><v>2</v></c></row><row r="3"><c s="0"><v>44690.5</v></c><c t="inlineStr"><is><t>a@b.co</t></is></c></row>`)
	f.Fuzz(func(t *testing.T, rows string) {
		checkResultOrRefusal(t, editPart(t, workbook, sheetPart, func(string) string {
			return `<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"><sheetData>` + rows + `</sheetData></worksheet>`
		}))
	})
}

func FuzzAnyTextGivesValidDatesOrNone(f *testing.F) {
	for _, text := range []string{"quarta-feira, 3 de abril de 2024", "4/3/24 08:00", "20240403", "3rd Apr 24"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		readings := readDate(text, testMaxYear)

		for _, date := range []calendar.Date{readings.dayFirst, readings.monthFirst} {
			if date != "" {
				assert.Equal(t, dateReadings{date, date}, readDate(string(date), testMaxYear))
			}
		}
	})
}
