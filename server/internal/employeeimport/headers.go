package employeeimport

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"sitehour/server/internal/api"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/problem"
)

type field = api.EmployeeImportField

const (
	fieldFullName   = api.EmployeeImportFieldFullName
	fieldFirstName  = api.EmployeeImportFieldFirstName
	fieldLastName   = api.EmployeeImportFieldLastName
	fieldEmployeeNo = api.EmployeeImportFieldEmployeeNo
	fieldEmail      = api.EmployeeImportFieldEmail
	fieldPhone      = api.EmployeeImportFieldPhone
	fieldHireDate   = api.EmployeeImportFieldHireDate
	fieldRoles      = api.EmployeeImportFieldRoles
	fieldApprover   = api.EmployeeImportFieldApprover
	fieldWorkPeriod = api.EmployeeImportFieldWorkPeriod
	fieldIgnored    = api.EmployeeImportFieldIgnored
)

// minKnownHeaderCount keeps a title such as "Employee" from passing for the header.
const minKnownHeaderCount = 2

// genericNameHeaders mean the first name when the file also has a column of last names.
var genericNameHeaders = []string{"name", "nome", "nombre"}

// fieldsByHeader has one line per language: English, Portuguese and Spanish.
var fieldsByHeader = indexSpellings(map[field]string{
	fieldFullName: `full name, name, employee name, employee,
		nome completo, nome, nome do funcionário, nome do colaborador, funcionário, colaborador,
		nombre completo, nombre, nombre y apellidos, nombre del empleado, empleado`,
	fieldFirstName: `first name, given name, forename,
		primeiro nome,
		nombres, nombre de pila`,
	fieldLastName: `last name, surname, family name,
		sobrenome, último nome,
		apellido, apellidos`,
	fieldEmployeeNo: `employee number, employee no, employee nr, employee id, staff number, staff no, staff id, personnel number, number,
		matrícula, nº de matrícula, número de matrícula, número do funcionário, número,
		número de empleado, nº de empleado, nº empleado, id de empleado, legajo`,
	fieldEmail: `e-mail, e-mail address, work e-mail, mail,
		endereço de e-mail, e-mail corporativo, correio eletrônico,
		correo electrónico, correo, dirección de correo`,
	fieldPhone: `phone, phone number, phone no, telephone, tel, mobile, mobile phone, mobile number,
		telefone, celular, fone,
		teléfono, número de teléfono, móvil`,
	fieldHireDate: `hire date, hired, hired on, date of hire, date hired, start date, joining date,
		data de admissão, data admissão, admissão, data de contratação, data de início,
		fecha de contratación, fecha de alta, fecha de ingreso, fecha de incorporación, fecha de inicio`,
	fieldRoles: `roles, role, permissions,
		papéis, papel, perfil, perfis, funções, permissões,
		rol, permisos`,
	fieldApprover: `approver, approver e-mail, line manager, reports to,
		aprovador, e-mail do aprovador,
		aprobador, correo del aprobador`,
	fieldWorkPeriod: `work period, default work period, shift,
		jornada, jornada padrão, jornada de trabalho, turno,
		horario, horario habitual, horario de trabajo`,
})

// headerNotePattern matches the note in "Hire date (dd/mm/yyyy)".
var headerNotePattern = regexp.MustCompile(`\s*[(\[].*[)\]]`)

// indexSpellings maps each comma-separated spelling, folded, to its value.
func indexSpellings[Value comparable](spellingsByValue map[Value]string) map[string]Value {
	index := map[string]Value{}
	for value, spellings := range spellingsByValue {
		for spelling := range strings.SplitSeq(spellings, ",") {
			index[foldText(spelling)] = value
		}
	}
	return index
}

func foldHeader(header cell) string {
	return foldText(headerNotePattern.ReplaceAllString(header.text, ""))
}

