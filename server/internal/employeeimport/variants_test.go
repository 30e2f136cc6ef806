package employeeimport

import (
	"errors"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
)

var cleanRows = [][]string{
	{"Full name", "Employee number", "E-mail", "Phone", "Hire date", "Roles", "Approver"},
	{"Inês Brandão", "007", "ines@example.com", "+351 21 555 0107", "2022-05-09", "employee", "soren@example.com"},
	{"Dahl, Søren", "012", "soren@example.com", "4535550112", "2021-10-28", "manager", ""},
}

// replaceText returns cleanRows with the replacements of strings.NewReplacer.
func replaceText(replacements ...string) [][]string {
	replacer := strings.NewReplacer(replacements...)
	return mapCells(replacer.Replace)
}

func mapCells(convert func(string) string) [][]string {
	rows := make([][]string, len(cleanRows))
	for index, row := range cleanRows {
		for _, text := range row {
			rows[index] = append(rows[index], convert(text))
		}
	}
	return rows
}

func replaceHeader(header string) [][]string {
	return append([][]string{strings.Split(header, "|")}, cleanRows[1:]...)
}

func replaceDates(first, second string) [][]string {
	return replaceText("2022-05-09", first, "2021-10-28", second)
}

func TestACleanFileGivesItsEmployees(t *testing.T) {
	t.Parallel()

	employees := previewEmployees(t, writeCSV(t, cleanRows, ','))

	require.Len(t, employees, 2)
	assert.Equal(t, "Inês Brandão", employees[0].FullName)
	assert.Equal(t, "007", employees[0].EmployeeNo)
	assert.Equal(t, "+351 21 555 0107", *employees[0].Phone)
	assert.Equal(t, calendar.Date("2022-05-09"), *employees[0].HireDate)
	assert.Equal(t, "Dahl, Søren", *employees[0].ApproverName)
	assert.Equal(t, []api.Role{api.RoleManager}, employees[1].Roles)
}

func TestVariantsOfATableGiveTheCleanResultInBothFormats(t *testing.T) {
	t.Parallel()
	expected := previewEmployees(t, writeCSV(t, cleanRows, ','))
	for name, rows := range map[string][][]string{
		"clean":              cleanRows,
		"padded cells":       mapCells(func(text string) string { return " " + text + "\u00A0" }),
		"decomposed accents": mapCells(norm.NFD.String),
		"wrapped cells":      replaceText("Hire date", "Hire\ndate", "Inês ", "Inês\n"),
		"upper case":         replaceText("ines@example.com", "INES@Example.COM", "manager", "MANAGER", "E-mail", "EMAIL"),
		"title rows":         append([][]string{{"Employee"}, {"Contact", "hr@example.com"}, {}}, cleanRows...),
		"empty rows":         slices.Insert(slices.Clone(cleanRows), 2, []string{"", ""}, []string{}),
		"repeated header":    slices.Insert(slices.Clone(cleanRows), 2, cleanRows[0]),
		"header notes":       replaceText("Hire date", "hire_date (YYYY-MM-DD)", "E-mail", "E-mail *"),
		"Portuguese":         replaceHeader("Nome|Matrícula|E-mail|Celular|Data de admissão|Papéis|Aprovador"),
		"Spanish":            replaceHeader("Nombre|N.º de empleado|Correo electrónico|Telefono|Fecha de alta|Rol|Aprobador"),
		"translated roles":   replaceText("employee", "Funcionário", "manager", "Responsable"),
		"approver by name":   {cleanRows[0], append(slices.Clone(cleanRows[1][:6]), "dahl søren"), cleanRows[2]},
		"day first":          replaceDates("09/05/2022", "28/10/2021"),
		"month first":        replaceDates("5/9/22", "10/28/21"),
		"dotted dates":       replaceDates("9.5.2022", "28.10.2021"),
		"month names":        replaceDates("Monday, May 9th, 2022", "28-Oct-21"),
		"Iberian months":     replaceDates("9 de maio de 2022", "28 oct. 2021"),
		"dates with times":   replaceDates("2022/05/09 00:00:00", "2021-10-28T00:00:00Z"),
		"compact dates":      replaceDates("20220509", "20211028"),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, expected, previewEmployees(t, writeCSV(t, rows, ',')), "CSV")
			assert.Equal(t, expected, previewEmployees(t, writeXLSX(t, rows)), "XLSX")
		})
	}
}

