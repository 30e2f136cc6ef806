package demo

// person is an invented member of the demo firm.
type person struct {
	login    string
	fullName string
	roles    []string
	approver string
	// project and workPeriod are those of the person's main assignment.
	project    string
	workPeriod string
	jobTitle   string
	hourlyRate string
	// description is set for the logins that the terminal lists.
	description string
}

func (p person) getEmail() string {
	return p.login + "@example.com"
}

const (
	owner      = "ana"
	manager    = "marta"
	hr         = "helen"
	consultant = "jonas"

	dayShift   = "Day shift"
	earlyShift = "Early shift"
	nightShift = "Night shift"

	compressor = "NE-204"
	substation = "HB-110"
	automation = "KM-031"
	migration  = "BW-412"
	internal   = "INT-01"
)

// people lists each approver before those whom they approve.
var people = []person{
	{owner, "Ana Ribeiro", []string{"manager", "hr"}, "", compressor, dayShift, "Lead engineer", "135.00", "manager and HR"},
	{manager, "Marta Keller", []string{"manager"}, owner, migration, dayShift, "Programme manager", "140.00", "manager"},
	{hr, "Helen Brandt", []string{"hr"}, owner, internal, dayShift, "People lead", "", "HR"},
	{"priya", "Priya Nair", nil, manager, compressor, dayShift, "Site lead", "118.00", "approver without the manager role"},
	{consultant, "Jonas Okafor", nil, manager, compressor, dayShift, "Instrument engineer", "96.50", "consultant"},
	{"elena", "Elena Rossi", nil, manager, substation, nightShift, "Protection engineer", "104.00", "consultant on the night shift"},
	{"tomas", "Tomás Silva", nil, owner, substation, nightShift, "Electrical technician", "82.00", ""},
	{"yuki", "Yuki Tanaka", nil, owner, automation, earlyShift, "PLC programmer", "101.00", ""},
	{"sam", "Sam Carter", nil, "priya", compressor, dayShift, "Piping designer", "88.00", ""},
	{"lukasz", "Łukasz Wójcik", nil, "priya", compressor, dayShift, "Rotating equipment engineer", "108.00", ""},
	{"amara", "Amara Diallo", nil, "priya", compressor, dayShift, "HSE adviser", "90.50", ""},
	{"linh", "Linh Nguyễn", nil, manager, migration, dayShift, "Data engineer", "112.00", ""},
	{"oskar", "Oskar Lindqvist", nil, owner, substation, dayShift, "Commissioning engineer", "110.00", ""},
	{"fatima", "Fatima El-Amin", nil, manager, migration, dayShift, "SCADA engineer", "106.00", ""},
	{"diego", "Diego Fernández", nil, owner, automation, earlyShift, "Robotics engineer", "99.00", ""},
	{"chloe", "Chloé Martin", nil, manager, migration, dayShift, "Network engineer", "98.00", ""},
	{"ravi", "Ravi Subramanian", nil, owner, substation, dayShift, "Civil engineer", "92.00", ""},
	{"ingrid", "Ingrid Haugen", nil, manager, substation, dayShift, "Document controller", "68.00", ""},
	{"kwame", "Kwame Mensah", nil, owner, automation, earlyShift, "Controls technician", "79.00", ""},
	{"maria", "Maria da Conceição Albuquerque Vasconcelos de Sá Figueiredo", nil, manager, compressor, dayShift, "Process engineer", "102.00", ""},
	{"noah", "Noah Becker", nil, manager, migration, dayShift, "Test analyst", "76.00", ""},
	{"zoe", "Zoë Papadopoulos", nil, owner, automation, earlyShift, "Safety systems engineer", "115.00", ""},
	{"ben", "Ben Whitaker", nil, manager, "", dayShift, "", "", "consultant without an assignment"},
}
