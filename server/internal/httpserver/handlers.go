package httpserver

import (
	"sitehour/server/internal/api"
	"sitehour/server/internal/approval"
	"sitehour/server/internal/assignment"
	"sitehour/server/internal/attachment"
	"sitehour/server/internal/audit"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/billing"
	"sitehour/server/internal/clock"
	"sitehour/server/internal/employee"
	"sitehour/server/internal/employeeimport"
	"sitehour/server/internal/health"
	"sitehour/server/internal/holidayimport"
	"sitehour/server/internal/leave"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/organization"
	"sitehour/server/internal/payroll"
	"sitehour/server/internal/platform"
	"sitehour/server/internal/privacy"
	"sitehour/server/internal/project"
	"sitehour/server/internal/reminder"
	"sitehour/server/internal/schedule"
	"sitehour/server/internal/task"
	"sitehour/server/internal/timesheet"
)

// The aliases give the embedded fields distinct names.
type (
	approvalHandler       = approval.Handler
	assignmentHandler     = assignment.Handler
	attachmentHandler     = attachment.Handler
	auditHandler          = audit.Handler
	authHandler           = auth.Handler
	billingHandler        = billing.Handler
	clockHandler          = clock.Handler
	employeeHandler       = employee.Handler
	employeeimportHandler = employeeimport.Handler
	healthHandler         = health.Handler
	holidayimportHandler  = holidayimport.Handler
	leaveHandler          = leave.Handler
	notificationHandler   = notification.Handler
	organizationHandler   = organization.Handler
	payrollHandler        = payroll.Handler
	privacyHandler        = privacy.Handler
	projectHandler        = project.Handler
	reminderHandler       = reminder.Handler
	scheduleHandler       = schedule.Handler
	taskHandler           = task.Handler
	timesheetHandler      = timesheet.Handler
)

// handlers composes the features into the generated server interface.
type handlers struct {
	*approvalHandler
	*assignmentHandler
	*attachmentHandler
	*auditHandler
	*authHandler
	*billingHandler
	*clockHandler
	*employeeHandler
	*employeeimportHandler
	*healthHandler
	*holidayimportHandler
	*leaveHandler
	*notificationHandler
	*organizationHandler
	*payrollHandler
	*privacyHandler
	*projectHandler
	*reminderHandler
	*scheduleHandler
	*taskHandler
	*timesheetHandler
}

func newHandlers(dependencies *platform.Dependencies) api.StrictServerInterface {
	return handlers{
		approvalHandler:       &approval.Handler{Dependencies: dependencies},
		assignmentHandler:     &assignment.Handler{Dependencies: dependencies},
		attachmentHandler:     &attachment.Handler{Dependencies: dependencies},
		auditHandler:          &audit.Handler{Dependencies: dependencies},
		authHandler:           &auth.Handler{Dependencies: dependencies},
		billingHandler:        &billing.Handler{Dependencies: dependencies},
		clockHandler:          &clock.Handler{Dependencies: dependencies},
		employeeHandler:       &employee.Handler{Dependencies: dependencies},
		employeeimportHandler: &employeeimport.Handler{Dependencies: dependencies},
		healthHandler:         &health.Handler{Dependencies: dependencies},
		holidayimportHandler:  &holidayimport.Handler{Dependencies: dependencies},
		leaveHandler:          &leave.Handler{Dependencies: dependencies},
		notificationHandler:   &notification.Handler{Dependencies: dependencies},
		organizationHandler:   &organization.Handler{Dependencies: dependencies},
		payrollHandler:        &payroll.Handler{Dependencies: dependencies},
		privacyHandler:        &privacy.Handler{Dependencies: dependencies},
		projectHandler:        &project.Handler{Dependencies: dependencies},
		reminderHandler:       &reminder.Handler{Dependencies: dependencies},
		scheduleHandler:       &schedule.Handler{Dependencies: dependencies},
		taskHandler:           &task.Handler{Dependencies: dependencies},
		timesheetHandler:      &timesheet.Handler{Dependencies: dependencies},
	}
}