func TestVariantsOfACSVFileGiveTheCleanResult(t *testing.T) {
	t.Parallel()
	clean := string(writeCSV(t, cleanRows, ','))
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().Bytes(writeCSV(t, cleanRows, '\t'))
	require.NoError(t, err)
	for name, content := range map[string]string{
		"semicolons":        string(writeCSV(t, cleanRows, ';')),
		"separator line":    "sep=;\n" + string(writeCSV(t, cleanRows, ';')),
		"UTF-16 with tabs":  string(utf16),
		"byte order mark":   "\uFEFF" + clean,
		"CRLF":              strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":                strings.ReplaceAll(clean, "\n", "\r"),
		"no final line end": strings.TrimSpace(clean),
		"trailing commas":   strings.ReplaceAll(clean, "\n", ",,\n"),
		"protected values":  strings.NewReplacer("007", `="007"`, "+351", "'+351").Replace(clean),
	} {
		assert.Equal(t, previewEmployees(t, []byte(clean)), previewEmployees(t, []byte(content)), name)
	}
}

func setFormatted(file *excelize.File, cellName string, value any, format string) error {
	style, err := file.NewStyle(&excelize.Style{CustomNumFmt: &format})
	return errors.Join(err, file.SetCellValue("Sheet1", cellName, value), file.SetCellStyle("Sheet1", cellName, cellName, style))
}

func TestVariantsOfAWorkbookGiveTheCleanResult(t *testing.T) {
	t.Parallel()
	expected := previewEmployees(t, writeCSV(t, cleanRows, ','))
	setDate := func(file *excelize.File) error {
		return setFormatted(file, "E2", time.Date(2022, time.May, 9, 0, 0, 0, 0, time.UTC), "mm/dd/yy")
	}
	for name, edit := range map[string]func(*excelize.File) error{
		"date cell": setDate,
		"1904 dates": func(file *excelize.File) error {
			return errors.Join(file.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}), setDate(file))
		},
		"zero-padded number": func(file *excelize.File) error { return setFormatted(file, "B2", 7, "000") },
		"phone as exponent":  func(file *excelize.File) error { return setFormatted(file, "D3", 4535550112, "0.00E+00") },
		"cover sheet": func(file *excelize.File) error {
			_, err := file.NewSheet("Notes")
			return errors.Join(err, file.SetCellValue("Notes", "A1", "Read me"), file.MoveSheet("Notes", "Sheet1"))
		},
	} {
		assert.Equal(t, expected, previewEmployees(t, writeXLSX(t, cleanRows, edit)), name)
	}
}

func TestFirstAndLastNamesAreJoined(t *testing.T) {
	t.Parallel()
	for _, header := range []string{"First name,Last name", "Nome,Sobrenome"} {
		content := header + ",Number,E-mail,Hire date\nInês,Brandão,7,ines@example.com,2022-05-09"

		assert.Equal(t, "Inês Brandão", previewEmployees(t, []byte(content))[0].FullName)
	}
}

