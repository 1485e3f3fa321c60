package email_test

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/email"
)

const bounceAddress = "bounces@doorbook.example"

var (
	reportID = uuid.MustParse("0f8fad5b-d9cb-469f-a165-70867728950e")
	// expectedReports has the zero value for a file that is not a final report.
	expectedReports = map[string]email.Report{
		"failed-postfix.eml":  {ID: reportID, IsFailure: true},
		"failed-exchange.eml": {ID: reportID, IsFailure: true},
		"delivered.eml":       {ID: reportID},
		"relayed.eml":         {ID: reportID},
		"delayed.eml":         {},
		"no-token.eml":        {},
		"out-of-office.eml":   {},
		"unreadable.eml":      {},
	}
)

func readReportFile(t testing.TB, fileName string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return content
}

func TestParseReportReadsOnlyFinalReportsWithAToken(t *testing.T) {
	t.Parallel()
	for fileName, expected := range expectedReports {
		report, isReport := email.ParseReport(bytes.NewReader(readReportFile(t, fileName)), bounceAddress)

		assert.Equal(t, expected, report, fileName)
		assert.Equal(t, expected.ID != uuid.Nil, isReport, fileName)
	}
}

func FuzzParseReport(f *testing.F) {
	for fileName := range expectedReports {
		content := readReportFile(f, fileName)
		f.Add(content)
		f.Add(content[:len(content)/2])
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		report, isReport := email.ParseReport(bytes.NewReader(content), bounceAddress)

		if isReport {
			assert.Contains(t, string(bytes.ToLower(content)), "delivery-status")
		} else {
			assert.Zero(t, report)
		}
	})
}
