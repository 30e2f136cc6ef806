package task_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func TestNewTaskIsToDoAndNotifiesItsAssignee(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	response := firm.Manager.Post("/tasks", servertest.JSON{"projectId": firm.Project.ID, "assigneeId": firm.Employee.ID, "title": "Tie-in permit"})

	created := servertest.Decode[api.Task](response, http.StatusCreated)
	assert.Equal(t, api.TaskStatus(model.TaskTodo), created.Status)
	assert.Zero(t, created.Percent)
	notifications := firm.Employee.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, created.ID, *notifications[0].SubjectID)
	assert.Contains(t, notifications[0].Body, "Tie-in permit")
}

func TestAssigneeMustBeOnTheProject(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)
	firm.Server.Exec("UPDATE assignments SET end_date = ? WHERE employee_id = ?", yesterday, firm.Colleague.ID)
	firm.Server.Exec("UPDATE employees SET active = false WHERE id = ?", firm.HR.ID)

	for _, response := range []*servertest.Response{
		firm.Manager.Post("/tasks", servertest.JSON{"projectId": firm.Project.ID, "assigneeId": firm.AddPerson("Ben Adler").ID, "title": "Survey"}),
		firm.Manager.Patch(getPath(task), servertest.JSON{"assigneeId": firm.Colleague.ID}),
		firm.Manager.Patch(getPath(task), servertest.JSON{"assigneeId": firm.HR.ID}),
		firm.Manager.Patch(getPath(task), servertest.JSON{"projectId": firm.AddProject("HB-110").ID}),
	} {
		response.ExpectFieldError("assigneeId", "task_assignee_not_on_project")
	}
}

func TestAssigneesAreListedOncePerPerson(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	project := firm.AddProject("HB-110")
	firm.Assign(firm.Employee, project)
	firm.Assign(firm.Employee, project)

	page := servertest.Decode[struct{ Items []api.TaskAssignee }](firm.Manager.Get("/tasks/assignees?projectId="+project.ID.String()), http.StatusOK)

	assert.Equal(t, []api.TaskAssignee{{ID: firm.Employee.ID, FullName: firm.Employee.FullName}}, page.Items)
}

func TestTaskStaysEditableAfterItsAssigneeLeftTheProject(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)
	firm.Server.Exec("UPDATE assignments SET end_date = ?", yesterday)

	assert.Equal(t, "Survey", updateTask(firm.Manager, task, servertest.JSON{"title": "Survey", "assigneeId": firm.Employee.ID}).Title)
}

func TestReassignmentNotifiesOnlyTheNewAssignee(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)

	for _, assigneeID := range []any{firm.Colleague.ID, firm.Colleague.ID, nil} {
		updateTask(firm.Manager, task, servertest.JSON{"assigneeId": assigneeID})
	}

	assert.Nil(t, getTask(firm.Manager, task).AssigneeID)
	assert.Equal(t, []uuid.UUID{firm.Colleague.ID}, listRecipients(firm, "task_assigned"))
}

func TestAssigneeChangesStatusAndPercent(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee, withProgress(model.TaskInProgress, 40))

	updated := updateTask(firm.Employee, task, servertest.JSON{"status": "blocked", "percent": 0})

	assert.Equal(t, api.TaskStatus(model.TaskBlocked), updated.Status)
	assert.Zero(t, updated.Percent)
}

func TestAssigneeIsRefusedEveryOtherField(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)

	for field, value := range (servertest.JSON{
		"title": "Other", "description": "", "dueDate": nil, "estimateHours": 2, "assigneeId": nil, "projectId": firm.Project.ID,
	}) {
		firm.Employee.Patch(getPath(task), servertest.JSON{field: value, "percent": 30}).Expect(http.StatusForbidden)
	}

	assert.Zero(t, getTask(firm.Employee, task).Percent)
}

func TestEmployeeCannotChangeTheStatusOfAnotherTask(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	for _, assignee := range []*servertest.Person{firm.Colleague, nil} {
		firm.Employee.Patch(getPath(firm.AddTask(assignee)), servertest.JSON{"status": "done"}).Expect(http.StatusForbidden)
	}
}

func TestDoneSetsOneHundredPercent(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	assert.Equal(t, 100, updateTask(firm.Employee, firm.AddTask(firm.Employee), servertest.JSON{"status": "done", "percent": 30}).Percent)
}

func TestPercentOfADoneTaskChangesOnlyWithItsStatus(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee, withProgress(model.TaskDone, 100))

	firm.Employee.Patch(getPath(task), servertest.JSON{"percent": 30}).ExpectProblem(http.StatusConflict, "task_done")
	assert.Equal(t, 30, updateTask(firm.Employee, task, servertest.JSON{"status": "in_progress", "percent": 30}).Percent)
}

func TestReopenedTaskOfADeactivatedEmployeeIsUnassigned(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee, withProgress(model.TaskDone, 100))
	firm.HR.Patch("/employees/"+firm.Employee.ID.String(), servertest.JSON{"active": false}).Expect(http.StatusOK)

	assert.Nil(t, updateTask(firm.Manager, task, servertest.JSON{"status": "todo"}).AssigneeID)
}

func TestConcurrentEditsOfDifferentFieldsAreBothKept(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	for range 10 {
		task := firm.AddTask(firm.Employee)
		var group sync.WaitGroup
		group.Go(func() { firm.Manager.Patch(getPath(task), servertest.JSON{"title": "Renamed"}) })
		group.Go(func() { firm.Employee.Patch(getPath(task), servertest.JSON{"percent": 70}) })
		group.Wait()

		stored := getTask(firm.Manager, task)
		assert.Equal(t, "Renamed", stored.Title)
		assert.Equal(t, 70, stored.Percent)
	}
}

func TestDeletionRemovesCommentsAndNotifications(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)
	firm.Manager.Create("/task-comments", servertest.JSON{"taskId": task.ID, "body": "Any news?"})

	firm.Manager.Delete(getPath(task)).Expect(http.StatusNoContent)

	assert.Zero(t, firm.Server.CountRows("task_comments", "true"))
	assert.Empty(t, firm.Employee.ListNotifications())
}

func TestChangeIsAnnouncedOnlyToThoseWhoMayReadTheTask(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	address, outsider, outsiderProject := firm.Server.Listen(), firm.AddPerson("Ben Adler"), firm.AddProject("HB-110")
	firm.Assign(outsider, outsiderProject)
	colleagueSocket := servertest.OpenSocket(t, address, firm.Colleague.GetAccessToken())
	outsiderSocket := servertest.OpenSocket(t, address, outsider.GetAccessToken())

	updateTask(firm.Employee, firm.AddTask(firm.Employee), servertest.JSON{"percent": 10})
	firm.Manager.Create("/task-comments", servertest.JSON{"taskId": firm.AddTask(nil, withProject(outsiderProject)).ID, "body": "Any takers?"})

	assert.Equal(t, []string{"tasks"}, colleagueSocket.ReceiveUntil("tasks"))
	assert.Equal(t, []string{"task-comments"}, outsiderSocket.ReceiveUntil("task-comments"))
}
