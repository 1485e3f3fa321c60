// Package media stores photos on disk, each in a directory of its own with one file per size.
package media

import (
	"fmt"
	"os"
	"path"
	"path/filepath"
)

// Storage is the media directory.
type Storage struct {
	directory string
}

// NewStorage creates directory when it is missing.
func NewStorage(directory string) (*Storage, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return &Storage{directory: directory}, nil
}

// RemovePhoto deletes every size of the photo at storagePath. A missing photo is no error.
func (s *Storage) RemovePhoto(storagePath string) error {
	photoDirectory := path.Dir(storagePath)
	if photoDirectory == "." || !filepath.IsLocal(photoDirectory) {
		return fmt.Errorf("storagePath must name a file in a photo directory, got %q", storagePath)
	}
	return os.RemoveAll(filepath.Join(s.directory, photoDirectory))
}
