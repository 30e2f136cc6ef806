package employeeimport

import (
	"context"
	"io"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/download"
	"sitehour/server/internal/i18n"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/spreadsheet"
)

const templateColumnWidth = 26

// GetEmployeeImportTemplate returns a file that has only the headers.
func (h *Handler) GetEmployeeImportTemplate(ctx context.Context, request api.GetEmployeeImportTemplateRequestObject) (api.GetEmployeeImportTemplateResponseObject, error) {
	language, format := access.GetCaller(ctx).Language, request.Params.Format
	template := spreadsheet.Table{
		Name: i18n.Translate(language, "employeeImport.sheet", nil),
		Columns: pagination.MapRows(templateFields, func(name field) spreadsheet.Column {
			title := i18n.Translate(language, "employeeImport."+string(name), nil)
			return spreadsheet.Column{Title: title, Width: templateColumnWidth, IsText: name != fieldHireDate}
		}),
		Rows: spreadsheet.ListRows(nil),
	}
	contentType := spreadsheet.XLSXContentType
	write := func(_ context.Context, output io.Writer) error { return spreadsheet.WriteXLSX(output, template) }
	if format == api.EmployeeImportFormatCsv {
		contentType = spreadsheet.CSVContentType
		write = func(_ context.Context, output io.Writer) error {
			return spreadsheet.WriteCSV(output, template, spreadsheet.ChooseDecimalMark(nil, language))
		}
	}
	file, err := download.Render(ctx, "employees."+string(format), contentType, write)
	return api.GetEmployeeImportTemplate200AsteriskResponse{ExportFileAsteriskResponse: file}, err
}
