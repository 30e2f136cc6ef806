package billing

import (
	"context"
	"fmt"
	"io"
	"runtime/debug"

	"golang.org/x/sync/semaphore"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/billing/document"
	"sitehour/server/internal/download"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/spreadsheet"
)

// renderingLines counts the text lines that this process is rendering, so that simultaneous exports
// need no more memory than the largest one alone.
var renderingLines = semaphore.NewWeighted(maxTextLineCount)

// largePDFGCPercent replaces the default of 100, with which the heap would grow to twice the size
// of the pages that fpdf holds.
const largePDFGCPercent = 20

var contentTypes = map[api.ClientTimesheetFormat]string{
	api.ClientTimesheetFormatPdf:  "application/pdf",
	api.ClientTimesheetFormatXlsx: spreadsheet.XLSXContentType,
	api.ClientTimesheetFormatCsv:  spreadsheet.CSVContentType,
}

// ExportClientTimesheet returns a timesheet as a file in the caller's language.
func (h *Handler) ExportClientTimesheet(ctx context.Context, request api.ExportClientTimesheetRequestObject) (api.ExportClientTimesheetResponseObject, error) {
	caller, db, params := access.GetCaller(ctx), h.DB.WithContext(ctx), request.Params
	timesheet, err := findTimesheet(db, caller.FirmID, request.ID)
	if err != nil {
		return nil, err
	}
	presented, err := loadPresentation(db, timesheet, caller.Language, optional.ValueOr(params.IncludeAmounts, true), caller.FirmZone)
	if err != nil {
		return nil, err
	}
	file, err := h.renderFile(ctx, presented, params.Format, spreadsheet.ChooseDecimalMark(params.DecimalMark, caller.Language))
	return api.ExportClientTimesheet200AsteriskResponse{ExportFileAsteriskResponse: file}, err
}

func (h *Handler) renderFile(ctx context.Context, presented presentation, format api.ClientTimesheetFormat, decimalMark api.DecimalMark) (download.File, error) {
	return download.Render(ctx, presented.getFileName(format), contentTypes[format], func(ctx context.Context, output io.Writer) error {
		db := h.DB.WithContext(ctx)
		textLineCount, err := countTextLines(db, presented.ID)
		if err != nil {
			return err
		}
		// Release 1.0.0 stored timesheets without this limit.
		weight := min(textLineCount, maxTextLineCount)
		if err := renderingLines.Acquire(ctx, weight); err != nil {
			return err
		}
		defer renderingLines.Release(weight)

		lines := presented.readLines(db, 1, presented.LineCount)
		switch format {
		case api.ClientTimesheetFormatCsv:
			return spreadsheet.WriteCSV(output, presented.buildLineTable(lines), decimalMark)
		case api.ClientTimesheetFormatXlsx:
			return spreadsheet.WriteXLSX(output, presented.buildLineTable(lines), presented.buildSummaryTable())
		default:
			// Past half of renderingLines no second export of that size runs, so nothing else changes this setting.
			if weight > maxTextLineCount/2 {
				defer debug.SetGCPercent(debug.SetGCPercent(largePDFGCPercent))
			}
			return document.WritePDF(output, presented.buildDocument(), presented.formatLines(lines))
		}
	})
}

func (p presentation) getFileName(format api.ClientTimesheetFormat) string {
	suffix := ""
	if p.Status == api.ClientTimesheetStatusVoid {
		suffix = "_" + p.translate("void", nil)
	}
	return fmt.Sprintf("%s_%s_%s%s.%s", p.GetNumber(), p.FromDate, p.ToDate, suffix, format)
}
