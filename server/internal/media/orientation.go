package media

import (
	"image"
	"io"

	"github.com/bep/imagemeta"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

// metadataFormats maps the image package's name of each accepted format to imagemeta's.
var metadataFormats = map[string]imagemeta.ImageFormat{"jpeg": imagemeta.JPEG, "png": imagemeta.PNG, "webp": imagemeta.WebP}

// readOrientation returns the EXIF orientation, or 0 when source has none.
func readOrientation(source io.ReadSeeker, format string) uint16 {
	var orientation uint16
	// Damaged metadata does not refuse a photo whose pixels decode.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:               source,
		ImageFormat:     metadataFormats[format],
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

// applyOrientation returns source as a viewer that honors the EXIF orientation shows it.
func applyOrientation(source *image.RGBA, orientation uint16) *image.RGBA {
	size := source.Bounds().Size()
	width, height := float64(size.X), float64(size.Y)
	transform, isNeeded := map[uint16]f64.Aff3{
		2: {-1, 0, width, 0, 1, 0},       // Mirror horizontally.
		3: {-1, 0, width, 0, -1, height}, // Rotate by 180°.
		4: {1, 0, 0, 0, -1, height},      // Mirror vertically.
		5: {0, 1, 0, 1, 0, 0},            // Transpose.
		6: {0, -1, height, 1, 0, 0},      // Rotate by 90° clockwise.
		7: {0, -1, height, -1, 0, width}, // Transverse.
		8: {0, 1, 0, -1, 0, width},       // Rotate by 90° counterclockwise.
	}[orientation]
	if !isNeeded {
		return source
	}
	if swapsAxes := transform[0] == 0; swapsAxes {
		size.X, size.Y = size.Y, size.X
	}
	target := image.NewRGBA(image.Rectangle{Max: size})
	draw.NearestNeighbor.Transform(target, transform, source, source.Bounds(), draw.Src, nil)
	return target
}
