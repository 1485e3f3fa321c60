package api_test

import (
	"bytes"
	"image"
	"net/http"
	"os"
	"path"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/media"
	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestUploadPhotoServesEachSizeAsImmutable(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)

	photo := testserver.Decode[model.Photo](t, agent.UploadPhoto(t, agent.CreateListing(t).ID, uuid.New(), testserver.EncodeJPEG(t, 2400, 120)))

	assert.Equal(t, []any{2048, 102, 0, true}, []any{photo.Width, photo.Height, photo.Position, photo.IsCover})
	assert.Equal(t, "/media/"+photo.StoragePath, photo.URLPath(model.PhotoLarge))
	for size, expectedWidth := range model.PhotoMaxEdges {
		response := agent.Server.Request(t, http.MethodGet, photo.URLPath(size), nil)
		header, format, err := image.DecodeConfig(bytes.NewReader(response.Body))
		require.NoError(t, err)
		assert.Equal(t, []any{"jpeg", expectedWidth}, []any{format, header.Width})
		assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
	}
}

func TestMediaServesNothingButPhotoFiles(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	directory := path.Dir(agent.CreatePhoto(t, agent.CreateListing(t).ID).URLPath(model.PhotoLarge))

	for _, urlPath := range []string{"/media/", directory, directory + "/", directory + "/huge.jpg", directory + "/%00.jpg", "/media/%2e%2e/large.jpg"} {
		response := agent.Server.Request(t, http.MethodGet, urlPath, nil)

		assert.Equal(t, http.StatusNotFound, response.Status, urlPath)
		assert.NotContains(t, response.Header.Get("Cache-Control"), "immutable", urlPath)
	}
}

func TestUploadPhotoStoresOnePhotoWhenRepeatedConcurrently(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listingID, photoID, content := agent.CreateListing(t).ID, uuid.New(), testserver.EncodeJPEG(t, 600, 400)

	responses := make([]testserver.Response, 6)
	var uploads sync.WaitGroup
	for index := range responses {
		uploads.Go(func() { responses[index] = agent.UploadPhoto(t, listingID, photoID, content) })
	}
	uploads.Wait()
	responses = append(responses, agent.UploadPhoto(t, listingID, photoID, content))

	photos := agent.Sync(t, "").Photos
	require.Len(t, photos, 1)
	for _, response := range responses {
		assert.Equal(t, photos[0], testserver.Decode[model.Photo](t, response))
	}
	assert.Len(t, agent.Server.ListMediaEntries(t), 1)
}

func TestUploadPhotoRefusesBadContentAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listingID, validContent := agent.CreateListing(t).ID, testserver.EncodeJPEG(t, 600, 400)

	for name, testCase := range map[string]struct {
		content        []byte
		expectedStatus int
		expectedCode   string
	}{
		"empty":     {nil, http.StatusUnprocessableEntity, "invalid_image"},
		"text":      {[]byte("<svg/>"), http.StatusUnprocessableEntity, "invalid_image"},
		"truncated": {validContent[:len(validContent)/2], http.StatusUnprocessableEntity, "invalid_image"},
		"oversized": {make([]byte, media.MaxPhotoBytes+1), http.StatusRequestEntityTooLarge, "too_large"},
	} {
		t.Run(name, func(t *testing.T) {
			response := agent.UploadPhoto(t, listingID, uuid.New(), testCase.content)

			testserver.RequireError(t, response, testCase.expectedStatus, testCase.expectedCode)
			assert.Empty(t, agent.Server.ListMediaEntries(t))
		})
	}
}

func TestUploadPhotoRefusesMalformedForms(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	uploadPath := "/listings/" + agent.CreateListing(t).ID.String() + "/photos"
	body, contentType := testserver.EncodePhotoForm(t, "not-a-uuid", testserver.EncodeJPEG(t, 60, 40))

	for name, testCase := range map[string]struct {
		body           []byte
		contentType    string
		expectedStatus int
	}{
		"invalid id":      {body, contentType, http.StatusUnprocessableEntity},
		"no photo part":   {bytes.Replace(body, []byte(`name="photo"`), []byte(`name="file"`), 1), contentType, http.StatusUnprocessableEntity},
		"truncated form":  {body[:len(body)-100], contentType, http.StatusBadRequest},
		"not a multipart": {[]byte("{}"), "application/json", http.StatusBadRequest},
	} {
		response := agent.Request(t, http.MethodPost, uploadPath, testCase.body, "Content-Type", testCase.contentType)

		assert.Equal(t, testCase.expectedStatus, response.Status, name)
	}
}

