package faults_test

import (
	"errors"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/push/pushtest"
)

func TestPushArrivesAfterGatewayOutage(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.gateway.Override(pushtest.DropConnection)
	server := d.startInstance()
	server.investor.RegisterDevice("phone")
	server.createMatch()
	apitest.WaitUntil(t, "an attempt fails", func() bool { return d.gateway.CountRequests() > 0 })

	d.gateway.Override(nil)
	d.waitForEmptyOutbox()

	assert.Len(t, d.gateway.ListNotifications(), 1)
}

func TestWorkingCodeArrivesAfterSMTPOutage(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.smtp.SetDown(true)
	server := d.startInstance()
	server.startup.Post("/account/email-verification", nil).RequireStatus(http.StatusNoContent)
	apitest.WaitUntil(t, "an attempt fails", func() bool { return d.smtp.CountRefusals() > 0 })

	d.smtp.SetDown(false)

	code := d.smtp.WaitForMail(t, 0).FindCode()
	server.startup.Post("/account/email-verification/confirm", domain.CodeInput{Code: code}).RequireStatus(http.StatusOK)
}

// setMediaPermissions changes the mode of every directory under MEDIA_DIR.
func (d deployment) setMediaPermissions(mode fs.FileMode) {
	require.NoError(d.t, filepath.WalkDir(d.Config.MediaDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && entry.IsDir() {
			err = os.Chmod(path, mode)
		}
		if errors.Is(err, fs.ErrNotExist) {
			return nil // A job removed the directory during the walk.
		}
		return err
	}))
}

func TestUploadIsRefusedOnlyWhileMediaDirectoryIsUnwritable(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startInstance()

	d.setMediaPermissions(0o500)
	server.startup.Upload(apitest.EncodeJPEG(16, 16)).RequireError(http.StatusServiceUnavailable, domain.ErrorCodeUnavailable)

	d.setMediaPermissions(0o700)
	server.Anonymous().Get(server.startup.UploadImage().URL).RequireStatus(http.StatusOK)
}

func TestFilesAreRemovedOnceMediaDirectoryIsWritable(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startInstance()
	image := server.startup.UploadImage()
	d.setMediaPermissions(0o500)
	server.startup.Delete("/account").RequireStatus(http.StatusNoContent)
	apitest.WaitUntil(t, "an attempt fails", func() bool { return strings.Contains(server.output.String(), "permission denied") })
	server.Anonymous().Get(image.URL).RequireStatus(http.StatusNotFound)

	d.setMediaPermissions(0o700)
	d.waitForEmptyOutbox()

	assert.Empty(t, d.ListMediaFiles())
}
