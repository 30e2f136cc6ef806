package privacy

// exportSection is one array of data.json. Its query selects the rows about the employee @id.
type exportSection struct {
	name  string
	query string
}

const ownAccount = "(SELECT account_id FROM employees WHERE id = @id)"

// exportSections are named after their tables, where they hold a table's rows. They leave out
// credentials, and the rates and amounts that an employee may not read.
var exportSections = []exportSection{
	{"employees", `
		SELECT employees.*, firms.name AS firm_name, approver.full_name AS approver_name, period.name AS default_work_period_name
		FROM employees JOIN firms ON firms.id = employees.firm_id
		LEFT JOIN employees approver ON approver.id = employees.approver_id
		LEFT JOIN work_periods period ON period.id = employees.default_work_period_id
		WHERE employees.id = @id`},
	{"employee_inactive_periods", `SELECT deactivated_on, reactivated_on FROM employee_inactive_periods WHERE employee_id = @id ORDER BY 1`},
	{"accounts", `SELECT id, email, language, invited_at, invite_failed_at, created_at FROM accounts WHERE id = ` + ownAccount},
	{"account_codes", `SELECT purpose, expires_at FROM account_codes WHERE account_id = ` + ownAccount},
	{"sessions", `SELECT created_at, expires_at FROM sessions WHERE account_id = ` + ownAccount + ` ORDER BY created_at`},
	{"push_tokens", `SELECT platform, app_id FROM push_tokens JOIN sessions ON sessions.id = session_id WHERE account_id = ` + ownAccount},
	{"projects", `
		SELECT id, code, name FROM projects WHERE id IN (
			SELECT project_id FROM assignments WHERE employee_id = @id
			UNION SELECT project_id FROM time_entries WHERE employee_id = @id
			UNION SELECT project_id FROM shifts WHERE employee_id = @id)
		ORDER BY code`},
	{"assignments", `
		SELECT assignments.id, project_id, start_date, end_date, role, period.name AS work_period_name
		FROM assignments JOIN work_periods period ON period.id = work_period_id WHERE employee_id = @id ORDER BY start_date`},
	{"shifts", `SELECT * FROM shifts WHERE employee_id = @id ORDER BY started_at`},
	{"clock_events", `SELECT * FROM clock_events WHERE shift_id IN (SELECT id FROM shifts WHERE employee_id = @id) ORDER BY at, sequence`},
	{"shift_corrections", `SELECT * FROM shift_corrections WHERE shift_id IN (SELECT id FROM shifts WHERE employee_id = @id) ORDER BY created_at`},
	{"time_reports", `SELECT * FROM time_reports WHERE employee_id = @id ORDER BY week_start`},
	{"time_entries", `SELECT * FROM time_entries WHERE employee_id = @id ORDER BY work_date, created_at`},
	{"deleted_time_entries", `SELECT * FROM deleted_time_entries WHERE employee_id = @id ORDER BY work_date, created_at`},
	{"attachments", `SELECT id, report_id, week_start, file_name, content_type, byte_count, created_at FROM attachments WHERE employee_id = @id ORDER BY id`},
	{"leave_requests", `SELECT * FROM leave_requests WHERE employee_id = @id ORDER BY start_date`},
	{"tasks", `SELECT * FROM tasks WHERE assignee_id = @id ORDER BY updated_at`},
	{"created_tasks", `SELECT id, project_id, title, description FROM tasks WHERE firm_id = @firm AND created_by = @id ORDER BY id`},
	{"task_comments", `SELECT * FROM task_comments WHERE author_id = @id ORDER BY created_at`},
	{"client_timesheet_lines", `
		SELECT timesheet_id, entry_id, project_id, work_date, hours, description FROM client_timesheet_lines
		WHERE timesheet_id IN (SELECT id FROM client_timesheets WHERE firm_id = @firm) AND employee_id = @id ORDER BY work_date`},
	{"client_timesheet_events", `SELECT timesheet_id, status, created_at FROM client_timesheet_events WHERE employee_id = @id ORDER BY created_at`},
	{"notifications", `SELECT kind, subject_id, week_start, created_at, read_at FROM notifications WHERE recipient_id = @id ORDER BY created_at`},
	{"muted_notification_kinds", `SELECT kind FROM muted_notification_kinds WHERE employee_id = @id ORDER BY kind`},
	{"deletion_requests", `SELECT * FROM deletion_requests WHERE employee_id = @id ORDER BY created_at`},
	{"audit_events", `
		SELECT actor_id, entity, entity_id, action, changes - 'hourlyRate' AS changes, created_at
		FROM audit_events WHERE employee_id = @id ORDER BY created_at, id`},
	// The values of these changes are the colleagues' data.
	{"changes_to_colleagues_records", `
		SELECT entity, action, created_at FROM audit_events WHERE actor_id = @id AND actor_id <> employee_id ORDER BY created_at, id`},
}
