package holidayimport_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sitehour/server/internal/api"
	"sitehour/server/internal/servertest"
)

func TestImportingAPreviewedFileTwiceAddsNothing(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()
	content, err := os.ReadFile("testdata/site.ics")
	require.NoError(t, err)
	upload := servertest.NewUpload("site.ics", content, nil)
	proposal := servertest.Decode[api.HolidayProposal](firm.HR.Post("/holiday-previews?year=2027", upload), http.StatusOK)

	first := servertest.Decode[api.HolidayImportResult](firm.HR.Post("/holiday-imports", proposal), http.StatusOK)
	second := servertest.Decode[api.HolidayImportResult](firm.HR.Post("/holiday-imports", proposal), http.StatusOK)

	assert.Equal(t, []int{5, 0}, []int{first.CreatedCount, second.CreatedCount})
	assert.Equal(t, 5, firm.Server.CountRows("holidays", "true"))
}

func TestAHolidayObservedInThePreviousYearIsProposedThere(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	proposal := servertest.Decode[api.HolidayProposal](firm.HR.Get("/public-holidays?calendar=US&year=2027"), http.StatusOK)

	assert.Contains(t, proposal.Holidays, api.ProposedHoliday{Date: "2027-12-31", Name: "New Year's Day"})
}

func TestAnUnknownCalendarIsRefused(t *testing.T) {
	t.Parallel()
	firm := servertest.New(t).NewFirm()

	firm.HR.Get("/public-holidays?calendar=XX&year=2027").ExpectFieldError("calendar", "invalid_value")
}
