package billing

import (
	"iter"
	"slices"
	"time"

	"gorm.io/gorm"

	"sitehour/server/internal/api"
	"sitehour/server/internal/billing/document"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/i18n"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
)

// presentation is a timesheet as one reader gets it.
type presentation struct {
	contents
	formatter
	showsAmounts bool
	firmZone     *time.Location
}

// loadPresentation leaves out amounts also when no line has a rate.
func loadPresentation(db *gorm.DB, timesheet model.ClientTimesheet, language api.Language, includeAmounts bool, firmZone *time.Location) (presentation, error) {
	loaded, err := loadContents(db, timesheet)
	for index, person := range loaded.People {
		loaded.People[index].EmployeeName = i18n.LocalizeName(language, person.EmployeeName)
	}
	for index, event := range loaded.Events {
		loaded.Events[index].ActorName = i18n.LocalizeName(language, event.ActorName)
	}
	return presentation{
		contents:     loaded,
		formatter:    newFormatter(language, timesheet.Currency),
		showsAmounts: includeAmounts && timesheet.UnratedHours < timesheet.TotalHours,
		firmZone:     firmZone,
	}, err
}

// buildDocument returns what the PDF and the sign-off page print. Without showsAmounts it holds no
// rate or amount, so neither can leak one.
func (p presentation) buildDocument() document.Timesheet {
	result := document.Timesheet{
		Language: p.language, Number: p.GetNumber(), FirmName: p.FirmName, ClientName: p.ClientName,
		Period: p.formatPeriod(p.FromDate, p.ToDate), IssueDate: p.formatDate(calendar.DateOf(p.CreatedAt, p.firmZone)),
		IsVoid: p.Status == api.ClientTimesheetStatusVoid, ShowsAmounts: p.showsAmounts,
		Total:     document.Figures{Hours: p.formatHours(p.TotalHours)},
		Signature: p.findAnswer(api.ClientTimesheetStatusSigned),
		CreatedAt: p.CreatedAt,
	}
	if p.ClientTaxID != nil {
		result.ClientTaxID = *p.ClientTaxID
	}
	if p.showsAmounts {
		result.Currency, result.Total.Amount = p.Currency, p.formatMoney(&p.TotalAmount)
		if p.UnratedHours > 0 {
			result.UnratedNote = p.translate("unratedNote", i18n.Values{"Hours": p.formatHours(p.UnratedHours)})
		}
	}
	for _, project := range p.Projects {
		result.Projects = append(result.Projects, document.Project{
			Title: project.Code + " · " + project.Name, OrderNumber: optional.ValueOr(project.PurchaseOrderNumber, ""),
		})
	}
	for _, person := range p.People {
		figures := p.buildFigures(person.Hours, person.HourlyRate, person.Amount)
		result.People = append(result.People, document.Person{Name: person.EmployeeName, Figures: figures})
	}
	return result
}

func (p presentation) buildFigures(workedHours hours.Amount, hourlyRate, amount *string) document.Figures {
	figures := document.Figures{Hours: p.formatHours(workedHours)}
	if p.showsAmounts {
		figures.Rate, figures.Amount = p.formatMoney(hourlyRate), p.formatMoney(amount)
	}
	return figures
}

// findAnswer returns the newest answer of a contact that set status, or nil.
func (p presentation) findAnswer(status api.ClientTimesheetStatus) *document.Answer {
	for _, event := range slices.Backward(p.Events) {
		if event.Status == status {
			return &document.Answer{
				Name: event.ActorName, Email: optional.ValueOr(event.ContactEmail, ""),
				Time: p.formatInstant(event.CreatedAt, p.firmZone), Comment: optional.ValueOr(event.Comment, ""),
			}
		}
	}
	return nil
}

func (p presentation) formatLines(lines iter.Seq2[line, error]) iter.Seq2[document.Line, error] {
	return func(yield func(document.Line, error) bool) {
		var previousDate calendar.Date
		var day string
		for current, err := range lines {
			if err != nil {
				yield(document.Line{}, err)
				return
			}
			formatted := document.Line{
				StartsDay: current.WorkDate != previousDate, PersonName: current.EmployeeName, Description: current.Description,
				Figures: p.buildFigures(current.Hours, current.HourlyRate, current.Amount),
			}
			if formatted.StartsDay {
				previousDate, day = current.WorkDate, p.formatDay(current.WorkDate)
			}
			formatted.Day = day
			if len(p.Projects) > 1 {
				formatted.ProjectCode = current.Project.Code
			}
			if !yield(formatted, nil) {
				return
			}
		}
	}
}
