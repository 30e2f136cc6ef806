package billing

import (
	"errors"
	"iter"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/database"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
)

// personTotal is one employee's hours at one rate.
type personTotal struct {
	EmployeeID   uuid.UUID    `json:"employee_id"`
	EmployeeName string       `json:"employee_name"`
	LineCount    int          `json:"line_count"`
	Hours        hours.Amount `json:"hours"`
	HourlyRate   *string      `json:"hourly_rate"`
	Amount       *string      `json:"amount"`
}

type eventRow struct {
	model.ClientTimesheetEvent
	ActorName string
}

// contents is a timesheet with everything but its lines.
type contents struct {
	model.ClientTimesheet
	Projects []model.ClientTimesheetProject
	People   []personTotal
	Events   []eventRow
}

func findTimesheet(db *gorm.DB, firmID, id uuid.UUID) (model.ClientTimesheet, error) {
	return database.FindInFirm[model.ClientTimesheet](db, "client timesheet", firmID, id)
}

func loadContents(db *gorm.DB, timesheet model.ClientTimesheet) (contents, error) {
	loaded := contents{ClientTimesheet: timesheet}
	peopleErr := queryPeople(db, queryLines(db, timesheet.ID).Select("*, 1 AS line_count")).Scan(&loaded.People).Error
	projectsErr := db.Where("timesheet_id = ?", timesheet.ID).Order("code").Find(&loaded.Projects).Error
	eventsErr := db.Raw(`
		SELECT event.*, coalesce(employee.full_name, event.signer_name, event.contact_email) AS actor_name
		FROM client_timesheet_events event LEFT JOIN employees employee ON employee.id = event.employee_id
		WHERE event.timesheet_id = ? ORDER BY event.id`, timesheet.ID).Scan(&loaded.Events).Error
	return loaded, errors.Join(peopleErr, projectsErr, eventsErr)
}

// queryPeople selects personTotals from lines, each of whose rows stands for line_count lines.
func queryPeople(db, lines *gorm.DB) *gorm.DB {
	return db.Raw(`
		SELECT employee_id, employee.full_name AS employee_name, line_count, hours, hourly_rate::text, amount::text FROM (
			SELECT employee_id, hourly_rate, sum(line_count)::bigint AS line_count, sum(hours) AS hours, sum(amount) AS amount,
				min(work_date) AS first_date
			FROM (?) line GROUP BY employee_id, hourly_rate
		) total JOIN employees employee ON employee.id = total.employee_id
		ORDER BY employee.sort_name, employee.id, total.first_date, total.hourly_rate`, lines)
}

func queryLines(db *gorm.DB, timesheetID uuid.UUID) *gorm.DB {
	return db.Table("client_timesheet_lines").Where("timesheet_id = ?", timesheetID)
}

// line is a stored line with the names that a document prints.
type line struct {
	WorkDate     calendar.Date
	EmployeeName string
	Project      model.ClientTimesheetProject
	Description  string
	Hours        hours.Amount
	HourlyRate   *string
	Amount       *string
}

// readLines yields the lines at the inclusive positions, which count from 1, one row at a time.
func (c contents) readLines(db *gorm.DB, firstPosition, lastPosition int) iter.Seq2[line, error] {
	namesByID := map[uuid.UUID]string{}
	for _, person := range c.People {
		namesByID[person.EmployeeID] = person.EmployeeName
	}
	projectsByID := map[uuid.UUID]model.ClientTimesheetProject{}
	for _, project := range c.Projects {
		projectsByID[project.ProjectID] = project
	}

	return func(yield func(line, error) bool) {
		rows, err := queryLines(db, c.ID).Where("position BETWEEN ? AND ?", firstPosition, lastPosition).
			Select("employee_id, project_id, work_date, description, hours, hourly_rate, amount").Order("position").Rows()
		if err != nil {
			yield(line{}, err)
			return
		}
		defer rows.Close()
		for rows.Next() {
			var current line
			var employeeID, projectID uuid.UUID
			err := rows.Scan(&employeeID, &projectID, &current.WorkDate, &current.Description, &current.Hours, &current.HourlyRate, &current.Amount)
			current.EmployeeName, current.Project = namesByID[employeeID], projectsByID[projectID]
			if !yield(current, err) {
				return
			}
		}
		if err := rows.Err(); err != nil {
			yield(line{}, err)
		}
	}
}
