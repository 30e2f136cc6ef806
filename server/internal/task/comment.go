package task

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/database"
	"sitehour/server/internal/model"
	"sitehour/server/internal/optional"
	"sitehour/server/internal/pagination"
	"sitehour/server/internal/problem"
)

type commentRow struct {
	model.TaskComment
	AuthorName string
}

var commentOrder = pagination.Order[commentRow]{
	Columns:    []string{"task_comments.created_at", "task_comments.id"},
	Descending: true,
	GetKey:     func(row *commentRow) []any { return []any{&row.CreatedAt, &row.ID} },
}

// ListTaskComments returns a page of the comments on tasks that the caller may read.
func (h *Handler) ListTaskComments(ctx context.Context, request api.ListTaskCommentsRequestObject) (api.ListTaskCommentsResponseObject, error) {
	filter := request.Params
	query := selectComments(h.DB.WithContext(ctx), access.GetCaller(ctx)).Scopes(
		database.WhereSet("task_comments.task_id = ?", filter.TaskID),
		database.WhereSet("task_comments.author_id = ?", filter.AuthorID),
	)
	page, err := pagination.Fetch(query, commentOrder, filter.Limit, filter.Cursor)
	return api.ListTaskComments200JSONResponse{Items: pagination.MapRows(page.Rows, commentRow.toAPI), NextCursor: page.NextCursor}, err
}

// CreateTaskComment stores the caller's comment once, however often its id is sent.
func (h *Handler) CreateTaskComment(ctx context.Context, request api.CreateTaskCommentRequestObject) (api.CreateTaskCommentResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	comment := model.TaskComment{
		ID: optional.ValueOr(body.ID, model.NewID()), FirmID: caller.FirmID, TaskID: body.TaskID, AuthorID: caller.EmployeeID, Body: body.Body,
	}
	var isReplay bool
	err := h.Transact(ctx, func(tx *gorm.DB) (err error) {
		isReplay, err = insertComment(tx, caller, comment)
		return err
	})
	if err != nil {
		return nil, err
	}
	row, err := findComment(h.DB.WithContext(ctx), caller, comment.ID)
	result := api.TaskCommentResultJSONResponse(row.toAPI())
	if isReplay {
		return api.CreateTaskComment200JSONResponse{TaskCommentResultJSONResponse: result}, err
	}
	return api.CreateTaskComment201JSONResponse(result), err
}

// UpdateTaskComment replaces the text of the caller's comment.
func (h *Handler) UpdateTaskComment(ctx context.Context, request api.UpdateTaskCommentRequestObject) (api.UpdateTaskCommentResponseObject, error) {
	caller := access.GetCaller(ctx)
	row, err := findComment(h.DB.WithContext(ctx), caller, request.ID)
	if err != nil {
		return nil, err
	}
	if row.AuthorID != caller.EmployeeID {
		return nil, problem.Forbidden("only its author may edit task comment %s", row.ID)
	}
	row.Body, row.EditedAt = request.Body.Body, new(h.Now())
	err = h.Transact(ctx, func(tx *gorm.DB) error {
		task, err := lockTask(tx, caller, row.TaskID)
		if err != nil {
			return err
		}
		if err := tx.Select("body", "edited_at").Updates(&row.TaskComment).Error; err != nil {
			return err
		}
		return announceChange(tx, []string{"task-comments"}, task)
	})
	return api.UpdateTaskComment200JSONResponse{TaskCommentResultJSONResponse: api.TaskCommentResultJSONResponse(row.toAPI())}, err
}

func insertComment(tx *gorm.DB, caller *access.Caller, comment model.TaskComment) (isReplay bool, err error) {
	task, err := lockTask(tx, caller, comment.TaskID)
	if err != nil {
		return false, err
	}
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&comment)
	if insert.Error != nil {
		return false, insert.Error
	}
	if insert.RowsAffected == 0 {
		return true, checkReplay(tx, comment)
	}
	if err := notifyParticipants(tx, caller, task); err != nil {
		return false, err
	}
	return false, announceChange(tx, []string{"task-comments"}, task)
}

func checkReplay(tx *gorm.DB, comment model.TaskComment) error {
	var matchCount int64
	err := tx.Model(&model.TaskComment{}).
		Where("id = ? AND task_id = ? AND author_id = ?", comment.ID, comment.TaskID, comment.AuthorID).Count(&matchCount).Error
	if err == nil && matchCount == 0 {
		return problem.Conflict("task_comment_id_taken", "id %s belongs to a comment of another author or task", comment.ID)
	}
	return err
}

func selectComments(db *gorm.DB, caller *access.Caller) *gorm.DB {
	return db.Table("task_comments").Select("task_comments.*, author.full_name AS author_name").
		Joins("JOIN tasks ON tasks.id = task_comments.task_id JOIN employees author ON author.id = task_comments.author_id").
		Where("task_comments.firm_id = ?", caller.FirmID).Scopes(whereReadable(caller))
}

func findComment(db *gorm.DB, caller *access.Caller, id uuid.UUID) (commentRow, error) {
	var row commentRow
	err := selectComments(db, caller).Where("task_comments.id = ?", id).Take(&row).Error
	return row, database.MapNotFound(err, "task comment", id)
}

func (r commentRow) toAPI() api.TaskComment {
	return api.TaskComment{
		ID: r.ID, TaskID: r.TaskID, AuthorID: r.AuthorID, AuthorName: r.AuthorName,
		Body: r.Body, CreatedAt: r.CreatedAt, EditedAt: r.EditedAt,
	}
}
