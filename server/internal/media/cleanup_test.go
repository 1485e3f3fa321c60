package media_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRemoveAbandonedUploadsKeepsPhotosAndUploadsInProgress(t *testing.T) {
	t.Parallel()
	storage, directory := createStorage(t)
	yesterday := time.Now().AddDate(0, 0, -1)
	for name, modifiedAt := range map[string]time.Time{".staging-abandoned": yesterday, ".staging-active": time.Now(), "photo": yesterday} {
		require.NoError(t, os.Mkdir(filepath.Join(directory, name), 0o750))
		require.NoError(t, os.WriteFile(filepath.Join(directory, name, "large.jpg"), nil, 0o600))
		require.NoError(t, os.Chtimes(filepath.Join(directory, name), modifiedAt, modifiedAt))
	}

	require.NoError(t, storage.RemoveAbandonedUploads(t.Context()))

	assert.NoDirExists(t, filepath.Join(directory, ".staging-abandoned"))
	assert.DirExists(t, filepath.Join(directory, ".staging-active"))
	assert.DirExists(t, filepath.Join(directory, "photo"))
}
