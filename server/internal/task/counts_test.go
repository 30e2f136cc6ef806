package task_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

// countMismatches returns the number of rows in which task_counts differs from a recount.
func countMismatches(firm *servertest.Firm) int {
	const stored = "(SELECT * FROM task_counts WHERE (todo, in_progress, blocked, done, percent_sum) <> (0, 0, 0, 0, 0))"
	const recounted = `(SELECT project_id, assignee_id, count(*) FILTER (WHERE status = 'todo'), count(*) FILTER (WHERE status = 'in_progress'),
		count(*) FILTER (WHERE status = 'blocked'), count(*) FILTER (WHERE status = 'done'), sum(percent) FROM tasks GROUP BY 1, 2)`
	return firm.Server.CountRows("(("+stored+" EXCEPT "+recounted+") UNION ALL ("+recounted+" EXCEPT "+stored+")) mismatches", "true")
}

func TestStoredCountsFollowEveryKindOfChange(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	edited, moved, deleted := firm.AddTask(firm.Employee), firm.AddTask(nil), firm.AddTask(firm.Employee)
	firm.AddTask(firm.Colleague)

	updateTask(firm.Manager, edited, servertest.JSON{"status": model.TaskBlocked, "percent": 40})
	updateTask(firm.Manager, moved, servertest.JSON{"projectId": firm.AddProject("HB-110").ID})
	firm.Manager.Delete(getPath(deleted)).Expect(http.StatusNoContent)
	firm.HR.Patch("/employees/"+firm.Colleague.ID.String(), servertest.JSON{"active": false}).Expect(http.StatusOK)

	assert.Zero(t, countMismatches(firm))
}

func TestConcurrentOppositeReassignmentsKeepTheStoredCounts(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	people := []*servertest.Person{firm.Employee, firm.Colleague}

	var group sync.WaitGroup
	for index := range 6 {
		task := firm.AddTask(people[index%2])
		group.Go(func() {
			for round := 1; round <= 3; round++ {
				response := firm.Manager.Patch(getPath(task), servertest.JSON{"assigneeId": people[(index+round)%2].ID, "percent": 10 * round})
				assert.Equal(t, http.StatusOK, response.Status)
			}
		})
	}
	group.Wait()

	assert.Zero(t, countMismatches(firm))
}

func TestProjectWhoseLastTaskWasDeletedLeavesTheProgressList(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.Manager.Delete(getPath(firm.AddTask(firm.Employee))).Expect(http.StatusNoContent)

	assert.Empty(t, getProgress(firm, "").Items)
}
