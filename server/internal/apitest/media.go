package apitest

import (
	"bytes"
	"errors"
	"image"
	"image/jpeg"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/domain"
)

// EncodeJPEG returns a black image.
func EncodeJPEG(width, height int) []byte {
	var file bytes.Buffer
	_ = jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, width, height)), nil) // A buffer cannot fail.
	return file.Bytes()
}

// Upload sends content as the file of POST /media.
func (m *Member) Upload(content []byte) *Response {
	return m.UploadPart("file", content)
}

// UploadPart sends content as the only part of POST /media.
func (m *Member) UploadPart(partName string, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(partName, "photo.jpg")
	if assert.NoError(m.server.t, err) {
		_, _ = part.Write(content)
		_ = form.Close()
	}
	return m.SendBytes(http.MethodPost, "/media", form.FormDataContentType(), body.Bytes())
}

// UploadImage stores a small image with its files.
func (m *Member) UploadImage() domain.Media {
	m.server.t.Helper()
	return Decode[domain.Media](m.Upload(EncodeJPEG(16, 16)), http.StatusCreated)
}

// ListMediaFiles returns the path of every file under MEDIA_DIR.
func (s *Server) ListMediaFiles() []string {
	s.t.Helper()
	var paths []string
	err := fs.WalkDir(os.DirFS(s.Config.MediaDirectory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		if errors.Is(err, fs.ErrNotExist) {
			return nil // A job removed the directory during the walk.
		}
		return err
	})
	require.NoError(s.t, err)
	return paths
}
