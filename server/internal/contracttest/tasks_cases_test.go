package contracttest_test

import (
	"testing"

	"github.com/google/uuid"

	"sitehour/server/internal/servertest"
)

func init() {
	buildFields := func(firm *servertest.Firm) servertest.JSON {
		return servertest.JSON{
			"projectId": firm.Project.ID, "assigneeId": firm.Employee.ID, "title": "Issue loop check report", "description": "Train B.",
			"dueDate": "2027-01-20", "estimateHours": 6.5, "percent": 20, "status": "in_progress",
		}
	}
	onTask := func(_ *testing.T, firm *servertest.Firm) request {
		return request{Path: "/tasks/" + firm.AddTask(firm.Employee).ID.String()}
	}
	onProject := func(path string) func(*testing.T, *servertest.Firm) request {
		return func(_ *testing.T, firm *servertest.Firm) request {
			firm.AddTask(firm.Employee)
			return request{Path: path + "search=o&limit=10&projectId=" + firm.Project.ID.String()}
		}
	}
	registerCases(map[string]operationCase{
		"listTasks":         {Allowed: everyEmployee, Build: onProject("/tasks?status=todo&open=true&overdue=false&unassigned=false&")},
		"listTaskAssignees": {Allowed: []role{manager}, Build: onProject("/tasks/assignees?")},
		"listTaskProgress":  {Allowed: []role{manager}, Build: onProject("/tasks/progress?")},
		"getTask":           {Allowed: everyEmployee, Build: onTask},
		"deleteTask":        {Allowed: []role{manager}, Build: onTask},
		"createTask": {Allowed: []role{manager}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/tasks", buildFields(firm)}
		}},
		"updateTask": {Allowed: []role{manager}, Build: func(t *testing.T, firm *servertest.Firm) request {
			return request{onTask(t, firm).Path, buildFields(firm)}
		}},
		"listTaskComments": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			comment := firm.AddTaskComment(firm.AddTask(firm.Employee), firm.Employee)
			return request{Path: "/task-comments?limit=10&taskId=" + comment.TaskID.String()}
		}},
		"createTaskComment": {Allowed: everyEmployee, Build: func(_ *testing.T, firm *servertest.Firm) request {
			return request{"/task-comments", servertest.JSON{"id": uuid.New(), "taskId": firm.AddTask(firm.Employee).ID, "body": "Done on train A."}}
		}},
		"updateTaskComment": {Allowed: []role{employee}, Build: func(_ *testing.T, firm *servertest.Firm) request {
			comment := firm.AddTaskComment(firm.AddTask(firm.Employee), firm.Employee)
			return request{"/task-comments/" + comment.ID.String(), servertest.JSON{"body": "The permit has arrived."}}
		}},
	})
}
