package task_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/model"
	"sitehour/server/internal/servertest"
)

func withTitle(title string) func(*model.Task) {
	return func(task *model.Task) { task.Title = title }
}

func TestEachSearchWordMatchesTheTitleProjectOrAssignee(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	project := firm.AddProject("HB-110")
	expected := firm.AddTask(firm.Colleague, withTitle("Revisão"), withProject(project))
	firm.AddTask(firm.Colleague, withTitle("Revisão"))
	firm.AddTask(firm.Colleague, withTitle("Survey"), withProject(project))
	firm.AddTask(nil, withTitle("Revisão"), withProject(project))

	assert.Equal(t, []uuid.UUID{expected.ID}, listIDs(listTasks(firm.Manager, "search=ROSSI+hb-110+revisao")))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	expected := firm.AddTask(nil, withTitle(`Load to 80% in C:\pump_2`))
	firm.AddTask(nil, withTitle("Survey"))

	for _, text := range []string{"%", "_", `\`, "％"} {
		assert.Equal(t, []uuid.UUID{expected.ID}, listIDs(listTasks(firm.Manager, "search="+url.QueryEscape(text))), text)
	}
}

func TestBlankSearchMatchesEveryTask(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	firm.AddTask(nil)

	assert.Len(t, listTasks(firm.Manager, "search=+").Items, 1)
}
