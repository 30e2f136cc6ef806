package httpserver

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"sitehour/server/internal/access"
	"sitehour/server/internal/problem"
)

// tablesByFilter names the table whose id each query parameter holds.
var tablesByFilter = map[string]string{
	"actorId":             "employees",
	"approverId":          "employees",
	"assigneeId":          "employees",
	"authorId":            "employees",
	"clientCompanyId":     "client_companies",
	"decidedBy":           "employees",
	"defaultWorkPeriodId": "work_periods",
	"employeeId":          "employees",
	"projectId":           "projects",
	"reportId":            "time_reports",
	"taskId":              "tasks",
	"workLocationId":      "work_locations",
	"workPeriodId":        "work_periods",
}

// checkFilterIDs answers 404 for a filter whose id is not a row of the caller's firm. An empty list
// would tell a script with a wrong id that nobody worked. The parameters must be validated.
func checkFilterIDs(ctx context.Context, db *gorm.DB, c fiber.Ctx, parameters openapi3.Parameters) error {
	caller := access.GetCaller(ctx)
	for _, reference := range parameters {
		name := reference.Value.Name
		table, isIDFilter := tablesByFilter[name]
		if !isIDFilter {
			continue
		}
		id := c.Query(name)
		if isCaller := table == "employees" && strings.EqualFold(id, caller.EmployeeID.String()); id == "" || isCaller {
			continue
		}
		var exists bool
		err := db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM "+table+" WHERE firm_id = ? AND id = ?)", caller.FirmID, id).Row().Scan(&exists)
		if err != nil {
			return err
		}
		if !exists {
			return problem.NotFound(name, id)
		}
	}
	return nil
}
