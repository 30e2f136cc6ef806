package model

import (
	"time"

	"github.com/google/uuid"

	"sitehour/server/internal/calendar"
)

// Attachment is a photo or PDF that EmployeeID attached to their own report.
type Attachment struct {
	ID          uuid.UUID
	FirmID      uuid.UUID
	EmployeeID  uuid.UUID
	ReportID    uuid.UUID
	WeekStart   calendar.Date
	FileName    string
	ContentType string
	ByteCount   int
	SHA256      []byte `gorm:"column:sha256"`
	CreatedAt   time.Time
}

// PendingUpload names a file that may be on disk while no Attachment has its ID.
type PendingUpload struct {
	ID        uuid.UUID
	CreatedAt time.Time
}
