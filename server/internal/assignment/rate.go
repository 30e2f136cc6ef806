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
	"sitehour/server/internal/optional"
	"sitehour/server/internal/problem"
)

// ChangeAssignmentRate sets the rate from a date on, and keeps the old one for the earlier days.
func (h *Handler) ChangeAssignmentRate(ctx context.Context, request api.ChangeAssignmentRateRequestObject) (api.ChangeAssignmentRateResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	var response api.ChangeAssignmentRate200JSONResponse
	err := h.Transact(ctx, func(tx *gorm.DB) error {
		original, _, err := lockAssignment(tx, caller.FirmID, request.ID)
		if err != nil {
			return err
		}
		rate, err := normalizeRate(optional.ToPointer(body.HourlyRate), caller.FirmCurrency)
		if err != nil {
			return err
		}
		id, err := changeRate(tx, caller, original, body.EffectiveDate, rate)
		if err != nil {
			return err
		}
		response.AssignmentResultJSONResponse, err = findReadable(tx, caller, id)
		return err
	})
	return response, err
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
