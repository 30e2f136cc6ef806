package project_test

import (
	"encoding/json"
	"errors"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/access"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
	"sitehour/server/internal/project"
	"sitehour/server/internal/servertest"
)

func loadEligibility(t *testing.T, firm *servertest.Firm, projectID uuid.UUID) (*project.Eligibility, error) {
	t.Helper()
	zone, err := calendar.LoadZone(firm.TimeZone)
	require.NoError(t, err)
	caller := &access.Caller{FirmID: firm.ID, EmployeeID: firm.Employee.ID, FirmZone: zone}
	var eligibilities project.Eligibilities
	require.NoError(t, firm.Server.DB.Raw("SELECT ?", project.SelectEligibilities(caller, projectID)).Row().Scan(&eligibilities))
	return eligibilities.Find(projectID)
}

func getCode(err error) string {
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal.Code
	}
	return ""
}

// checkClockIn returns the refusal's code, or "" when the clock-in is allowed.
func checkClockIn(t *testing.T, firm *servertest.Firm, projectID uuid.UUID, instantText string) string {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, instantText)
	require.NoError(t, err)
	eligibility, err := loadEligibility(t, firm, projectID)
	require.NoError(t, err)
	workDate, err := eligibility.GetWorkDate(instant)
	require.NoError(t, err)
	return getCode(eligibility.CheckInstant(instant, workDate))
}

// The app's src/utils/eligibleProjects.cases.test.ts runs the same file.
func TestEligibilityCases(t *testing.T) {
	firm := newFirm(t)
	content, err := os.ReadFile("testdata/eligibility.json")
	require.NoError(t, err)
	var cases []struct {
		Name, ProjectStatus, ExpectedCode string
		ProjectEndDate                    *calendar.Date
		Assignments                       []project.DateRange
		WorkDate                          calendar.Date
	}
	require.NoError(t, json.Unmarshal(content, &cases))

	for _, sample := range cases {
		t.Run(sample.Name, func(t *testing.T) {
			stored := firm.AddProject(sample.Name)
			firm.Server.Exec("UPDATE projects SET status = ?, end_date = ? WHERE id = ?", sample.ProjectStatus, sample.ProjectEndDate, stored.ID)
			firm.Assign(firm.Colleague, stored)
			for _, dates := range sample.Assignments {
				id := firm.Assign(firm.Employee, stored).ID
				firm.Server.Exec("UPDATE assignments SET start_date = ?, end_date = ? WHERE id = ?", dates.StartDate, dates.EndDate, id)
			}

			eligibility, err := loadEligibility(t, firm, stored.ID)

			require.NoError(t, err)
			assert.Equal(t, sample.ExpectedCode, getCode(eligibility.CheckDate(sample.WorkDate)))
		})
	}
}

func TestClockInIsJudgedByTheStatusAtItsTime(t *testing.T) {
	firm := newFirm(t)
	for _, change := range [][2]string{
		{"2027-01-05T12:00:00Z", "on_hold"}, {"2027-01-06T12:00:00Z", "active"},
		{"2027-01-08T12:00:00Z", "on_hold"}, {"2027-01-10T12:00:00Z", "closed"},
	} {
		firm.Server.SetNow(change[0])
		updateProject(firm, firm.Project.ID, servertest.JSON{"status": change[1]})
	}

	for instant, expectedCode := range map[string]string{
		"2027-01-05T11:59:59Z": "",
		"2027-01-05T12:00:00Z": project.CodeNotActive,
		"2027-01-06T12:00:00Z": "",
		"2027-01-09T08:00:00Z": project.CodeNotActive,
		"2027-01-14T08:00:00Z": project.CodeNotActive,
	} {
		assert.Equal(t, expectedCode, checkClockIn(t, firm, firm.Project.ID, instant), instant)
	}
}

func TestProjectCreatedAsActiveTakesAnEarlierClockIn(t *testing.T) {
	firm := newFirm(t)
	created := createProject(firm, nil)
	firm.Assign(firm.Employee, model.Project{ID: created.ID})

	assert.Empty(t, checkClockIn(t, firm, created.ID, "2027-01-05T08:00:00Z"))
}

func TestPlannedProjectTakesClockInsFromItsActivation(t *testing.T) {
	firm := newFirm(t)
	created := createProject(firm, servertest.JSON{"status": "planned"})
	firm.Assign(firm.Employee, model.Project{ID: created.ID})

	updateProject(firm, created.ID, servertest.JSON{"status": "active"})

	assert.Equal(t, project.CodeNotActive, checkClockIn(t, firm, created.ID, "2027-01-05T08:00:00Z"))
	assert.Empty(t, checkClockIn(t, firm, created.ID, servertest.StartTime))
}

func TestWorkDateFollowsTheLocationsTimeZone(t *testing.T) {
	firm := newFirm(t)
	firm.Server.Exec("UPDATE work_locations SET time_zone = 'Australia/Brisbane'")
	eligibility, err := loadEligibility(t, firm, firm.Project.ID)
	require.NoError(t, err)

	workDate, err := eligibility.GetWorkDate(time.Date(2027, time.February, 28, 21, 30, 0, 0, time.UTC))

	require.NoError(t, err)
	assert.EqualValues(t, "2027-03-01", workDate)
}

func TestAnotherFirmsProjectHasNoEligibility(t *testing.T) {
	firm := newFirm(t)

	_, err := loadEligibility(t, firm, firm.Server.NewFirm().Project.ID)

	assert.Equal(t, "not_found", getCode(err))
}
