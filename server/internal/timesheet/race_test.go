package timesheet_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/api"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

// sendConcurrently runs requestCount requests at once and counts the responses by status.
func sendConcurrently(requestCount int, send func(index int) *servertest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

func TestConcurrentCreationsStopAt24Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	counts := sendConcurrently(12, func(int) *servertest.Response { return f.postEntry(f.newBody(today, 5*hours.One)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4, http.StatusUnprocessableEntity: 8}, counts)
	assert.Equal(t, 1, f.Server.CountRows("time_reports", "total_hours = 20"))
}

func TestConcurrentMovesAndCreationsStopAt24Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var entries []api.TimeEntry
	for index := range 6 {
		entries = append(entries, f.addEntry(lastWeek.AddDays(index), 10*hours.One))
	}

	counts := sendConcurrently(12, func(index int) *servertest.Response {
		if index%2 == 0 {
			return f.patchEntry(entries[index/2], servertest.JSON{"workDate": today})
		}
		return f.postEntry(f.newBody(today, 10*hours.One))
	})

	assert.Equal(t, 10, counts[http.StatusUnprocessableEntity])
	assert.Equal(t, 2, f.Server.CountRows("time_entries", "work_date = ?", today))
	assert.Zero(t, f.Server.CountRows("time_reports", "total_hours <> (SELECT coalesce(sum(hours), 0) FROM time_entries WHERE report_id = time_reports.id)"))
}

func TestConcurrentCopiesOfACreationStoreOneEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.newBody(today, 8*hours.One)

	counts := sendConcurrently(8, func(int) *servertest.Response { return f.postEntry(body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 7}, counts)
	assert.Equal(t, 1, f.Server.CountRows("time_reports", "total_hours = 8"))
}

func TestConcurrentCopiesOfAnEditApplyOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, hours.One)
	edit := servertest.JSON{"mutationId": uuid.New(), "hours": 8}

	counts := sendConcurrently(8, func(int) *servertest.Response { return f.patchEntry(entry, edit) })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, counts)
	assert.Equal(t, 2, f.getReport(entry.ReportID).Version)
}

func TestEntryRacingSubmitIsSubmittedOrRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var submittedHours hours.Amount

	for weekIndex := range 10 {
		weekStart := thisWeek.AddDays(-7 * weekIndex)
		entry := f.addEntry(weekStart, hours.One)
		var submitted api.TimeReport

		counts := sendConcurrently(5, func(index int) *servertest.Response {
			switch index {
			case 0:
				return f.patchEntry(entry, servertest.JSON{"hours": 2})
			case 1:
				response := f.postSubmit(entry.ReportID)
				submitted = servertest.Decode[api.TimeReport](response, http.StatusOK)
				return response
			default:
				return f.postEntry(f.newBody(weekStart, hours.One))
			}
		})

		stored := f.getReport(entry.ReportID)
		assert.Equal(t, 5, counts[http.StatusOK]+counts[http.StatusCreated]+counts[http.StatusConflict])
		assert.Len(t, stored.Entries, 1+counts[http.StatusCreated])
		assert.Equal(t, submitted.TotalHours, stored.Days[0].EnteredHours)
		assert.Equal(t, submitted.Version, stored.Version)
		submittedHours += submitted.TotalHours
	}

	assert.Equal(t, 1, f.Server.CountRows("project_totals", "pending_hours = ?", submittedHours))
}

func TestConcurrentSubmitsCountTheHoursOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.addEntry(today, 8*hours.One)

	counts := sendConcurrently(4, func(int) *servertest.Response { return f.postSubmit(entry.ReportID) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, counts)
	assert.Equal(t, 1, f.Server.CountRows("project_totals", "pending_hours = 8"))
}
