package model

import (
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
)

// Values of Task.Status.
const (
	TaskTodo       = "todo"
	TaskInProgress = "in_progress"
	TaskBlocked    = "blocked"
	TaskDone       = "done"
)

// Task is a unit of work on a project.
type Task struct {
	ID            uuid.UUID
	FirmID        uuid.UUID
	ProjectID     uuid.UUID
	AssigneeID    *uuid.UUID
	Title         string
	Description   string
	DueDate       *calendar.Date
	EstimateHours *hours.Amount
	Percent       int
	Status        string
	CreatedBy     *uuid.UUID
	UpdatedAt     time.Time
}

// TaskComment is a remark on a task.
type TaskComment struct {
	ID        uuid.UUID
	FirmID    uuid.UUID
	TaskID    uuid.UUID
	AuthorID  uuid.UUID
	Body      string
	CreatedAt time.Time
	EditedAt  *time.Time
}
