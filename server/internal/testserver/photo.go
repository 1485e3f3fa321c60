package testserver

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
)

// EncodeJPEG returns a blank JPEG file.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return file.Bytes()
}

// EncodePhotoForm returns the multipart body of an upload and its Content-Type.
func EncodePhotoForm(t testing.TB, photoID string, content []byte) (body []byte, contentType string) {
	t.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	require.NoError(t, form.WriteField("id", photoID))
	part, err := form.CreateFormFile("photo", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}

// UploadPhoto posts content as a photo of a listing.
func (a *Agent) UploadPhoto(t testing.TB, listingID, photoID uuid.UUID, content []byte) Response {
	t.Helper()
	body, contentType := EncodePhotoForm(t, photoID.String(), content)
	return a.Request(t, http.MethodPost, "/listings/"+listingID.String()+"/photos", body, "Content-Type", contentType)
}

// UploadProfilePhoto posts content as the agent's photo.
func (a *Agent) UploadProfilePhoto(t testing.TB, content []byte) Response {
	t.Helper()
	body, contentType := EncodePhotoForm(t, "", content)
	return a.Request(t, http.MethodPost, "/account/photo", body, "Content-Type", contentType)
}

// CreatePhoto adds a small photo to a listing.
func (a *Agent) CreatePhoto(t testing.TB, listingID uuid.UUID) model.Photo {
	t.Helper()
	return Decode[model.Photo](t, a.UploadPhoto(t, listingID, uuid.New(), EncodeJPEG(t, 60, 40)))
}

// ListMediaEntries returns the entries of the media directory: one for each stored photo.
func (s *Server) ListMediaEntries(t testing.TB) []os.DirEntry {
	t.Helper()
	entries, err := os.ReadDir(s.Service.Config.MediaDirectory)
	require.NoError(t, err)
	return entries
}
