//go:build faults

package faults_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sitehour/server/internal/calendar"
	"sitehour/server/internal/servertest"
)

const (
	retryDelay = 50 * time.Millisecond
	// writeInterval bounds the load, and with it the number of weeks that a writer can reach.
	writeInterval = 25 * time.Millisecond
	retryTimeout  = time.Minute
	maxWeekCount  = 400
)

// writer simulates one consultant with their approver and HR. Like the app, it repeats a request, on
// either replica, until it gets an answer that is not a 5xx.
type writer struct {
	t           *testing.T
	firm        *servertest.Firm
	person      *servertest.Person
	replicaURLs []string
	writeCount  *atomic.Int64

	entryIDs          []uuid.UUID
	eventIDs          []uuid.UUID
	approvedWeekCount int
	invitedEmails     []string
}

func (w *writer) post(caller *servertest.Person, path string, body any, expectedStatuses ...int) servertest.JSON {
	time.Sleep(writeInterval)
	content, _ := json.Marshal(body)
	for deadline := time.Now().Add(retryTimeout); time.Now().Before(deadline); time.Sleep(retryDelay) {
		url := w.replicaURLs[rand.N(len(w.replicaURLs))] + path
		request, _ := http.NewRequestWithContext(w.t.Context(), http.MethodPost, url, bytes.NewReader(content))
		request.Header.Set("Content-Type", "application/json")
		request.Header.Set("Authorization", "Bearer "+caller.GetAccessToken())
		response, err := http.DefaultClient.Do(request)
		if err != nil {
			continue
		}
		answer, err := io.ReadAll(response.Body)
		_ = response.Body.Close()
		if err != nil || response.StatusCode == http.StatusServiceUnavailable {
			continue
		}
		assert.True(w.t, slices.Contains(expectedStatuses, response.StatusCode), "POST %s answered %d: %s", path, response.StatusCode, answer)
		w.writeCount.Add(1)
		var result servertest.JSON
		assert.NoError(w.t, json.Unmarshal(answer, &result))
		return result
	}
	w.t.Errorf("POST %s got no answer within %s", path, retryTimeout)
	return nil
}

// writeWeeks fills, submits and approves one past week after another until shouldStop is set.
func (w *writer) writeWeeks(shouldStop *atomic.Bool) {
	weekStart := calendar.DateOf(time.Now(), time.UTC).WeekStart().AddDays(-7 * (maxWeekCount + 1))
	for w.approvedWeekCount < maxWeekCount && !shouldStop.Load() && !w.t.Failed() {
		var reportID any
		for day := range 5 {
			reportID = w.writeDay(weekStart.AddDays(day))
		}
		// A 409 means that an earlier attempt was committed and its reply lost.
		path := fmt.Sprint("/time-reports/", reportID)
		w.post(w.person, path+"/submit", nil, http.StatusOK, http.StatusConflict)
		w.post(w.firm.Manager, path+"/approve", servertest.JSON{"version": w.getReportVersion(reportID)}, http.StatusOK, http.StatusConflict)
		w.approvedWeekCount++

		email := uuid.NewString() + "@example.com"
		hire := servertest.JSON{"fullName": "New Hire", "employeeNo": email[:18], "email": email, "hireDate": weekStart}
		w.post(w.firm.HR, "/employees", hire, http.StatusCreated, http.StatusConflict)
		w.invitedEmails = append(w.invitedEmails, email)
		weekStart = weekStart.AddDays(7)
	}
}

func (w *writer) writeDay(date calendar.Date) (reportID any) {
	inID, outID, entryID := uuid.New(), uuid.New(), uuid.New()
	for _, event := range []servertest.JSON{
		{"id": inID, "type": "in", "at": date.At("08:00", time.UTC), "projectId": w.firm.Project.ID},
		{"id": outID, "type": "out", "at": date.At("16:00", time.UTC), "shiftId": inID},
	} {
		w.post(w.person, "/clock-events", servertest.JSON{"sentAt": time.Now(), "events": []any{event}}, http.StatusOK)
	}
	entry := servertest.JSON{"id": entryID, "projectId": w.firm.Project.ID, "workDate": date, "hours": 8, "description": "Site work"}
	reportID = w.post(w.person, "/time-entries", entry, http.StatusCreated, http.StatusOK)["reportId"]
	w.eventIDs, w.entryIDs = append(w.eventIDs, inID, outID), append(w.entryIDs, entryID)
	return reportID
}

func (w *writer) getReportVersion(reportID any) (version int) {
	for deadline := time.Now().Add(retryTimeout); time.Now().Before(deadline); time.Sleep(retryDelay) {
		if w.firm.Server.DB.Raw("SELECT version FROM time_reports WHERE id = ?", reportID).Scan(&version).Error == nil {
			break
		}
	}
	return version
}
