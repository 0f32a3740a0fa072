package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
)

func TestAccountDeletionRemovesOnlyOwnFiles(t *testing.T) {
	f := newRunningFixture(t)
	f.investor.UploadImage()
	otherFiles := f.ListMediaFiles()
	f.startup.UploadImage()
	f.startup.UploadImage()

	f.startup.Delete("/account").RequireStatus(http.StatusNoContent)
	f.WaitForJobs()

	assert.Equal(t, otherFiles, f.ListMediaFiles())
}

func TestReplacedImageLosesItsFiles(t *testing.T) {
	f := newRunningFixture(t)
	input := f.startup.Profile
	input.PhotoUrls = []string{f.startup.UploadImage().URL}
	f.startup.Put("/profile", input).RequireStatus(http.StatusOK)

	f.startup.Put("/profile", f.startup.Profile).RequireStatus(http.StatusOK)
	f.WaitForJobs()

	assert.Empty(t, f.ListMediaFiles())
}

func TestCleanupRemovesFilesOfOldUnreferencedUpload(t *testing.T) {
	f := newFixture(t)
	f.startup.UploadImage()
	f.Clock.Advance(31 * 24 * time.Hour)
	require.NotEmpty(t, f.ListMediaFiles())

	f.StartJobs()

	apitest.WaitUntil(t, "the files are removed", func() bool { return len(f.ListMediaFiles()) == 0 })
}

func TestCleanupRemovesExpiredCode(t *testing.T) {
	f := newRunningFixture(t)
	f.receiveResetCode()

	f.Clock.Advance(25 * time.Hour)

	apitest.WaitUntil(t, "the code is removed", func() bool { return f.CountRows("mail_codes") == 0 })
}

func TestCleanupRemovesOnlyExpiredSession(t *testing.T) {
	f := newRunningFixture(t)
	f.Exec("UPDATE sessions SET expires_at = $1 WHERE id = $2", f.Clock.Now().Add(time.Minute), f.startup.SessionID)

	f.Clock.Advance(time.Hour)

	apitest.WaitUntil(t, "the session is removed", func() bool { return f.CountRows("sessions WHERE id = $1", f.startup.SessionID) == 0 })
	f.investor.Get("/account").RequireStatus(http.StatusOK)
}
