package reminder

import (
	"sitehour/server/internal/outbox"
	"sitehour/server/internal/platform"
)

// RegisterJobs adds the package's background work to registry.
func RegisterJobs(_ *outbox.Registry, _ *platform.Dependencies) {}
