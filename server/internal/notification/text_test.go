package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/hours"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/servertest"
)

func TestTextIsInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	approveLastWeek(firm)

	for language, expected := range map[string]string{
		"en":    "Marta Keller approved your hours for 4 – 10 January.",
		"pt-BR": "Marta Keller aprovou suas horas de 4 a 10 de janeiro.",
		"es":    "Marta Keller aprobó tus horas del 4 al 10 de enero.",
	} {
		firm.Server.Exec("UPDATE accounts SET language = ? WHERE id = ?", language, firm.Employee.AccountID)

		assert.Equal(t, []string{expected}, firm.Employee.ListNotificationBodies())
	}
}

func TestWeekAcrossTwoMonthsNamesBoth(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.AddReport(firm.Employee, "2026-12-28", 8*hours.One)

	assert.Equal(t, []string{"Jonas Okafor submitted 28 December – 3 January."}, firm.Approver.ListNotificationBodies())
}

func TestNamesStayPlainText(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.Server.Exec("UPDATE projects SET name = 'R&D <b>{{.Actor}}'")

	createEvents(t, firm, newAssignmentEvent(firm))

	assert.Equal(t, []string{"Marta Keller updated your schedule for R&D <b>{{.Actor}}."}, firm.Employee.ListNotificationBodies())
}

func TestAnonymizedActorIsNotNamed(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	createEvents(t, firm, newAssignmentEvent(firm))

	firm.Server.Exec("UPDATE employees SET anonymized = true WHERE id = ?", firm.Manager.ID)

	assert.Equal(t, []string{"A former employee updated your schedule for Project NE-204."}, firm.Employee.ListNotificationBodies())
}

func TestDeletedSubjectIsSaidToBeDeleted(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	event := newAssignmentEvent(firm)
	event.Kind, event.SubjectID = notification.KindTaskAssigned, new(uuid.New())

	createEvents(t, firm, event)

	assert.Equal(t, []string{"This item has been deleted."}, firm.Employee.ListNotificationBodies())
}
