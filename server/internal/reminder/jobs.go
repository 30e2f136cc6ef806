package reminder

import (
	"time"

	"sitehour/server/internal/outbox"
	"sitehour/server/internal/platform"
)

// RegisterJobs adds the package's background work to registry.
func RegisterJobs(registry *outbox.Registry, dependencies *platform.Dependencies) {
	handler := &Handler{dependencies}
	registry.Schedule("send_weekly_reminders", time.Minute, handler.sendWeeklyReminders)
}
