package notification

import (
	"github.com/google/uuid"

	"sitehour/server/internal/outbox"
	"sitehour/server/internal/platform"
)

// pushJob has a notification's id as its payload.
const pushJob outbox.Kind[uuid.UUID] = "push_notification"

// RegisterJobs adds the package's background work to registry.
func RegisterJobs(registry *outbox.Registry, dependencies *platform.Dependencies) {
	handler := &Handler{dependencies}
	pushJob.Handle(registry, handler.pushNotification)
}
