package demo

import "math"

// noDueDate is the dueDay of a task without a due date.
const noDueDate = math.MaxInt

// task counts its dueDay from today. An empty assignee leaves it unassigned.
type task struct {
	project       string
	assignee      string
	title         string
	status        string
	percent       int
	dueDay        int
	estimateHours float64
}

const (
	probeTask  = "Calibrate vibration probes"
	permitTask = "Tie-in permit for line 14"
	hazopTask  = "Close out the HAZOP actions"
)

var tasks = []task{
	{compressor, consultant, probeTask, "in_progress", 60, -1, 12},
	{compressor, consultant, "Issue loop check report", "in_progress", 80, 0, 6},
	{compressor, consultant, permitTask, "blocked", 20, 6, 4},
	{compressor, consultant, "Update the instrument index", "todo", 0, 15, 8},
	{compressor, consultant, "Stroke test the anti-surge valve", "done", 100, -4, 5},
	{compressor, consultant, "Label the junction boxes", "done", 100, -9, 3},
	{internal, consultant, "Renew the confined-space certificate", "in_progress", 50, 8, 8},
	{internal, consultant, "Write up the shutdown lessons", "todo", 0, noDueDate, 2},
	{compressor, owner, hazopTask, "in_progress", 70, -2, 16},
	{compressor, owner, "Approve the train B test pack", "todo", 0, 0, 3},
	{compressor, owner, "Agree the shutdown window", "blocked", 30, 9, 2},
	{compressor, owner, "Draft the handover dossier", "in_progress", 35, 18, 24},
	{compressor, owner, "Sign off the seal gas drawings", "done", 100, -6, 4},
	{compressor, "priya", "Plan the night crew for the shutdown", "in_progress", 40, 4, 6},
	{compressor, "priya", "Walk down the punch list", "done", 100, -3, 5},
	{compressor, "maria", "Check the relief valve sizing against the revised process data sheets", "in_progress", 55, 11, 20},
	{compressor, "", "Order spare proximity probes", "todo", 0, 7, 1},
	{substation, "elena", "Review protection settings", "in_progress", 35, -3, 14},
	{substation, "elena", "Test the feeder relays", "done", 100, -8, 18},
	{substation, "tomas", "Terminate the cables in bay 3", "done", 100, -5, 30},
	{substation, "oskar", "Update single-line diagram", "todo", 0, 14, 10},
	{substation, "", "Book the night outage", "todo", 0, noDueDate, 1},
	{automation, "yuki", "Validate the safety PLC", "in_progress", 75, 3, 22},
	{automation, "diego", "Tune the cycle time at station 40", "blocked", 45, 5, 16},
	{migration, manager, "Confirm the cutover date", "in_progress", 50, 2, 2},
	{migration, "linh", "Migrate the historian tags", "done", 100, -7, 40},
	{migration, "fatima", "Run the alarm server acceptance test", "todo", 0, 10, 12},
}

var taskDescriptions = map[string]string{
	probeTask:  "Calibrate the eight radial probes on train B and attach the gap voltages to the loop folder.",
	permitTask: "The hot-work permit must be signed by the area authority before the spool is cut.",
	hazopTask:  "Eleven actions from the November review. Each needs the client's signature.",
}

var taskComments = []struct{ task, author, body string }{
	{probeTask, manager, "The client's inspector wants to witness the last two probes."},
	{probeTask, consultant, "Six are done. The other two are behind scaffolding until tomorrow."},
	{probeTask, "priya", "The scaffolders are booked for 07:00."},
	{permitTask, consultant, "Waiting for the gas test. The permit office has our request."},
	{hazopTask, manager, "Can we send the signed ones ahead?"},
	{hazopTask, owner, "Yes, eight go out today."},
}

func (s *seeder) createTasks() {
	for index, current := range tasks {
		s.setClock(s.today.AddDays(index/2-len(tasks)/2-10).At("10:15", s.zone))
		body := object{
			"projectId": s.ids[current.project], "title": current.title, "description": taskDescriptions[current.title],
			"status": current.status, "percent": current.percent, "estimateHours": current.estimateHours,
		}
		if current.assignee != "" {
			body["assigneeId"] = s.ids[current.assignee]
		}
		if current.dueDay != noDueDate {
			body["dueDate"] = s.today.AddDays(current.dueDay)
		}
		s.ids[current.title] = s.create(manager, "/tasks", body)
	}
	for index, comment := range taskComments {
		s.setClock(s.today.AddDays(index-len(taskComments)).At("14:40", s.zone))
		s.post(comment.author, "/task-comments", object{"taskId": s.ids[comment.task], "body": comment.body})
	}
}