func TestAnInvalidRowHasItsLineAndCause(t *testing.T) {
	t.Parallel()
	for line, expectedCode := range map[string]string{
		`Dahl, Søren,12,s@example.com,2021-10-28,hr`:              codeExtraCells,
		`"Søren,12,s@example.com,2021-10-28,hr`:                   codeQuoteInvalid,
		`,12,s@example.com,2021-10-28,`:                           codeRequired,
		`#REF!,12,s@example.com,2021-10-28,`:                      codeValueDamaged,
		`Søren,1.2E+15,s@example.com,2021-10-28,`:                 codeValueDamaged,
		`Søren,12,example.com,2021-10-28,`:                        codeEmailInvalid,
		`Søren,12,INES@example.com,2021-10-28,`:                   codeEmailRepeated,
		`Søren,e-7,s@example.com,2021-10-28,`:                     codeEmployeeNoTaken,
		`Søren,12,s@example.com,2021-02-30,`:                      codeDateInvalid,
		`Søren,12,s@example.com,44497,`:                           codeDateInvalid,
		`Søren,12,s@example.com,09/05/2022,`:                      codeDateOrderAmbiguous,
		`Søren,12,s@example.com,2021-10-28,chief`:                 codeRoleUnknown,
		strings.Repeat("é", 201) + `,1,s@example.com,2021-10-28,`: codeTooLong,
	} {
		rows := previewRows(t, []byte("Name,Number,E-mail,Hire date,Role\nInês,E-7,ines@example.com,2022-05-09,\n\n"+line), "")

		require.Len(t, rows[1].Errors, 1, line)
		assert.Equal(t, expectedCode, rows[1].Errors[0].Code, line)
		assert.Equal(t, 4, rows[1].Line, line)
	}
}

func TestDatesThatContradictEachOtherNeedAnOrder(t *testing.T) {
	t.Parallel()
	content := writeCSV(t, replaceDates("28/10/2021", "10/28/2021"), ',')

	assert.Equal(t, codeDateOrderAmbiguous, previewRows(t, content, "")[0].Errors[0].Code)
	assert.Equal(t, codeDateInvalid, previewRows(t, content, dayFirst)[1].Errors[0].Code)
}

func TestAnUnreadableFileIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	clean, workbook := writeCSV(t, cleanRows, ','), writeXLSX(t, cleanRows)
	windows1252, err := charmap.Windows1252.NewEncoder().Bytes(clean)
	require.NoError(t, err)
	unmarkedUTF16, err := unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM).NewEncoder().String("Name,E-mail\n")
	require.NoError(t, err)
	copySheet := func(file *excelize.File) error {
		index, err := file.NewSheet("Former")
		return errors.Join(err, file.CopySheet(0, index))
	}
	for name, sample := range map[string]struct {
		content      []byte
		expectedCode string
	}{
		"no bytes":        {nil, "import_empty"},
		"header alone":    {writeCSV(t, cleanRows[:1], ','), "import_empty"},
		"no header":       {writeCSV(t, cleanRows[1:], ','), "import_header_missing"},
		"Windows-1252":    {windows1252, "import_encoding"},
		"unmarked UTF-16": {[]byte(unmarkedUTF16), "import_encoding"},
		".xls":            {slices.Concat(compoundFileSignature, make([]byte, 512)), "import_legacy_format"},
		"web page":        {[]byte("<!DOCTYPE html>\n<table><tr><td>Name</td><td>E-mail</td></tr></table>"), "import_unreadable"},
		"truncated zip":   {workbook[:len(workbook)/2], "import_unreadable"},
		"truncated sheet": {editPart(t, workbook, sheetPart, func(text string) string { return text[:strings.LastIndex(text, "<row")] }), "import_unreadable"},
		"two lists":       {writeXLSX(t, cleanRows, copySheet), "import_several_sheets"},
		"10,001 rows":     {[]byte("Name,E-mail\n" + strings.Repeat("a,b\n", maxRowCount+1)), "import_too_many_rows"},
		"257 columns":     {[]byte("Name,E-mail\n" + strings.Repeat("a,", maxColumnCount+1)), "import_too_many_columns"},
	} {
		assert.Equal(t, sample.expectedCode, getRefusalCode(t, sample.content), name)
	}
}
