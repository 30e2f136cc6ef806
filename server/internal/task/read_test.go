package task_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestOpenTasksAreListedByDueDateBeforeTheLatestDoneTasks(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	doneEarlier := firm.AddTask(nil, withProgress(model.TaskDone, 100), withDueDate("2026-12-01"))
	firm.Server.Advance(time.Minute)
	doneLater := firm.AddTask(nil, withProgress(model.TaskDone, 100))
	undated := firm.AddTask(nil)
	upcoming := firm.AddTask(nil, withDueDate("2027-02-01"))
	overdue := firm.AddTask(nil, withDueDate(yesterday))

	first := listTasks(firm.Manager, "limit=3")
	second := listTasks(firm.Manager, "cursor="+*first.NextCursor)

	assert.Equal(t, []uuid.UUID{overdue.ID, upcoming.ID, undated.ID}, listIDs(first))
	assert.Equal(t, []uuid.UUID{doneLater.ID, doneEarlier.ID}, listIDs(second))
}

func TestFiltersSelectTheTasksBehindEachFigure(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	otherProject := firm.AddProject("HB-110")
	overdue := firm.AddTask(firm.Employee, withDueDate(yesterday), withProgress(model.TaskBlocked, 10))
	done := firm.AddTask(firm.Colleague, withDueDate(yesterday), withProgress(model.TaskDone, 100))
	unassigned := firm.AddTask(nil, withProject(otherProject), func(task *model.Task) { task.Title = "Revisão geral" })

	for query, expected := range map[string][]uuid.UUID{
		"overdue=true":    {overdue.ID},
		"overdue=false":   {unassigned.ID, done.ID},
		"from=2027-01-14": nil,
		"to=2027-01-13":   {overdue.ID, done.ID},
		"open=true":       {overdue.ID, unassigned.ID},
		"status=done":     {done.ID},
		"unassigned=true": {unassigned.ID},
		"search=revisao":  {unassigned.ID},
		"assigneeId=" + firm.Employee.ID.String(): {overdue.ID},
		"projectId=" + otherProject.ID.String():   {unassigned.ID},
	} {
		assert.Equal(t, expected, listIDs(listTasks(firm.Manager, query)), query)
	}
}

func TestEmployeesAndHRReadOnlyTheTasksOfTheirProjects(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	colleagueTask := firm.AddTask(firm.Colleague)
	hidden := firm.AddTask(nil, withProject(firm.AddProject("HB-110")))
	firm.AddTaskComment(hidden, firm.Manager)

	for _, person := range []*servertest.Person{firm.Employee, firm.HR} {
		assert.Equal(t, []uuid.UUID{colleagueTask.ID}, listIDs(listTasks(person, "")))
		assert.Empty(t, listComments(person, hidden))
		person.Get(getPath(hidden)).Expect(http.StatusNotFound)
		person.Post("/task-comments", servertest.JSON{"taskId": hidden.ID, "body": "Hello"}).Expect(http.StatusNotFound)
	}
}

func TestAssigneeReadsTheirTaskAfterTheAssignmentIsDeleted(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)
	firm.AddTask(firm.Colleague)
	firm.Server.Exec("DELETE FROM assignments WHERE employee_id = ?", firm.Employee.ID)

	assert.Equal(t, []uuid.UUID{task.ID}, listIDs(listTasks(firm.Employee, "")))
}
