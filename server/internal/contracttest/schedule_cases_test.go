package contracttest_test

func init() {
	registerCases(map[string]operationCase{
		"getMySchedule": {Allowed: everyEmployee, Build: get("/me/schedule")},
	})
}
