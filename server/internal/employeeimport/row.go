package employeeimport

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"sitehour/server/internal/api"
	"sitehour/server/internal/employee"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
)

// The values of EmployeeImportError.code.
const (
	codeQuoteInvalid        = "quote_invalid"
	codeExtraCells          = "extra_cells"
	codeColumnMissing       = "column_missing"
	codeRequired            = "required"
	codeTooLong             = "too_long"
	codeValueDamaged        = "value_damaged"
	codeEmailInvalid        = "email_invalid"
	codeEmailRepeated       = "email_repeated"
	codeEmailTaken          = "email_taken"
	codeEmployeeNoTaken     = "employee_no_taken"
	codeDateInvalid         = "date_invalid"
	codeDateOrderAmbiguous  = "date_order_ambiguous"
	codeRoleUnknown         = "role_unknown"
	codeLastHRAdministrator = "last_hr_administrator"
	codeNoMatch             = "no_match"
	codeSeveralMatches      = "several_matches"
	codeApproverInactive    = "approver_inactive"
	codeApproverIsSelf      = "approver_is_self"
)

// The first two are the limits of EmployeeInput.
const (
	maxNameLength   = 200
	maxPhoneLength  = 50
	maxQuotedLength = 80
)

var (
	// A spreadsheet has cut the digits of a long number that it saved as 5.51156E+12.
	exponentPattern      = regexp.MustCompile(`^\d([.,]\d+)?E\+\d+$`)
	digitsPattern        = regexp.MustCompile(`^\d+$`)
	formulaErrorPattern  = regexp.MustCompile(`^#([A-Z/0]+[!?]|N/[AD]|#+)$`)
	roleSeparatorPattern = regexp.MustCompile(`(?i)[,;/|+&]|\s(?:and|e|y)\s`)

	rolesBySpelling = indexSpellings(map[api.Role]string{
		api.RoleEmployee: "employee, consultant, colaborador, colaboradora, funcionário, funcionária, empleado, empleada, consultor, consultora",
		api.RoleManager:  "manager, gestor, gestora, gerente, responsable",
		api.RoleHr:       "HR, HR administrator, human resources, RH, recursos humanos, RR. HH.",
	})
)

// plannedRow is one row of the file with the employee that it would leave behind.
type plannedRow struct {
	record
	indexes columnIndexes
	// before is nil for a new employee.
	before *model.Employee
	after  model.Employee
	errors []api.EmployeeImportError
}

func shortenText(text string) string {
	if utf8.RuneCountInString(text) <= maxQuotedLength {
		return text
	}
	return string([]rune(text)[:maxQuotedLength]) + "…"
}

// getText returns "" for a field without a column.
func (r *plannedRow) getText(name field) string {
	if index, hasColumn := r.indexes[name]; hasColumn {
		return r.getCell(index).text
	}
	if name == fieldFullName {
		return strings.TrimSpace(r.getText(fieldFirstName) + " " + r.getText(fieldLastName))
	}
	return ""
}

func (r *plannedRow) getEmail() string {
	return strings.TrimPrefix(mail.NormalizeAddress(r.getText(fieldEmail)), "mailto:")
}

func (r *plannedRow) addError(name field, code string) {
	r.errors = append(r.errors, api.EmployeeImportError{Field: &name, Code: code, Value: shortenText(r.getText(name))})
}

// checkRequired reports whether the row has a value for a field that every employee needs. Only a
// stored employee can do without the column.
func (r *plannedRow) checkRequired(name field) bool {
	hasColumn := r.indexes.has(name) || (name == fieldFullName && r.indexes.has(fieldFirstName) && r.indexes.has(fieldLastName))
	hasValue := hasColumn && r.getText(name) != ""
	if hasColumn && !hasValue {
		r.addError(name, codeRequired)
	} else if !hasColumn && r.before == nil {
		r.addError(name, codeColumnMissing)
	}
	return hasValue
}

// readText returns the field's text, and records why it cannot be stored.
func (r *plannedRow) readText(name field, maxLength int) string {
	text := r.getText(name)
	if utf8.RuneCountInString(text) > maxLength {
		r.addError(name, codeTooLong)
		return shortenText(text)
	}
	if exponentPattern.MatchString(text) || formulaErrorPattern.MatchString(text) || strings.ContainsRune(text, utf8.RuneError) {
		r.addError(name, codeValueDamaged)
	}
	return text
}

// applyCells copies the values that do not refer to another row.
func (r *plannedRow) applyCells(hireDate dateReadings, order dateOrder) {
	if r.checkRequired(fieldEmail) && !mail.IsValidAddress(r.after.Email) {
		r.addError(fieldEmail, codeEmailInvalid)
	}
	if r.checkRequired(fieldFullName) {
		r.after.FullName = keepSpelling(r.after.FullName, r.readText(fieldFullName, maxNameLength))
	}
	if r.checkRequired(fieldEmployeeNo) {
		r.after.EmployeeNo = keepSpelling(r.after.EmployeeNo, r.readText(fieldEmployeeNo, maxNameLength))
	}
	if r.indexes.has(fieldPhone) {
		r.after.Phone = optional.NilIfEmpty(new(keepSpelling(optional.ValueOr(r.after.Phone, ""), r.readText(fieldPhone, maxPhoneLength))))
	}
	if r.checkRequired(fieldHireDate) {
		var errorCode string
		if r.after.HireDate, errorCode = hireDate.chooseDate(order); errorCode != "" {
			r.addError(fieldHireDate, errorCode)
		}
	}
	r.applyRoles()
}

// keepSpelling returns stored when it differs from text only by what cleanText removes, or by the
// leading zeros and plus sign that a spreadsheet drops from a number.
func keepSpelling(stored, text string) string {
	if cleanText(stored) == text || (digitsPattern.MatchString(text) && strings.TrimLeft(stored, "+0") == text) {
		return stored
	}
	return text
}

// applyRoles keeps the roles for an empty cell, and when only the role employee differs, since
// everyone has its rights.
func (r *plannedRow) applyRoles() {
	var roles []api.Role
	for _, item := range roleSeparatorPattern.Split(r.getText(fieldRoles), -1) {
		spellings := []string{foldText(item)}
		if _, isKnown := rolesBySpelling[spellings[0]]; !isKnown {
			spellings = splitWords(item)
		}
		for _, spelling := range spellings {
			role, isKnown := rolesBySpelling[spelling]
			if !isKnown {
				r.addError(fieldRoles, codeRoleUnknown)
				return
			}
			roles = append(roles, role)
		}
	}
	isChanged := func(role api.Role) bool {
		return slices.Contains(roles, role) != slices.Contains(r.after.Roles, string(role))
	}
	if len(roles) > 0 && (isChanged(api.RoleManager) || isChanged(api.RoleHr)) {
		r.after.Roles = employee.NormalizeRoles(roles)
	}
}
