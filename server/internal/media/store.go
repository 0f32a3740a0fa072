// Package media converts uploaded images and stores their files.
package media

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"roundmate/server/internal/domain"
)

// layoutVersion is the first path segment, so that a later layout can coexist with this one.
const layoutVersion = "v1"

// Store keeps each image at <directory>/v1/<first two characters of the id>/<id>/<size>.
type Store struct {
	directory string
}

// NewStore creates directory if it is missing.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIR: %w", err)
	}
	return &Store{directory: directory}, nil
}

// Save writes one file per size and flushes it to disk.
func (s *Store) Save(id uuid.UUID, files map[domain.ImageSize][]byte) error {
	directory := s.buildImageDirectory(id)
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	for size, content := range files {
		if err := writeFileDurably(filepath.Join(directory, string(size)), content); err != nil {
			return err
		}
	}
	return nil
}

// Open returns one size of an image, or domain.ErrNotFound.
func (s *Store) Open(id uuid.UUID, size domain.ImageSize) (fs.File, error) {
	file, err := os.OpenInRoot(s.buildImageDirectory(id), string(size))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, domain.ErrNotFound
	}
	return file, err
}

// Remove deletes every size of an image. It succeeds if there is none.
func (s *Store) Remove(id uuid.UUID) error {
	return os.RemoveAll(s.buildImageDirectory(id))
}

func (s *Store) buildImageDirectory(id uuid.UUID) string {
	name := id.String()
	return filepath.Join(s.directory, layoutVersion, name[:2], name)
}

func writeFileDurably(path string, content []byte) error {
	file, err := os.Create(filepath.Clean(path))
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}
