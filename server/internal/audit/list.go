package audit

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

var eventOrder = pagination.Order[model.AuditEvent]{
	Columns:    []string{"created_at", "id"},
	Descending: true,
	GetKey:     func(row *model.AuditEvent) []any { return []any{&row.CreatedAt, &row.ID} },
}

// ListAuditEvents returns the firm's change history with three queries.
func (h *Handler) ListAuditEvents(ctx context.Context, request api.ListAuditEventsRequestObject) (api.ListAuditEventsResponseObject, error) {
	caller, db := access.GetCaller(ctx), h.DB.WithContext(ctx)
	page, err := fetchEvents(db, caller, request.Params)
	if err != nil {
		return nil, err
	}
	subjects, err := loadSubjects(db, page.Rows)
	if err != nil {
		return nil, err
	}
	names, err := loadNames(db, caller.FirmID, page.Rows)
	if err != nil {
		return nil, err
	}
	items := pagination.MapRows(page.Rows, func(event model.AuditEvent) api.AuditEvent {
		return convertEvent(event, subjects[event.ID], names)
	})
	return api.ListAuditEvents200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func fetchEvents(db *gorm.DB, caller *access.Caller, params api.ListAuditEventsParams) (pagination.Page[model.AuditEvent], error) {
	if params.EmployeeID == nil {
		return pagination.Fetch(queryEvents(db, caller, params), eventOrder, params.Limit, params.Cursor)
	}
	asOwner := queryEvents(db, caller, params).Where("employee_id = ?", *params.EmployeeID)
	asActor := queryEvents(db, caller, params).Where("actor_id = ? AND actor_id <> employee_id", *params.EmployeeID)
	return pagination.FetchUnion(db, asOwner, asActor, eventOrder, params.Limit, params.Cursor)
}

// queryEvents applies every filter but employeeId. It repeats the condition of the partial index on
// entity, so that PostgreSQL can use it.
func queryEvents(db *gorm.DB, caller *access.Caller, params api.ListAuditEventsParams) *gorm.DB {
	query := db.Model(&model.AuditEvent{}).Where("firm_id = ?", caller.FirmID).
		Scopes(database.WhereSet("action = ?", params.Action), database.WhereSet("actor_id = ?", params.ActorID))
	if !caller.Can(api.PermissionManageBilling) {
		query = query.Select("id, actor_id, employee_id, entity, entity_id, action, changes - 'hourlyRate' AS changes, created_at").
			Where("action <> ? OR changes - 'hourlyRate' <> '{}'", ActionUpdated)
	}
	if params.Entity != nil {
		query = query.Where("entity = ?", *params.Entity)
		if *params.Entity != EntityTimeEntry {
			query = query.Where("entity <> 'time_entry'")
		}
	}
	if params.From != nil {
		query = query.Where("created_at >= ?", params.From.At("00:00", caller.FirmZone))
	}
	if params.To != nil {
		query = query.Where("created_at < ?", params.To.AddDays(1).At("00:00", caller.FirmZone))
	}
	return query
}

func convertEvent(event model.AuditEvent, changed subject, names map[uuid.UUID]string) api.AuditEvent {
	return api.AuditEvent{
		ID:           event.ID,
		CreatedAt:    event.CreatedAt,
		ActorID:      event.ActorID,
		ActorName:    names[event.ActorID],
		EmployeeID:   event.EmployeeID,
		EmployeeName: names[event.EmployeeID],
		Entity:       api.AuditEntity(event.Entity),
		EntityID:     event.EntityID,
		Action:       api.AuditAction(event.Action),
		ProjectName:  changed.ProjectName,
		StartDate:    changed.StartDate,
		EndDate:      changed.EndDate,
		TimeZone:     changed.TimeZone,
		Changes:      convertChanges(event.Changes, names),
	}
}
