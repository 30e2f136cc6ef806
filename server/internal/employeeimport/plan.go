package employeeimport

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/employee"
	"sitehour/server/internal/model"
)

// storedRecords is the stored data that the rows are compared with.
type storedRecords struct {
	// employees leaves out the anonymized ones.
	employees   []model.Employee
	workPeriods []model.WorkPeriod
	// accountEmails are those addresses of the file that have an account, in any firm.
	accountEmails []string
}

// plan is the outcome of an import, computed without storing anything.
type plan struct {
	rows []*plannedRow
	// employees is the whole firm after the import.
	employees   []*model.Employee
	workPeriods []model.WorkPeriod
}

func newRows(source table, indexes columnIndexes) []*plannedRow {
	rows := make([]*plannedRow, len(source.rows))
	for index, current := range source.rows {
		rows[index] = &plannedRow{record: current, indexes: indexes}
	}
	return rows
}

// buildPlan fills rows. An empty order is inferred, and maxYear bounds a two-digit year.
func buildPlan(rows []*plannedRow, stored storedRecords, order dateOrder, maxYear int) plan {
	hireDates := make([]dateReadings, len(rows))
	for index, row := range rows {
		if column, hasColumn := row.indexes[fieldHireDate]; hasColumn && row.errorCode == "" {
			hireDates[index] = readDate(shortenText(row.getCell(column).dateText), maxYear)
		}
	}
	if order == "" {
		order = inferDateOrder(hireDates)
	}

	result := plan{rows: rows, workPeriods: stored.workPeriods}
	matchedRows := result.matchEmployees(stored)
	for index, row := range rows {
		if row.errorCode == "" {
			row.applyCells(hireDates[index], order)
		}
	}
	result.checkEmployeeNumbers(matchedRows)
	result.resolveApprovers(matchedRows)
	result.resolveWorkPeriods(matchedRows)
	result.checkHRRemains(matchedRows)
	return result
}

// matchEmployees starts each row from the stored employee with its address, or from a new one. It
// returns the rows that stand for an employee of their own.
func (p *plan) matchEmployees(stored storedRecords) []*plannedRow {
	storedByEmail := groupBy(stored.employees, func(row model.Employee) string { return row.Email })
	accountsByEmail := groupBy(stored.accountEmails, func(email string) string { return email })
	isInFile := map[string]bool{}
	var matchedRows []*plannedRow
	for _, row := range p.rows {
		if row.errorCode != "" {
			row.errors = append(row.errors, api.EmployeeImportError{Code: row.errorCode})
			continue
		}
		email := row.getEmail()
		row.after = model.Employee{ID: model.NewID(), Email: email, Roles: []string{string(api.RoleEmployee)}, Active: true}
		if matches := storedByEmail[email]; len(matches) > 0 {
			row.before, row.after = &matches[0], matches[0]
		} else if len(accountsByEmail[email]) > 0 {
			row.addError(fieldEmail, codeEmailTaken)
		}
		if email != "" && isInFile[email] {
			row.addError(fieldEmail, codeEmailRepeated)
			continue
		}
		isInFile[email] = true
		matchedRows, p.employees = append(matchedRows, row), append(p.employees, &row.after)
	}
	for index, current := range stored.employees {
		if !isInFile[current.Email] {
			p.employees = append(p.employees, &stored.employees[index])
		}
	}
	return matchedRows
}

// groupBy leaves out the items whose key is empty.
func groupBy[Item any](items []Item, getKey func(Item) string) map[string][]Item {
	groups := make(map[string][]Item, len(items))
	for _, item := range items {
		if key := getKey(item); key != "" {
			groups[key] = append(groups[key], item)
		}
	}
	return groups
}

func getNumberKey(current *model.Employee) string {
	return strings.ToLower(current.EmployeeNo)
}

func (p *plan) checkEmployeeNumbers(rows []*plannedRow) {
	employeesByNumber := groupBy(p.employees, getNumberKey)
	for _, row := range rows {
		keepsNumber := row.before != nil && getNumberKey(row.before) == getNumberKey(&row.after)
		if !keepsNumber && len(employeesByNumber[getNumberKey(&row.after)]) > 1 {
			row.addError(fieldEmployeeNo, codeEmployeeNoTaken)
		}
	}
}

// findSingleMatch returns the only one of matches, or records why the field has none.
func findSingleMatch[Item any](row *plannedRow, name field, matches []Item) (match Item, isFound bool) {
	switch len(matches) {
	case 0:
		row.addError(name, codeNoMatch)
	case 1:
		return matches[0], true
	default:
		row.addError(name, codeSeveralMatches)
	}
	return match, false
}

// resolveApprovers finds an approver by address, number or name, in the firm or in the file.
func (p *plan) resolveApprovers(rows []*plannedRow) {
	employeesByEmail := groupBy(p.employees, func(current *model.Employee) string { return current.Email })
	employeesByNumber := groupBy(p.employees, getNumberKey)
	employeesByName := groupBy(p.employees, func(current *model.Employee) string { return foldText(current.FullName) })
	for _, row := range rows {
		if !row.indexes.has(fieldApprover) {
			continue
		}
		row.after.ApproverID = nil
		text := strings.ToLower(row.getText(fieldApprover))
		if text == "" {
			continue
		}
		matches := employeesByEmail[strings.TrimPrefix(text, "mailto:")]
		if len(matches) == 0 {
			matches = employeesByNumber[text]
		}
		if len(matches) == 0 {
			matches = employeesByName[foldText(text)]
		}
		switch approver, isFound := findSingleMatch(row, fieldApprover, matches); {
		case !isFound:
		case approver.ID == row.after.ID:
			row.addError(fieldApprover, codeApproverIsSelf)
		case !approver.Active:
			row.addError(fieldApprover, codeApproverInactive)
		default:
			row.after.ApproverID = new(approver.ID)
		}
	}
}

func (p *plan) resolveWorkPeriods(rows []*plannedRow) {
	periodsByName := groupBy(p.workPeriods, func(period model.WorkPeriod) string { return foldText(period.Name) })
	for _, row := range rows {
		if !row.indexes.has(fieldWorkPeriod) {
			continue
		}
		row.after.DefaultWorkPeriodID = nil
		if text := row.getText(fieldWorkPeriod); text != "" {
			if period, isFound := findSingleMatch(row, fieldWorkPeriod, periodsByName[foldText(text)]); isFound {
				row.after.DefaultWorkPeriodID = new(period.ID)
			}
		}
	}
}

func (p *plan) checkHRRemains(rows []*plannedRow) {
	if slices.ContainsFunc(p.employees, func(current *model.Employee) bool { return employee.IsActiveHR(*current) }) {
		return
	}
	for _, row := range rows {
		if row.before != nil && employee.IsActiveHR(*row.before) {
			row.addError(fieldRoles, codeLastHRAdministrator)
		}
	}
}

func (p *plan) indexEmployees() map[uuid.UUID]*model.Employee {
	employeesByID := make(map[uuid.UUID]*model.Employee, len(p.employees))
	for _, current := range p.employees {
		employeesByID[current.ID] = current
	}
	return employeesByID
}
