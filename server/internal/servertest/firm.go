package servertest

import (
	"fmt"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"sitehour/server/internal/api"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

// Password is the password of every Person.
const Password = "correct horse battery"

const firmStartDate calendar.Date = "2026-01-05"

var (
	sequence        atomic.Int64
	getPasswordHash = sync.OnceValues(func() (string, error) { return auth.HashPassword(Password, bcrypt.MinCost) })
)

// Person is an employee with a session. Their requests always carry an unexpired token.
type Person struct {
	model.Employee
	*Client
	SessionID uuid.UUID
}

// Firm is a firm in Europe/Berlin that pays in EUR, with one person per role. All of them are
// assigned to Project from 5 January 2026, Monday to Friday, 08:00 to 17:00 with an 8 h target.
type Firm struct {
	model.Firm
	Server *Server

	// Owner is HR administrator and manager.
	Owner   *Person
	Manager *Person
	HR      *Person
	// Approver has no role beyond employee, and is the approver of Employee alone.
	Approver  *Person
	Employee  *Person
	Colleague *Person

	ClientCompany model.ClientCompany
	WorkLocation  model.WorkLocation
	WorkPeriod    model.WorkPeriod
	Project       model.Project
}

// NewFirm stores a firm, bypassing the API.
func (s *Server) NewFirm() *Firm {
	s.t.Helper()
	firm := &Firm{Server: s, Firm: model.Firm{ID: uuid.New(), Name: "Meridian Engineering", TimeZone: "Europe/Berlin", Currency: "EUR"}}
	firm.ClientCompany = model.ClientCompany{ID: uuid.New(), FirmID: firm.ID, Name: "Norvale Energy", Active: true}
	firm.WorkLocation = model.WorkLocation{
		ID: uuid.New(), FirmID: firm.ID, ClientCompanyID: firm.ClientCompany.ID, Name: "East refinery",
		Latitude: new(48.1), Longitude: new(11.5), RadiusM: 300,
	}
	firm.WorkPeriod = model.WorkPeriod{
		ID: uuid.New(), FirmID: firm.ID, Name: "Day shift", Weekdays: []int32{1, 2, 3, 4, 5},
		StartTime: "08:00", EndTime: "17:00", BreakMinutes: 60, DailyTargetHours: 8 * hours.One,
	}
	s.Insert(&firm.Firm, &firm.ClientCompany, &firm.WorkLocation, &firm.WorkPeriod)
	firm.Project = firm.AddProject("NE-204")

	firm.Owner = firm.newPerson("Ana Ribeiro", api.RoleManager, api.RoleHr)
	firm.Manager = firm.newPerson("Marta Keller", api.RoleManager)
	firm.HR = firm.newPerson("Helen Brandt", api.RoleHr)
	firm.Approver = firm.newPerson("Priya Nair")
	firm.Employee = firm.newPerson("Jonas Okafor")
	firm.Colleague = firm.newPerson("Elena Rossi")
	firm.Employee.ApproverID = &firm.Approver.ID
	people := []*Person{firm.Owner, firm.Manager, firm.HR, firm.Approver, firm.Employee, firm.Colleague}
	firm.insertPeople(people...)
	s.Insert(new(pagination.MapRows(people, func(person *Person) model.Assignment { return firm.newAssignment(person, firm.Project) })))
	return firm
}

// AddPerson stores a signed-in employee with extraRoles, no approver and no assignment.
func (f *Firm) AddPerson(fullName string, extraRoles ...api.Role) *Person {
	f.Server.t.Helper()
	person := f.newPerson(fullName, extraRoles...)
	f.insertPeople(person)
	return person
}

func (f *Firm) newPerson(fullName string, extraRoles ...api.Role) *Person {
	number := sequence.Add(1)
	firstName, _, _ := strings.Cut(strings.ToLower(fullName), " ")
	person := &Person{SessionID: uuid.New(), Employee: model.Employee{
		ID: uuid.New(), FirmID: f.ID, AccountID: new(uuid.New()), FullName: fullName, EmployeeNo: fmt.Sprintf("E-%05d", number),
		Email: fmt.Sprintf("%s.%d@example.com", firstName, number), HireDate: firmStartDate, Roles: []string{string(api.RoleEmployee)},
		DefaultWorkPeriodID: &f.WorkPeriod.ID, Active: true,
	}}
	for _, role := range extraRoles {
		person.Roles = append(person.Roles, string(role))
	}
	person.Client = &Client{server: f.Server, GetAccessToken: func() string {
		tokens, err := auth.IssueTokens(f.Server.Dependencies, person.SessionID, 1)
		require.NoError(f.Server.t, err)
		return tokens.AccessToken
	}}
	return person
}

// insertPeople stores people with their accounts and sessions, with one statement per table.
func (f *Firm) insertPeople(people ...*Person) {
	server := f.Server
	server.t.Helper()
	passwordHash, err := getPasswordHash()
	require.NoError(server.t, err)

	var accounts []model.Account
	var employees []*model.Employee
	var sessions []model.Session
	for _, person := range people {
		accounts = append(accounts, model.Account{
			ID: *person.AccountID, Email: person.Email, PasswordHash: &passwordHash, Language: api.LanguageEn, InvitedAt: server.Now(),
		})
		employees = append(employees, &person.Employee)
		sessions = append(sessions, model.Session{ID: person.SessionID, AccountID: *person.AccountID, ExpiresAt: server.Now().AddDate(10, 0, 0)})
	}
	server.Insert(&accounts, &employees, &sessions)
}

// AddProject stores an active project with a budget of 100 h at the firm's location.
func (f *Firm) AddProject(code string) model.Project {
	f.Server.t.Helper()
	project := model.Project{
		ID: uuid.New(), FirmID: f.ID, Code: code, Name: "Project " + code, ClientCompanyID: f.ClientCompany.ID,
		WorkLocationID: &f.WorkLocation.ID, StartDate: firmStartDate, BudgetHours: new(100 * hours.One), Status: model.ProjectActive,
	}
	f.Server.Insert(&project)
	return project
}

// Assign stores an open-ended assignment without a rate.
func (f *Firm) Assign(person *Person, project model.Project) model.Assignment {
	f.Server.t.Helper()
	assignment := f.newAssignment(person, project)
	f.Server.Insert(&assignment)
	return assignment
}

func (f *Firm) newAssignment(person *Person, project model.Project) model.Assignment {
	return model.Assignment{
		ID: uuid.New(), FirmID: f.ID, ProjectID: project.ID, EmployeeID: person.ID,
		StartDate: firmStartDate, Role: "Engineer", WorkPeriodID: f.WorkPeriod.ID,
	}
}
