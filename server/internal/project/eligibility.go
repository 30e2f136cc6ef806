package project

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// Codes of the refusals of Eligibility.
const (
	CodeNotActive   = "project_not_active"
	CodeNotAssigned = "not_assigned"
)

// Eligibility holds what decides whether one employee may record time on one project.
type Eligibility struct {
	ProjectID       uuid.UUID
	Status          string
	TimeZone        string
	Assignments     []DateRange
	InactivePeriods []model.ProjectInactivePeriod
	// Geofence is nil unless the project has a location with coordinates.
	Geofence *Geofence
}

// DateRange holds the inclusive dates of an assignment, which stops when its project ends. A nil
// EndDate leaves it open.
type DateRange struct {
	StartDate calendar.Date
	EndDate   *calendar.Date
}

// Geofence is the circle around a work location.
type Geofence struct {
	Latitude  float64
	Longitude float64
	RadiusM   int
}

// CheckDate refuses an entry on workDate unless the project is active now and an assignment
// covers that date. The error is a *problem.Error.
func (e *Eligibility) CheckDate(workDate calendar.Date) error {
	if e.Status != model.ProjectActive {
		return problem.Unprocessable(CodeNotActive, "project %s has the status %s", e.ProjectID, e.Status).WithField("projectId")
	}
	return e.checkAssignment(workDate)
}

// CheckInstant refuses a clock-in unless the project was active at instant and an assignment covers
// workDate, the date of its shift. The error is a *problem.Error.
func (e *Eligibility) CheckInstant(instant time.Time, workDate calendar.Date) error {
	wasInactive := slices.ContainsFunc(e.InactivePeriods, func(period model.ProjectInactivePeriod) bool {
		return !instant.Before(period.StartedAt) && (period.EndedAt == nil || instant.Before(*period.EndedAt))
	})
	if wasInactive {
		return problem.Unprocessable(CodeNotActive, "project %s was not active at %s", e.ProjectID, instant.Format(time.RFC3339)).WithField("projectId")
	}
	return e.checkAssignment(workDate)
}

func (e *Eligibility) checkAssignment(workDate calendar.Date) error {
	isAssigned := slices.ContainsFunc(e.Assignments, func(dates DateRange) bool {
		return workDate.IsWithin(dates.StartDate, dates.EndDate)
	})
	if !isAssigned {
		return problem.Unprocessable(CodeNotAssigned, "no assignment to project %s covers %s", e.ProjectID, workDate).WithField("projectId")
	}
	return nil
}

// GetWorkDate returns the date of instant in the project's time zone.
func (e *Eligibility) GetWorkDate(instant time.Time) (calendar.Date, error) {
	zone, err := calendar.LoadZone(e.TimeZone)
	if err != nil {
		return "", err
	}
	return calendar.DateOf(instant, zone), nil
}

// Eligibilities are the caller's, for some projects of their firm.
type Eligibilities []Eligibility

// Find returns the eligibility for projectID, or a 404 when the firm has no such project.
func (e Eligibilities) Find(projectID uuid.UUID) (*Eligibility, error) {
	index := slices.IndexFunc(e, func(candidate Eligibility) bool { return candidate.ProjectID == projectID })
	if index < 0 {
		return nil, problem.NotFound("project", projectID)
	}
	return &e[index], nil
}

// Scan implements sql.Scanner for the value of SelectEligibilities.
func (e *Eligibilities) Scan(source any) error {
	data, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("cannot scan %T into project.Eligibilities", source)
	}
	return json.Unmarshal(data, e)
}

// SelectEligibilities returns a scalar subquery that scans into Eligibilities, so that a write path
// can read them in the same statement as its other checks.
func SelectEligibilities(caller *access.Caller, projectIDs ...uuid.UUID) clause.Expr {
	return gorm.Expr(`(
		SELECT coalesce(json_agg(json_build_object(
			'projectId', p.id,
			'status', p.status,
			'timeZone', coalesce(l.time_zone, ?),
			'geofence', CASE WHEN l.latitude IS NOT NULL
				THEN json_build_object('latitude', l.latitude, 'longitude', l.longitude, 'radiusM', l.radius_m) END,
			'assignments', (
				SELECT json_agg(json_build_object('startDate', a.start_date, 'endDate', least(a.end_date, p.end_date)))
				FROM assignments a WHERE a.employee_id = ? AND a.project_id = p.id),
			'inactivePeriods', (
				SELECT json_agg(json_build_object('startedAt', i.started_at, 'endedAt', i.ended_at))
				FROM project_inactive_periods i WHERE i.project_id = p.id))), '[]')
		FROM projects p LEFT JOIN work_locations l ON l.id = p.work_location_id
		WHERE p.firm_id = ? AND p.id IN ?)`,
		caller.FirmZone.String(), caller.EmployeeID, caller.FirmID, projectIDs)
}