func TestUploadPhotoRemovesItsTemporaryFile(t *testing.T) {
	agent := testserver.Start(t).CreateAgent(t)
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	agent.CreatePhoto(t, agent.CreateListing(t).ID)

	testserver.WaitUntil(t, func() bool {
		entries, err := os.ReadDir(temporaryDirectory)
		return err == nil && len(entries) == 0
	})
}

func TestUploadPhotoKeepsThePhotoLimitUnderConcurrentUploads(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listingID, content := agent.CreateListing(t).ID, testserver.EncodeJPEG(t, 60, 40)

	statusCounts := testserver.CountConcurrentStatuses(model.MaxPhotoCount+3, func() testserver.Response {
		return agent.UploadPhoto(t, listingID, uuid.New(), content)
	})

	assert.Equal(t, map[int]int{http.StatusOK: model.MaxPhotoCount, http.StatusConflict: 3}, statusCounts)
	assert.Len(t, agent.Server.ListMediaEntries(t), model.MaxPhotoCount)
	testserver.RequireError(t, agent.UploadPhoto(t, listingID, uuid.New(), content), http.StatusConflict, "photo_limit_reached")
}

func TestUploadPhotoAnswers503WhenTheMediaDirectoryIsUnwritable(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	mediaDirectory := agent.Server.Service.Config.MediaDirectory
	require.NoError(t, os.Remove(mediaDirectory))
	require.NoError(t, os.WriteFile(mediaDirectory, nil, 0o600)) // Permissions would not stop root.

	response := agent.UploadPhoto(t, agent.CreateListing(t).ID, uuid.New(), testserver.EncodeJPEG(t, 60, 40))

	testserver.RequireError(t, response, http.StatusServiceUnavailable, "unavailable")
	assert.Empty(t, agent.Sync(t, "").Photos)
}

func TestUploadPhotoRefusesTheIDOfAnotherAgentsPhoto(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, otherAgent := server.CreateAgent(t), server.CreateAgent(t)
	photo := owner.CreatePhoto(t, owner.CreateListing(t).ID)

	response := otherAgent.UploadPhoto(t, otherAgent.CreateListing(t).ID, photo.ID, testserver.EncodeJPEG(t, 60, 40))

	testserver.RequireError(t, response, http.StatusNotFound, "not_found")
	assert.Equal(t, []model.Photo{photo}, owner.Sync(t, "").Photos)
	assert.Len(t, server.ListMediaEntries(t), 1)
}

func TestDeletePhotoRemovesItsFiles(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	photo := agent.CreatePhoto(t, agent.CreateListing(t).ID)

	agent.Delete(t, "/photos/"+photo.ID.String())

	assert.Empty(t, agent.Server.ListMediaEntries(t))
}

func TestDeletePhotoBeforeItsUploadRefusesTheUpload(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listingID, photoID := agent.CreateListing(t).ID, uuid.New()
	agent.PatchListing(t, listingID, testserver.JSON{"photoIds": []uuid.UUID{photoID}, "coverPhotoId": photoID})

	agent.Delete(t, "/photos/"+photoID.String())

	response := agent.UploadPhoto(t, listingID, photoID, testserver.EncodeJPEG(t, 60, 40))
	testserver.RequireError(t, response, http.StatusGone, "record_deleted")
	listing := agent.Sync(t, "").Listings[0]
	assert.Empty(t, listing.PhotoIDs)
	assert.Nil(t, listing.CoverPhotoID)
}

func TestUploadProfilePhotoReplacesThePreviousFiles(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	previousURL := testserver.Decode[model.Agent](t, agent.UploadProfilePhoto(t, testserver.EncodeJPEG(t, 60, 40))).PhotoURL

	photoURL := testserver.Decode[model.Agent](t, agent.UploadProfilePhoto(t, testserver.EncodeJPEG(t, 60, 40))).PhotoURL

	assert.Regexp(t, `^/media/\w+/thumbnail\.jpg$`, photoURL)
	assert.Equal(t, photoURL, agent.Sync(t, "").Agent.PhotoURL)
	assert.Equal(t, http.StatusOK, agent.Server.Request(t, http.MethodGet, photoURL, nil).Status)
	assert.Equal(t, http.StatusNotFound, agent.Server.Request(t, http.MethodGet, previousURL, nil).Status)
}

func TestDeleteProfilePhotoRemovesItsFiles(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	testserver.Decode[model.Agent](t, agent.UploadProfilePhoto(t, testserver.EncodeJPEG(t, 60, 40)))

	result := testserver.Decode[model.Agent](t, agent.Request(t, http.MethodDelete, "/account/photo", nil))

	assert.Empty(t, result.PhotoURL)
	assert.Empty(t, agent.Server.ListMediaEntries(t))
}
