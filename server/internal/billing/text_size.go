package billing

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

const (
	// maxTextLineCount is about 5,000 pages. It bounds the memory of a PDF, all of whose pages fpdf holds.
	maxTextLineCount      = 250_000
	charactersPerTextLine = 50
)

// countTextLines estimates how many lines the descriptions of a timesheet take in its PDF.
func countTextLines(db *gorm.DB, timesheetID uuid.UUID) (int64, error) {
	var textLineCount int64
	err := queryLines(db, timesheetID).
		Select("coalesce(sum((length(description) - 1) / ? + cardinality(string_to_array(description, chr(10)))), 0)", charactersPerTextLine).
		Scan(&textLineCount).Error
	return textLineCount, err
}

func checkTextSize(db *gorm.DB, timesheet model.ClientTimesheet) error {
	textLineCount, err := countTextLines(db, timesheet.ID)
	if err == nil && textLineCount > maxTextLineCount {
		return problem.Unprocessable("timesheet_too_much_text", "from %s to %s selects descriptions that print as %d lines; the limit is %d",
			timesheet.FromDate, timesheet.ToDate, textLineCount, maxTextLineCount).WithField("to")
	}
	return err
}
