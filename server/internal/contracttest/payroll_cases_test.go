package contracttest_test

func init() {
	registerCases(map[string]operationCase{
		"listPayrollRows": {Allowed: []role{hr}, Build: get("/payroll-summary?from=2027-01-01&to=2027-01-31&search=jonas&limit=10")},
		"exportPayrollSummary": {
			Allowed: []role{hr}, Build: get("/payroll-summary/export?from=2027-01-01&to=2027-01-31&format=csv&decimalMark=comma"),
		},
	})
}
