package payroll

import (
	"context"
	"fmt"
	"io"
	"iter"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/download"
	"sitehour/server/internal/spreadsheet"
)

// exportBatchSize is the number of employees whose entries are in memory at once.
const exportBatchSize = 200

var contentTypes = map[api.PayrollFormat]string{
	api.PayrollFormatXlsx: spreadsheet.XLSXContentType,
	api.PayrollFormatCsv:  spreadsheet.CSVContentType,
}

// ExportPayrollSummary returns the whole summary as a file in the caller's language.
func (h *Handler) ExportPayrollSummary(ctx context.Context, request api.ExportPayrollSummaryRequestObject) (api.ExportPayrollSummaryResponseObject, error) {
	caller, params := access.GetCaller(ctx), request.Params
	dates := period{from: params.From, to: params.To}
	if err := dates.validate(); err != nil {
		return nil, err
	}
	fileName := fmt.Sprintf("%s_%s_%s.%s", translateMessage(caller.Language, "fileName"), dates.from, dates.to, params.Format)
	file, err := download.Render(ctx, fileName, contentTypes[params.Format], func(ctx context.Context, output io.Writer) error {
		summary := buildSummaryTable(caller.Language, dates, readAllRows(h.DB.WithContext(ctx), caller.FirmID, dates))
		if params.Format == api.PayrollFormatCsv {
			return spreadsheet.WriteCSV(output, summary, spreadsheet.ChooseDecimalMark(params.DecimalMark, caller.Language))
		}
		return spreadsheet.WriteXLSX(output, summary, buildNotesTable(caller.Language))
	})
	return api.ExportPayrollSummary200AsteriskResponse{ExportFileAsteriskResponse: file}, err
}

// readAllRows lists the employees once, so that renaming one meanwhile cannot skip or repeat them.
func readAllRows(db *gorm.DB, firmID uuid.UUID, dates period) iter.Seq2[api.PayrollRow, error] {
	return func(yield func(api.PayrollRow, error) bool) {
		var people []employeeRow
		if err := selectEmployees(db, firmID, dates).Order("sort_name, id").Find(&people).Error; err != nil {
			yield(api.PayrollRow{}, err)
			return
		}
		for batch := range slices.Chunk(people, exportBatchSize) {
			rows, err := loadRows(db, firmID, dates, batch)
			if err != nil {
				yield(api.PayrollRow{}, err)
				return
			}
			for _, row := range rows {
				if !yield(row, nil) {
					return
				}
			}
		}
	}
}
