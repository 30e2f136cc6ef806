package payroll

import (
	"iter"
	"strconv"
	"unicode/utf8"

	"sitehour/server/internal/api"
	"sitehour/server/internal/i18n"
	"sitehour/server/internal/spreadsheet"
)

const (
	minColumnWidth  = 12
	nameColumnWidth = 30
	noteColumnWidth = 130
	titlePadding    = 2
)

func translateMessage(language api.Language, messageID string) string {
	return i18n.Translate(language, "payroll."+messageID, nil)
}

// buildSummaryTable has one row per employee and no total, so that payroll software can import it.
func buildSummaryTable(language api.Language, dates period, rows iter.Seq2[api.PayrollRow, error]) spreadsheet.Table {
	columns := []spreadsheet.Column{{Title: translateMessage(language, "employee"), Width: nameColumnWidth}}
	for _, messageID := range []string{
		"employeeNo", "from", "to", "targetHours", "approvedHours", "pendingHours", "unsubmittedHours",
		"aboveTargetHours", "holidayHours", "nonWorkingDayHours", "vacationDays", "sickDays", "otherLeaveDays", "deactivatedOn",
	} {
		title := translateMessage(language, messageID)
		width := max(utf8.RuneCountInString(title)+titlePadding, minColumnWidth)
		columns = append(columns, spreadsheet.Column{Title: title, Width: float64(width)})
	}
	return spreadsheet.Table{
		Name:    translateMessage(language, "summary"),
		Columns: columns,
		Rows: func(yield func(spreadsheet.Row, error) bool) {
			for row, err := range rows {
				if !yield(buildCells(language, dates, row), err) {
					return
				}
			}
		},
	}
}

func buildCells(language api.Language, dates period, row api.PayrollRow) spreadsheet.Row {
	var deactivatedOn spreadsheet.Cell
	if row.DeactivatedOn != nil {
		deactivatedOn = spreadsheet.Date(*row.DeactivatedOn)
	}
	return spreadsheet.Row{
		spreadsheet.Text(i18n.LocalizeName(language, row.EmployeeName)), spreadsheet.Text(row.EmployeeNo),
		spreadsheet.Date(dates.from), spreadsheet.Date(dates.to),
		spreadsheet.Hours(row.TargetHours), spreadsheet.Hours(row.ApprovedHours), spreadsheet.Hours(row.PendingHours),
		spreadsheet.Hours(row.UnsubmittedHours), spreadsheet.Hours(row.AboveTargetHours), spreadsheet.Hours(row.HolidayHours),
		spreadsheet.Hours(row.NonWorkingDayHours),
		newCountCell(row.LeaveDays.Vacation), newCountCell(row.LeaveDays.Sick), newCountCell(row.LeaveDays.Other), deactivatedOn,
	}
}

func newCountCell(count int) spreadsheet.Cell {
	return spreadsheet.Decimal(strconv.Itoa(count), 0)
}

func buildNotesTable(language api.Language) spreadsheet.Table {
	var rows []spreadsheet.Row
	for _, messageID := range []string{"noPayLawNote", "statusNote", "extraHoursNote", "leaveNote"} {
		rows = append(rows, spreadsheet.Row{spreadsheet.Text(translateMessage(language, messageID))})
	}
	title := translateMessage(language, "notes")
	return spreadsheet.Table{Name: title, Columns: []spreadsheet.Column{{Title: title, Width: noteColumnWidth}}, Rows: spreadsheet.ListRows(rows)}
}
