// Package media stores photos on disk, each in a directory of its own with one file per size.
package media

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"io/fs"
	"os"
	"path"
	"path/filepath"
	"regexp"
	"time"

	"doorbook/server/internal/model"
)

const (
	jpegQuality = 82
	// stagingPrefix keeps a directory that is being written from matching storagePathPattern.
	stagingPrefix = ".staging-"
	// stagingLifetime exceeds the duration of any upload, on this instance or another.
	stagingLifetime = time.Hour
)

var storagePathPattern = regexp.MustCompile(`^[a-z0-9]{1,64}/[a-z]{1,16}\.jpg$`)

// Storage is the media directory.
type Storage struct {
	directory string
	renderer  *renderer
}

// StoredPhoto describes the large size of a saved photo.
type StoredPhoto struct {
	StoragePath string
	Width       int
	Height      int
}

// NewStorage creates directory when it is missing.
func NewStorage(directory string) (*Storage, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return &Storage{directory: directory, renderer: newRenderer()}, nil
}

// SavePhoto stores every size of a JPEG, PNG or WebP image under a new random path, upright and
// without metadata. It leaves nothing on disk when it fails.
func (s *Storage) SavePhoto(ctx context.Context, source io.ReadSeeker) (StoredPhoto, error) {
	token := model.GenerateToken()
	stagingDirectory := filepath.Join(s.directory, stagingPrefix+token)
	if err := os.Mkdir(stagingDirectory, 0o750); err != nil {
		return StoredPhoto{}, fmt.Errorf("create photo directory: %w", err)
	}
	dimensions, err := s.renderer.renderSizes(ctx, source, func(size model.PhotoSize, rendition image.Image) error {
		return writeJPEG(filepath.Join(stagingDirectory, size.FileName()), rendition)
	})
	if err == nil {
		err = os.Rename(stagingDirectory, filepath.Join(s.directory, token))
	}
	if err != nil {
		return StoredPhoto{}, errors.Join(err, os.RemoveAll(stagingDirectory))
	}
	return StoredPhoto{StoragePath: path.Join(token, model.PhotoLarge.FileName()), Width: dimensions.X, Height: dimensions.Y}, nil
}

// OpenFile opens one size of a photo. It returns model.ErrNotFound for any other storagePath.
func (s *Storage) OpenFile(storagePath string) (*os.File, error) {
	if !storagePathPattern.MatchString(storagePath) {
		return nil, model.ErrNotFound
	}
	file, err := os.Open(filepath.Join(s.directory, storagePath))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, model.ErrNotFound
	}
	return file, err
}

// RemovePhoto deletes every size of the photo at storagePath. A missing photo is no error.
func (s *Storage) RemovePhoto(storagePath string) error {
	if !storagePathPattern.MatchString(storagePath) {
		return fmt.Errorf("storagePath must name a file in a photo directory, got %q", storagePath)
	}
	return os.RemoveAll(filepath.Join(s.directory, path.Dir(storagePath)))
}

// RemoveAbandonedUploads deletes the staging directories that a crash left behind.
func (s *Storage) RemoveAbandonedUploads(context.Context) error {
	names, err := fs.Glob(os.DirFS(s.directory), stagingPrefix+"*")
	for _, name := range names {
		directory := filepath.Join(s.directory, name)
		// Stat fails for an upload that has finished meanwhile.
		if info, statErr := os.Stat(directory); statErr == nil && time.Since(info.ModTime()) > stagingLifetime {
			err = errors.Join(err, os.RemoveAll(directory))
		}
	}
	return err
}

// writeJPEG flushes the file to the disk, because the row that refers to it is durable.
func writeJPEG(filePath string, rendition image.Image) error {
	file, err := os.OpenFile(filePath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	return errors.Join(jpeg.Encode(file, rendition, &jpeg.Options{Quality: jpegQuality}), file.Sync(), file.Close())
}
