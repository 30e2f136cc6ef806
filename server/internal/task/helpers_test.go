package task_test

import (
	"net/http"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

const yesterday calendar.Date = "2027-01-13"

func withDueDate(date calendar.Date) func(*model.Task) {
	return func(task *model.Task) { task.DueDate = &date }
}

func withProgress(status string, percent int) func(*model.Task) {
	return func(task *model.Task) { task.Status, task.Percent = status, percent }
}

func withProject(project model.Project) func(*model.Task) {
	return func(task *model.Task) { task.ProjectID = project.ID }
}

func getPath(task model.Task) string {
	return "/tasks/" + task.ID.String()
}

func getTask(person *servertest.Person, task model.Task) api.Task {
	return servertest.Decode[api.Task](person.Get(getPath(task)), http.StatusOK)
}

func updateTask(person *servertest.Person, task model.Task, body servertest.JSON) api.Task {
	return servertest.Decode[api.Task](person.Patch(getPath(task), body), http.StatusOK)
}

func listTasks(person *servertest.Person, query string) api.TaskPage {
	return servertest.Decode[api.TaskPage](person.Get("/tasks?"+query), http.StatusOK)
}

func listIDs(page api.TaskPage) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range page.Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func listComments(person *servertest.Person, task model.Task) []api.TaskComment {
	return servertest.Decode[api.TaskCommentPage](person.Get("/task-comments?taskId="+task.ID.String()), http.StatusOK).Items
}

func getProgress(firm *servertest.Firm, query string) api.TaskProgressPage {
	return servertest.Decode[api.TaskProgressPage](firm.Manager.Get("/tasks/progress?"+query), http.StatusOK)
}

func listRecipients(firm *servertest.Firm, kind string) []uuid.UUID {
	var ids []uuid.UUID
	firm.Server.DB.Model(&model.Notification{}).Where("kind = ?", kind).Pluck("recipient_id", &ids)
	return ids
}
