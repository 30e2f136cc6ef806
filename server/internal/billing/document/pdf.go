package document

import (
	"cmp"
	"io"
	"iter"
	"slices"
)

const (
	sectionGap = 22.0
	boxPadding = 14.0
	boxRadius  = 10.0
	// sectionStartHeight keeps a section's title with its header and first row.
	sectionStartHeight = 110.0
)

var (
	firmStyle    = textStyle{size: 18, isBold: true, color: textColor}
	numberStyle  = textStyle{size: 18, isBold: true, color: brandColor}
	sectionStyle = textStyle{size: 11.5, isBold: true, color: textColor}
	valueStyle   = textStyle{size: 10.5, isBold: true, color: textColor}
	figureStyle  = textStyle{size: 16, isBold: true, color: brandColor}
	labelStyle   = textStyle{size: 8.5, color: mutedColor}
	footerStyle  = textStyle{size: 7.5, color: mutedColor}
)

type pdfWriter struct {
	*canvas
	Timesheet
}

// WritePDF writes the timesheet with its lines and its sign-off, on numbered A4 pages.
func WritePDF(output io.Writer, timesheet Timesheet, lines iter.Seq2[Line, error]) error {
	writer := pdfWriter{canvas: newCanvas(), Timesheet: timesheet}
	writer.pdf.SetTitle(timesheet.Translate("timesheet")+" "+timesheet.Number, true)
	writer.pdf.SetAuthor(makePrintable(timesheet.FirmName), true)
	writer.pdf.SetCreator("Sitehour", true)
	writer.pdf.SetLang(string(timesheet.Language))
	writer.pdf.SetCreationDate(timesheet.CreatedAt)

	writer.addPage()
	writer.drawHeading()
	writer.drawTotals()
	writer.drawProjects()
	writer.drawPeople()
	if err := writer.drawLines(lines); err != nil {
		return err
	}
	writer.drawSignOff()
	writer.drawFooters()
	return writer.pdf.Output(output)
}

func (w pdfWriter) drawHeading() {
	const numberWidth, clientWidth, periodWidth = 160.0, 250.0, 170.0
	right := margin + contentWidth
	w.fillBox(0, 0, pageWidth, 6, 0, brandColor)
	w.drawLineRightAligned(w.Number, numberStyle, right, w.y)
	status := paragraph{w.Translate("timesheet"), labelStyle}
	if w.IsVoid {
		status = paragraph{w.Translate("void"), textStyle{size: 12, isBold: true, color: dangerColor}}
	}
	w.drawLineRightAligned(status.text, status.style, right, w.y+numberStyle.getLineHeight())
	w.y = max(w.y+42, w.drawParagraphs(margin, w.y, contentWidth-numberWidth, paragraph{w.FirmName, firmStyle})) + 10
	w.drawRule(margin, w.y, contentWidth)
	w.y += 14

	client := []paragraph{{w.Translate("client"), labelStyle}, {w.ClientName, valueStyle}}
	if w.ClientTaxID != "" {
		client = append(client, paragraph{w.Translate("taxId") + " " + w.ClientTaxID, labelStyle})
	}
	w.drawParagraphs(margin+clientWidth, w.y, periodWidth, paragraph{w.Translate("period"), labelStyle}, paragraph{w.Period, valueStyle})
	w.drawParagraphs(margin+clientWidth+periodWidth, w.y, contentWidth-clientWidth-periodWidth,
		paragraph{w.Translate("issued"), labelStyle}, paragraph{w.IssueDate, valueStyle})
	w.y = w.drawParagraphs(margin, w.y, clientWidth-16, client...) + 16
}

func (w pdfWriter) drawTotals() {
	const height, amountOffset = 58.0, 250.0
	w.fillBox(margin, w.y, contentWidth, height, boxRadius, brandFillColor)
	caption := textStyle{size: 8.5, color: textColor}
	w.drawParagraphs(margin+boxPadding, w.y+12, amountOffset-boxPadding,
		paragraph{w.Translate("totalHours"), caption}, paragraph{w.Total.Hours + " h", figureStyle})
	if w.ShowsAmounts {
		w.drawParagraphs(margin+amountOffset, w.y+12, contentWidth-amountOffset,
			paragraph{w.Translate("totalAmount"), caption}, paragraph{w.Total.Amount + " " + w.Currency, figureStyle})
	}
	w.y += height
	if w.UnratedNote != "" {
		w.y = w.drawParagraphs(margin, w.y+6, contentWidth, paragraph{w.UnratedNote, labelStyle})
	}
}

func (w pdfWriter) startSection(messageID string, height float64) {
	w.y += sectionGap
	w.reserveSpace(height)
	w.y = w.drawParagraphs(margin, w.y, contentWidth, paragraph{w.Translate(messageID), sectionStyle}) + 6
}

func (w pdfWriter) drawProjects() {
	w.y += 16
	projects := w.startTable(column{title: w.Translate("project")}, column{title: w.Translate("orderNumber"), width: contentWidth - 250 + cellPadding})
	for _, project := range w.Projects {
		projects.drawRow("", cellStyle, project.Title, cmp.Or(project.OrderNumber, "–"))
	}
}

