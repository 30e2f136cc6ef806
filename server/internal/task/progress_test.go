package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestOnlyAnOpenTaskDueBeforeTodayIsOverdue(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	overdue := firm.AddTask(firm.Employee, withDueDate(yesterday), withProgress(model.TaskInProgress, 50))
	dueToday := firm.AddTask(firm.Employee, withDueDate(servertest.Today))
	done := firm.AddTask(firm.Employee, withDueDate(yesterday), withProgress(model.TaskDone, 100))

	assert.Equal(t, 1, getProgress(firm, "").Items[0].OverdueCount)
	assert.True(t, getTask(firm.Employee, overdue).Overdue)
	assert.False(t, getTask(firm.Employee, dueToday).Overdue)
	assert.False(t, getTask(firm.Employee, done).Overdue)
}

func TestTodayIsTheDateInTheProjectTimeZone(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddTask(firm.Employee, withDueDate(servertest.Today))
	firm.Server.Exec("UPDATE work_locations SET time_zone = 'Australia/Brisbane'")

	firm.Server.SetNow("2027-01-14T13:59:00Z")
	assert.Zero(t, getProgress(firm, "").Totals.OverdueCount)
	firm.Server.SetNow("2027-01-14T14:00:00Z")
	assert.Equal(t, 1, getProgress(firm, "").Totals.OverdueCount)
}

func TestProgressCountsByStatusAndAssigneeWithUnassignedLast(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddTask(nil, withDueDate(yesterday))
	firm.AddTask(firm.Employee, withProgress(model.TaskInProgress, 50))
	firm.AddTask(firm.Employee, withProgress(model.TaskBlocked, 20))
	firm.AddTask(firm.Employee, withProgress(model.TaskDone, 100))

	project := getProgress(firm, "").Items[0]

	assert.Equal(t, api.TaskStatusCounts{Todo: 1, InProgress: 1, Blocked: 1, Done: 1}, project.StatusCounts)
	require.Len(t, project.Assignees, 2)
	assigned, unassigned := project.Assignees[0], project.Assignees[1]
	assert.Equal(t, firm.Employee.FullName, *assigned.AssigneeName)
	assert.Equal(t, 3, assigned.TaskCount)
	assert.InDelta(t, 56.67, assigned.AveragePercent, 0)
	assert.Nil(t, unassigned.AssigneeID)
	assert.Equal(t, 1, unassigned.OverdueCount)
}

func TestTotalsCoverTheProjectsOfEveryPage(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddTask(nil, withDueDate(yesterday))
	firm.AddTask(nil, withProject(firm.AddProject("HB-110")), withProgress(model.TaskDone, 100))
	firm.Server.NewFirm().AddTask(nil)

	first := getProgress(firm, "limit=1")
	second := getProgress(firm, "cursor="+*first.NextCursor)

	assert.Equal(t, api.TaskTotals{OpenCount: 1, OverdueCount: 1, DoneCount: 1}, first.Totals)
	require.Len(t, second.Items, 1)
	assert.NotEqual(t, first.Items[0].ProjectID, second.Items[0].ProjectID)
}

func TestProjectWithoutTasksIsListedOnlyByID(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	assert.Empty(t, getProgress(firm, "").Items)
	assert.Len(t, getProgress(firm, "projectId="+firm.Project.ID.String()).Items, 1)
}

func TestQueryCountDoesNotGrowWithTheRows(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	countQueries := func(path string) int {
		return firm.Server.CountQueries(func() { firm.Manager.Get(path).Expect(http.StatusOK) })
	}
	firm.AddTask(firm.Employee)
	listCount, progressCount := countQueries("/tasks"), countQueries("/tasks/progress")

	seedTasks(firm, 20, 500)

	assert.Equal(t, listCount, countQueries("/tasks"))
	assert.Equal(t, progressCount, countQueries("/tasks/progress"))
}

func TestTotalsFollowTheProjectFilter(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddTask(nil)
	firm.AddTask(nil, withProject(firm.AddProject("HB-110")), withDueDate(yesterday))

	assert.Equal(t, api.TaskTotals{OpenCount: 1}, getProgress(firm, "projectId="+firm.Project.ID.String()).Totals)
}
