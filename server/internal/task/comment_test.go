package task_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/servertest"
)

func TestCommentsAreListedLatestFirstWithTheirAuthors(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)
	firm.Employee.Create("/task-comments", servertest.JSON{"taskId": task.ID, "body": "First"})
	firm.Server.Advance(time.Minute)
	firm.Colleague.Create("/task-comments", servertest.JSON{"taskId": task.ID, "body": "Second"})

	comments := listComments(firm.Employee, task)

	require.Len(t, comments, 2)
	assert.Equal(t, firm.Colleague.FullName, comments[0].AuthorName)
	assert.Equal(t, "First", comments[1].Body)
}

func TestRetriesStoreOneCommentAndNotifyOnce(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)
	body := servertest.JSON{"id": uuid.New(), "taskId": task.ID, "body": "Any news?"}

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { firm.Manager.Post("/task-comments", body) })
	}
	group.Wait()

	firm.Manager.Post("/task-comments", body).Expect(http.StatusOK)
	assert.Len(t, listComments(firm.Manager, task), 1)
	assert.Len(t, firm.Employee.ListNotifications(), 1)
}

func TestCommentIDOfAnotherAuthorIsRefused(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	comment := firm.AddTaskComment(firm.AddTask(firm.Employee), firm.Colleague)

	response := firm.Employee.Post("/task-comments", servertest.JSON{"id": comment.ID, "taskId": comment.TaskID, "body": "Mine"})

	response.ExpectProblem(http.StatusConflict, "task_comment_id_taken")
}

func TestCommentNotifiesTheParticipantsWhoMayStillReadTheTask(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)
	firm.AddTaskComment(task, firm.Colleague)
	firm.AddTaskComment(task, firm.AddPerson("Former Member"))

	firm.Approver.Create("/task-comments", servertest.JSON{"taskId": task.ID, "body": "The permit has arrived."})

	assert.ElementsMatch(t, []uuid.UUID{firm.Employee.ID, firm.Manager.ID, firm.Colleague.ID}, listRecipients(firm, "task_commented"))
}

func TestEditedCommentIsMarked(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	task := firm.AddTask(firm.Employee)
	comment := firm.AddTaskComment(task, firm.Employee)

	firm.Employee.Patch("/task-comments/"+comment.ID.String(), servertest.JSON{"body": "Corrected"}).Expect(http.StatusOK)

	edited := listComments(firm.Manager, task)[0]
	assert.Equal(t, "Corrected", edited.Body)
	assert.NotNil(t, edited.EditedAt)
}
