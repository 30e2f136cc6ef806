package notification

import "sitehour/server/internal/api"

// Kind says what happened, and to which type of row Event.SubjectID refers.
type Kind string

// Kinds whose subject is a time report.
const (
	KindReportSubmitted Kind = "report_submitted"
	KindReportApproved  Kind = "report_approved"
	KindReportRejected  Kind = "report_rejected"
)

// Kinds whose subject is a leave request.
const (
	KindLeaveRequested Kind = "leave_requested"
	KindLeaveApproved  Kind = "leave_approved"
	KindLeaveRejected  Kind = "leave_rejected"
	KindLeaveCancelled Kind = "leave_cancelled"
)

// Kinds whose subject is a task.
const (
	KindTaskAssigned  Kind = "task_assigned"
	KindTaskCommented Kind = "task_commented"
)

// Kinds whose subject is a project.
const (
	KindAssignmentChanged Kind = "assignment_changed"
	KindBudgetWarning     Kind = "budget_warning"
	KindBudgetExceeded    Kind = "budget_exceeded"
)

// Kinds whose subject is a client timesheet.
const (
	KindTimesheetSigned   Kind = "timesheet_signed"
	KindTimesheetDisputed Kind = "timesheet_disputed"
)

// KindDeletionRequested has a deletion request as its subject.
const KindDeletionRequested Kind = "deletion_requested"

// Reminders, which have no subject.
const (
	KindReportMissing  Kind = "report_missing"
	KindReportsWaiting Kind = "reports_waiting"
)

// KindShiftOverrun is raised by the phone. The server stores only its switch.
const KindShiftOverrun Kind = "shift_overrun"

// kindAudiences lists every kind with the permission of those who can receive it.
var kindAudiences = []struct {
	kind       Kind
	permission api.Permission
}{
	{KindReportApproved, api.PermissionTrackTime},
	{KindReportRejected, api.PermissionTrackTime},
	{KindReportMissing, api.PermissionTrackTime},
	{KindShiftOverrun, api.PermissionTrackTime},
	{KindAssignmentChanged, api.PermissionTrackTime},
	{KindLeaveApproved, api.PermissionTrackTime},
	{KindLeaveRejected, api.PermissionTrackTime},
	{KindLeaveCancelled, api.PermissionTrackTime},
	{KindTaskAssigned, api.PermissionViewTasks},
	{KindTaskCommented, api.PermissionViewTasks},
	{KindReportSubmitted, api.PermissionDecideReports},
	{KindReportsWaiting, api.PermissionDecideReports},
	{KindLeaveRequested, api.PermissionDecideReports},
	{KindBudgetWarning, api.PermissionManageProjects},
	{KindBudgetExceeded, api.PermissionManageProjects},
	{KindTimesheetSigned, api.PermissionManageBilling},
	{KindTimesheetDisputed, api.PermissionManageBilling},
	{KindDeletionRequested, api.PermissionManagePeople},
}
