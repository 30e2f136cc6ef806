package billing

import (
	"iter"

	"sitehour/server/internal/optional"
	"sitehour/server/internal/spreadsheet"
)

func (p presentation) newColumn(messageID string, width float64) spreadsheet.Column {
	return spreadsheet.Column{Title: p.translate(messageID, nil), Width: width}
}

// addMoneyColumns and addMoneyCells add nothing when amounts are left out.
func (p presentation) addMoneyColumns(columns ...spreadsheet.Column) []spreadsheet.Column {
	if !p.showsAmounts {
		return columns
	}
	return append(columns, p.newColumn("rate", 12), p.newColumn("amount", 16), p.newColumn("currency", 10))
}

func (p presentation) addMoneyCells(row spreadsheet.Row, hourlyRate, amount *string) spreadsheet.Row {
	if !p.showsAmounts {
		return row
	}
	return append(row, p.newMoneyCell(hourlyRate), p.newMoneyCell(amount), spreadsheet.Text(p.Currency))
}

func (p presentation) newMoneyCell(number *string) spreadsheet.Cell {
	if number == nil {
		return spreadsheet.Cell{}
	}
	return spreadsheet.Decimal(*number, getDecimalCount(p.Currency))
}

// buildLineTable has one row per line and no total, so that it can be sorted, filtered and summed.
func (p presentation) buildLineTable(lines iter.Seq2[line, error]) spreadsheet.Table {
	number := p.GetNumber()
	return spreadsheet.Table{
		Name: p.translate("dailyLines", nil),
		Columns: p.addMoneyColumns(
			p.newColumn("timesheet", 12), p.newColumn("client", 24), p.newColumn("date", 12), p.newColumn("person", 26),
			p.newColumn("projectCode", 12), p.newColumn("project", 26), p.newColumn("orderNumber", 16),
			p.newColumn("workDescription", 60), p.newColumn("hours", 10),
		),
		Rows: func(yield func(spreadsheet.Row, error) bool) {
			for current, err := range lines {
				row := spreadsheet.Row{
					spreadsheet.Text(number), spreadsheet.Text(p.ClientName), spreadsheet.Date(current.WorkDate),
					spreadsheet.Text(current.EmployeeName), spreadsheet.Text(current.Project.Code), spreadsheet.Text(current.Project.Name),
					spreadsheet.Text(optional.ValueOr(current.Project.PurchaseOrderNumber, "")),
					spreadsheet.Text(current.Description), spreadsheet.Hours(current.Hours),
				}
				if !yield(p.addMoneyCells(row, current.HourlyRate, current.Amount), err) {
					return
				}
			}
		},
	}
}

func (p presentation) buildSummaryTable() spreadsheet.Table {
	var rows []spreadsheet.Row
	for _, person := range p.People {
		row := spreadsheet.Row{spreadsheet.Text(person.EmployeeName), spreadsheet.Hours(person.Hours)}
		rows = append(rows, p.addMoneyCells(row, person.HourlyRate, person.Amount))
	}
	total := spreadsheet.Row{spreadsheet.Text(p.translate("total", nil)), spreadsheet.Hours(p.TotalHours)}
	return spreadsheet.Table{
		Name:    p.translate("summary", nil),
		Columns: p.addMoneyColumns(p.newColumn("person", 32), p.newColumn("hours", 12)),
		Rows:    spreadsheet.ListRows(append(rows, p.addMoneyCells(total, nil, &p.TotalAmount))),
	}
}
