package servertest

import "sitehour/server/internal/model"

// AddTask stores a to-do task on the firm's project, after applying changes to it. assignee may be nil.
func (f *Firm) AddTask(assignee *Person, changes ...func(*model.Task)) model.Task {
	task := model.Task{
		ID: model.NewID(), FirmID: f.ID, ProjectID: f.Project.ID, Title: "Calibrate vibration probes",
		Status: model.TaskTodo, CreatedBy: &f.Manager.ID,
	}
	if assignee != nil {
		task.AssigneeID = &assignee.ID
	}
	for _, change := range changes {
		change(&task)
	}
	f.Server.Insert(&task)
	return task
}

// AddTaskComment stores a comment by author.
func (f *Firm) AddTaskComment(task model.Task, author *Person) model.TaskComment {
	comment := model.TaskComment{ID: model.NewID(), FirmID: f.ID, TaskID: task.ID, AuthorID: author.ID, Body: "Waiting for the permit."}
	f.Server.Insert(&comment)
	return comment
}
