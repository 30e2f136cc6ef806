// Package document lays out a client timesheet as a PDF and as the sign-off page. It gets text
// that is already formatted, and reads no database.
package document

import (
	"time"

	"sitehour/server/internal/api"
	"sitehour/server/internal/i18n"
)

// Timesheet is everything that a document prints, apart from the lines.
type Timesheet struct {
	Language    api.Language
	Number      string
	FirmName    string
	ClientName  string
	ClientTaxID string
	Period      string
	IssueDate   string
	CreatedAt   time.Time
	IsVoid      bool
	Projects    []Project
	People      []Person
	Total       Figures
	// Currency, UnratedNote and every Rate and Amount are empty without ShowsAmounts.
	ShowsAmounts bool
	Currency     string
	UnratedNote  string
	// Signature is nil until a contact has signed.
	Signature *Answer
}

// Translate returns the billing message messageID in the document's language.
func (t Timesheet) Translate(messageID string) string {
	return i18n.Translate(t.Language, "billing."+messageID, i18n.Values{"Firm": t.FirmName, "Currency": t.Currency})
}

// FormatPageNumber returns a text such as "Page 2 of 7".
func (t Timesheet) FormatPageNumber(pageNumber, pageCount int) string {
	return i18n.Translate(t.Language, "billing.pageNumber", i18n.Values{"Number": pageNumber, "Total": pageCount})
}

// Project is a project with hours on the timesheet. OrderNumber can be empty.
type Project struct {
	Title       string
	OrderNumber string
}

// Figures are the number columns of a row.
type Figures struct {
	Hours  string
	Rate   string
	Amount string
}

// Person is a row of the summary.
type Person struct {
	Name string
	Figures
}

// Line is one entry. ProjectCode is empty when the timesheet has a single project.
type Line struct {
	Day         string
	StartsDay   bool
	PersonName  string
	ProjectCode string
	Description string
	Figures
}

// Answer is a contact's signature or dispute.
type Answer struct {
	Name    string
	Email   string
	Time    string
	Comment string
}
