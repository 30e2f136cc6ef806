package leave

import (
	"context"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
)

type listQuery struct {
	caller *access.Caller
	filter api.ListLeaveRequestsParams
	// matchingIDs holds the employees who match the search. It is nil without one.
	matchingIDs *pq.StringArray
}

// ListLeaveRequests returns a page of the leave that the caller may read.
func (h *Handler) ListLeaveRequests(ctx context.Context, request api.ListLeaveRequestsRequestObject) (api.ListLeaveRequestsResponseObject, error) {
	db, query := h.DB.WithContext(ctx), listQuery{caller: access.GetCaller(ctx), filter: request.Params}
	var page pagination.Page[requestRow]
	var err error
	if search := query.filter.Search; search == nil {
		page, err = query.fetchPage(db)
	} else {
		query.matchingIDs = new(pq.StringArray)
		if *query.matchingIDs, err = database.FindEmployeeIDs(db, query.caller.FirmID, *search, "sort_name"); err != nil {
			return nil, err
		}
		page, err = database.RunWithCustomPlans(db, query.fetchPage)
	}
	if err != nil {
		return nil, err
	}

	totalCount := len(page.Rows)
	if isPartial := query.filter.Cursor != nil || page.NextCursor != nil; isPartial {
		if totalCount, err = query.countRows(db); err != nil {
			return nil, err
		}
	}
	items, err := h.convertRows(ctx, page.Rows)
	return api.ListLeaveRequests200JSONResponse{Items: items, NextCursor: page.NextCursor, TotalCount: totalCount}, err
}

func (q listQuery) fetchPage(db *gorm.DB) (pagination.Page[requestRow], error) {
	order := pagination.Order[requestRow]{
		Columns:    []string{"leave_requests.start_date", "leave_requests.id"},
		Descending: !optional.ValueOr(q.filter.Decidable, false),
		GetKey:     func(row *requestRow) []any { return []any{&row.StartDate, &row.ID} },
	}
	return pagination.Fetch(selectReadable(db, q.caller).Scopes(q.applyFilters), order, q.filter.Limit, q.filter.Cursor)
}

// countRows sums the stored counts, unless a filter needs a column that they lack.
func (q listQuery) countRows(db *gorm.DB) (int, error) {
	query := db.Table("leave_request_counts leave_requests").Select("coalesce(sum(request_count), 0)")
	if q.filter.From != nil || q.filter.To != nil || q.filter.Kind != nil || q.filter.DecidedBy != nil {
		query = db.Table("leave_requests").Select("count(*)")
	}
	var rowCount int
	err := query.Scopes(q.caller.ReadableTimeRecords("leave_requests"), q.applyFilters).Scan(&rowCount).Error
	return rowCount, err
}

func (q listQuery) applyFilters(db *gorm.DB) *gorm.DB {
	filter := q.filter
	db = database.WhereSet("leave_requests.employee_id = ?", filter.EmployeeID)(db)
	db = database.WhereSet("leave_requests.employee_id = ANY (?)", q.matchingIDs)(db)
	db = database.WhereSet("leave_requests.status = ?", filter.Status)(db)
	db = database.WhereSet("leave_requests.decided_by = ?", filter.DecidedBy)(db)
	db = database.WhereSet("leave_requests.start_date <= ?", filter.To)(db)
	if filter.From != nil {
		// No leave is longer, so the index scan need not go further back.
		db = db.Where("leave_requests.end_date >= ? AND leave_requests.start_date > ?", *filter.From, filter.From.AddDays(-maxDayCount))
	}
	if filter.Kind != nil {
		db = whereKindIsReadable(q.caller)(db.Where("leave_requests.kind = ?", *filter.Kind))
	}
	if optional.ValueOr(filter.Decidable, false) {
		db = q.caller.DecidableTimeRecords("leave_requests")(db.Where("leave_requests.status = ?", model.LeavePending))
	}
	return db
}

// whereKindIsReadable is the scope of the readable rows whose kind removePrivateFields keeps. Whoever
// reads a colleague's request without being HR may decide it while it is pending.
func whereKindIsReadable(caller *access.Caller) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if caller.IsHR {
			return db
		}
		return db.Where("leave_requests.employee_id = ? OR leave_requests.status = ?", caller.EmployeeID, model.LeavePending)
	}
}