// getFigureColumns sizes the columns for their widest figures, so that no number is wrapped.
func (w pdfWriter) getFigureColumns() []column {
	columns := []column{w.newFigureColumn("hours", w.Total.Hours)}
	if !w.ShowsAmounts {
		return columns
	}
	widestRate := slices.MaxFunc(w.People, func(a, b Person) int { return len(a.Rate) - len(b.Rate) }).Rate
	return append(columns, w.newFigureColumn("ratePerHour", widestRate), w.newFigureColumn("amount", w.Total.Amount))
}

func (w pdfWriter) newFigureColumn(messageID, widestFigure string) column {
	title := w.Translate(messageID)
	w.setStyle(totalStyle)
	width := max(w.pdf.GetStringWidth(title), w.pdf.GetStringWidth(widestFigure))
	return column{title: title, width: width + 2*cellPadding + 2, isNumber: true}
}

func (w pdfWriter) drawPeople() {
	w.startSection("summary", sectionStartHeight)
	people := w.startTable(append([]column{{title: w.Translate("person")}}, w.getFigureColumns()...)...)
	for _, person := range w.People {
		people.drawRow("", cellStyle, person.Name, person.Hours, person.Rate, person.Amount)
	}
	people.drawRow("", totalStyle, w.Translate("total"), w.Total.Hours, "", w.Total.Amount)
}

func (w pdfWriter) drawLines(lines iter.Seq2[Line, error]) error {
	w.startSection("dailyLines", sectionStartHeight)
	textColumns := []column{{title: w.Translate("person"), width: 112}, {title: w.Translate("workDescription")}}
	rows := w.startTable(append(textColumns, w.getFigureColumns()...)...)
	for line, err := range lines {
		if err != nil {
			return err
		}
		description := line.Description
		if line.ProjectCode != "" {
			description = line.ProjectCode + " · " + description
		}
		rows.drawRow(line.Day, cellStyle, line.PersonName, description, line.Hours, line.Rate, line.Amount)
	}
	rows.drawRow("", totalStyle, w.Translate("total"), "", w.Total.Hours, "", w.Total.Amount)
	return nil
}

func (w pdfWriter) drawSignOff() {
	const titleHeight, textWidth = 24.0, contentWidth - 2*boxPadding
	statement := paragraph{w.Translate("statement"), cellStyle}
	paragraphs, fill, fieldsHeight := []paragraph{statement}, cardColor, 52.0
	switch {
	case w.IsVoid:
		paragraphs, fieldsHeight = []paragraph{{w.Translate("voidNote"), textStyle{size: 9, isBold: true, color: dangerColor}}}, 0
	case w.Signature != nil:
		fill, fieldsHeight = successFillColor, 0
		paragraphs = []paragraph{
			{w.Translate("signedElectronically"), textStyle{size: 8.5, isBold: true, color: successColor}},
			{w.Signature.Name, textStyle{size: 15, isBold: true, color: textColor}},
			{w.Signature.Email + " · " + w.Signature.Time, labelStyle},
			statement,
		}
	}

	height := w.measureParagraphs(textWidth, paragraphs...) + fieldsHeight + 2*boxPadding
	w.startSection("signOff", titleHeight+height)
	w.fillBox(margin, w.y, contentWidth, height, boxRadius, fill)
	bottom := w.drawParagraphs(margin+boxPadding, w.y+boxPadding, textWidth, paragraphs...)
	if fieldsHeight > 0 {
		w.drawSignatureFields(bottom+38, textWidth)
	}
}

// drawSignatureFields draws the lines for a client who signs on paper.
func (w pdfWriter) drawSignatureFields(y, width float64) {
	const gap = 16.0
	fieldWidth := (width - 2*gap) / 3
	w.pdf.SetDrawColor(mutedColor.red, mutedColor.green, mutedColor.blue)
	for index, messageID := range []string{"name", "date", "signature"} {
		x := margin + boxPadding + float64(index)*(fieldWidth+gap)
		w.drawRule(x, y, fieldWidth)
		w.drawLine(w.Translate(messageID), labelStyle, x, y+3)
	}
}

// drawFooters runs last, when the page count is known. fpdf's alias for that count would also
// replace the same characters in a user's text.
func (w pdfWriter) drawFooters() {
	const y = pageHeight - 42
	reference := w.Number
	if w.IsVoid {
		reference += " · " + w.Translate("void")
	}
	referenceLine := w.wrapText(reference+" · "+w.Period+" · "+w.FirmName, footerStyle, contentWidth-100)[0]
	pageCount := w.pdf.PageCount()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		w.goToPage(pageNumber)
		w.drawLine(referenceLine, footerStyle, margin, y)
		w.drawLineRightAligned(w.FormatPageNumber(pageNumber, pageCount), footerStyle, margin+contentWidth, y)
	}
}
