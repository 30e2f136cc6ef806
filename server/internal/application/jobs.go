package application

import (
	"sitehour/server/internal/attachment"
	"sitehour/server/internal/auth"
	"sitehour/server/internal/billing"
	"sitehour/server/internal/notification"
	"sitehour/server/internal/outbox"
	"sitehour/server/internal/platform"
	"sitehour/server/internal/privacy"
	"sitehour/server/internal/reminder"
)

// NewJobRegistry returns the background work of every feature.
func NewJobRegistry(dependencies *platform.Dependencies) *outbox.Registry {
	registry := outbox.NewRegistry(dependencies.DB)
	attachment.RegisterJobs(registry, dependencies)
	auth.RegisterJobs(registry, dependencies)
	billing.RegisterJobs(registry, dependencies)
	notification.RegisterJobs(registry, dependencies)
	privacy.RegisterJobs(registry, dependencies)
	reminder.RegisterJobs(registry, dependencies)
	return registry
}
