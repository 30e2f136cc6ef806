package billing_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/hours"
	"sitehour/server/internal/servertest"
)

const (
	monthStart calendar.Date = "2027-01-01"
	monthEnd   calendar.Date = "2027-01-31"
	contact                  = "buyer@norvale.example"
)

// newFirm returns a firm whose Employee has a rate of 90.50 and dailyHours approved from 4 January.
func newFirm(t testing.TB, dailyHours ...hours.Amount) *servertest.Firm {
	firm := servertest.New(t).NewFirm()
	firm.SetRate(firm.Employee, "90.50")
	if len(dailyHours) > 0 {
		firm.ApproveReport(firm.AddReport(firm.Employee, servertest.LastWeek, dailyHours...))
	}
	return firm
}

// newTimesheet returns a draft of 8 h at 90.50.
func newTimesheet(t *testing.T) (*servertest.Firm, api.ClientTimesheet) {
	firm := newFirm(t, 8*hours.One)
	return firm, firm.AddClientTimesheet(monthStart, monthEnd)
}

// addEntries stores approved entries by SQL: entryCount of them, spread over 2026 and six people.
func addEntries(firm *servertest.Firm, entryCount int, description string) {
	server := firm.Server
	server.Exec("UPDATE assignments SET hourly_rate = 90.50")
	server.Exec(`
		INSERT INTO time_reports (id, firm_id, employee_id, week_start, status, version, total_hours)
		SELECT gen_random_uuid(), firm_id, id, date '2026-01-05' + 7 * week, 'approved', 1, 0 FROM employees, generate_series(0, 49) week`)
	server.Exec(`
		INSERT INTO time_entries (id, firm_id, employee_id, project_id, report_id, work_date, hours, description, billable, created_at)
		SELECT gen_random_uuid(), firm_id, employee_id, ?, report.id, week_start + number / 300 % 5, 0.25 * (1 + number % 32),
			? || ' ' || number, true, now()
		FROM generate_series(0, ?::integer - 1) number
		JOIN (SELECT *, row_number() OVER (ORDER BY week_start) - 1 AS rank FROM time_reports) report ON rank = number % 300`,
		firm.Project.ID, description, entryCount)
	server.Exec("ANALYZE")
}

func getPath(timesheet api.ClientTimesheet, suffix string) string {
	return "/client-timesheets/" + timesheet.ID.String() + suffix
}

func newCreationBody(firm *servertest.Firm) servertest.JSON {
	return servertest.JSON{"clientCompanyId": firm.ClientCompany.ID, "from": monthStart, "to": monthEnd}
}

func reloadTimesheet(firm *servertest.Firm, timesheet api.ClientTimesheet) api.ClientTimesheet {
	return servertest.Decode[api.ClientTimesheet](firm.Manager.Get(getPath(timesheet, "")), http.StatusOK)
}

func listLines(firm *servertest.Firm, timesheet api.ClientTimesheet) []api.ClientTimesheetLine {
	return servertest.Decode[api.ClientTimesheetLinePage](firm.Manager.Get(getPath(timesheet, "/lines")), http.StatusOK).Items
}

func listUnbilled(firm *servertest.Firm) []api.UnbilledHours {
	return servertest.Decode[api.UnbilledHoursPage](firm.Manager.Get("/unbilled-hours"), http.StatusOK).Items
}

func getPreview(firm *servertest.Firm) api.ClientTimesheetPreview {
	path := fmt.Sprintf("/client-timesheets/preview?clientCompanyId=%s&from=%s&to=%s", firm.ClientCompany.ID, monthStart, monthEnd)
	return servertest.Decode[api.ClientTimesheetPreview](firm.Manager.Get(path), http.StatusOK)
}

func exportFile(firm *servertest.Firm, timesheet api.ClientTimesheet, query string) []byte {
	return firm.Manager.Get(getPath(timesheet, "/export?"+query)).Expect(http.StatusOK).Body
}

func readCSV(t *testing.T, content []byte) [][]string {
	records, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\uFEFF")))).ReadAll()
	require.NoError(t, err)
	return records
}

// readPDF returns the text that the pages draw, with single spaces between words. It decodes the
// strings as the UTF-16 that fpdf writes, since the module's GetPlainText garbles characters above
// U+00FF in such a font.
func readPDF(t *testing.T, content []byte) string {
	reader, err := pdf.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	var words []string
	for pageIndex := range reader.NumPage() {
		pdf.Interpret(reader.Page(pageIndex+1).V.Key("Contents"), func(operands *pdf.Stack, operator string) {
			if operator == "Tj" {
				words = append(words, strings.Fields(operands.Pop().TextFromUTF16())...)
			}
		})
	}
	return strings.Join(words, " ")
}

func setLanguage(firm *servertest.Firm, language api.Language) {
	firm.Server.Exec("UPDATE accounts SET language = ? WHERE id = ?", language, firm.Manager.AccountID)
}

// sendLink mails the timesheet to address and returns the path of the link.
func sendLink(firm *servertest.Firm, timesheet api.ClientTimesheet, address string) string {
	firm.Manager.Post(getPath(timesheet, "/send"), servertest.JSON{"emails": []string{address}}).Expect(http.StatusOK)
	return firm.Server.ReceiveSignOffPath(address)
}

func openPage(firm *servertest.Firm, linkPath string) string {
	return string(firm.Server.SignedOut().Get(linkPath).Expect(http.StatusOK).Body)
}

func postForm(firm *servertest.Firm, linkPath string, values url.Values) *servertest.Response {
	body := servertest.RawBody{ContentType: "application/x-www-form-urlencoded", Content: []byte(values.Encode())}
	return firm.Server.SignedOut().Post(linkPath, body)
}

func postSignature(firm *servertest.Firm, linkPath, name string) *servertest.Response {
	return postForm(firm, linkPath, url.Values{"answer": {"sign"}, "name": {name}})
}

func postDispute(firm *servertest.Firm, linkPath, comment string) *servertest.Response {
	return postForm(firm, linkPath, url.Values{"answer": {"dispute"}, "comment": {comment}})
}
