package document

const (
	cellPadding  = 6.0
	rowPadding   = 3.5
	headerHeight = 20.0
	groupHeight  = 21.0
)

var (
	cellStyle   = textStyle{size: 8.5, color: textColor}
	totalStyle  = textStyle{size: 9, isBold: true, color: textColor}
	headerStyle = textStyle{size: 8, isBold: true, color: mutedColor}
	groupStyle  = textStyle{size: 8.5, isBold: true, color: brandColor}
)

// column has a width of 0 when it takes the space that the others leave.
type column struct {
	title    string
	width    float64
	isNumber bool
}

// table draws rows across pages, and repeats its header and its group's title on each.
type table struct {
	*canvas
	columns    []column
	groupTitle string
}

func (c *canvas) startTable(columns ...column) *table {
	freeWidth := contentWidth
	for _, current := range columns {
		freeWidth -= current.width
	}
	for index := range columns {
		if columns[index].width == 0 {
			columns[index].width = freeWidth
		}
	}
	started := &table{canvas: c, columns: columns}
	started.drawHeader()
	return started
}

func (t *table) drawHeader() {
	t.fillBox(margin, t.y, contentWidth, headerHeight, 5, cardColor)
	x := margin
	for _, current := range t.columns {
		t.drawCellLine(current, current.title, headerStyle, x, t.y+4.5)
		x += current.width
	}
	t.y += headerHeight
}

func (t *table) drawCellLine(current column, line string, style textStyle, x, y float64) {
	if current.isNumber {
		t.drawLineRightAligned(line, style, x+current.width-cellPadding, y)
	} else {
		t.drawLine(line, style, x+cellPadding, y)
	}
}

// drawRow keeps a row on one page, with its group's title, unless it is taller than a page.
func (t *table) drawRow(groupTitle string, style textStyle, texts ...string) {
	cells, lineCount := make([][]string, len(t.columns)), 1
	for index, current := range t.columns {
		cells[index] = t.wrapText(texts[index], style, current.width-2*cellPadding)
		lineCount = max(lineCount, len(cells[index]))
	}
	height := float64(lineCount)*style.getLineHeight() + 2*rowPadding
	if height > contentBottom-margin-headerHeight-groupHeight {
		height = style.getLineHeight() + 2*rowPadding
	}
	t.prepareRow(groupTitle, height)

	t.y += rowPadding
	for lineIndex := range lineCount {
		t.prepareRow(groupTitle, style.getLineHeight())
		x := margin
		for index, current := range t.columns {
			if lineIndex < len(cells[index]) {
				t.drawCellLine(current, cells[index][lineIndex], style, x, t.y)
			}
			x += current.width
		}
		t.y += style.getLineHeight()
	}
	t.y += rowPadding
	t.drawRule(margin, t.y, contentWidth)
}

// prepareRow reserves space for height below the title of the group, which is empty for no group.
func (t *table) prepareRow(groupTitle string, height float64) {
	if groupTitle != "" && groupTitle != t.groupTitle {
		height += groupHeight
	}
	if !t.hasSpace(height) {
		t.addPage()
		t.drawHeader()
		t.groupTitle = ""
	}
	if groupTitle != "" && groupTitle != t.groupTitle {
		t.drawLine(groupTitle, groupStyle, margin+cellPadding, t.y+8)
		t.y += groupHeight
	}
	t.groupTitle = groupTitle
}
