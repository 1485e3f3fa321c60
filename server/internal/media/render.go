package media

import (
	"context"
	"image"
	_ "image/jpeg" // Registers the decoder.
	_ "image/png"  // Registers the decoder.
	"io"
	"runtime"

	"golang.org/x/image/draw"
	_ "golang.org/x/image/webp" // Registers the decoder.
	"golang.org/x/sync/semaphore"

	"doorbook/server/internal/model"
)

// The limits of an uploaded photo.
const (
	MaxPhotoBytes  = 25 << 20
	MaxPhotoPixels = 50_000_000
)

// pixelBudget bounds the source pixels that are in memory at once. A larger photo takes all of it.
const pixelBudget = 25_000_000

var (
	errInvalidImage = model.NewError(model.KindInvalid, "invalid_image", "photo must be a complete JPEG, PNG or WebP image")
	// sizesDescending lets each size be scaled from the previous one.
	sizesDescending = []model.PhotoSize{model.PhotoLarge, model.PhotoMedium, model.PhotoThumbnail}
)

// renderer decodes and scales photos within pixelBudget, on at most half of the cores.
type renderer struct {
	budget    *semaphore.Weighted
	minWeight int64
}

func newRenderer() *renderer {
	workerCount := max(1, runtime.GOMAXPROCS(0)/2)
	return &renderer{budget: semaphore.NewWeighted(pixelBudget), minWeight: pixelBudget / int64(workerCount)}
}

// renderSizes passes each size of source to write, and returns the dimensions of the large one.
// It reads only the header of source until the budget admits the photo.
func (r *renderer) renderSizes(ctx context.Context, source io.ReadSeeker, write func(model.PhotoSize, image.Image) error) (image.Point, error) {
	pixelCount, err := readPixelCount(source)
	if err != nil {
		return image.Point{}, err
	}
	weight := min(max(pixelCount, r.minWeight), pixelBudget)
	if err := r.budget.Acquire(ctx, weight); err != nil {
		return image.Point{}, err
	}
	defer r.budget.Release(weight)

	rendition, err := decodeLargeSize(source)
	// A progressive JPEG takes up to 15 bytes a pixel. Left to the pacer, that garbage would double the peak memory.
	runtime.GC()
	if err != nil {
		return image.Point{}, err
	}
	dimensions := rendition.Bounds().Size()
	for _, size := range sizesDescending {
		rendition = scaleToFit(rendition, model.PhotoMaxEdges[size])
		if err := write(size, rendition); err != nil {
			return image.Point{}, err
		}
	}
	return dimensions, nil
}

func readPixelCount(source io.Reader) (int64, error) {
	header, format, err := image.DecodeConfig(source)
	if _, isSupported := metadataFormats[format]; err != nil || !isSupported || header.Width < 1 || header.Height < 1 {
		return 0, errInvalidImage
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount > MaxPhotoPixels {
		return 0, model.NewError(model.KindTooLarge, "too_large",
			"photo must have at most %d megapixels, got %d x %d pixels", MaxPhotoPixels/1_000_000, header.Width, header.Height)
	}
	return pixelCount, nil
}

// decodeLargeSize scales before it rotates, so the rotation copies the smaller image.
func decodeLargeSize(source io.ReadSeeker) (*image.RGBA, error) {
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return nil, err
	}
	decoded, format, err := image.Decode(source)
	if err != nil {
		return nil, errInvalidImage
	}
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return nil, err
	}
	return applyOrientation(scaleToFit(decoded, model.PhotoMaxEdges[model.PhotoLarge]), readOrientation(source, format)), nil
}

// scaleToFit draws source on white, reduced until its longer edge is at most maxEdge. Each step at most
// halves the image, so bilinear sampling reads every pixel; the kernel scalers would allocate 200 MB for 12 megapixels.
func scaleToFit(source image.Image, maxEdge int) *image.RGBA {
	sourceSize := source.Bounds().Size()
	sourceEdge := max(sourceSize.X, sourceSize.Y)
	for edge := sourceEdge; ; {
		edge = min(edge, max(maxEdge, edge/2))
		scaleLength := func(length int) int { return max(1, (length*edge+sourceEdge/2)/sourceEdge) }
		target := image.NewRGBA(image.Rect(0, 0, scaleLength(sourceSize.X), scaleLength(sourceSize.Y)))
		draw.Draw(target, target.Bounds(), image.White, image.Point{}, draw.Src)
		draw.ApproxBiLinear.Scale(target, target.Bounds(), source, source.Bounds(), draw.Over, nil)
		if edge <= maxEdge {
			return target
		}
		source = target
	}
}
