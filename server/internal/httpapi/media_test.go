package httpapi_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

// padJPEG returns a valid JPEG of byteCount bytes: decoders ignore what follows the end marker.
func padJPEG(byteCount int) []byte {
	content := make([]byte, byteCount)
	copy(content, apitest.EncodeJPEG(16, 16))
	return content
}

func requireRemovalScheduled(t *testing.T, s *apitest.Server, image domain.Media) {
	t.Helper()
	s.Anonymous().Get(image.URL).RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
	require.Equal(t, 1, s.CountRows("outbox WHERE kind = $1 AND payload->'mediaIds' ? $2", domain.JobRemoveMedia, image.ID.String()))
}

func TestImageIsServedInEachSizeWithoutToken(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	image := apitest.Decode[domain.Media](s.NewAccount().Upload(apitest.EncodeJPEG(2000, 20)), http.StatusCreated)

	for query, expectedWidth := range map[string]int{"": 1600, "?size=full": 1600, "?size=card": 1080, "?size=thumbnail": 256} {
		header, err := jpeg.DecodeConfig(bytes.NewReader(s.Anonymous().Get(image.URL + query).Body))
		require.NoError(t, err)
		assert.Equal(t, expectedWidth, header.Width, query)
	}
}

func TestImageIsCacheable(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	header := s.Anonymous().Get(s.NewAccount().UploadImage().URL).Header

	assert.Equal(t, "image/jpeg", header.Get("Content-Type"))
	assert.Equal(t, "private, max-age=31536000, immutable", header.Get("Cache-Control"))
}

func TestUploadLimitCountsOnlyFileContent(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()

	member.Upload(padJPEG(1_048_576)).RequireStatus(http.StatusCreated)
	member.Upload(padJPEG(1_048_577)).RequireError(http.StatusRequestEntityTooLarge, domain.ErrorCodePayloadTooLarge)
}

func TestUploadChecksTypeByContent(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewAccount().Upload([]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`)).
		RequireError(http.StatusBadRequest, domain.ErrorCodeInvalidImage)
}

func TestUploadRequiresFilePart(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()

	member.UploadPart("photo", apitest.EncodeJPEG(16, 16)).RequireFields(domain.FieldErrors{"file": "required"})
	member.Post("/media", struct{}{}).RequireError(http.StatusBadRequest, domain.ErrorCodeValidationFailed)
}

func TestUploadsAreLimitedPerAccount(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	// The limit of 100 restores an attempt every 36 seconds, so a slow run needs a few more.
	var response *apitest.Response
	for range 110 {
		response = member.Upload(nil)
	}

	response.RequireError(http.StatusTooManyRequests, domain.ErrorCodeRateLimited)
	s.NewAccount().UploadImage()
}

func TestFailedWriteLeavesNoImageRow(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	rowCount := s.CountRows("media")
	require.NoError(t, os.WriteFile(filepath.Join(s.Config.MediaDirectory, "v1"), nil, 0o600))

	member.Upload(apitest.EncodeJPEG(16, 16)).RequireError(http.StatusServiceUnavailable, domain.ErrorCodeUnavailable)

	assert.Equal(t, rowCount, s.CountRows("media"))
}

func TestOwnerDeletesUnreferencedImage(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	image := member.UploadImage()

	member.Delete(image.URL).RequireStatus(http.StatusNoContent)

	requireRemovalScheduled(t, s, image)
}

func TestReferencedImageCannotBeDeleted(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewStartup()

	member.Delete(member.ImageURL).RequireError(http.StatusConflict, domain.ErrorCodeMediaInUse)
}

func TestPutProfileRemovesOnlyReplacedImages(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	replaced, kept, unused := member.UploadImage(), member.UploadImage(), member.UploadImage()
	input := member.BuildStartupInput()
	input.LogoURL, input.PhotoUrls = &kept.URL, []string{replaced.URL}
	saveProfile(member, input)

	input.LogoURL, input.PhotoUrls = &member.ImageURL, []string{kept.URL}
	saveProfile(member, input)

	requireRemovalScheduled(t, s, replaced)
	member.Get(kept.URL).RequireStatus(http.StatusOK)
	member.Get(unused.URL).RequireStatus(http.StatusOK)
}

func TestProfileNeverReferencesConcurrentlyDeletedImage(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	for range 20 {
		member := s.NewAccount()

		responses := apitest.SendConcurrently(
			func() *apitest.Response { return member.Put("/profile", member.BuildStartupInput()) },
			func() *apitest.Response { return member.Delete(member.ImageURL) },
		)

		assert.Contains(t,
			[][2]int{{http.StatusOK, http.StatusConflict}, {http.StatusBadRequest, http.StatusNoContent}},
			[2]int{responses[0].Status, responses[1].Status})
	}
}

func TestUnreferencedUploadIsRemovedAfter30Days(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	unused, withoutProfile := member.UploadImage(), s.NewAccount().UploadImage()

	s.Clock.Advance(30*24*time.Hour - time.Millisecond)
	require.NoError(t, s.App.Service.RemoveUnreferencedMedia(t.Context()))
	member.Get(unused.URL).RequireStatus(http.StatusOK)
	s.Clock.Advance(time.Millisecond)
	require.NoError(t, s.App.Service.RemoveUnreferencedMedia(t.Context()))

	requireRemovalScheduled(t, s, unused)
	requireRemovalScheduled(t, s, withoutProfile)
	assert.Equal(t, 1, s.CountRows("media WHERE id = $1", domain.ParseMediaURL(member.ImageURL)))
}
