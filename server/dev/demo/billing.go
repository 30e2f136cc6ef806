package demo

import (
	"context"
	"fmt"
	"path"
	"strings"

	"sitehour/server/internal/application"
	"sitehour/server/internal/billing"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
)

// clientTimesheet covers the four weeks from firstWeek, which counts from the start of the replay.
type clientTimesheet struct {
	project   string
	firstWeek int
	status    string
}

// The last four weeks stay unbilled.
var clientTimesheets = []clientTimesheet{
	{compressor, 0, "invoiced"}, {substation, 0, "invoiced"}, {automation, 0, "void"}, {automation, 0, "invoiced"}, {migration, 0, "invoiced"},
	{compressor, 4, "signed"}, {substation, 4, "sent"}, {automation, 4, "disputed"}, {migration, 4, "draft"},
}

var signerNames = map[string]string{
	compressor: "Ola Nordmann", substation: "Britta Halden", automation: "Kenji Mori", migration: "Grace Adeyemi",
}

// linkRecorder is a mail.Mailer that keeps the token of the last sign-off link.
type linkRecorder struct{ token string }

func (r *linkRecorder) Send(_ context.Context, message mail.Message) error {
	r.token = path.Base(string(message.ButtonURL))
	return nil
}

func (s *seeder) billClients() {
	for index, timesheet := range clientTimesheets {
		from := s.firstDate.AddDays(7 * timesheet.firstWeek)
		setDay := func(dayCount int) { s.setClock(from.AddDays(28+dayCount).At("10:40", s.zone)) }
		setDay(1)
		timesheetPath := "/client-timesheets/" + s.create(manager, "/client-timesheets", object{
			"clientCompanyId": s.ids[sites[timesheet.project].client], "from": from, "to": from.AddDays(27),
		})
		if timesheet.status == "void" {
			s.post(manager, timesheetPath+"/void", nil)
		}
		if timesheet.status == "void" || timesheet.status == "draft" {
			continue
		}

		signerName := signerNames[timesheet.project]
		token := s.mailSignOffLink(timesheetPath, strings.ToLower(strings.ReplaceAll(signerName, " ", "."))+"@client.example")
		signOff := &billing.Handler{Dependencies: s.dependencies}
		setDay(3)
		switch timesheet.status {
		case "disputed":
			check(signOff.DisputeTimesheet(s.ctx, token, "The line stood still on the last Friday, and the gate log shows nobody on site after 12:00."))
		case "signed", "invoiced":
			check(signOff.SignTimesheet(s.ctx, token, signerName))
		}
		if timesheet.status == "invoiced" {
			setDay(4)
			s.post(manager, timesheetPath+"/invoice", object{"invoiceNumber": fmt.Sprintf("INV-%d", 1041+index)})
		}
	}
}

// mailSignOffLink sends the timesheet, runs its mail job and returns the link's token.
func (s *seeder) mailSignOffLink(timesheetPath, address string) string {
	s.post(manager, timesheetPath+"/send", object{"emails": []string{address}})
	var message model.OutboxMessage
	check(s.dependencies.DB.Where("kind = 'sign_off_mail'").Last(&message).Error)
	dependencies, recorder := *s.dependencies, &linkRecorder{}
	dependencies.Mailer = recorder
	check(application.NewJobRegistry(&dependencies).Deliver(s.ctx, message.ID))
	return recorder.token
}
