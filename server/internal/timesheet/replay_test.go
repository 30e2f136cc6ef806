package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

// laterChanges are what can happen to an entry before a delayed copy of a request arrives.
var laterChanges = map[string]func(f fixture, entry api.TimeEntry){
	"nothing": func(fixture, api.TimeEntry) {},
	"edit": func(f fixture, entry api.TimeEntry) {
		f.patchEntry(entry, servertest.JSON{"mutationId": uuid.New(), "hours": 2, "workDate": lastWeek}).Expect(http.StatusOK)
	},
	"deletion":        func(f fixture, entry api.TimeEntry) { f.deleteEntry(entry).Expect(http.StatusNoContent) },
	"submission":      func(f fixture, entry api.TimeEntry) { f.SubmitReport(f.Employee, entry.ReportID) },
	"project closure": func(f fixture, _ api.TimeEntry) { f.closeProject() },
}

func TestReplayedCreationChangesNothing(t *testing.T) {
	t.Parallel()
	for name, applyChange := range laterChanges {
		t.Run("after "+name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			body := f.newBody(today, 20*hours.One)
			entry := servertest.Decode[api.TimeEntry](f.postEntry(body), http.StatusCreated)
			applyChange(f, entry)
			before := f.Server.DumpTables()

			replayed := servertest.Decode[api.TimeEntry](f.postEntry(body), http.StatusOK)

			assert.Equal(t, entry.ID, replayed.ID)
			assert.Equal(t, before, f.Server.DumpTables())
		})
	}
}

func TestReplayedEditChangesNothing(t *testing.T) {
	t.Parallel()
	for name, applyChange := range laterChanges {
		t.Run("after "+name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			entry := f.addEntry(today, hours.One)
			edit := servertest.JSON{"mutationId": uuid.New(), "hours": 8}
			f.patchEntry(entry, edit).Expect(http.StatusOK)
			applyChange(f, entry)
			before := f.Server.DumpTables()

			f.patchEntry(entry, edit).Expect(http.StatusOK)

			assert.Equal(t, before, f.Server.DumpTables())
		})
	}
}

func TestReplayedDeletionSucceedsAfterSubmission(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, hours.One)
	f.deleteEntry(entry).Expect(http.StatusNoContent)
	f.AddReport(f.Employee, thisWeek, 8*hours.One)
	before := f.Server.DumpTables()

	f.deleteEntry(entry).Expect(http.StatusNoContent)

	assert.Equal(t, before, f.Server.DumpTables())
}

func TestRefusedEditCanBeSentAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry, other := f.addEntry(today, hours.One), f.addEntry(today, 20*hours.One)
	edit := servertest.JSON{"mutationId": uuid.New(), "hours": 8}
	f.patchEntry(entry, edit).ExpectProblem(http.StatusUnprocessableEntity, "daily_hours_exceeded")
	f.deleteEntry(other).Expect(http.StatusNoContent)

	edited := servertest.Decode[api.TimeEntry](f.patchEntry(entry, edit), http.StatusOK)

	assert.Equal(t, 8*hours.One, edited.Hours)
}

func TestNewEditOfDeletedEntryIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, hours.One)
	f.deleteEntry(entry).Expect(http.StatusNoContent)

	f.patchEntry(entry, servertest.JSON{"mutationId": uuid.New(), "hours": 8}).ExpectProblem(http.StatusNotFound, "not_found")
}

func TestColleaguesEntryIDIsNotAReplay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.newBody(today, hours.One)
	f.postEntry(body).Expect(http.StatusCreated)
	before := f.Server.DumpTables()

	f.Colleague.Post("/time-entries", body).ExpectProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, before, f.Server.DumpTables())
}
