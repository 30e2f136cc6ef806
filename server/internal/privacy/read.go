package privacy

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

const resourceName = "deletion request"

type requestRow struct {
	model.DeletionRequest
	EmployeeName          string
	DecidedByName         *string
	IsLastHrAdministrator bool
}

var newestFirst = pagination.Order[requestRow]{
	Columns:    []string{"request.created_at", "request.id"},
	Descending: true,
	GetKey:     func(row *requestRow) []any { return []any{&row.CreatedAt, &row.ID} },
}

// ListDeletionRequests returns the caller's requests or, for HR, the firm's.
func (h *Handler) ListDeletionRequests(ctx context.Context, request api.ListDeletionRequestsRequestObject) (api.ListDeletionRequestsResponseObject, error) {
	caller, params := access.GetCaller(ctx), request.Params
	query := queryRequests(h.DB.WithContext(ctx), caller).Scopes(
		database.SearchFolded(params.Search, "owner.sort_name"),
		database.WhereSet("request.employee_id = ?", params.EmployeeID),
		database.WhereSet("request.status = ?", params.Status),
	)
	if params.From != nil {
		query = query.Where("request.created_at >= ?", params.From.At("00:00", caller.FirmZone))
	}
	if params.To != nil {
		query = query.Where("request.created_at < ?", params.To.AddDays(1).At("00:00", caller.FirmZone))
	}
	page, err := pagination.Fetch(query, newestFirst, params.Limit, params.Cursor)
	return api.ListDeletionRequests200JSONResponse{Items: pagination.MapRows(page.Rows, requestRow.toAPI), NextCursor: page.NextCursor}, err
}

// GetDeletionRequest returns a request to its employee or to HR.
func (h *Handler) GetDeletionRequest(ctx context.Context, request api.GetDeletionRequestRequestObject) (api.GetDeletionRequestResponseObject, error) {
	response, err := loadRequest(h.DB.WithContext(ctx), access.GetCaller(ctx), request.ID)
	return api.GetDeletionRequest200JSONResponse{DeletionRequestJSONResponse: response}, err
}

func queryRequests(db *gorm.DB, caller *access.Caller) *gorm.DB {
	query := db.Table("deletion_requests request").
		Select(`request.*, owner.full_name AS employee_name, decider.full_name AS decided_by_name,
			owner.active AND 'hr' = ANY (owner.roles) AND NOT EXISTS (
				SELECT FROM employees other
				WHERE other.firm_id = owner.firm_id AND other.id <> owner.id AND other.active AND 'hr' = ANY (other.roles)
			) AS is_last_hr_administrator`).
		Joins("JOIN employees owner ON owner.id = request.employee_id LEFT JOIN employees decider ON decider.id = request.decided_by").
		Where("request.firm_id = ?", caller.FirmID)
	if caller.Can(api.PermissionManagePeople) {
		return query
	}
	return query.Where("request.employee_id = ?", caller.EmployeeID)
}

func loadRequest(db *gorm.DB, caller *access.Caller, id uuid.UUID) (api.DeletionRequestJSONResponse, error) {
	var row requestRow
	err := queryRequests(db, caller).Where("request.id = ?", id).Take(&row).Error
	return api.DeletionRequestJSONResponse(row.toAPI()), database.MapNotFound(err, resourceName, id)
}

func (r requestRow) toAPI() api.DeletionRequest {
	return api.DeletionRequest{
		ID:                    r.ID,
		EmployeeID:            r.EmployeeID,
		EmployeeName:          r.EmployeeName,
		Status:                r.Status,
		CreatedAt:             r.CreatedAt,
		DecidedBy:             r.DecidedBy,
		DecidedByName:         r.DecidedByName,
		DecidedAt:             r.DecidedAt,
		IsLastHrAdministrator: r.IsLastHrAdministrator,
	}
}
