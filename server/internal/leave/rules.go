package leave

import (
	"sitehour/server/internal/access"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/model"
	"sitehour/server/internal/problem"
)

const maxDayCount = 366

func checkDates(startDate, endDate calendar.Date) error {
	if endDate < startDate {
		return problem.Unprocessable("leave_end_before_start", "endDate %s is before startDate %s", endDate, startDate).WithField("endDate")
	}
	if dayCount := startDate.DaysUntil(endDate) + 1; dayCount > maxDayCount {
		return problem.Unprocessable("leave_too_long", "startDate to endDate is %d days, the limit is %d", dayCount, maxDayCount).WithField("endDate")
	}
	return nil
}

func checkDecision(caller *access.Caller, row requestRow) error {
	if !caller.CanDecideFor(row.EmployeeID, row.ApproverID) {
		return problem.Forbidden("the caller may not decide the leave of employee %s", row.EmployeeID)
	}
	if row.Status != model.LeavePending {
		return problem.Conflict("leave_not_pending", "leave request %s has the status %s", row.ID, row.Status)
	}
	return nil
}

// checkCancellation keeps owners from removing leave that they have taken, since payroll counts it.
func checkCancellation(caller *access.Caller, row requestRow, today calendar.Date) error {
	isOwner := row.EmployeeID == caller.EmployeeID
	switch {
	case !isOwner && !caller.IsHR:
		return problem.Forbidden("only its owner and HR may cancel leave request %s", row.ID)
	case row.Status != model.LeavePending && row.Status != model.LeaveApproved:
		return problem.Conflict("leave_not_cancellable", "leave request %s has the status %s", row.ID, row.Status)
	case isOwner && row.Status == model.LeaveApproved && row.StartDate < today:
		return problem.Conflict("leave_started", "leave request %s started on %s, so only HR may cancel it", row.ID, row.StartDate)
	}
	return nil
}

// removePrivateFields clears what the caller may not read. A decision's comment can reveal the
// kind, so other managers do not get it either.
func removePrivateFields(caller *access.Caller, row requestRow) requestRow {
	if row.EmployeeID == caller.EmployeeID || caller.IsHR {
		return row
	}
	if checkDecision(caller, row) != nil {
		row.Kind, row.Note = "", nil
	}
	if row.DecidedBy == nil || *row.DecidedBy != caller.EmployeeID {
		row.Comment = nil
	}
	return row
}
