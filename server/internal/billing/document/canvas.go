package document

import (
	"bytes"
	"strings"

	"codeberg.org/go-pdf/fpdf"
)

// Measures are in points, on A4.
const (
	pageWidth     = 595.28
	pageHeight    = 841.89
	margin        = 44.0
	contentWidth  = pageWidth - 2*margin
	contentBottom = pageHeight - 60
	fontFamily    = "NotoSans"
)

type color struct{ red, green, blue int }

var (
	textColor        = color{0x0D, 0x0D, 0x0D}
	mutedColor       = color{0x60, 0x60, 0x60}
	brandColor       = color{0x5B, 0x4C, 0xCC}
	brandFillColor   = color{0xE4, 0xE2, 0xFA}
	cardColor        = color{0xF0, 0xF3, 0xF7}
	borderColor      = color{0xE0, 0xE5, 0xEB}
	successColor     = color{0x0E, 0x7A, 0x41}
	successFillColor = color{0xDF, 0xF5, 0xE6}
	dangerColor      = color{0xB9, 0x32, 0x32}
)

type textStyle struct {
	size   float64
	isBold bool
	color  color
}

func (s textStyle) getLineHeight() float64 {
	return s.size * 1.4
}

// canvas draws wrapped text and shapes. fpdf keeps every page uncompressed in memory, so canvas
// writes a font or colour only when it changes.
type canvas struct {
	pdf *fpdf.Fpdf
	// style is the current page's; its size is 0 when it is unknown.
	style textStyle
	// y is the top of the free space on the current page.
	y float64
}

func newCanvas() *canvas {
	pdf := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitPoint, fpdf.PageSizeA4, "")
	pdf.SetAutoPageBreak(false, 0)
	pdf.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(regularFont))
	pdf.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(boldFont))
	return &canvas{pdf: pdf}
}

func (c *canvas) addPage() {
	c.pdf.AddPage()
	c.pdf.SetDrawColor(borderColor.red, borderColor.green, borderColor.blue)
	c.pdf.SetLineWidth(0.5)
	c.style, c.y = textStyle{}, margin
}

func (c *canvas) goToPage(pageNumber int) {
	c.pdf.SetPage(pageNumber)
	c.style = textStyle{}
}

func (c *canvas) hasSpace(height float64) bool {
	return c.y+height <= contentBottom
}

// reserveSpace starts a new page unless height fits on this one.
func (c *canvas) reserveSpace(height float64) {
	if !c.hasSpace(height) {
		c.addPage()
	}
}

func (c *canvas) setStyle(style textStyle) {
	if style == c.style {
		return
	}
	c.style = style
	weight := ""
	if style.isBold {
		weight = "B"
	}
	c.pdf.SetFont(fontFamily, weight, style.size)
	// With equal text and fill colours, fpdf does not repeat the colour for each text.
	c.pdf.SetFillColor(style.color.red, style.color.green, style.color.blue)
	c.pdf.SetTextColor(style.color.red, style.color.green, style.color.blue)
}

func (c *canvas) fillBox(x, y, width, height, radius float64, fill color) {
	c.pdf.SetFillColor(fill.red, fill.green, fill.blue)
	c.pdf.RoundedRect(x, y, width, height, radius, "1234", "F")
	c.style = textStyle{}
}

func (c *canvas) drawRule(x, y, width float64) {
	c.pdf.Line(x, y, x+width, y)
}

// wrapText returns text as printable lines no wider than width. It breaks a word only when that
// word alone is too wide.
func (c *canvas) wrapText(text string, style textStyle, width float64) []string {
	c.setStyle(style)
	var lines []string
	for paragraph := range strings.Lines(makePrintable(text)) {
		for rest := strings.TrimSpace(paragraph); rest != ""; {
			end := c.findLineEnd(rest, width)
			lines = append(lines, strings.TrimSpace(rest[:end]))
			rest = strings.TrimSpace(rest[end:])
		}
	}
	return lines
}

// findLineEnd returns the byte index at which the first line of text ends.
func (c *canvas) findLineEnd(text string, width float64) int {
	if c.pdf.GetStringWidth(text) <= width {
		return len(text)
	}
	lastSpaceIndex, lineWidth := 0, 0.0
	for index, character := range text {
		if character == ' ' {
			lastSpaceIndex = index
		}
		lineWidth += c.pdf.GetStringWidth(string(character))
		if lineWidth > width && index > 0 {
			if lastSpaceIndex > 0 {
				return lastSpaceIndex
			}
			return index
		}
	}
	return len(text)
}

// drawLine draws one line of wrapText in a line box whose top is y.
func (c *canvas) drawLine(line string, style textStyle, x, y float64) {
	c.setStyle(style)
	c.pdf.Text(x, y+style.size*1.06, line)
}

func (c *canvas) drawLineRightAligned(line string, style textStyle, right, y float64) {
	c.setStyle(style)
	c.drawLine(line, style, right-c.pdf.GetStringWidth(line), y)
}

// paragraph is a text in one style.
type paragraph struct {
	text  string
	style textStyle
}

// wrapParagraph ignores line feeds, with which a name could be taller than the page.
func (c *canvas) wrapParagraph(current paragraph, width float64) []string {
	return c.wrapText(strings.ReplaceAll(current.text, "\n", " "), current.style, width)
}

func (c *canvas) measureParagraphs(width float64, paragraphs ...paragraph) (height float64) {
	for _, current := range paragraphs {
		height += float64(len(c.wrapParagraph(current, width))) * current.style.getLineHeight()
	}
	return height
}

// drawParagraphs draws one below the other from y, and returns the y below the last.
func (c *canvas) drawParagraphs(x, y, width float64, paragraphs ...paragraph) float64 {
	for _, current := range paragraphs {
		for _, line := range c.wrapParagraph(current, width) {
			c.drawLine(line, current.style, x, y)
			y += current.style.getLineHeight()
		}
	}
	return y
}
