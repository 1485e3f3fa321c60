package api

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"doorbook/server/internal/httpx"
	"doorbook/server/internal/media"
	"doorbook/server/internal/model"
)

const (
	uploadTimeout = 5 * time.Minute
	// multipartOverheadBytes allows for the boundaries, part headers and fields around the photo.
	multipartOverheadBytes = 16 << 10
)

func (h *Handler) registerUploadRoutes(server *echo.Echo, authenticate echo.MiddlewareFunc) {
	limitRequest := httpx.LimitRequest(media.MaxPhotoBytes+multipartOverheadBytes, uploadTimeout)
	uploads := server.Group("", limitRequest, authenticate, readIdempotencyKey)
	uploads.POST("/listings/:id/photos", withUploadedPhoto(h.UploadPhoto))
	uploads.POST("/account/photo", withUploadedPhoto(h.UploadProfilePhoto))
}

// UploadPhoto handles POST /listings/:id/photos.
func (h *Handler) UploadPhoto(c *echo.Context, source io.ReadSeeker) error {
	listingID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return model.NewError(model.KindMalformed, "malformed_request", "the listing id must be a UUID")
	}
	photoID, err := uuid.Parse(c.FormValue("id"))
	if err != nil {
		return model.NewFieldError("id", "invalid", "id must be a UUID")
	}
	ctx := c.Request().Context()
	photo, err := h.service.UploadPhoto(ctx, getAgentID(ctx), listingID, photoID, source)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, photo)
}

// DeletePhoto handles DELETE /photos/:id.
func (h *Handler) DeletePhoto(ctx context.Context, request DeletePhotoRequestObject) (DeletePhotoResponseObject, error) {
	return DeletePhoto204Response{}, h.service.DeletePhoto(ctx, getAgentID(ctx), request.ID)
}

// UploadProfilePhoto handles POST /account/photo.
func (h *Handler) UploadProfilePhoto(c *echo.Context, source io.ReadSeeker) error {
	ctx := c.Request().Context()
	agent, err := h.service.UploadProfilePhoto(ctx, getAgentID(ctx), source)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, agent)
}

// DeleteProfilePhoto handles DELETE /account/photo.
func (h *Handler) DeleteProfilePhoto(ctx context.Context, _ DeleteProfilePhotoRequestObject) (DeleteProfilePhotoResponseObject, error) {
	agent, err := h.service.DeleteProfilePhoto(ctx, getAgentID(ctx))
	return DeleteProfilePhoto200JSONResponse(agent), err
}

// withUploadedPhoto passes the form's "photo" part to handle. The part is spooled to a temporary file,
// so an upload that waits for the decoder holds no memory.
func withUploadedPhoto(handle func(*echo.Context, io.ReadSeeker) error) echo.HandlerFunc {
	return func(c *echo.Context) (err error) {
		if err := c.Request().ParseMultipartForm(0); err != nil {
			return translateMultipartError(err)
		}
		// net/http removes only the files of the original request, and middleware has replaced it with a copy.
		defer func() { err = errors.Join(err, c.Request().MultipartForm.RemoveAll()) }()

		fileHeader, err := c.FormFile("photo")
		if err != nil {
			return model.NewFieldError("photo", "required", "the form must have a file named photo")
		}
		if fileHeader.Size > media.MaxPhotoBytes {
			return model.NewError(model.KindTooLarge, "too_large", "photo must have at most %d MB, got %d bytes", media.MaxPhotoBytes>>20, fileHeader.Size)
		}
		file, err := fileHeader.Open()
		if err != nil {
			return err
		}
		return errors.Join(handle(c, file), file.Close())
	}
}

// translateMultipartError blames the request, unless the temporary file could not be written.
func translateMultipartError(err error) error {
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return err
	}
	return echo.ErrBadRequest.Wrap(err)
}
