// Package audit records who changed what, and serves that history.
package audit

import (
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/model"
)

// Values of Event.Entity.
const (
	EntityEmployee        = "employee"
	EntityAssignment      = "assignment"
	EntityTimeEntry       = "time_entry"
	EntityTimeReport      = "time_report"
	EntityShift           = "shift"
	EntityLeaveRequest    = "leave_request"
	EntityDeletionRequest = "deletion_request"
)

// Values of Event.Action.
const (
	ActionCreated     = "created"
	ActionUpdated     = "updated"
	ActionDeleted     = "deleted"
	ActionSubmitted   = "submitted"
	ActionApproved    = "approved"
	ActionRejected    = "rejected"
	ActionCancelled   = "cancelled"
	ActionCorrected   = "corrected"
	ActionDeactivated = "deactivated"
	ActionReactivated = "reactivated"
	ActionAnonymized  = "anonymized"
)

// Event is one change to the row EntityID, which belongs to EmployeeID.
type Event struct {
	EmployeeID uuid.UUID
	Entity     string
	EntityID   uuid.UUID
	Action     string
	Changes    Changes
}

// Changes maps API field names to their values before and after.
type Changes map[string]model.AuditChange

// Add records the field when its value differs.
func (c Changes) Add(field string, before, after any) {
	if !reflect.DeepEqual(before, after) {
		c[field] = model.AuditChange{From: before, To: after}
	}
}

// AddPersonal records that the field changed, without its values, which erasure must not miss.
func (c Changes) AddPersonal(field string, before, after any) {
	if !reflect.DeepEqual(before, after) {
		c[field] = model.AuditChange{}
	}
}

// Record stores the caller's events in tx with one statement.
func Record(tx *gorm.DB, caller *access.Caller, events ...Event) error {
	if len(events) == 0 {
		return nil
	}
	rows := make([]model.AuditEvent, len(events))
	for index, event := range events {
		if event.Changes == nil {
			event.Changes = Changes{}
		}
		rows[index] = model.AuditEvent{
			ID: model.NewID(), FirmID: caller.FirmID, ActorID: caller.EmployeeID, EmployeeID: event.EmployeeID,
			Entity: event.Entity, EntityID: event.EntityID, Action: event.Action, Changes: event.Changes,
		}
	}
	return tx.Create(&rows).Error
}