func countKnownHeaders(candidate record) int {
	fields := map[field]bool{}
	for _, header := range candidate.cells {
		if known, isKnown := fieldsByHeader[foldHeader(header)]; isKnown {
			fields[known] = true
		}
	}
	return len(fields)
}

func hasAddress(candidate record) bool {
	return slices.ContainsFunc(candidate.cells, func(current cell) bool { return mail.IsValidAddress(current.text) })
}

// findHeader returns the index of the record with the most known headers. With unknown headers it
// is the widest record above the first address, and -1 when there is none.
func findHeader(records []record) int {
	knownIndex, knownCount := -1, minKnownHeaderCount-1
	widestIndex, widestCount := -1, 0
	isAboveAddresses := true
	for index, candidate := range records[:min(len(records), maxHeaderIndex+1)] {
		if hasAddress(candidate) {
			isAboveAddresses = false
			continue
		}
		if count := countKnownHeaders(candidate); count > knownCount {
			knownIndex, knownCount = index, count
		}
		if count := candidate.countValues(); isAboveAddresses && count > widestCount {
			widestIndex, widestCount = index, count
		}
	}
	if knownIndex >= 0 {
		return knownIndex
	}
	return widestIndex
}

// columnIndexes has the column of each field that the file holds.
type columnIndexes map[field]int

func (c columnIndexes) has(name field) bool {
	_, isPresent := c[name]
	return isPresent
}

// parseOverrides reads the parameter columns, whose syntax the contract has checked.
func parseOverrides(parameter string) (map[int]field, error) {
	overrides := map[int]field{}
	isUsed := map[field]bool{}
	for _, pair := range strings.FieldsFunc(parameter, func(character rune) bool { return character == ',' }) {
		indexText, fieldText, _ := strings.Cut(pair, ":")
		index, err := strconv.Atoi(indexText)
		name := field(fieldText)
		if err != nil || !name.Valid() || isUsed[name] {
			return nil, problem.InvalidField("columns", "invalid_value", "columns has %.40q, whose field is unknown or repeated", pair)
		}
		overrides[index], isUsed[name] = name, name != fieldIgnored
	}
	return overrides, nil
}

// mapColumns gives each field the column that overrides names, else the first with its header.
func mapColumns(header record, overrides map[int]field) columnIndexes {
	indexes := columnIndexes{}
	for index, name := range overrides {
		if name != fieldIgnored && index < len(header.cells) {
			indexes[name] = index
		}
	}
	for index, title := range header.cells {
		name, isKnown := fieldsByHeader[foldHeader(title)]
		if _, isOverridden := overrides[index]; isKnown && !isOverridden && !indexes.has(name) {
			indexes[name] = index
		}
	}

	nameIndex, hasFullName := indexes[fieldFullName]
	if !hasFullName {
		return indexes
	}
	isGeneric := overrides[nameIndex] == "" && slices.Contains(genericNameHeaders, foldHeader(header.cells[nameIndex]))
	if isGeneric && indexes.has(fieldLastName) && !indexes.has(fieldFirstName) {
		indexes[fieldFirstName] = nameIndex
		delete(indexes, fieldFullName)
	} else {
		delete(indexes, fieldFirstName)
		delete(indexes, fieldLastName)
	}
	return indexes
}

// listColumns describes every column that has a header or a value.
func listColumns(source table, indexes columnIndexes) []api.EmployeeImportColumn {
	columns := []api.EmployeeImportColumn{}
	for index, title := range source.header.cells {
		column := api.EmployeeImportColumn{Index: index, Header: shortenText(title.text), Field: fieldIgnored}
		for name, fieldIndex := range indexes {
			if fieldIndex == index {
				column.Field = name
			}
		}
		if rowIndex := slices.IndexFunc(source.rows, func(row record) bool { return row.getCell(index).text != "" }); rowIndex >= 0 {
			column.Example = shortenText(source.rows[rowIndex].cells[index].text)
		}
		if column.Header != "" || column.Example != "" {
			columns = append(columns, column)
		}
	}
	return columns
}
