package assignment

import (
	"context"
	"reflect"

	"github.com/bojanz/currency"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

// ChangeAssignmentRate sets the rate from a date on, and keeps the old one for the earlier days.
// The request's other fields apply to all days.
func (h *Handler) ChangeAssignmentRate(ctx context.Context, request api.ChangeAssignmentRateRequestObject) (api.ChangeAssignmentRateResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	otherChanges := &api.UpdateAssignmentJSONRequestBody{
		StartDate: body.StartDate, EndDate: body.EndDate, Role: body.Role, WorkPeriodID: body.WorkPeriodID,
	}
	var response api.ChangeAssignmentRate200JSONResponse
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		stored, employee, err := lockAssignment(tx, caller.FirmID, request.ID)
		if err != nil {
			return err
		}
		rate, err := normalizeRate(body.HourlyRate, caller.FirmCurrency)
		if err != nil {
			return err
		}
		changed, err := applyChanges(stored, otherChanges, caller.FirmCurrency)
		if err != nil {
			return err
		}
		id, err := findEarlierSplit(tx, stored, changed, body.EffectiveDate, rate)
		if err != nil {
			return err
		}
		if id == uuid.Nil {
			if err := saveChanges(tx, caller, employee, stored, changed); err != nil {
				return err
			}
			if id, err = changeRate(tx, caller, changed, body.EffectiveDate, rate); err != nil {
				return err
			}
		}
		response.AssignmentResultJSONResponse, err = findReadable(tx, caller, id)
		return err
	})
	return response, err
}

// findEarlierSplit detects a request that is repeated after a lost response. It returns the id of the
// continuation when the stored assignments already are what the request would make them, else uuid.Nil.
func findEarlierSplit(tx *gorm.DB, stored, changed model.Assignment, effectiveDate calendar.Date, rate *string) (uuid.UUID, error) {
	shortened := changed
	shortened.EndDate = new(effectiveDate.AddDays(-1))
	if !reflect.DeepEqual(shortened, stored) {
		return uuid.Nil, nil
	}
	query := tx.Where("employee_id = ? AND project_id = ? AND start_date = ? AND hourly_rate IS NOT DISTINCT FROM ?",
		stored.EmployeeID, stored.ProjectID, effectiveDate, rate)
	if !reflect.DeepEqual(changed.EndDate, stored.EndDate) {
		query = query.Where("end_date IS NOT DISTINCT FROM ?", changed.EndDate)
	}
	var continuation model.Assignment
	err := query.Limit(1).Find(&continuation).Error
	return continuation.ID, err
}

// changeRate returns the id of the assignment that covers effectiveDate afterwards.
func changeRate(tx *gorm.DB, caller *access.Caller, original model.Assignment, effectiveDate calendar.Date, rate *string) (uuid.UUID, error) {
	project, err := lockProject(tx, original.FirmID, original.ProjectID)
	if err != nil {
		return uuid.Nil, err
	}
	if !effectiveDate.IsWithin(original.StartDate, getEarlierEnd(original.EndDate, project.EndDate)) {
		return uuid.Nil, problem.Unprocessable("assignment_rate_date_outside", "effectiveDate %s is not a day of assignment %s",
			effectiveDate, original.ID).WithField("effectiveDate")
	}

	continuation := original
	continuation.HourlyRate = rate
	if effectiveDate == original.StartDate || reflect.DeepEqual(rate, original.HourlyRate) {
		return original.ID, updateAssignment(tx, caller, original, continuation)
	}

	shortened := original
	shortened.EndDate = new(effectiveDate.AddDays(-1))
	if err := updateAssignment(tx, caller, original, shortened); err != nil {
		return uuid.Nil, err
	}
	continuation.ID, continuation.StartDate = model.NewID(), effectiveDate
	return continuation.ID, insertAssignments(tx, caller, []model.Assignment{continuation})
}

// normalizeRate writes rate with the decimals of the currency, such as "90.50". It never rounds.
func normalizeRate(rate *string, currencyCode string) (*string, error) {
	if rate == nil {
		return nil, nil
	}
	amount, err := currency.NewAmount(*rate, currencyCode)
	if err != nil {
		return nil, err
	}
	rounded := amount.Round()
	if !rounded.Equal(amount) {
		return nil, problem.Unprocessable("assignment_rate_too_precise", "hourlyRate %s is finer than the minor unit of %s",
			*rate, currencyCode).WithField("hourlyRate")
	}
	return new(rounded.Number()), nil
}

// refuseRateConflict fails when one of the stored assignments ids shares a day with another of the
// same employee and project at a different rate. An entry names no assignment, so its rate would
// be ambiguous.
func refuseRateConflict(tx *gorm.DB, ids ...uuid.UUID) error {
	var conflictingIDs []uuid.UUID
	err := tx.Raw(`
		SELECT other.id FROM assignments changed JOIN assignments other USING (employee_id, project_id)
		WHERE changed.id IN ? AND other.hourly_rate <> changed.hourly_rate
			AND daterange(other.start_date, other.end_date, '[]') && daterange(changed.start_date, changed.end_date, '[]')
		LIMIT 1`, ids).Scan(&conflictingIDs).Error
	if err != nil || len(conflictingIDs) == 0 {
		return err
	}
	return problem.Conflict("assignment_rate_conflict", "assignment %s has another hourlyRate on some of the same days", conflictingIDs[0]).
		WithField("hourlyRate")
}
